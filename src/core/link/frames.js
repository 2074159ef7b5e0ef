import { toAsciiJson } from '#core/utils'

// A frame is a mark, two 3-byte lengths, a JSON message and a raw payload. All of it is sliced and joined as
// byte strings, so a payload costs no JS work per byte. A record is a frame with no message and a sealed payload.

const MARK = '\xb5'
const HEAD_BYTES = 7

/** An empty frame, which only says that the sender is there. */
export const HEARTBEAT = MARK + '\0'.repeat(HEAD_BYTES - 1)

const writeLength = length => String.fromCharCode(length >> 16, (length >> 8) & 255, length & 255)
const readLength = (bytes, at) => bytes.charCodeAt(at) << 16 | bytes.charCodeAt(at + 1) << 8 | bytes.charCodeAt(at + 2)

const join = (json, payload) => MARK + writeLength(json.length) + writeLength(payload.length) + json + payload

export const encodeFrame = (type, body, payload = '') => join(toAsciiJson([type, body]), payload)
export const encodeRecord = sealed => join('', sealed)

function parseMessage (json) {
  try {
    const message = JSON.parse(json)
    return Array.isArray(message) && typeof message[0] === 'string' ? message : null
  } catch {
    return null
  }
}

/**
 * Turns a stream, cut anywhere, back into frames. After `onFault` it ignores the rest.
 * `maxBytes()` bounds a frame, and is asked before any of that frame is held.
 */
export function createFrameReader ({ maxBytes, onFrame, onRecord, onFault }) {
  let held = []
  let heldBytes = 0
  let neededBytes = HEAD_BYTES
  let payloadBytes = 0
  let isBroken = false

  function fail () {
    isBroken = true
    onFault()
  }

  /** Hands on every whole frame, and returns where the unfinished one begins. */
  function readFrames (bytes) {
    let at = 0
    while (bytes.length - at >= HEAD_BYTES) {
      const jsonBytes = readLength(bytes, at + 1)
      payloadBytes = readLength(bytes, at + 4)
      neededBytes = HEAD_BYTES + jsonBytes + payloadBytes
      if (bytes[at] !== MARK || neededBytes > maxBytes()) return fail()
      if (bytes.length - at < neededBytes) return at

      if (jsonBytes === 0 && payloadBytes > 0 && onRecord) {
        onRecord(bytes.slice(at + HEAD_BYTES, at + neededBytes))
      } else if (neededBytes > HEAD_BYTES) {
        const payloadAt = at + HEAD_BYTES + jsonBytes
        const message = parseMessage(bytes.slice(at + HEAD_BYTES, payloadAt))
        if (!message) return fail()
        onFrame(message[0], message[1], bytes.slice(payloadAt, payloadAt + payloadBytes))
      }
      at += neededBytes
    }
    neededBytes = HEAD_BYTES
    payloadBytes = 0
    return at
  }

  function push (bytes) {
    if (isBroken) return
    heldBytes += bytes.length
    if (heldBytes < neededBytes) {
      held.push(bytes)
      return
    }
    const whole = held.length === 0 ? bytes : [...held, bytes].join('')
    const restAt = readFrames(whole)
    held = restAt < whole.length ? [whole.slice(restAt)] : []
    heldBytes = held[0]?.length ?? 0
  }

  return { push, awaitedPayloadBytes: () => payloadBytes }
}
