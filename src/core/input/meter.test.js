import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createMeter, peakOf } from './meter.js'

function healthAfter (...stretches) {
  const meter = createMeter()
  for (const [peak, seconds] of stretches) for (let i = 0; i < seconds * 25; i++) meter.add(peak, 1920)
  return meter.health()
}

test('a peak is the largest swing either way, at most full scale, whatever else the buffer holds', () => {
  assert.equal(peakOf(Float32Array.of(0.25, -0.5, NaN)), 0.5)
  assert.equal(peakOf(Float32Array.of(3)), 1)
  assert.equal(peakOf(new Float32Array(4)), 0)
})

test('one clipped buffer shows for a few seconds', () => {
  assert.equal(healthAfter([1, 0.04], [0.2, 2]), 'clipping')
  assert.equal(healthAfter([1, 0.04], [0.2, 4]), 'ok')
})

test('a dead input is silent, and a resting player is not', () => {
  assert.equal(healthAfter([0.2, 1], [0, 1]), 'ok')
  assert.equal(healthAfter([0.2, 1], [0, 3]), 'silent')
  assert.equal(healthAfter([10 ** (-90 / 20), 60]), 'ok')
})

test('the level jumps to a peak and then falls away', () => {
  const meter = createMeter()
  meter.add(0.8, 1920)
  assert.equal(meter.level(), 0.8)
  meter.add(0, 4800)
  assert.equal(meter.level(), 0.4)
})
