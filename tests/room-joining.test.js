import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getNotice } from '#core/notices'
import { getNetwork, roomActions } from '#core/room'
import { gatherBand, gatherTake, recordTake, startTake, stopTake } from '#simulator/band.js'
import { attempt, isLinked, joinRoomOf, namesOn, openRoomWorld, otherCode, roomOf, rowOf } from './support/room.js'

const DIFFERENT_WIFI = 'This room is on a different Wi-Fi. Connect to the same network.'
const labelsOf = problem => problem.nextSteps.map(step => step.label)
const create = (world, phone) => attempt(world, phone, roomActions.createTapped())

test('a pasted code joins, and every phone lists the host first', async t => {
  const world = await openRoomWorld(t, [{ name: 'Ana' }, { name: 'Bo', os: 'android' }])
  const [ana, bo] = world.phones
  assert.equal(await create(world, ana), null)
  assert.equal((await attempt(world, bo, roomActions.codeEntered('12a4'))).message, 'Enter the 4-digit code')
  assert.equal(await attempt(world, bo, roomActions.codeEntered([...roomOf(ana).code].join(' '))), null)
  await world.runUntil(() => rowOf(bo, ana).status === 'ready', 5000)
  assert.deepEqual([namesOn(ana), namesOn(bo)], [['Ana', 'Bo'], ['Ana', 'Bo']])
})

test('an unknown code is not found, with a relay and in a build without one', async t => {
  for (const relay of ['up', undefined]) {
    const world = await openRoomWorld(t, ['ios', 'android'], { relay })
    const [ana, bo] = world.phones
    assert.equal(await create(world, ana), null)
    const problem = await attempt(world, bo, roomActions.codeEntered(otherCode(roomOf(ana).code)))
    assert.deepEqual([problem.message, labelsOf(problem), namesOn(ana).length], ['Room not found', ['Try again'], 1])
    assert.equal(problem.detail, 'Check the code on the host’s screen.')
    assert.equal(await joinRoomOf(world, bo, ana), null)
  }
})

test('when no host answers, the advice is the same Wi-Fi or a hotspot, and it goes when the phone moves', async t => {
  for (const relay of ['down', undefined]) {
    const world = await openRoomWorld(t, [{}, { network: 'café' }], { relay })
    const [ana, bo] = world.phones
    await gatherBand(world, { phones: [ana] })
    const problem = await joinRoomOf(world, bo, ana)
    assert.equal(problem.message, 'Room not found')
    assert.match(problem.detail, /^No host answered on this Wi-Fi.*same one.*hotspot/)
    bo.moveTo('a third place')
    await world.runUntil(() => roomOf(bo).problem === null, 6000)
  }
})

for (const multicast of [true, false]) {
  test(`a host whose code is in use nearby takes another, with multicast ${multicast ? 'on' : 'filtered'}`, async t => {
    const phones = ['Ana', 'Bo', 'Cy', 'Dee'].map(name => ({ name }))
    const world = await openRoomWorld(t, phones, { networks: [{ name: 'studio', multicast }] })
    const [ana, bo, cy, dee] = world.phones
    for (const host of [ana, cy]) {
      const { bytes } = host.device.random
      host.device.random.bytes = () => {
        host.device.random.bytes = bytes
        return Uint8Array.of(0, 0, 0, 42)
      }
      await create(world, host)
      assert.equal(roomOf(host).code, '0042')
      await world.run(4000)
    }
    assert.equal(roomOf(ana).code, '0042')
    assert.equal(getNotice(cy.state()).text, `Another band nearby had the same code, so yours is now ${roomOf(cy).code}`)
    await joinRoomOf(world, bo, ana)
    await joinRoomOf(world, dee, cy)
    assert.deepEqual([namesOn(bo), namesOn(dee)], [['Ana', 'Bo'], ['Cy', 'Dee']])
  })
}

test('another network is refused, even one with the very same addresses, until the phone moves', async t => {
  const networks = [{ name: 'studio', prefix: '192.168.1' }, { name: 'twin', prefix: '192.168.1' }]
  const world = await openRoomWorld(t, [{}, { network: 'café' }, { network: 'twin' }], { networks, relay: 'up' })
  const [ana, ...strangers] = world.phones
  await create(world, ana)
  for (const phone of strangers) {
    const before = namesOn(ana)
    const problem = await joinRoomOf(world, phone, ana)
    assert.deepEqual([problem.message, namesOn(ana), namesOn(phone)], [DIFFERENT_WIFI, before, []])
    phone.moveTo('studio')
    assert.equal(await attempt(world, phone, problem.nextSteps[0].action), null)
  }
})

test('a network that hides phones from each other is named as such', async t => {
  const world = await openRoomWorld(t, ['ios', 'android'], { networks: [{ name: 'studio', isolated: true }], relay: 'up' })
  const [ana, bo] = world.phones
  await create(world, ana)
  const problem = await joinRoomOf(world, bo, ana)
  assert.equal(problem.code, 'host_unreachable')
  assert.match(problem.detail, /hotspot/)
  assert.equal(namesOn(ana).length, 1)
})

test('of nine phones that join at once one finds the room full, and gets in after a removal', async t => {
  const world = await openRoomWorld(t, Array(9).fill('android'))
  const [ana, ...others] = world.phones
  await create(world, ana)
  for (const phone of others) phone.dispatch(roomActions.codeEntered(roomOf(ana).code))
  await world.runUntil(() => others.every(phone => roomOf(phone).phase !== 'joining'))
  const outside = others.filter(phone => roomOf(phone).phase === 'outside')
  assert.deepEqual(outside.map(phone => roomOf(phone).problem.code), ['room_full'])
  ana.dispatch(roomActions.memberRemoved(roomOf(ana).members[1].deviceId))
  assert.equal(await joinRoomOf(world, outside[0], ana), null)
  assert.equal(namesOn(ana).length, 8)
})

for (const relay of ['up', undefined]) {
  test(`with the relay ${relay ?? 'left out'}, a latecomer is told of the recording and gets in when it ends`, async t => {
    const world = await openRoomWorld(t, ['ios', 'android', 'android'], { relay })
    const [ana, bo, cy] = world.phones
    await gatherBand(world, { phones: [ana, bo] })
    await startTake(world)
    await joinRoomOf(world, cy, ana)
    await world.run(10_000)
    assert.deepEqual([roomOf(cy).phase, roomOf(cy).problem.code, namesOn(cy), namesOn(ana).length], ['joining', 'recording_in_progress', [], 2])
    await stopTake(world)
    await world.runUntil(() => isLinked(cy, ana), 3000)
  })
}

test('with the relay down both screens say to retry, and a whole evening runs on the Wi-Fi alone', async t => {
  const world = await openRoomWorld(t, ['android', 'ios'], { relay: 'down' })
  const [ana, bo] = world.phones
  const joining = await attempt(world, bo, roomActions.codeEntered('0042'))
  const creating = await create(world, ana)
  assert.deepEqual([joining.code, labelsOf(joining)], ['not_found', ['Try again']])
  assert.deepEqual([creating.code, labelsOf(creating)], ['relay_down', ['Continue on this Wi-Fi', 'Try again']])
  assert.equal(await attempt(world, ana, creating.nextSteps[0].action), null)
  const code = await gatherBand(world)
  for (let take = 0; take < 2; take++) {
    await recordTake(world, 2)
    await gatherTake(world)
    await world.runUntil(() => roomOf(bo).state === 'open')
    assert.equal(roomOf(bo).code, code)
  }
})

for (const relay of ['up', undefined]) {
  for (const [owner, role] of [[0, 'the host'], [1, 'a member']]) {
    test(`with the relay ${relay ?? 'left out'}, a band gathers on a hotspot owned by ${role}`, async t => {
      const world = await openRoomWorld(t, ['ios', 'android', 'ios'].map((os, index) => ({ os, hotspot: index === owner })), { relay })
      const phone = world.phones[owner]
      await world.run(100)
      assert.deepEqual(getNetwork(phone.state()), { usable: false, mayBeHotspot: true, banner: 'Connect to the same Wi-Fi as your band' })
      await gatherBand(world, { withinMs: 10_000 })
      phone.launch()
      await world.runUntil(() => world.phones.slice(1).every(member => isLinked(member, world.phones[0])) && roomOf(phone).phase === 'inside', 10_000)
      assert.equal(getNetwork(phone.state()).usable, true)
    })
  }

  test(`with the relay ${relay ?? 'left out'}, two bands on one Wi-Fi each get their own people`, async t => {
    const world = await openRoomWorld(t, ['Ana', 'Bo', 'Cy', 'Dee'].map(name => ({ name })), { relay })
    const [ana, bo, cy, dee] = world.phones
    await gatherBand(world, { phones: [ana, bo] })
    await gatherBand(world, { phones: [cy, dee] })
    for (const phone of [bo, dee]) phone.launch()
    await world.runUntil(() => isLinked(bo, ana) && isLinked(dee, cy), 5000)
    assert.deepEqual([namesOn(bo), namesOn(dee)], [['Ana', 'Bo'], ['Cy', 'Dee']])
  })
}

test('with no Wi-Fi the banner shows and nothing is attempted', async t => {
  const world = await openRoomWorld(t, ['android'])
  const [ana] = world.phones
  ana.setWifi(false)
  assert.equal((await create(world, ana)).message, 'Connect to the same Wi-Fi as your band')
  assert.equal(getNetwork(ana.state()).usable, false)
  ana.setWifi(true)
  await world.runUntil(() => getNetwork(ana.state()).banner === null, 6000)
  assert.equal(roomOf(ana).problem, null)
})

for (const [permission, code] of [['microphone', 'microphone_denied'], ['localNetwork', 'local_network_denied']]) {
  test(`a refused ${permission} permission blocks create and join, and leads to Settings`, async t => {
    const world = await openRoomWorld(t, ['android', 'ios'])
    const [ana, bo] = world.phones
    await create(world, ana)
    bo.setPermission(permission, false)
    for (const action of [roomActions.createTapped(), roomActions.joinTapped(), roomActions.codeEntered(roomOf(ana).code)]) {
      assert.equal((await attempt(world, bo, action))?.code, code)
    }
    const [openSettings, tryAgain] = roomOf(bo).problem.nextSteps
    bo.dispatch(openSettings.action)
    await world.runUntil(() => bo.settingsOpened === 1, 1000)
    bo.setPermission(permission, true)
    assert.equal(await attempt(world, bo, tryAgain.action), null)
  })
}

test('a join cancelled at any moment leaves no seat behind, and a doubled tap takes one', async t => {
  const world = await openRoomWorld(t, ['ios', 'android'])
  const [ana, bo] = world.phones
  await create(world, ana)
  await world.run(1000)
  for (let afterMs = 0; roomOf(bo).phase !== 'inside'; afterMs += 3) {
    bo.dispatch(roomActions.codeEntered(roomOf(ana).code))
    bo.dispatch(roomActions.codeEntered(roomOf(ana).code))
    await world.run(afterMs)
    bo.dispatch(roomActions.attemptCancelled())
    await world.run(300)
    assert.equal(namesOn(ana).length, roomOf(bo).phase === 'inside' ? 2 : 1, `cancelled after ${afterMs} ms`)
  }
})
