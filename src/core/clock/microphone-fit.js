import { framesToMs, msToFrames } from '#core/utils'
import { fitCurve, searchSorted } from './curve.js'
import { findGaps } from './gaps.js'

const AUDIO_CLOCKS = { windowPoints: 120, usualSlope: 200e-6 }
const BIN_MS = 1000
const MAX_DRIFT = 0.02
// Slopes this near to each other come from one steady stretch.
const SAME_DRIFT = 0.0003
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

/** The commonest slope from one second to the next. Gaps and stalls hardly move it, though they spoil most seconds. */
function roughSlope ({ xs, ys }) {
  const found = []
  for (let i = 2; i < xs.length; i++) {
    const slope = (ys[i] - ys[i - 2]) / (xs[i] - xs[i - 2])
    if (Math.abs(slope) < MAX_DRIFT) found.push(slope)
  }
  const slopes = Float64Array.from(found).sort()
  // A lost block only ever steepens a slope, so the lowest sizeable cluster is the true one.
  for (let from = 0, to = 0; from < slopes.length; from++) {
    const width = SAME_DRIFT + Math.abs(slopes[from]) / 10
    while (slopes[to] <= slopes[from] + width) to++
    if (to - from >= Math.max(2, slopes.length / 4)) {
      return slopes[(from + searchSorted(slopes, slopes[from] + 2 * width)) >> 1]
    }
  }
  return 0
}

/**
 * When each frame left the microphone, by this phone's system clock.
 *
 * @param {number[][]} batches of end frames and arrival times, as `createArrivals` keeps them
 * @returns {null | { gaps: { frame: number, ms: number }[], localMsAt: (frame: number) => number }} a gap comes just
 *   before its frame
 */
export function fitMicrophone (batches) {
  const points = pointsOf(batches)
  if (points.xs.length === 0) return null
  const rough = roughSlope(lowestEachSecond(points))
  // The fits below take a slope to be small, so a far-off rate is taken out first.
  const drift = Math.abs(rough) > 2 * AUDIO_CLOCKS.usualSlope ? rough : 0
  if (drift !== 0) points.ys = points.ys.map((y, i) => y - drift * points.xs[i])
  const found = findGaps(points, rough - drift)
  const latenessAt = fitCurve([lowestEachSecond(points, found)], AUDIO_CLOCKS)

  const gaps = found.map(({ lastBefore, ms }) => ({
    frame: Math.round(msToFrames(points.xs[lastBefore] + GAP_AFTER_MS)),
    ms
  }))
  const gapFrames = gaps.map(gap => gap.frame)
  const lostBefore = [0]
  for (const gap of gaps) lostBefore.push(lostBefore[lostBefore.length - 1] + gap.ms)

  function localMsAt (frame) {
    const x = framesToMs(frame)
    return x * (1 + drift) + latenessAt(x) + lostBefore[searchSorted(gapFrames, Math.floor(frame) + 1)]
  }

  return { gaps, localMsAt }
}
