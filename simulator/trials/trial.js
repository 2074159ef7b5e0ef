// One band's take through the whole app, scored by the simulator's truth.
import { getTake } from '#core/takes'
import * as band from '../band.js'
import { createEventScheduler } from '../events.js'
import { errorsOf, gapFramesOf, watchTracks, worstPairOf } from './truth.js'

const LOBBY_SECONDS = 20
const GATHERING_PATIENCE_MS = 600000

/**
 * Gathers the band, records a take through the scenario's events, and opens it in the host's Mixer.
 * @param {object} [steps] those of `simulator/band.js`. A world of another release needs its own.
 * @returns {Promise<object>} the host's take. Each track also has `roomMsAt(frame)`, which is the truth.
 */
export async function recordTrial (world, { seconds, lobbySeconds = LOBBY_SECONDS }, steps = band) {
  const truthOf = watchTracks(world)
  await steps.gatherBand(world)
  await world.scheduler.runTo(lobbySeconds * 1000)
  const { startMs } = await steps.startTake(world)
  const schedule = createEventScheduler(world)
  for (const event of world.scenario.events) schedule(event, startMs + event.atSeconds * 1000)
  await world.scheduler.runTo(startMs + seconds * 1000)
  await steps.stopTake(world)
  const takeId = await steps.gatherTake(world, { withinMs: GATHERING_PATIENCE_MS })
  await steps.openMixer(world, takeId)
  const take = getTake(world.phones[0].state(), takeId)
  return { ...take, tracks: take.tracks.map(track => ({ ...track, ...truthOf(take, track) })) }
}

/** The most that the corrections add to the distance between any two tracks, in the middle of the take. */
function mostWorsenedOf (tracks, durationMs) {
  const moments = errorsOf(tracks, durationMs)
  const placed = moments[moments.length >> 1]
    .map((ms, index) => ({ ms, uncorrectedMs: ms + tracks[index].latencyMs }))
    .filter(({ ms }) => Number.isFinite(ms))
  const worsenedMs = (a, b) => Math.abs(a.ms - b.ms) - Math.abs(a.uncorrectedMs - b.uncorrectedMs)
  return Math.max(...placed.flatMap(a => placed.map(b => worsenedMs(a, b))))
}

/** The worst pair in ms: of all tracks, of all by the clocks alone, and of those that are called in sync. */
export function scoreTrial ({ tracks, durationMs }) {
  const inSync = tracks.filter(track => track.soundChecked)
  return {
    worstMs: worstPairOf(tracks, durationMs),
    clocksAloneMs: worstPairOf(tracks.map(track => ({ ...track, latencyMs: 0 })), durationMs),
    mostWorsenedMs: mostWorsenedOf(tracks, durationMs),
    inSyncMs: worstPairOf(inSync, durationMs),
    inSyncCount: inSync.length,
    gapCount: tracks.flatMap(track => gapFramesOf(track.timeMap)).length,
    sources: tracks.map(track => track.latencySource)
  }
}
