import { FRAMES_PER_LOUDNESS, TAKE_LIMIT_MS, readLoudness, readPeaks, trackPaths } from '#core/takes'
import { placeStretches } from '#core/time-map'
import { createQueue, explainFailure, msToFrames } from '#core/utils'
import { estimateLoudness } from './estimate-loudness.js'
import { chooseGains } from './trims.js'
import { waveformOf } from './waveform.js'

const ESTIMATE_FILE = 'loudness-estimate'
// A kill or a transfer under way may leave the loudness a little short of the audio.
const ENOUGH_SHARE = 0.9
const MOST_TRACK_WINDOWS = Math.ceil(1.1 * msToFrames(TAKE_LIMIT_MS) / FRAMES_PER_LOUDNESS)
// A longer take is sampled, so that opening it takes no longer.
const MOST_MOMENTS = 1000
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2
// 99% of full scale, on the peaks' square-root scale.
const CLIPPED_BAR = 254 / 255

/** The take frames at which loudness is compared. In a long take they are uneven, so as not to fall on one beat. */
function momentsOf (durationMs) {
  const frames = msToFrames(durationMs)
  const step = Math.max(FRAMES_PER_LOUDNESS, frames / MOST_MOMENTS)
  const moments = new Float64Array(Math.ceil(frames / step))
  for (let index = 0; index < moments.length; index++) {
    moments[index] = step * (index + (step > FRAMES_PER_LOUDNESS ? index * GOLDEN_RATIO % 1 : 0.5))
  }
  if (moments.length === 1) moments[0] = frames / 2
  return moments
}

/** A member's loudness at each moment. Drift within a stretch is too small to matter here. */
function windowsAt (moments, tracks) {
  const windows = new Uint8Array(moments.length)
  for (const { loudness, stretches } of tracks) {
    let index = 0
    for (const { fromFrame, toFrame, trackFrameAt } of stretches) {
      const shift = trackFrameAt(fromFrame) - fromFrame
      while (moments[index] < fromFrame) index++
      for (; moments[index] < toFrame; index++) {
        windows[index] = loudness.charCodeAt((moments[index] + shift) / FRAMES_PER_LOUDNESS)
      }
    }
  }
  return windows
}

/**
 * @typedef {object} TakeLevels
 * @property {number} overallDb
 * @property {Record<string, { trimDb: number | null, isClipped: boolean, bars: number[] }>} members by device id
 */

/** Reads a take's level files. A member whose files cannot be read is left as captured, and harms no other. */
export function createLevelsReader (device) {
  const { files, crashReports } = device
  // The Mixer and an export may ask at once, and the second then finds what the first has stored.
  const inTurn = createQueue()
  // A take can be played without its level files.
  const orElse = fallback => error => {
    crashReports.report(error)
    return fallback
  }

  async function loudnessOf (track, peaks) {
    const windowCount = Math.min(MOST_TRACK_WINDOWS, Math.ceil(track.frameCount / FRAMES_PER_LOUDNESS))
    const isEnough = loudness => loudness.length >= Math.floor(ENOUGH_SHARE * windowCount)
    const recorded = await readLoudness(files, track).catch(orElse(''))
    if (isEnough(recorded)) return recorded

    return inTurn(async () => {
      const stored = await readLoudness(files, track, ESTIMATE_FILE).catch(orElse(''))
      if (isEnough(stored)) return stored
      const { loudness, isWhole } = await estimateLoudness(device, track, await peaks, windowCount)
      // On a full disk it is merely worked out again next time.
      const path = trackPaths(track.id).file(ESTIMATE_FILE)
      if (isWhole) await files.write(path, loudness).catch(error => explainFailure(device, error))
      return loudness
    }).catch(orElse(recorded))
  }

  async function readTrack (track) {
    const reading = readPeaks(files, track).catch(orElse(new Uint8Array()))
    const [peaks, loudness] = await Promise.all([reading, loudnessOf(track, reading)])
    return { peaks, loudness, stretches: placeStretches(track.timeMap, track.latencyMs) }
  }

  /** @returns {Promise<TakeLevels>} */
  return async function readLevels ({ parts, durationMs, keptVolumes }) {
    const moments = momentsOf(durationMs)
    const members = await Promise.all(parts.filter(part => part.tracks.length > 0).map(async part => {
      const read = await Promise.all(part.tracks.map(track => readTrack(track).catch(crashReports.report)))
      const tracks = read.filter(track => track?.stretches)
      return { deviceId: part.deviceId, windows: windowsAt(moments, tracks), bars: waveformOf(tracks, durationMs) }
    }))
    const { overallDb, trimsDb } = chooseGains(members, durationMs, keptVolumes)
    const entries = members.map(({ deviceId, bars }) =>
      [deviceId, { trimDb: trimsDb[deviceId], isClipped: bars.some(bar => bar >= CLIPPED_BAR), bars }])
    return { overallDb, members: Object.fromEntries(entries) }
  }
}
