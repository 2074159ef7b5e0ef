import { FRAMES_PER_LOUDNESS, FRAMES_PER_PEAK, createLoudnessMeter, loudnessByte } from '#core/takes'
import { framesToMs } from '#core/utils'
import { openAlignedReader } from './aligned-reader.js'

// Decoding a whole hour would take minutes. This many windows take about a tenth of a second for each track.
const MOST_DECODED = 96
const GROUP_DB = 3
const GROUP_OF_PEAK = Array.from({ length: 256 }, (_, byte) => Math.floor(40 * Math.log10(byte + 1) / GROUP_DB))

/** Windows whose peaks are alike, each list in order of time. Without peaks, all are alike. */
function groupByPeak (peaks, windowCount) {
  const peaksPerWindow = FRAMES_PER_LOUDNESS / FRAMES_PER_PEAK
  const groups = []
  for (let index = 0; index < windowCount; index++) {
    const first = Math.floor(index * peaksPerWindow)
    const group = GROUP_OF_PEAK[Math.max(peaks[first] ?? 0, peaks[first + 1] ?? 0)]
    groups[group] ??= []
    groups[group].push(index)
  }
  return groups.filter(Boolean)
}

/**
 * What a track's loudness file would hold, for a track that has none. The peaks sort its windows into groups, a few of
 * each group are decoded, and each stands for its neighbours in the group. So a short solo in a long rest is found.
 * @returns {Promise<{ loudness: string, isWhole: boolean }>} `isWhole` is false if some audio could not be read
 */
export async function estimateLoudness (device, track, peaks, windowCount) {
  const timeMap = [[0, 0], [track.frameCount, framesToMs(track.frameCount)]]
  const reader = await openAlignedReader(device, { ...track, timeMap, latencyMs: 0 })
  const bytes = new Uint8Array(windowCount)
  let isWhole = true

  async function measure (index) {
    const fromFrame = index * FRAMES_PER_LOUDNESS
    const samples = new Float32Array(Math.min(FRAMES_PER_LOUDNESS, track.frameCount - fromFrame))
    if ((await reader.read(fromFrame, samples)).isDamaged) isWhole = false
    const meter = createLoudnessMeter()
    meter.add(samples)
    return loudnessByte(meter.take())
  }

  // The smallest groups go first, and leave to the larger ones what they do not need.
  const groups = groupByPeak(peaks, windowCount).sort((a, b) => a.length - b.length)
  let budget = MOST_DECODED
  for (const [done, group] of groups.entries()) {
    const count = Math.min(group.length, Math.ceil(budget / (groups.length - done)))
    budget -= count
    const share = group.length / count
    const picks = Array.from({ length: count }, (_, pick) => group[Math.floor((pick + 0.5) * share)])
    const measured = await Promise.all(picks.map(measure))
    for (let place = 0; place < group.length; place++) bytes[group[place]] = measured[Math.floor((place + 0.5) / share)]
  }
  return { loudness: String.fromCharCode.apply(null, bytes), isWhole }
}
