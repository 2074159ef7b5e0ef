import { FRAMES_PER_PEAK, trackEndMs, trackStartMs } from '#core/takes'
import { msToFrames } from '#core/utils'

export const EXCERPT_MS = 3000
const EXCERPT_COUNT = 8
// A longer take is sampled, so that it takes no longer.
const MOST_CANDIDATES = 200

export const covers = (track, fromMs) => trackStartMs(track) <= fromMs && fromMs + EXCERPT_MS <= trackEndMs(track)

function loudnessAt ({ track, peaks }, fromMs) {
  const peakAt = ms => Math.floor(msToFrames(ms - trackStartMs(track)) / FRAMES_PER_PEAK)
  let sum = 0
  for (const peak of peaks.subarray(peakAt(fromMs), peakAt(fromMs + EXCERPT_MS))) sum += peak
  return sum
}

/**
 * Where to listen. The tracks take turns to choose their loudest moment, so a player with one short solo is heard.
 * @param {{ track: object, peaks: Uint8Array }[]} sources
 * @returns {number[]} each excerpt's start, in ms from the take's start
 */
export function chooseExcerpts (sources, durationMs) {
  const stepMs = Math.max(EXCERPT_MS, durationMs / MOST_CANDIDATES)
  const shared = Array.from({ length: Math.floor(durationMs / stepMs) }, (_, index) => index * stepMs)
    .filter(fromMs => sources.filter(({ track }) => covers(track, fromMs)).length > 1)
  const wishes = sources.map(source => shared
    .filter(fromMs => covers(source.track, fromMs))
    .map(fromMs => ({ fromMs, loudness: loudnessAt(source, fromMs) }))
    .sort((a, b) => b.loudness - a.loudness))

  const chosen = new Set()
  for (let turn = 0; chosen.size < Math.min(EXCERPT_COUNT, shared.length); turn++) {
    const wish = wishes[turn % wishes.length].find(({ fromMs }) => !chosen.has(fromMs))
    if (wish) chosen.add(wish.fromMs)
  }
  return [...chosen]
}
