import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getDamage, getIsPlaying, getLoop, mixerActions } from '#core/mixer'
import { getNotice } from '#core/notices'
import { getRoom, roomActions } from '#core/room'
import { takesActions } from '#core/takes'
import { framesToMs, msToFrames } from '#core/utils'
import { makeSound, makeTone, worstDifference } from './support/audio-rig.js'
import { openDesk } from './support/desk.js'
import { between, peakOf, strayLevel, toDb, toneLevel } from './support/sound.js'
import { takeReports } from './support/takes.js'

const ONE_BIT = 2 ** -15
// A sweep never repeats, so a stretch of it can be found in only one place.
const sweep = seconds => makeSound(seconds, time => 0.4 * Math.sin(2 * Math.PI * (200 * time + 90 * time * time)))
const firstSound = samples => samples.findIndex(sample => sample !== 0)
const lastSound = samples => samples.findLastIndex(sample => sample !== 0)

/** The frame of `whole` at which `samples` has come to at `frame`. */
function findFrame (whole, samples, frame) {
  const piece = samples.subarray(frame, frame + 256)
  return whole.findIndex((_, start) => piece.every((sample, offset) => Math.abs(sample - whole[start + offset]) < ONE_BIT))
}

/** Two tracks of one sweep, hard left and hard right: the channels are equal for as long as the tracks are together. */
async function openTwins (t, seconds, os) {
  const samples = sweep(seconds)
  const desk = await openDesk(t, { seconds, os, tracks: [{ samples }, { samples }] })
  desk.set(0, { pan: -1 })
  desk.set(1, { pan: 1 })
  const { left: whole } = await desk.exportWav()
  await desk.world.run(2000) // the share sheet comes and goes
  return { ...desk, whole }
}

const assertTogether = ({ left, right }) => assert.ok(worstDifference(left, frame => right[frame]) < 1e-5)

test('playback equals export below -3 dBFS, across every block, through drift, latency and a gap', async t => {
  const samples = sweep(9)
  const timeMap = [[0, 20], [200000, 4188], [200000, 4400], [samples.length, 9232]]
  const { exportWav, listen, play, set, phone, positionMs } = await openDesk(t, { seconds: 9, tracks: [{ samples }, { samples, timeMap, latencyMs: 31.7 }] })
  set(0, { volume: 0.83, pan: -0.4 })
  set(1, { volume: 1.1, pan: 0.7 })
  const exported = await exportWav()
  const played = await listen(() => play(9500))

  const start = 48000 - findFrame(exported.left, played.left, 48000)
  assert.ok(start > 0 && framesToMs(start) < 250)
  for (const side of ['left', 'right']) {
    assert.ok(toDb(peakOf(exported[side])) < -3)
    assert.ok(worstDifference(between(exported[side], 0.003, 8.997), frame => played[side][start + 144 + frame]) < ONE_BIT)
  }
  assert.deepEqual([getIsPlaying(phone.state()), positionMs()], [false, 0])
})

for (const os of ['ios', 'android']) {
  test(`on ${os} a mute is exact silence at once, and neither it nor a fast drag clicks`, async t => {
    const { world, phone, take, listen, play, set } = await openDesk(t, { os, seconds: 4, tracks: [{ samples: makeTone(220, 4, 0.2) }] })
    const drag = volume => phone.dispatch(mixerActions.stripDragged({ deviceId: take.tracks[0].deviceId, volume }))
    let mutedAtMs
    const { left, startRoomMs } = await listen(async () => {
      await play(600)
      mutedAtMs = world.scheduler.nowMs()
      set(0, { muted: true })
      await world.run(200)
      set(0, { volume: 0.5 })
      await world.run(200)
      set(0, { muted: false })
      for (let step = 0; step < 200; step++) {
        drag(step % 7 < 3 ? 1.5 : 0.05)
        await world.run(4)
      }
      set(0, { volume: 0 })
      await world.run(300)
    })

    const mutedAt = (mutedAtMs - startRoomMs) / 1000
    // iOS has already been handed up to 21 ms of sound, which no app can call back.
    const handedOver = os === 'ios' ? 0.0214 : 0.004
    assert.ok(toneLevel(between(left, mutedAt - 0.1, mutedAt), 220) > 0.14)
    assert.equal(peakOf(between(left, mutedAt + handedOver + 0.0135, mutedAt + 0.4)), 0)
    assert.equal(peakOf(left.subarray(-msToFrames(240))), 0)
    // A cut with no ramp would leave about -20 dB.
    const sound = left.subarray(msToFrames(300))
    const strayDb = toDb(strayLevel(sound, 220) / peakOf(sound))
    t.diagnostic(`stray sound: ${strayDb.toFixed(1)} dB`)
    assert.ok(strayDb < -45, `${strayDb} dB`)
  })
}

test('eight full-scale tracks at 150% stay under -1 dBFS, live and in the WAV', async t => {
  const samples = makeTone(100, 1.5, 1)
  const { exportWav, listen, play, set } = await openDesk(t, { seconds: 1.5, tracks: Array(8).fill({ samples }) })
  for (let index = 0; index < 8; index++) set(index, { volume: 1.5, pan: -1 })
  for (const { left, right } of [await exportWav(), await listen(() => play(1800))]) {
    assert.ok(toDb(peakOf(left)) <= -1 && toDb(peakOf(left)) > -1.1)
    assert.equal(peakOf(right), 0)
  }
})

test('a seek and a pause go on from the right place, with the tracks together', async t => {
  const { world, phone, whole, listen, play, positionMs } = await openTwins(t, 8)
  await play(700)
  const afterSeek = await listen(async () => {
    for (const ms of [1000, 7000, 3000, 5000]) phone.dispatch(mixerActions.seeked(ms))
    await world.run(1000)
  })
  assertTogether(afterSeek)
  const startedMs = 5000 + 500 - framesToMs(findFrame(whole, afterSeek.left, 24000))
  assert.ok(startedMs > 0 && startedMs < 250, `${startedMs} ms`)

  phone.dispatch(mixerActions.pauseTapped())
  const pausedAtMs = positionMs()
  await world.run(100)
  assert.equal(peakOf((await listen(() => world.run(15000))).left), 0)
  const { left } = await listen(() => play(600))
  assert.equal(findFrame(whole, left, firstSound(left) + 479), Math.round(msToFrames(pausedAtMs)) + 480)
})

test('a loop repeats to the sample, and when it ends the take plays on', async t => {
  const { world, phone, whole, listen, play } = await openTwins(t, 6)
  phone.dispatch(mixerActions.loopTapped(2700))
  phone.dispatch(mixerActions.loopTapped(2000))
  const played = await listen(async () => {
    await play(4100)
    phone.dispatch(mixerActions.loopTapped(0))
    await world.run(6000)
  })
  assertTogether(played)
  const { left } = played
  const start = firstSound(left) - 1
  const lap = msToFrames(700)
  for (let laps = 0; laps < 5; laps++) assert.equal(findFrame(whole, left, start + laps * lap + 480), msToFrames(2010))
  const laps = (lastSound(left) + 2 - start - msToFrames(4000)) / lap
  assert.ok(laps === 5 || laps === 6, `${laps} laps`)
})

test('a frozen JS thread is ridden out, and after an underrun all tracks go on together with nothing skipped', async t => {
  const { world, phone, whole, listen, play } = await openTwins(t, 14, 'android')
  const played = await listen(async () => {
    await play(1000)
    phone.stall(2000)
    await world.run(3000)
    phone.stall(7000)
    await world.run(15000)
  })
  assertTogether(played)
  const { left } = played
  assert.equal(findFrame(whole, left, 4 * 48000) - findFrame(whole, left, 48000), 3 * 48000)
  assert.equal(peakOf(between(left, 10, 10.9)), 0)
  const sounding = left.reduce((count, sample) => count + (sample !== 0), 0)
  assert.ok(Math.abs(sounding - whole.length) < 50, `${sounding} frames`)
})

test('behind a locked screen an iPhone plays on, and Android 17, which would play unheard, pauses', async t => {
  for (const [os, playsOn] of [['ios', true], ['android', false]]) {
    const { world, phone, play, positionMs } = await openDesk(t, { os, seconds: 12, codec: 'blank', tracks: [{ samples: sweep(12) }] })
    await play(500)
    phone.lock(20000)
    await world.run(11000)
    assert.deepEqual([getIsPlaying(phone.state()), Math.floor(positionMs() / 1000)], [playsOn, playsOn ? 11 : 0])
  }
})

test('a missing or damaged track is marked, and the others play', async t => {
  const tracks = [300, 1100, 2300].map(hz => ({ samples: makeTone(hz, 2, 0.2) }))
  const { world, phone, take, listen, play } = await openDesk(t, {
    seconds: 2,
    tracks,
    beforeOpening ({ disk }, { tracks }) {
      disk.remove(tracks[0].filePath)
      disk.write(tracks[1].filePath, new Uint8Array(tracks[1].byteLength).fill(7))
    }
  })
  const { left } = await listen(() => play(1500))
  assert.ok(toneLevel(between(left, 0.5, 1.4), 2300) > 0.13)
  assert.deepEqual(getDamage(phone.state()), { [take.tracks[0].deviceId]: 'all', [take.tracks[1].deviceId]: 'all' })
  assert.deepEqual(takeReports(world), ['The track’s audio file is missing', 'Failed to decode audio data.'])
})

test('a late track joins while the take plays, in its place', async t => {
  const { world, phone, take, listen, play } = await openTwins(t, 8)
  phone.dispatch(takesActions.created({ ...take, tracks: take.tracks.slice(0, 1) }))
  await world.run(100)
  const { left, right } = await listen(async () => {
    await play(1500)
    phone.dispatch(takesActions.created(take))
    await world.run(6000)
  })
  assert.ok(peakOf(between(right, 0, 1.5)) === 0 && peakOf(between(right, 4, 7)) > 0.3)
  assertTogether({ left: between(left, 4, 7), right: between(right, 4, 7) })
})

test('a meter follows its track after the fader, and rests when nothing plays', async t => {
  const samples = makeSound(3, time => (time < 1 ? 0.5 : 0.1) * Math.sin(time * 2777))
  const { world, phone, take, play, set } = await openDesk(t, { seconds: 3, tracks: [{ samples }] })
  const level = () => Number(phone.app.services.player.level(take.tracks[0].deviceId).toFixed(2))
  assert.equal(level(), 0)
  await play(600)
  assert.equal(level(), 0.5)
  set(0, { volume: 1.5 })
  await world.run(1000)
  assert.equal(level(), 0.15)
  set(0, { muted: true })
  assert.equal(level(), 0)
})

for (const os of ['ios', 'android']) {
  test(`on ${os} a call pauses playback, and Play during it says so`, async t => {
    const { world, phone, play } = await openDesk(t, { os, seconds: 30, codec: 'blank', tracks: [{ samples: makeTone(300, 5) }] })
    await play(500)
    phone.call(20000)
    await world.run(15000)
    assert.deepEqual([getIsPlaying(phone.state()), getNotice(phone.state())], [false, null])
    await play(500)
    assert.equal(getIsPlaying(phone.state()), false)
    assert.match(getNotice(phone.state()).text, /on a call/)
    await world.run(5000)
    await play(500)
    assert.equal(getIsPlaying(phone.state()), true)
  })

  test(`on ${os} unplugging headphones pauses playback`, async t => {
    const { world, phone, listen, play, positionMs } = await openDesk(t, { os, seconds: 5, tracks: [{ samples: makeTone(300, 5) }] })
    phone.connectHeadset()
    await play(1000)
    phone.disconnectHeadset()
    await world.run(100)
    assert.equal(peakOf((await listen(() => world.run(1000))).left), 0)
    assert.ok(!getIsPlaying(phone.state()) && positionMs() > 500)
  })
}

test('B can be set at the end that the take has played to, and a seek past B ends the loop', async t => {
  const { world, phone, play, positionMs } = await openDesk(t, { seconds: 4, codec: 'blank', tracks: [{ samples: makeTone(300, 4) }] })
  phone.dispatch(mixerActions.loopTapped(2000))
  await play(5000)
  phone.dispatch(mixerActions.loopTapped(positionMs()))
  assert.deepEqual([getLoop(phone.state()), positionMs()], [{ fromMs: 2000, toMs: 4000 }, 2000])

  for (const atMs of [0, 1000, 2000]) phone.dispatch(mixerActions.loopTapped(atMs))
  phone.dispatch(mixerActions.seeked(500))
  await play(3000)
  assert.ok(positionMs() >= 1000 && positionMs() < 2000)
  phone.dispatch(mixerActions.seeked(3000))
  await world.run(500)
  assert.ok(getLoop(phone.state()) === null && positionMs() > 3000)
})

test('a take that starts stops playback, and nothing plays or buzzes while it runs', async t => {
  const { world, phone, take, listen, play, set } = await openDesk(t, { seconds: 5, tracks: [{ samples: makeTone(300, 5, 0.2) }] })
  phone.dispatch(mixerActions.closed())
  phone.setWifi(true)
  await world.run(5000)
  phone.dispatch(roomActions.localRoomChosen())
  await world.runUntil(() => getRoom(phone.state()).phase === 'inside')
  phone.dispatch(mixerActions.opened(take.id))
  set(0, { solo: true })
  assert.ok(peakOf((await listen(() => play(1000))).left) > 0.1)
  assert.equal(phone.haptics.length, 1)

  const { random, clock } = phone.device
  phone.dispatch(roomActions.takeStarted({ id: random.uuid(), startAtHostMs: clock.nowMs() + 1500, memberIds: [] }))
  await world.run(100)
  const buzzes = phone.haptics.length
  set(0, { solo: false })
  assert.equal(peakOf((await listen(() => play(1000))).left), 0)
  assert.equal(phone.haptics.length, buzzes)
})

test('the sound check is told while a take plays, so that nobody chirps over it', async t => {
  const { world, phone, play } = await openDesk(t, { seconds: 1, codec: 'blank', tracks: [{ samples: makeTone(300, 1) }] })
  await play(500)
  assert.equal(phone.state().soundCheck.isPlaying, true)
  await world.run(1500)
  assert.equal(phone.state().soundCheck.isPlaying, false)
})
