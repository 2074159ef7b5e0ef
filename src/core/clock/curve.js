import { fitSlope, floorAt, sliceSide } from './envelope.js'

export const KNOT_MS = 30000
// A guess far beyond the evidence needs a better slope, so it draws on one more point for each such stretch.
const REACH_PER_POINT_MS = 250

/** The index of the first value that is not below `x`. */
export function searchSorted (xs, x) {
  let low = 0
  let high = xs.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (xs[middle] < x) low = middle + 1
    else high = middle
  }
  return low
}

/** The mean of the floors, each turned the way of the shared slope. With two sides the network's delay cancels. */
export const levelAt = (sides, slope, x) =>
  sides.reduce((sum, side) => sum + side.sign * floorAt(side, slope, x), 0) / sides.length

/**
 * Follows a floor that bends slowly, as crystals do when they warm. Each knot lies on a line fitted to the nearest
 * `windowPoints` points, and is worked out when first asked for.
 *
 * @param {import('./envelope.js').Side[]} sides all of one length
 * @returns {(x: number) => number}
 */
export function fitCurve (sides, { windowPoints, usualSlope }) {
  const [{ xs }] = sides
  const lines = new Map()
  const knots = new Map()

  function lineNear (x) {
    const beyondMs = Math.max(0, xs[0] - x, x - xs[xs.length - 1] - KNOT_MS)
    const count = Math.min(xs.length, windowPoints + Math.floor(beyondMs / REACH_PER_POINT_MS))
    const from = Math.max(0, Math.min(xs.length - count, searchSorted(xs, x) - (count >> 1)))
    const key = `${from} ${count}`
    if (!lines.has(key)) {
      const near = sides.map(side => sliceSide(side, from, from + count))
      const slope = fitSlope(near, usualSlope)
      lines.set(key, { slope, x, level: levelAt(near, slope, x) })
    }
    return lines.get(key)
  }

  function knot (index) {
    if (!knots.has(index)) {
      const x = xs[0] + index * KNOT_MS
      const line = lineNear(x)
      knots.set(index, line.level + line.slope * (x - line.x))
    }
    return knots.get(index)
  }

  return x => {
    const position = (x - xs[0]) / KNOT_MS
    const index = Math.floor(position)
    return knot(index) + (position - index) * (knot(index + 1) - knot(index))
  }
}
