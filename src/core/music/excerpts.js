import { FRAMES_PER_PEAK, trackEndMs, trackStartMs } from '#core/takes'
import { msToFrames } from '#core/utils'

/** @typedef {{ fromMs: number, toMs: number }} Excerpt In ms from the take's start. */

const EXCERPT_COUNT = 8
const LONGEST_EXCERPT_MS = 3000
// Of one excerpt, over all the tracks. A larger band has more pairs to bear each other out, so it needs less of each.
const MOST_HEARD_MS = 14000
// A longer take is sampled, so that it takes no longer.
const MOST_CANDIDATES = 200

export const covers = (track, { fromMs, toMs }) => trackStartMs(track) <= fromMs && toMs <= trackEndMs(track)

function loudnessAt ({ track, peaks }, { fromMs, toMs }) {
  const peakAt = ms => Math.floor(msToFrames(ms - trackStartMs(track)) / FRAMES_PER_PEAK)
  let sum = 0
  for (const peak of peaks.subarray(peakAt(fromMs), peakAt(toMs))) sum += peak
  return sum
}

/**
 * Where to listen. The tracks take turns to choose their loudest moment, so a player with one short solo is heard.
 * @param {{ track: object, peaks: Uint8Array }[]} sources
 * @returns {Excerpt[]}
 */
export function chooseExcerpts (sources, durationMs) {
  const lengthMs = Math.min(LONGEST_EXCERPT_MS, Math.floor(MOST_HEARD_MS / sources.length))
  const stepMs = Math.ceil(Math.max(lengthMs, durationMs / MOST_CANDIDATES))
  const shared = Array.from({ length: Math.floor(durationMs / stepMs) }, (_, index) => index * stepMs)
    .map(fromMs => ({ fromMs, toMs: fromMs + lengthMs }))
    .filter(excerpt => sources.filter(({ track }) => covers(track, excerpt)).length > 1)
  const wishes = sources.map(source => shared
    .filter(excerpt => covers(source.track, excerpt))
    .map(excerpt => ({ excerpt, loudness: loudnessAt(source, excerpt) }))
    .sort((a, b) => b.loudness - a.loudness))

  const chosen = new Set()
  for (let turn = 0; chosen.size < Math.min(EXCERPT_COUNT, shared.length); turn++) {
    const wish = wishes[turn % wishes.length].find(({ excerpt }) => !chosen.has(excerpt))
    if (wish) chosen.add(wish.excerpt)
  }
  return [...chosen]
}
