import { Events } from './events.js'

const SYSTEM_CONNECT_TIMEOUT_MS = 127000
const FIRST_ACCEPTED_ID = 2 ** 30

/**
 * react-native-tcp-socket with this project's patch, in base64 only. A test may set its `faults`:
 * `vpn` forbids Android to bind a dial to the Wi-Fi, and `nextAcceptedId` is 1000 in the library without the patch.
 */
export function createTcpSocketStandIn ({ scheduler, process, radio, air, os, isGranted }) {
  const isIos = os === 'ios'
  const ends = new Set()
  const listeners = new Set()
  const faults = { vpn: false, nextAcceptedId: FIRST_ACCEPTED_ID }
  const dials = { made: 0, waiting: 0, mostWaiting: 0 }
  // JavaScript numbers every socket from 0, and the native side numbers those that it accepts.
  const acceptedById = new Map()
  let nextId = 0

  /** The system resets a dead app's connections and frees its ports. */
  function dropAll (reset) {
    for (const end of [...ends]) reset(end)
    for (const listener of listeners) listener.close()
    listeners.clear()
  }

  process.onExit(() => dropAll(end => end.reset()))
  process.onExit(radio.onSocketsReclaimed(() => dropAll(end => end.abort())))

  class Socket extends Events {
    id = nextId++
    destroyed = false
    stopDialling = () => {}
    #end = null
    #encoding
    #isOver = false

    attach (end) {
      this.#end = end
      this.remoteAddress = end.remoteAddress
      ends.add(end)
      end.onData = bytes => process.deliver(() => {
        if (!this.#isOver) this.emit('data', this.#encoding === 'base64' ? btoa(bytes) : bytes)
      })
      end.onEnd = () => this.finish(isIos ? [] : [['end']])
      end.onReset = () => this.fail('Connection reset')
    }

    fail (text) {
      this.finish([['error', text]])
    }

    finish (events) {
      this.#end?.close({ flush: false })
      ends.delete(this.#end)
      if (acceptedById.get(this.id) === this) acceptedById.delete(this.id)
      process.deliver(() => {
        if (this.#isOver) return
        this.#isOver = true
        for (const [name, value] of events) this.emit(name, value)
        this.emit('close')
      })
    }

    setEncoding (encoding) {
      this.#encoding = encoding
    }

    setNoDelay (isOn = true) {
      if (this.#end) this.#end.hasNoDelay = isOn
    }

    write (text, encoding, onWritten) {
      if (!this.#end || this.destroyed) throw new Error('Socket is closed.')
      if (encoding !== 'base64') throw new Error('The stand-in for tcp-socket takes only base64')
      if (text !== '' || !isIos) this.#end.send(atob(text), onWritten && (() => process.post(onWritten)))
    }

    end () {
      this.#end?.close({ flush: isIos })
      this.finish([])
    }

    destroy () {
      this.stopDialling()
      if (!this.destroyed) this.finish([])
      this.destroyed = true
    }
  }

  function timeoutOf ({ connectTimeout }) {
    if (connectTimeout === undefined) return SYSTEM_CONNECT_TIMEOUT_MS
    return isIos ? Math.floor(connectTimeout / 1000) * 1000 : connectTimeout || SYSTEM_CONNECT_TIMEOUT_MS
  }

  function createConnection (options, onConnect) {
    const socket = new Socket()
    const namesWifi = options.interface === 'wifi'
    if (!process.isAlive()) return socket
    if (!radio.isUp() || !isGranted('localNetwork') || (namesWifi && radio.ownsHotspot())) {
      socket.fail('Network is unreachable')
      return socket
    }
    if (acceptedById.has(socket.id)) {
      // Both sockets hear the error, and each destroys itself.
      for (const each of [socket, acceptedById.get(socket.id)]) each.fail('connect() called twice with the same id.')
      return socket
    }
    if (namesWifi && faults.vpn) {
      socket.fail('Binding socket to network 100 failed: EPERM (Operation not permitted)')
      return socket
    }

    const goesByMobileData = !isIos && !namesWifi && !radio.ownsHotspot() && !radio.network().internet
    const giveUp = goesByMobileData
      ? null
      : air.dial(radio, options.host, options.port, end => {
        socket.stopDialling()
        if (!end) return socket.fail('Connection refused')
        if (socket.destroyed || !process.isAlive()) return end.reset()
        process.deliver(onConnect)
        socket.attach(end)
      })
    const stopWaiting = scheduler.after(timeoutOf(options), () => {
      socket.stopDialling()
      socket.fail('Connection timed out')
    })
    dials.made++
    dials.mostWaiting = Math.max(dials.mostWaiting, ++dials.waiting)
    socket.stopDialling = () => {
      socket.stopDialling = () => {}
      dials.waiting--
      stopWaiting()
      giveUp?.()
    }
    return socket
  }

  class Server extends Events {
    id = nextId++
    listening = false
    #listener = null

    listen ({ port }, onListening) {
      if (!process.isAlive()) return
      this.#listener = radio.listen(port, end => {
        // iOS lets a refused app accept connections; Android does not.
        if (!isIos && !isGranted('localNetwork')) return end.reset()
        const socket = new Socket()
        socket.id = faults.nextAcceptedId++
        acceptedById.set(socket.id, socket)
        process.deliver(() => this.emit('connection', socket))
        socket.attach(end)
      })
      if (!this.#listener) return process.deliver(() => this.emit('error', 'Address already in use'))
      listeners.add(this.#listener)
      process.deliver(() => {
        this.listening = true
        onListening()
      })
    }

    address () {
      return { port: this.#listener?.port }
    }

    close () {
      if (!this.listening && !isIos) {
        process.reportError(new Error('A server was closed twice, which can crash Android'))
      }
      this.listening = false
      this.#listener?.close()
      listeners.delete(this.#listener)
    }
  }

  const createServer = onConnection => new Server().on('connection', onConnection)

  return { createConnection, createServer, faults, dials }
}
