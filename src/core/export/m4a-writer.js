import { STEP_FRAMES } from './limiter.js'

function withGains (samples, { frames, gains }) {
  const output = new Float32Array(frames)
  for (let step = 0, at = 0; at < frames; step++) {
    const end = Math.min(frames, at + STEP_FRAMES)
    const slope = (gains[step + 1] - gains[step]) / STEP_FRAMES
    for (let gain = gains[step]; at < end; at++, gain += slope) output[at] = samples[at] * gain
  }
  return output
}

export async function openM4aWriter ({ encoder }, path) {
  const file = await encoder.openM4a(path)
  return {
    write: slice => file.encode(withGains(slice.left, slice), withGains(slice.right, slice)),
    close: () => file.close()
  }
}
