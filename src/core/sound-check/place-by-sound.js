import { layOut, locate } from './floor-plan.js'
import { median } from './pairs.js'

/**
 * @typedef {{ shiftMs: number, errorMs: number, source: string }} Placing Where a group lies against the first one.
 */

const MIN_FLIGHT_MS = -1
const MAX_FLIGHT_MS = 45
// Players stand up to a metre from their phones, and no count of pairs averages that out.
const BOTH_WAYS_ERROR_MS = 2
const ONE_PAIR_ERROR_MS = 3
// A blocked path passes for a longer one, and only many callers can show it up.
const ONE_WAY_ERROR_MS = 1.5
const RANGES_FOR_A_FIX = 3
const REFINEMENTS = 2

const keyOf = (from, to) => `${from} ${to}`

/** The surest path in each direction between each two groups, as if it ran between their zero points. */
function pathsBetween (groups, paths) {
  const best = new Map()
  for (const path of paths) {
    const [from, to] = [path.from, path.to].map(node => groups.findIndex(group => group.has(node)))
    if (from < 0 || to < 0) continue
    const key = keyOf(path.from, path.to)
    const ms = path.ms - groups[to].get(path.to).ms + groups[from].get(path.from).ms
    if (!(best.get(key)?.sdMs <= path.sdMs)) best.set(key, { ...path, ms, fromGroup: from, toGroup: to })
  }
  return best
}

/**
 * Places the groups that sweeps could not join, by sound that crossed between their phones.
 * @param {import('./groups.js').Group[]} groups the first stays where it is
 * @param {import('./paths.js').Path[]} allPaths whose ends are one node for each phone in a group
 * @returns {(Placing | undefined)[]}
 */
export function placeBySound (groups, allPaths) {
  const byEnds = pathsBetween(groups, allPaths)
  const paths = [...byEnds.values()]
  const placings = groups.map((_, index) => index === 0 ? { shiftMs: 0, errorMs: 0 } : undefined)
  const isAnchor = (other, index) => other !== index && placings[other] !== undefined

  /** Sound both ways: the flight cancels. */
  function byPairs (index) {
    const pairs = paths
      .filter(path => path.toGroup === index && isAnchor(path.fromGroup, index))
      .flatMap(there => {
        const back = byEnds.get(keyOf(there.to, there.from))
        const flightMs = (there.ms + back?.ms) / 2
        // Sweeps heard both ways come here only if they were refused as a pair.
        if (!(flightMs >= MIN_FLIGHT_MS && flightMs <= MAX_FLIGHT_MS)) return []
        return [
          { ms: placings[there.fromGroup].shiftMs + (there.ms - back.ms) / 2, sources: [there.source, back.source] }
        ]
      })
    if (pairs.length === 0) return undefined
    const shiftMs = median(pairs.map(pair => pair.ms))
    const scatterMs = median(pairs.map(pair => Math.abs(pair.ms - shiftMs)))
    const source = pairs.some(pair => pair.sources.includes('music')) ? 'music' : 'one_way'
    return {
      shiftMs,
      errorMs: Math.max(pairs.length > 1 ? BOTH_WAYS_ERROR_MS : ONE_PAIR_ERROR_MS, 2 * scatterMs),
      source
    }
  }

  function flightMsOf (a, b) {
    const [path] = [byEnds.get(keyOf(a, b)), byEnds.get(keyOf(b, a))].filter(Boolean).sort((p, q) => p.sdMs - q.sdMs)
    return path && Math.max(0, path.ms - placings[path.toGroup].shiftMs + placings[path.fromGroup].shiftMs)
  }

  /** The paths between the placed phones and the group's best connected phone, surest first. */
  function rangesOf (index) {
    const ranges = paths
      .flatMap(path => {
        const { from, to, fromGroup, toGroup, ms } = path
        if (toGroup === index && isAnchor(fromGroup, index)) {
          return [{ ...path, own: to, anchor: from, sign: 1, ms: ms + placings[fromGroup].shiftMs }]
        }
        const isHeard = fromGroup === index && isAnchor(toGroup, index)
        return isHeard ? [{ ...path, own: from, anchor: to, sign: -1, ms: ms - placings[toGroup].shiftMs }] : []
      })
      .sort((a, b) => a.sdMs - b.sdMs)
    return (
      ranges.map(({ own }) => ranges.filter(range => range.own === own)).sort((a, b) => b.length - a.length)[0] ?? []
    )
  }

  function byDistances (index) {
    const ranges = rangesOf(index)
    if (ranges.length === 0) return undefined
    const plan = layOut([...new Set(ranges.map(range => range.anchor))], flightMsOf)
    const placed = ranges
      .filter(range => plan.has(range.anchor))
      .map(range => ({ ...range, ...plan.get(range.anchor) }))
    const { ms, errorMs } = locate(placed)
    const source = placed.some(range => range.source === 'music') ? 'music' : 'one_way'
    return { shiftMs: ms, errorMs: Math.max(ONE_WAY_ERROR_MS, errorMs), source }
  }

  const waiting = () => [...groups.keys()].filter(index => !placings[index])
  const paired = []
  function placePaired () {
    const [next] = waiting().map(index => ({ index, placing: byPairs(index) })).filter(each => each.placing)
      .sort((a, b) => a.placing.errorMs - b.placing.errorMs)
    if (!next) return
    placings[next.index] = next.placing
    paired.push(next.index)
    placePaired()
  }

  placePaired()
  for (let step = 0; step < REFINEMENTS; step++) for (const index of paired) placings[index] = byPairs(index)
  // Phones placed by distance are too unsure to place others, so all are worked out before any is put down.
  const hasFix = index => rangesOf(index).filter(range => range.source === 'one_way').length >= RANGES_FOR_A_FIX
  const located = [...paired.filter(hasFix), ...waiting()].map(index => ({ index, placing: byDistances(index) }))
  for (const { index, placing } of located) {
    if (placing && !(placings[index]?.errorMs < placing.errorMs)) placings[index] = placing
  }
  return placings
}
