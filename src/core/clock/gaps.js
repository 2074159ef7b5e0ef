import { searchSorted } from './curve.js'
import { floorAt, sliceSide } from './envelope.js'

// When the driver loses a block, every later buffer comes that much later for its frame number: the floor of lateness
// steps up for good. After a stall of the JS thread it comes back down.

const MIN_GAP_MS = 1.8
// The drift is only roughly known here. Leaning the floor upward by more than the doubt keeps a step from being hidden.
const LEAN = 0.0001
const RISE_WITHIN_MS = 500
const SETTLE_MS = 250
const LEVEL_TOLERANCE_MS = 0.3
// Buffers held by a stall all come at once, so a step is believed only when they go on coming late for this long.
const LASTING_MS = 300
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

/** The index of the last point that surely came before each step. */
function findSteps (points, slope) {
  const { xs, ys } = points
  const stairs = staircaseOf(points, slope)
  const rise = (from, to) => ys[stairs[to]] - ys[stairs[from]] - slope * (xs[stairs[to]] - xs[stairs[from]])
  const arrivalAt = index => xs[index] + ys[index]
  const beyond = (from, ms) => {
    let to = from
    while (to < stairs.length - 1 && xs[stairs[to]] <= xs[stairs[from]] + ms) to++
    return to
  }

  const steps = []
  for (let foot = 0; foot < stairs.length - 1; foot++) {
    if (rise(foot, beyond(foot, RISE_WITHIN_MS)) < MIN_GAP_MS) continue
    let top = foot + 1
    while (rise(foot, top) < MIN_GAP_MS) top++
    // That one may be a slow buffer from before the gap. What follows it shows the true new level.
    const settled = beyond(top, SETTLE_MS)
    let last = settled - 1
    while (last >= top && rise(last, settled) < LEVEL_TOLERANCE_MS) last--
    if (arrivalAt(xs.length - 1) - arrivalAt(stairs[last] + 1) >= LASTING_MS) steps.push(stairs[last])
    foot = last
  }
  return steps
}

/**
 * @param {import('./envelope.js').Side} points lateness against the buffers' ends, both in ms
 * @param {number} slope the rough drift
 * @returns {{ lastBefore: number, ms: number }[]} each gap's size, and the index of the last point before it
 */
export function findGaps (points, slope) {
  const { xs } = points
  const steps = findSteps(points, slope)
  return steps.map((lastBefore, index) => {
    const x = xs[lastBefore]
    const from = Math.max((steps[index - 1] ?? -1) + 1, searchSorted(xs, x - SIZING_MS))
    const to = Math.min((steps[index + 1] ?? Infinity) + 1, searchSorted(xs, xs[lastBefore + 1] + SIZING_MS))
    const floorOf = (first, end) => floorAt(sliceSide(points, first, end), slope, x)
    return { lastBefore, ms: floorOf(lastBefore + 1, to) - floorOf(from, lastBefore + 1) }
  }).filter(gap => gap.ms >= MIN_GAP_MS / 2)
}
