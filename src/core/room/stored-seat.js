import * as v from 'valibot'
import { read, roomSchema, snapshotSchema } from './messages.js'
import { ROOM_LIFE_MS } from './rules.js'

const KEY = 'room'
const VERSION = 1

// The record's date tells the next launch how long the app was gone, so it is kept fresh.
const REFRESH_MS = 60_000

const common = { version: v.literal(VERSION), savedAtMs: v.number(), isHotspot: v.boolean() }
const recordSchema = v.union([
  v.object({ ...common, isHost: v.literal(true), room: roomSchema, ageMs: v.number() }),
  v.object({ ...common, isHost: v.literal(false), room: snapshotSchema, silentMs: v.number(), hostAddress: v.nullable(v.string()) })
])

/** The seat that this phone takes again after a relaunch. A room works without it, so a failed write is only tried again. */
export function createSeatStore ({ clock, storage }) {
  let wanted = null
  let isWriting = false
  let savedAtMs = -Infinity

  async function write () {
    isWriting = true
    let written
    while (written !== wanted) {
      written = wanted
      await (written ? storage.set(KEY, written) : storage.remove([KEY])).catch(() => {})
    }
    isWriting = false
  }

  /** Null forgets the seat. Of several saves during one write, the last wins. */
  function save (seat) {
    savedAtMs = clock.dateMs()
    wanted = seat && { version: VERSION, savedAtMs, ...seat }
    if (!isWriting) write()
  }

  /** The stored seat with `awayMs`, or null if there is none that could still be alive. */
  async function load () {
    const record = read(recordSchema, await storage.get(KEY).catch(() => null))
    if (!record) return null
    const awayMs = Math.max(0, clock.dateMs() - record.savedAtMs)
    const isSpent = record.isHost && record.room.state === 'open' && record.ageMs + awayMs >= ROOM_LIFE_MS
    if (awayMs < ROOM_LIFE_MS && !isSpent) return { ...record, awayMs }
    save(null)
    return null
  }

  return { load, save, isStale: () => Math.abs(clock.dateMs() - savedAtMs) >= REFRESH_MS }
}
