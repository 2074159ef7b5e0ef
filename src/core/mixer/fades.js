const EDGE_FRAMES = 96

/** Softens a cut, so that it does not click: silent at `index`, and whole 2 ms after it. `index` may lie outside. */
export function fadeInAt (samples, index) {
  const end = Math.min(samples.length, index + EDGE_FRAMES)
  for (let at = Math.max(0, index); at < end; at++) samples[at] *= (at - index) / EDGE_FRAMES
}

/** The same for sound that ends just before `index`. */
export function fadeOutAt (samples, index) {
  const end = Math.min(samples.length, index)
  for (let at = Math.max(0, index - EDGE_FRAMES); at < end; at++) samples[at] *= (index - 1 - at) / EDGE_FRAMES
}
