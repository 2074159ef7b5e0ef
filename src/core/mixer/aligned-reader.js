import { PACKET_FRAMES, PRIMING_FRAMES, openTrack } from '#core/takes'
import { SAMPLE_RATE } from '#core/utils'
import { align, trackSpanFor } from './align.js'
import { placeStretches } from '#core/time-map'

// A packet decodes exactly only after the one before it, and the decoder does not recognise fewer than four.
const WARM_UP_PACKETS = 1
const MIN_PACKETS = 4
const SALVAGE_FRAMES = SAMPLE_RATE

/** Reads any span of a track in take time, for playback and export alike. Rejects if the track's file is missing. */
export async function openAlignedReader ({ files, audio, crashReports }, track) {
  const { timeMap, readPackets, packetCount } = await openTrack(files, track)
  const stretches = packetCount < MIN_PACKETS ? [] : placeStretches(timeMap, track.latencyMs)
  let hasReported = false

  /** Resolves to whether the track has any audio there, and rejects if it is damaged. */
  async function readIntact (fromFrame, samples) {
    const span = trackSpanFor(stretches, fromFrame, fromFrame + samples.length)
    if (!span) return false
    const wantedFirst = Math.floor((span.from + PRIMING_FRAMES) / PACKET_FRAMES) - WARM_UP_PACKETS
    const first = Math.max(0, Math.min(wantedFirst, packetCount - MIN_PACKETS))
    const count = Math.max(MIN_PACKETS, Math.ceil((span.to + PRIMING_FRAMES) / PACKET_FRAMES) - first)
    const decoded = await audio.decode(await readPackets(first, count))
    // A decoder stops at a bad packet or skips it, and says nothing.
    if (decoded.length < Math.min(count, packetCount - first) * PACKET_FRAMES) throw new Error('Packets are missing')
    const source = { samples: decoded.getChannelData(0), firstFrame: first * PACKET_FRAMES - PRIMING_FRAMES }
    align(stretches, source, { samples, firstFrame: fromFrame })
    return true
  }

  /** A bad packet should cost a second or two, and not a whole block. */
  async function salvage (fromFrame, samples) {
    let hasAudio = false
    for (let at = 0; at < samples.length; at += SALVAGE_FRAMES) {
      const second = samples.subarray(at, at + SALVAGE_FRAMES)
      if (await readIntact(fromFrame + at, second).catch(() => false)) hasAudio = true
    }
    return hasAudio
  }

  /**
   * Fills a zeroed array from this take frame on. Whatever is damaged stays silent, and shifts nothing.
   * @returns {Promise<{ hasAudio: boolean, isDamaged: boolean }>}
   */
  async function read (fromFrame, samples) {
    try {
      return { hasAudio: await readIntact(fromFrame, samples), isDamaged: false }
    } catch (error) {
      if (!hasReported) crashReports.report(error)
      hasReported = true
      return { hasAudio: await salvage(fromFrame, samples), isDamaged: true }
    }
  }

  return { stretches, read }
}
