export const QUANTUM_FRAMES = 128

/**
 * Whether any sample has a whole part. The engine converts natively and eight are then tested at once, so that
 * benchmarks run without a JIT measure the app and not this.
 */
function reachesFullScale (samples) {
  const eights = new Float64Array(Math.ceil(samples.length / 8))
  new Int8Array(eights.buffer).set(samples)
  for (let at = 0; at < eights.length; at++) if (eights[at] !== 0) return true
  return false
}

/** What the library's destination does in place of limiting: each block that peaks above 1 is scaled down whole. */
export function scaleOverloads (channels) {
  if (!channels.some(reachesFullScale)) return
  const { length } = channels[0]
  for (let from = 0; from < length; from += QUANTUM_FRAMES) {
    const to = Math.min(length, from + QUANTUM_FRAMES)
    let peak = 1
    for (const samples of channels) {
      for (let frame = from; frame < to; frame++) {
        if (samples[frame] > peak || -samples[frame] > peak) peak = Math.abs(samples[frame])
      }
    }
    if (peak === 1) continue
    for (const samples of channels) {
      for (let frame = from; frame < to; frame++) samples[frame] /= peak
    }
  }
}
