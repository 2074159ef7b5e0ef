const METRES_PER_MS = 0.343
/** From a phone's speaker to its own microphone. Nothing is nearer. */
const NEAREST_METRES = 0.1

export const dbToGain = db => 10 ** (db / 20)

/** The straight path between two points, with its gain against the level at 1 m. */
export function pathBetween ([x1, y1] = [0, 0], [x2, y2] = [0, 0]) {
  const metres = Math.max(NEAREST_METRES, Math.hypot(x2 - x1, y2 - y1))
  return { delayMs: metres / METRES_PER_MS, gain: 1 / metres }
}
