// A phone comes back into the song, and no clock can misplace or delete its audio.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { mixerActions } from '#core/mixer'
import { profileActions } from '#core/profile'
import { getHasRecorded, getPausedBy, getRecording } from '#core/recording'
import { getRoom } from '#core/room'
import { getTake, partsOf, trackStartMs, tracksOf } from '#core/takes'
import { gatherTake, recordTake, stopTake } from '#simulator/band.js'
import { MB, assertSpans, beginTake, idOf, notesOn, openBand, takeReports, takesOn } from './support/takes.js'

const HOUR_MS = 3600000

async function finish (world, takeId, seconds) {
  await stopTake(world)
  await gatherTake(world)
  await world.run(1000)
  const { durationMs } = getTake(world.phones[0].state(), takeId)
  assert.ok(Math.abs(durationMs - seconds * 1000) < 300, `the take lasts ${durationMs} ms`)
}

for (const os of ['ios', 'android']) {
  test(`a call on ${os} ends the track, and a further one starts when it is over`, async t => {
    const [world, ana, bo] = await openBand(t, ['ios', os])
    const { takeId, at } = await beginTake(world)
    await at(3)
    bo.call()
    await at(5)
    assert.deepEqual([getPausedBy(bo.state()), getRoom(ana.state()).members[1].waitingFor], ['call', 'call'])
    await at(18)
    await finish(world, takeId, 18)
    assertSpans(ana, takeId, bo, [[0, 3], [13, 18]])
    assert.deepEqual(notesOn(ana, takeId), [[], ['Interrupted']])
  })
}

test('a ring that leaves Android its microphone does not end the track', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId, at } = await beginTake(world)
  await at(2)
  bo.ring(3000)
  await at(8)
  await finish(world, takeId, 8)
  assertSpans(ana, takeId, bo, [[0, 8]])
})

test('a freeze and then a call lose nothing that the microphone had heard', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'ios'])
  const { takeId, at } = await beginTake(world)
  await at(2)
  bo.stall(6000)
  await at(7)
  bo.call()
  await at(12)
  await finish(world, takeId, 12)
  assertSpans(ana, takeId, bo, [[0, 7]], 0.25)
})

for (const [index, who] of ['the host', 'a member'].entries()) {
  test(`a locked iPhone that sleeps through a call keeps its place, as ${who}`, async t => {
    const [world, ana, bo] = await openBand(t, ['ios', 'ios', 'android'])
    const sleeper = world.phones[index]
    bo.dispatch(profileActions.keepTrackSwitched(true))
    const { takeId, at } = await beginTake(world)
    await at(2)
    sleeper.lock()
    await at(4)
    sleeper.call()
    await at(18)
    assert.ok(sleeper.isSuspended())
    sleeper.unlock()
    await at(26)
    await finish(world, takeId, 26)
    assertSpans(ana, takeId, sleeper, [[0, 4], [18.5, 26]])
    assert.ok(Math.abs(takesOn(bo)[0].durationMs - 26000) < 300)
  })

  for (const [fault, dateByMs] of [['kill', 0], ['kill', 5 * HOUR_MS], ['reboot', -HOUR_MS], ['reboot', 48 * HOUR_MS]]) {
    test(`${who} is back in the take after a ${fault} with its date moved by ${dateByMs / HOUR_MS} h`, async t => {
      const [world, ana] = await openBand(t)
      const phone = world.phones[index]
      const { takeId, startMs, at } = await beginTake(world)
      await at(4)
      phone[fault]()
      phone.setDate(dateByMs)
      await at(8)
      phone.launch()
      await at(14)
      const startErrorMs = phone.truth.roomMsAtUptime(getRecording(phone.state()).startAtLocalMs) - startMs
      assert.ok(Math.abs(startErrorMs) < 25, `its timer is ${startErrorMs} ms off`)
      await finish(world, takeId, 14)
      assertSpans(ana, takeId, phone, [[0, 3.7], [8.3, 14]])
      assertSpans(ana, takeId, world.phones[1 - index], [[0, 14]])
    })
  }

  test(`setting the date on ${who} while it records changes nothing`, async t => {
    const [world, ana, bo] = await openBand(t)
    const { takeId, at } = await beginTake(world)
    await at(2)
    bo.setWifi(false)
    world.phones[index].setDate(-HOUR_MS)
    await at(6)
    bo.setWifi(true)
    await finish(world, takeId, 6)
    const take = getTake(ana.state(), takeId)
    assert.deepEqual([take.stop.clockId, take.ties, take.tracks.length], [take.clockId, [], 2])
  })
}

test('a host that reboots and taps Stop with nobody in reach deletes nothing, and the take mends when they are back', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'android'], { relayUrl: null })
  const { takeId, at } = await beginTake(world)
  await at(5)
  bo.setWifi(false)
  ana.reboot()
  ana.setDate(-HOUR_MS)
  await at(8)
  ana.launch()
  await at(12)
  assert.equal(getRecording(ana.state()).startAtLocalMs, null)
  await stopTake(world)
  await world.run(1000)
  assert.ok(notesOn(ana, takeId)[0].includes('Not lined up'))
  bo.setWifi(true)
  await finish(world, takeId, 12)
  assertSpans(ana, takeId, ana, [[0, 4.7], [8.3, 12]])
  assert.deepEqual(notesOn(ana, takeId), [['Interrupted'], []])
})

test('audio that no clock can place is kept, after the rest and labelled', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'android'], { relayUrl: null })
  const { takeId, at } = await beginTake(world)
  await at(3)
  bo.setWifi(false)
  for (const seconds of [4, 9]) {
    bo.reboot()
    bo.launch()
    await at(seconds + 4)
  }
  bo.reboot()
  await stopTake(world)
  bo.setWifi(true)
  bo.launch()
  await gatherTake(world)
  const take = getTake(ana.state(), takeId)
  const [, ...unplaced] = tracksOf(take, idOf(bo)).filter(track => track.durationMs > 2000)
  assert.deepEqual(unplaced.map(track => [track.timing, track.soundChecked, trackStartMs(track) > 13000]), Array(2).fill(['none', false, true]))
  assert.ok(partsOf(take)[1].notes.includes('Not lined up'))
})

test('what a phone records into a take that is long over, and cannot place, never leaves it', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'android'], { relayUrl: null })
  const { takeId, at } = await beginTake(world)
  await at(3)
  bo.reboot()
  await at(5)
  await stopTake(world)
  bo.setWifi(false)
  bo.setDate(24 * HOUR_MS)
  bo.launch()
  await world.run(4000)
  bo.reboot()
  bo.setWifi(true)
  bo.launch()
  await world.runUntil(() => takesOn(bo)[0]?.unsent === false)
  assertSpans(ana, takeId, bo, [[0, 2.7]])
  assert.ok(takesOn(bo)[0].tracks.some(track => track.timing === 'none' && track.durationMs > 3000))
})

test('a full disk pauses a track, and freed storage starts another', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId, at } = await beginTake(world)
  await at(3)
  bo.setFreeBytes(0)
  await at(7)
  assert.deepEqual([getPausedBy(bo.state()), getHasRecorded(bo.state())], ['storage', true])
  bo.setFreeBytes(500 * MB)
  await at(12)
  await finish(world, takeId, 12)
  assertSpans(ana, takeId, bo, [[0, 2.7], [7.5, 12]])
})

test('an encoder that throws is reported, is not called a full disk, and is tried again', async t => {
  const [world, ana, bo] = await openBand(t)
  const mend = bo.breakEncoder()
  const { takeId, at } = await beginTake(world)
  await at(4)
  assert.deepEqual([getPausedBy(bo.state()), getHasRecorded(bo.state())], ['fault', false])
  mend()
  await at(9)
  await finish(world, takeId, 9)
  assertSpans(ana, takeId, bo, [[4.5, 9]])
  assert.deepEqual([notesOn(ana, takeId), takeReports(world)], [[[], ['Started late']], ['The encoder failed']])
})

test('a later opening of a microphone does not change a finished take', async t => {
  const [world, ana, bo] = await openBand(t)
  await world.run(8000)
  const { takeId } = await recordTake(world, 2)
  await gatherTake(world)
  await world.run(3000)
  const { tracks } = getTake(ana.state(), takeId)
  ana.dispatch(mixerActions.opened(takeId))
  await world.run(1000)
  ana.dispatch(mixerActions.closed())
  bo.changeInput(90)
  await world.run(20000)
  assert.deepEqual(getTake(ana.state(), takeId).tracks.map(track => track.latencyMs), tracks.map(track => track.latencyMs))
})
