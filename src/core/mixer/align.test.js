import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { framesToMs } from '#core/utils'
import { makeSound, makeTone } from '../../../tests/support/audio-rig.js'
import { between, peakOf, strayLevel, toDb } from '../../../tests/support/sound.js'
import { align, trackSpanFor } from './align.js'
import { placeStretches } from '#core/time-map'

/** Gives `align` only the frames that `trackSpanFor` asks for, as the reader does. */
function read (track, stretches, fromFrame, frames) {
  const samples = new Float32Array(frames)
  const span = trackSpanFor(stretches, fromFrame, fromFrame + frames)
  const firstFrame = Math.max(0, span?.from)
  if (span) align(stretches, { samples: track.subarray(firstFrame, span.to), firstFrame }, { samples, firstFrame: fromFrame })
  return samples
}

const drifting = (frames, ppm) => placeStretches([[0, 0], [frames, framesToMs(frames) / (1 + ppm / 1e6)]], 0)
// Each sample holds its own frame number, so the output says where it was read from.
const counting = seconds => makeSound(seconds, time => time * 48000)

for (const ppm of [100, -100, 400, -400]) {
  test(`a steady tone through ${ppm} ppm has nothing above -60 dB further than 500 Hz from it`, t => {
    for (const hz of [110, 1000, 5000, 15000]) {
      const track = makeTone(hz, 1.5, 1)
      const strayDb = toDb(strayLevel(between(read(track, drifting(track.length, ppm), 0, track.length), 0.1, 1.4), hz))
      t.diagnostic(`${hz} Hz: ${strayDb.toFixed(1)} dB`)
      assert.ok(strayDb < -60, `${hz} Hz: ${strayDb} dB`)
    }
  })
}

test('every sample lies within one frame of where the time map and the latency put it', () => {
  const track = counting(4)
  const stretches = placeStretches([[0, 30], [96000, 2030.8], [192000, 4030]], 12.5)
  const samples = read(track, stretches, 0, 190000)
  for (let frame = 1000; frame < samples.length; frame += 97) {
    const takeMs = framesToMs(frame) + 12.5
    const wanted = takeMs < 2030.8 ? (takeMs - 30) / 2000.8 * 96000 : 96000 + (takeMs - 2030.8) / 1999.2 * 96000
    assert.ok(Math.abs(samples[frame] - wanted) < 0.7, `frame ${frame}`)
  }
})

test('a gap is silence and shifts nothing, and so is the time before and after a track', () => {
  const samples = read(counting(2), placeStretches([[0, 100], [48000, 1100], [48000, 1400], [96000, 2400]], 0), 0, 3 * 48000)
  for (const [from, to] of [[0, 0.1], [1.1, 1.4], [2.4, 3]]) assert.equal(peakOf(between(samples, from, to)), 0)
  assert.equal(samples[48000], 43200)
  assert.equal(samples[96000], 76800)
})

test('the result does not depend on where blocks begin and end', () => {
  const track = makeSound(1, time => Math.sin(time * time * 9000))
  const step = fc.record({ frames: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 9000 })), ppm: fc.integer({ min: -3000, max: 3000 }), gapMs: fc.integer({ min: 1, max: 60 }) })
  const cuts = fc.array(fc.integer({ min: 1, max: 47999 }), { maxLength: 12 })
  fc.assert(fc.property(fc.array(step, { minLength: 1, maxLength: 5 }), fc.integer({ min: -50, max: 50 }), cuts, (steps, latencyMs, cutFrames) => {
    const timeMap = [[0, 3.21]]
    for (const { frames, ppm, gapMs } of steps) {
      const [frame, takeMs] = timeMap.at(-1)
      timeMap.push([frame + frames, takeMs + (frames ? framesToMs(frames) * (1 + ppm / 1e6) : gapMs)])
    }
    const stretches = placeStretches(timeMap, latencyMs)
    const edges = [0, ...cutFrames.sort((a, b) => a - b), 48000]
    const pieced = new Float32Array(48000)
    edges.slice(1).forEach((to, index) => pieced.set(read(track, stretches, edges[index], to - edges[index]), edges[index]))
    const whole = read(track, stretches, 0, 48000)
    return pieced.every((sample, frame) => sample === whole[frame])
  }), { seed: 5, numRuns: 200 })
})
