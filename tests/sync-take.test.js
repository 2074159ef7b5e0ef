// Alignment of whole takes, from the tap on Record to the host's stored tracks and their export.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getTake } from '#core/takes'
import { SAMPLE_RATE, framesToMs, msToFrames } from '#core/utils'
import { readWav } from '#simulator/audio/wav.js'
import { exportTake, gatherBand, gatherTake, recordTake } from '#simulator/band.js'
import { randomBand, withDifferences } from '#simulator/trials/bands.js'
import { recordTrial, scoreTrial } from '#simulator/trials/trial.js'
import { spreadOf } from '#simulator/trials/truth.js'
import { openWorld } from './support/phones.js'

const LOBBY_MS = 20000

const MIXED_PHONES = [
  { os: 'ios', at: [0, 0], clockPpm: 9, micPpm: 14, micLatencyMs: 3, speakerLatencyMs: 15 },
  { os: 'android', at: [1, 0], clockPpm: -27, micPpm: -180, micLatencyMs: 44, speakerLatencyMs: 150 },
  { os: 'android', at: [0, 2], clockPpm: 21, micPpm: 70, micLatencyMs: 19, speakerLatencyMs: 70 }
]

/** The first frame of each click that passes a third of the loudest sample. */
function onsetsOf (samples) {
  const threshold = samples.reduce((peak, sample) => Math.max(peak, sample), 0) / 3
  const onsets = []
  samples.forEach((sample, frame) => {
    if (sample > threshold && !(frame - onsets.at(-1) < msToFrames(200))) onsets.push(frame)
  })
  return onsets
}

test('acceptance 6: three phones record a common click for 30 s, and its onsets differ by under 1 ms in the exported tracks', async t => {
  const click = Float32Array.from({ length: SAMPLE_RATE }, (_, frame) => 0.5 * Math.sin(frame / 3) * Math.exp(-frame / 80))
  const world = await openWorld(t, MIXED_PHONES.map(phone => ({ ...phone, hears: click })), { musicFromSeconds: LOBBY_MS / 1000 }, { codec: 'aac' })
  const [host] = world.phones
  await gatherBand(world)
  await world.scheduler.runTo(LOBBY_MS)
  await recordTake(world, 30)
  const takeId = await gatherTake(world)
  const { tracks } = getTake(host.state(), takeId)
  assert.deepEqual(tracks.map(track => track.soundChecked), [true, true, true])

  const onsets = []
  for (const { id } of tracks) {
    const strips = tracks.map(track => ({ deviceId: track.deviceId, solo: track.id === id }))
    onsets.push(onsetsOf(readWav(host.disk.read(await exportTake(world, takeId, 'wav', { strips }))).channels[0]))
  }
  assert.deepEqual(onsets.map(each => each.length), [30, 30, 30])
  const worstMs = Math.max(...onsets[0].map((_, index) => framesToMs(spreadOf(onsets.map(each => each[index])))))
  assert.ok(worstMs < 1, `${worstMs} ms`)
})

async function recordThrough (t, { events = [], ...lengths }) {
  const band = withDifferences(randomBand(11, 3))
  const take = await recordTrial(await openWorld(t, band.phones, { ...band, events }), lengths)
  return { ...take, ...scoreTrial(take) }
}

const at = (atSeconds, phone, what, ms) => ({ atSeconds, phone, do: what, ms })

for (const [name, take] of Object.entries({
  'lost blocks, a stall and a change of date': { seconds: 40, events: [at(5, 0, 'drop-audio', 4), at(12, 1, 'drop-audio', 120), at(20, 2, 'stall', 3000), at(30, 1, 'set-date', -7200000)] },
  'a member off the Wi-Fi from the start until after Stop': { seconds: 300, events: [at(1, 1, 'wifi-off', 310000)] },
  'a member killed': { seconds: 40, events: [at(25, 2, 'kill', 3000)] },
  'the host killed': { seconds: 120, events: [at(8, 0, 'kill', 3000)] },
  'every screen locked': { seconds: 60, events: [0, 1, 2].map(phone => at(2, phone, 'lock', 50000)) },
  'events that reach JavaScript later from some moment on': { seconds: 40, events: [at(10, 1, 'slow', 4), at(25, 0, 'slow', 12)] },
  'another microphone, plugged in mid-take': { seconds: 30, events: [at(10, 1, 'change-input', 80)] },
  'a lobby of ten minutes': { seconds: 10, lobbySeconds: 600 },
  'a take of two seconds': { seconds: 2 }
})) {
  test(`tracks stay within 1 ms through ${name}`, async t => {
    const { tracks, worstMs, gapCount } = await recordThrough(t, take)
    const lost = take.events?.filter(event => event.do === 'drop-audio') ?? []
    assert.equal(gapCount, lost.length)
    assert.ok(tracks.every(track => track.soundChecked))
    t.diagnostic(`${worstMs.toFixed(2)} ms`)
    assert.ok(worstMs < 1, `${worstMs} ms`)
  })
}
