import { SAMPLE_RATE } from '#core/utils'

// Loudness by ITU-R BS.1770, on every third sample, since it runs with no JIT throughout a take. Skipping samples
// folds the highs down and keeps their power, and the weighting is flat above 3 kHz, so little is weighed wrongly.
const STEP = 3
const POWER_AT_0_LUFS = 10 ** (0.691 / 10)

/** The bilinear transform of (high·s² + band·s/q + low) / (s² + s/q + 1). */
function biquad (hz, q, { high, band, low }) {
  const k = Math.tan(Math.PI * hz * STEP / SAMPLE_RATE)
  const side = (high, band, low) => [
    high + band * k / q + low * k * k,
    2 * (low * k * k - high),
    high - band * k / q + low * k * k
  ]
  const [a0, a1, a2] = side(1, 1, 1)
  return [...side(high, band, low), a1, a2].map(coefficient => coefficient / a0)
}

const SHELF = biquad(1682, 0.7072, { high: 10 ** (4 / 20), band: 10 ** (2 / 20), low: 1 })
const HIGH_PASS = biquad(38.14, 0.5003, { high: 1, band: 0, low: 0 })

/** `add(samples)` takes consecutive samples. `take()` gives the LUFS of all since the last call of it. */
export function createLoudnessMeter () {
  let state = [0, 0, 0, 0]
  let skip = 0
  let energy = 0
  let count = 0

  function add (samples) {
    const [b0, b1, b2, a1, a2] = SHELF
    const [scale, , , c1, c2] = HIGH_PASS
    const step = STEP
    let [s1, s2, t1, t2] = state
    let sum = 0
    let at = skip
    for (const { length } = samples; at < length; at += step) {
      const sample = samples[at]
      const shelved = b0 * sample + s1
      s1 = b1 * sample - a1 * shelved + s2
      s2 = b2 * sample - a2 * shelved
      const weighted = shelved + t1
      t1 = t2 - 2 * shelved - c1 * weighted
      t2 = shelved - c2 * weighted
      sum += weighted * weighted
    }
    count += (at - skip) / step
    skip = at - samples.length
    // One bad sample would stay in the filter for good, and a decay to nothing ends in slow subnormal numbers.
    const isSound = sum > 1e-20 && sum < Infinity
    state = isSound || samples.length < step ? [s1, s2, t1, t2] : [0, 0, 0, 0]
    if (isSound) energy += sum * scale * scale
  }

  function take () {
    const lufs = 10 * Math.log10(energy / Math.max(1, count) / POWER_AT_0_LUFS)
    energy = count = 0
    return lufs
  }

  return { add, take }
}
