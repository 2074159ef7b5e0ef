import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createRandom } from '#simulator/random.js'
import { makePings } from '../../../tests/support/timing.js'
import { fitClock, forgetRounds } from './clock-fit.js'
import { createRounds } from './rounds.js'

const hostMsAt = localMs => 7e8 + localMs * (1 + 45e-6)

/** `extraMsAt(seconds)` gives what the path adds, up and down. */
function roundsOf (seed, { fromMs = 0, toMs, jumpMs = 0, extraMsAt }) {
  const rounds = []
  const { add } = createRounds({ onRound: round => rounds.push(round), onJump: () => assert.fail('a jump') })
  makePings(createRandom(seed), { fromMs, toMs, extraMsAt, hostMsAt: ms => hostMsAt(ms) + jumpMs }).forEach(add)
  return rounds
}

const errorAt = (fit, localMs) => fit.toHostMs(localMs) - hostMsAt(localMs)

test('a step in either direction\'s delay, up or down, does not move the offset', () => {
  const steps = fc.record({ ms: fc.integer({ min: 3, max: 40 }), atSeconds: fc.integer({ min: 15, max: 79 }), isUp: fc.boolean(), isRise: fc.boolean() })
  fc.assert(fc.property(fc.nat(), steps, (seed, { ms, atSeconds, isUp, isRise }) => {
    function extraMsAt (seconds) {
      const extraMs = (seconds >= atSeconds) === isRise ? ms : 0
      return isUp ? [extraMs, 0] : [0, extraMs]
    }
    const fit = fitClock([roundsOf(seed, { toMs: 80000, extraMsAt })])
    const movedMs = errorAt(fit, 80000) - errorAt(fit, 3000)
    assert.ok(Math.abs(movedMs) < 0.6, `${movedMs} ms`)
  }), { seed: 1, numRuns: 40 })
})

test('a step is still allowed for long after the rounds before it are forgotten', () => {
  let kept = []
  for (const round of roundsOf(1, { toMs: 900000, extraMsAt: seconds => [seconds > 20 ? 30 : 0, 0] })) {
    kept.push(round)
    if (kept.length === 600) kept = forgetRounds(kept, 100)
  }
  assert.ok(kept[0][0] > 500000)
  assert.ok(Math.abs(errorAt(fitClock([kept]), 900000)) < 0.4)
})

test('the drift over a long silence is no step, and a step during one is no drift', () => {
  fc.assert(fc.property(fc.nat(), fc.constantFrom(0, 30), (seed, extraMs) => {
    const after = roundsOf(seed + 1, { fromMs: 320000, toMs: 330000, extraMsAt: () => [extraMs, 0] })
    const fit = fitClock([[...roundsOf(seed, { toMs: 20000 }), ...after]])
    for (const localMs of [20000, 170000, 320000]) assert.ok(Math.abs(errorAt(fit, localMs)) < 0.7)
  }), { seed: 1, numRuns: 20 })
})

test('each epoch\'s shift is how far the host\'s clock jumped', () => {
  const later = [{ fromMs: 40000, toMs: 60000, jumpMs: -6e8 }, { fromMs: 65000, toMs: 90000, jumpMs: 250 }]
  const { shiftsMs } = fitClock([roundsOf(1, { toMs: 30000 }), [], ...later.map(span => roundsOf(2, span))])
  assert.deepEqual(shiftsMs.map(ms => ms && Math.round(ms)), [0, null, -6e8, 250])
})
