import { framesToMs } from '#core/utils'

/**
 * Boils buffer arrivals down to the few that can matter to a fit: those that came sooner, for their frame, than every
 * later one. They include the soonest of all, and the last to come before any block was lost.
 */
export function createArrivals () {
  let kept = []
  const latenessAt = index => kept[index + 1] - framesToMs(kept[index])

  return {
    add (endFrame, arrivedAtMs) {
      const latenessMs = arrivedAtMs - framesToMs(endFrame)
      while (kept.length > 0 && latenessAt(kept.length - 2) >= latenessMs) kept.length -= 2
      kept.push(endFrame, arrivedAtMs)
    },
    /** @returns {number[]} end frames and arrival times, in turn */
    peek: () => kept,
    /** Starts afresh. Done every second or so, or a fast microphone would leave only its newest buffer. */
    take () {
      const taken = kept
      kept = []
      return taken
    }
  }
}
