import * as v from 'valibot'
import { MAX_MARKS, fitTrackTiming } from '#core/clock'

/**
 * @typedef {object} Hearing One chirp, as one phone heard it.
 * @property {string} round the id of the pass, in which each phone chirps once
 * @property {string} from the caller's device id
 * @property {string} opening the listener's opening of its microphone, since each has its own latency
 * @property {string} [route] that opening's input
 * @property {number | null} [reportedLatencyMs] what the system says of it
 * @property {number} atHostMs the first arrival
 * @property {number} leadMs how long before the strongest arrival that was
 * @property {boolean} isClear the first arrival was near the strongest in level, and well above the noise
 */

export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/))
export const msSchema = v.pipe(v.number(), v.finite())

export const inputFields = {
  route: v.optional(v.pipe(v.string(), v.maxLength(64))),
  reportedLatencyMs: v.optional(v.nullable(msSchema))
}

const hearingSchema = v.object({
  round: idSchema,
  from: idSchema,
  opening: idSchema,
  ...inputFields,
  atHostMs: msSchema,
  leadMs: msSchema,
  isClear: v.boolean()
})

export const hearingsSchema = v.pipe(v.array(hearingSchema), v.maxLength(MAX_MARKS))

export const chirpOf = ({ round, from }) => `${round} ${from}`

/** Each maps a device id to its hearings, oldest first. Where both know a chirp, the newer fit wins. */
export function mergeHearings (older, newer) {
  const merged = { ...older }
  for (const [deviceId, hearings] of Object.entries(newer)) {
    const known = new Set(hearings.map(chirpOf))
    merged[deviceId] = [...(older[deviceId] ?? []).filter(hearing => !known.has(chirpOf(hearing))), ...hearings].slice(
      -MAX_MARKS
    )
  }
  return merged
}

/**
 * A track's time map, and the chirps that its phone heard, both by the fit over the whole take. Null if the file is of
 * no use.
 */
export function fitTrack (timingFile, frameCount) {
  const timing = fitTrackTiming(timingFile, frameCount)
  if (!timing) return null
  const { marks, ...fit } = timing
  return { ...fit, hearings: marks.slice(-MAX_MARKS) }
}
