import * as v from 'valibot'
import { clockIdSchema } from '#core/clock'
import { hearingsSchema } from '#core/sound-check'
import { MAX_TIES, MAX_TRACKS } from '#core/takes'
import { fitsLength, timeMapSchema } from '#core/time-map'
import { SIDE_FILES } from './side-files.js'

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const size = v.pipe(count, v.minValue(1))
const ms = v.pipe(v.number(), v.finite())
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/))
const label = v.nullable(v.pipe(v.string(), v.maxLength(128)))
const listOf = (item, limit) => v.pipe(v.array(item), v.maxLength(limit))
const sideFile = v.picklist(Object.keys(SIDE_FILES))
const ties = listOf(
  v.object({ from: clockIdSchema, to: clockIdSchema, offsetMs: ms, errorMs: v.pipe(ms, v.minValue(0)) }),
  MAX_TIES
)

/** What only the phone that recorded a track can know of it. */
const trackDetails = v.object({
  frameCount: size,
  timeMap: timeMapSchema,
  clockId: v.nullable(clockIdSchema),
  recordedStartHostMs: ms,
  isRough: v.boolean(),
  opening: label,
  route: label,
  reportedLatencyMs: v.nullable(ms),
  endedBy: label
})
export const TRACK_DETAILS = Object.keys(trackDetails.entries)

/** What a member needs to know of the host's record of a take. */
const summary = v.object({
  takeId: id,
  name: v.pipe(v.string(), v.maxLength(1024)),
  stop: v.nullable(v.object({ clockId: clockIdSchema, atHostMs: ms })),
  ties,
  isAwaited: v.boolean()
})

/** What a member may ask of the host, in the order of a transfer. `sourceId` is the track's id on the member. */
const requests = {
  take_query: { ties },
  track_offer: {
    sourceId: id,
    size,
    track: v.pipe(
      trackDetails,
      v.check(track => fitsLength(track.timeMap, track.frameCount))
    )
  },
  track_files: {
    sourceId: id,
    parts: listOf(v.object({ name: sideFile, offset: count, length: size }), Object.keys(SIDE_FILES).length)
  },
  track_chunk: { sourceId: id, index: count, checksum: v.number() },
  take_sent: { sourceIds: listOf(id, MAX_TRACKS), hearings: hearingsSchema },
  take_verify: {
    tracks: listOf(v.object({ sourceId: id, size, hash: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)) }), MAX_TRACKS)
  }
}
export const REQUEST_TYPES = Object.keys(requests)

const reply = v.variant('outcome', [
  v.object({ outcome: v.literal('wanted'), summary }),
  v.object({ outcome: v.literal('resume'), nextChunk: count, held: v.record(sideFile, count) }),
  v.object({ outcome: v.literal('mismatch'), sourceIds: listOf(id, MAX_TRACKS) }),
  v.object({
    outcome: v.picklist(['stored', 'receipt', 'refused', 'too_long', 'declined', 'busy', 'storage', 'fault'])
  })
])

export const transferMessages = {
  ...Object.fromEntries(
    REQUEST_TYPES.map(type => [type, { body: v.object({ takeId: id, ...requests[type] }), reply }])
  ),
  take_summary: { body: summary }
}
