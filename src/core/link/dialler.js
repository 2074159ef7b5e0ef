const FIRST_WAIT_MS = 250
const LONGEST_WAIT_MS = 2000

/**
 * Keeps dialling each of `getEndpoints()` for as long as it is listed, waiting longer after every try.
 * @param {(endpoint: string) => number | undefined} [getLongestWaitMs] 2 s where it gives nothing
 */
export function createDialler (lan, clock, getEndpoints, getLongestWaitMs = () => {}) {
  // For each endpoint, the function that ends its wait, or null during a dial.
  const redials = new Map()
  let isStopped = false

  async function dial (endpoint, wantedWaitMs) {
    if (isStopped || !getEndpoints().includes(endpoint)) return redials.delete(endpoint)
    redials.set(endpoint, null)
    await lan.dial(endpoint)
    if (isStopped) return
    const waitMs = Math.min(wantedWaitMs, getLongestWaitMs(endpoint) ?? LONGEST_WAIT_MS)
    redials.set(endpoint, clock.after(waitMs, () => dial(endpoint, 2 * waitMs)))
  }

  /** Dials whatever is newly listed. */
  function update () {
    for (const endpoint of getEndpoints()) if (endpoint && !redials.has(endpoint)) dial(endpoint, FIRST_WAIT_MS)
  }

  function endWaits () {
    for (const [endpoint, endWait] of redials) {
      endWait?.()
      if (endWait) redials.delete(endpoint)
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
