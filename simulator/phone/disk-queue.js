const CALL_MS = 0.5
const BYTES_PER_MS = 200000

/**
 * A native module's serial queue. A call takes effect when its time is up. If the app is killed first it is
 * lost, but for the call under way, whose `cut(fraction)` may leave a part behind.
 */
export function createDiskQueue ({ scheduler, process, random, disk }) {
  const waiting = []
  let freeAtMs = 0

  process.onExit(() => {
    try {
      waiting[0]?.cut?.(random.next())
    } catch {
      // Nobody is left to hear that the disk refused it.
    }
  })

  return (run, { byteCount = 0, cut, isChange = false } = {}) => new Promise((resolve, reject) => {
    waiting.push({ cut })
    freeAtMs = Math.max(freeAtMs, scheduler.nowMs()) + CALL_MS + byteCount / BYTES_PER_MS
    scheduler.at(freeAtMs, () => {
      if (!process.isAlive()) return
      waiting.shift()
      try {
        const result = run()
        process.post(() => resolve(result))
      } catch (error) {
        process.post(() => reject(error))
      }
      if (isChange) disk.changes.emit()
    })
  })
}
