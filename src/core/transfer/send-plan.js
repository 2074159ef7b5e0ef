import { CHUNK_BYTES, GUARD_MS } from '#core/recording'
import { END_SLACK_MS, exactStopMsOf, measureAudio, trackEndMs } from '#core/takes'
import { frameAtMs, trimTimeMap } from '#core/time-map'

/** A kill or a full disk leaves less than this after the last whole packet. It is sent too, to save hashing a copy. */
const TORN_BYTES = 1024

/**
 * @typedef {{ track: object, size: number }} Upload A track as the host is to have it, and the bytes of its file to
 *   send.
 */

/** The full chunks of a track that is still growing, or all of one that has ended. @returns {Upload | null} */
export function planLive (track) {
  const size = track.state === 'whole' ? track.byteLength : track.byteLength - track.byteLength % CHUNK_BYTES
  return size > 0 ? { track, size } : null
}

async function planTrack (files, track, stopMs) {
  if (track.isStray && track.timing === 'none') return { upload: null, mustKeep: true }
  const isCut = stopMs !== null && track.timing !== 'none' && trackEndMs(track) > stopMs + END_SLACK_MS
  const mustKeep = isCut && track.timing !== 'fitted'
  const measured = await measureAudio(
    files,
    track,
    isCut ? frameAtMs(track.timeMap, stopMs + GUARD_MS) : track.frameCount
  )
  if (measured.frameCount === 0) return { upload: null, mustKeep, isMissing: !isCut }
  const fileSize = await files.size(track.filePath)
  const size = !isCut && fileSize - measured.byteLength < TORN_BYTES ? fileSize : measured.byteLength
  const timeMap =
    measured.frameCount === track.frameCount ? track.timeMap : trimTimeMap(track.timeMap, measured.frameCount)
  return { upload: { track: { ...track, ...measured, timeMap }, size }, mustKeep }
}

/**
 * What to send of a finished take. Audio after an exact Stop is not sent, and the files here stay as they are.
 * `mustKeep` says that something was held back on less than certain grounds, so a receipt must not delete this copy.
 */
export async function planTake (files, take) {
  const plans = await Promise.all(take.tracks.map(track => planTrack(files, track, exactStopMsOf(take))))
  return {
    uploads: plans.map(plan => plan.upload).filter(Boolean),
    mustKeep: plans.some(plan => plan.mustKeep),
    isAnyMissing: plans.some(plan => plan.isMissing)
  }
}
