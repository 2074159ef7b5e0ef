// How a phone finds its host, in the build as shipped: with no relay address.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { roomActions } from '#core/room'
import { gatherBand } from '#simulator/band.js'
import { openWorld } from './support/phones.js'
import { isLinked, joinRoomOf, roomOf } from './support/room.js'

const NO_MULTICAST = { networks: [{ name: 'studio', multicast: false }] }
const MINUTE_MS = 60_000

/** The first phone hosts. */
async function openRoom (t, phones, scenario) {
  const world = await openWorld(t, phones, scenario, { relayUrl: null })
  await gatherBand(world, { phones: [world.phones[0]] })
  // A new host first searches the subnet itself, for rooms with its code, and would find the joiner.
  await world.run(4000)
  return world
}

async function timeJoin (world, phone) {
  const startMs = world.scheduler.nowMs()
  assert.equal(await joinRoomOf(world, phone, world.phones[0]), null)
  return world.scheduler.nowMs() - startMs
}

function moveTo (phone, lastByte) {
  while (!phone.address().endsWith(`.${lastByte}`)) phone.changeAddress()
}

const dialsOf = phone => phone.libraries.TcpSocket.dials

for (const os of ['ios', 'android']) {
  test(`${os}: Bonjour finds the host, and the subnet is left alone`, async t => {
    const world = await openRoom(t, ['android', os])
    assert.ok(await timeJoin(world, world.phones[1]) < 1000)
    await world.run(10_000)
    assert.ok(dialsOf(world.phones[1]).made < 10)
  })

  test(`${os}: with multicast filtered, the host is found at the far end of the subnet`, async t => {
    const world = await openRoom(t, ['ios', os], NO_MULTICAST)
    const member = world.phones[1]
    moveTo(member, 249)
    const tookMs = await timeJoin(world, member)
    assert.ok(tookMs > 1000 && tookMs < 3000, `${tookMs} ms`)
    assert.ok(dialsOf(member).mostWaiting <= 66, `${dialsOf(member).mostWaiting} dials waited at once`)

    const { made } = dialsOf(member)
    await world.run(10_000)
    assert.equal(dialsOf(member).made, made, 'the search ends with the join')
    assert.equal(dialsOf(member).waiting, 0)
  })
}

for (const multicast of [true, false]) {
  test(`a band gathers on 100.64/10, ${multicast ? 'with' : 'without'} multicast`, async t => {
    const networks = [{ name: 'studio', prefix: '100.64.7', multicast }]
    await gatherBand(await openRoom(t, ['ios', 'android', 'ios'], { networks }))
  })
}

test('with multicast filtered, a joiner passes another band\'s host to reach its own', async t => {
  const world = await openRoom(t, ['ios', 'android', 'ios'], NO_MULTICAST)
  const [, otherHost, member] = world.phones
  moveTo(otherHost, 200)
  moveTo(member, 201)
  await gatherBand(world, { phones: [otherHost] })
  assert.ok(await timeJoin(world, member) < 3000)
  assert.equal(roomOf(member).code, roomOf(world.phones[0]).code)
})

test('with multicast filtered, host and member meet again after both get new addresses', async t => {
  const world = await openRoom(t, ['ios', 'android'], NO_MULTICAST)
  const [host, member] = world.phones
  await gatherBand(world)
  moveTo(host, 90)
  moveTo(member, 180)
  await world.runUntil(() => !isLinked(member, host), 10_000)
  await world.runUntil(() => isLinked(member, host), 10_000)
})

test('a member whose host is gone searches the subnet ever less often', async t => {
  const world = await openRoom(t, ['ios', 'android'])
  const [host, member] = world.phones
  await gatherBand(world)
  host.setWifi(false)
  await world.run(MINUTE_MS)
  const { made } = dialsOf(member)
  await world.run(MINUTE_MS)
  assert.ok(dialsOf(member).made - made < 100)
})

test('an Android scan that fails to start is tried again at once', async t => {
  const world = await openRoom(t, ['ios', 'android'])
  const member = world.phones[1]
  moveTo(member, 249)
  member.libraries.Zeroconf.faults.failingScans = 1
  assert.ok(await timeJoin(world, member) < 1000)
})

for (const [fault, faults] of Object.entries({
  'a dead service blocks every resolve': { deadService: true },
  'each reverse lookup takes 10 s': { reverseLookupMs: 10_000 },
  'no scan starts after a failed one': { failingScans: 1, failureSticks: true }
})) {
  test(`an Android joins even if ${fault}`, async t => {
    const world = await openRoom(t, ['ios', 'android'])
    const member = world.phones[1]
    moveTo(member, 249)
    Object.assign(member.libraries.Zeroconf.faults, faults)
    const tookMs = await timeJoin(world, member)
    assert.ok(tookMs > 1000 && tookMs < 3000, `${tookMs} ms`)
  })
}

test('on Android 17 the scan waits for the permission, and starts with the answer', async t => {
  const world = await openRoom(t, ['ios', 'android'])
  const member = world.phones[1]
  member.promptMs = 2000
  member.libraries.Zeroconf.faults.failureSticks = true
  const found = []
  member.device.discovery.scan(service => found.push(service))
  await world.finish(member.device.permissions.localNetwork())
  await world.runUntil(() => found.length > 0, 400)
})

test('a relaunched Android scans without asking again', async t => {
  const world = await openRoom(t, ['ios', 'android'])
  const member = world.phones[1]
  await world.finish(member.device.permissions.localNetwork())
  member.launch()
  const found = []
  member.device.discovery.scan(service => found.push(service))
  await world.runUntil(() => found.length > 0, 2000)
})

test('an Android under a VPN dials again without binding to the Wi-Fi', async t => {
  const world = await openRoom(t, ['ios', 'android'])
  world.phones[1].libraries.TcpSocket.faults.vpn = true
  assert.ok(await timeJoin(world, world.phones[1]) < 1000)
})

test('a host soon dials a router only twice a minute', async t => {
  const world = await openRoom(t, ['android'])
  await world.run(3 * MINUTE_MS)
  const { made } = dialsOf(world.phones[0])
  await world.run(MINUTE_MS)
  assert.equal(dialsOf(world.phones[0]).made - made, 2)
})

test('a hotspot\'s owner who comes late is still dialled in time', async t => {
  const world = await openRoom(t, ['ios', { os: 'android', hotspot: true }])
  const owner = world.phones[1]
  await world.run(3 * MINUTE_MS + 5000)
  owner.dispatch(roomActions.hotspotClaimed())
  assert.ok(await timeJoin(world, owner) < 3000)
})
