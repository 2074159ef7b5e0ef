/** @typedef {{ min: number, max: number, detent: number }} Scale in whole steps */

// The knob rests at the detent while the finger crosses this much on either side. The steps beside it stay reachable.
const DETENT_POINTS = 8

/**
 * The whole step that a drag has reached. It counts from the value at the touch, not from the place of the touch.
 * @param {Scale} scale
 */
export function valueAfterDrag ({ min, max, detent }, grooveWidth, startValue, distance) {
  'worklet'
  const pointsPerStep = grooveWidth / (max - min)
  const startPoint = (startValue - detent) * pointsPerStep + Math.sign(startValue - detent) * DETENT_POINTS
  const point = startPoint + distance
  const steps = Math.sign(point) * Math.max(0, Math.abs(point) - DETENT_POINTS) / pointsPerStep
  return Math.min(max, Math.max(min, detent + Math.round(steps)))
}

/** The next multiple of `size` in a direction, so that steps from any value land on the detent. */
export function valueAfterStep ({ min, max }, value, direction, size) {
  const next = direction > 0 ? Math.floor(value / size) + 1 : Math.ceil(value / size) - 1
  return Math.min(max, Math.max(min, next * size))
}
