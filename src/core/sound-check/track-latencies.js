import { solveLatencies } from './solve.js'

/** A phone's hearings up to its track's own opening. Later ones count only if there is nothing else. */
function hearingsFor (hearings, tracks) {
  const openings = new Set(tracks.map(track => track.opening))
  const last = hearings.findLastIndex(hearing => openings.has(hearing.opening))
  return last < 0 ? hearings : hearings.slice(0, last + 1)
}

/**
 * The input latency of each of a take's tracks, in their order, and where it came from.
 * @returns {{ latencyMs: number, latencySource: string, soundChecked: boolean }[]}
 */
export function solveTrackLatencies ({ hearings }, tracks) {
  const tracksOf = deviceId => tracks.filter(track => track.deviceId === deviceId)
  const entries = Object.entries(hearings).map(([deviceId, heard]) => [deviceId, hearingsFor(heard, tracksOf(deviceId))])
  const deviceIds = [...new Set([...Object.keys(hearings), ...tracks.map(track => track.deviceId)])]
  const latencies = solveLatencies(Object.fromEntries(entries), deviceIds)
  return tracks.map(track => {
    const { latencyMs, checked, opening } = latencies[track.deviceId]
    if (track.opening === null && track.soundChecked) return {}
    const latencySource = !checked ? 'others' : opening === track.opening ? 'sweeps' : 'other_opening'
    return { latencyMs, latencySource, soundChecked: checked && track.timing === 'fitted' }
  })
}
