import { openMemberReader } from '#core/mixer'
import { readPeaks } from '#core/takes'
import { msToFrames, wait } from '#core/utils'
import { keepAgreeing } from './agreement.js'
import { findArrivals, keepOnsets } from './arrivals.js'
import { chooseExcerpts, covers } from './excerpts.js'
import { findOwnNotes } from './own-notes.js'
import { spectrogramOf } from './spectrogram.js'

const TURN_MS = 12

/** The work awaits `rest()` between small steps, and so gives way to the screen and to playback. */
function createRest (clock) {
  let sinceMs = clock.nowMs()
  return async function rest () {
    if (clock.nowMs() - sinceMs < TURN_MS) return
    await wait(clock, 0)
    sinceMs = clock.nowMs()
  }
}

async function openSource (device, track) {
  const { read } = await openMemberReader(device, [{ ...track, latencyMs: 0 }])
  const peaks = await readPeaks(device.files, track).catch(device.crashReports.report)
  return { track, read, peaks: peaks ?? new Uint8Array() }
}

/** Null where the track has no sound, or none that can be trusted. */
async function readExcerpt ({ track, read }, excerpt, rest) {
  if (!covers(track, excerpt)) return null
  const samples = new Float32Array(msToFrames(excerpt.toMs - excerpt.fromMs))
  const { hasAudio, isDamaged } = await read(msToFrames(excerpt.fromMs), samples)
  await rest()
  return hasAudio && !isDamaged ? spectrogramOf(samples, rest) : null
}

/**
 * Listens to a few excerpts of tracks that the clocks alone have placed.
 * @param {object[]} tracks one for each member
 * @returns {Promise<{ from: string, to: string, ms: number }[]>} by track id: how much later the instrument beside
 *   `from` is in `to`. Tracks that share no sound have no lag.
 */
export async function measureLags (device, tracks, durationMs) {
  const rest = createRest(device.clock)
  const sources = await Promise.all(tracks.map(track => openSource(device, track)))
  const excerpts = []
  for (const excerpt of chooseExcerpts(sources, durationMs)) {
    const spectrograms = []
    for (const source of sources) spectrograms.push(await readExcerpt(source, excerpt, rest))
    if (spectrograms.filter(Boolean).length > 1) excerpts.push(spectrograms)
  }
  if (excerpts.length === 0) return []

  const notes = await findOwnNotes(excerpts, rest)
  for (const spectrogram of excerpts.flat().filter(Boolean)) {
    await rest()
    keepOnsets(spectrogram)
  }

  const arrivals = tracks.map(() => [])
  for (const from of tracks.keys()) {
    for (const to of tracks.keys()) {
      await rest()
      const found = from === to ? [] : findArrivals(notes[from], excerpts.map(spectrograms => spectrograms[to]))
      arrivals[from][to] = found.map(arrival => ({ ...arrival, from: tracks[from].id, to: tracks[to].id }))
    }
  }
  return (await keepAgreeing(arrivals, rest)).map(({ from, to, ms }) => ({ from, to, ms }))
}
