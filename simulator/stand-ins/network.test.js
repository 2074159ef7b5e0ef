import assert from 'node:assert/strict'
import { test } from 'node:test'
import { gatherBand } from '#simulator/band.js'
import { openWorld } from '../../tests/support/phones.js'

const NO_ADDRESS = { address: null, mask: null, gateway: null }

function scanFrom (phone) {
  const found = []
  if (phone.os === 'android') phone.device.permissions.localNetwork()
  return { found, stop: phone.device.discovery.scan(service => found.push(service)) }
}

for (const os of ['ios', 'android']) {
  test(`${os}: the network reads as Wi-Fi even with no internet, and its changes are told`, async t => {
    const world = await openWorld(t, [os], { networks: [{ name: 'studio', internet: false }] })
    const [phone] = world.phones
    const { network } = phone.device
    assert.deepEqual(await world.finish(network.read()), { kind: 'wifi', address: phone.address(), mask: '255.255.255.0', gateway: '192.168.1.1' })
    await world.run(500)
    const changes = []
    network.onChange(state => changes.push(state.address))
    for (const change of [() => phone.setWifi(false), () => phone.setWifi(true), phone.changeAddress]) {
      change()
      await world.run(6000)
    }
    assert.deepEqual(changes, [null, '192.168.1.20', '192.168.1.21'])
  })

  test(`${os}: a hotspot's owner has no address, is the gateway, and takes the network with it`, async t => {
    const world = await openWorld(t, ['ios', { os, hotspot: true }])
    const [guest, owner] = world.phones
    assert.deepEqual(await world.finish(owner.device.network.read()), { kind: 'cellular', ...NO_ADDRESS })
    assert.equal((await world.finish(guest.device.network.read())).gateway, owner.address())
    owner.setWifi(false)
    assert.deepEqual(await world.finish(guest.device.network.read()), { kind: 'none', ...NO_ADDRESS })
  })

  test(`${os}: scans that overlap all find a service by its IPv4 address, until it is withdrawn`, async t => {
    const world = await openWorld(t, ['android', os])
    const [host, member] = world.phones
    await world.finish(host.device.permissions.localNetwork())
    const unpublish = host.device.discovery.publish({ id: 'room', port: 7000 })
    const [first, second] = [scanFrom(member), scanFrom(member)]
    await world.runUntil(() => first.found.length > 0, 7000)
    first.stop()
    await world.run(30000)
    assert.ok(second.found.length > 1)
    for (const service of second.found) assert.deepEqual(service, { id: 'room', address: host.address(), port: 7000 })

    host.changeAddress()
    await world.runUntil(() => second.found.at(-1).address === host.address(), 7000)
    await world.run(2000)
    unpublish()
    await world.run(500)
    second.found.length = 0
    await world.run(35000)
    assert.deepEqual(second.found, [])
  })

  test(`${os}: each permission is read as the user left it`, async t => {
    const world = await openWorld(t, [os])
    const [phone] = world.phones
    for (const kind of ['microphone', 'localNetwork']) {
      phone.setPermission(kind, false)
      assert.equal(await world.finish(phone.device.permissions[kind]()), 'denied')
      phone.setPermission(kind, true)
      assert.equal(await world.finish(phone.device.permissions[kind]()), 'granted')
    }
  })
}

test('a service withdrawn before Android confirms it does not stay published', async t => {
  const world = await openWorld(t, ['android', 'ios'])
  const unpublish = world.phones[0].device.discovery.publish({ id: 'room', port: 7000 })
  await world.run(100)
  unpublish()
  await world.run(2000)
  const { found } = scanFrom(world.phones[1])
  await world.run(7000)
  assert.deepEqual(found, [])
})

test('Bonjour finds nobody on a hotspot, which is not taken for a refused permission', async t => {
  const world = await openWorld(t, [{ hotspot: true }, 'ios'])
  world.phones[0].device.discovery.publish({ id: 'room', port: 7000 })
  const { found } = scanFrom(world.phones[1])
  await world.run(7000)
  assert.deepEqual(found, [])
  for (const phone of world.phones) assert.equal(await world.finish(phone.device.permissions.localNetwork()), 'granted')
})

test('a WebSocket reaches the relay, dies silently with the Wi-Fi, and closes once when the relay stops', async t => {
  const world = await openWorld(t, ['android'])
  const [phone] = world.phones
  async function open () {
    const events = []
    const note = name => () => events.push(name)
    const socket = phone.device.webSocket.connect(phone.device.config.relayUrl, { onOpen: note('open'), onMessage: note('message'), onClose: note('close') })
    socket.send('sent too early')
    await world.run(1000)
    return { socket, events }
  }

  const cut = await open()
  cut.socket.send('not JSON')
  await world.run(1000)
  assert.deepEqual(cut.events.slice(0, 2), ['open', 'message'])

  const silent = await open()
  phone.changeAddress()
  silent.socket.send('lost')
  const stopped = await open()
  world.relay.stop()
  const refused = await open()
  assert.deepEqual([silent.events, stopped.events, refused.events], [['open'], ['open', 'close'], ['close']])
})

for (const os of ['ios', 'android']) {
  test(`${os}: a WebSocket that is closed while it connects does not stay open`, async t => {
    const world = await openWorld(t, [os])
    const [{ device, libraries }] = world.phones
    const never = () => assert.fail('a closed socket spoke')
    device.webSocket.connect(device.config.relayUrl, { onOpen: never, onMessage: never, onClose: never }).close()
    await world.run(1000)
    assert.equal(libraries.WebSocket.openCount(), 0)
  })
}

test('the app starts, and a band gathers, though the gateway lookup is rejected', async t => {
  const world = await openWorld(t, ['ios', 'android'], {}, { relayUrl: null })
  for (const phone of world.phones) {
    phone.launch()
    phone.libraries.NetworkInfo.getGatewayIPAddress = () => Promise.reject(new Error('No gateway'))
  }
  await gatherBand(world)
  assert.equal(world.phones[0].device.network.latest().gateway, null)
})

test('a scan knows at once what was found just ahead of it, but not what was found long ago', async t => {
  const world = await openWorld(t, ['ios', 'ios'])
  const [host, member] = world.phones
  host.device.discovery.publish({ id: 'room', port: 7000 })
  member.device.discovery.scanAhead()
  await world.run(3000)
  assert.deepEqual(scanFrom(member).found, [{ id: 'room', address: host.address(), port: 7000 }])
  await world.run(15000)
  assert.deepEqual(scanFrom(member).found, [])
})
