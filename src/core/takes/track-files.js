import { fromByteString } from '#core/utils'
import { PACKET_FRAMES, PRIMING_FRAMES, findPackets, packetsFor } from './adts.js'

export const PACKETS_PER_ENTRY = 32
const ENTRY_BYTES = 4
const COPY_BYTES = 1024 * 1024

/** Track ids are always made on this phone, so nothing from a peer becomes a path. */
export function trackPaths (trackId) {
  const folder = `tracks/${trackId}`
  return {
    folder,
    file: name => `${folder}/${name}`,
    audio: `${folder}/audio.aac`,
    cutAudio: `${folder}/cut.aac`,
    index: `${folder}/index`,
    peaks: `${folder}/peaks`,
    timing: `${folder}/timing`
  }
}

/** The whole file, or '' if it was never written. */
export async function readWhole (files, path) {
  const size = await files.size(path)
  return size ? files.read(path, 0, size) : ''
}

export const indexEntry = offset => String.fromCharCode(offset & 255, offset >> 8 & 255, offset >> 16 & 255, offset >>> 24)

/** Reads packets by number. The index may end early or late, as after a kill or a cut: the audio has the last word. */
async function openPackets (files, { id, filePath, byteLength }) {
  const index = await readWhole(files, trackPaths(id).index)
  const offsetOf = entry => {
    const at = entry * ENTRY_BYTES
    return index.charCodeAt(at) | index.charCodeAt(at + 1) << 8 | index.charCodeAt(at + 2) << 16 | index.charCodeAt(at + 3) << 24
  }
  let lastEntry = Math.max(0, Math.floor(index.length / ENTRY_BYTES) - 1)
  while (lastEntry > 0 && offsetOf(lastEntry) >= byteLength) lastEntry--

  /** The stretch of the file that holds these packets, with the number of its first packet. */
  async function readAround (firstPacket, endPacket) {
    const firstEntry = Math.min(lastEntry, Math.floor(firstPacket / PACKETS_PER_ENTRY))
    const endEntry = Math.ceil(endPacket / PACKETS_PER_ENTRY)
    const offset = offsetOf(firstEntry)
    const stream = await files.read(filePath, offset, (endEntry > lastEntry ? byteLength : offsetOf(endEntry)) - offset)
    return { offset, stream, edges: findPackets(stream), packet: firstEntry * PACKETS_PER_ENTRY }
  }

  return {
    async read (firstPacket, endPacket) {
      const { stream, edges, packet } = await readAround(firstPacket, endPacket)
      const edgeOf = number => edges[Math.min(number - packet, edges.length - 1)]
      return stream.slice(edgeOf(firstPacket), edgeOf(endPacket))
    },
    async measure (mostPackets) {
      const { offset, edges, packet } = await readAround(mostPackets, mostPackets + 1)
      const count = Math.min(mostPackets - packet, edges.length - 1)
      return { packetCount: packet + count, byteLength: offset + edges[count] }
    }
  }
}

/** How much of a track's file is whole packets, up to `mostFrames`. */
export async function measureAudio (files, { id, filePath }, mostFrames = Infinity) {
  const size = await files.size(filePath)
  if (!size) return { byteLength: 0, frameCount: 0 }
  const packets = await openPackets(files, { id, filePath, byteLength: size })
  const { packetCount, byteLength } = await packets.measure(packetsFor(mostFrames))
  return { byteLength, frameCount: Math.max(0, Math.min(mostFrames, packetCount * PACKET_FRAMES - PRIMING_FRAMES)) }
}

/** Phones cannot truncate a file, so its start is copied. The caller removes the original once the copy is on record. */
export async function copyStart (files, from, to, byteLength) {
  await files.write(to, '')
  for (let at = 0; at < byteLength; at += COPY_BYTES) {
    await files.append(to, await files.read(from, at, Math.min(COPY_BYTES, byteLength - at)))
  }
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
