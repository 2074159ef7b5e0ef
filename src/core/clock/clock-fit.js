import { fitCurve, levelAt } from './curve.js'
import { fitSlope } from './envelope.js'
import { levelPathSteps } from './path-steps.js'

/**
 * @typedef {[number, number, number, number]} Round The fastest trip each way among ten pings: when the ping left and
 *   t1 - t0, then when the pong came and t3 - t2. Each trip is the network's delay, plus or minus the clocks' offset.
 */

const SYSTEM_CLOCKS = { windowPoints: 400, usualSlope: 40e-6 }
const LEVELLED_ROUNDS = 250

function sidesOf (rounds) {
  const column = index => rounds.map(round => round[index])
  return [{ xs: column(0), ys: column(1), sign: 1 }, { xs: column(2), ys: column(3), sign: -1 }]
}

function levelRounds (rounds) {
  const [up, down] = levelPathSteps(sidesOf(rounds), SYSTEM_CLOCKS.usualSlope)
  return rounds.map((round, index) => [round[0], up.ys[index], round[2], down.ys[index]])
}

/**
 * Drops the oldest rounds. The first that are left take on the level of those dropped, so that a step in the path
 * is still known once the rounds before it have gone. Worth doing about once in a hundred rounds.
 */
export function forgetRounds (rounds, count) {
  const end = count + LEVELLED_ROUNDS
  return count >= rounds.length ? [] : [...levelRounds(rounds).slice(count, end), ...rounds.slice(end)]
}

const spanOf = ([{ xs }]) => xs[xs.length - 1] - xs[0]

/** How far the host's clock jumped between two runs of rounds. */
function jumpBetween (before, after) {
  const { windowPoints, usualSlope } = SYSTEM_CLOCKS
  const ends = [sidesOf(before.slice(-windowPoints)), sidesOf(after.slice(0, windowPoints))]
  const slope = fitSlope(spanOf(ends[0]) > spanOf(ends[1]) ? ends[0] : ends[1], usualSlope)
  const [[atMs]] = after
  return levelAt(ends[1], slope, atMs) - levelAt(ends[0], slope, atMs)
}

/** A clock that jumps keeps its rate. So the rounds after a jump still tell the rate, once the jump is taken out. */
function joinEpochs (epochs) {
  let rounds = []
  const shiftsMs = epochs.map(epoch => {
    if (epoch.length === 0) return null
    const levelled = levelRounds(epoch)
    const shiftMs = rounds.length === 0 ? 0 : jumpBetween(rounds, levelled)
    rounds = rounds.concat(levelled.map(([leftAtMs, upMs, cameAtMs, downMs]) =>
      [leftAtMs, upMs - shiftMs, cameAtMs, downMs + shiftMs]))
    return shiftMs
  })
  return { rounds, shiftsMs }
}

/**
 * @typedef {object} ClockFit
 * @property {(localMs: number) => number} toHostMs on the first epoch's scale
 * @property {(hostMs: number) => number} toLocalMs
 * @property {(number | null)[]} shiftsMs what each epoch's host clock reads beyond that scale; null for an empty epoch
 */

/**
 * @param {Round[][]} epochs the rounds, parted wherever the host's clock slept or started anew
 * @returns {ClockFit | null} null while the first epoch is empty
 */
export function fitClock (epochs) {
  if (epochs[0].length === 0) return null
  const { rounds, shiftsMs } = joinEpochs(epochs)
  const offsetAt = fitCurve(sidesOf(rounds), SYSTEM_CLOCKS)
  const roughOffsetMs = rounds[rounds.length - 1][1]
  return {
    toHostMs: localMs => localMs + offsetAt(localMs),
    toLocalMs: hostMs => hostMs - offsetAt(hostMs - offsetAt(hostMs - roughOffsetMs)),
    shiftsMs
  }
}
