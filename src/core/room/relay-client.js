import { PROTOCOL } from '#core/link'
import { parseJson, read, replySchema } from './messages.js'

const FIRST_WAIT_MS = 500
const LONGEST_WAIT_MS = 30_000

// React Native's WebSocket can neither ping nor time out, so a dead one is found by JSON pings.
const BEAT_MS = 10_000
const DEAD_BEATS = 2

/**
 * A connection to the relay that comes back by itself, with backoff. Nothing is queued while it is down:
 * `onOpen` says afresh whatever matters. In a build with no relay it does nothing.
 */
export function createRelayClient ({ clock, config, random, webSocket }) {
  let handlers = null
  let socket = null
  let isOpen = false
  let waitMs = FIRST_WAIT_MS
  let stopTimer = () => {}

  function send (message) {
    if (isOpen) socket.send(JSON.stringify(message))
  }

  function hangUp () {
    stopTimer()
    socket?.close()
    socket = null
    isOpen = false
  }

  function retryLater () {
    hangUp()
    // The spread keeps every room from coming back in the same instant after a restart.
    stopTimer = clock.after(waitMs * (1 + random.bytes(1)[0] / 512), connect)
    waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS)
  }

  function lose () {
    retryLater()
    handlers.onDown?.()
  }

  function connect () {
    hangUp()
    if (!config.relayUrl) return
    let silentBeats = 0
    stopTimer = clock.every(BEAT_MS, () => ++silentBeats > DEAD_BEATS || !isOpen ? lose() : send({ type: 'ping' }))
    socket = webSocket.connect(config.relayUrl, {
      onClose: lose,
      onOpen () {
        isOpen = true
        handlers.onOpen()
      },
      onMessage (json) {
        silentBeats = 0
        const reply = read(replySchema, parseJson(json))
        if (reply?.type === 'joined') waitMs = FIRST_WAIT_MS
        if (reply) handlers.onReply(reply)
      }
    })
  }

  return {
    send,
    isOpen: () => isOpen,
    /** Sends `create_room` or `join_room`, which carry the protocol's version. */
    enter: (type, fields) => send({ type, protocol: PROTOCOL, ...fields }),
    /** Hands the connection to `{ onOpen, onReply, onDown }`, and makes one if there is none. */
    follow (next) {
      handlers = next
      if (isOpen) handlers.onOpen()
      else if (!socket) connect()
    },
    retryLater,
    reconnect: connect,
    close: hangUp
  }
}
