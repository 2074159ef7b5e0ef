export const PINGS_PER_ROUND = 10
// No two crystals part faster than this, and no timestamp is coarser than this.
const MAX_DRIFT = 0.0003
const SLACK_MS = 1
const LONGEST_ROUND_MS = 10000

/** t0 member send, t1 host receive, t2 host send, t3 member receive. The offset is host time less member time. */
export const measurePing = ({ t0, t1, t2, t3 }) => ({ offsetMs: (t1 - t0 + (t2 - t3)) / 2, rttMs: t3 - t0 - (t2 - t1) })

/**
 * Gathers pings in rounds of ten. `onRound(round, best)` gets the fastest trip each way, for the fit, and the
 * measurement with the lowest round trip. `onJump(round)` says that a clock slept or started anew, with the one ping
 * that showed it.
 */
export function createRounds ({ onRound, onJump }) {
  let count = 0
  let round, best
  let bounds = null

  /**
   * Nothing arrives before it is sent, so each ping bounds the offset. One that breaks the bounds saw another clock.
   */
  function hasJumped (t3, upMs, downMs) {
    const driftMs = bounds ? (t3 - bounds.atMs) * MAX_DRIFT : 0
    const lowMs = bounds ? bounds.lowMs - driftMs : -Infinity
    const highMs = bounds ? bounds.highMs + driftMs : Infinity
    const jumped = upMs < lowMs - SLACK_MS || -downMs > highMs + SLACK_MS
    bounds = jumped
      ? { atMs: t3, lowMs: -downMs, highMs: upMs }
      : { atMs: t3, lowMs: Math.max(lowMs, -downMs), highMs: Math.min(highMs, upMs) }
    return jumped
  }

  function add (ping) {
    const { t0, t1, t2, t3 } = ping
    const upMs = t1 - t0
    const downMs = t3 - t2
    const measured = measurePing(ping)
    if (hasJumped(t3, upMs, downMs)) {
      count = 0
      return onJump([t0, upMs, t3, downMs])
    }

    // A round's two trips must lie on the same side of a silence.
    if (count > 0 && t3 - round[0] > LONGEST_ROUND_MS) count = 0
    if (count++ === 0) {
      round = [t0, upMs, t3, downMs]
      best = measured
    }
    if (upMs < round[1]) round.splice(0, 2, t0, upMs)
    if (downMs < round[3]) round.splice(2, 2, t3, downMs)
    if (measured.rttMs < best.rttMs) best = measured
    if (count < PINGS_PER_ROUND) return
    count = 0
    onRound(round, best)
  }

  return { add }
}
