import { PACKET_FRAMES, PRIMING_FRAMES, openTrack } from '#core/takes'
import { align, trackSpanFor } from './align.js'
import { placeStretches } from './time-map.js'

// A packet decodes exactly only after the one before it, and the decoder does not recognise fewer than four.
const WARM_UP_PACKETS = 1
const MIN_PACKETS = 4

/**
 * Reads any span of a track in take time, for playback and export alike. Rejects if the track's files are missing.
 * `read(fromFrame, samples)` fills a zeroed array, and rejects if that part of the file is damaged.
 */
export async function openAlignedReader ({ files, audio }, track) {
  const { timeMap, readPackets, packetCount } = await openTrack(files, track)
  const stretches = placeStretches(timeMap, track.latencyMs)

  async function read (fromFrame, samples) {
    const span = trackSpanFor(stretches, fromFrame, fromFrame + samples.length)
    if (!span) return
    const wantedFirst = Math.floor((span.from + PRIMING_FRAMES) / PACKET_FRAMES) - WARM_UP_PACKETS
    const first = Math.max(0, Math.min(wantedFirst, packetCount - MIN_PACKETS))
    const count = Math.max(MIN_PACKETS, Math.ceil((span.to + PRIMING_FRAMES) / PACKET_FRAMES) - first)
    const decoded = await audio.decode(await readPackets(first, count))
    // A decoder skips what it cannot read, and everything after that would come early.
    if (decoded.length < Math.min(count, packetCount - first) * PACKET_FRAMES) throw new Error('A track is damaged')
    const source = { samples: decoded.getChannelData(0), firstFrame: first * PACKET_FRAMES - PRIMING_FRAMES }
    align(stretches, source, { samples, firstFrame: fromFrame })
  }

  return { stretches, read }
}
