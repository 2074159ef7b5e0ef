import { framesToMs, msToFrames } from '#core/utils'

const WARMING_MS = 15 * 60 * 1000

/**
 * The crystal behind a phone's microphone and speaker, as a count of frames since room time 0. It starts `micPpm`
 * fast, and gains `micWarmPpm` more as the phone warms, two thirds of that in the first quarter of an hour.
 */
export function createAudioClock ({ micPpm = 0, micWarmPpm = 0 }) {
  const aheadMs = roomMs =>
    1e-6 * (micPpm * roomMs + micWarmPpm * (roomMs + WARMING_MS * Math.expm1(-roomMs / WARMING_MS)))

  return {
    frameAt: roomMs => msToFrames(roomMs + aheadMs(roomMs)),
    roomMsAt (frame) {
      const ownMs = framesToMs(frame)
      // Each step shrinks the error by the clock's own ppm, so three leave nanoseconds.
      return ownMs - aheadMs(ownMs - aheadMs(ownMs - aheadMs(ownMs)))
    }
  }
}
