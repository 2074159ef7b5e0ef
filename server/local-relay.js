import { createEmitter } from '#core/utils'
import { DEFAULT_LIMITS } from './limits.js'
import { createRelay } from './relay.js'

/** The relay in this process, over event emitters. It runs in a browser too, and on any clock. */
export function createLocalRelay ({ clock, random }) {
  const relay = createRelay({ clock, random, limits: DEFAULT_LIMITS })

  /** `source` stands for the client's public address. Events come in order, and never from inside `send`. */
  function connect (source) {
    const messages = createEmitter()
    const closed = createEmitter()
    const soon = emit => value => { Promise.resolve().then(() => emit(value)) }
    const { receive, hangUp } = relay.accept(source, { send: soon(messages.emit), close: soon(closed.emit) })
    return { send: receive, close: hangUp, onMessage: messages.on, onClose: closed.on }
  }

  return { connect, close: relay.close }
}
