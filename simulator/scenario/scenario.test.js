import assert from 'node:assert/strict'
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'
import { loadScenario } from './load.js'
import { RehearsalError, parseScenario } from './parse.js'
import { parseTrace } from './trace.js'

const phones = [{}, {}]

test('a scenario gets its defaults, and can be checked twice', () => {
  const scenario = parseScenario({ recordAtSeconds: 8, wifi: { baseMs: 4 }, phones: [{}, { speakerDb: null }] })
  assert.deepEqual([scenario.seed, scenario.takeSeconds, scenario.musicFromSeconds, scenario.noiseDb, scenario.relay], [1, 30, 8, -60, 'up'])
  assert.deepEqual(scenario.wifi, { baseMs: 4, jitterMs: 2, spikeRate: 0.03, spikeMs: 100, trace: null })
  assert.deepEqual(scenario.phones.map(({ name, os, speakerDb }) => [name, os, speakerDb]), [['Ana', 'ios', -35], ['Bo', 'ios', null]])
  assert.deepEqual(parseScenario(scenario), scenario)
})

for (const [scenario, message] of [
  [[], /^The scenario must be an object/],
  [{}, /^phones is missing$/],
  [{ phones, takeSecond: 3 }, /^takeSecond is not a known field\. The fields here are seed, takeSeconds, /],
  [{ phones, takeSeconds: '30' }, /^takeSeconds must be a number from .*; it is "30"$/],
  [{ phones, seed: 1.5, relay: 'off' }, /^seed must be a whole number; it is 1.5\nrelay must be one of "up", "down"; it is "off"$/],
  [{ phones, wifi: { spikeRate: 3 } }, /^wifi\.spikeRate must be a number from 0 to 1; it is 3$/],
  [{ phones: [{}, { os: 'Android' }] }, /^phones\[1\]\.os must be one of "ios", "android"/],
  [{ phones: [{ micPPM: 4 }] }, /^phones\[0\]\.micPPM is not a known field/],
  [{ phones: [{ name: ' ' }] }, /^phones\[0\]\.name is refused by the app \("Enter a name"\)/],
  [{ phones: [{ at: [1] }] }, /^phones\[0\]\.at must be \[x, y\]/],
  [{ phones: [{ hears: 7 }] }, /^phones\[0\]\.hears must be the path of a file/],
  [{ phones: [{ hotspot: true }, { hotspot: true }] }, /^phones\[1\]\.hotspot is true, but phones\[0\]/],
  [{ phones, mix: [{ volume: 150 }] }, /^mix\[0\]\.volume must be a number from 0 to 1.5/],
  [{ phones, mix: [{}, {}, {}] }, /^mix has 3 entries for 2 phones$/],
  [{ phones, events: [{ atSeconds: 1, phone: 0, do: 'explode' }] }, /^events\[0\]\.do must be one of "drop-audio"/],
  [{ phones, events: [{ atSeconds: 1, phone: 2, do: 'call' }] }, /^events\[0\]\.phone must be the index of a phone, from 0 to 1/],
  [{ phones, events: [{ atSeconds: 1, do: 'lock' }] }, /^events\[0\]\.phone is missing\nevents\[0\]\.ms is missing$/],
  [{ phones, events: [{ atSeconds: 1, phone: 0, do: 'stall', ms: -1 }] }, /^events\[0\]\.ms must not be negative/]
]) {
  test(`the field is named in ${JSON.stringify(scenario)}`, () => {
    assert.throws(() => parseScenario(scenario), error => error instanceof RehearsalError && message.test(error.message))
  })
}

for (const [form, text] of Object.entries({
  plain: '1.5,2\n3,40.25\n',
  'with a header, CRLF and empty lines': 'upMs,downMs\r\n1.5,2\r\n\r\n3,40.25',
  'with a title and comments': 'Studio B, second night\n# by the door\n1.5, 2 # quiet\n3, 40.25',
  'with semicolons and decimal commas': 'upMs;downMs\n1,5;2\n3;40,25\n;\n',
  'with tabs or spaces': '1.5\t2\n 3  40.25 ',
  quoted: '"1,5","2"\n"3","4.025e1"',
  'with its columns swapped and one more': 'n,downMs,upMs\n0,2,1.5\n1,40.25,3'
})) {
  test(`a trace is read ${form}`, () => assert.deepEqual(parseTrace(text), [[1.5, 2], [3, 40.25]]))
}

test('a bad trace is refused by its line', () => {
  for (const line of ['3', '3,', '3,-1', '3,lost', '#N/A,3', '1,5,2,5']) assert.throws(() => parseTrace(`1,2\n${line}`), /^Error: line 2 /)
  assert.throws(() => parseTrace('3,lost\n1,2'), /^Error: line 1 /)
  assert.throws(() => parseTrace('upMs,downMs\n'), /no "upMs,downMs" lines/)
})

test('files are found from the scenario\'s folder, and a bad one is named with its field', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'scenario-'))
  t.after(() => rm(folder, { recursive: true }))
  async function load (content) {
    await writeFile(join(folder, 'scenario.json'), content)
    return loadScenario(join(folder, 'scenario.json'))
  }
  await mkdir(join(folder, 'traces'))
  await writeFile(join(folder, 'traces', 'a.csv'), '\ufeff1,2\n')

  const withTrace = `\ufeff${JSON.stringify({ phones, wifi: { trace: 'traces/a.csv' } })}`
  assert.deepEqual((await load(withTrace)).wifi.trace, [[1, 2]])
  assert.deepEqual((await load(Buffer.from(withTrace, 'utf16le'))).wifi.trace, [[1, 2]])
  await assert.rejects(load('{\n"seed": 1,\n}'), /not valid JSON on line 3/)
  await assert.rejects(load('{ "phones": [{}, { "hears": "none.wav" }] }'), /phones\[1\]\.hears \(.*none\.wav\): there is no such file/)
  await assert.rejects(load('{ "phones": [{}], "roomResponse": "traces/a.csv" }'), /roomResponse \(.*a\.csv\): /)
})
