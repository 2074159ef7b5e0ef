import * as v from 'valibot'
import { createEmitter } from '#core/utils'

/** Far above any honest wait. A dead link is noticed long before, by its heartbeat. */
const REPLY_WITHIN_MS = 30000

const id = v.pipe(v.number(), v.safeInteger())
const requestSchema = v.object({ id, body: v.unknown() })
const replySchema = v.object({ id, body: v.optional(v.unknown()), isRefused: v.optional(v.boolean()) })

/** The other phone could not understand a request, or this one its reply. Asking again would not help. */
export class BadMessageError extends Error {}

/**
 * Typed messages and requests between phones.
 * @param {Record<string, { body: object, reply?: object }>} table the schemas, by type
 * @param {(deviceId: string, type: string, body: any, payload?: string) => boolean} send false if there is no link
 */
export function createMessaging ({ clock, crashReports }, table, send) {
  const emitters = new Map(Object.keys(table).map(type => [type, createEmitter()]))
  const pending = new Map()
  let lastId = 0

  function receiveReply (from, sent) {
    const { success, output } = v.safeParse(replySchema, sent)
    const request = success && pending.get(output.id)
    if (request?.deviceId !== from) return
    const reply = v.safeParse(table[request.type].reply, output.body)
    if (reply.success && !output.isRefused) request.resolve(reply.output)
    else request.reject(new BadMessageError(`${request.type} was not understood`))
  }

  function receiveRequest (type, message) {
    const { success, output } = v.safeParse(requestSchema, message.body)
    if (!success) return
    const body = v.safeParse(table[type].body, output.body)
    const reply = body => { send(message.from, 'reply', { id: output.id, body }) }
    if (body.success) emitters.get(type).emit({ ...message, body: body.output, reply })
    else send(message.from, 'reply', { id: output.id, isRefused: true })
  }

  /** @param {{ from: string, body: any, payload: string, receivedAtMs: number }} message */
  function receive (type, message) {
    if (type === 'reply') return receiveReply(message.from, message.body)
    if (!emitters.has(type)) return
    if (table[type].reply) return receiveRequest(type, message)
    const { success, output: body } = v.safeParse(table[type].body, message.body)
    if (success) emitters.get(type).emit({ ...message, body })
  }

  /** Resolves to the reply, or to null when none can come. Rejects with a BadMessageError. */
  function request (deviceId, type, body, { payload, withinMs = REPLY_WITHIN_MS } = {}) {
    const id = ++lastId
    let cancelTimer
    return new Promise((resolve, reject) => {
      pending.set(id, { deviceId, type, resolve, reject })
      cancelTimer = clock.after(withinMs, () => resolve(null))
      if (!send(deviceId, type, { id, body }, payload)) resolve(null)
    }).finally(() => {
      pending.delete(id)
      cancelTimer()
    })
  }

  /** One feature's fault must not cost the others their messages. */
  const guarded = listener => value => {
    try {
      listener(value)
    } catch (error) {
      crashReports.report(error)
    }
  }

  return {
    receive,
    request,
    guarded,
    /** The listener gets `{ from, body, payload, receivedAtMs }`, and for a request also `reply(body)`. */
    on: (type, listener) => emitters.get(type).on(guarded(listener)),
    /** A peer's link has gone, and with it every reply that it owed. */
    abandon (deviceId) {
      for (const request of pending.values()) if (request.deviceId === deviceId) request.resolve(null)
    }
  }
}
