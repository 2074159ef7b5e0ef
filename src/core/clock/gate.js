export const MAX_RTT_MS = 50
// One bad patch of Wi-Fi does not undo a good fit, and must not drop a player from the take that starts just then.
const SLOW_ROUNDS_TO_CLOSE = 10

/** Returns the function that takes each round's best round trip, and tells whether this phone may record. */
export function createGate () {
  let slowRounds = Infinity
  return bestRttMs => {
    slowRounds = bestRttMs > MAX_RTT_MS ? slowRounds + 1 : 0
    return slowRounds < SLOW_ROUNDS_TO_CLOSE ? 'ok' : 'slow'
  }
}
