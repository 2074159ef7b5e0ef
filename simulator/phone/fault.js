/** A fault that can be armed for a time or a number of calls, and outlives the app's launches. */
export function createFault (scheduler, message) {
  const armed = new Set()

  /**
   * With neither `ms` nor `count` it lasts until the returned function is called.
   * @param {{ ms?: number, count?: number, matching?: string | RegExp }} [options] `matching` is part of a path or key
   */
  function arm ({ ms = Infinity, count = Infinity, matching = '' } = {}) {
    const entry = { untilMs: scheduler.nowMs() + ms, count, matching }
    armed.add(entry)
    return () => { armed.delete(entry) }
  }

  const matches = (name, matching) => typeof matching === 'string' ? name.includes(matching) : matching.test(name)

  /** Throws if the fault is armed for this path or key. */
  function strike (name = '') {
    for (const entry of armed) {
      if (entry.count <= 0 || scheduler.nowMs() >= entry.untilMs) {
        armed.delete(entry)
      } else if (matches(name, entry.matching)) {
        entry.count--
        throw new Error(message)
      }
    }
  }

  return { arm, strike }
}
