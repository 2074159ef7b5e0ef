import { toByteString } from '#core/utils'
import { findPackets } from './adts.js'
import { FRAMES_PER_PEAK, PACKETS_PER_ENTRY, indexEntry, trackPaths } from './track-files.js'

const peakByte = level => String.fromCharCode(Math.round(255 * Math.sqrt(Math.min(1, level))))

/** Grows a track's audio, index and peaks. Every file only grows, so a kill or a full disk spoils nothing before it. */
export function createTrackAppender (files, trackId) {
  const paths = trackPaths(trackId)
  let byteLength = 0
  let packetCount = 0
  let peak = 0
  let peakFrames = 0

  const append = (path, bytes) => bytes && files.append(path, bytes)

  function peaksOf (samples) {
    let peaks = ''
    for (let from = 0; from < samples.length;) {
      const to = Math.min(samples.length, from + FRAMES_PER_PEAK - peakFrames)
      let high = peak
      let low = -peak
      for (let at = from; at < to; at++) {
        const sample = samples[at]
        if (sample > high) high = sample
        else if (sample < low) low = sample
      }
      peak = Math.max(high, -low)
      peakFrames += to - from
      from = to
      if (peakFrames === FRAMES_PER_PEAK) peaks += takePeak()
    }
    return peaks
  }

  function takePeak () {
    const byte = peakFrames > 0 ? peakByte(peak) : ''
    peak = peakFrames = 0
    return byte
  }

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
    addPeaks: samples => append(paths.peaks, peaksOf(samples)),
    endPeaks: () => append(paths.peaks, takePeak())
  }
}
