import { shiftTimeMap, toMicroseconds } from '#core/time-map'
import { TAKE_LIMIT_MS, hasAudio, isCopy, trackEndMs, trackStartMs } from './records.js'
import { startsOf, stopMsOf } from './ties.js'

/** A track that heard the Stop in time ends within this of it. */
export const END_SLACK_MS = 1000
const ROUGH_TIE_MS = 1.5
const PAUSE_BEFORE_UNPLACED_MS = 1000
const LONGEST_MS = 2 * TAKE_LIMIT_MS
const PLANNED_ENDS = ['stop', 'left', 'limit']

/** The same object if nothing changes, so that whatever reads a track is not opened again for nothing. */
export function revise (record, changes) {
  return Object.keys(changes).every(key => record[key] === changes[key]) ? record : { ...record, ...changes }
}

function moveTo (track, startMs, timing) {
  const byMs = toMicroseconds(startMs - trackStartMs(track))
  const timeMap = Math.abs(byMs) <= 0.001 ? track.timeMap : shiftTimeMap(track.timeMap, byMs)
  const trimOffsetMs = trackStartMs({ timeMap })
  return revise(track, {
    timeMap,
    timing,
    trimOffsetMs,
    durationMs: toMicroseconds(trackEndMs({ timeMap }) - trimOffsetMs)
  })
}

const endOf = tracks => Math.max(0, ...tracks.filter(hasAudio).map(trackEndMs))

function lengthOf (take, placed) {
  const stopMs = stopMsOf(take)
  const longestMs = endOf(placed)
  const outlastsStop = isCopy(take) && longestMs > stopMs + END_SLACK_MS
  return Math.max(0, Math.min(TAKE_LIMIT_MS, stopMs === null || outlastsStop ? longestMs : stopMs))
}

/** Tracks on one clock stay in step with each other, even if it is tied to nothing. */
function layAfter (tracks, afterMs) {
  const laid = []
  for (const key of new Set(tracks.map(track => track.clockId ?? track.id))) {
    const group = tracks.filter(track => (track.clockId ?? track.id) === key)
    const endMs = Math.max(afterMs, endOf(laid))
    const fromMs = endMs > 0 ? endMs + PAUSE_BEFORE_UNPLACED_MS : 0
    const firstMs = Math.min(...group.map(track => track.recordedStartHostMs))
    laid.push(...group.map(track => moveTo(track, fromMs + track.recordedStartHostMs - firstMs, 'none')))
  }
  return laid
}

function isInterrupted (track, take, lengthMs) {
  if (track.state !== 'whole') return false
  const endsEarly = track.timing !== 'none' && trackEndMs(track) < lengthMs - END_SLACK_MS
  const canTell = track.timing !== 'none' && stopMsOf(take) !== null
  return endsEarly || (!canTell && !PLANNED_ENDS.includes(track.endedBy))
}

/**
 * Places each track by the clock that it was timed on, and gives the take its length. Nothing is guessed: a track
 * whose clock is not tied to the start is laid after the rest, until a tie comes. Tracks stay in the band's order.
 */
export function layOut (take) {
  const starts = startsOf(take)
  const placed = take.tracks
    .filter(track => starts.has(track.clockId))
    .map(track => {
      const { atHostMs, errorMs } = starts.get(track.clockId)
      return moveTo(
        track,
        track.recordedStartHostMs - atHostMs,
        track.isRough || errorMs > ROUGH_TIE_MS ? 'rough' : 'fitted'
      )
    })
  const lengthMs = lengthOf(take, placed)
  const unplaced = layAfter(take.tracks.filter(track => !starts.has(track.clockId)), lengthMs)

  const byId = new Map([...placed, ...unplaced].map(track => [track.id, track]))
  const seatOf = track => take.band.findIndex(member => member.deviceId === track.deviceId)
  const tracks = take.tracks
    .map(({ id }) => revise(byId.get(id), { interrupted: isInterrupted(byId.get(id), take, lengthMs) }))
    .sort((a, b) => seatOf(a) - seatOf(b))
  const durationMs = toMicroseconds(Math.min(LONGEST_MS, Math.max(lengthMs, endOf(unplaced))))
  return withTracks(revise(take, { durationMs, isStopped: take.stop !== null }), tracks)
}

export function withTracks (take, tracks) {
  const isSame = tracks.length === take.tracks.length && tracks.every((track, i) => track === take.tracks[i])
  return isSame ? take : { ...take, tracks }
}
