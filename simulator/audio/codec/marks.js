// Marks say which phone captured a sound and when, in room time. They ride in the samples and then in the blank
// encoder's packets, so a checker can identify and place stored audio without decoding it or asking the app.
import { framesToMs } from '#core/utils'

const MARK_EVERY_FRAMES = 256
// The top bytes of two floats near 1e-32, which is silence to any meter. The bits below them carry the mark.
const SECONDS_TAG = 0x0a
const MICROSECONDS_TAG = 0x0b
const VALUE_MASK = 2 ** 20 - 1
const PACKET_TAG = 0x4d41524b

/** @typedef {{ phone: number, roomMs: number, frame: number }} Mark `frame` counts from the start of its packet. */

const bitsOf = samples => new Uint32Array(samples.buffer, samples.byteOffset, samples.length)

/** Writes marks over a few of the samples that `phone` captured from this room time on. */
export function markSamples (samples, phone, fromMs) {
  const bits = bitsOf(samples)
  for (let frame = 0; frame + 1 < bits.length; frame += MARK_EVERY_FRAMES) {
    const microseconds = Math.round((fromMs + framesToMs(frame)) * 1000)
    bits[frame] = SECONDS_TAG << 24 | phone << 20 | Math.floor(microseconds / 1e6)
    bits[frame + 1] = MICROSECONDS_TAG << 24 | microseconds % 1e6
  }
}

/** The first mark among these frames, with `frame` counted from the first of the samples, or null. */
export function findMark (samples, fromFrame, toFrame) {
  const bits = bitsOf(samples)
  for (let frame = fromFrame; frame < toFrame; frame++) {
    if (bits[frame] >>> 24 !== SECONDS_TAG || bits[frame + 1] >>> 24 !== MICROSECONDS_TAG) continue
    const roomMs = (bits[frame] & VALUE_MASK) * 1000 + (bits[frame + 1] & VALUE_MASK) / 1000
    return { phone: bits[frame] >>> 20 & 15, roomMs, frame }
  }
  return null
}

export function writePacketMark (view, at, { phone, roomMs, frame }) {
  view.setUint32(at, PACKET_TAG)
  view.setUint8(at + 4, phone)
  view.setUint16(at + 5, frame)
  view.setFloat64(at + 7, roomMs)
}

export function readPacketMark (view, at) {
  if (view.getUint32(at) !== PACKET_TAG) return null
  return { phone: view.getUint8(at + 4), frame: view.getUint16(at + 5), roomMs: view.getFloat64(at + 7) }
}
