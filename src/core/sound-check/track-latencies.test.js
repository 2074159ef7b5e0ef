import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import * as v from 'valibot'
import { hearingsSchema, mergeHearings } from './hearings.js'
import { solveLatencies } from './solve.js'

const BAND = [{ id: 'a', ms: 4, at: 0 }, { id: 'b', ms: 38, at: 3 }, { id: 'c', ms: 17, at: 5 }, { id: 'd', ms: 9, at: 6 }]
const [A, B, C, D] = BAND

/** One round among phones on a line. `spoil['a>b']` changes how b hears a: null for not at all. */
function roundOf (round, phones, { spoil = {}, isClear = true } = {}) {
  return Object.fromEntries(phones.map(listener => [listener.id, phones.flatMap((caller, turn) => {
    const spoilt = spoil[`${caller.id}>${listener.id}`]
    if (spoilt === null) return []
    const { lateMs = 0, leadMs = 0 } = spoilt ?? {}
    const atHostMs = 1e8 + turn * 617 + Math.abs(caller.at - listener.at) / 0.343 + listener.ms + lateMs
    return [{ round, from: caller.id, opening: listener.opening ?? 'first', atHostMs, leadMs, isClear }]
  })]))
}

/** Each latency to the microsecond, in brackets if it was not checked. */
function solve (phones, ...rounds) {
  const latencies = solveLatencies(rounds.reduce(mergeHearings, {}), phones.map(phone => phone.id))
  return Object.values(latencies).map(({ latencyMs, checked }) => checked ? +latencyMs.toFixed(3) : [+latencyMs.toFixed(3)])
}

const phonesOf = minLength => fc.array(fc.record({ ms: fc.integer({ min: 1, max: 58 }), at: fc.nat(20) }), { minLength, maxLength: 8 })
  .map(phones => phones.map((phone, index) => ({ ...phone, id: `p${index}` })))
const fromLowest = phones => phones.map(phone => phone.ms - Math.min(...phones.map(each => each.ms)))

test('distance cancels, and latencies count from the lowest', () => {
  fc.assert(fc.property(phonesOf(2), phones => {
    assert.deepEqual(solve(phones, roundOf('r', phones)), fromLowest(phones))
  }), { seed: 1 })
})

test('among four or more phones, one wrong hearing changes nothing', () => {
  fc.assert(fc.property(phonesOf(4), fc.integer({ min: 2, max: 100 }), (phones, lateMs) => {
    assert.deepEqual(solve(phones, roundOf('r', phones, { spoil: { 'p0>p2': { lateMs } } })), fromLowest(phones))
  }), { seed: 1 })
})

test('among three, an open triangle refuses them all', () => {
  assert.deepEqual(solve([A, B, C], roundOf('r', [A, B, C], { spoil: { 'a>b': { lateMs: 7 } } })), [[0], [0], [0]])
})

test('two phones that hear each other only faintly must agree twice', () => {
  const faint = (round, spoil) => roundOf(round, [A, B], { isClear: false, spoil })
  assert.deepEqual(solve([A, B], faint('r1')), [[0], [0]])
  assert.deepEqual(solve([A, B], faint('r1'), faint('r2')), [0, 34])
  assert.deepEqual(solve([A, B], faint('r1'), faint('r2', { 'a>b': { lateMs: 3 } })), [[0], [0]])
})

test('an impossible distance is refused', () => {
  for (const lateMs of [-25, 200]) assert.deepEqual(solve([A, B], roundOf('r', [A, B], { spoil: { 'a>b': { lateMs } } })), [[0], [0]])
})

test('a path that echoes differently each way is refused, unless its first arrival is clear', () => {
  const twice = isClear => ['r1', 'r2'].map(round => roundOf(round, [A, B], { isClear, spoil: { 'a>b': { leadMs: 7 } } }))
  assert.deepEqual(solve([A, B], ...twice(false)), [[0], [0]])
  assert.deepEqual(solve([A, B], ...twice(true)), [0, 34])
})

test('a caller that took noise for the start of its own call is refused', () => {
  assert.deepEqual(solve([A, B], roundOf('r', [A, B], { spoil: { 'a>a': { lateMs: -40, leadMs: 40 } } })), [[0], [0]])
})

test('a phone that nobody hears takes the median', () => {
  const spoil = { 'b>a': null, 'b>c': null, 'b>d': null }
  assert.deepEqual(solve(BAND, roundOf('r', BAND, { spoil })), [0, [5], 13, 5])
})

test('a latecomer is tied in through its partners, even one that has since left', () => {
  assert.deepEqual(solve([A, B, D], roundOf('r1', [A, B, C]), roundOf('r2', [C, D])), [0, 34, 5])
})

test('a reopened microphone keeps its last result until it has a new one', () => {
  const reopened = { ...B, ms: 44, opening: 'second' }
  const first = roundOf('r1', BAND)
  assert.deepEqual(solve(BAND, first, roundOf('r2', [A, reopened], { spoil: { 'b>a': null } })), [0, 34, 13, 5])
  assert.deepEqual(solve(BAND, first, roundOf('r2', [A, reopened])), [0, 40, 13, 5])
})

test('merging keeps one hearing of each call, the newer, and stays within what a peer may send', () => {
  const refitted = roundOf('r', [{ ...A, ms: 5 }, B])
  assert.deepEqual(mergeHearings(roundOf('r', [A, B]), refitted), refitted)
  const evening = Array.from({ length: 100 }, (_, index) => roundOf(`r${index}`, BAND)).reduce(mergeHearings)
  assert.ok(v.is(hearingsSchema, evening.a))
  assert.equal(evening.a.at(-1).round, 'r99')
})
