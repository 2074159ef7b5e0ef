import { createClock } from '#device/clock.js'

/** The phone's clock, on a time that moves only when told to. */
export function createManualClock () {
  let nowMs = 0
  const clock = createClock({ performance: { now: () => nowMs }, Date: { now: () => nowMs }, setTimeout () {}, clearTimeout () {} })

  /** Lets time pass with the thread frozen: whatever fell due fires once, at the end. */
  function stall (ms) {
    nowMs += ms
    clock.wake()
  }

  function pass (ms, stepMs = 250) {
    for (let leftMs = ms; leftMs > 0; leftMs -= stepMs) stall(Math.min(stepMs, leftMs))
  }

  return { ...clock, stall, pass }
}
