import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import * as v from 'valibot'
import { hearingsSchema, mergeHearings } from './hearings.js'
import { solveTrackLatencies } from './track-latencies.js'

const BAND = [{ id: 'a', ms: 4, at: 0 }, { id: 'b', ms: 38, at: 3 }, { id: 'c', ms: 17, at: 5 }, { id: 'd', ms: 9, at: 6 }]
const [A, B, C, D] = BAND

const flightMs = (a, b) => Math.max(0.1, Math.hypot(a.at - b.at, (a.y ?? 0) - (b.y ?? 0))) / 0.343

/** One pass among phones that lie `at` so many metres along a line, and `y` beside it. `spoil['a>b']` changes how b hears a: null for not at all. */
function passOf (round, phones, { spoil = {}, isClear = true } = {}) {
  return Object.fromEntries(phones.map(listener => [listener.id, phones.flatMap((caller, turn) => {
    const spoilt = spoil[`${caller.id}>${listener.id}`]
    if (spoilt === null) return []
    const { lateMs = 0, leadMs = 0 } = spoilt ?? {}
    const atHostMs = 1e8 + turn * 617 + flightMs(caller, listener) + listener.ms + lateMs
    return [{ round, from: caller.id, opening: listener.opening ?? 'first', route: listener.route ?? 'built-in', atHostMs, leadMs, isClear }]
  })]))
}

const trackOf = ({ id, opening = 'first', route = 'built-in', reportedLatencyMs = null, timing = 'fitted' }) =>
  ({ id, deviceId: id, opening, route, reportedLatencyMs, timing })

const solveFully = (phones, passes, lags = []) =>
  solveTrackLatencies({ hearings: passes.reduce(mergeHearings, {}), music: { lags } }, phones.map(trackOf))

/** Each latency that is in sync, counted from the lowest of them, and null for the others. */
function solve (phones, ...passes) {
  const solved = solveFully(phones, passes)
  const lowestMs = Math.min(...solved.filter(each => each.soundChecked).map(each => each.latencyMs))
  return solved.map(({ latencyMs, soundChecked }) => soundChecked ? +(latencyMs - lowestMs).toFixed(2) : null)
}

const unheard = (id, phones) => Object.fromEntries(phones.map(phone => [`${id}>${phone.id}`, null]))
const errorsOf = (phones, solved) => solved.map((each, index) => each.latencyMs - solved[0].latencyMs - phones[index].ms + phones[0].ms)
const assertWithin = (withinMs, phones, solved) =>
  assert.ok(errorsOf(phones, solved).every(ms => Math.abs(ms) <= withinMs), `${errorsOf(phones, solved)}`)

const phonesOf = minLength => fc.array(fc.record({ ms: fc.integer({ min: 1, max: 58 }), at: fc.nat(20) }), { minLength, maxLength: 8 })
  .map(phones => phones.map((phone, index) => ({ ...phone, id: `p${index}` })))
const fromLowest = phones => phones.map(phone => phone.ms - Math.min(...phones.map(each => each.ms)))

test('distance cancels, and latencies count from the lowest', () => {
  fc.assert(fc.property(phonesOf(2), phones => {
    assert.deepEqual(solve(phones, passOf('r', phones)), fromLowest(phones))
  }), { seed: 1 })
})

test('among four or more phones, one wrong hearing changes nothing', () => {
  fc.assert(fc.property(phonesOf(4), fc.integer({ min: 2, max: 100 }), (phones, lateMs) => {
    assert.deepEqual(solve(phones, passOf('r', phones, { spoil: { 'p0>p2': { lateMs } } })), fromLowest(phones))
  }), { seed: 1 })
})

test('among three, an open triangle refuses them all', () => {
  assert.deepEqual(solve([A, B, C], passOf('r', [A, B, C], { spoil: { 'a>b': { lateMs: 7 } } })), [null, null, null])
})

test('two phones that hear each other only faintly must agree twice', () => {
  const faint = (round, spoil) => passOf(round, [A, B], { isClear: false, spoil })
  assert.deepEqual(solve([A, B], faint('r1')), [null, null])
  assert.deepEqual(solve([A, B], faint('r1'), faint('r2')), [0, 34])
  assert.deepEqual(solve([A, B], faint('r1'), faint('r2', { 'a>b': { lateMs: 3 } })), [null, null])
})

test('an impossible distance is refused', () => {
  for (const lateMs of [-25, 200]) assert.deepEqual(solve([A, B], passOf('r', [A, B], { spoil: { 'a>b': { lateMs } } })), [null, null])
})

test('a path that echoes differently each way is refused, unless its first arrival is clear', () => {
  const twice = isClear => ['r1', 'r2'].map(round => passOf(round, [A, B], { isClear, spoil: { 'a>b': { leadMs: 7 } } }))
  assert.deepEqual(solve([A, B], ...twice(false)), [null, null])
  assert.deepEqual(solve([A, B], ...twice(true)), [0, 34])
})

test('a caller that took noise for the start of its own chirp is refused', () => {
  assert.deepEqual(solve([A, B], passOf('r', [A, B], { spoil: { 'a>a': { lateMs: -40, leadMs: 40 } } })), [null, null])
})

test('a phone with no evidence at all takes the median', () => {
  const solved = solveFully(BAND, [passOf('r', [A, C, D])])
  assert.deepEqual(solved[1], { latencyMs: 5, latencySource: 'others', errorMs: null, soundChecked: false })
})

const RING = [[0, 0], [4, 0.5], [3.5, 3], [0.5, 3.5], [2, -1]].map(([at, y], index) => ({ id: `p${index}`, at, y, ms: 3 + 9 * index }))

test('a phone that only hears is placed by its distances, within the error that it is given', () => {
  const places = fc.record({ at: fc.integer({ min: 0, max: 40 }), y: fc.integer({ min: 0, max: 30 }), ms: fc.integer({ min: 1, max: 58 }) })
  fc.assert(fc.property(places, fc.integer({ min: 3, max: 5 }), ({ at, y, ms }, count) => {
    const phones = [...RING.slice(0, count), { id: 'mute', at: at / 10, y: y / 10, ms }]
    const solved = solveFully(phones, [passOf('r', phones, { spoil: unheard('mute', phones) })])
    const { latencySource, soundChecked, errorMs } = solved.at(-1)
    assert.deepEqual([latencySource, soundChecked], ['one_way', false])
    assertWithin(count > 3 ? Math.min(2, errorMs) : errorMs, phones, solved)
  }), { seed: 1, numRuns: 40 })
})

test('a faint chirp that was heard only once moves nothing', () => {
  const spoil = { 'b>a': null, 'a>b': { lateMs: -90 } }
  const solved = solveFully([A, B], [passOf('r', [A, B], { isClear: false, spoil })])
  assert.deepEqual(solved.map(each => each.latencyMs), [0, 0])
})

test('reports place the phones that nothing else does, and give way to sweeps', () => {
  const reporting = BAND.map(phone => ({ ...phone, reportedLatencyMs: phone.ms + 1 }))
  assertWithin(0.01, reporting, solveFully(reporting, []))
  const oneWrong = reporting.with(0, { ...A, reportedLatencyMs: 30 })
  const solved = solveFully(oneWrong, [passOf('r', [A, C, D])])
  assertWithin(0.01, oneWrong, solved)
  assert.deepEqual(solved.map(each => each.latencySource), ['sweeps', 'reported', 'sweeps', 'sweeps'])
})

test('a report that cannot be a latency, or that sound contradicts, is not used', () => {
  for (const reportedLatencyMs of [0, -4, 400, 12]) {
    const phones = [...RING.map(phone => ({ ...phone, reportedLatencyMs: phone.ms })), { id: 'mute', at: 2, y: 2, ms: 50, reportedLatencyMs }]
    assertWithin(1, phones, solveFully(phones, [passOf('r', phones, { spoil: unheard('mute', phones) })]))
  }
})

const lagsOf = (phones, players = phones) => players.flatMap(from => phones.filter(to => to !== from)
  .map(to => ({ from: from.id, to: to.id, ms: to.ms - from.ms + flightMs(from, to) - 0.8 })))

test('the music gives the midpoint of each two instruments\' lags, and places a phone with no instrument as a listener', () => {
  const solved = solveFully(RING, [], lagsOf(RING, RING.slice(0, 4)))
  assertWithin(0.01, RING.slice(0, 4), solved.slice(0, 4))
  assertWithin(solved[4].errorMs, RING, solved)
  assert.ok(solved.every(each => each.latencySource === 'music' && !each.soundChecked))
})

test('a coarse source leaves a band of like phones as the clocks put it', () => {
  const alike = RING.map((phone, index) => ({ ...phone, ms: 10, reportedLatencyMs: 9 + index / 2 }))
  const lags = lagsOf(alike).map((lag, index) => ({ ...lag, ms: lag.ms + index % 3 }))
  for (const each of [[], lags]) assert.deepEqual(solveFully(alike, [], each).map(track => track.latencyMs), [0, 0, 0, 0, 0])
})

test('a track whose timing was lost is not in sync, however well its phone was heard', () => {
  assert.deepEqual(solve([A, { ...B, timing: 'rough' }, C, { ...D, timing: 'none' }], passOf('r', BAND)), [0, null, 13, null])
})

test('a latecomer is tied in through its partners, even one that has since left', () => {
  assert.deepEqual(solve([A, B, D], passOf('r1', [A, B, C]), passOf('r2', [C, D])), [0, 34, 5])
})

test('a reopened microphone takes its last result until it has a new one, but only on the same input', () => {
  const first = passOf('r1', BAND)
  const reopened = { ...B, ms: 38.4, opening: 'second' }
  assert.deepEqual(solve([A, reopened, C, D], first), [0, 34, 13, 5])
  assert.deepEqual(solve([A, reopened, C, D], first, passOf('r2', [A, reopened])), [0, 34.4, 13, 5])
  assert.deepEqual(solve([A, { ...reopened, route: 'usb' }, C, D], first), [0, null, 13, 5])
})

test('a later opening does not change a finished take', () => {
  const later = passOf('r2', [A, { ...B, ms: 70, opening: 'second' }, C])
  assert.deepEqual(solve(BAND, passOf('r1', BAND), later), [0, 34, 13, 5])
})

test('a latecomer is tied to phones that have reopened since their own check', () => {
  const [a, b, c] = [A, B, C].map(phone => ({ ...phone, opening: 'second' }))
  assert.deepEqual(solve([a, b, c, D], passOf('r1', [A, B, C]), passOf('r2', [a, b, D])), [0, 34, 13, 5])
})

test('merging keeps one hearing of each chirp, the newer, and stays within what a peer may send', () => {
  const refitted = passOf('r', [{ ...A, ms: 5 }, B])
  assert.deepEqual(mergeHearings(passOf('r', [A, B]), refitted), refitted)
  const evening = Array.from({ length: 100 }, (_, index) => passOf(`r${index}`, BAND)).reduce(mergeHearings)
  assert.ok(v.is(hearingsSchema, evening.a))
  assert.equal(evening.a.at(-1).round, 'r99')
})
