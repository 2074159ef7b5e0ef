const OVERDUE_MS = 50

/**
 * Time and timers. React Native's timers stop while an Android screen is locked, but audio and socket events
 * go on, so those adapters call `wake()` and every timer that is due still fires.
 */
export function createClock ({ performance, Date, setTimeout, clearTimeout }) {
  const timers = [] // soonest first
  let alarm = null
  let waking = false

  const nowMs = () => performance.now()

  function setAlarm () {
    const atMs = timers[0]?.atMs
    if (waking || atMs === undefined) return
    // An overdue alarm may never ring: iOS times it by the date, which can be set back.
    if (alarm && alarm.atMs <= Math.max(atMs, nowMs()) && nowMs() < alarm.atMs + OVERDUE_MS) return
    if (alarm) clearTimeout(alarm.id)
    const waitMs = Math.max(0, atMs - nowMs())
    alarm = { atMs: Math.max(atMs, nowMs()), id: setTimeout(() => { alarm = null; wake() }, Math.ceil(waitMs)) }
  }

  function wake () {
    if (waking) return
    waking = true
    try {
      const dueMs = nowMs()
      // A timer set during this pass waits for the next, or one that renews itself at 0 ms would never yield.
      const due = timers[0]?.atMs <= dueMs ? timers.filter(timer => timer.atMs <= dueMs) : []
      for (const timer of due) if (remove(timer)) timer.run()
    } finally {
      waking = false
      setAlarm()
    }
  }

  function remove (timer) {
    const index = timers.indexOf(timer)
    return index >= 0 && timers.splice(index, 1)
  }

  /** Returns the function that cancels. */
  function after (ms, run) {
    const timer = { atMs: nowMs() + Math.max(0, ms), run }
    let index = timers.length
    while (index > 0 && timers[index - 1].atMs > timer.atMs) index--
    timers.splice(index, 0, timer)
    setAlarm()
    return () => { remove(timer) }
  }

  /** Returns the function that cancels. */
  function every (ms, run) {
    let cancel
    const arm = () => { cancel = after(ms, () => { arm(); run() }) }
    arm()
    return () => cancel()
  }

  return { nowMs, dateMs: () => Date.now(), after, every, wake }
}
