import { FRAMES_PER_PEAK } from '#core/takes'
import { msToFrames } from '#core/utils'
import { stretchesWithin } from '#core/time-map'

const BARS = 72

/**
 * A track's stored peaks as a row of bars across the whole take, each 0 to 1. The peaks are in the file's own
 * time, so a gap or an early end shows where it is heard.
 */
export function waveformOf (peaks, stretches, durationMs) {
  const framesPerBar = msToFrames(durationMs) / BARS
  return Array.from({ length: BARS }, (_, bar) => {
    let highest = 0
    for (const { stretch, from, to } of stretchesWithin(stretches, bar * framesPerBar, (bar + 1) * framesPerBar)) {
      const first = Math.max(0, Math.floor(stretch.trackFrameAt(from) / FRAMES_PER_PEAK))
      const end = Math.ceil(stretch.trackFrameAt(to) / FRAMES_PER_PEAK)
      highest = Math.max(highest, ...peaks.subarray(first, end))
    }
    return highest / 255
  })
}
