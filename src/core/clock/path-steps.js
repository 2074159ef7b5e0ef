import { searchSorted } from './curve.js'
import { fitSlope, floorAt, heightsOf, sliceSide, spreadOf } from './envelope.js'

// Clocks do not step. When the floor of the pings' delay steps in one direction, the path or its load has changed.
// Left in, half of the step would go into the offset.

const MIN_STEP_MS = 0.8
// Rounds compared on each side of a step. The higher side needs the least count to show that its floor is real.
const COMPARED_ROUNDS = 40
const LEAST_ROUNDS = 8
// A smaller step is believed if chance would give it less often than this.
const MAX_CHANCE = 1e-6
const SURE_SPREADS = 4
const BLUNT_SPREADS = 1.5
// A round next to a step may belong to either side of it.
const DOUBTFUL_ROUNDS = 3
const SIZING_ROUNDS = 150
const BLOCK_ROUNDS = 20
const SILENCE_MS = 10000
const MAX_DRIFT = 150e-6

const lowest = heights => Math.min.apply(null, heights)
const ascending = values => Float64Array.from(values).sort()

/** The median slope between the lowest points of blocks of rounds, which a step does not move. */
function roughSlope (sides) {
  const slopes = [0]
  for (const { xs, ys, sign } of sides) {
    const lows = []
    for (let from = 0; from + BLOCK_ROUNDS <= xs.length; from += BLOCK_ROUNDS) {
      const block = ys.slice(from, from + BLOCK_ROUNDS)
      lows.push(from + block.indexOf(lowest(block)))
    }
    for (let i = 2; i < lows.length; i++) {
      slopes.push((sign * (ys[lows[i]] - ys[lows[i - 2]])) / (xs[lows[i]] - xs[lows[i - 2]]))
    }
  }
  const possible = ascending(slopes.filter(slope => Math.abs(slope) < MAX_DRIFT))
  return possible[possible.length >> 1]
}

/**
 * Over a long silence the clocks drift by an amount that is not yet known, and it would pass for a step. Drift leaves
 * the round trip as it was, so each silence is cut out with all but the change in the round trip.
 */
function withoutSilences (sides, slope) {
  const closed = sides.map(side => sliceSide(side, 0, side.xs.length))
  const [{ xs }] = sides
  for (let at = 1; at < xs.length; at++) {
    const silenceMs = xs[at] - xs[at - 1]
    if (silenceMs < SILENCE_MS) continue
    let end = at + 1
    while (end < at + COMPARED_ROUNDS && xs[end] - xs[end - 1] < SILENCE_MS) end++
    // The round that a silence fell in may have one trip on each side of it.
    const firsts = sides.map(side => searchSorted(side.xs, xs[at] - silenceMs / 2))
    // Timing files from 1.0.0 may hold such a round alone. Better no levelling than drift taken for a step.
    if (firsts.some(first => first === 0 || first >= end)) return null
    const [upMs, downMs] = closed.map((side, index) => {
      const first = firsts[index]
      const floorOf = (from, to) => floorAt(sliceSide(side, from, to), slope, side.xs[first])
      return floorOf(first, end) - floorOf(Math.max(0, first - COMPARED_ROUNDS), first)
    })
    const driftMs = slope * silenceMs + (Math.abs(upMs) < Math.abs(downMs) ? upMs : -downMs)
    closed.forEach((side, index) => {
      for (let later = firsts[index]; later < xs.length; later++) {
        side.xs[later] -= silenceMs
        side.ys[later] -= side.sign * driftMs
      }
    })
  }
  return closed
}

/** The chance that so many of the rounds before would lie under all of those after, if nothing had changed. */
function chanceOf (before, after) {
  const floor = lowest(after)
  const sorted = ascending(after)
  if (floor - lowest(before) > MIN_STEP_MS + SURE_SPREADS * (sorted[sorted.length >> 1] - floor)) return 0
  let chance = 1
  let left = before.length
  for (const height of before) if (height < floor) chance *= left / (left-- + after.length)
  return chance
}

/** The index of the first round after each rise of the floor. */
function findRises (heights) {
  const rises = []
  for (let at = 1; at + LEAST_ROUNDS <= heights.length; at++) {
    const limit = heights[at - 1] + MIN_STEP_MS
    if (heights[at] < limit || heights[at + 1] < limit || heights[at + 2] < limit) continue
    const after = heights.subarray(at, at + COMPARED_ROUNDS)
    if (lowest(after) < limit) continue
    const previous = rises[rises.length - 1]
    if (chanceOf(heights.subarray(Math.max(0, at - COMPARED_ROUNDS), at), after) > MAX_CHANCE) continue
    // The slow rounds just ahead of a rise look like small rises themselves.
    if (at - previous < LEAST_ROUNDS) rises.pop()
    rises.push(at)
  }
  return rises
}

/** The runs of rounds between one side's steps, as `{ from, to }`. A fall is a rise seen from the other end. */
function runsOf (side, slope) {
  const heights = heightsOf(side, slope, side.xs[0])
  const falls = findRises(heights.slice().reverse()).map(at => heights.length - at)
  const edges = [...ascending(new Set([0, ...findRises(heights), ...falls, heights.length]))]
  return edges.slice(1).map((to, index) => ({ from: edges[index], to }))
}

/** The part of a run that lies near round `at`, without the doubtful rounds at its ends if it can spare them. */
function partNear (side, { from, to }, at) {
  const spare = to - from >= 2 * DOUBTFUL_ROUNDS + LEAST_ROUNDS ? DOUBTFUL_ROUNDS : 0
  const first = Math.max(from === 0 ? 0 : from + spare, at - SIZING_ROUNDS)
  return sliceSide(side, first, Math.max(first, Math.min(to - spare, at + SIZING_ROUNDS)))
}

/** How far each run's floor lies above the first run's. */
function liftsOf (side, runs, slopeNear) {
  let liftMs = 0
  return runs.map((run, index) => {
    if (index === 0) return 0
    const slope = slopeNear(run.from)
    const [before, after] = [runs[index - 1], run].map(each =>
      heightsOf(partNear(side, each, run.from), slope, side.xs[run.from])
    )
    liftMs += lowest(after) - lowest(before)
    // A floor blunted by load is measured badly, and that error should not outlast the load.
    if (Math.abs(liftMs) < MIN_STEP_MS / 2 + BLUNT_SPREADS * spreadOf(before)) liftMs = 0
    return liftMs
  })
}

/** A doubtful round is lowered by the lesser amount, since a late round does no harm and an early one does. */
function lowered (side, runs, liftsMs) {
  const ys = side.ys.slice()
  runs.forEach(({ from, to }, index) => {
    for (let at = from; at < to; at++) {
      const beforeMs = at < from + DOUBTFUL_ROUNDS ? liftsMs[index - 1] : undefined
      const afterMs = at >= to - DOUBTFUL_ROUNDS ? liftsMs[index + 1] : undefined
      ys[at] -= Math.min(liftsMs[index], beforeMs ?? Infinity, afterMs ?? Infinity)
    }
  })
  return { ...side, ys }
}

/**
 * The same delays as they would have been had the path stayed as it began.
 * @param {import('./envelope.js').Side[]} sides up and down
 */
export function levelPathSteps (sides, usualSlope) {
  const rough = roughSlope(sides)
  const unbroken = withoutSilences(sides, rough)
  if (!unbroken) return sides
  const runs = unbroken.map(side => runsOf(side, rough))

  function slopeNear (at) {
    const parts = unbroken.flatMap((side, index) => runs[index].map(run => partNear(side, run, at)))
    const telling = parts.filter(part => part.xs.length >= LEAST_ROUNDS)
    return telling.length > 0 ? fitSlope(telling, usualSlope) : rough
  }

  return sides.map((side, index) =>
    runs[index].length > 1 ? lowered(side, runs[index], liftsOf(unbroken[index], runs[index], slopeNear)) : side)
}
