const DAY_MS = 24 * 60 * 60 * 1000
const LONGEST_UPTIME_MS = 30 * DAY_MS
const WORST_DATE_ERROR_MS = 2000

/**
 * A phone's two clocks: uptime, which stops while it sleeps and restarts at a reboot, and the date, which can be set.
 */
export function createSystemClock ({ scheduler, random, ppm, startDateMs }) {
  const rate = 1 + ppm / 1e6
  let uptimeAtZeroMs = random.between(DAY_MS / 24, LONGEST_UPTIME_MS)
  let dateAtZeroMs = startDateMs + random.between(-WORST_DATE_ERROR_MS, WORST_DATE_ERROR_MS)
  const sleeps = []
  let asleepSinceMs = null

  const uptimeAt = roomMs => uptimeAtZeroMs + roomMs * rate

  function wakeUp () {
    if (asleepSinceMs === null) return
    uptimeAtZeroMs -= (scheduler.nowMs() - asleepSinceMs) * rate
    sleeps.at(-1)[1] = scheduler.nowMs()
    asleepSinceMs = null
  }

  function sleep () {
    if (asleepSinceMs !== null) return
    asleepSinceMs = scheduler.nowMs()
    sleeps.push([asleepSinceMs, Infinity])
  }

  return {
    uptimeAt,
    sleep,
    wakeUp,
    /** `[fromMs, toMs]` in room time, for each time that uptime stood still. */
    sleeps,
    roomMsAt: uptimeMs => (uptimeMs - uptimeAtZeroMs) / rate,
    uptimeMs: () => uptimeAt(asleepSinceMs ?? scheduler.nowMs()),
    dateMs: () => Math.floor(dateAtZeroMs + scheduler.nowMs() * rate),
    restart () { uptimeAtZeroMs = -scheduler.nowMs() * rate },
    shiftDate (ms) { dateAtZeroMs += ms }
  }
}
