import { PACKET_FRAMES, packetsFor } from '#core/takes/adts.js'
import { SAMPLE_RATE } from '#core/utils'

/** A mono channel with no bands in it, then the end of the packet. */
const SILENCE = [0x00, 0xc8, 0x00, 0x07]

/** Silence, brought up to the bit rate by a data element, which decoders skip. */
function makeSilentPacket (bitRate) {
  const packet = new Uint8Array(Math.round(bitRate / 8 * PACKET_FRAMES / SAMPLE_RATE))
  const paddingBytes = packet.length - SILENCE.length - 3
  packet.set([0x81, 255, paddingBytes - 255])
  packet.set(SILENCE, packet.length - SILENCE.length)
  return packet
}

/** Gives as many packets as the real mono encoder, of the same size and at the same moments, at no cost. */
export function openBlankEncoder (channelCount, bitRate) {
  const packet = makeSilentPacket(bitRate)
  let frames = 0
  let packetsGiven = 0

  async function giveUpTo (total) {
    const packets = new Array(total - packetsGiven).fill(packet)
    packetsGiven = total
    return packets
  }

  return {
    encode (planar) {
      frames += planar.length
      return giveUpTo(Math.max(0, Math.floor(frames / PACKET_FRAMES) - 1))
    },
    close: () => giveUpTo(frames > 0 ? packetsFor(frames) : 0)
  }
}
