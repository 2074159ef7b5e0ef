import { countPhones, groupOpenings, inputsOf, isSameInput } from './groups.js'
import { mergeHearings } from './hearings.js'
import { IN_SYNC_MS } from './label.js'
import { nodeOf, trustedPairs } from './pairs.js'

// The wait before each try. The first lets a band that joins together be checked together.
const LOBBY_WAITS_MS = [350, 0, 3000]
const AFTER_STOP_WAITS_MS = [100, 0]
// After those, a phone is tried again only when the room has become much quieter than at its last try.
const LULL_TRIES = 3
const LULL_SHARE = 1 / 3
// A phone that twice fails to hear itself is muted or on headphones, or its speaker is too slow to be safe near a take.
const MUTE_CHIRPS = 2
// Enough for triangles, and few enough that a latecomer's pass is short.
const MIN_CALLERS = 4
const MIN_PARTNERS = 2

const NO_TRIES = { lobbyTries: 0, afterStopTries: 0, muteChirps: 0, triedAtLevel: 0 }

/**
 * @typedef {{ state: string, deviceIds: string[], reachableIds: string[], level: number }} Room `level` is the loudest
 *   peak that any phone has heard of late.
 */

/** What the host knows of each phone's sound check, and who should chirp next. */
export function createRoster () {
  const phones = new Map()
  let hearings = {}
  let solved = null
  let passes = 0

  function checkedAmong (deviceIds) {
    const key = deviceIds.join()
    if (solved?.key === key) return solved.checked
    const asked = deviceIds.flatMap(deviceId => phones.get(deviceId)?.input ?? [])
    const nodes = asked.map(input => nodeOf(input.deviceId, input.opening))
    const inputs = inputsOf(hearings, asked)
    const [group = new Map()] = groupOpenings(trustedPairs(hearings), inputs, nodes)
    const inSync = nodes.filter(node => group.get(node)?.errorMs <= IN_SYNC_MS)
    solved = {
      key,
      checked: new Set(countPhones(inSync, inputs) > 1 ? inSync.map(node => inputs.get(node).deviceId) : [])
    }
    return solved.checked
  }

  const isMute = deviceId => phones.get(deviceId)?.muteChirps >= MUTE_CHIRPS

  /**
   * `opening` is null while the phone cannot take part. Only a change of input, of output or of launch earns new tries.
   */
  function noteHeard (deviceId, { opening, route, reportedLatencyMs, hasHeadphones, isPlaying, hearings: heard }) {
    const phone = { ...NO_TRIES, ...phones.get(deviceId), isOpen: opening !== null, isPlaying }
    if (phone.isOpen) {
      const input = { deviceId, opening, route, reportedLatencyMs }
      // A phone that has lost its hearings was relaunched, and has fitted the host's clock anew.
      const isRelaunched = heard.length === 0 && hearings[deviceId]?.length > 0 && opening !== phone.input?.opening
      if (isRelaunched) phone.mustChirp = true
      if (isRelaunched || !phone.input || !isSameInput(phone.input, input) || hasHeadphones !== phone.hasHeadphones) {
        Object.assign(phone, NO_TRIES)
      }
      Object.assign(phone, { input, hasHeadphones })
    }
    phones.set(deviceId, phone)
    hearings = mergeHearings(hearings, { [deviceId]: heard })
    solved = null
  }

  const wantsCheck = (deviceId, room) => !checkedAmong(room.deviceIds).has(deviceId) || phones.get(deviceId).mustChirp

  function awaitsLull (deviceId, room) {
    const triesLeft = LOBBY_WAITS_MS.length + LULL_TRIES - phones.get(deviceId)?.lobbyTries
    return (
      room.state === 'open' &&
      triesLeft > 0 &&
      triesLeft <= LULL_TRIES &&
      !isMute(deviceId) &&
      wantsCheck(deviceId, room)
    )
  }

  /** How long until this phone's next try, or undefined if it is due none. */
  function waitOf (deviceId, room) {
    const { lobbyTries, afterStopTries, triedAtLevel } = phones.get(deviceId) ?? NO_TRIES
    if (!wantsCheck(deviceId, room)) return undefined
    if (awaitsLull(deviceId, room)) return room.level < triedAtLevel * LULL_SHARE ? 0 : undefined
    if (room.state === 'open') return LOBBY_WAITS_MS[lobbyTries]
    if (room.state === 'gathering') return AFTER_STOP_WAITS_MS[afterStopTries]
  }

  /**
   * @param {Room} room
   * @returns {null | { waitMs: number, due: string[], callers: string[], listeners: string[] }}
   */
  function plan (room) {
    if (room.reachableIds.some(deviceId => phones.get(deviceId)?.isPlaying)) return null
    const open = room.reachableIds.filter(deviceId => phones.get(deviceId)?.isOpen)
    const able = open.filter(deviceId => !isMute(deviceId))
    const due = able.filter(deviceId => waitOf(deviceId, room) !== undefined)
    if (able.length < 2 || due.length === 0) return null

    const checked = checkedAmong(room.deviceIds)
    const others = able.filter(deviceId => !due.includes(deviceId))
    // Partners take turns, so that one blocked path does not spoil every try.
    const turn = passes % Math.max(1, others.length)
    const partners = [...others.slice(turn), ...others.slice(0, turn)]
      .sort((a, b) => checked.has(b) - checked.has(a))
      .slice(0, Math.max(MIN_PARTNERS, MIN_CALLERS - due.length))
    const callers = [...partners, ...due]
    const waitMs = Math.min(...due.map(deviceId => waitOf(deviceId, room)))
    // A phone that cannot sound still hears.
    return { waitMs, due, callers, listeners: [...callers, ...open.filter(isMute)] }
  }

  function notePass ({ due, callers }, room, muteIds) {
    passes++
    for (const deviceId of callers) {
      const phone = phones.get(deviceId)
      phone.muteChirps = muteIds.includes(deviceId) ? phone.muteChirps + 1 : 0
    }
    for (const phone of due.map(deviceId => phones.get(deviceId))) {
      phone[room.state === 'open' ? 'lobbyTries' : 'afterStopTries']++
      Object.assign(phone, { triedAtLevel: room.level, mustChirp: false })
    }
  }

  function statusOf (deviceId, room) {
    if (checkedAmong(room.deviceIds).has(deviceId)) return 'checked'
    const others = room.deviceIds.filter(other => other !== deviceId)
    const isHopeless = isMute(deviceId) || (others.length > 0 && others.every(isMute))
    return isHopeless || waitOf(deviceId, room) === undefined ? 'clock_only' : 'checking'
  }

  function renewTries (tries) {
    for (const phone of phones.values()) Object.assign(phone, tries)
  }

  return {
    noteHeard,
    notePass,
    plan,
    statusOf,
    hearings: () => hearings,
    isAwaitingLull: room => room.reachableIds.some(deviceId => awaitsLull(deviceId, room)),
    noteRetryAsked: () => renewTries(NO_TRIES),
    noteTakeStarted: () => renewTries({ afterStopTries: 0 })
  }
}
