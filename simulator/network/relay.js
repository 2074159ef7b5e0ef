import { createLocalRelay } from '#server/local-relay.js'
import { createRandomSource } from '#device/random.js'
import { createCryptoStandIn } from '../stand-ins/crypto.js'

/** The in-process relay, on room time. Starting it again gives a new one, which has forgotten every room. */
function startLocalRelay ({ scheduler, random, startDateMs }) {
  function every (ms, run) {
    let cancel
    const arm = () => { cancel = scheduler.after(ms, () => { arm(); run() }) }
    arm()
    return () => cancel()
  }

  const relay = createLocalRelay({
    clock: { nowMs: scheduler.nowMs, dateMs: () => startDateMs + scheduler.nowMs(), after: scheduler.after, every },
    random: createRandomSource(createCryptoStandIn(random))
  })

  function connect (url, source, { onOpen, onMessage, onClose }) {
    const socket = relay.connect(source)
    onOpen()
    socket.on('message', onMessage)
    socket.on('close', onClose)
    return socket
  }

  return { connect, close: relay.close }
}

/** A relay that really runs somewhere, reached with this WebSocket class. */
function reachRealRelay (WebSocket) {
  function connect (url, source, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url)
    socket.onopen = onOpen
    socket.onmessage = ({ data }) => onMessage(data)
    socket.onerror = socket.onclose = onClose
    return { send: text => socket.send(text), close: () => socket.close() }
  }

  return { connect, close () {} }
}

/** The far end of the phones' WebSockets, which can be stopped and started. */
export function createRelay (options) {
  const open = new Set()
  let running = null

  function connect (url, source, listeners) {
    let socket = null
    const drop = () => {
      if (!open.delete(drop)) return
      socket?.close()
      listeners.onClose()
    }
    open.add(drop)
    const onMessage = text => open.has(drop) && listeners.onMessage(text)
    if (running) socket = running.connect(url, source, { ...listeners, onMessage, onClose: drop })
    else drop()
    return { send: text => open.has(drop) && socket.send(text), close: drop }
  }

  /** As a crash does: the sockets close with no last word. */
  function stop () {
    const stopped = running
    running = null
    for (const drop of [...open]) drop()
    stopped?.close()
  }

  function start () {
    running ??= options.WebSocket ? reachRealRelay(options.WebSocket) : startLocalRelay(options)
  }

  return { connect, start, stop }
}
