import { mergeHearings } from './hearings.js'
import { solveLatencies } from './solve.js'

// The wait before each try. The first lets a band that joins together be checked together; the later ones hope for a lull.
const LOBBY_WAITS_MS = [350, 0, 3000, 10000]
const AFTER_STOP_WAITS_MS = [100, 0]
// A phone that twice fails to hear itself is muted or on headphones, or its speaker is too slow to be safe near a take.
const MUTE_CALLS = 2
// Enough for triangles, and few enough that a latecomer's round is short.
const MIN_CALLERS = 4
const MIN_PARTNERS = 2

/** What the host knows of each phone's sound check, and who should call next. */
export function createRoster () {
  const phones = new Map()
  let hearings = {}
  let solved = { key: null, latencies: {} }
  let rounds = 0

  function latenciesOf (deviceIds) {
    const key = deviceIds.join()
    if (solved.key !== key) solved = { key, latencies: solveLatencies(hearings, deviceIds) }
    return solved.latencies
  }

  const isMute = deviceId => phones.get(deviceId)?.muteCalls >= MUTE_CALLS

  /** `opening` is null while the phone cannot take part. */
  function noteHeard (deviceId, heard) {
    const phone = phones.get(deviceId)
    const isSame = phone && (heard.opening === null || heard.opening === phone.triedOpening)
    const tries = isSame ? phone : { triedOpening: heard.opening, lobbyTries: 0, afterStopTries: 0, muteCalls: 0 }
    phones.set(deviceId, { ...tries, opening: heard.opening })
    hearings = mergeHearings(hearings, { [deviceId]: heard.hearings })
    solved = { key: null }
  }

  /** How long until this phone's next try, or undefined if it is due none. */
  function waitOf (deviceId, { state, deviceIds }) {
    const { opening, lobbyTries = 0, afterStopTries = 0 } = phones.get(deviceId) ?? {}
    const latency = latenciesOf(deviceIds)[deviceId]
    if (state === 'open' && (!latency.checked || latency.opening !== opening)) return LOBBY_WAITS_MS[lobbyTries]
    if (state === 'gathering' && !latency.checked) return AFTER_STOP_WAITS_MS[afterStopTries]
  }

  /**
   * @param {{ state: string, deviceIds: string[], reachableIds: string[] }} room
   * @returns {null | { waitMs: number, due: string[], callers: string[] }}
   */
  function plan (room) {
    const able = room.reachableIds.filter(deviceId => phones.get(deviceId)?.opening && !isMute(deviceId))
    const due = able.filter(deviceId => waitOf(deviceId, room) !== undefined)
    if (able.length < 2 || due.length === 0) return null

    const latencies = latenciesOf(room.deviceIds)
    const others = able.filter(deviceId => !due.includes(deviceId))
    // Partners take turns, so that one blocked path does not spoil every try.
    const turn = rounds % Math.max(1, others.length)
    const partners = [...others.slice(turn), ...others.slice(0, turn)]
      .sort((a, b) => latencies[b].checked - latencies[a].checked)
      .slice(0, Math.max(MIN_PARTNERS, MIN_CALLERS - due.length))
    return { waitMs: Math.min(...due.map(deviceId => waitOf(deviceId, room))), due, callers: [...partners, ...due] }
  }

  function noteRound ({ due, callers }, state, muteIds) {
    rounds++
    for (const deviceId of callers) {
      const phone = phones.get(deviceId)
      phone.muteCalls = muteIds.includes(deviceId) ? phone.muteCalls + 1 : 0
    }
    for (const deviceId of due) phones.get(deviceId)[state === 'open' ? 'lobbyTries' : 'afterStopTries']++
  }

  function statusOf (deviceId, room) {
    if (latenciesOf(room.deviceIds)[deviceId].checked) return 'checked'
    const others = room.deviceIds.filter(other => other !== deviceId)
    const isHopeless = isMute(deviceId) || (others.length > 0 && others.every(isMute))
    return isHopeless || waitOf(deviceId, room) === undefined ? 'clock_only' : 'checking'
  }

  function renewTries (...kinds) {
    for (const phone of phones.values()) for (const kind of kinds) phone[kind] = 0
  }

  return {
    noteHeard,
    noteRound,
    plan,
    statusOf,
    hearings: () => hearings,
    noteRetryAsked: () => renewTries('lobbyTries', 'afterStopTries', 'muteCalls'),
    noteTakeStarted: () => renewTries('afterStopTries')
  }
}
