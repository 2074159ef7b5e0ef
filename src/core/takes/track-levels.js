import { SAMPLE_RATE, fromByteString } from '#core/utils'
import { readWhole, trackPaths } from './track-files.js'

export const FRAMES_PER_PEAK = SAMPLE_RATE * 60 / 200

/** The append-only files that describe a track's level, with the most bytes that each gains in a second. */
export const LEVEL_FILES = { peaks: 4 }

const peakByte = level => String.fromCharCode(Math.round(255 * Math.sqrt(Math.min(1, level))))

/** Grows a track's level files from its samples, as they are recorded. */
export function createLevelsWriter (files, trackId) {
  const append = bytes => bytes && files.append(trackPaths(trackId).file('peaks'), bytes)
  let peak = 0
  let peakFrames = 0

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

  return { add: samples => append(peaksOf(samples)), end: () => append(takePeak()) }
}

/** One byte for each 0.3 s of the file, on a square-root scale with 255 at full scale. */
export async function readPeaks (files, track) {
  const peaks = await readWhole(files, trackPaths(track.id).file('peaks'))
  return fromByteString(peaks.slice(0, Math.ceil(track.frameCount / FRAMES_PER_PEAK)))
}
