import * as v from 'valibot'
import { proofSchema } from '#core/link'
import { codeSchema, displayNameSchema } from '#core/profile'
import { MAX_SEATS, MAX_TOKENS } from './rules.js'

// The shapes of everything that arrives about a room, from the relay, a phone or storage. See docs/protocol.md.

const text = v.pipe(v.string(), v.nonEmpty(), v.maxLength(128))
const maybeText = v.nullish(text, null)
const number = v.pipe(v.number(), v.finite())
const uuid = v.pipe(v.string(), v.uuid())
const token = v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/))
// A take's id names its folder, so it can hold nothing that a path would read.
const takeId = v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,64}$/))
const listOf = (item, limit) => v.pipe(v.array(item), v.maxLength(limit))
const proofs = listOf(proofSchema, 2 * MAX_SEATS)

const REPORTED = ['joined', 'ready', 'recording', 'sending', 'done']

const details = {
  waitingFor: v.nullable(v.pipe(v.string(), v.maxLength(32))),
  soundCheck: v.picklist(['checking', 'checked', 'clock_only']),
  input: v.picklist(['ok', 'clipping', 'silent']),
  clockOffsetMs: v.fallback(v.nullable(number), null),
  rttMs: v.fallback(v.nullable(number), null)
}

const seat = v.object({
  deviceId: uuid,
  displayName: displayNameSchema,
  lanAddress: maybeText,
  reachable: v.boolean(),
  status: v.picklist([...REPORTED, 'failed', 'left']),
  ...details
})

const snapshot = {
  code: codeSchema,
  sessionId: uuid,
  createdAt: text,
  networkFingerprint: maybeText,
  hostDeviceId: uuid,
  seq: number,
  state: v.picklist(['open', 'recording', 'gathering', 'closed']),
  expired: v.boolean(),
  take: v.nullable(v.object({
    id: takeId,
    clockId: maybeText,
    startAtHostMs: number,
    stopClockId: maybeText,
    stopAtHostMs: v.nullable(number),
    memberIds: listOf(uuid, MAX_SEATS)
  })),
  members: listOf(seat, 2 * MAX_SEATS)
}

const isWhole = v.check(({ members, hostDeviceId, take, state }) => {
  return members[0]?.deviceId === hostDeviceId && (take !== null || ['open', 'closed'].includes(state))
})

export const snapshotSchema = v.pipe(v.object(snapshot), isWhole)
const tokens = listOf(v.object({ deviceId: uuid, token }), MAX_TOKENS)
export const roomSchema = v.pipe(v.object({ ...snapshot, tokens, proofs: v.optional(proofs) }), isWhole)

const message = (type, entries) => v.object({ type: v.literal(type), ...entries })

// A host phone adds `room`: what the command has made of its room.
const command = (type, entries) => message(type, { ...entries, room: v.optional(roomSchema) })

const commandSchema = v.variant('type', [
  command('ready', { details: v.optional(v.object(details)) }),
  command('status', { state: v.picklist([...REPORTED, 'open']), details: v.optional(v.object(details)) }),
  command('start', {
    startAtHostMs: number,
    clockId: v.optional(text),
    takeId: v.optional(takeId),
    memberIds: v.optional(listOf(text, MAX_SEATS))
  }),
  command('stop', { stopAtHostMs: number, stopClockId: maybeText, takeId: v.optional(takeId) }),
  command('remove', { deviceId: text }),
  command('leave', { proof: v.optional(proofSchema) }),
  command('close')
])

const entrant = { displayName: displayNameSchema, deviceId: text, networkFingerprint: maybeText, lanAddress: maybeText }
const relayEntrant = { ...entrant, protocol: v.optional(number), sessionId: v.optional(text), token: v.optional(text) }

/** From any client to the relay. */
export const requestSchema = v.variant('type', [
  message('create_room', {
    ...relayEntrant,
    room: v.optional(roomSchema),
    ageMs: v.optional(v.pipe(number, v.minValue(0)), 0)
  }),
  message('join_room', { ...relayEntrant, code: codeSchema }),
  message('update_room', { room: roomSchema }),
  message('ping'),
  commandSchema
])

/** From the relay to a phone. */
export const replySchema = v.variant('type', [
  message('joined', { code: codeSchema, hostAddress: maybeText, sameNetwork: v.optional(v.boolean()) }),
  message('members', { ...snapshot, proofs: v.optional(proofs, []) }),
  message('error', { code: text, proofs: v.optional(proofs, []) }),
  message('knock', { lanAddress: maybeText }),
  message('forwarded', { from: text, command: commandSchema })
])

/** From phone to phone, once the channel is secure and until the seat is given. */
export const linkSchemas = {
  join_room: v.object({ ...entrant, deviceId: uuid, token }),
  rejoin: v.object({ lanAddress: maybeText, report: commandSchema }),
  joined: v.object({ room: snapshotSchema }),
  error: v.object({ code: text })
}

/** The room's rows in the table of link messages. */
export const roomMessages = {
  command: { body: commandSchema },
  members: { body: snapshotSchema },
  removed: { body: v.null() }
}

/** The value as the schema tidies it, or null. */
export function read (schema, value) {
  const { success, output } = v.safeParse(schema, value)
  return success ? output : null
}

export function parseJson (json) {
  try {
    return JSON.parse(json)
  } catch {
    return null
  }
}

/** The spec's message for what a phone says of itself. */
export function reportCommand ({ status, ...details }) {
  return status === 'ready' ? { type: 'ready', details } : { type: 'status', state: status, details }
}
