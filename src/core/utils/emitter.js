/** One kind of event. `on` returns the function that unsubscribes. */
export function createEmitter () {
  let listeners = []
  return {
    on (listener) {
      listeners = [...listeners, listener]
      return () => { listeners = listeners.filter(other => other !== listener) }
    },
    emit (...values) {
      for (const listener of listeners) listener(...values)
    }
  }
}
