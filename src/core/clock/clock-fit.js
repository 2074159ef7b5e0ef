import { fitCurve, levelAt } from './curve.js'
import { fitSlope } from './envelope.js'

/**
 * @typedef {[number, number, number, number]} Round The fastest trip each way among ten pings: when the ping left and
 *   t1 - t0, then when the pong came and t3 - t2. Each trip is the network's delay, plus or minus the clocks' offset.
 */

const SYSTEM_CLOCKS = { windowPoints: 400, usualSlope: 40e-6 }

function sidesOf (rounds) {
  const column = index => rounds.map(round => round[index])
  return [{ xs: column(0), ys: column(1), sign: 1 }, { xs: column(2), ys: column(3), sign: -1 }]
}

const spanOf = ([{ xs }]) => xs[xs.length - 1] - xs[0]

/** A clock that jumps keeps its rate. So the rounds after a jump still tell the rate, once the jump is taken out of them. */
function joinEpochs (before, after) {
  const { windowPoints, usualSlope } = SYSTEM_CLOCKS
  const ends = [sidesOf(before.slice(-windowPoints)), sidesOf(after.slice(0, windowPoints))]
  const slope = fitSlope(spanOf(ends[0]) > spanOf(ends[1]) ? ends[0] : ends[1], usualSlope)
  const [[atMs]] = after
  const jumpMs = levelAt(ends[1], slope, atMs) - levelAt(ends[0], slope, atMs)
  return before.concat(after.map(([leftAtMs, upMs, cameAtMs, downMs]) => [leftAtMs, upMs - jumpMs, cameAtMs, downMs + jumpMs]))
}

/**
 * @param {Round[][]} epochs the rounds, parted wherever a clock slept or started anew
 * @returns {null | { toHostMs: (localMs: number) => number, toLocalMs: (hostMs: number) => number }} on the first epoch's scale
 */
export function fitClock (epochs) {
  if (epochs[0].length === 0) return null
  const rounds = epochs.filter(epoch => epoch.length > 0).reduce(joinEpochs)
  const offsetAt = fitCurve(sidesOf(rounds), SYSTEM_CLOCKS)
  const roughOffsetMs = rounds[rounds.length - 1][1]
  return {
    toHostMs: localMs => localMs + offsetAt(localMs),
    toLocalMs: hostMs => hostMs - offsetAt(hostMs - offsetAt(hostMs - roughOffsetMs))
  }
}

/** The host's own clock needs no fit. */
export const SAME_CLOCK = { toHostMs: ms => ms, toLocalMs: ms => ms }
