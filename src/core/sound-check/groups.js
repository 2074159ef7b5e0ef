import { linksOf, nodeOf } from './pairs.js'

/**
 * @typedef {{ deviceId: string, opening: string | null, route?: string, reportedLatencyMs?: number | null }} Input One
 *   opening of one phone's microphone. Tracks and hearings both have these fields.
 * @typedef {Map<string, { ms: number, errorMs: number, source: string }>} Group Openings, by node, whose latencies are
 *   known against each other but not against any other group's.
 */

const SWEEPS_ERROR_MS = 0.3
const REOPENING_ERROR_MS = 0.6
// A driver whose report moves further than this has opened its input differently.
const SAME_REPORT_MS = 1.5
const ITERATIONS = 30
const CLEAR_WEIGHT = 10

const mean = values => values.reduce((sum, value) => sum + value) / values.length

/** Whether a measurement of one opening can stand for another of the same phone. */
export function isSameInput (one, other) {
  const reportsMs = [one.reportedLatencyMs ?? NaN, other.reportedLatencyMs ?? NaN]
  return (
    (!one.route || !other.route || one.route === other.route) &&
    !(Math.abs(reportsMs[0] - reportsMs[1]) > SAME_REPORT_MS)
  )
}

/** Least squares over all the pairs that can be reached from one node, which is put at zero to begin with. */
function solvePairs (start, links) {
  const latencies = new Map([[start, 0]])
  if (!links.has(start)) return latencies
  for (const [node, ms] of latencies) {
    for (const pair of links.get(node).values()) if (!latencies.has(pair.to)) latencies.set(pair.to, ms + pair.ms)
  }
  for (let iteration = 0; iteration < ITERATIONS; iteration++) {
    for (const node of latencies.keys()) {
      let sum = 0
      let weights = 0
      for (const pair of links.get(node).values()) {
        const weight = pair.isClear ? CLEAR_WEIGHT : 1
        sum += weight * (latencies.get(pair.to) - pair.ms)
        weights += weight
      }
      latencies.set(node, sum / weights)
    }
  }
  return latencies
}

/** For each node of `solved` whose phone the group already knows on the same input: the shift that would join them. */
function tiesBetween (group, solved, inputs) {
  return [...solved].flatMap(([node, ms]) => {
    const input = inputs.get(node)
    const [known] = [...group].reverse()
      .filter(([other]) => inputs.get(other).deviceId === input.deviceId && isSameInput(inputs.get(other), input))
      .map(([, place]) => place)
      .sort((a, b) => a.errorMs - b.errorMs)
    return known ? [{ shiftMs: known.ms - ms, errorMs: known.errorMs }] : []
  })
}

/**
 * Starts from the first of `waiting`, and takes out of that list all that other openings of the same phones tie to it.
 */
function growGroup (waiting, inputs) {
  const group = new Map()
  function add (solved, shiftMs, errorMs, source) {
    waiting.splice(waiting.indexOf(solved), 1)
    for (const [node, ms] of solved) group.set(node, { ms: ms + shiftMs, errorMs, source })
  }
  add(waiting[0], 0, SWEEPS_ERROR_MS, 'sweeps')
  while (true) {
    const solved = waiting.find(each => tiesBetween(group, each, inputs).length > 0)
    if (!solved) return group
    const ties = tiesBetween(group, solved, inputs)
    const errorMs = Math.hypot(mean(ties.map(tie => tie.errorMs)), REOPENING_ERROR_MS / Math.sqrt(ties.length))
    add(solved, mean(ties.map(tie => tie.shiftMs)), errorMs, solved.size > 1 ? 'sweeps' : 'other_opening')
  }
}

/** Every opening that was heard or is asked about, by node. What is asked about has the later word on its input. */
export function inputsOf (hearingsByDevice, asked) {
  const heard = Object.entries(hearingsByDevice).flatMap(([deviceId, hearings]) =>
    hearings.map(each => ({ ...each, deviceId }))
  )
  return new Map([...heard, ...asked].map(input => [nodeOf(input.deviceId, input.opening), input]))
}

export const countPhones = (nodes, inputs) => new Set([...nodes].map(node => inputs.get(node).deviceId)).size

/**
 * Sorts openings into groups, by sweeps that were heard both ways and by reopenings of the same input.
 * @param {import('./pairs.js').Pair[]} pairs
 * @param {Map<string, Input>} inputs
 * @param {string[]} askedNodes
 * @returns {Group[]} first the one that holds most of the phones asked about
 */
export function groupOpenings (pairs, inputs, askedNodes) {
  const links = linksOf(pairs)
  const waiting = []
  for (const node of inputs.keys()) if (!waiting.some(solved => solved.has(node))) waiting.push(solvePairs(node, links))
  const countAsked = group =>
    countPhones(
      askedNodes.filter(node => group.has(node)),
      inputs
    )
  const widestFirst = (a, b) =>
    countAsked(b) - countAsked(a) || countPhones(b.keys(), inputs) - countPhones(a.keys(), inputs)
  // An opening that no sweep measured must hang on one that was measured, and not the other way round.
  waiting.sort((a, b) => (b.size > 1) - (a.size > 1) || widestFirst(a, b))

  const groups = []
  while (waiting.length > 0) groups.push(growGroup(waiting, inputs))
  return groups.sort(widestFirst)
}
