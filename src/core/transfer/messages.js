import * as v from 'valibot'
import { hearingsSchema } from '#core/sound-check'
import { timeMapSchema } from '#core/time-map'

/** An hour is 58 MB. */
const MOST_TRACK_BYTES = 128 * 1024 * 1024

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const hash = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/))
const request = entries => v.object({ takeId: v.pipe(v.string(), v.maxLength(64)), ...entries })

/** What a member may ask of the host, in the order of a transfer. */
export const requestSchemas = {
  track_query: request({}),
  track_offer: request({ size: v.pipe(count, v.minValue(1), v.maxValue(MOST_TRACK_BYTES)), hash }),
  track_chunk: request({ index: count, checksum: v.number() }),
  track_finish: request({ frameCount: count, timeMap: timeMapSchema, hearings: hearingsSchema, interrupted: v.boolean(), indexBytes: count }),
  track_missing: request({})
}

const replySchema = v.variant('outcome', [
  v.object({ outcome: v.literal('wanted'), durationMs: v.nullable(v.pipe(v.number(), v.minValue(0))) }),
  v.object({ outcome: v.literal('resume'), nextChunk: count }),
  v.object({ outcome: v.literal('receipt'), hash }),
  v.object({ outcome: v.picklist(['stored', 'refused', 'declined', 'busy', 'no_space']) })
])

export const transferMessages = {
  ...Object.fromEntries(Object.entries(requestSchemas).map(([type, body]) => [type, { body, reply: replySchema }])),
  track_retry: { body: v.object({}) }
}
