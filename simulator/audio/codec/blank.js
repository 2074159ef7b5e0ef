import { PACKET_FRAMES, PRIMING_FRAMES, packetsFor } from '#core/takes/adts.js'
import { SAMPLE_RATE } from '#core/utils'
import { HEADER_BYTES } from './adts.js'
import { findMark, readPacketMark, writePacketMark } from './marks.js'

/** A mono channel with no bands in it, then the end of the packet. */
const SILENCE = [0x00, 0xc8, 0x00, 0x07]
const PADDING_AT = 3

/** Silence, brought up to the bit rate by a data element, which decoders skip. */
function makeSilentPacket (bitRate) {
  const packet = new Uint8Array(Math.round(bitRate / 8 * PACKET_FRAMES / SAMPLE_RATE))
  const paddingBytes = packet.length - SILENCE.length - PADDING_AT
  packet.set([0x81, 255, paddingBytes - 255])
  packet.set(SILENCE, packet.length - SILENCE.length)
  return packet
}

/**
 * Gives as many packets as the real mono encoder, of the same size and at the same moments, at little cost.
 * A packet whose samples held a mark carries it in its padding.
 */
export function openBlankEncoder (channelCount, bitRate) {
  const silentPacket = makeSilentPacket(bitRate)
  const marks = new Map() // by packet number
  let frames = 0
  let packetsGiven = 0

  function noteMarks (samples) {
    for (let from = 0; from < samples.length;) {
      const number = Math.floor((frames + from + PRIMING_FRAMES) / PACKET_FRAMES)
      const packetStart = number * PACKET_FRAMES - PRIMING_FRAMES - frames
      const to = Math.min(samples.length, packetStart + PACKET_FRAMES)
      const mark = !marks.has(number) && findMark(samples, from, to)
      if (mark) marks.set(number, { ...mark, frame: mark.frame - packetStart })
      from = to
    }
  }

  function makePacket (number) {
    if (!marks.has(number)) return silentPacket
    const packet = silentPacket.slice()
    writePacketMark(new DataView(packet.buffer), PADDING_AT, marks.get(number))
    marks.delete(number)
    return packet
  }

  async function giveUpTo (total) {
    const packets = []
    while (packetsGiven < total) packets.push(makePacket(packetsGiven++))
    return packets
  }

  return {
    encode (planar) {
      noteMarks(planar)
      frames += planar.length
      return giveUpTo(Math.max(0, Math.floor(frames / PACKET_FRAMES) - 1))
    },
    close: () => giveUpTo(frames > 0 ? packetsFor(frames) : 0)
  }
}

/** The marks in a stream of this encoder's, each with its `packet` number. Torn and zeroed packets give none. */
export function readMarks (stream) {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length)
  const marks = []
  for (let at = 0; at + HEADER_BYTES <= stream.length;) {
    const length = view.getUint32(at + 2) >>> 5 & 0x1fff
    const isWhole = view.getUint16(at) === 0xfff1 && length > 0 && stream[at + length - 1] === SILENCE.at(-1)
    const mark = isWhole && readPacketMark(view, at + HEADER_BYTES + PADDING_AT)
    if (mark) marks.push({ ...mark, packet: Math.round(at / length) })
    at += isWhole ? length : 1
  }
  return marks
}
