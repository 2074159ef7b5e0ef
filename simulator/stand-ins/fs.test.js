import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'
import { openWorld } from '../../tests/support/phones.js'

const EVERY_BYTE = String.fromCharCode(...Array(256).keys())

async function openPhone (t, os) {
  const world = await openWorld(t, [os])
  const [phone] = world.phones
  return { world, phone, files: phone.device.files, fs: phone.libraries.fs, done: world.finish }
}

for (const os of ['ios', 'android']) {
  test(`${os}: files keep every byte, across pages`, async t => {
    const { files, done } = await openPhone(t, os)
    const long = EVERY_BYTE.repeat(2100)
    await done(files.makeFolder('a/b'))
    await done(Promise.all([files.append('a/b/c', 'start'), files.append('a/b/c', long)]))
    await done(files.overwrite('a/b/c', 1, 'TAR'))
    const whole = `sTARt${long}`
    assert.equal(await done(files.read('a/b/c', 0, 1e6)), whole)
    assert.equal(await done(files.read('a/b/c', 262140, 9)), whole.slice(262140, 262149))
    assert.equal(await done(files.size('a/b/c')), whole.length)
    assert.equal(await done(files.hash('a/b/c')), createHash('sha256').update(whole, 'latin1').digest('hex'))
    assert.deepEqual(await done(files.list('a/b')), ['c'])
  })

  test(`${os}: absence and the end of a file are no errors`, async t => {
    const { files, done } = await openPhone(t, os)
    await done(files.write('note', 'abc'))
    assert.equal(await done(files.read('note', 3, 10)), '')
    assert.equal(await done(files.read('note', 0, 0)), '')
    assert.equal(await done(files.size('none')), null)
    assert.deepEqual(await done(files.list('none')), [])
    await done(files.remove('none'))
    await assert.rejects(done(files.read('none', 0, 1)))
    await assert.rejects(done(files.append('none/file', 'x')))
    await assert.rejects(done(files.overwrite('none', 4, 'x')))
    await assert.rejects(done(files.write('cache/../note', 'x')), /may not leave/)
  })

  test(`${os}: a move replaces, and a failed move harms nothing`, async t => {
    const { files, done } = await openPhone(t, os)
    await done(Promise.all([files.write('new', 'new'), files.write('old', 'old')]))
    await done(files.move('new', 'old'))
    await assert.rejects(done(files.move('new', 'old')))
    assert.equal(await done(files.read('old', 0, 9)), 'new')
  })

  test(`${os}: a disk fills in the middle of a write, and removing a folder frees it`, async t => {
    const { phone, files, done } = await openPhone(t, os)
    await done(files.makeFolder('a'))
    phone.setFreeBytes(4)
    await assert.rejects(done(files.append('a/b', '0123456789')), os === 'ios' ? /ENOENT/ : /No space/)
    assert.equal(await done(files.read('a/b', 0, 10)), '0123')
    await assert.rejects(done(phone.device.storage.set('key', 1)), /full/)
    await done(files.remove('a'))
    assert.equal(await done(files.freeBytes()), 4)
  })
}

test('the library has the faults that the adapter hides', async t => {
  const android = await openPhone(t, 'android')
  await android.done(android.files.write('a', 'abc'))
  await assert.rejects(android.done(android.fs.read(android.files.absolute('a'), 1, 3, 'base64')))

  const { files, fs, done, phone } = await openPhone(t, 'ios')
  await done(fs.write(files.absolute('a'), btoa('abc'), 100, 'base64'))
  assert.equal(phone.disk.size('a'), 3)
  await done(files.write('b', 'x'))
  await assert.rejects(done(fs.moveFile(files.absolute('a'), files.absolute('b'))), /already exists/)
  phone.launch()
  assert.equal(await done(phone.libraries.fs.exists(files.absolute('a'))), false, 'an absolute path goes stale')
})

test('a kill keeps what was stored, cuts the write under way and loses the rest', async t => {
  const { world, phone, files, done } = await openPhone(t, 'android')
  await done(Promise.all([files.append('a', 'kept'), phone.device.storage.set('kept', { n: 1 })]))
  let answers = 0
  for (const write of [files.append('a', 'x'.repeat(1000)), files.append('a', 'y'), phone.device.storage.set('lost', 1)]) {
    write.finally(() => answers++)
  }
  phone.launch()
  await world.run(100)
  assert.equal(answers, 0)
  assert.match(await done(phone.device.files.read('a', 0, 2000)), /^keptx{0,999}$/)
  assert.deepEqual(await done(Promise.all(['kept', 'lost'].map(phone.device.storage.get))), [{ n: 1 }, null])
})

test('the share sheet gets an awkward name whole, and on Android only from the cache', async t => {
  const { phone, files, done } = await openPhone(t, 'android')
  const name = 'Jam #2? 100% Ж.wav'
  await done(Promise.all([files.write(`cache/${name}`, 'x'), files.write(name, 'x')]))
  await done(phone.device.share.file(`cache/${name}`, 'audio/wav'))
  assert.deepEqual(phone.shared, [{ path: `cache/${name}`, name, mimeType: 'audio/wav' }])
  await assert.rejects(done(phone.device.share.file(name, 'audio/wav')))
})
