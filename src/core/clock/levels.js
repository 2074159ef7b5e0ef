// Levels ride on the pings as one character each: whole decibels under full scale, counted from '0'.
const FIRST_CODE = 48
const QUIETEST_DB = 74
const STALE_MS = 1000

export function encodeLevel (level) {
  const db = Math.min(QUIETEST_DB, Math.round(-20 * Math.log10(level)))
  return String.fromCharCode(FIRST_CODE + db)
}

function decodeLevel (code) {
  const db = code.charCodeAt(0) - FIRST_CODE
  return db >= 0 && db < QUIETEST_DB ? 10 ** (-db / 20) : 0
}

const NO_LEVEL = encodeLevel(0)

/** Every row's input level. A member tells the host its own, and the host answers with all, in the room's order. */
export function createLevels ({ clock, input, ownId, members }) {
  const fromMembers = new Map()
  let fromHost = { codes: '', atMs: -Infinity }

  const isFresh = (heard, nowMs) => nowMs - heard?.atMs < STALE_MS

  function codeOf (deviceId, index, nowMs) {
    const heard = fromMembers.get(deviceId)
    if (isFresh(heard, nowMs)) return heard.code
    return (isFresh(fromHost, nowMs) && fromHost.codes[index]) || NO_LEVEL
  }

  return {
    heardMember (deviceId, code, atMs) { fromMembers.set(deviceId, { code: code[0] ?? NO_LEVEL, atMs }) },
    heardHost (codes, atMs) { fromHost = { codes, atMs } },
    forget () { fromMembers.clear() },
    encodeOwn: () => encodeLevel(input.level()),
    /** The host is first among the members. */
    encodeAll (nowMs) {
      const rows = members()
      let codes = encodeLevel(input.level())
      for (let index = 1; index < rows.length; index++) codes += codeOf(rows[index].deviceId, index, nowMs)
      return codes
    },
    of (deviceId) {
      if (deviceId === ownId()) return input.level()
      return decodeLevel(codeOf(deviceId, members().findIndex(member => member.deviceId === deviceId), clock.nowMs()))
    }
  }
}
