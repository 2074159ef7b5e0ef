import { framesToMs } from '#core/utils'
import { FRAMES_PER_POINT } from './matched-filter.js'

// All are ratios of power. Noise alone passes HEARD in both sweeps at one point about once in a million chirps.
const HEARD = 6
const SURELY_HEARD = 20
const CLEARLY_HEARD = 60
// An arrival this far under the strongest is taken for a ripple of the filter.
const FAINTEST_SHARE = 1 / 25
// An arrival this strong in a clear chirp is too far above every threshold to be missed the other way round.
const CLEAR_SHARE = 1 / 3
// A phone's own sweep stands this far above the mean of the whole response. Nothing else is so sharp.
const OWN_SHARPNESS = 100
const PEAK_POINTS = 4
const NOISE_STRIDE = 8

function strongestOf (powers, from = 0, to = powers.length) {
  let best = from
  for (let point = from + 1; point < to; point++) if (powers[point] > powers[best]) best = point
  return best
}

/** Each point with its neighbours, since a peak may fall between two, over the noise. */
function overNoise (powers) {
  const sums = new Float32Array(powers.length)
  for (let point = 1; point < powers.length - 1; point++) {
    sums[point] = powers[point - 1] + powers[point] + powers[point + 1]
  }
  const sample = sums.filter((_, point) => point % NOISE_STRIDE === 1).sort()
  const noise = sample[sample.length >> 1]
  return sums.map(sum => noise > 0 ? sum / noise : 0)
}

function centreOf (powers, point) {
  const before = powers[point - 1]
  const after = powers[point + 1]
  return point + (after - before) / (before + powers[point] + after)
}

/**
 * Finds the first arrival of a chirp, which is not always the loudest, in the responses to its two sweeps.
 *
 * @returns {null | { frame: number, leadMs: number, isClear: boolean }} `frame` counts from the window's start, and
 *   `leadMs` is how long before the strongest arrival it came. Null unless both sweeps show it.
 */
export function findArrival (rising, falling) {
  const second = overNoise(falling)
  const both = overNoise(rising).map((power, point) => Math.min(power, second[point]))
  const strongest = strongestOf(both)
  if (!(both[strongest] >= SURELY_HEARD)) return null

  const threshold = Math.max(HEARD, both[strongest] * FAINTEST_SHARE)
  const onset = both.findIndex(power => power >= threshold)
  // What is sounding as the window opens began before it, and is no arrival.
  if (onset <= PEAK_POINTS) return null
  const first = strongestOf(both, onset, Math.min(onset + PEAK_POINTS + 1, both.length))
  return {
    frame: (centreOf(rising, first) + centreOf(falling, first)) / 2 * FRAMES_PER_POINT,
    leadMs: framesToMs((strongest - first) * FRAMES_PER_POINT),
    isClear: both[strongest] >= CLEARLY_HEARD && both[first] >= both[strongest] * CLEAR_SHARE
  }
}

/** Roughly where this phone's own sweep starts, in frames from the window's start, or null. */
export function findOwnSweep (powers) {
  const strongest = strongestOf(powers)
  const mean = powers.reduce((sum, power) => sum + power, 0) / powers.length
  return powers[strongest] > mean * OWN_SHARPNESS ? strongest * FRAMES_PER_POINT : null
}
