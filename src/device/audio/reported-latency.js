const READINGS = 48
const LONGEST_LATENCY_MS = 1000

/**
 * The input latency that the system's timestamps imply, from the readings that come with a stream's first buffers.
 * Most are a little high, by the wait for a thread, and a stream's first timestamps can be anything.
 */
export function createReportedLatency () {
  const readingsMs = [] // lowest first

  return {
    /** @param {number} latencyMs NaN when the system has no timestamp */
    add (latencyMs) {
      const isPossible = latencyMs >= 0 && latencyMs <= LONGEST_LATENCY_MS
      if (!isPossible || readingsMs.length === READINGS) return
      readingsMs.push(latencyMs)
      readingsMs.sort((one, other) => one - other)
    },
    /** The lower quartile, or null with no reading. */
    getMs: () => readingsMs[Math.floor(readingsMs.length / 4)] ?? null
  }
}
