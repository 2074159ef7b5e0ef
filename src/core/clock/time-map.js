import * as v from 'valibot'
import { msToFrames } from '#core/utils'
import { KNOT_MS } from './curve.js'

/**
 * @typedef {[number, number][]} TimeMap Points of frame and take time in ms, joined by straight lines. Frames never
 *   fall and times always rise; two points at one frame are a gap, which plays as silence.
 */

// Room for a block lost twice a second for an hour.
const MAX_POINTS = 20000
const KNOT_FRAMES = msToFrames(KNOT_MS)

const isInOrder = points => points.every(([frame, ms], i) => i === 0 ? frame === 0 : frame >= points[i - 1][0] && ms > points[i - 1][1])

export const timeMapSchema = v.pipe(
  v.array(v.strictTuple([v.pipe(v.number(), v.safeInteger()), v.pipe(v.number(), v.finite())])),
  v.minLength(2),
  v.maxLength(MAX_POINTS),
  v.check(isInOrder)
)

export const toMicroseconds = ms => Math.round(ms * 1000) / 1000

/**
 * @param {(frame: number) => number} takeMsAt which, at a gap's own frame, gives the time after the gap
 * @param {{ frame: number, ms: number }[]} gaps
 * @returns {TimeMap}
 */
export function drawTimeMap (takeMsAt, gaps, frameCount) {
  const endFrame = Math.max(1, frameCount)
  const gapMsAt = new Map(gaps.map(gap => [gap.frame, gap.ms]))
  const frames = new Set([0, endFrame, ...gaps.map(gap => gap.frame).filter(frame => frame > 0 && frame < endFrame)])
  for (let frame = KNOT_FRAMES; frame < endFrame; frame += KNOT_FRAMES) frames.add(frame)

  return [...frames].sort((a, b) => a - b).flatMap(frame => {
    const afterMs = takeMsAt(frame)
    const before = [frame, toMicroseconds(afterMs - (gapMsAt.get(frame) ?? 0))]
    const after = [frame, toMicroseconds(afterMs)]
    if (frame === 0 || !gapMsAt.has(frame)) return [after]
    return frame === endFrame ? [before] : [before, after]
  })
}
