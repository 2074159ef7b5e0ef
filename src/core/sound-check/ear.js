import { framesToMs, msToFrames } from '#core/utils'
import { findArrival, findOwnSweep } from './arrival.js'
import { SEARCH_FRAMES, WINDOW_FRAMES, createMatchedFilter } from './matched-filter.js'
import { SECOND_SWEEP_FRAME } from './sweep.js'

// A chirp may seem to arrive before it was made, by the difference between two phones' input latencies.
const EARLY_FRAMES = msToFrames(90)
const OWN_WINDOWS = 4
const OWN_STEP_FRAMES = SEARCH_FRAMES - msToFrames(5)

/** From a chirp's start to the end of the last window that listens for it. The next chirp must wait that long. */
export const LISTEN_MS = framesToMs(SECOND_SWEEP_FRAME + WINDOW_FRAMES - EARLY_FRAMES)
/** The longest that a phone listens for its own chirp. */
export const OWN_LISTEN_MS = framesToMs((OWN_WINDOWS - 1) * OWN_STEP_FRAMES + WINDOW_FRAMES)

/** Finds chirps in the input. Each window is filtered as it comes in, so the work is spread over many turns. */
export function createEar (recentAudio) {
  let filter = null

  /** Builds the filter's tables, which is best done in a turn of its own. */
  const prepare = () => (filter ??= createMatchedFilter())

  async function respond (fromFrame, direction) {
    const samples = await recentAudio.read(fromFrame, WINDOW_FRAMES)
    return samples && prepare()(samples, direction)
  }

  /**
   * The rough frame of the chirp that this phone has just been told to play, whose speaker's latency is unknown; or
   * null.
   */
  async function findOwn (playedAtFrame) {
    for (let index = 0; index < OWN_WINDOWS; index++) {
      const fromFrame = playedAtFrame + index * OWN_STEP_FRAMES
      const powers = await respond(fromFrame, 'rising')
      if (!powers) return null
      const found = findOwnSweep(powers)
      if (found !== null) return fromFrame + found
    }
    return null
  }

  /** The exact arrival of a chirp that was made near this frame, or null. */
  async function hear (nearFrame) {
    const fromFrame = Math.round(nearFrame - EARLY_FRAMES)
    const rising = await respond(fromFrame, 'rising')
    const falling = rising && await respond(fromFrame + SECOND_SWEEP_FRAME, 'falling')
    const arrival = falling && findArrival(rising, falling)
    return arrival && { ...arrival, frame: fromFrame + arrival.frame }
  }

  return { prepare, findOwn, hear }
}
