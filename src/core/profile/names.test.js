import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { DISPLAY_NAME_LIMIT, TAKE_NAME_LIMIT, checkCode, checkDisplayName, checkTakeName, safeFileName, uniqueName } from './index.js'

const FAMILY = '👨‍👩‍👧‍👦'
const anyText = fc.oneof(fc.string({ unit: 'binary', maxLength: 70 }), fc.string({ unit: 'grapheme', maxLength: 70 }), fc.string({ maxLength: 70 }))

const nameEach = (names, limit) => names.reduce((given, name) => [...given, uniqueName(name, given, limit)], [])

test('a name that is empty, spaces or only invisible characters is refused', () => {
  for (const text of ['', '   ', '\t\n', '\u200b\u200d', '\u00a0\u3000', '\u3164', '\u2800', '\ufeff\u00ad', '\0\x07', '\u202e', undefined, 7]) {
    assert.deepEqual(checkDisplayName(text), { error: 'Enter a name' }, JSON.stringify(text))
    assert.deepEqual(checkTakeName(text), { error: 'Enter a name' })
  }
})

test('any script, emoji or markup is kept as plain text', () => {
  for (const name of ['李', 'José', "O'Brien", 'ليلى', 'علی\u200cرضا', FAMILY, '__proto__', '<b>', '../x']) {
    assert.deepEqual(checkDisplayName(name), { name })
  }
})

test('a name is trimmed, composed and freed of control characters', () => {
  assert.deepEqual(checkDisplayName('  Jose\u0301\n'), { name: 'José' })
  assert.deepEqual(checkDisplayName('A\0n\u202ea\ud83d'), { name: 'Ana' })
  assert.deepEqual(checkDisplayName('Ana\r\nLee'), { name: 'Ana Lee' })
})

test('one character too many is refused with the limit, never cut', () => {
  for (const character of ['a', '李', FAMILY]) {
    assert.equal(checkDisplayName(character.repeat(20)).name, character.repeat(20))
    assert.deepEqual(checkDisplayName(character.repeat(21)), { error: 'Use 20 characters or fewer' })
    assert.equal(checkTakeName(character.repeat(60)).name, character.repeat(60))
    assert.deepEqual(checkTakeName(character.repeat(61)), { error: 'Use 60 characters or fewer' })
  }
})

test('one character under a tower of accents meets the byte cap', () => {
  assert.ok(checkDisplayName('x' + '\u0301'.repeat(500)).error)
})

test('Sam, sam and "Sam " become Sam, sam (2) and Sam (3)', () => {
  const names = ['Sam', 'sam', 'Sam '].map(text => checkDisplayName(text).name)
  assert.deepEqual(nameEach(names, DISPLAY_NAME_LIMIT), ['Sam', 'sam (2)', 'Sam (3)'])
})

test('an invisible character does not make a name different', () => {
  assert.equal(uniqueName('S\u200bam', ['Sam'], DISPLAY_NAME_LIMIT), 'S\u200bam (2)')
})

test('Jam three times is numbered, and Jam among other names is not', () => {
  assert.deepEqual(nameEach(['Jam', 'Jam', 'Jam'], TAKE_NAME_LIMIT), ['Jam', 'Jam (2)', 'Jam (3)'])
  assert.equal(uniqueName('Jam', ['Jam (2)', 'Jam (3)'], TAKE_NAME_LIMIT), 'Jam')
})

test('a duplicate at the limit shortens its base by whole characters', () => {
  for (const character of ['a', FAMILY]) {
    const name = character.repeat(60)
    assert.equal(uniqueName(name, [name], TAKE_NAME_LIMIT), `${character.repeat(56)} (2)`)
  }
})

test('awkward take names are shown as typed and exported under a recognisable name', () => {
  const fileNames = [
    ['AC/DC: live? #2', 'AC-DC live 2'], ['..', 'Take'], ['../x', 'x'], ['Репетиция в среду', 'Репетиция в среду'],
    ['🎸'.repeat(60), '🎸'.repeat(50)], ['Aux', 'Take Aux']
  ]
  for (const [name, fileName] of fileNames) {
    assert.deepEqual(checkTakeName(name), { name })
    assert.equal(safeFileName(name), fileName)
  }
})

test('codes keep their leading zeros', () => {
  for (const code of ['0000', '0042']) assert.deepEqual(checkCode(code), { code })
})

test('a pasted code may be spaced, dashed or in other digits', () => {
  for (const text of ['12 34', '12-34', '１２３４', '١٢٣٤', '۱۲۳۴', '\u200e1234\n', '12–34', 'Room code 1234']) assert.deepEqual(checkCode(text), { code: '1234' }, text)
})

test('anything but four digits asks for the code', () => {
  for (const text of ['12345', '12a4', 'Room 1234 at 8', '123', '', '1e10', 1234, null]) assert.deepEqual(checkCode(text), { error: 'Enter the 4-digit code' })
})

test('a name that was accepted once is accepted unchanged by the next phone', () => {
  fc.assert(fc.property(anyText, text => {
    const { name } = checkTakeName(text)
    if (name) assert.deepEqual(checkTakeName(name), { name })
  }), { seed: 1, numRuns: 1000 })
})

test('numbered names stay valid and distinct', () => {
  fc.assert(fc.property(anyText, text => {
    const { name } = checkDisplayName(text)
    if (!name) return
    const names = nameEach(Array(8).fill(name), DISPLAY_NAME_LIMIT)
    assert.equal(new Set(names).size, 8)
    for (const given of names) assert.deepEqual(checkDisplayName(given), { name: given })
  }), { seed: 2, numRuns: 300 })
})

test('no text makes an unsafe file name', () => {
  fc.assert(fc.property(anyText, text => {
    const fileName = safeFileName(text)
    assert.match(fileName, /^(?![. ])[^/\\:*?"<>|#%\p{Cc}]+(?<![. ])$/u)
    assert.ok(Buffer.byteLength(`${fileName}.m4a`) <= 255)
  }), { seed: 3, numRuns: 1000 })
})
