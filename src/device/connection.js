import { createEmitter } from '#core/utils'

const LINGER_MS = 2000

/** One connected socket of react-native-tcp-socket, carrying byte strings. A peer that dies may give no event. */
export function createConnection (socket, clock) {
  const data = createEmitter()
  const closed = createEmitter()
  let state = 'open'
  let unwritten = 0
  let stopLingering

  function finish () {
    if (state === 'closed') return
    state = 'closed'
    stopLingering?.()
    closed.emit()
    clock.wake()
  }

  // Our own close is reported here too, since Android sends no event for a socket that is already broken.
  function destroy () {
    if (state === 'closed') return
    socket.destroy()
    finish()
  }

  /** `onSent` is called when the system has taken the bytes, and never if they are dropped. */
  function write (bytes, onSent) {
    // iOS never confirms an empty write.
    if (state !== 'open' || bytes === '' || socket.destroyed) return
    unwritten++
    socket.write(btoa(bytes), 'base64', () => {
      unwritten--
      onSent?.()
      if (unwritten === 0 && state === 'closing') destroy()
      clock.wake()
    })
  }

  /** The library drops queued writes when it closes, so they are waited for. */
  function close () {
    if (state !== 'open') return
    state = 'closing'
    stopLingering = clock.after(unwritten > 0 ? LINGER_MS : 0, destroy)
  }

  socket.setNoDelay(true)
  socket.setEncoding('base64')
  socket.on('data', text => {
    if (state === 'open') data.emit(atob(text))
    clock.wake()
  })
  for (const event of ['end', 'error', 'close']) socket.on(event, finish)

  return { remoteAddress: socket.remoteAddress, write, close, onData: data.on, onClose: closed.on }
}
