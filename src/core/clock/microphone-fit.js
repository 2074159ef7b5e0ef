import { framesToMs, msToFrames } from '#core/utils'
import { fitCurve, searchSorted } from './curve.js'
import { findGaps } from './gaps.js'

const AUDIO_CLOCKS = { windowPoints: 120, usualSlope: 200e-6 }
const BIN_MS = 1000
const MAX_DRIFT = 0.001
// A lost block lies somewhere in the buffer after the last prompt one, or a little later if that buffer was only slow.
const GAP_AFTER_MS = 20

function pointsOf (batches) {
  const points = { xs: [], ys: [], sign: 1 }
  for (const batch of batches) {
    for (let i = 0; i < batch.length; i += 2) {
      const x = framesToMs(batch[i])
      points.xs.push(x)
      points.ys.push(batch[i + 1] - x)
    }
  }
  return points
}

/** The lowest point of each second, with the gaps before it taken out. */
function lowestEachSecond ({ xs, ys }, gaps = []) {
  const kept = { xs: [], ys: [], sign: 1 }
  let count = 0
  let binEndX = -Infinity
  let gapIndex = 0
  let lostMs = 0
  for (let i = 0; i < xs.length; i++) {
    if (i > gaps[gapIndex]?.lastBefore) lostMs += gaps[gapIndex++].ms
    const y = ys[i] - lostMs
    if (xs[i] >= binEndX) {
      binEndX = xs[i] + BIN_MS
      count++
    } else if (y >= kept.ys[count - 1]) continue
    kept.xs[count - 1] = xs[i]
    kept.ys[count - 1] = y
  }
  return kept
}

/** The median slope over a few seconds, which gaps and stalls hardly move. */
function roughSlope ({ xs, ys }) {
  const slopes = []
  for (let i = 2; i < xs.length; i++) {
    const slope = (ys[i] - ys[i - 2]) / (xs[i] - xs[i - 2])
    if (Math.abs(slope) < MAX_DRIFT) slopes.push(slope)
  }
  return Float64Array.from(slopes).sort()[slopes.length >> 1] ?? 0
}

/**
 * When each frame left the microphone, by this phone's system clock.
 *
 * @param {number[][]} batches of end frames and arrival times, as `createArrivals` keeps them
 * @returns {null | { gaps: { frame: number, ms: number }[], localMsAt: (frame: number) => number }} a gap comes just before its frame
 */
export function fitMicrophone (batches) {
  const points = pointsOf(batches)
  if (points.xs.length === 0) return null
  const found = findGaps(points, roughSlope(lowestEachSecond(points)))
  const latenessAt = fitCurve([lowestEachSecond(points, found)], AUDIO_CLOCKS)

  const gaps = found.map(({ lastBefore, ms }) => ({ frame: Math.round(msToFrames(points.xs[lastBefore] + GAP_AFTER_MS)), ms }))
  const gapFrames = gaps.map(gap => gap.frame)
  const lostBefore = [0]
  for (const gap of gaps) lostBefore.push(lostBefore[lostBefore.length - 1] + gap.ms)

  function localMsAt (frame) {
    const x = framesToMs(frame)
    return x + latenessAt(x) + lostBefore[searchSorted(gapFrames, Math.floor(frame) + 1)]
  }

  return { gaps, localMsAt }
}
