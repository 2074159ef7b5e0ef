const FRAME_MS = 1000 / 60

/**
 * React Native's clocks and timers. Timers fire on display frames, and not at all while an Android screen is locked.
 * iOS times them by the date, so setting that back holds them up.
 */
export function createTimerStandIns ({ scheduler, process, systemClock, screen, random, os }) {
  const firstFrameMs = random.between(0, FRAME_MS)
  const pending = new Map()
  const overdue = []
  let lastId = 0

  const frameAfter = roomMs => firstFrameMs + (Math.floor((roomMs - firstFrameMs) / FRAME_MS + 1e-6) + 1) * FRAME_MS

  function fire (id) {
    const timer = pending.get(id)
    pending.delete(id)
    timer?.run()
  }

  function schedule (id, ms) {
    const dueMs = Math.max(scheduler.nowMs(), systemClock.roomMsAt(systemClock.uptimeMs() + ms))
    pending.get(id).cancel = scheduler.at(frameAfter(dueMs), () => onFrame(id))
  }

  function onFrame (id) {
    const earlyMs = pending.get(id)?.dueDateMs - systemClock.dateMs()
    if (os === 'ios' && earlyMs > FRAME_MS) schedule(id, earlyMs)
    else if (os === 'android' && screen.isLocked()) overdue.push(id)
    else process.post(() => fire(id))
  }

  function setTimeout (run, ms = 0) {
    const id = ++lastId
    pending.set(id, { run, dueDateMs: systemClock.dateMs() + ms })
    schedule(id, ms)
    return id
  }

  function clearTimeout (id) {
    pending.get(id)?.cancel()
    pending.delete(id)
  }

  process.onExit(screen.onChange(() => {
    for (const id of overdue.splice(0)) onFrame(id)
  }))

  return { setTimeout, clearTimeout, performance: { now: systemClock.uptimeMs }, Date: { now: systemClock.dateMs } }
}
