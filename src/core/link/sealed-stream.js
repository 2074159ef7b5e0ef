import { MAX_PLAIN_BYTES, createCipher } from './cipher.js'
import { createFrameReader, encodeRecord } from './frames.js'

// A record's first byte names its lane. Each lane is a stream of frames. The slow lane is cut into slices, and
// the fast lane's frames pass between them.
const FAST = '\x00'
const SLOW = '\x01'
const SLICE_BYTES = MAX_PLAIN_BYTES - 1

// With no JIT a slice takes about 5 ms to seal or open, so these keep a turn of the JS thread short.
const SLICES_PER_TURN = 2
const OPENED_BYTES_PER_TURN = SLICES_PER_TURN * SLICE_BYTES
// Enough to keep the socket busy through a hiccup of this thread, and little for a ping to wait behind.
const MAX_UNSENT_SLICES = 6
const MAX_UNOPENED_BYTES = 4 * 1024 * 1024

/** A payload beyond this is bulk: it delays the pings around it. */
export const BULK_BYTES = 16 * 1024

/** Seals frames and writes them. The socket's word that a slice has gone starts the next, so no timer is needed. */
export function createSealedWriter (connection, key, onBulk) {
  const cipher = createCipher(key)
  const waiting = []
  let unsentSlices = 0

  const writeRecord = (plain, onSent) => connection.write(encodeRecord(cipher.seal(plain)), onSent)

  function writeSlices () {
    for (let count = 0; count < SLICES_PER_TURN && waiting.length > 0 && unsentSlices < MAX_UNSENT_SLICES; count++) {
      const [next] = waiting
      const isBulk = next.frame.length > BULK_BYTES
      const slice = next.frame.slice(next.at, next.at += SLICE_BYTES)
      if (next.at >= next.frame.length) waiting.shift()
      if (isBulk) onBulk()
      unsentSlices++
      writeRecord(SLOW + slice, () => {
        unsentSlices--
        if (isBulk) onBulk()
        writeSlices()
      })
    }
  }

  return {
    /** A frame that `keepsOrder` never overtakes another. */
    write (frame, keepsOrder) {
      const mustWait = frame.length > SLICE_BYTES || (keepsOrder && waiting.length > 0)
      if (!mustWait) return writeRecord(FAST + frame)
      waiting.push({ frame, at: 0 })
      if (unsentSlices < SLICES_PER_TURN) writeSlices()
    },
    stop () { waiting.length = 0 }
  }
}

/**
 * Opens records in order, a few in each turn, and gives `onFrame(type, body, payload, arrivedAtMs)`. A frame's time
 * is when its last bytes reached this thread, however long they then waited to be opened.
 */
export function createSealedReader (clock, key, { maxBytes, onFrame, onBulk, onFault }) {
  const cipher = createCipher(key)
  const waiting = []
  let waitingBytes = 0
  let arrivedAtMs
  let cancelTurn = null
  let onEmpty = null

  function emit (type, body, payload) {
    if (payload.length > BULK_BYTES) onBulk()
    onFrame(type, body, payload, arrivedAtMs)
  }

  const createLane = () => createFrameReader({ maxBytes, onFrame: emit, onFault })
  const lanes = new Map([[FAST, createLane()], [SLOW, createLane()]])

  function openNext () {
    const record = waiting.shift()
    waitingBytes -= record.bytes.length
    arrivedAtMs = record.atMs
    const plain = cipher.open(record.bytes)
    const lane = lanes.get(plain?.[0])
    if (lane) lane.push(plain.slice(1))
    else onFault()
    if (lane?.awaitedPayloadBytes() > BULK_BYTES) onBulk()
    return record.bytes.length
  }

  function openSome () {
    cancelTurn?.()
    let openedBytes = 0
    while (waiting.length > 0 && openedBytes < OPENED_BYTES_PER_TURN) openedBytes += openNext()
    // A timer of 0 ms would fire in this same turn, when the socket wakes the clock.
    cancelTurn = waiting.length > 0 ? clock.after(1, openSome) : null
    if (waiting.length === 0) onEmpty?.()
  }

  return {
    add (bytes, atMs) {
      waiting.push({ bytes, atMs })
      waitingBytes += bytes.length
      if (waitingBytes > MAX_UNOPENED_BYTES) onFault()
    },
    openSome,
    /** Calls back once all that has arrived is opened. */
    drain (callback) {
      if (waiting.length === 0) callback()
      else onEmpty = callback
    },
    stop () {
      cancelTurn?.()
      waiting.length = 0
    }
  }
}
