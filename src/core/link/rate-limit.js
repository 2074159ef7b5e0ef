// Beyond this many sources the one seen longest ago is forgotten, which bounds memory.
const MAX_SOURCES = 100_000

/** Lets each source do something `count` times at once, and `count` more in every `periodMs`. */
export function createRateLimit ({ count, periodMs }, clock) {
  const costMs = periodMs / count
  const paidOffAtMs = new Map()

  const debtMs = source => Math.max(0, (paidOffAtMs.get(source) ?? -Infinity) - clock.nowMs())
  const allows = source => Math.round(debtMs(source) / costMs * 1000) <= (count - 1) * 1000

  /** Counts one use if it is allowed, and says whether it was. */
  function spend (source) {
    if (!allows(source)) return false
    const untilMs = clock.nowMs() + debtMs(source) + costMs
    paidOffAtMs.delete(source)
    paidOffAtMs.set(source, untilMs)
    if (paidOffAtMs.size > MAX_SOURCES) paidOffAtMs.delete(paidOffAtMs.keys().next().value)
    return true
  }

  function refund (source) {
    if (paidOffAtMs.has(source)) paidOffAtMs.set(source, paidOffAtMs.get(source) - costMs)
  }

  return { allows, spend, refund }
}
