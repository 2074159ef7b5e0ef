import { toMicroseconds } from '#core/time-map'
import { countPhones, groupOpenings, inputsOf } from './groups.js'
import { IN_SYNC_MS } from './label.js'
import { median, nodeOf, trustedPairs } from './pairs.js'
import { musicPaths, sweepPaths } from './paths.js'
import { placeBySound } from './place-by-sound.js'

/** @typedef {import('./place-by-sound.js').Placing} Placing */

const REPORT_ERROR_MS = 2.5
const REPORTS_MS = { least: 0.5, most: 150 }

const nodeOfTrack = track => nodeOf(track.deviceId, track.opening)

/** A phone's hearings up to its tracks' last opening, so that a later opening never changes a finished take. */
function hearingsUpTo (hearings, tracks) {
  const last = hearings.findLastIndex(hearing => tracks.some(track => track.opening === hearing.opening))
  return last < 0 ? hearings : hearings.slice(0, last + 1)
}

/** The paths, with each phone's openings within a group taken as one, since the phone is likely to lie where it lay. */
function pathsByPhone (groups, inputs, paths) {
  const standIns = new Map(groups.flatMap(group => [...group].map(([node, { ms }]) => {
    const first = [...group.keys()].find(other => inputs.get(other).deviceId === inputs.get(node).deviceId)
    return [node, { node: first, ms: ms - group.get(first).ms }]
  })))
  return paths.map(path => {
    const [from, to] = [standIns.get(path.from), standIns.get(path.to)]
    return { ...path, from: from.node, to: to.node, ms: path.ms - to.ms + from.ms }
  })
}

/** With no two tracks joined by sweeps, the one that shares most sound with the others is the best to measure from. */
function anchorFirst (groups, paths) {
  const isAnswered = path => paths.some(back => back.from === path.to && back.to === path.from)
  const scoreOf = group =>
    paths.filter(path => group.has(path.from)).reduce((sum, path) => sum + (isAnswered(path) ? 10 : 1), 0)
  return [...groups].sort((a, b) => scoreOf(b) - scoreOf(a))
}

/** Where each group's reports would put it, if they can be a latency at all. */
function reportedShiftOf (group, inputs) {
  const shiftsMs = [...group].flatMap(([node, { ms }]) => {
    const reportedMs = inputs.get(node).reportedLatencyMs
    return reportedMs >= REPORTS_MS.least && reportedMs <= REPORTS_MS.most ? [reportedMs - ms] : []
  })
  return shiftsMs.length > 0 ? median(shiftsMs) : undefined
}

/** A report places a group that nothing else does, and sharpens a vague placing that it agrees with. */
function withReports (placings, reportsMs) {
  const zeros = placings.flatMap((placing, index) =>
    placing && reportsMs[index] !== undefined ? [{ ...placing, ms: reportsMs[index] - placing.shiftMs }] : []
  )
  const leastErrorMs = Math.min(...zeros.map(zero => zero.errorMs))
  const sureMs = zeros.filter(zero => zero.errorMs <= Math.max(REPORT_ERROR_MS, leastErrorMs)).map(zero => zero.ms)
  const knownMs = reportsMs.filter(ms => ms !== undefined)
  if (knownMs.length === 0) return placings
  // With no phone both placed and reporting, the reporting phones are taken to be like the placed ones.
  const zeroMs = median(sureMs.length > 0 ? sureMs : knownMs)

  return placings.map((placing, index) => {
    if (reportsMs[index] === undefined) return placing
    const reported = { shiftMs: reportsMs[index] - zeroMs, errorMs: REPORT_ERROR_MS, source: 'reported' }
    if (!placing) return reported
    const isSharper = placing.errorMs > REPORT_ERROR_MS && placing.errorMs > leastErrorMs
    // Twice the error, since a vague placing may rest on an echo.
    const agrees = Math.abs(reported.shiftMs - placing.shiftMs) <= 2 * placing.errorMs + REPORT_ERROR_MS
    return isSharper && agrees ? reported : placing
  })
}

/**
 * A track with no evidence takes the median. So does one whose coarse evidence cannot tell it from a band of like
 * phones: the clocks alone line those up better than any coarse source could.
 */
function settle (estimates) {
  const known = estimates.filter(Boolean)
  const exact = known.filter(each => each.errorMs <= IN_SYNC_MS)
  const usualMs = known.length > 0 ? median((exact.length > 0 ? exact : known).map(each => each.ms)) : 0
  const isUsual = each => Math.abs(each.ms - usualMs) <= Math.max(IN_SYNC_MS, each.errorMs)
  const areAlike = known.filter(isUsual).length > Math.max(1, known.length / 2)
  return estimates.map(each => {
    if (!each) return { ms: usualMs, errorMs: null, source: 'others' }
    if (each.errorMs <= IN_SYNC_MS || !areAlike || !isUsual(each)) return each
    return { ...each, ms: usualMs, errorMs: each.errorMs + Math.abs(each.ms - usualMs) }
  })
}

function estimate (allHearings, lags, tracks) {
  const hearings = Object.fromEntries(Object.entries(allHearings).map(([deviceId, heard]) =>
    [deviceId, hearingsUpTo(heard, tracks.filter(track => track.deviceId === deviceId))]))
  const inputs = inputsOf(hearings, tracks)
  const nodes = tracks.map(nodeOfTrack)
  let groups = groupOpenings(trustedPairs(hearings), inputs, nodes)
  const isChecked = countPhones(groups[0].keys(), inputs) > 1
  if (isChecked && nodes.every(node => groups[0].has(node))) return nodes.map(node => groups[0].get(node))

  const nodesByTrack = new Map(tracks.map(track => [track.id, nodeOfTrack(track)]))
  const paths = pathsByPhone(groups, inputs, [...sweepPaths(hearings), ...musicPaths(lags, nodesByTrack)])
  if (!isChecked) groups = anchorFirst(groups, paths)
  const bySound = placeBySound(groups, paths)
  if (!isChecked) {
    // The phone that the others were measured from is as sure as the surest of them.
    const [surest] = bySound.slice(1).filter(Boolean).sort((a, b) => a.errorMs - b.errorMs)
    bySound[0] = surest && { ...surest, shiftMs: 0, errorMs: Math.min(surest.errorMs, REPORT_ERROR_MS) }
  }
  const placings = withReports(bySound, groups.map(group => reportedShiftOf(group, inputs)))

  return nodes.map(node => {
    const index = groups.findIndex(group => group.has(node))
    const [placing, within] = [placings[index], groups[index].get(node)]
    if (!placing) return undefined
    return {
      ms: placing.shiftMs + within.ms,
      errorMs: Math.hypot(placing.errorMs, within.errorMs),
      source: placing.source ?? within.source
    }
  })
}

/**
 * The input latency of each of a take's tracks, in their order and counted from the lowest, by the best source that
 * it has. `errorMs` is how far that may be off, or null if nothing says.
 * @returns {{ latencyMs: number, latencySource: string, errorMs: number | null, soundChecked: boolean }[]}
 */
export function solveTrackLatencies ({ hearings, music }, tracks) {
  if (tracks.length === 0) return []
  const estimates = settle(estimate(hearings, music?.lags ?? [], tracks))
  const lowestMs = Math.min(...estimates.map(each => each.ms))
  return estimates.map(({ ms, errorMs, source }, index) => {
    const isKnown = errorMs !== null && tracks[index].timing === 'fitted'
    return {
      latencyMs: toMicroseconds(ms - lowestMs),
      latencySource: source,
      errorMs: isKnown ? toMicroseconds(errorMs) : null,
      soundChecked: isKnown && errorMs <= IN_SYNC_MS
    }
  })
}
