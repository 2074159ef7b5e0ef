import { HEARTBEAT, createFrameReader, encodeFrame } from './frames.js'

// Silence is counted in beats, not in time: however long this thread freezes, only one beat passes.
const BEAT_MS = 1000
const QUIET_BEATS = 3
const DEAD_BEATS = 15
const HANDSHAKE_BEATS = 5

const STRANGER_FRAME_BYTES = 64 * 1024
const PEER_FRAME_BYTES = 1024 * 1024
const BULK_BYTES = 16 * 1024

/**
 * Messages over one TCP connection. A channel starts as a stranger's, with small frames and a few seconds
 * to live, until it is trusted. Any bytes count as a sign of life, so a long chunk is never taken for silence.
 */
export function createChannel (connection, clock) {
  let handlers = {}
  let isTrusted = false
  let isOpen = true
  let beats = 0
  let silentBeats = 0
  let heardAtMs = clock.nowMs()
  let settle
  const settled = new Promise(resolve => { settle = resolve })

  const isQuiet = () => silentBeats > QUIET_BEATS

  const reader = createFrameReader({
    maxBytes: () => isTrusted ? PEER_FRAME_BYTES : STRANGER_FRAME_BYTES,
    onFault: () => refuse('bad_message'),
    onFrame (type, body, payload) {
      if (payload.length > BULK_BYTES) handlers.onBulk?.(heardAtMs)
      if (isOpen) handlers.onMessage?.(type, body, payload, heardAtMs)
    }
  })

  const stopBeating = clock.every(BEAT_MS, () => {
    if (!isTrusted) {
      if (++beats > HANDSHAKE_BEATS) close()
      return
    }
    if (++silentBeats > DEAD_BEATS) return close()
    connection.write(HEARTBEAT)
    if (silentBeats === QUIET_BEATS + 1) handlers.onQuietChange?.()
  })

  connection.onClose(close)
  connection.onData(bytes => {
    if (!isOpen) return
    const wasQuiet = isQuiet()
    heardAtMs = clock.nowMs()
    silentBeats = 0
    if (wasQuiet) handlers.onQuietChange?.()
    reader.push(bytes)
    if (reader.awaitedPayloadBytes() > BULK_BYTES) handlers.onBulk?.(heardAtMs)
  })

  function send (type, body, payload) {
    if (!isOpen) return false
    if (payload?.length > BULK_BYTES) handlers.onBulk?.(clock.nowMs())
    connection.write(encodeFrame(type, body, payload))
    return true
  }

  function close () {
    if (!isOpen) return
    isOpen = false
    stopBeating()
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
    isQuiet,
    heardAtMs: () => heardAtMs,
    /** Replaces all of `onMessage(type, body, payload, receivedAtMs)`, `onQuietChange`, `onBulk(atMs)` and `onClose`. */
    handle (next) { handlers = next },
    trust () {
      isTrusted = true
      settle()
    }
  }
}
