import { randomCode, rules } from '#core/room'

const RANDOM_TRIES = 20
const MAX_CLOSED = 10_000

/**
 * @typedef {object} Entry
 * @property {object} room as the rules shape it
 * @property {boolean} isMirror whether a host phone is its authority, and the relay only keeps a copy
 * @property {number} expiresAtMs
 * @property {Map<string, object>} clients by deviceId
 * @property {Map<string, number>} goneAtMs when each member without a client lost it
 * @property {string} hostSource
 */

/** Open rooms by code, and for a while closed ones by session, so that a member who missed the end can be told. */
export function createDirectory (random) {
  const open = new Map()
  const closed = new Map()

  /** A random code that no open room has, or null. */
  function freeCode () {
    if (open.size >= rules.CODE_COUNT) return null
    for (let tries = 0; tries < RANDOM_TRIES; tries++) {
      const code = randomCode(random)
      if (!open.has(code)) return code
    }
    for (let number = Number(randomCode(random)); ; number++) {
      if (!open.has(rules.toCode(number))) return rules.toCode(number)
    }
  }

  function remove (entry) {
    const { room, isMirror } = entry
    open.delete(room.code)
    if (!isMirror || room.state !== 'closed') return
    closed.set(room.sessionId, entry)
    if (closed.size > MAX_CLOSED) closed.delete(closed.keys().next().value)
  }

  function forgetClosed (nowMs) {
    for (const [sessionId, { expiresAtMs }] of closed) if (expiresAtMs <= nowMs) closed.delete(sessionId)
  }

  function findSession (code, sessionId) {
    const entry = open.get(code)
    return entry?.room.sessionId === sessionId ? entry : closed.get(sessionId)
  }

  return {
    freeCode,
    add: entry => open.set(entry.room.code, entry),
    remove,
    forgetClosed,
    find: code => open.get(code),
    findSession,
    entries: () => open.values(),
    count: () => open.size
  }
}
