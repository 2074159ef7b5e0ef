// Works out from the log alone which audio could have been placed in its take.
import { RECONNECT_MS, apart } from './owed.js'
import { intersect, overlaps, subtract, totalMs, union } from './spans.js'

const HOST = 0
const PINGS_MS = 2000
const STORAGE_KINDS = ['full disk', 'failing reads', 'failing writes', 'damaged record']

/**
 * The stretches in which a phone's clock ran unbroken, as far as an app can tell. A change of date looks like a sleep
 * unless a microphone ran through it, and a relaunch is a break if the phone could not note where its clock stood.
 */
function runsOf (log, phone, hearing) {
  const dateChanges = subtract(log.spansOf(phone, 'date'), hearing.map(([from, to]) => [from, to - PINGS_MS]))
  const storageFaults = log.spansOf(phone, ...STORAGE_KINDS)
  const relaunches = log
    .closed(phone)
    .filter(([, to]) => overlaps(storageFaults, 0, to + PINGS_MS) || overlaps(log.spansOf(phone, 'date'), 0, to))
  return subtract(
    [[0, log.nowMs()]],
    log.spansOf(phone, 'reboot', 'power cut'),
    log.asleep(phone),
    dateChanges,
    relaunches
  )
}

/**
 * For each phone, when its clock was one that pings could tie to the host's clock at Record, directly or through
 * other phones.
 * @param {import('./spans.js').Spans[]} hearing for each phone, when its microphone is known to have run
 */
export function placeableTimes (log, take, hearing) {
  const runs = hearing.flatMap((spans, phone) => runsOf(log, phone, spans).map(span => ({ phone, span })))

  function haveMet (a, b) {
    if ((a.phone === HOST) === (b.phone === HOST)) return false
    const together = subtract(intersect([a.span], [b.span]), apart(log, a.phone || b.phone))
    // The evening begins with every phone ready, which takes pings.
    const metAtFirst = a.span[0] === 0 && b.span[0] === 0
    return metAtFirst || together.some(span => totalMs([span]) >= RECONNECT_MS + PINGS_MS)
  }

  const tied = runs.filter(({ phone, span }) => phone === HOST && overlaps([span], take.recordMs, take.recordMs + 1))
  for (const run of tied) tied.push(...runs.filter(other => !tied.includes(other) && haveMet(run, other)))
  return hearing.map((_, phone) => union(tied.filter(run => run.phone === phone).map(run => run.span)))
}
