import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getDialog, getNotice } from '#core/notices'
import { profileActions } from '#core/profile'
import { getRecordButton } from '#core/recording'
import { roomActions } from '#core/room'
import { sessionActions } from '#core/session'
import { gatherBand, gatherTake, startTake, stopTake } from '#simulator/band.js'
import { attempt, idOf, isLinked, joinRoomOf, namesOn, openRoomWorld, roomOf, rowOf } from './support/room.js'
import { takeReports } from './support/takes.js'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

/** Ana hosts, and Bo is in. */
async function openPair (t, scenario, ...bystanders) {
  const world = await openRoomWorld(t, [{ name: 'Ana', os: 'android' }, { name: 'Bo', os: 'android' }, ...bystanders], scenario)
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

/** Every app is closed for this long, and then opened. */
async function closeAppsFor (world, ms, phones = world.phones) {
  await world.run(50)
  for (const phone of world.phones) phone.kill()
  await world.run(ms)
  for (const phone of phones) phone.launch()
  await world.runUntil(() => phones.every(phone => roomOf(phone).phase !== 'starting'))
}

test('three Sams keep their names through relaunches in any order', async t => {
  const world = await openRoomWorld(t, ['Sam', 'sam', 'Sam '].map(name => ({ name })))
  const [host, ...members] = world.phones
  await gatherBand(world, { phones: [host, members[0]] })
  await joinRoomOf(world, members[1], host)
  for (const phone of [members[1], host, members[0]]) {
    await relaunchAfter(world, phone, 0)
    await world.runUntil(() => members.every(member => isLinked(member, host)), 8000)
    assert.deepEqual(namesOn(phone), ['Sam', 'sam (2)', 'Sam (3)'])
  }
})

for (const relay of ['up', undefined]) {
  test(`with the relay ${relay ?? 'left out'}, seats survive a lock, lost Wi-Fi and new addresses on both sides`, async t => {
    const world = await openRoomWorld(t, ['ios', 'ios', 'android'], { relay })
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

  test(`with the relay ${relay ?? 'left out'}, a host killed mid-take comes back to the same room and take`, async t => {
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

  test(`with the relay ${relay ?? 'left out'}, a member that was away when the room closed is told on its return`, async t => {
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

  test(`with the relay ${relay ?? 'left out'}, a removed member is told, at once or on its return, and stays out`, async t => {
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

for (const relay of ['up', undefined]) {
  test(`with the relay ${relay ?? 'left out'}, closing and leaving with Wi-Fi off are delivered after a relaunch`, async t => {
    const { world, ana, bo, cy } = await openPair(t, { relay }, { name: 'Cy' })
    await joinRoomOf(world, cy, ana)
    const goodbyes = [[cy, () => namesOn(bo).join() === 'Ana,Bo'], [ana, () => roomOf(bo).phase === 'outside']]
    for (const [phone, isDelivered] of goodbyes) {
      phone.setWifi(false)
      phone.dispatch(roomActions.leaveConfirmed())
      await relaunchAfter(world, phone, 0)
      await world.run(20_000)
      assert.equal(isDelivered(), false)
      // With a relay, it alone has to carry the word. Without one, the phone comes back at another address.
      if (relay) phone.moveTo('home')
      phone.setWifi(true)
      if (!relay) phone.changeAddress()
      await world.runUntil(isDelivered, 8000)
    }
    assert.equal(getNotice(bo.state()).text, 'The host closed the room')
  })
}

test('an old goodbye does not end the seat that the phone has taken since', async t => {
  const { world, ana, bo } = await openPair(t)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.run(500)
  const goodbyes = bo.disk.recordText('goodbyes').replace(roomOf(ana).sessionId, 'another')
  await joinRoomOf(world, bo, ana)
  await world.run(100)
  bo.kill()
  bo.disk.setRecordText('goodbyes', goodbyes)
  bo.launch()
  await world.runUntil(() => roomOf(bo).phase === 'inside' && isLinked(bo, ana), 3000)
  await world.run(3000)
  assert.deepEqual([namesOn(ana), roomOf(bo).phase], [['Ana', 'Bo'], 'inside'])
})

test('word of a removal waits behind a locked screen, and goes when the phone joins a room', async t => {
  const { world, ana, bo } = await openPair(t)
  bo.lock(12_000)
  ana.dispatch(roomActions.memberRemoved(idOf(bo)))
  await world.run(30_000)
  assert.equal(getNotice(bo.state()).text, 'The host removed you from the room')
  await joinRoomOf(world, bo, ana)
  assert.equal(getNotice(bo.state()), null)
})

test('the question on leaving goes when a take starts, or when the room ends', async t => {
  const { world, ana, bo } = await openPair(t)
  for (const change of [() => startTake(world), () => ana.dispatch(roomActions.leaveConfirmed())]) {
    bo.dispatch(sessionActions.leaveTapped())
    const { title } = getDialog(bo.state())
    await change()
    await world.run(2500)
    assert.notEqual(getDialog(bo.state())?.title, title)
  }
})

test('a phone that was renamed gets its new name in the seat that it still had', async t => {
  const { world, ana, bo } = await openPair(t)
  await world.run(100)
  bo.kill()
  bo.disk.removeRecord('room')
  await relaunchAfter(world, bo, 0)
  bo.dispatch(profileActions.nameEntered('Ana'))
  assert.equal(await joinRoomOf(world, bo, ana), null)
  assert.deepEqual(namesOn(ana), ['Ana', 'Ana (2)'])
})

test('a date set forward or back by days, with the app closed, costs nobody the take or the room', async t => {
  for (const byMs of [72 * HOUR_MS, -72 * HOUR_MS]) {
    const { world, ana, bo } = await openPair(t)
    await startTake(world)
    await world.run(2000)
    const { take } = roomOf(ana)
    ana.kill()
    await relaunchAfter(world, bo, byMs)
    await world.run(25_000)
    await relaunchAfter(world, ana, byMs)
    await world.runUntil(() => roomOf(ana).phase === 'inside' && isLinked(bo, ana), 5000)
    await world.run(1500)
    assert.deepEqual([roomOf(ana).take, roomOf(bo).take, roomOf(ana).expired], [take, take, false])
  }
})

test('a lobby that only the date calls old stays, and asks until someone else is in reach', async t => {
  const { world, ana, bo } = await openPair(t)
  bo.kill()
  await relaunchAfter(world, ana, 24 * HOUR_MS)
  await world.run(1500)
  assert.deepEqual([getDialog(ana.state()).title, roomOf(ana).expired], [`Still using room ${roomOf(ana).code}?`, false])
  bo.launch()
  await world.runUntil(() => getDialog(ana.state()) === null, 3000)
})

test('a damaged seat record is announced, and the code gives the seat back', async t => {
  const { world, ana, bo } = await openPair(t)
  for (const damage of ['cut', 'zeroed', 'empty', 'wrong-type', 'fields-lost']) {
    await world.run(100)
    bo.kill()
    bo.disk.damageRecord('room', damage)
    await relaunchAfter(world, bo, 0)
    assert.match(getNotice(bo.state()).text, /damaged/, damage)
    assert.equal(await joinRoomOf(world, bo, ana), null)
    assert.deepEqual([namesOn(ana), getNotice(bo.state())], [['Ana', 'Bo'], null])
  }
})

test('an unreadable seat record is announced, kept, and taken up when it can be read', async t => {
  const { world, ana, bo } = await openPair(t)
  const mend = bo.failReads({ matching: /^room$/ })
  await relaunchAfter(world, bo, 0)
  await world.run(5000)
  assert.match(getNotice(bo.state()).text, /can’t read its storage/)
  mend()
  await world.runUntil(() => isLinked(bo, ana), 5000)
  assert.deepEqual([getNotice(bo.state()), takeReports(world)], [null, ['Input/output error']])
})

test('seats stored by version 1.0, which had no keys, link up again unasked', async t => {
  const { world, ana, bo } = await openPair(t)
  await world.run(100)
  for (const phone of [ana, bo]) {
    phone.kill()
    const { key, keys, wrongCodes, savedAtUptimeMs, ...seat } = JSON.parse(phone.disk.recordText('room'))
    phone.disk.setRecordText('room', JSON.stringify({ ...seat, version: 1 }))
    phone.launch()
  }
  await world.runUntil(() => roomOf(ana).phase === 'inside' && isLinked(bo, ana), 5000)
})

test('a member out of reach mid-take is failed at 60 s, stays in the room, and is cleared on return', async t => {
  const { world, ana, bo } = await openPair(t)
  await startTake(world)
  await world.run(2000)
  bo.setWifi(false)
  await world.run(58_000)
  assert.deepEqual([rowOf(bo, ana).status, rowOf(bo, ana).reachable], ['recording', false])
  await world.run(3500)
  assert.deepEqual([rowOf(bo, ana).status, roomOf(bo).phase, roomOf(bo).hostReachable], ['failed', 'inside', false])
  assert.deepEqual([rowOf(bo, bo).status, rowOf(bo, bo).reachable], ['failed', false])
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
  const { world, ana, bo } = await openPair(t, { relay: 'up' })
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
    const world = await openRoomWorld(t, ['android', 'android'], { seed: afterMs })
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

test('a goodbye by the relay frees the seat though the dead link still looks live', async t => {
  const { world, ana, bo } = await openPair(t, { relay: 'up' })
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
  await closeAppsFor(world, 3 * HOUR_MS - 15_000)
  await startTake(world)
  await world.runUntil(() => roomOf(bo).expired, 16_000)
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
  await closeAppsFor(world, 20 * HOUR_MS)
  assert.deepEqual([roomOf(ana).phase, roomOf(bo).phase], ['outside', 'outside'])
})

test('a lobby whose host has been gone for half an hour lets its member go', async t => {
  const { world, bo } = await openPair(t)
  await closeAppsFor(world, 31 * MINUTE_MS, [bo])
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
