import { SAMPLE_RATE } from '#core/utils'
import { openAlignedReader } from './aligned-reader.js'

const PROBES = [0.5, 0.1, 0.9, 0.3, 0.7]
const PROBE_FRAMES = SAMPLE_RATE / 10

/**
 * Reads all of one member's tracks as one, in take time, with silence between them. A track that cannot be opened
 * is silent, and makes `isMissingTrack` true.
 */
export async function openMemberReader (device, tracks) {
  const recorded = tracks.filter(track => track.frameCount > 0)
  const open = track => openAlignedReader(device, track).catch(error => { device.crashReports.report(error) })
  const readers = (await Promise.all(recorded.map(open))).filter(Boolean)

  /** As an aligned reader's. Tracks are read in order, so that where two overlap the later is always heard. */
  async function read (fromFrame, samples) {
    const found = { hasAudio: false, isDamaged: false }
    for (const reader of readers) {
      const { hasAudio, isDamaged } = await reader.read(fromFrame, samples)
      found.hasAudio ||= hasAudio
      found.isDamaged ||= isDamaged
    }
    return found
  }

  /** Tells a bad patch from a ruined file, by trying a few places. */
  async function hasAnyAudio () {
    for (const part of PROBES) {
      for (const { stretches, read } of readers.filter(reader => reader.stretches.length > 0)) {
        const { fromFrame, toFrame } = stretches[Math.floor(part * stretches.length)]
        const at = Math.round(fromFrame + part * (toFrame - fromFrame))
        if ((await read(at, new Float32Array(PROBE_FRAMES))).hasAudio) return true
      }
    }
    return false
  }

  return { read, hasAnyAudio, isMissingTrack: readers.length < recorded.length }
}
