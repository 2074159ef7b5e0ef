import { createEmitter } from '#core/utils'

/** The lock screen. A second lock replaces the first one's end. */
export function createScreen (scheduler) {
  const changed = createEmitter()
  let isLocked = false
  let cancelUnlock

  function set (wanted) {
    cancelUnlock?.()
    if (isLocked === wanted) return
    isLocked = wanted
    changed.emit(isLocked)
  }

  /** With no `ms` it stays locked until `unlock()`. */
  function lock (ms) {
    set(true)
    if (ms !== undefined) cancelUnlock = scheduler.after(ms, () => set(false))
  }

  return { lock, unlock: () => set(false), isLocked: () => isLocked, onChange: changed.on }
}
