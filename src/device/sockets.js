import { createConnection } from './connection.js'

const REOPEN_MS = 200
const REOPEN_TRIES = 10

// Under a VPN, Android forbids binding a socket to the Wi-Fi. Most VPNs still let an unbound one reach the subnet.
const CANNOT_BIND = /Binding socket to network|Interface wifi unreachable/

/** TCP between phones, on react-native-tcp-socket. Its errors are strings. */
export function createSockets (TcpSocket, { app, clock, crashReports, network, os }) {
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
      } catch (error) {
        if (triesLeft > 0) clock.after(REOPEN_MS, () => reopen(triesLeft - 1))
        else crashReports.report(error)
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

  function dial (host, port, timeoutMs) {
    // iOS rounds its time-out down to seconds, so ours decides and the library's is a backstop.
    const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000

    return new Promise((resolve, reject) => {
      let socket
      let isLate = false
      const stopWaiting = clock.after(timeoutMs, () => {
        isLate = true
        socket.destroy()
        reject(new Error('The connection timed out'))
      })

      function connect (route) {
        socket = TcpSocket.createConnection({ host, port, connectTimeout, ...route }, () => {
          stopWaiting()
          if (!isLate) resolve(createConnection(socket, clock))
          clock.wake()
        })
        socket.on('error', error => {
          if (isLate) return
          if (route.interface && CANNOT_BIND.test(error)) return connect({})
          stopWaiting()
          reject(new Error(String(error)))
          clock.wake()
        })
      }

      // Android may send a dial over mobile data when the Wi-Fi has no internet.
      // A hotspot's owner has no Wi-Fi to name.
      connect(os === 'android' && network.latest().kind === 'wifi' ? { interface: 'wifi' } : {})
    })
  }

  return { listen, dial }
}
