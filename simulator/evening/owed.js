// Works out from the log alone which audio each phone owes.
import { UNFLUSHED_MS } from '../phone/disk.js'
import { endOfClearRun, overlaps, subtract, union } from './spans.js'

const HOST = 0
/** Audio is owed again this long after a call, a relaunch or freed storage. */
const RECOVERY_MS = 4000
/** The app writes more often than this, so no more may be lost with its memory. */
const UNWRITTEN_MS = 1500
/** What the hardware holds back when it is stopped. */
const IN_HARDWARE_MS = 150
/** Two phones that could both reach the network for this long have found each other. */
export const RECONNECT_MS = 8000
const HARMLESS_STALL_MS = 2000
const MESSAGE_MS = 700
const STORE_MS = 500
/** A record that the disk refused has been tried again by then. */
const STORE_RETRY_MS = 6000

const frozen = (log, phone) => union(log.spansOf(phone, 'stall'), log.asleep(phone))
const unwritable = (log, phone) => log.spansOf(phone, 'full disk', 'failing writes')

/** The time before which a phone had been able to write all that it heard, given that writing stopped at `atMs`. */
function writtenBy (log, phone, atMs) {
  let safeMs = atMs - UNWRITTEN_MS
  for (const [from, to] of frozen(log, phone).reverse()) if (from < atMs && to > safeMs) safeMs = from - UNWRITTEN_MS
  return safeMs
}

/** When a phone must be recording again. Android starts no microphone service behind a locked screen. */
function recoveredAt (log, phone, atMs, { needsScreen = false } = {}) {
  const locks = needsScreen && log.osOf(phone) === 'android' ? log.locked(phone) : []
  return endOfClearRun([...frozen(log, phone), ...log.spansOf(phone, 'failing reads'), ...locks], atMs, RECOVERY_MS)
}

/** From the app's closing, or the phone's leaving, until it has had time to start up. */
const startingUp = (log, phone) => [...log.closed(phone), ...log.away(phone)]
  .map(([from, to]) => [from, Math.max(to, recoveredAt(log, phone, to, { needsScreen: true }) - RECOVERY_MS)])

/** When a member and the host could not have talked. */
export const apart = (log, member) => union(...[HOST, member].flatMap(phone => [
  startingUp(log, phone), frozen(log, phone), log.spansOf(phone, 'Wi-Fi off', 'new address')
]))

/** When a member may have had no link: while apart, and then until it is seen to have one or has had time to. */
function unlinked (log, member) {
  const breaks = [HOST, member].flatMap(phone => [
    ...log.closed(phone),
    ...log.asleep(phone),
    ...log.spansOf(phone, 'Wi-Fi off', 'new address'),
    ...log.spansOf(phone, 'stall').filter(([from, to]) => to - from > HARMLESS_STALL_MS)
  ])
  const obstacles = apart(log, member)
  const relinkedAt = atMs => Math.min(
    endOfClearRun(obstacles, atMs, RECONNECT_MS),
    log.newsFromHost(member).find(([from]) => from >= atMs)?.[1] ?? Infinity
  )
  return union(obstacles, breaks.map(([from, to]) => [from, relinkedAt(to)]))
}

/** The first time from `atMs` on by which a member has heard from the host. */
const hearsFromHost = (log, member, atMs) => endOfClearRun(unlinked(log, member), atMs, MESSAGE_MS)

/** When the phone could not hear, or could not keep what it heard. */
function outages (log, phone) {
  const calls = log.spansOf(phone, 'call', 'headset', ...(log.osOf(phone) === 'ios' ? ['ring'] : []))
  const failedWrites = union(unwritable(log, phone), log.spansOf(phone, 'broken encoder'))
  const backAt = atMs => recoveredAt(log, phone, atMs, { needsScreen: true })
  return union(
    calls.map(([from, to]) => [from - IN_HARDWARE_MS, recoveredAt(log, phone, to)]),
    failedWrites.map(([from, to]) => [writtenBy(log, phone, from), recoveredAt(log, phone, to)]),
    log.closed(phone).map(([from, to]) => [writtenBy(log, phone, from), backAt(to)]),
    log.spansOf(phone, 'power cut').map(([from, to]) => [writtenBy(log, phone, from - UNFLUSHED_MS), to]),
    // An iPhone opens its microphone behind a lock, so only an Android can be kept from it on coming in.
    log.away(phone).map(([, to]) => [to, backAt(to) - RECOVERY_MS])
  )
}

/** Whether the phone had a chance to store what it learnt at `learntMs`, before its app closed at `closedMs`. */
function couldStore (log, phone, learntMs, closedMs) {
  const obstacles = [...unwritable(log, phone), ...frozen(log, phone)]
  const wasRefused = overlaps(
    unwritable(log, phone),
    learntMs - STORE_RETRY_MS,
    endOfClearRun(obstacles, learntMs, STORE_MS)
  )
  return endOfClearRun(obstacles, learntMs, wasRefused ? STORE_RETRY_MS : STORE_MS) <= closedMs
}

/** Whether the launch that ends this closing may rightly find no room to go back to. */
export function mayForgetRoom (log, phone, [fromMs, toMs]) {
  const isRoomsRecord = ({ key, fromMs: atMs }) => atMs >= fromMs && atMs <= toMs && key === 'room'
  if (log.faultsOn(phone, 'damaged record').some(isRoomsRecord)) return true
  const enteredMs = log.away(phone).findLast(([, to]) => to <= fromMs)?.[1] ?? -Infinity
  return enteredMs > -Infinity && !couldStore(log, phone, enteredMs, fromMs)
}

/** The closings of the host's app that came before it could store anything of this take. */
export const closingsThatForget = (log, take) =>
  log.closed(HOST).filter(([from]) => from >= take.recordMs && !couldStore(log, HOST, take.recordMs, from))

/** A take ends at Stop, when the host leaves, or when the host comes back without it. */
function endOf (log, take) {
  const left = log.away(HOST).filter(([from]) => from > take.recordMs).map(([from]) => from)
  const forgot = closingsThatForget(log, take).map(([, to]) => to)
  return Math.min(take.stopMs, ...left, ...forgot)
}

/** A phone is out of a take only if it was out of the room, or if the host chose so while there was cause. */
function isLeftOut (log, take, phone) {
  if (overlaps(log.away(phone), take.recordMs, take.recordMs + 1)) return true
  const trouble = [...apart(log, phone), ...outages(log, phone), ...log.spansOf(phone, 'date', 'failing reads')]
  const hostTrouble = log.spansOf(HOST, 'date')
  return (
    take.leftOut.includes(phone) && overlaps([...trouble, ...hostTrouble], take.recordMs - RECONNECT_MS, take.recordMs)
  )
}

/**
 * @param {import('./log.js').PlayedTake} take
 * @param {number} firstHeardMs the earliest audio that the phone is known to have kept, which proves that it knew
 * @returns {import('./spans.js').Spans}
 */
export function owedAudio (log, take, phone, firstHeardMs = Infinity) {
  if (phone !== HOST && isLeftOut(log, take, phone)) return []
  const learntMs = phone === HOST ? take.recordMs : Math.min(firstHeardMs, hearsFromHost(log, phone, take.recordMs))
  const owedFromMs =
    learntMs <= take.startMs ? take.startMs : recoveredAt(log, phone, learntMs) - RECOVERY_MS + STORE_MS
  const leftMs = log.away(phone).find(([from]) => from > take.recordMs)?.[0] ?? Infinity
  const mustAskAgain = log.closed(phone)
    .filter(([from]) => phone !== HOST && from > take.recordMs && !couldStore(log, phone, learntMs, from))
    .map(([from, to]) => [from, hearsFromHost(log, phone, to) + STORE_MS])
  const owedToMs = Math.min(endOf(log, take), leftMs - IN_HARDWARE_MS)
  return subtract(union([[owedFromMs, owedToMs]]), outages(log, phone), mustAskAgain)
}
