import { WebSocketServer } from 'ws'

const PING_MS = 20_000
const CLOSE_WAIT_MS = 1000
// A client that has left this much unread is not reading.
const MAX_UNSENT_BYTES = 1024 * 1024
const GOING_AWAY = 1001

/** Carries the relay's messages as text frames on an HTTP server. Returns the function that stops. */
export function serveWebSockets (server, { relay, clock, limits, sourceOf, log }) {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: limits.maxMessageBytes, closeTimeout: CLOSE_WAIT_MS })
  const unanswered = new WeakSet()

  function serve (socket, request) {
    const { receive, hangUp } = relay.accept(sourceOf(request), {
      send: json => socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(json),
      close: () => socket.close(GOING_AWAY)
    })
    socket.on('close', hangUp)
    // ws has already closed the socket with the reason: a broken or oversized frame.
    socket.on('error', hangUp)
    socket.on('pong', () => unanswered.delete(socket))
    socket.on('message', (data, isBinary) => {
      try {
        receive(isBinary ? '' : data.toString())
      } catch (error) {
        // The message of an error could quote a name or a code, so only its place is logged.
        log(`Dropped a client after a fault: ${error.name}\n${error.stack.split('\n').filter(line => /^ +at /.test(line)).join('\n')}`)
        hangUp()
      }
    })
  }

  server.on('upgrade', (request, stream, head) => sockets.handleUpgrade(request, stream, head, serve))

  const stopPinging = clock.every(PING_MS, () => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate()
      else socket.ping()
      unanswered.add(socket)
    }
  })

  return () => {
    stopPinging()
    sockets.close()
  }
}
