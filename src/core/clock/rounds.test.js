import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createGate } from './gate.js'
import { createRounds } from './rounds.js'

const pingAt = (t0, offsetMs, upMs, downMs) => ({ t0, t1: t0 + upMs + offsetMs, t2: t0 + upMs + offsetMs + 1, t3: t0 + upMs + 1 + downMs })

function gather (pings) {
  const seen = { rounds: [], bests: [], jumps: 0 }
  const rounds = createRounds({
    onRound (round, best) {
      seen.rounds.push(round)
      seen.bests.push(best)
    },
    onJump () { seen.jumps++ }
  })
  pings.forEach(rounds.add)
  return seen
}

test('ten pings give the offset of the lowest round trip, and the fastest trip each way', () => {
  const trips = [[9, 9], [2, 30], [4, 6], [30, 3], ...Array(6).fill([20, 20])]
  const pings = trips.map(([upMs, downMs], index) => pingAt(index * 100, 5000, upMs, downMs))
  assert.deepEqual(gather(pings.slice(0, 9)).rounds, [])
  assert.deepEqual(gather(pings), { rounds: [[100, 5002, 334, -4997]], bests: [{ offsetMs: 4999, rttMs: 10 }], jumps: 0 })
})

test('no delay and no drift looks like a jump of the clock', () => {
  const delay = fc.integer({ min: 0, max: 3000 })
  fc.assert(fc.property(fc.array(fc.tuple(delay, delay, fc.nat(600000)), { maxLength: 60 }), fc.integer({ min: -200, max: 200 }), (trips, ppm) => {
    let t0 = 0
    const pings = trips.map(([upMs, downMs, waitMs]) => {
      t0 += 6001 + waitMs
      return pingAt(t0, 1e8 + t0 * ppm * 1e-6, upMs, downMs)
    })
    assert.equal(gather(pings).jumps, 0)
  }), { seed: 1 })
})

test('a clock that slept is noticed, and no round spans the sleep', () => {
  for (const sleptMs of [40, -40, 1e7]) {
    const { jumps, bests } = gather(Array.from({ length: 26 }, (_, index) => pingAt(index * 50, index < 15 ? 0 : sleptMs, 3, 3)))
    assert.equal(jumps, 1)
    assert.deepEqual(bests.map(best => best.offsetMs), [0, sleptMs])
  }
})

test('the gate opens at 50 ms, and only a lasting slowness closes it again', () => {
  const gateAfter = createGate()
  assert.deepEqual([50.1, 80, 50].map(gateAfter), ['slow', 'slow', 'ok'])
  assert.deepEqual(Array(10).fill(90).map(gateAfter), [...Array(9).fill('ok'), 'slow'])
  assert.equal(gateAfter(12), 'ok')
})
