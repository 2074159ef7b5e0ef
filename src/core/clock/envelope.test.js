import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fitCurve } from './curve.js'
import { fitSlope, floorAt } from './envelope.js'

const OPTIONS = { seed: 1, numRuns: 60 }
const slopes = fc.integer({ min: -500, max: 500 }).map(ppm => ppm * 1e-6)
const lateness = fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 80, maxLength: 200 })

/** Every tenth point lies on the floor. */
function sideOn (floorMs, slope, sign, delays) {
  const xs = delays.map((_, i) => 1e9 + i * 500)
  return { xs, ys: delays.map((delay, i) => floorMs + sign * slope * (xs[i] - 1e9) + (i % 10 === 0 ? 0 : delay)), sign }
}

test('the slope and the floors are found however late the other points come', () => {
  fc.assert(fc.property(slopes, lateness, fc.integer({ min: -1e9, max: 1e9 }), (slope, delays, offsetMs) => {
    const sides = [sideOn(offsetMs + 2, slope, 1, delays), sideOn(2 - offsetMs, slope, -1, [...delays].reverse())]
    const found = fitSlope(sides, 1)
    assert.ok(Math.abs(found - slope) < 5e-6, `${found} for ${slope}`)
    assert.ok(Math.abs(floorAt(sides[0], found, 1e9) - offsetMs - 2) < 0.3)
  }), OPTIONS)
})

test('a constant delay in one direction does not tilt the slope', () => {
  fc.assert(fc.property(slopes, lateness, fc.integer({ min: 0, max: 40 }), (slope, delays, extraMs) => {
    const fit = upMs => fitSlope([sideOn(upMs, slope, 1, delays), sideOn(2, slope, -1, delays)], 40e-6)
    assert.ok(Math.abs(fit(2) - fit(2 + extraMs)) < 1e-8)
  }), OPTIONS)
})

test('one point gives a level curve through it', () => {
  const curve = fitCurve([{ xs: [5000], ys: [7], sign: 1 }], { windowPoints: 100, usualSlope: 1e-4 })
  for (const x of [0, 5000, 60000]) assert.ok(Math.abs(curve(x) - 7) < 0.001)
})

test('the curve follows a floor that bends, which one line would miss by milliseconds', () => {
  const floor = x => 10e-6 * x * x / 7200000
  const xs = Array.from({ length: 3600 }, (_, i) => i * 1000)
  const curve = fitCurve([{ xs, ys: xs.map((x, i) => floor(x) + i % 3), sign: 1 }], { windowPoints: 120, usualSlope: 1e-4 })
  for (const x of xs) assert.ok(Math.abs(curve(x) - floor(x)) < 0.05)
})
