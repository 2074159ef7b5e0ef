// A sound heard one way gives a phone's latency plus its distance. Phones whose distances from each other are known
// part the two, as satellites do for a receiver's clock. All lengths are in ms of flight, about 0.34 m each.

const REACH_MS = 21
const STEP_MS = 0.7
// How far a band's phones usually lie from their middle, along each axis.
const SPREAD_MS = 6
// Phones lie at different heights, which a plan cannot show.
const PLAN_SD_MS = 0.15
const BIN_MS = 0.25
const NEGLIGIBLE = 16
const TAIL_SHARE = 0.025

/** Where a point lies, from its distances to the origin and to a point on the x axis. */
function cornerOf (baseMs, fromOriginMs, fromBaseMs) {
  const x = (baseMs ** 2 + fromOriginMs ** 2 - fromBaseMs ** 2) / (2 * baseMs)
  return { x, y: Math.sqrt(Math.max(0, fromOriginMs ** 2 - x ** 2)) }
}

/**
 * Lays phones out on a plane. One whose distances from the two furthest apart are unknown is left out.
 * @param {(a: string, b: string) => number | undefined} flightMsOf
 * @returns {Map<string, { x: number, y: number, misfitMs: number }>}
 */
export function layOut (nodes, flightMsOf) {
  const spans = nodes.flatMap((a, index) => nodes.slice(0, index).map(b => ({ a, b, ms: flightMsOf(a, b) })))
  const reachOf = ({ a, b }) => nodes.filter(node => flightMsOf(a, node) >= 0 && flightMsOf(b, node) >= 0).length
  const [base] = spans.filter(span => span.ms > STEP_MS).sort((p, q) => reachOf(q) - reachOf(p) || q.ms - p.ms)
  if (!base) return new Map([[nodes[0], { x: 0, y: 0, misfitMs: 0 }]])

  const plan = new Map([[base.a, { x: 0, y: 0 }], [base.b, { x: base.ms, y: 0 }]])
  function misfitOf (node, { x, y }) {
    const missesMs = [...plan].filter(([other]) => other !== node)
      .map(([other, at]) => Math.hypot(at.x - x, at.y - y) - flightMsOf(node, other))
      .filter(Number.isFinite)
    return Math.hypot(...missesMs) / Math.sqrt(missesMs.length)
  }
  const corners = nodes.filter(node => !plan.has(node))
    .map(node => ({ node, ...cornerOf(base.ms, flightMsOf(base.a, node), flightMsOf(base.b, node)) }))
    .filter(corner => Number.isFinite(corner.x))
    .sort((p, q) => q.y - p.y)
  for (const { node, x, y } of corners) {
    plan.set(node, { x, y: misfitOf(node, { x, y }) <= misfitOf(node, { x, y: -y }) ? y : -y })
  }
  return new Map([...plan].map(([node, at]) => [node, { ...at, misfitMs: misfitOf(node, at) }]))
}

/** For each spot on the floor: the latency that fits best there, how badly it fits, and how unlikely the spot is. */
function scanFloor (ranges) {
  const [xs, ys, sums, signs] = ['x', 'y', 'ms', 'sign'].map(key => ranges.map(range => range[key]))
  const weights = ranges.map(range => 1 / (range.sdMs ** 2 + range.misfitMs ** 2 + PLAN_SD_MS ** 2))
  const total = weights.reduce((sum, weight) => sum + weight)
  const [middleX, middleY] = [xs, ys].map(values => values.reduce((sum, value) => sum + value) / values.length)
  const spots = { latencies: [], misfits: [], priors: [], sdMs: Math.sqrt(1 / total) }
  for (let dx = -REACH_MS; dx <= REACH_MS; dx += STEP_MS) {
    for (let dy = -REACH_MS; dy <= REACH_MS; dy += STEP_MS) {
      const away = dx * dx + dy * dy
      if (away > REACH_MS * REACH_MS) continue
      let sum = 0
      let squares = 0
      for (let i = 0; i < xs.length; i++) {
        const x = middleX + dx - xs[i]
        const y = middleY + dy - ys[i]
        const latencyMs = signs[i] * (sums[i] - Math.sqrt(x * x + y * y))
        sum += weights[i] * latencyMs
        squares += weights[i] * latencyMs * latencyMs
      }
      spots.latencies.push(sum / total)
      spots.misfits.push(squares - sum * sum / total)
      spots.priors.push(away / (SPREAD_MS * SPREAD_MS))
    }
  }
  return spots
}

/**
 * A phone's latency, over all the places where it could lie.
 * @param {{ x: number, y: number, misfitMs: number, ms: number, sign: 1 | -1, sdMs: number }[]} ranges each `ms` is the
 *   flight from that point plus `sign` times the latency
 * @returns {{ ms: number, errorMs: number }} the median, and the distance from it that covers 95% of the chance
 */
export function locate (ranges) {
  const { latencies, misfits, priors, sdMs } = scanFloor(ranges)
  // Ranges that fit nowhere hold an echo or a wrong peak, and are all trusted that much less.
  const doubt = Math.max(1, Math.min.apply(null, misfits) / Math.max(1, ranges.length - 3))
  const costs = misfits.map((misfit, spot) => misfit / doubt + priors[spot])
  const least = Math.min.apply(null, costs)
  const chances = new Map()
  let total = 0
  for (let spot = 0; spot < costs.length; spot++) {
    if (costs[spot] - least > NEGLIGIBLE) continue
    const bin = Math.round(latencies[spot] / BIN_MS)
    const chance = Math.exp((least - costs[spot]) / 2)
    chances.set(bin, (chances.get(bin) ?? 0) + chance)
    total += chance
  }

  const bins = [...chances].sort((a, b) => a[0] - b[0])
  function quantile (share) {
    let sum = 0
    return bins.find(([, chance]) => (sum += chance) >= share * total)[0] * BIN_MS
  }
  const [lowMs, ms, highMs] = [TAIL_SHARE, 0.5, 1 - TAIL_SHARE].map(quantile)
  return { ms, errorMs: Math.hypot(Math.max(ms - lowMs, highMs - ms), 2 * sdMs * Math.sqrt(doubt)) }
}
