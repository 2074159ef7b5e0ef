import { fromByteString } from '#core/utils'
import { PACKET_FRAMES, PRIMING_FRAMES, findPackets, packetsFor } from './adts.js'
import { PACKETS_PER_ENTRY, readIndex } from './track-index.js'

export { readWhole, trackPaths } from './track-paths.js'

/** Reads packets by number. */
async function openPackets (files, track) {
  const offsets = await readIndex(files, track)
  const lastEntry = offsets.length - 1

  /** The stretch of the file that holds these packets, with the number of its first packet. */
  async function readAround (firstPacket, endPacket) {
    const firstEntry = Math.min(lastEntry, Math.floor(firstPacket / PACKETS_PER_ENTRY))
    const endEntry = Math.ceil(endPacket / PACKETS_PER_ENTRY)
    const offset = offsets[firstEntry]
    const stream = await files.read(track.filePath, offset, (offsets[endEntry] ?? track.byteLength) - offset)
    return { offset, stream, edges: findPackets(stream), packet: firstEntry * PACKETS_PER_ENTRY }
  }

  async function measure (mostPackets) {
    const { offset, edges, packet } = await readAround(mostPackets, mostPackets + 1)
    // A loss of power can leave index entries for audio that never reached the disk.
    if (edges.length === 1 && packet > 0 && packet < mostPackets) return measure(packet - 1)
    const count = Math.min(mostPackets - packet, edges.length - 1)
    return { packetCount: packet + count, byteLength: offset + edges[count] }
  }

  async function read (firstPacket, endPacket) {
    const { stream, edges, packet } = await readAround(firstPacket, endPacket)
    const edgeOf = number => edges[Math.min(number - packet, edges.length - 1)]
    return stream.slice(edgeOf(firstPacket), edgeOf(endPacket))
  }

  return { measure, read }
}

/** How much of a track's file is whole packets, up to `mostFrames`. */
export async function measureAudio (files, { id, filePath }, mostFrames = Infinity) {
  const size = await files.size(filePath)
  if (!size) return { byteLength: 0, frameCount: 0 }
  const packets = await openPackets(files, { id, filePath, byteLength: size })
  const { packetCount, byteLength } = await packets.measure(packetsFor(mostFrames))
  return { byteLength, frameCount: Math.max(0, Math.min(mostFrames, packetCount * PACKET_FRAMES - PRIMING_FRAMES)) }
}

/** A stored track's time map and packets, for playback and export. */
export async function openTrack (files, track) {
  if (await files.size(track.filePath) === null) throw new Error('The track’s audio file is missing')
  const packets = await openPackets(files, track)
  const packetCount = packetsFor(track.frameCount)
  return {
    timeMap: track.timeMap,
    packetCount,
    async readPackets (firstPacket, count) {
      const from = Math.max(0, firstPacket)
      const to = Math.min(packetCount, firstPacket + count)
      return fromByteString(from < to ? await packets.read(from, to) : '')
    }
  }
}
