import { toByteString } from '#core/utils'
import { findPackets } from './adts.js'
import { PACKETS_PER_ENTRY, indexEntry, trackPaths } from './track-files.js'
import { createLevelsWriter } from './track-levels.js'

/** Grows a track's audio, index and levels. Every file only grows, so a kill or a full disk spoils nothing before it. */
export function createTrackAppender (files, trackId) {
  const paths = trackPaths(trackId)
  const levels = createLevelsWriter(files, trackId)
  let byteLength = 0
  let packetCount = 0

  const append = (path, bytes) => bytes && files.append(path, bytes)

  return {
    /** @param {Uint8Array} packets whole ADTS packets */
    async addPackets (packets) {
      const stream = toByteString(packets)
      let entries = ''
      for (const offset of findPackets(stream).slice(0, -1)) {
        if (packetCount++ % PACKETS_PER_ENTRY === 0) entries += indexEntry(byteLength + offset)
      }
      byteLength += stream.length
      await append(paths.audio, stream)
      await append(paths.index, entries)
    },
    addLevels: levels.add,
    endLevels: levels.end
  }
}
