import { searchSorted } from './curve.js'
import { floorAt, sliceSide } from './envelope.js'

// When the driver loses a block, every later buffer comes that much later for its frame number: the floor of lateness
// steps up for good. After a stall of the JS thread it comes back down.

const MIN_GAP_MS = 1.8
const SURE_GAP_MS = 3
// The drift is only roughly known here. Leaning the floor upward by more than the doubt keeps a step from being hidden.
const LEAN = 0.0001
// Buffers are hardly ever slow for this long on end. Gaps that come closer together than this are taken for one.
const DOUBT_MS = 450
const HORIZON_MS = 3000
// Buffers held by a stall all come at once, so a step is believed only when they go on coming late for this long.
const LASTING_MS = 400
const SIZING_MS = 5000

/** The points that no later one undercuts. They climb as a staircase. */
function staircaseOf ({ xs, ys }, slope) {
  const stairs = []
  let floor = Infinity
  for (let index = xs.length - 1; index >= 0; index--) {
    const height = ys[index] - (slope - LEAN) * xs[index]
    if (height >= floor) continue
    floor = height
    stairs.push(index)
  }
  return stairs.reverse()
}

/** The index of the last point before each step. */
function findSteps (points, slope) {
  const { xs, ys } = points
  const stairs = staircaseOf(points, slope)
  const xOf = stair => xs[stairs[stair]]
  const rise = (from, to) => ys[stairs[to]] - ys[stairs[from]] - slope * (xOf(to) - xOf(from))
  const arrivalAt = index => xs[index] + ys[index]
  const beyond = (from, ms) => {
    let to = from
    while (to < stairs.length - 1 && xOf(to) <= xOf(from) + ms) to++
    return to
  }

  /**
   * Slow buffers from just before the gap are stairs too. The likeliest place for it leaves the most area under the
   * floor.
   */
  function lastStairBefore (foot) {
    let first = foot
    while (rise(foot, first + 1) < MIN_GAP_MS) first++
    const areaAfter = stair => rise(foot, stair + 1) * (xOf(first) + HORIZON_MS - xOf(stair))
    let best = first
    for (let stair = first + 1, end = beyond(first, DOUBT_MS); stair < end; stair++) {
      if (areaAfter(stair) > areaAfter(best)) best = stair
    }
    return best
  }

  const steps = []
  for (let foot = 0; foot < stairs.length - 1; foot++) {
    if (rise(foot, beyond(foot, DOUBT_MS)) < MIN_GAP_MS) continue
    foot = lastStairBefore(foot)
    if (arrivalAt(xs.length - 1) - arrivalAt(stairs[foot] + 1) >= LASTING_MS) steps.push(stairs[foot])
  }
  return steps
}

function sizeSteps (points, slope, steps) {
  const { xs } = points
  return steps.map((lastBefore, index) => {
    const x = xs[lastBefore]
    const from = Math.max((steps[index - 1] ?? -1) + 1, searchSorted(xs, x - SIZING_MS))
    const to = Math.min((steps[index + 1] ?? Infinity) + 1, searchSorted(xs, xs[lastBefore + 1] + SIZING_MS))
    const floorOf = (first, end) => floorAt(sliceSide(points, first, end), slope, x)
    return { lastBefore, ms: floorOf(lastBefore + 1, to) - floorOf(from, lastBefore + 1) }
  })
}

/**
 * @param {import('./envelope.js').Side} points lateness against the buffers' ends, both in ms
 * @param {number} slope the rough drift
 * @returns {{ lastBefore: number, ms: number }[]} each gap's size, and the index of the last point before it
 */
export function findGaps (points, slope) {
  const { xs } = points
  const found = sizeSteps(points, slope, findSteps(points, slope))
  // A small step just ahead of another is a rare long run of slow buffers, and belongs to the one that follows.
  const isReal = ({ lastBefore, ms }, index) =>
    ms >= (xs[found[index + 1]?.lastBefore] - xs[lastBefore] < 3 * DOUBT_MS ? SURE_GAP_MS : MIN_GAP_MS / 2)
  return sizeSteps(
    points,
    slope,
    found.filter(isReal).map(gap => gap.lastBefore)
  ).filter(gap => gap.ms >= MIN_GAP_MS / 2)
}
