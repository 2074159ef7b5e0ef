import { SAMPLE_RATE } from '#core/utils'
import { PACKET_FRAMES, findPackets } from './adts.js'
import { readWhole, trackPaths } from './track-paths.js'

export const PACKETS_PER_ENTRY = 32
const ENTRY_BYTES = 4
export const INDEX_BYTES_PER_SECOND = Math.ceil(ENTRY_BYTES * SAMPLE_RATE / PACKET_FRAMES / PACKETS_PER_ENTRY)
/** An AAC packet of one channel holds at most 768 bytes, after its header. */
const MAX_ENTRY_SPAN = PACKETS_PER_ENTRY * 1024
/** A power cut can zero an entry from its second byte on. What is left of it is less than this. */
const MIN_ENTRY_SPAN = 256
const SCAN_BYTES = 256 * 1024

export const indexEntry = offset =>
  String.fromCharCode(offset & 255, (offset >> 8) & 255, (offset >> 16) & 255, offset >>> 24)

/** The entries up to the first that cannot be right. The first packet is always at 0. */
function soundEntries (index, byteLength) {
  const offsets = [0]
  for (let at = ENTRY_BYTES, last = 0; at + ENTRY_BYTES <= index.length; at += ENTRY_BYTES) {
    const offset =
      index.charCodeAt(at) |
      (index.charCodeAt(at + 1) << 8) |
      (index.charCodeAt(at + 2) << 16) |
      (index.charCodeAt(at + 3) << 24)
    if (offset < last + MIN_ENTRY_SPAN || offset > last + MAX_ENTRY_SPAN || offset >= byteLength) break
    offsets.push(last = offset)
  }
  return offsets
}

/**
 * The byte offset of every 32nd packet. The index file only saves a scan: where it is short or damaged, as after a
 * kill or a loss of power, the audio itself is read.
 */
export async function readIndex (files, { id, filePath, byteLength }) {
  const offsets = soundEntries(await readWhole(files, trackPaths(id).index), byteLength)
  for (let from = offsets.at(-1); byteLength - from > MAX_ENTRY_SPAN; from = offsets.at(-1)) {
    const edges = findPackets(await files.read(filePath, from, Math.min(SCAN_BYTES, byteLength - from)))
    for (let packet = PACKETS_PER_ENTRY; packet < edges.length - 1; packet += PACKETS_PER_ENTRY) {
      offsets.push(from + edges[packet])
    }
    if (offsets.at(-1) === from) break
  }
  return offsets
}
