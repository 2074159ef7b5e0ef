const OPEN = 1

/** Text frames to the relay. `onClose` comes once, also for a socket that never opened, and never after `close()`. */
export function createWebSocket (WebSocket, { clock }) {
  function connect (url, { onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url)
    let isOver = false

    const handOn = listener => event => {
      if (!isOver) listener(event)
      clock.wake()
    }

    const handOnOpen = handOn(() => onOpen())
    // Android ignores a close() while it is still connecting.
    socket.onopen = () => isOver ? socket.close() : handOnOpen()
    socket.onmessage = handOn(({ data }) => { if (typeof data === 'string') onMessage(data) })
    socket.onerror = socket.onclose = handOn(() => {
      isOver = true
      onClose()
    })

    return {
      send (text) {
        if (socket.readyState === OPEN) socket.send(text)
      },
      close () {
        isOver = true
        socket.close()
      }
    }
  }

  return { connect }
}
