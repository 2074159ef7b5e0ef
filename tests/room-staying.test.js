import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getNotice } from '#core/notices'
import { getRecordButton } from '#core/recording'
import { roomActions } from '#core/room'
import { gatherBand, gatherTake, startTake, stopTake } from '#simulator/band.js'
import { openWorld } from './support/phones.js'
import { attempt, idOf, isLinked, joinRoomOf, namesOn, roomOf, rowOf } from './support/room.js'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

/** Ana hosts, and Bo is in. */
async function openPair (t, scenario, ...bystanders) {
  const world = await openWorld(t, [{ name: 'Ana', os: 'android' }, { name: 'Bo', os: 'android' }, ...bystanders], scenario)
  const [ana, bo, cy] = world.phones
  await gatherBand(world, { phones: [ana, bo] })
  return { world, ana, bo, cy }
}

/** Closes the app and opens it this much later, by its own calendar. */
async function relaunchAfter (world, phone, ms) {
  await world.run(50)
  phone.kill()
  phone.setDate(ms)
  phone.launch()
  await world.runUntil(() => roomOf(phone).phase !== 'starting')
}

test('three Sams keep their names through relaunches in any order', async t => {
  const world = await openWorld(t, ['Sam', 'sam', 'Sam '].map(name => ({ name })))
  const [host, ...members] = world.phones
  await gatherBand(world, { phones: [host, members[0]] })
  await joinRoomOf(world, members[1], host)
  for (const phone of [members[1], host, members[0]]) {
    await relaunchAfter(world, phone, 0)
    await world.runUntil(() => members.every(member => isLinked(member, host)), 8000)
    assert.deepEqual(namesOn(phone), ['Sam', 'sam (2)', 'Sam (3)'])
  }
})

for (const relay of ['up', 'down']) {
  test(`with the relay ${relay}, seats survive a lock, lost Wi-Fi and new addresses on both sides`, async t => {
    const world = await openWorld(t, ['ios', 'ios', 'android'], { relay })
    const [host, ...members] = world.phones
    await gatherBand(world)
    const names = namesOn(host)
    const upsets = [
      () => members.forEach(phone => phone.lock(4000)),
      () => { host.setWifi(false); host.setWifi(true) },
      () => members[0].changeAddress(),
      () => world.phones.forEach(phone => phone.changeAddress())
    ]
    for (const upset of upsets) {
      upset()
      await world.run(5000)
      await world.runUntil(() => members.every(phone => isLinked(phone, host) && rowOf(phone, host).status === 'ready'), 5000)
      assert.deepEqual(namesOn(host), names)
    }
  })

  test(`with the relay ${relay}, a host killed mid-take comes back to the same room and take`, async t => {
    const { world, ana, bo } = await openPair(t, { relay })
    await startTake(world)
    await world.run(2000)
    const { code, take } = roomOf(ana)
    ana.kill()
    await world.run(5000)
    assert.deepEqual([roomOf(bo).phase, roomOf(bo).state, roomOf(bo).hostReachable], ['inside', 'recording', false])
    ana.launch()
    await world.runUntil(() => isLinked(bo, ana), 3000)
    assert.deepEqual([roomOf(ana).code, roomOf(ana).take, roomOf(bo).take], [code, take, take])
    await stopTake(world)
    await world.runUntil(() => roomOf(bo).state === 'gathering', 1000)
  })

  test(`with the relay ${relay}, a member that was away when the room closed is told on its return`, async t => {
    const { world, ana, bo } = await openPair(t, { relay })
    bo.kill()
    await world.run(100)
    ana.dispatch(roomActions.leaveConfirmed())
    await world.run(100)
    if (relay === 'up') ana.kill()
    bo.launch()
    await world.runUntil(() => roomOf(bo).phase === 'outside', 2000)
    assert.equal(getNotice(bo.state()).text, 'The host closed the room')
  })

  test(`with the relay ${relay}, a removed member is told, at once or on its return, and stays out`, async t => {
    const { world, ana, bo } = await openPair(t, { relay })
    for (const isAway of [false, true]) {
      await world.run(100)
      if (isAway) bo.kill()
      ana.dispatch(roomActions.memberRemoved(idOf(bo)))
      if (isAway) bo.launch()
      await world.runUntil(() => roomOf(bo).phase === 'outside', 2000)
      assert.equal(getNotice(bo.state()).text, 'The host removed you from the room')
      await relaunchAfter(world, bo, 0)
      assert.deepEqual([roomOf(bo).phase, namesOn(ana)], ['outside', ['Ana']])
      assert.equal(await joinRoomOf(world, bo, ana), null)
    }
  })
}

test('a member out of reach mid-take is failed at 60 s, stays in the room, and is cleared on return', async t => {
  const { world, ana, bo } = await openPair(t)
  await startTake(world)
  await world.run(2000)
  bo.setWifi(false)
  await world.run(58_000)
  assert.deepEqual([rowOf(bo, ana).status, rowOf(bo, ana).reachable], ['recording', false])
  await world.run(3500)
  assert.deepEqual([rowOf(bo, ana).status, roomOf(bo).phase, roomOf(bo).hostReachable], ['failed', 'inside', false])
  bo.setWifi(true)
  await world.runUntil(() => rowOf(bo, ana).status === 'recording', 5000)
})

test('a member that missed the Stop while dead gets its seat and the stop time', async t => {
  const { world, ana, bo } = await openPair(t, { relay: 'down' })
  await startTake(world)
  await world.run(3000)
  bo.kill()
  await stopTake(world)
  await relaunchAfter(world, bo, 2 * HOUR_MS)
  assert.equal(roomOf(bo).state, 'recording')
  await world.runUntil(() => isLinked(bo, ana), 2000)
  assert.deepEqual(roomOf(bo).take, roomOf(ana).take)
})

test('Stop and leaving travel by the relay when the link is down', async t => {
  const { world, ana, bo } = await openPair(t)
  await startTake(world)
  await world.run(2000)
  bo.moveTo('next door')
  await world.run(5000)
  await stopTake(world)
  await world.runUntil(() => roomOf(bo).state === 'gathering', 1000)
  assert.equal(roomOf(bo).hostReachable, false)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.runUntil(() => rowOf(bo, ana).status === 'left', 1000)
})

test('a relay that restarts, or first appears later, learns the room under the same code', async t => {
  const { world, ana, bo, cy } = await openPair(t, { relay: 'down' }, { network: 'café' })
  const { code } = roomOf(ana)
  for (let restart = 0; restart < 2; restart++) {
    world.relay.stop()
    world.relay.start()
    await world.run(5000)
    assert.equal((await attempt(world, cy, roomActions.codeEntered(code))).code, 'different_network')
    assert.deepEqual([roomOf(ana).code, isLinked(bo, ana)], [code, true])
  }
})

test('the relay may die at any moment of creating and joining', async t => {
  for (let afterMs = 0; afterMs < 1400; afterMs += 100) {
    const world = await openWorld(t, ['android', 'android'], { seed: afterMs })
    world.scheduler.at(1000 + afterMs, world.relay.stop)
    await gatherBand(world, { withinMs: 10_000 })
    assert.equal(namesOn(world.phones[0]).length, 2)
  }
})

test('leaving frees the seat, and the host leaving ends the room and its code', async t => {
  const { world, ana, bo } = await openPair(t)
  const { code } = roomOf(ana)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.runUntil(() => namesOn(ana).length === 1, 500)
  await joinRoomOf(world, bo, ana)
  ana.dispatch(roomActions.leaveConfirmed())
  await world.runUntil(() => roomOf(bo).phase === 'outside', 500)
  assert.equal((await attempt(world, bo, roomActions.codeEntered(code))).code, 'not_found')
  await relaunchAfter(world, ana, 0)
  assert.equal(roomOf(ana).phase, 'outside')
})

test('a farewell by the relay frees the seat though the dead link still looks live', async t => {
  const { world, ana, bo } = await openPair(t)
  bo.moveTo('next door')
  await world.run(1000)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.runUntil(() => namesOn(ana).length === 1, 6000)
})

test('a member that left unheard gets its old seat by typing the code', async t => {
  const { world, ana, bo } = await openPair(t)
  bo.setWifi(false)
  bo.dispatch(roomActions.leaveConfirmed())
  bo.setWifi(true)
  assert.equal(await joinRoomOf(world, bo, ana), null)
  assert.deepEqual(namesOn(ana), ['Ana', 'Bo'])
})

test('at 3 hours the code dies and no take starts, but the running take is gathered', async t => {
  const { world, ana, bo, cy } = await openPair(t, {}, 'android')
  await relaunchAfter(world, ana, 3 * HOUR_MS - 15_000)
  await startTake(world)
  await world.runUntil(() => roomOf(bo).expired, 15_000)
  assert.equal(roomOf(bo).state, 'recording')
  await stopTake(world)
  await gatherTake(world)
  assert.equal((await joinRoomOf(world, cy, ana)).code, 'not_found')
  assert.equal(getRecordButton(ana.state()).enabled, false)
})

test('a jump of the date neither expires a room nor costs anyone a seat', async t => {
  const { world, ana, bo } = await openPair(t)
  for (const phone of [ana, bo]) phone.setDate(24 * HOUR_MS)
  await world.run(1500)
  for (const phone of [ana, bo]) await relaunchAfter(world, phone, 0)
  await world.runUntil(() => isLinked(bo, ana), 5000)
  assert.equal(roomOf(ana).expired, false)
})

test('yesterday\'s seat, even mid-take, traps nobody', async t => {
  const { world, ana, bo } = await openPair(t)
  await startTake(world)
  await world.run(2000)
  for (const phone of [ana, bo]) await relaunchAfter(world, phone, 20 * HOUR_MS)
  assert.deepEqual([roomOf(ana).phase, roomOf(bo).phase], ['outside', 'outside'])
})

test('a lobby whose host has been gone for half an hour lets its member go', async t => {
  const { world, ana, bo } = await openPair(t)
  ana.kill()
  await relaunchAfter(world, bo, 31 * MINUTE_MS)
  assert.equal(roomOf(bo).phase, 'inside')
  await world.runUntil(() => roomOf(bo).phase === 'outside', 25_000)
})

test('a host that comes back without a seat that it could not store gives it again', async t => {
  const { world, ana, cy } = await openPair(t, {}, { name: 'Cy' })
  ana.setFreeBytes(0)
  await joinRoomOf(world, cy, ana)
  await relaunchAfter(world, ana, 0)
  assert.deepEqual(namesOn(ana), ['Ana', 'Bo'])
  await world.runUntil(() => isLinked(cy, ana), 6000)
})

test('a full disk does not break the room', async t => {
  const { world, ana, bo, cy } = await openPair(t, {}, { name: 'Cy' })
  for (const phone of world.phones) phone.setFreeBytes(0)
  assert.equal(await joinRoomOf(world, cy, ana), null)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.runUntil(() => namesOn(cy).join() === 'Ana,Cy', 1000)
})
