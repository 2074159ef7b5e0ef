import { chirpOf } from './hearings.js'
import { median, nodeOf } from './pairs.js'

/**
 * @typedef {object} Path A sound that started at one phone, as another heard it.
 * @property {string} from
 * @property {string} to
 * @property {number} ms the flight between the phones, plus the latency of `to` less that of `from`
 * @property {number} sdMs the standard deviation to expect
 * @property {'one_way' | 'music'} source
 */

// From a phone's speaker to its own microphone.
const OWN_FLIGHT_MS = 0.25
const CLEAR_SD_MS = 0.25
const FAINT_SD_MS = 0.6
// An arrival that is not the strongest may be an echo of a path that was blocked.
const DOUBTFUL_SD_MS = 3
const SAME_MS = 0.5
const MAX_LEAD_MS = 1
// An instrument is nearer to the other phones than its own phone is, or as far, so its lag falls short of the flight.
const MUSIC_SHORT_MS = 1
const MUSIC_SD_MS = 1.2

function pathOf ({ from, to, heard }) {
  const ms = median(heard.map(each => each.ms))
  const agreed = heard.filter(each => Math.abs(each.ms - ms) <= SAME_MS)
  if (agreed.length * 2 <= heard.length) return []
  const direct = agreed.filter(each => each.leadMs <= MAX_LEAD_MS)
  const isClear = direct.some(each => each.isClear)
  // A faint arrival that came only once may have been a note of the band's.
  if (!isClear && agreed.length < 2) return []
  const sdMs = isClear ? CLEAR_SD_MS : direct.length > 1 ? FAINT_SD_MS : DOUBTFUL_SD_MS
  return [{ from, to, ms, sdMs, source: 'one_way' }]
}

/** @returns {Path[]} one for each phone that heard another's sweeps, whether or not it was heard in turn */
export function sweepPaths (hearingsByDevice) {
  const entries = Object.entries(hearingsByDevice)
  const own = new Map(entries.flatMap(([deviceId, hearings]) =>
    hearings.filter(each => each.from === deviceId && each.leadMs <= MAX_LEAD_MS).map(each => [chirpOf(each), each])))
  const paths = new Map()
  for (const [deviceId, hearings] of entries) {
    for (const hearing of hearings) {
      const start = own.get(chirpOf(hearing))
      if (!start || hearing.from === deviceId) continue
      const ends = { from: nodeOf(start.from, start.opening), to: nodeOf(deviceId, hearing.opening) }
      const key = `${ends.from} ${ends.to}`
      if (!paths.has(key)) paths.set(key, { ...ends, heard: [] })
      paths.get(key).heard.push({ ...hearing, ms: hearing.atHostMs - start.atHostMs + OWN_FLIGHT_MS })
    }
  }
  return [...paths.values()].flatMap(pathOf)
}

/**
 * @param {{ from: string, to: string, ms: number }[]} lags by track id: how much later the instrument beside `from` is
 *   in `to`
 * @returns {Path[]}
 */
export function musicPaths (lags, nodesByTrack) {
  return lags
    .map(({ from, to, ms }) => ({ from: nodesByTrack.get(from), to: nodesByTrack.get(to), ms: ms + MUSIC_SHORT_MS }))
    .filter(({ from, to }) => from && to && from !== to)
    .map(path => ({ ...path, sdMs: MUSIC_SD_MS, source: 'music' }))
}
