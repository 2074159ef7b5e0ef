import * as v from 'valibot'
import { keySchema } from '#core/link'
import { roomSchema, snapshotSchema } from './messages.js'
import { ROOM_LIFE_MS } from './rules.js'
import { createStoredRecord } from './stored-record.js'

const VERSION = 2

// A reboot hides how long the room ran after the last save, so the record is kept fresh.
const REFRESH_MS = 60_000

// Version 1 had only the date, and no keys. Its members get keys by joining with the code again, unasked.
const common = {
  version: v.picklist([1, VERSION]),
  savedAtMs: v.number(),
  savedAtUptimeMs: v.optional(v.number()),
  isHotspot: v.boolean()
}
const recordSchema = v.variant('isHost', [
  v.object({
    ...common,
    isHost: v.literal(true),
    room: roomSchema,
    ageMs: v.number(),
    keys: v.optional(v.array(v.object({ deviceId: v.string(), key: keySchema })), []),
    wrongCodes: v.optional(v.number(), 0)
  }),
  v.object({
    ...common,
    isHost: v.literal(false),
    room: snapshotSchema,
    silentMs: v.number(),
    hostAddress: v.nullable(v.string()),
    key: v.nullish(keySchema, null)
  })
])

/**
 * The least time that has surely passed. The date can be set, so uptime decides. It stops in sleep and starts again
 * at a reboot, and both only make this shorter than the truth.
 */
function leastAwayMs ({ savedAtUptimeMs }, uptimeMs) {
  return uptimeMs >= savedAtUptimeMs ? uptimeMs - savedAtUptimeMs : uptimeMs
}

/** The seat that this phone takes again after a relaunch. */
export function createSeatStore (device) {
  const { clock } = device
  const record = createStoredRecord(device, 'room', recordSchema)
  let savedAtUptimeMs = -Infinity

  /** Null forgets the seat. */
  function save (seat) {
    savedAtUptimeMs = clock.nowMs()
    record.save(seat && { version: VERSION, savedAtMs: clock.dateMs(), savedAtUptimeMs, ...seat })
  }

  /**
   * The stored seat or null, with `awayMs`, `isOver` if the room cannot still be alive, and `seemsOld` if only the
   * date says so. Rejects if the record cannot be read.
   */
  async function load () {
    const seat = await record.load()
    if (!seat) return null
    const awayByDateMs = Math.max(0, clock.dateMs() - seat.savedAtMs)
    const awayMs = seat.savedAtUptimeMs === undefined ? awayByDateMs : leastAwayMs(seat, clock.nowMs())
    const hasExpired = seat.isHost && seat.room.state === 'open' && seat.ageMs + awayMs >= ROOM_LIFE_MS
    return { ...seat, awayMs, isOver: hasExpired || awayMs >= ROOM_LIFE_MS, seemsOld: awayByDateMs >= ROOM_LIFE_MS }
  }

  return { load, save, isStale: () => clock.nowMs() - savedAtUptimeMs >= REFRESH_MS }
}
