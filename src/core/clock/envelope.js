// A message or a buffer can come late by any amount, but never early. So its delays, drawn against time, rest on a
// straight floor, and the floor's slope is the rate between the two clocks.

/**
 * @typedef {{ xs: number[], ys: number[], sign: 1 | -1 }} Side One series of delays `ys` at rising times `xs`, in ms.
 *   Its floor climbs at `sign` times the shared slope.
 */

const MAX_SLOPE = 0.002
const HALVINGS = 22
// How far the lowest few points lie apart says how sharp the floor is.
// Points further up than this many spreads have no say.
const SPREAD_RANK = 6
const SPREADS_HEARD = 4
const UNEQUAL_SPREADS = 4
const MIN_SPREAD_MS = 0.002
// What the points are worth against the prior, per spread: found by Monte-Carlo runs over several kinds of Wi-Fi.
const EVIDENCE_PER_SPREAD = 12

/** Finds where a falling function crosses zero. */
function findSlope (gradientAt) {
  let low = -MAX_SLOPE
  let high = MAX_SLOPE
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2
    if (gradientAt(middle) > 0) low = middle
    else high = middle
  }
  return (low + high) / 2
}

function lowerHull ({ xs, ys, sign }) {
  const hull = { xs: [], ys: [], sign }
  let count = 0
  for (let i = 0; i < xs.length; i++) {
    const x = xs[i]
    const y = ys[i]
    while (count > 1 && (hull.ys[count - 1] - hull.ys[count - 2]) * (x - hull.xs[count - 2]) >=
      (y - hull.ys[count - 2]) * (hull.xs[count - 1] - hull.xs[count - 2])) count--
    hull.xs[count] = x
    hull.ys[count++] = y
  }
  hull.xs.length = hull.ys.length = count
  return hull
}

/** Each point's delay once the slope is taken out, as it would be at time `atX`. */
export function heightsOf ({ xs, ys, sign }, slope, atX) {
  const heights = new Float64Array(xs.length)
  const climb = sign * slope
  for (let i = 0; i < xs.length; i++) heights[i] = ys[i] - climb * (xs[i] - atX)
  return heights
}

const lowest = heights => Math.min.apply(null, heights)

/** The floor under one side at time `atX`, for a given slope. */
export const floorAt = (side, slope, atX) => lowest(heightsOf(side, slope, atX))

/** How fast one side's floor at `middleX` rises with the slope, when the floor is a minimum made soft by `spread`. */
function gradientOf (side, slope, middleX, spread) {
  const heights = heightsOf(side, slope, middleX)
  const floor = lowest(heights)
  let weights = 0
  let moment = 0
  for (let i = 0; i < heights.length; i++) {
    const weight = Math.exp((floor - heights[i]) / spread)
    weights += weight
    moment += weight * (side.xs[i] - middleX)
  }
  return -side.sign * moment / weights
}

export function spreadOf (heights) {
  const sorted = heights.slice().sort()
  return Math.max(MIN_SPREAD_MS, sorted[Math.min(SPREAD_RANK, sorted.length - 1)] - sorted[0])
}

/** Floors of much the same sharpness are taken as equal, which is steadier than trusting each one's own figure. */
function shareSpreads (spreads) {
  if (Math.max(...spreads) > UNEQUAL_SPREADS * Math.min(...spreads)) return spreads
  return spreads.map(() => spreads.reduce((sum, spread) => sum + spread) / spreads.length)
}

/** The points near the floor, and the hull, which keeps the floor under all the rest at any slope. */
function pointsNear (side, hull, heights, spread) {
  const limit = lowest(heights) + SPREADS_HEARD * spread
  const kept = { xs: [], ys: [], sign: side.sign }
  for (let i = 0, corner = 0; i < heights.length; i++) {
    if (side.xs[i] === hull.xs[corner]) corner++
    else if (heights[i] > limit) continue
    kept.xs.push(side.xs[i])
    kept.ys.push(side.ys[i])
  }
  return kept
}

/**
 * The one slope that lifts all the floors highest. The exact answer rests on just three points, so it is only the
 * first guess: letting every point near the floor have a say cuts the error by a third, and the sharper floor counts
 * for more.
 *
 * @param {Side[]} sides
 * @param {number} usualSlope how steep such slopes tend to be, which steadies the fit while the points span little time
 */
export function fitSlope (sides, usualSlope) {
  const middles = sides.map(({ xs }) => xs.reduce((sum, x) => sum + x, 0) / xs.length)
  const search = floors =>
    findSlope(slope =>
      floors.reduce(
        (sum, { points, middleX, spread }) =>
          sum + (gradientOf(points, slope, middleX, spread) * EVIDENCE_PER_SPREAD) / spread,
        -slope / usualSlope ** 2
      )
    )
  const hulls = sides.map((side, i) => ({ points: lowerHull(side), middleX: middles[i], spread: MIN_SPREAD_MS }))
  const guess = search(hulls)

  // Each floor's sharpness is judged at its own best slope, since any other would blunt it.
  const spreads = shareSpreads(sides.map((side, i) => spreadOf(heightsOf(side, search([hulls[i]]), middles[i]))))
  return search(hulls.map(({ points, middleX }, i) => ({
    points: pointsNear(sides[i], points, heightsOf(sides[i], guess, middleX), spreads[i]),
    middleX,
    spread: spreads[i]
  })))
}

export const sliceSide = ({ xs, ys, sign }, from, to) => ({ xs: xs.slice(from, to), ys: ys.slice(from, to), sign })
