import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openWorld } from '../../tests/support/phones.js'

const PORT = 7000

function watch (world, connection) {
  const seen = { connection, reads: [], readsAtMs: [], closes: 0, text: () => seen.reads.join('') }
  connection.onData(bytes => {
    seen.reads.push(bytes)
    seen.readsAtMs.push(world.scheduler.nowMs())
  })
  connection.onClose(() => seen.closes++)
  return seen
}

async function connect (world, from, to, port = PORT) {
  let far
  await world.finish(to.device.sockets.listen(port, connection => { far = watch(world, connection) }))
  const near = watch(world, await world.finish(from.device.sockets.dial(to.address(), port, 2000)))
  await world.runUntil(() => far)
  return [near, far]
}

for (const os of ['ios', 'android']) {
  test(`${os}: bytes arrive in order, 16 KiB at a time, and a close waits for them`, async t => {
    const world = await openWorld(t, [os, os])
    const [near, far] = await connect(world, ...world.phones)
    const sent = ['\x00\xff', 'a'.repeat(300000), '', 'end']
    for (const bytes of sent) near.connection.write(bytes)
    near.connection.close()
    near.connection.close()
    near.connection.write('too late')
    await world.run(3000)
    assert.equal(far.text(), sent.join(''))
    assert.equal(Math.max(...far.reads.map(read => read.length)), 16384)
    assert.deepEqual([near.closes, far.closes], [1, 1])
    assert.equal(far.connection.remoteAddress, world.phones[0].address())
  })

  test(`${os}: a dial is refused at once, or times out when asked to`, async t => {
    const world = await openWorld(t, [os, os])
    const [{ device }, other] = world.phones
    await assert.rejects(world.finish(device.sockets.dial(other.address(), PORT, 5000), 500), /refused/)
    const startMs = world.scheduler.nowMs()
    await assert.rejects(world.finish(device.sockets.dial('192.168.1.250', PORT, 600), 800), /timed out/)
    assert.ok(world.scheduler.nowMs() - startMs >= 600)
  })

  test(`${os}: a port is taken until its listener closes`, async t => {
    const world = await openWorld(t, [os])
    const { sockets } = world.phones[0].device
    const server = await world.finish(sockets.listen(PORT, () => {}))
    await assert.rejects(world.finish(sockets.listen(PORT, () => {})), /in use/)
    server.close()
    server.close()
    assert.equal((await world.finish(sockets.listen(PORT, () => {}))).port, PORT)
  })
}

test('the library drops queued writes when Android ends a socket', async t => {
  const world = await openWorld(t, ['android', 'android'])
  const [from, to] = world.phones
  let far
  await world.finish(to.device.sockets.listen(PORT, connection => { far = watch(world, connection) }))
  const socket = from.libraries.TcpSocket.createConnection({ host: to.address(), port: PORT }, () => {
    socket.setNoDelay(true)
    socket.write(btoa('a'.repeat(100000)), 'base64')
    socket.end()
  })
  await world.runUntil(() => far?.closes)
  assert.ok(far.text().length < 100000)
})

test('senders share 5 MB/s, and take turns', async t => {
  const world = await openWorld(t, ['ios', 'ios', 'ios'])
  const [host, ...members] = world.phones
  const links = [await connect(world, members[0], host), await connect(world, members[1], host, PORT + 1)]
  const startMs = world.scheduler.nowMs()
  for (const [near] of links) near.connection.write('a'.repeat(2.5e6))
  await world.run(2000)
  for (const [, far] of links) {
    const tookMs = far.readsAtMs.at(-1) - startMs
    assert.equal(far.text().length, 2.5e6)
    assert.ok(tookMs > 980 && tookMs < 1250, `${tookMs} ms`)
  }
})

test('a trace sets each direction\'s delay', async t => {
  const world = await openWorld(t, ['ios', 'ios'], { wifi: { trace: [[400, 10]] } })
  const [member, host] = await connect(world, world.phones[1], world.phones[0])
  const startMs = world.scheduler.nowMs()
  member.connection.write('up')
  host.connection.write('down')
  await world.run(1000)
  assert.ok(host.readsAtMs[0] - startMs >= 400)
  assert.ok(member.readsAtMs[0] - startMs < 200)
})

for (const [fault, strike] of Object.entries({
  'Wi-Fi goes off and on': phone => { phone.setWifi(false); phone.setWifi(true) },
  'an address changes': phone => phone.changeAddress()
})) {
  test(`a connection dies without a word when ${fault}`, async t => {
    const world = await openWorld(t, ['ios', 'android'])
    const ends = await connect(world, ...world.phones)
    strike(world.phones[0])
    for (const end of ends) end.connection.write('lost')
    await world.run(10000)
    assert.deepEqual(ends.map(end => [end.text(), end.closes]), [['', 0], ['', 0]])
  })
}

test('a killed app\'s peer is told, and its port is free again', async t => {
  const world = await openWorld(t, ['ios', 'android'])
  const [near] = await connect(world, ...world.phones)
  world.phones[1].launch()
  await world.runUntil(() => near.closes === 1, 1000)
  await connect(world, ...world.phones)
})

test('phones cannot reach each other across networks with the same addresses, or on an isolating one', async t => {
  const networks = [{ name: 'a', prefix: '192.168.1' }, { name: 'b', prefix: '192.168.1' }, { name: 'guest', isolated: true }]
  const world = await openWorld(t, ['a', 'b', 'b', 'guest', 'guest'].map(network => ({ network })), { networks })
  await assert.rejects(connect(world, world.phones[0], world.phones[2]), /timed out/)
  await assert.rejects(connect(world, world.phones[3], world.phones[4]), /timed out/)
})

test('Android dials over a Wi-Fi with no internet, and as the owner of a hotspot', async t => {
  const basement = await openWorld(t, ['android', 'android'], { networks: [{ name: 'studio', internet: false }] })
  await connect(basement, ...basement.phones)
  let failure
  basement.phones[0].libraries.TcpSocket.createConnection({ host: basement.phones[1].address(), port: PORT, connectTimeout: 1000 })
    .on('error', text => { failure = text })
  await basement.run(1500)
  assert.match(failure, /timed out/, 'with no interface named, the library goes by mobile data')

  const hotspot = await openWorld(t, [{ os: 'android', hotspot: true }, 'ios'])
  await connect(hotspot, ...hotspot.phones)
})

test('a suspended iPhone loses its sockets, and listens again when unlocked', async t => {
  const world = await openWorld(t, ['android', 'ios'])
  const [android, iphone] = world.phones
  const [near, far] = await connect(world, android, iphone)
  const dial = () => world.finish(android.device.sockets.dial(iphone.address(), PORT, 1000))
  iphone.lock(10000)
  await world.run(5000)
  assert.deepEqual([near.closes, far.closes], [1, 0])
  await assert.rejects(dial(), /refused/)
  await world.run(6000)
  assert.equal(far.closes, 1)
  await dial()
})
