import { FRAMES_PER_PEAK } from '#core/takes'
import { stretchesWithin } from '#core/time-map'
import { msToFrames } from '#core/utils'

const BARS = 48
// Math.max is native and so far faster than a loop, but each of its arguments takes room on the stack.
const MOST_ARGUMENTS = 2048

function highestOf (bytes) {
  let highest = 0
  for (let at = 0; at < bytes.length; at += MOST_ARGUMENTS) {
    highest = Math.max(highest, Math.max.apply(null, bytes.subarray(at, at + MOST_ARGUMENTS)))
  }
  return highest
}

/**
 * A member's stored peaks as a row of bars across the whole take. Each is the square root of the peak as captured.
 * The peaks are in each file's own time, so a gap or an early end shows where it is heard.
 * @param {{ peaks: Uint8Array, stretches: object[] }[]} tracks
 */
export function waveformOf (tracks, durationMs) {
  const framesPerBar = msToFrames(durationMs) / BARS
  return Array.from({ length: BARS }, (_, bar) => {
    let highest = 0
    for (const { peaks, stretches } of tracks) {
      for (const { stretch, from, to } of stretchesWithin(stretches, bar * framesPerBar, (bar + 1) * framesPerBar)) {
        const first = Math.max(0, Math.floor(stretch.trackFrameAt(from) / FRAMES_PER_PEAK))
        const end = Math.ceil(stretch.trackFrameAt(to) / FRAMES_PER_PEAK)
        highest = Math.max(highest, highestOf(peaks.subarray(first, end)))
      }
    }
    return highest / 255
  })
}
