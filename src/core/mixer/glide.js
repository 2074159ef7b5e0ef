// The audio thread may render a little more while a change is on its way to it.
const LEAD_SECONDS = 0.003
const RAMP_SECONDS = 0.01

export const GLIDE_MS = (LEAD_SECONDS + RAMP_SECONDS) * 1000

/**
 * Returns the function that moves an audio parameter without a click, ending exactly on the value asked for.
 * Ramps are only ever appended, one at a time, and the latest wish waits its turn: the library drops events
 * beyond 64, and cancelling a ramp under way makes it jump.
 */
export function createGlide ({ context, clock, param, value, isOver }) {
  let wanted = value
  let reached = value
  let busyUntilSeconds = 0
  let isWaiting = false

  function move () {
    if (isWaiting || wanted === reached || isOver()) return
    const startSeconds = context.currentTime + LEAD_SECONDS
    if (startSeconds < busyUntilSeconds) {
      isWaiting = true
      clock.after((busyUntilSeconds - startSeconds) * 1000 + 1, () => { isWaiting = false; move() })
      return
    }
    busyUntilSeconds = startSeconds + RAMP_SECONDS
    param.setValueAtTime(reached, startSeconds)
    param.linearRampToValueAtTime(wanted, busyUntilSeconds)
    reached = wanted
  }

  return next => {
    wanted = next
    move()
  }
}
