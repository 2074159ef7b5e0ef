import assert from 'node:assert/strict'
import { test } from 'node:test'
import { gatherBand } from '../band.js'
import { openWorld } from '../../tests/support/phones.js'

async function openPhone (t) {
  const world = await openWorld(t, ['android'])
  const [phone] = world.phones
  const { files, storage } = phone.device
  await world.finish(files.write('a', 'first'))
  await world.finish(files.write('b', 'second'))
  await world.finish(storage.set('key', { one: 1, two: 2, three: 3 }))
  return { world, phone, files, storage }
}

test('reads fail for a count or for a time, and only where they match', async t => {
  const { world, phone, files, storage } = await openPhone(t)
  phone.failReads({ count: 1, matching: 'key' })
  assert.equal(await world.finish(files.read('a', 0, 5)), 'first')
  await assert.rejects(world.finish(storage.get('key')), /Input\/output/)
  assert.equal((await world.finish(storage.get('key'))).one, 1)

  phone.failReads({ ms: 1000 })
  for (const read of [() => files.read('a', 0, 5), () => files.size('a'), () => files.hash('a'), storage.keys]) {
    await assert.rejects(world.finish(read()), /Input\/output/)
  }
  await world.run(1000)
  assert.equal(await world.finish(files.size('b')), 6)
})

test('a failed write stores nothing, until the fault is mended', async t => {
  const { world, phone, files, storage } = await openPhone(t)
  const mend = phone.failWrites()
  await assert.rejects(world.finish(files.append('a', '!')), /Input\/output/)
  await assert.rejects(world.finish(storage.set('key', 0)), /Input\/output/)
  mend()
  await world.finish(files.append('a', '?'))
  assert.deepEqual([phone.disk.size('a'), phone.disk.record('key').one], [6, 1])
})

for (const how of ['torn', 'zeroed']) {
  test(`a power cut leaves the last second's writes ${how}, and older ones whole`, async t => {
    const { world, phone, files } = await openPhone(t)
    await world.run(1100)
    await world.finish(files.append('a', 'x'.repeat(1000)))
    phone.cutPower(how)
    const text = path => String.fromCharCode(...phone.disk.read(path))
    assert.match(text('a'), how === 'torn' ? /^firstx{0,999}$/ : /^firstx*\0+$/)
    assert.equal(phone.disk.size('a') === 1005, how === 'zeroed')
    assert.equal(text('b'), 'second')
    assert.equal(Math.round(phone.truth.uptimeAt(world.scheduler.nowMs())), 0)
  })
}

test('a damaged record is no longer what was stored', async t => {
  const { phone } = await openPhone(t)
  phone.disk.damageRecord('key', 'fields-lost')
  assert.deepEqual(phone.disk.record('key'), { one: 1, two: 2 })
  phone.disk.damageRecord('key', 'cut')
  assert.throws(() => phone.disk.record('key'), SyntaxError)
})

test('a broken encoder throws as often as it was told to', async t => {
  const { world, phone } = await openPhone(t)
  const encoder = phone.device.encoder.openTrack()
  phone.breakEncoder({ count: 1 })
  await assert.rejects(world.finish(encoder.encode(new Float32Array(4096))), /The encoder failed/)
  assert.ok((await world.finish(encoder.encode(new Float32Array(4096)))).length > 0)
})

test('a locked iPhone that gets a call is suspended, and its uptime stops until it is unlocked', async t => {
  const world = await openWorld(t, ['android', 'ios'])
  const phone = world.phones[1]
  await gatherBand(world)
  phone.lock()
  await world.run(5000)
  assert.equal(phone.isSuspended(), false)
  phone.call(10000)
  await world.run(3100)
  const stoppedAtMs = phone.libraries.performance.now()
  await world.run(20000)
  assert.equal(phone.isSuspended(), true)
  phone.unlock()
  assert.ok(Math.abs(phone.libraries.performance.now() - stoppedAtMs) < 0.001)
})
