import { CEILING, HEADROOM } from '#core/mixer'

/** The gain is worked out once for each step of this many frames, and slides in a straight line across it. */
export const STEP_FRAMES = 128
const ATTACK_STEPS = 3
// About 150 ms: slow enough not to follow the cycles of a bass note.
const RELEASE_PER_STEP = 0.018
const NEARLY_ONE = 0.9999

export const LOOK_AHEAD_FRAMES = ATTACK_STEPS * STEP_FRAMES

/** The most gain that each step can take. */
function allowedGains (left, right) {
  const gains = new Float64Array(Math.ceil(left.length / STEP_FRAMES))
  const limit = CEILING / HEADROOM
  for (let step = 0; step < gains.length; step++) {
    const end = Math.min(left.length, (step + 1) * STEP_FRAMES)
    let high = limit
    let low = -limit
    for (let at = step * STEP_FRAMES; at < end; at++) {
      const l = left[at]
      const r = right[at]
      if (l > high || l < low) low = -(high = Math.abs(l))
      if (r > high || r < low) low = -(high = Math.abs(r))
    }
    gains[step] = limit / high
  }
  return gains
}

/**
 * A stereo-linked look-ahead limiter for the graph's sum. Returns `gainsFor(left, right, frames)`, to be called on
 * consecutive slices. Each holds `frames` (whole steps, but for the last slice) and then the look-ahead, so nothing
 * is delayed. The result is the gain at each step's edge, which also restores the level.
 */
export function createLimiter () {
  let gain = null
  return (left, right, frames) => {
    const allowed = allowedGains(left, right)
    const edges = new Float64Array(Math.ceil(frames / STEP_FRAMES) + 1)
    gain ??= allowed[0]
    edges[0] = gain * HEADROOM
    for (let step = 0; step < edges.length - 1; step++) {
      let next = Math.min(allowed[step], gain > NEARLY_ONE ? 1 : gain + (1 - gain) * RELEASE_PER_STEP)
      for (let ahead = 1; ahead <= ATTACK_STEPS; ahead++) {
        const wanted = allowed[step + ahead]
        if (wanted < next) next = Math.min(next, wanted < gain ? gain + (wanted - gain) / ahead : wanted)
      }
      gain = next
      edges[step + 1] = gain * HEADROOM
    }
    return edges
  }
}

/** One channel of a slice at its final level. */
export function withGains (samples, { frames, gains }) {
  const output = new Float32Array(frames)
  for (let step = 0, at = 0; at < frames; step++) {
    const end = Math.min(frames, at + STEP_FRAMES)
    const slope = (gains[step + 1] - gains[step]) / STEP_FRAMES
    for (let gain = gains[step]; at < end; at++, gain += slope) output[at] = samples[at] * gain
  }
  return output
}
