import * as v from 'valibot'
import { framesToMs, msToFrames } from '#core/utils'

/**
 * @typedef {[number, number][]} TimeMap Points of frame and time in ms, joined by straight lines. Frames never
 *   fall and times always rise; two points at one frame are a gap, which plays as silence.
 */

const POINT_EVERY_FRAMES = msToFrames(30 * 1000)
// Eight maps of an hour must fit in one stored record, which Android limits to 2 MB.
const FRAMES_PER_GAP = msToFrames(2000)
const SPARE_GAPS = 4
const MAX_MS = 24 * 60 * 60 * 1000
const MAX_RATE_ERROR = 0.25
const MAX_FRAMES = msToFrames(MAX_MS)

const maxGaps = frameCount => SPARE_GAPS + Math.floor(frameCount / FRAMES_PER_GAP)
const maxPoints = frameCount => 2 + 2 * maxGaps(frameCount) + Math.floor(frameCount / POINT_EVERY_FRAMES)

export const toMicroseconds = ms => Math.round(ms * 1000) / 1000

function isInOrder (points) {
  return points.every(([frame, ms], i) => i === 0 ? frame === 0 : frame >= points[i - 1][0] && ms > points[i - 1][1])
}

const frame = v.pipe(v.number(), v.safeInteger(), v.maxValue(MAX_FRAMES))
const ms = v.pipe(v.number(), v.minValue(-MAX_MS), v.maxValue(MAX_MS), v.transform(toMicroseconds))

export const timeMapSchema = v.pipe(v.array(v.strictTuple([frame, ms])), v.minLength(2), v.check(isInOrder))

/** Whether a microphone could have made this map for so many frames. It bounds what another phone may send. */
export function fitsLength (timeMap, frameCount) {
  const isPossible = ([frame, ms], i) =>
    i === 0 || ms - timeMap[i - 1][1] >= framesToMs(frame - timeMap[i - 1][0]) * (1 - MAX_RATE_ERROR)
  return timeMap.at(-1)[0] === frameCount && timeMap.length <= maxPoints(frameCount) && timeMap.every(isPossible)
}

export const timeMapEndMs = timeMap => timeMap.at(-1)[1]

export function straightTimeMap (frameCount, startMs = 0) {
  return [[0, toMicroseconds(startMs)], [frameCount, toMicroseconds(startMs + framesToMs(frameCount))]]
}

export const shiftTimeMap = (timeMap, byMs) => timeMap.map(([frame, ms]) => [frame, toMicroseconds(ms + byMs)])

/**
 * @param {(frame: number) => number} msAt which, at a gap's own frame, gives the time after the gap
 * @param {{ frame: number, ms: number }[]} gaps if they are too many, the longest are kept
 * @returns {TimeMap}
 */
export function drawTimeMap (msAt, gaps, frameCount) {
  const endFrame = Math.max(1, frameCount)
  const kept = gaps.filter(gap => gap.frame > 0 && gap.frame <= endFrame).sort((a, b) => b.ms - a.ms)
  const gapMsAt = new Map(kept.slice(0, maxGaps(endFrame)).map(gap => [gap.frame, gap.ms]))
  const frames = new Set([0, endFrame, ...gapMsAt.keys()])
  for (let frame = POINT_EVERY_FRAMES; frame < endFrame; frame += POINT_EVERY_FRAMES) frames.add(frame)

  return [...frames].sort((a, b) => a - b).flatMap(frame => {
    const afterMs = msAt(frame)
    const after = [frame, toMicroseconds(afterMs)]
    if (!gapMsAt.has(frame)) return [after]
    const before = [frame, toMicroseconds(afterMs - gapMsAt.get(frame))]
    return frame === endFrame ? [before] : [before, after]
  })
}

/**
 * A growing track's map, with its last half minute or more drawn again.
 * @param {boolean} isNewClock `msAt` is on another clock than the map, so the rest is moved to meet it
 */
export function redrawTimeMap (timeMap, { msAt, gaps, frameCount, isNewClock }) {
  const canJoinAt = ([frame]) => frame % POINT_EVERY_FRAMES === 0 && frame <= frameCount - POINT_EVERY_FRAMES
  const joint = Math.max(0, timeMap.findLastIndex(canJoinAt))
  const [jointFrame, jointMs] = timeMap[joint]
  const laterGaps = gaps.map(({ frame, ms }) => ({ frame: frame - jointFrame, ms }))
  const tail = drawTimeMap(frame => msAt(jointFrame + frame), laterGaps, frameCount - jointFrame)
  const head = shiftTimeMap(timeMap.slice(0, joint), isNewClock ? tail[0][1] - jointMs : 0)
  const whole = [...head, ...tail.map(([frame, ms]) => [jointFrame + frame, ms])]
  return whole.length > maxPoints(frameCount) ? trimTimeMap(whole, frameCount) : whole
}

/** The first frame at or after this time, or the map's last. */
export function frameAtMs (timeMap, atMs) {
  const after = timeMap.findIndex(([, ms]) => ms >= atMs)
  if (after <= 0) return after === 0 ? 0 : timeMap.at(-1)[0]
  const [fromFrame, fromMs] = timeMap[after - 1]
  const [toFrame, toMs] = timeMap[after]
  return Math.ceil(fromFrame + (toFrame - fromFrame) * (atMs - fromMs) / (toMs - fromMs))
}

/** The same map for a track of another length. Beyond its last point it goes on at the nominal rate. */
export function trimTimeMap (timeMap, frameCount) {
  const gaps = timeMap.flatMap(([frame, ms], i) =>
    frame === timeMap[i - 1]?.[0] ? [{ frame, ms: ms - timeMap[i - 1][1] }] : [])
  let from = 0
  // It is asked for rising frames, so the search goes on from where it was.
  function msAt (frame) {
    while (timeMap[from + 1]?.[0] <= frame) from++
    const [fromFrame, fromMs] = timeMap[from]
    const [toFrame, toMs] = timeMap[from + 1] ?? [fromFrame + msToFrames(1), fromMs + 1]
    return fromMs + (toMs - fromMs) * (frame - fromFrame) / (toFrame - fromFrame)
  }
  return drawTimeMap(msAt, gaps, frameCount)
}
