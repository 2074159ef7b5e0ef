import { HEARTBEAT, createFrameReader, encodeFrame } from './frames.js'
import { createSealedReader, createSealedWriter } from './sealed-stream.js'

// Silence is counted in beats, not in time: however long this thread freezes, only one beat passes.
const BEAT_MS = 1000
const QUIET_BEATS = 3
const DEAD_BEATS = 15
const HANDSHAKE_BEATS = 5

const STRANGER_FRAME_BYTES = 64 * 1024
const PEER_FRAME_BYTES = 1024 * 1024

/**
 * Messages over one TCP connection. A channel starts as a stranger's: in clear, with small frames and a few seconds
 * to live. The handshake secures it, and the room then trusts it. Any bytes count as a sign of life, so a long chunk
 * is never taken for silence.
 */
export function createChannel (connection, clock) {
  let handlers = {}
  let sealedWriter = null
  let sealedReader = null
  let isTrusted = false
  let isOpen = true
  let beats = 0
  let silentBeats = 0
  let heardAtMs = clock.nowMs()
  let settle
  const settled = new Promise(resolve => { settle = resolve })

  const isQuiet = () => silentBeats > QUIET_BEATS
  const onFault = () => refuse('bad_message')
  const onBulk = () => handlers.onBulk?.(clock.nowMs())

  function deliver (type, body, payload, receivedAtMs) {
    if (isOpen) handlers.onMessage?.(type, body, payload, receivedAtMs)
  }

  const reader = createFrameReader({
    maxBytes: () => STRANGER_FRAME_BYTES,
    onFault,
    onFrame: (type, body, payload) => sealedReader ? onFault() : deliver(type, body, payload, heardAtMs),
    onRecord: bytes => sealedReader && isOpen ? sealedReader.add(bytes, heardAtMs) : onFault()
  })

  const stopBeating = clock.every(BEAT_MS, () => {
    if (!isTrusted) {
      if (++beats > HANDSHAKE_BEATS) close()
      return
    }
    if (++silentBeats > DEAD_BEATS) return close()
    sealedWriter.write(HEARTBEAT)
    if (silentBeats === QUIET_BEATS + 1) handlers.onQuietChange?.()
  })

  connection.onClose(() => sealedReader ? sealedReader.drain(close) : close())
  connection.onData(bytes => {
    if (!isOpen) return
    const wasQuiet = isQuiet()
    heardAtMs = clock.nowMs()
    silentBeats = 0
    if (wasQuiet) handlers.onQuietChange?.()
    reader.push(bytes)
    sealedReader?.openSome()
  })

  /** Messages with a payload keep their order, as do those sent with `keepsOrder`. Others may overtake them. */
  function send (type, body, payload, keepsOrder = Boolean(payload)) {
    if (!isOpen) return false
    const frame = encodeFrame(type, body, payload)
    if (sealedWriter) sealedWriter.write(frame, keepsOrder)
    else connection.write(frame)
    return true
  }

  function close () {
    if (!isOpen) return
    isOpen = false
    stopBeating()
    sealedWriter?.stop()
    sealedReader?.stop()
    connection.close()
    settle()
    handlers.onClose?.()
  }

  /** Says why, then hangs up. */
  function refuse (code, details) {
    send('error', { code, ...details })
    close()
  }

  return {
    remoteAddress: connection.remoteAddress,
    /** Resolves when the handshake is over, either way. */
    settled,
    send,
    close,
    refuse,
    isOpen: () => isOpen,
    isSecure: () => sealedWriter !== null,
    isQuiet,
    heardAtMs: () => heardAtMs,
    /**
     * Replaces all of `onMessage(type, body, payload, receivedAtMs)`, `onQuietChange`, `onBulk(atMs)` and `onClose`.
     */
    handle (next) { handlers = next },
    /** From now on everything is sealed both ways, and a frame in clear ends the channel. */
    secure ({ sendKey, receiveKey }) {
      const maxBytes = () => isTrusted ? PEER_FRAME_BYTES : STRANGER_FRAME_BYTES
      sealedWriter = createSealedWriter(connection, sendKey, onBulk)
      sealedReader = createSealedReader(clock, receiveKey, { maxBytes, onFrame: deliver, onBulk, onFault })
    },
    trust () {
      if (!sealedWriter) throw new Error('Only a secure channel can be trusted')
      isTrusted = true
      settle()
    }
  }
}
