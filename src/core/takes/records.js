import { UNNAMED_CLOCK } from '#core/clock'
import { timeMapEndMs } from '#core/time-map'
import { SAMPLE_RATE } from '#core/utils'
import { trackPaths } from './track-paths.js'

// docs/formats.md lists the fields of both records.

export const TAKE_VERSION = 2
export const TAKE_LIMIT_MS = 60 * 60 * 1000
/** For one member in one take. */
export const MAX_TRACKS = 64

/** A take as it stands at the tap on Record. */
export const newTake = ({
  id,
  name,
  createdAt,
  sessionId,
  hostDeviceId,
  clockId,
  startAtHostMs,
  band,
  unsent = false
}) => ({
  version: TAKE_VERSION,
  id,
  name,
  isNamed: false,
  createdAt,
  sampleRate: SAMPLE_RATE,
  sessionId,
  hostDeviceId,
  clockId: clockId ?? UNNAMED_CLOCK,
  startAtHostMs,
  stop: null,
  ties: [],
  durationMs: 0,
  isStopped: false,
  band: band.map(({ deviceId, displayName }) => ({ deviceId, displayName, state: 'awaited' })),
  tracks: [],
  hearings: {},
  music: null,
  unsent,
  kept: false
})

/** Where a track's audio starts and ends, in ms from the take's start. */
export const trackStartMs = ({ timeMap }) => timeMap[0][1]
export const trackEndMs = ({ timeMap }) => timeMapEndMs(timeMap)

/** Unless `fields` say otherwise, the track is whole and its time map counts from the take's start. */
export const newTrack = (take, fields) => ({
  takeId: take.id,
  memberName: memberOf(take, fields.deviceId).displayName,
  sourceId: null,
  state: 'whole',
  filePath: trackPaths(fields.id).audio,
  hash: null,
  opening: null,
  route: null,
  reportedLatencyMs: null,
  ownClockId: null,
  clockId: take.clockId,
  recordedStartHostMs: take.startAtHostMs + trackStartMs(fields),
  isRough: false,
  isStray: false,
  endedBy: fields.interrupted ? 'closed' : 'stop',
  timing: 'fitted',
  trimOffsetMs: trackStartMs(fields),
  durationMs: trackEndMs(fields) - trackStartMs(fields),
  interrupted: false,
  latencyMs: 0,
  latencySource: null,
  soundChecked: false,
  ...fields
})

export const memberOf = (take, deviceId) => take.band.find(member => member.deviceId === deviceId)
export const tracksOf = (take, deviceId) => take.tracks.filter(track => track.deviceId === deviceId)
export const hasAudio = track => track.frameCount > 0

/** A member's own record of a take holds only that member. */
export const isCopy = take => !memberOf(take, take.hostDeviceId)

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
