import { createEmitter } from '#core/utils'

const MEAN_DELAY_MS = 3
const STALL_RATE = 0.02
const LONGEST_STALL_MS = 120

/** One launch of the app: its JS thread, which takes native events in order, and its end. */
export function createProcess ({ scheduler, random, reportError, getSlowMs = () => 0, onTurn }) {
  const exited = createEmitter()
  const queue = []
  let isAlive = true
  let isSuspended = false
  let turnsOwed = 0
  let lastTurnMs = 0
  let frozenUntilMs = 0

  function takeTurn () {
    if (!isAlive) return
    if (isSuspended) {
      turnsOwed++
    } else if (scheduler.nowMs() < frozenUntilMs) {
      scheduler.at(frozenUntilMs, takeTurn)
    } else {
      onTurn?.()
      try {
        queue.shift()()
      } catch (error) {
        reportError(error)
      }
    }
  }

  /** Runs `run` on the JS thread after `ms`, behind whatever is already waiting there. */
  function post (run, ms = 0) {
    if (!isAlive) return
    queue.push(run)
    lastTurnMs = Math.max(lastTurnMs, scheduler.nowMs() + ms)
    scheduler.at(lastTurnMs, takeTurn)
  }

  /** An audio or socket event, with the delay of a JS thread that also draws screens. */
  function deliver (run) {
    const stallMs = random.next() < STALL_RATE ? random.between(0, LONGEST_STALL_MS) : 0
    post(run, random.exponential(MEAN_DELAY_MS) + stallMs + getSlowMs())
  }

  /** What a native method promises. Room time waits for real work, and a killed app hears nothing. */
  const answer = (outcome, afterMs = 0) => new Promise(resolve => {
    const pass = () => post(() => resolve(outcome))
    if (outcome instanceof Promise) scheduler.hold(outcome, afterMs).then(pass, pass)
    else scheduler.after(afterMs, pass)
  })

  function setSuspended (wanted) {
    isSuspended = wanted
    if (!wanted) for (; turnsOwed > 0; turnsOwed--) scheduler.after(0, takeTurn)
  }

  function exit () {
    isAlive = false
    queue.length = 0
    exited.emit()
  }

  return {
    post,
    deliver,
    answer,
    exit,
    reportError,
    setSuspended,
    onExit: exited.on,
    isAlive: () => isAlive,
    isSuspended: () => isSuspended,
    isResponsive: () => isAlive && !isSuspended && scheduler.nowMs() >= frozenUntilMs,
    stall (ms) { frozenUntilMs = Math.max(frozenUntilMs, scheduler.nowMs() + ms) }
  }
}
