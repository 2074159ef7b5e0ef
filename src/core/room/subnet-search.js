import { USUAL_PORT, nearestAddresses, toEndpoint } from '#core/link'

const DIALS_PER_STEP = 8
const STEP_MS = 40
// A waiting dial holds a thread on Android, and one of an iOS app's 256 file descriptors.
const MAX_WAITING_DIALS = 64
const IDLE_MS = 200

// An unused address says nothing, so the time-out sets the pace. Later passes wait longer, for a phone that dozes.
const FIRST_TIMEOUT_MS = 400
const LONGEST_TIMEOUT_MS = 1000
const FIRST_PAUSE_MS = 250
const LONGEST_PAUSE_MS = 120_000

/**
 * Tries the app's port on the addresses nearest to this phone's own, for a Wi-Fi that filters out Bonjour.
 * It goes on only while `isNeeded()`, and pauses longer after each pass. Returns the function that stops.
 *
 * @param {object} search
 * @param {() => boolean} search.isNeeded
 * @param {(endpoint: string) => void} search.onListener something accepts connections there
 */
export function searchSubnet ({ clock, network, sockets }, { isNeeded, onListener }) {
  let untried = []
  let waitingDials = 0
  let timeoutMs = FIRST_TIMEOUT_MS
  let pauseMs = FIRST_PAUSE_MS
  let isStopped = false
  let cancelStep = clock.after(IDLE_MS, step)

  async function tryAddress (address) {
    waitingDials++
    // Nearly every address refuses or stays silent, which is an answer and no fault.
    const connection = await sockets.dial(address, USUAL_PORT, timeoutMs).catch(() => null)
    waitingDials--
    connection?.close()
    if (connection && !isStopped) onListener(toEndpoint(address))
  }

  function step () {
    if (isNeeded() && untried.length === 0) untried = nearestAddresses(network.latest())
    if (!isNeeded() || untried.length === 0) {
      cancelStep = clock.after(IDLE_MS, step)
      return
    }
    untried.splice(0, Math.min(DIALS_PER_STEP, MAX_WAITING_DIALS - waitingDials)).forEach(tryAddress)
    if (untried.length > 0) {
      cancelStep = clock.after(STEP_MS, step)
      return
    }
    cancelStep = clock.after(pauseMs, step)
    timeoutMs = LONGEST_TIMEOUT_MS
    pauseMs = Math.min(8 * pauseMs, LONGEST_PAUSE_MS)
  }

  const stopWatching = network.onChange(() => {
    cancelStep()
    untried = []
    timeoutMs = FIRST_TIMEOUT_MS
    pauseMs = FIRST_PAUSE_MS
    cancelStep = clock.after(IDLE_MS, step)
  })

  return () => {
    isStopped = true
    stopWatching()
    cancelStep()
  }
}
