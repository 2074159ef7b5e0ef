export const HEADER_BYTES = 7

const AAC_LC = 1
const RATE_INDEX_48_KHZ = 3

/** Puts each raw AAC packet behind an ADTS header, in one stream. */
export function toAdts (packets, channelCount) {
  const stream = new Uint8Array(packets.reduce((bytes, packet) => bytes + HEADER_BYTES + packet.length, 0))
  let at = 0
  for (const packet of packets) {
    const length = HEADER_BYTES + packet.length
    stream.set(
      [
        0xff,
        0xf1,
        (AAC_LC << 6) | (RATE_INDEX_48_KHZ << 2),
        (channelCount << 6) | (length >> 11),
        length >> 3,
        (length << 5) | 0x1f,
        0xfc
      ],
      at
    )
    stream.set(packet, at + HEADER_BYTES)
    at += length
  }
  return stream
}
