import { msToFrames } from '#core/utils'

/**
 * An unbroken stretch of a track, placed in the take.
 * @typedef {{ fromFrame: number, toFrame: number, trackFrameAt: (takeFrame: number) => number }} Stretch
 *   The bounds are whole take frames. Outside them, `trackFrameAt` goes on at the nominal rate.
 */

/** Splits a time map at its gaps, and moves it earlier by the microphone's latency. @returns {Stretch[]} */
export function placeStretches (timeMap, latencyMs) {
  const groups = []
  timeMap.forEach(([trackFrame, takeMs], index) => {
    if (index === 0 || trackFrame === timeMap[index - 1][0]) groups.push([])
    groups[groups.length - 1].push({ trackFrame, takeFrame: msToFrames(takeMs - latencyMs) })
  })
  return groups.filter(points => points.length > 1).map(points => ({
    fromFrame: Math.round(points[0].takeFrame),
    toFrame: Math.round(points[points.length - 1].takeFrame),
    trackFrameAt: takeFrame => interpolate(points, takeFrame)
  }))
}

function interpolate (points, takeFrame) {
  let low = 0
  let high = points.length - 1
  const edge = takeFrame <= points[low].takeFrame ? points[low] : takeFrame >= points[high].takeFrame && points[high]
  if (edge) return edge.trackFrame + takeFrame - edge.takeFrame
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if (points[middle].takeFrame <= takeFrame) low = middle
    else high = middle
  }
  const a = points[low]
  const b = points[high]
  return a.trackFrame + (takeFrame - a.takeFrame) * (b.trackFrame - a.trackFrame) / (b.takeFrame - a.takeFrame)
}

/** The parts of the stretches that lie in a span of take frames. */
export function stretchesWithin (stretches, fromFrame, toFrame) {
  return stretches
    .map(stretch => ({ stretch, from: Math.max(fromFrame, stretch.fromFrame), to: Math.min(toFrame, stretch.toFrame) }))
    .filter(({ from, to }) => from < to)
}
