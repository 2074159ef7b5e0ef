import { peakOf } from '#core/input'
import { SAMPLE_RATE, fromByteString } from '#core/utils'
import { createLoudnessMeter } from './k-weighting.js'
import { readWhole, trackPaths } from './track-files.js'

export { createLoudnessMeter }

export const FRAMES_PER_PEAK = SAMPLE_RATE * 60 / 200
/** 400 ms, as BS.1770 has it. */
export const FRAMES_PER_LOUDNESS = SAMPLE_RATE * 2 / 5

/** The append-only files that describe a track's level, with the most bytes that each gains in a second. */
export const LEVEL_FILES = { peaks: 4, loudness: 3 }

const QUIETEST_LUFS = -120

/** Half a decibel a step. 1 is silence; 0 is never written, so that a file zeroed by a power cut is known. */
export const loudnessByte = lufs => Math.min(255, Math.max(1, Math.round(2 * (lufs - QUIETEST_LUFS))))
export const lufsOfByte = byte => byte / 2 + QUIETEST_LUFS

const peakByte = level => Math.round(255 * Math.sqrt(level))

function createPeakMeter () {
  let peak = 0
  return {
    add (samples) { peak = Math.max(peak, peakOf(samples)) },
    take () {
      const taken = peak
      peak = 0
      return taken
    }
  }
}

/** Turns samples into one byte for each window of `windowFrames`. */
function createSeries (windowFrames, meter, toByte) {
  let frames = 0

  function end () {
    const byte = frames > 0 ? String.fromCharCode(toByte(meter.take())) : ''
    frames = 0
    return byte
  }

  function add (samples) {
    let bytes = ''
    for (let from = 0; from < samples.length;) {
      const to = Math.min(samples.length, from + windowFrames - frames)
      meter.add(samples.subarray(from, to))
      frames += to - from
      from = to
      if (frames === windowFrames) bytes += end()
    }
    return bytes
  }

  return { add, end }
}

/** Grows a track's level files from its samples, as they are recorded. */
export function createLevelsWriter (files, trackId) {
  const series = {
    peaks: createSeries(FRAMES_PER_PEAK, createPeakMeter(), peakByte),
    loudness: createSeries(FRAMES_PER_LOUDNESS, createLoudnessMeter(), loudnessByte)
  }
  const append = bytesOf => Promise.all(Object.keys(series).map(name => {
    const bytes = bytesOf(series[name])
    return bytes && files.append(trackPaths(trackId).file(name), bytes)
  }))
  return { add: samples => append(each => each.add(samples)), end: () => append(each => each.end()) }
}

/** One byte for each 0.3 s of the file, on a square-root scale with 255 at full scale. */
export async function readPeaks (files, track) {
  const peaks = await readWhole(files, trackPaths(track.id).file('peaks'))
  return fromByteString(peaks.slice(0, Math.ceil(track.frameCount / FRAMES_PER_PEAK)))
}

/** A byte string of one `loudnessByte` for each 0.4 s of the file, as far as it is whole. */
export async function readLoudness (files, track, name = 'loudness') {
  const bytes = await readWhole(files, trackPaths(track.id).file(name))
  const zeroAt = bytes.indexOf('\0')
  return zeroAt < 0 ? bytes : bytes.slice(0, zeroAt)
}
