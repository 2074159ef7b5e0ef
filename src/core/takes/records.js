import { SAMPLE_RATE } from '#core/utils'
import { trackPaths } from './track-files.js'

export const TAKE_VERSION = 1
export const TAKE_LIMIT_MS = 60 * 60 * 1000

/** A take as it stands at the tap on Record. Its fields are listed in docs/formats.md. */
export const newTake = ({ id, name, createdAt, sessionId, hostDeviceId, startAtHostMs, startedAtLocalMs, band, capture = null, unsent = false }) => ({
  version: TAKE_VERSION,
  id,
  name,
  createdAt,
  durationMs: 0,
  isStopped: false,
  sampleRate: SAMPLE_RATE,
  sessionId,
  hostDeviceId,
  startAtHostMs,
  startedAtLocalMs,
  band: band.map(({ deviceId, displayName }) => ({ deviceId, displayName, skipped: false, incoming: null })),
  capture,
  tracks: [],
  hearings: {},
  unsent,
  kept: false
})

/** Where a track's audio ends, in ms from the take's start. */
export const trackEndMs = ({ timeMap }) => timeMap.at(-1)[1]

export function newTrack (take, { id, deviceId, filePath = trackPaths(id).audio, byteLength, frameCount, timeMap, interrupted, hash = null }) {
  const trimOffsetMs = timeMap[0][1]
  return {
    id,
    takeId: take.id,
    deviceId,
    memberName: take.band.find(member => member.deviceId === deviceId).displayName,
    filePath,
    byteLength,
    frameCount,
    hash,
    timeMap,
    recordedStartHostMs: take.startAtHostMs + trimOffsetMs,
    trimOffsetMs,
    durationMs: trackEndMs({ timeMap }) - trimOffsetMs,
    latencyMs: 0,
    soundChecked: false,
    interrupted
  }
}

export const findTrack = (take, deviceId) => take.tracks.find(track => track.deviceId === deviceId)

/** Every track folder that a take owns, finished or not. */
export const trackIdsOf = take => [
  ...take.tracks.map(track => track.id),
  take.capture?.trackId,
  ...take.band.map(member => member.incoming?.trackId)
].filter(Boolean)

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec']

/** "Jan 6 take 3": the day's takes are counted, also those renamed since. */
export function defaultName (dateMs, takes) {
  const date = new Date(dateMs)
  const day = date.toDateString()
  const earlier = takes.filter(take => new Date(take.createdAt).toDateString() === day).length
  const nameOf = number => `${MONTHS[date.getMonth()]} ${date.getDate()} take ${number}`
  const names = new Set(takes.map(take => take.name))
  let number = earlier + 1
  while (names.has(nameOf(number))) number++
  return nameOf(number)
}
