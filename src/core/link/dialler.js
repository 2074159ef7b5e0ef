const FIRST_WAIT_MS = 250
const LONGEST_WAIT_MS = 2000

/** Keeps dialling each of `getEndpoints()` for as long as it is listed, waiting longer after every try. */
export function createDialler (station, clock, getEndpoints) {
  const calls = new Map()
  let isStopped = false

  async function call (endpoint, waitMs) {
    if (isStopped || !getEndpoints().includes(endpoint)) return calls.delete(endpoint)
    calls.set(endpoint, null)
    await station.dial(endpoint)
    if (!isStopped) calls.set(endpoint, clock.after(waitMs, () => call(endpoint, Math.min(2 * waitMs, LONGEST_WAIT_MS))))
  }

  /** Dials whatever is newly listed. */
  function update () {
    for (const endpoint of getEndpoints()) if (endpoint && !calls.has(endpoint)) call(endpoint, FIRST_WAIT_MS)
  }

  function endWaits () {
    for (const [endpoint, endWait] of calls) {
      endWait?.()
      if (endWait) calls.delete(endpoint)
    }
  }

  return {
    update,
    /** Dials everything listed now, skipping the waits. */
    hurry () {
      endWaits()
      update()
    },
    stop () {
      isStopped = true
      endWaits()
    }
  }
}
