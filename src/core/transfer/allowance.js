import { getRecording } from '#core/recording'
import { MAX_TRACKS, TAKE_LIMIT_MS, exactStopMsOf } from '#core/takes'
import { SAMPLE_RATE } from '#core/utils'

/** Half again above a track's 128 kbps. */
const MAX_BYTES_PER_SECOND = 24 * 1024
const SPARE_SECONDS = 30

/** The longest that this take can have been so far, by what the host knows for certain. */
function longestMs (state, take, nowMs) {
  const recording = getRecording(state)
  const isTimed = recording?.takeId === take.id && recording.startAtLocalMs !== null
  return Math.min(TAKE_LIMIT_MS, exactStopMsOf(take) ?? (isTimed ? nowMs - recording.startAtLocalMs : Infinity))
}

/** Whether one member's tracks, each `{ byteLength, frameCount }`, are no more than the take's length allows. */
export function fitsAllowance (state, take, nowMs, tracks) {
  const seconds = Math.max(0, longestMs(state, take, nowMs)) / 1000 + SPARE_SECONDS
  const total = field => tracks.reduce((sum, track) => sum + track[field], 0)
  return (
    tracks.length <= MAX_TRACKS &&
    total('frameCount') <= seconds * SAMPLE_RATE &&
    total('byteLength') <= seconds * MAX_BYTES_PER_SECOND
  )
}
