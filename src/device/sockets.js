import { createConnection } from './connection.js'

const REOPEN_MS = 200
const REOPEN_TRIES = 10

/** TCP between phones, on react-native-tcp-socket. Its errors are strings. */
export function createSockets (TcpSocket, { app, clock, network, os }) {
  const openServer = (port, onConnection) => new Promise((resolve, reject) => {
    const server = TcpSocket.createServer(socket => {
      onConnection(createConnection(socket, clock))
      clock.wake()
    })
    server.on('error', error => reject(new Error(String(error))))
    server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () => resolve(server))
  })

  // Closing a server twice throws on Android, outside JS.
  const closeServer = server => { if (server.listening) server.close() }

  async function listen (wantedPort, onConnection) {
    let server = await openServer(wantedPort, onConnection)
    const { port } = server.address()
    let isOpen = true

    async function reopen (triesLeft) {
      if (!isOpen || server.listening) return
      try {
        server = await openServer(port, onConnection)
        if (!isOpen) closeServer(server)
      } catch {
        if (triesLeft > 0) clock.after(REOPEN_MS, () => reopen(triesLeft - 1))
      }
    }

    // iOS takes a suspended app's listening socket away without a word. Accepted connections outlive their server.
    const stopWatching = app.onForeground(() => {
      if (os !== 'ios') return
      closeServer(server)
      reopen(REOPEN_TRIES)
    })

    return {
      port,
      close () {
        isOpen = false
        stopWatching()
        closeServer(server)
      }
    }
  }

  async function dial (host, port, timeoutMs) {
    // Android may send a dial over mobile data when the Wi-Fi has no internet. A hotspot's owner has no Wi-Fi to name.
    const route = os === 'android' && (await network.read()).kind === 'wifi' ? { interface: 'wifi' } : {}
    // iOS rounds its time-out down to seconds, so ours decides and the library's only clears up.
    const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000

    return new Promise((resolve, reject) => {
      let isLate = false
      const stopWaiting = clock.after(timeoutMs, () => {
        isLate = true
        reject(new Error('The connection timed out'))
      })
      const socket = TcpSocket.createConnection({ host, port, connectTimeout, ...route }, () => {
        stopWaiting()
        if (isLate) socket.destroy()
        else resolve(createConnection(socket, clock))
      })
      socket.on('error', error => {
        stopWaiting()
        reject(new Error(String(error)))
      })
    })
  }

  return { listen, dial }
}
