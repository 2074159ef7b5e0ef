import { createEmitter } from '#core/utils'
import { DEFAULT_LIMITS } from './limits.js'
import { createRelay } from './relay.js'

/** The relay in this process, over event emitters. It runs in a browser too, and on any clock. */
export function createLocalRelay ({ clock, random }) {
  const relay = createRelay({ clock, random, limits: DEFAULT_LIMITS })

  /**
   * `source` stands for the client's public address. The events 'message' and 'close' come in order, and never from
   * inside `send`.
   */
  function connect (source) {
    const events = { message: createEmitter(), close: createEmitter() }
    const soon = emit => value => {
      Promise.resolve().then(() => emit(value))
    }
    const { receive, hangUp } = relay.accept(source, {
      send: soon(events.message.emit),
      close: soon(events.close.emit)
    })
    return { send: receive, close: hangUp, on: (event, listener) => events[event].on(listener) }
  }

  return { connect, close: relay.close }
}
