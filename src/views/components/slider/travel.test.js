import assert from 'node:assert/strict'
import { test } from 'node:test'
import { valueAfterDrag, valueAfterStep } from './travel.js'

const FADER = { min: 0, max: 150, detent: 100 }
const WIDTH = 240
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index)

test('a touch that has not moved changes no value', () => {
  for (const value of range(0, 150)) assert.equal(valueAfterDrag(FADER, WIDTH, value, 0), value)
})

test('a drag passes through every 1% step, stops at the ends, and rests at the detent', () => {
  const values = range(-20, 300).map(distance => valueAfterDrag(FADER, WIDTH, 0, distance))
  assert.deepEqual([...new Set(values)], range(0, 150))
  const pointsAt = wanted => values.filter(value => value === wanted).length
  assert.ok(pointsAt(100) >= 16 && pointsAt(99) <= 2 && pointsAt(101) <= 2)
})

test('a screen reader steps on to round values, and no further than the ends', () => {
  assert.deepEqual([97, 100, 150].map(value => valueAfterStep(FADER, value, 1, 5)), [100, 105, 150])
  assert.deepEqual([103, 100, 0].map(value => valueAfterStep(FADER, value, -1, 5)), [100, 95, 0])
})
