import { WebSocketServer } from 'ws'

const PING_MS = 20_000
const CLOSE_WAIT_MS = 1000
// A client that has left this much unread is not reading.
const MAX_UNSENT_BYTES = 1024 * 1024
const GOING_AWAY = 1001
const INTERNAL_ERROR = 1011

/** Each socket has its own timer: pinging ten thousand at once would hold up every join for a quarter of a second. */
function dropWhenDead (socket, clock) {
  let hasAnswered = true
  socket.on('pong', () => { hasAnswered = true })
  socket.on('close', clock.every(PING_MS, () => {
    if (hasAnswered) socket.ping()
    else socket.terminate()
    hasAnswered = false
  }))
}

/** Carries the relay's messages as text frames on an HTTP server. Returns the function that stops. */
export function serveWebSockets (server, { relay, clock, limits, sourceOf, log }) {
  const sockets = new WebSocketServer({
    noServer: true, maxPayload: limits.maxMessageBytes, closeTimeout: CLOSE_WAIT_MS
  })

  /** A fault costs one client its socket, never the others their relay. */
  const guarded = (socket, handle) => (...values) => {
    try {
      handle(...values)
    } catch (error) {
      // The message of an error could quote a name or a code, so only its place is logged.
      const places = error.stack.split('\n').filter(line => /^ +at /.test(line))
      log([`Dropped a client after a fault: ${error.name}`, ...places].join('\n'))
      socket.close(INTERNAL_ERROR)
    }
  }

  function serve (socket, request) {
    const { receive, hangUp } = relay.accept(sourceOf(request), {
      send: json => socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(json),
      close: () => socket.close(GOING_AWAY)
    })
    for (const event of ['close', 'error']) socket.on(event, guarded(socket, hangUp))
    socket.on('message', guarded(socket, (data, isBinary) => receive(isBinary ? '' : data.toString())))
    dropWhenDead(socket, clock)
  }

  server.on('upgrade', (request, stream, head) => sockets.handleUpgrade(request, stream, head, socket => {
    // ws has already closed the socket with the reason, a broken or oversized frame, and throws if nothing listens.
    socket.on('error', () => {})
    guarded(socket, serve)(socket, request)
  }))
  return () => sockets.close()
}
