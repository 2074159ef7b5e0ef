import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { framesToMs, msToFrames } from '#core/utils'
import { createRandom } from '#simulator/random.js'
import { makeArrivals } from '../../../tests/support/timing.js'
import { createArrivals } from './arrivals.js'
import { fitMicrophone } from './microphone-fit.js'

const OPTIONS = { seed: 1, numRuns: 60 }
const BLOCK_FRAMES = 192
const ppms = fc.integer({ min: -400, max: 400 })

function fitOf (seed, description) {
  const truth = makeArrivals(createRandom(seed), { startMs: 3e8, ...description })
  const arrivals = createArrivals()
  const batches = []
  truth.buffers.forEach((buffer, index) => {
    arrivals.add(...buffer)
    if (index % 25 === 24) batches.push(arrivals.take())
  })
  const fit = fitMicrophone([...batches, arrivals.take()])
  const errorsMs = Array.from({ length: description.seconds * 2 }, (_, index) => msToFrames(index * 500))
    .filter(frame => !description.gaps?.some(gap => Math.abs(gap.frame - frame) < msToFrames(400)))
    .map(frame => Math.abs(fit.localMsAt(frame) - truth.localMsAt(frame)))
  return { gaps: fit.gaps, worstMs: Math.max(...errorsMs) }
}

test('a stall of the JS thread is no gap, even one that outlasts the recording', () => {
  const stalls = fc.array(fc.record({ atMs: fc.integer({ min: 0, max: 60000 }), ms: fc.integer({ min: 1, max: 5000 }) }), { maxLength: 3 })
  fc.assert(fc.property(fc.nat(), ppms, stalls, (seed, ppm, stalls) => {
    const { gaps, worstMs } = fitOf(seed, { seconds: 60, ppm, stalls })
    assert.deepEqual(gaps, [])
    assert.ok(worstMs < 0.2, `${worstMs} ms`)
  }), OPTIONS)
})

test('lost blocks, down to a single one, are found, sized and placed', () => {
  const losses = fc.array(fc.tuple(fc.nat(1000), fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 500 }))), { minLength: 1, maxLength: 5 })
  fc.assert(fc.property(fc.nat(), ppms, losses, (seed, ppm, losses) => {
    const lost = losses.map(([shift, blocks], index) => ({ frame: (1500 + index * 2500 + shift) * BLOCK_FRAMES, ms: framesToMs(blocks * BLOCK_FRAMES) }))
    const { gaps, worstMs } = fitOf(seed, { seconds: 60, ppm, gaps: lost })
    assert.equal(gaps.length, lost.length)
    gaps.forEach((gap, index) => {
      assert.ok(Math.abs(gap.ms - lost[index].ms) < 0.4)
      assert.ok(Math.abs(framesToMs(gap.frame - lost[index].frame)) < 300)
    })
    assert.ok(worstMs < 0.3, `${worstMs} ms`)
  }), OPTIONS)
})

test('a phone that loses a block every five seconds keeps its time', () => {
  const lost = Array.from({ length: 59 }, (_, index) => ({ frame: (index + 1) * 1249 * BLOCK_FRAMES, ms: 4 }))
  const { gaps, worstMs } = fitOf(1, { seconds: 300, ppm: -266, gaps: lost })
  assert.equal(gaps.length, lost.length)
  assert.ok(worstMs < 0.4, `${worstMs} ms`)
})

test('a microphone that warms by 10 ppm is followed for an hour', () => {
  const { gaps, worstMs } = fitOf(2, { seconds: 3600, ppm: 400, warmPpmPerHour: 10 })
  assert.deepEqual(gaps, [])
  assert.ok(worstMs < 0.1, `${worstMs} ms`)
})

test('a microphone up to 1.5% off its rate is followed, and its lost blocks are still found', () => {
  for (const ppm of [-15000, -2300, -900, 900, 2300, 15000]) {
    const { gaps, worstMs } = fitOf(3, { seconds: 60, ppm, jitterMs: 0.5, gaps: [{ frame: 7000 * BLOCK_FRAMES, ms: 8 }] })
    assert.equal(gaps.length, 1, `at ${ppm} ppm`)
    assert.ok(worstMs < 0.7, `${worstMs} ms at ${ppm} ppm`)
  }
})

test('no arrivals give no fit', () => assert.equal(fitMicrophone([[]]), null))
