import * as v from 'valibot'
import { hearingsSchema, idSchema, msSchema } from './hearings.js'

const message = (type, entries) => ({ type, schema: v.object(entries) })

// From the host.
export const PLAY = message('check_play', { round: idSchema, byHostMs: msSchema })
export const LISTEN = message('check_listen', { round: idSchema, from: idSchema, atHostMs: msSchema })
export const REPORT = message('check_report', { round: idSchema })
export const RESULT = message('check_result', { status: v.picklist(['checking', 'checked', 'clock_only']) })

// To the host.
export const PLAYED = message('check_played', { round: idSchema, wasLate: v.boolean(), atHostMs: v.nullable(msSchema) })
export const HEARD = message('check_heard', { round: v.nullable(idSchema), opening: v.nullable(idSchema), hearings: hearingsSchema })
export const RETRY = message('check_retry', {})
