import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { keepAgreeing } from './agreement.js'

const between = (min, max) => fc.double({ min, max, noNaN: true })
const phones = fc.array(fc.record({ x: between(0, 9), y: between(0, 9), ms: between(1, 58) }), { minLength: 4, maxLength: 6 })

test('a peak that the other tracks do not bear out loses to one that they do', async () => {
  await fc.assert(fc.asyncProperty(phones, between(8, 30), async (band, wrongByMs) => {
    const arrivals = band.map(from => band.map(to =>
      [{ ms: Math.hypot(to.x - from.x, to.y - from.y) + to.ms - from.ms, chance: 0.8, moments: 30, isTrue: true }]))
    const [{ ms }] = arrivals[0][1]
    arrivals[0][1] = [{ ms: ms + wrongByMs, chance: 0.6 }, { ms, chance: 0.3, isTrue: true }]
    const kept = await keepAgreeing(arrivals, async () => {})
    assert.equal(kept.filter(arrival => arrival.isTrue).length, band.length * (band.length - 1))
  }), { seed: 1, numRuns: 25 })
})
