import * as v from 'valibot'
import { upgradeTake } from './migration.js'
import { TAKE_VERSION } from './records.js'

// Enough to tell a whole record from a damaged one. Time maps are not walked, since launch would wait for it.

const point = v.strictTuple([v.number(), v.number()])
const timeMap = v.custom(
  points => Array.isArray(points) && points.length > 1 && v.is(point, points[0]) && v.is(point, points.at(-1))
)
const trackSchema = v.object({
  id: v.string(),
  deviceId: v.string(),
  filePath: v.string(),
  byteLength: v.number(),
  frameCount: v.number(),
  timeMap,
  latencyMs: v.number()
})
const head = {
  id: v.string(),
  name: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  hostDeviceId: v.string(),
  startAtHostMs: v.number(),
  band: v.pipe(v.array(v.object({ deviceId: v.string(), displayName: v.string() })), v.nonEmpty())
}
const body = { durationMs: v.number(), tracks: v.array(trackSchema), hearings: v.object({}) }
const headerSchema = v.object({
  ...head,
  version: v.literal(TAKE_VERSION),
  clockId: v.string(),
  ties: v.array(v.unknown())
})
const takeSchema = v.object({ ...headerSchema.entries, ...body })
const firstTakeSchema = v.object({ ...head, ...body, version: v.literal(1) })

export const isFromLaterRelease = record => record?.version > TAKE_VERSION
export const isWholeManifest = ({ take, track }) => v.is(headerSchema, take) && v.is(trackSchema, track)

const ownsItsTracks = ({ band, tracks }) =>
  tracks.every(track => band.some(member => member.deviceId === track.deviceId))

/** The take that a stored record holds, in today's format. Null if the record is damaged. */
export function takeOfRecord (record) {
  if (v.is(takeSchema, record) && ownsItsTracks(record)) return record
  return v.is(firstTakeSchema, record) && ownsItsTracks(record) ? upgradeTake(record) : null
}
