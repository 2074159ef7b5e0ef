import { createQueue } from '#core/utils'

const TICK_MS = 8
// A computer that falls further behind lets room time slip, so that a click is never left waiting.
const LONGEST_STEP_MS = 250

/** Runs room time along with the wall clock, `speed` times as fast. */
export function pace (scheduler, initialSpeed, onError) {
  let speed = initialSpeed
  let lastMs = performance.now()
  // A job given to `aside` may move room time itself, and the pace waits for it.
  const aside = createQueue()

  async function tick () {
    const stepMs = Math.min(LONGEST_STEP_MS, (performance.now() - lastMs) * speed)
    lastMs = performance.now()
    await aside(() => scheduler.runTo(scheduler.nowMs() + stepMs)).catch(onError)
    setTimeout(tick, TICK_MS)
  }

  tick()
  return { aside, setSpeed (wanted) { speed = wanted } }
}
