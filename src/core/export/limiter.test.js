import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { HEADROOM } from '#core/mixer'
import { makeSound, makeTone } from '../../../tests/support/audio-rig.js'
import { between, peakOf, strayLevel, toDb } from '../../../tests/support/sound.js'
import { LOOK_AHEAD_FRAMES, STEP_FRAMES, createLimiter, withGains } from './limiter.js'

function limit (channels, sliceSteps = 100) {
  const gainsFor = createLimiter()
  const { length } = channels[0]
  const summed = channels.map(samples => Float32Array.from({ length: length + LOOK_AHEAD_FRAMES }, (_, frame) => (samples[frame] ?? 0) / HEADROOM))
  const limited = channels.map(() => new Float32Array(length))
  for (let at = 0; at < length; at += sliceSteps * STEP_FRAMES) {
    const frames = Math.min(sliceSteps * STEP_FRAMES, length - at)
    const slices = summed.map(samples => samples.subarray(at, at + frames + LOOK_AHEAD_FRAMES))
    const gains = gainsFor(...slices, frames)
    slices.forEach((samples, channel) => limited[channel].set(withGains(samples, { frames, gains }), at))
  }
  return limited
}

test('no spike passes -1 dBFS, wherever it falls, and slicing changes nothing', () => {
  const spikes = fc.array(fc.record({ channel: fc.nat(1), frame: fc.nat(1999), level: fc.double({ min: -15, max: 15, noNaN: true }) }), { maxLength: 20 })
  fc.assert(fc.property(spikes, fc.integer({ min: 1, max: 5 }), (wanted, sliceSteps) => {
    const channels = [0, 1].map(() => new Float32Array(2000).fill(0.8))
    for (const { channel, frame, level } of wanted) channels[channel][frame] = level
    const limited = limit(channels, sliceSteps)
    assert.ok(toDb(Math.max(...limited.map(peakOf))) <= -1)
    assert.deepEqual(limited, limit(channels))
  }), { seed: 5, numRuns: 300 })
})

test('audio under the ceiling comes out bit for bit, with no delay, also once a loud passage is over', () => {
  const samples = makeSound(3, time => (time > 0.5 && time < 0.7 ? 4 : 0.88) * Math.sin(time * 3000))
  const [left] = limit([samples, samples])
  assert.deepEqual(between(left, 0, 0.48), between(samples, 0, 0.48))
  assert.deepEqual(between(left, 2.5, 3), between(samples, 2.5, 3))
})

test('both channels are turned down alike, and a held bass note stays clean', () => {
  const [left, right] = limit([makeTone(55, 1, 6), makeTone(55, 1, 0.6)]).map(samples => between(samples, 0.2, 0.9))
  assert.ok(Math.abs(peakOf(left) / peakOf(right) - 10) < 1e-4)
  assert.ok(toDb(peakOf(left)) > -1.2)
  assert.ok(toDb(strayLevel(left, 55)) < -45)
})
