// The sound check on whole simulated phones.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getClockGate } from '#core/clock'
import { getIsSoundChecking, soundCheckActions } from '#core/sound-check'
import { framesToMs } from '#core/utils'
import { synthesiseBand } from '#simulator/audio/index.js'
import { gatherBand, startTake, stopTake } from '#simulator/band.js'
import { createRandom } from '#simulator/random.js'
import { hardRoom, randomBand, withPhones, withSpeakersAt } from '#simulator/trials/bands.js'
import { scoreSoundCheck } from '#simulator/trials/truth.js'
import { openWorld } from './support/phones.js'
import { idOf, joinRoomOf, roomOf, rowOf } from './support/room.js'

const openBand = (t, band) => openWorld(t, band.phones, band)
const statusesOn = phone => roomOf(phone).members.map(member => member.soundCheck)
const untilSettled = world => world.runUntil(() => !statusesOn(world.phones[0]).includes('checking'))

/** Notes the room times between which each chirp is in the air. */
function watchChirps (world) {
  const chirps = []
  for (const phone of world.phones) {
    const { speaker } = phone.device
    const { play } = speaker
    speaker.play = samples => {
      const fromMs = world.scheduler.nowMs() + world.scenario.phones[phone.index].speakerLatencyMs
      chirps.push({ phone: phone.index, fromMs, toMs: fromMs + framesToMs(samples.length) })
      return play(samples)
    }
  }
  return chirps
}

function withMusic (band) {
  const sounds = synthesiseBand(band)
  return { ...withPhones(band, (_, index) => ({ hears: sounds[index] })), musicFromSeconds: 0 }
}

function assertChecked (world, withinMs = 1) {
  const { checked, errorMs } = scoreSoundCheck(world)
  assert.equal(checked, world.phones.length)
  assert.ok(errorMs < withinMs, `${errorMs} ms`)
}

for (const [name, band] of Object.entries({ 'two phones': randomBand(1, 2), 'eight phones': randomBand(2, 8), 'a band that never stops playing': withMusic(randomBand(3, 4)) })) {
  test(`${name}: every row comes to say "checked", and then the room stays quiet`, async t => {
    const world = await openBand(t, band)
    const chirps = watchChirps(world)
    await gatherBand(world)
    await untilSettled(world)
    const count = chirps.length
    await world.run(15000)
    assert.deepEqual(statusesOn(world.phones.at(-1)), world.phones.map(() => 'checked'))
    assert.equal(chirps.length, count)
    assertChecked(world)
  })
}

test('in loud or unhearable rooms no accepted result is 2 ms wrong', async t => {
  let accepted = 0
  for (let seed = 1; seed <= 5; seed++) {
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
  const chirps = watchChirps(world)
  await gatherBand(world)
  await world.run(40000)
  assert.deepEqual([statusesOn(world.phones[1]), chirps.length], [['clock_only', 'clock_only'], 4])

  world.phones[1].dispatch(soundCheckActions.retryTapped())
  await world.runUntil(() => statusesOn(world.phones[1]).includes('checking'), 1000)
  await untilSettled(world)
  assert.equal(chirps.length, 8)
})

test('a latecomer is checked against a few of the band', async t => {
  const world = await openBand(t, randomBand(5, 6))
  const chirps = watchChirps(world)
  const [host] = world.phones
  const latecomer = world.phones.at(-1)
  await gatherBand(world, { phones: world.phones.slice(0, -1) })
  await untilSettled(world)
  chirps.length = 0
  await joinRoomOf(world, latecomer, host)
  await world.runUntil(() => rowOf(latecomer, host)?.soundCheck === 'checked')
  assert.equal(chirps.length, 4)
  await world.run(10000)
  assertChecked(world)
})

test('microphones that reopen, as on a return from the Mixer, stay in sync without a chirp', async t => {
  const world = await openBand(t, randomBand(6, 3))
  const chirps = watchChirps(world)
  await gatherBand(world)
  await untilSettled(world)
  chirps.length = 0
  for (const { app } of world.phones) {
    app.services.input.close()
    app.services.input.open()
  }
  await world.run(20000)
  assert.deepEqual([statusesOn(world.phones[0]), chirps.length], [['checked', 'checked', 'checked'], 0])
  assertChecked(world, 1.3)
})

test('another microphone is checked anew', async t => {
  const world = await openBand(t, randomBand(6, 3))
  const [host, member] = world.phones
  await gatherBand(world)
  await untilSettled(world)
  member.changeInput(75)
  await world.runUntil(() => rowOf(member, host).soundCheck === 'checking', 3000)
  await untilSettled(world)
  await world.run(10000)
  const marks = member.app.services.timing.marks()
  assert.notEqual(marks.at(-1).route, marks[0].route)
  assert.deepEqual(statusesOn(host), ['checked', 'checked', 'checked'])
})

test('a media volume at zero is raised for the chirp and put back, and nothing plays into headphones', async t => {
  const world = await openBand(t, withPhones(randomBand(8, 4), () => ({ mediaVolume: 0 })))
  const chirps = watchChirps(world)
  world.phones[3].connectHeadset()
  await gatherBand(world)
  await untilSettled(world)
  await world.run(3000)
  const statusOf = phone => rowOf(phone, world.phones[0]).soundCheck
  assert.deepEqual(world.phones.map(statusOf), ['checked', 'checked', 'checked', 'clock_only'])
  assert.deepEqual(world.phones.slice(0, 3).map(phone => phone.truth.mediaVolume()), [0, 0, 0])
  assert.ok(chirps.every(chirp => chirp.phone !== 3))

  world.phones[3].disconnectHeadset()
  await world.runUntil(() => statusOf(world.phones[3]) === 'checked', 10000)
})

test('phones that noise has drowned keep quiet, and try again by themselves in a lull', async t => {
  const random = createRandom(1)
  const roar = Float32Array.from({ length: 96000 }, () => random.between(-0.3, 0.3))
  const band = withPhones(randomBand(9, 3), () => ({ hears: roar, speakerDb: -40 }))
  const world = await openBand(t, { ...band, musicFromSeconds: 0 })
  const chirps = watchChirps(world)
  await gatherBand(world)
  await untilSettled(world)
  const count = chirps.length
  await world.run(30000)
  assert.deepEqual([statusesOn(world.phones[0]), chirps.length], [['clock_only', 'clock_only', 'clock_only'], count])

  for (const { index } of world.phones) world.stage.phone(index).setHears(null)
  await world.run(10000)
  assertChecked(world)
})

test('nobody chirps while any phone plays a take', async t => {
  const world = await openBand(t, randomBand(10, 3))
  const chirps = watchChirps(world)
  const [host, member, latecomer] = world.phones
  await gatherBand(world, { phones: [host, member] })
  await untilSettled(world)
  chirps.length = 0
  member.dispatch(soundCheckActions.playbackChanged(true))
  await joinRoomOf(world, latecomer, host)
  await world.run(10000)
  assert.equal(chirps.length, 0)
  member.dispatch(soundCheckActions.playbackChanged(false))
  await world.runUntil(() => rowOf(latecomer, host).soundCheck === 'checked', 10000)
})

test('whenever Record is tapped, and however slow the Wi-Fi and the speakers, no chirp reaches the take', async t => {
  const wifi = { baseMs: 2, jitterMs: 8, spikeRate: 0.08, spikeMs: 1500 }
  let latestMs = -Infinity
  for (let seed = 1; seed <= 10; seed++) {
    const world = await openWorld(t, [{ speakerLatencyMs: 600 }, { os: 'android', at: [2, 0], speakerLatencyMs: 600 }], { seed, wifi })
    const chirps = watchChirps(world)
    await gatherBand(world)
    await world.run(seed * 300)
    const { startMs } = await startTake(world)
    await world.run(6000)
    latestMs = Math.max(latestMs, ...chirps.map(chirp => chirp.toMs - startMs))
  }
  assert.ok(latestMs < -200 && latestMs > -1500, `the last chirp ended at ${latestMs} ms`)
})

test('a band that records at once is checked after Stop', async t => {
  const world = await openBand(t, randomBand(7, 3))
  const chirps = watchChirps(world)
  const [host] = world.phones
  await gatherBand(world)
  await startTake(world)
  await world.run(10000)
  assert.deepEqual(statusesOn(host), ['clock_only', 'clock_only', 'clock_only'])
  chirps.length = 0
  await stopTake(world)
  const stoppedMs = host.truth.roomMsAtUptime(roomOf(host).take.stopAtHostMs)
  await world.runUntil(() => chirps.length > 0 && !getIsSoundChecking(host.state()), 5000)
  assert.ok(chirps[0].fromMs > stoppedMs)
  assertChecked(world)
})

test('every phone shows every row\'s level and health', async t => {
  const loud = Float32Array.from({ length: 4800 }, (_, frame) => Math.sin(frame * Math.PI / 24))
  const world = await openWorld(t, [{ hears: loud.map(sample => sample / 10) }, { hears: loud }, {}], { musicFromSeconds: 0, noiseDb: -Infinity })
  await gatherBand(world)
  await world.run(10000)
  for (const { app } of world.phones) assert.deepEqual(world.phones.map(phone => app.services.levels.of(idOf(phone)).toFixed(2)), ['0.10', '1.00', '0.00'])
  assert.deepEqual(world.phones.map(phone => rowOf(phone, world.phones[0]).input), ['ok', 'clipping', 'silent'])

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
