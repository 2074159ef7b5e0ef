import * as v from 'valibot'
import { hearingsSchema, idSchema, inputFields, msSchema } from './hearings.js'

const heard = v.object({
  opening: v.nullable(idSchema),
  ...inputFields,
  hasHeadphones: v.boolean(),
  isPlaying: v.boolean(),
  hearings: hearingsSchema
})

export const soundCheckMessages = {
  // From the host.
  check_play: {
    body: v.object({ byHostMs: msSchema }),
    reply: v.object({ wasLate: v.boolean(), atHostMs: v.nullable(msSchema) })
  },
  check_listen: { body: v.object({ round: idSchema, from: idSchema, atHostMs: msSchema }) },
  check_report: { body: v.null(), reply: v.null() },
  check_result: { body: v.object({ status: v.picklist(['checking', 'checked', 'clock_only']) }) },

  // To the host.
  check_heard: { body: heard },
  check_retry: { body: v.null() }
}
