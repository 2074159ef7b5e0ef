import * as v from 'valibot'

const time = v.pipe(v.number(), v.finite())
const levelCodes = v.pipe(v.string(), v.maxLength(16))
export const clockIdSchema = v.pipe(v.string(), v.maxLength(16))

/**
 * Each side's timestamps, and input levels as one character each: the member's own, then the whole room's.
 * A pong ends with the id of the host's clock.
 */
export const clockMessages = {
  ping: { body: v.strictTuple([time, levelCodes]) },
  pong: { body: v.strictTuple([time, time, time, levelCodes, clockIdSchema]) }
}
