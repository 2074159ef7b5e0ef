import { showMs, union } from './spans.js'

const CLOSING_KINDS = ['kill', 'reboot', 'power cut', 'damaged record']

/**
 * @typedef {object} PlayedTake What the people did about one take, in room time.
 * @property {number} number from 1
 * @property {string} id
 * @property {number} recordMs when the countdown began
 * @property {number} startMs
 * @property {number} stopMs the first tap on Stop, or on Close room
 * @property {number[]} leftOut the phones that the host agreed to record without
 * @property {boolean} isDeleted
 */

/** What really happened in an evening: the faults, the taps and each phone's states. */
export function createLog ({ scheduler, phones }) {
  const faults = []
  const takes = []
  const lines = []
  const states = phones.map(() => ({ locked: [], away: [], news: [] }))
  let calmAtMs = 0

  const tell = text => lines.push(`${showMs(scheduler.nowMs()).padStart(7)}  ${text}`)

  /** Opens or closes a stretch of 'locked' or 'away'. */
  function setState (index, name, isOn) {
    const spans = states[index][name]
    const isOpen = spans.at(-1)?.[1] === Infinity
    if (isOn && !isOpen) spans.push([scheduler.nowMs(), Infinity])
    if (!isOn && isOpen) spans.at(-1)[1] = scheduler.nowMs()
  }

  function addFault (fault) {
    faults.push({ ...fault, fromMs: scheduler.nowMs(), toMs: scheduler.nowMs() + fault.forMs })
    const length = fault.forMs > 0 && `for ${showMs(fault.forMs)} s`
    tell([`${phones[fault.phone].name}:`, fault.kind, fault.note, length].filter(Boolean).join(' '))
  }

  const faultsOn = (index, ...kinds) => faults.filter(fault => fault.phone === index && kinds.includes(fault.kind))

  /** A fault of no length counts as a millisecond. */
  const spansOf = (index, ...kinds) =>
    union(faultsOn(index, ...kinds).map(({ fromMs, toMs }) => [fromMs, Math.max(toMs, fromMs + 1)]))

  for (const phone of phones) phone.onLockChange(isLocked => setState(phone.index, 'locked', isLocked))

  return {
    faults,
    takes,
    lines,
    tell,
    setState,
    addFault,
    faultsOn,
    spansOf,
    nowMs: scheduler.nowMs,
    phoneCount: phones.length,
    osOf: index => phones[index].os,
    nameOf: index => phones[index].name,
    locked: index => states[index].locked,
    /** From leaving the room, or losing it through no fault of the app's, to being inside again. */
    away: index => states[index].away,
    /** Stretches within which a member's screen showed news from the host. They can only add to what it owes. */
    newsFromHost: index => states[index].news,
    asleep: index => phones[index].truth.sleeps,
    closed: index => spansOf(index, ...CLOSING_KINDS),
    expectTroubleUntil (atMs) { calmAtMs = Math.max(calmAtMs, atMs) },
    /** When the last fault that has been dealt is over. */
    calmAtMs: () => calmAtMs
  }
}
