import { toMicroseconds } from '#core/time-map'
import { fitClock } from './clock-fit.js'

/**
 * @typedef {{ clockId: string, rounds: import('./clock-fit.js').Round[] }} Epoch The rounds of pings between one
 *   unbroken clock of this phone's and one of the host's, which `clockId` names.
 * @typedef {{ from: string, to: string, offsetMs: number, errorMs: number }} Tie A time on the host's clock `to` is
 *   the time on its clock `from`, plus the offset.
 */

const ONE_ROUND_ERROR_MS = 1.5
const FIT_ERROR_MS = 0.3
const ROUGH_MS = 1
const USUAL_DRIFT = 50e-6

const firstMs = ({ rounds }) => rounds[0][0]
const lastMs = ({ rounds }) => rounds[rounds.length - 1][0]
const spanMs = epoch => lastMs(epoch) - firstMs(epoch)

/** How far a fit over `knownMs` may stray when it is carried on for `gapMs` with no pings. */
const driftErrorMs = (gapMs, knownMs) => Math.max(0, gapMs) * Math.min(USUAL_DRIFT, FIT_ERROR_MS / knownMs)

/** Joins the epochs of each clock, with their rounds in order and none twice. */
export function mergeEpochs (epochs) {
  const roundsByClock = new Map()
  for (const { clockId, rounds } of epochs) {
    roundsByClock.set(clockId, (roundsByClock.get(clockId) ?? []).concat(rounds))
  }
  const tidy = rounds =>
    rounds.sort((a, b) => a[0] - b[0]).filter((round, i) => i === 0 || round[0] - rounds[i - 1][0] > 0.001)
  return [...roundsByClock]
    .filter(([, rounds]) => rounds.length > 0)
    .map(([clockId, rounds]) => ({ clockId, rounds: tidy(rounds) }))
    .sort((a, b) => firstMs(a) - firstMs(b))
    .filter((epoch, i, sorted) => i === 0 || firstMs(epoch) > lastMs(sorted[i - 1]))
}

function tieOf (before, after, offsetMs) {
  const roundsErrorMs = ONE_ROUND_ERROR_MS / Math.sqrt(Math.min(before.rounds.length, after.rounds.length))
  const errorMs = roundsErrorMs + driftErrorMs(firstMs(after) - lastMs(before), Math.max(spanMs(before), spanMs(after)))
  return {
    from: before.clockId,
    to: after.clockId,
    offsetMs: toMicroseconds(offsetMs),
    errorMs: toMicroseconds(errorMs)
  }
}

/**
 * One fit over the host's clocks. This phone's clock ran through them all, and so ties each to the next.
 * @param {Epoch[]} epochs in order, none empty
 */
export function fitEpochs (epochs) {
  if (epochs.length === 0) return null
  const { toHostMs, toLocalMs, shiftsMs } = fitClock(epochs.map(epoch => epoch.rounds))
  const clockIds = epochs.map(epoch => epoch.clockId)
  const [fromMs, toMs] = [firstMs(epochs[0]), lastMs(epochs[epochs.length - 1])]

  return {
    ties: epochs.slice(1).map((epoch, i) => tieOf(epochs[i], epoch, shiftsMs[i + 1] - shiftsMs[i])),
    /** The mapping to one of the host's clocks, or else to its latest. */
    on (clockId) {
      const index = clockIds.includes(clockId) ? clockIds.indexOf(clockId) : clockIds.length - 1
      return {
        clockId: clockIds[index],
        toHostMs: localMs => toHostMs(localMs) + shiftsMs[index],
        toLocalMs: hostMs => toLocalMs(hostMs - shiftsMs[index])
      }
    },
    /** Whether this time lies too far before the first ping, or after the last, to be placed well. */
    isRoughAt: localMs => driftErrorMs(Math.max(fromMs - localMs, localMs - toMs), toMs - fromMs) > ROUGH_MS
  }
}

/** The host needs no fit. */
export const sameClock = clockId => ({
  ties: [],
  on: () => ({ clockId, toHostMs: ms => ms, toLocalMs: ms => ms }),
  isRoughAt: () => false
})

/** The host's clock that was pinged for most of a span, or nearest to it. */
export function clockDuring (epochs, fromMs, toMs) {
  const overlapMs = epoch => Math.min(toMs, lastMs(epoch)) - Math.max(fromMs, firstMs(epoch))
  return [...epochs].sort((a, b) => overlapMs(b) - overlapMs(a))[0]?.clockId
}
