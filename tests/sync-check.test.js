// The sound check on whole simulated phones.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getClockGate } from '#core/clock'
import { getIsSoundChecking, soundCheckActions } from '#core/sound-check'
import { framesToMs } from '#core/utils'
import { gatherBand, startTake, stopTake } from '#simulator/band.js'
import { hardRoom, randomBand, withMusic, withSpeakersAt } from '../bench/sync/bands.js'
import { scoreSoundCheck } from '../bench/sync/scoring.js'
import { openWorld } from './support/phones.js'
import { idOf, joinRoomOf, roomOf, rowOf } from './support/room.js'

const openBand = (t, band) => openWorld(t, band.phones, band)
const statusesOn = phone => roomOf(phone).members.map(member => member.soundCheck)
const untilSettled = world => world.runUntil(() => !statusesOn(world.phones[0]).includes('checking'))

/** Notes the room times between which each call is in the air. */
function watchCalls (world) {
  const calls = []
  for (const phone of world.phones) {
    const { speaker } = phone.device
    const { play } = speaker
    speaker.play = samples => {
      const fromMs = world.scheduler.nowMs() + world.scenario.phones[phone.index].speakerLatencyMs
      calls.push({ phone: phone.index, fromMs, toMs: fromMs + framesToMs(samples.length) })
      return play(samples)
    }
  }
  return calls
}

function assertChecked (world, withinMs = 1) {
  const { checked, errorMs } = scoreSoundCheck(world)
  assert.equal(checked, world.phones.length)
  assert.ok(errorMs < withinMs, `${errorMs} ms`)
}

for (const [name, band] of Object.entries({ 'two phones': randomBand(1, 2), 'eight phones': randomBand(2, 8), 'a band that never stops playing': withMusic(randomBand(3, 4)) })) {
  test(`${name}: every row comes to say "checked", and then the room stays quiet`, async t => {
    const world = await openBand(t, band)
    const calls = watchCalls(world)
    await gatherBand(world)
    await untilSettled(world)
    const count = calls.length
    await world.run(15000)
    assert.deepEqual(statusesOn(world.phones.at(-1)), world.phones.map(() => 'checked'))
    assert.equal(calls.length, count)
    assertChecked(world)
  })
}

test('in loud or unhearable rooms no accepted result is 2 ms wrong', async t => {
  let accepted = 0
  for (let seed = 1; seed <= 8; seed++) {
    const world = await openBand(t, hardRoom(seed))
    await gatherBand(world)
    await untilSettled(world)
    const { checked, errorMs } = scoreSoundCheck(world)
    assert.ok(errorMs < 2, `${errorMs} ms in room ${seed}`)
    accepted += checked
  }
  assert.ok(accepted > 0)
})

test('silent speakers are tried twice, and then only by the button', async t => {
  const world = await openBand(t, withSpeakersAt(randomBand(4, 2), null))
  const calls = watchCalls(world)
  await gatherBand(world)
  await world.run(40000)
  assert.deepEqual([statusesOn(world.phones[1]), calls.length], [['clock_only', 'clock_only'], 4])

  world.phones[1].dispatch(soundCheckActions.retryTapped())
  await world.runUntil(() => statusesOn(world.phones[1]).includes('checking'), 1000)
  await untilSettled(world)
  assert.equal(calls.length, 8)
})

test('a latecomer is checked against a few of the band', async t => {
  const world = await openBand(t, randomBand(5, 6))
  const calls = watchCalls(world)
  const [host] = world.phones
  const latecomer = world.phones.at(-1)
  await gatherBand(world, { phones: world.phones.slice(0, -1) })
  await untilSettled(world)
  calls.length = 0
  await joinRoomOf(world, latecomer, host)
  await world.runUntil(() => rowOf(latecomer, host)?.soundCheck === 'checked')
  assert.equal(calls.length, 4)
  await world.run(10000)
  assertChecked(world)
})

test('a microphone that reopens is checked again, and stays "checked" meanwhile', async t => {
  const world = await openBand(t, randomBand(6, 3))
  const calls = watchCalls(world)
  const [host, member] = world.phones
  await gatherBand(world)
  await untilSettled(world)
  calls.length = 0
  member.app.services.input.close()
  member.app.services.input.open()
  await world.runUntil(() => calls.length === 3)
  assert.equal(rowOf(member, host).soundCheck, 'checked')
  await world.run(10000)
  assertChecked(world)
})

test('whenever Record is tapped, and however slow the Wi-Fi and the speakers, no call reaches the take', async t => {
  const wifi = { baseMs: 2, jitterMs: 8, spikeRate: 0.08, spikeMs: 1500 }
  let latestMs = -Infinity
  for (let seed = 1; seed <= 10; seed++) {
    const world = await openWorld(t, [{ speakerLatencyMs: 600 }, { os: 'android', at: [2, 0], speakerLatencyMs: 600 }], { seed, wifi })
    const calls = watchCalls(world)
    await gatherBand(world)
    await world.run(seed * 300)
    const { startMs } = await startTake(world)
    await world.run(6000)
    latestMs = Math.max(latestMs, ...calls.map(call => call.toMs - startMs))
  }
  assert.ok(latestMs < -200 && latestMs > -1500, `the last call ended at ${latestMs} ms`)
})

test('a band that records at once is checked after Stop', async t => {
  const world = await openBand(t, randomBand(7, 3))
  const calls = watchCalls(world)
  const [host] = world.phones
  await gatherBand(world)
  await startTake(world)
  await world.run(10000)
  assert.deepEqual(statusesOn(host), ['clock_only', 'clock_only', 'clock_only'])
  calls.length = 0
  await stopTake(world)
  const stoppedMs = host.truth.roomMsAtUptime(roomOf(host).take.stopAtHostMs)
  await world.runUntil(() => calls.length > 0 && !getIsSoundChecking(host.state()), 5000)
  assert.ok(calls[0].fromMs > stoppedMs)
  assertChecked(world)
})

test('every phone shows every row\'s level and health', async t => {
  const loud = Float32Array.from({ length: 4800 }, (_, frame) => Math.sin(frame * Math.PI / 24))
  const world = await openWorld(t, [{ hears: loud.map(sample => sample / 10) }, { hears: loud }, {}], { musicFromSeconds: 0, noiseDb: -Infinity })
  await gatherBand(world)
  await world.run(10000)
  for (const { app } of world.phones) assert.deepEqual(world.phones.map(phone => app.services.levels.of(idOf(phone)).toFixed(2)), ['0.10', '1.00', '0.00'])
  assert.deepEqual(roomOf(world.phones[0]).members.map(member => member.input), ['ok', 'clipping', 'silent'])

  world.phones[1].setWifi(false)
  await world.run(2000)
  assert.equal(world.phones[2].app.services.levels.of(idOf(world.phones[1])), 0)
})

test('a member whose best round trip is over 50 ms is not ready', async t => {
  const world = await openWorld(t, ['ios', 'ios'], { wifi: { baseMs: 30 } })
  const [host, member] = world.phones
  await gatherBand(world, { phones: [host] })
  await joinRoomOf(world, member, host)
  await world.run(5000)
  assert.equal(getClockGate(member.state()), 'slow')
  assert.ok(rowOf(member, host).rttMs > 60 && rowOf(member, host).status === 'joined')
})
