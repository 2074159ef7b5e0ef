import { toByteString } from '#core/utils'
import { PACKET_FRAMES, PRIMING_FRAMES, findPackets } from './adts.js'
import { PACKETS_PER_ENTRY, indexEntry } from './track-index.js'
import { createLevelsWriter } from './track-levels.js'
import { trackPaths } from './track-paths.js'

const rethrow = error => { throw error }

/**
 * Grows a track's audio, index and levels. Every file only grows, so a kill or a full disk spoils nothing before it.
 * The audio plays without the others, so one of those that fails goes to `onSideFailure` and is written no further.
 */
export function createTrackAppender (files, trackId, onSideFailure = rethrow) {
  const paths = trackPaths(trackId)
  const levels = createLevelsWriter(files, trackId)
  let byteLength = 0
  let packetCount = 0

  function untilFailure () {
    let hasFailed = false
    return async write => {
      try {
        if (!hasFailed) await write()
      } catch (error) {
        hasFailed = true
        await onSideFailure(error)
      }
    }
  }
  const [writeIndex, writeLevels] = [untilFailure(), untilFailure()]

  return {
    /** @param {Uint8Array} packets whole ADTS packets */
    async addPackets (packets) {
      const stream = toByteString(packets)
      if (!stream) return
      let entries = ''
      for (const offset of findPackets(stream).slice(0, -1)) {
        if (packetCount++ % PACKETS_PER_ENTRY === 0) entries += indexEntry(byteLength + offset)
      }
      await files.append(paths.audio, stream)
      byteLength += stream.length
      if (entries) await writeIndex(() => files.append(paths.index, entries))
    },
    addLevels: samples => writeLevels(() => levels.add(samples)),
    endLevels: () => writeLevels(levels.end),
    written: () => ({ byteLength, frameCount: Math.max(0, packetCount * PACKET_FRAMES - PRIMING_FRAMES) })
  }
}
