export const QUANTUM_FRAMES = 128

/** What the library's destination does in place of limiting: each block that peaks above 1 is scaled down whole. */
export function scaleOverloads (channels) {
  const { length } = channels[0]
  for (let from = 0; from < length; from += QUANTUM_FRAMES) {
    const to = Math.min(length, from + QUANTUM_FRAMES)
    let peak = 1
    for (const samples of channels) {
      for (let frame = from; frame < to; frame++) if (samples[frame] > peak || -samples[frame] > peak) peak = Math.abs(samples[frame])
    }
    if (peak === 1) continue
    for (const samples of channels) {
      for (let frame = from; frame < to; frame++) samples[frame] /= peak
    }
  }
}
