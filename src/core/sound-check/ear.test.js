import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { msToFrames } from '#core/utils'
import { createRandom } from '#simulator/random.js'
import { createEar } from './ear.js'
import { chirpSamples } from './sweep.js'

const CHIRP = chirpSamples()
const AT_FRAME = 12000

/** An ear on a second and a half of noise, with copies of a sound added as `[frame, gain]`. */
function earOn (seed, noise, copies, sound = CHIRP) {
  const random = createRandom(seed)
  const input = Float32Array.from({ length: 72000 }, () => noise * random.between(-1, 1))
  for (const [frame, gain] of copies) sound.forEach((sample, i) => { input[frame + i] += gain * sample })
  return createEar({ read: async (fromFrame, count) => input.slice(fromFrame, fromFrame + count) })
}

test('a chirp 10 dB under the noise is timed to a twentieth of a millisecond', async () => {
  await fc.assert(fc.asyncProperty(fc.nat(), fc.integer({ min: -3000, max: 5000 }), async (seed, lateFrames) => {
    const arrival = await earOn(seed, 0.04, [[AT_FRAME + lateFrames, 0.011]]).hear(AT_FRAME)
    assert.ok(Math.abs(arrival.frame - AT_FRAME - lateFrames) < msToFrames(0.05))
  }), { seed: 1, numRuns: 20 })
})

test('the first arrival is taken, though an echo is three times as strong', async () => {
  const arrival = await earOn(1, 0.001, [[AT_FRAME, 0.01], [AT_FRAME + 336, 0.03]]).hear(AT_FRAME)
  assert.ok(Math.abs(arrival.frame - AT_FRAME) < 2)
  assert.deepEqual([Math.round(arrival.leadMs), arrival.isClear], [7, false])
})

test('a strong echo puts no false copy ahead of the direct sound', async () => {
  for (const echoMs of [2, 4, 7, 15]) {
    const arrival = await earOn(1, 0.0001, [[AT_FRAME, 0.1], [AT_FRAME + msToFrames(echoMs), 0.06]]).hear(AT_FRAME)
    assert.ok(Math.abs(arrival.frame - AT_FRAME) < 2 && arrival.isClear)
  }
})

test('noise, silence, clicks and a lone sweep are not a chirp', async () => {
  const clicks = Array.from({ length: 8 }, (_, index) => [3000 + index * 7680, 0.9])
  const ears = [earOn(1, 0, []), earOn(1, 0.001, clicks, [1, -1]), earOn(1, 0.01, [[AT_FRAME, 0.1]], CHIRP.subarray(0, 6144))]
  for (let seed = 0; seed < 20; seed++) ears.push(earOn(seed, 0.1, []))
  for (const ear of ears) assert.equal(await ear.hear(AT_FRAME), null)
})

test('a phone finds its own chirp whatever its speaker\'s latency, and nothing if it is mute', async () => {
  for (let latencyMs = 0; latencyMs <= 800; latencyMs += 13) {
    const frame = await earOn(latencyMs, 0.002, [[msToFrames(latencyMs), 0.2]]).findOwn(0)
    assert.ok(frame !== null && Math.abs(frame - msToFrames(latencyMs)) < msToFrames(5), `${frame} at ${latencyMs} ms`)
  }
  assert.equal(await earOn(1, 0.1, []).findOwn(0), null)
})
