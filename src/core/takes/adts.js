export const PACKET_FRAMES = 1024
/** The encoder's delay: frame f of a track is sample f + PRIMING_FRAMES of its decoded stream. */
export const PRIMING_FRAMES = 1024

const HEADER_BYTES = 7

/**
 * Where each whole packet of an ADTS stream starts, then where the last one ends.
 * Stops at a torn packet or at anything else, so a file may be cut anywhere.
 * @param {string} stream a byte string that starts on a packet
 */
export function findPackets (stream) {
  const edges = [0]
  for (let at = 0; at + HEADER_BYTES <= stream.length;) {
    if (stream.charCodeAt(at) !== 0xff || (stream.charCodeAt(at + 1) & 0xf6) !== 0xf0) break
    const length =
      ((stream.charCodeAt(at + 3) & 3) << 11) | (stream.charCodeAt(at + 4) << 3) | (stream.charCodeAt(at + 5) >> 5)
    if (length < HEADER_BYTES || at + length > stream.length) break
    at += length
    edges.push(at)
  }
  return edges
}

export const packetsFor = frameCount => Math.ceil((frameCount + PRIMING_FRAMES) / PACKET_FRAMES)
