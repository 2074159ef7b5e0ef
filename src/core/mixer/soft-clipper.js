import { CEILING, HEADROOM } from './graph.js'

const KNEE = 10 ** (-3 / 20)
// A power of two on each side of a middle point keeps the table's arithmetic exact, so silence stays silence.
const POINTS_PER_SIDE = 8192

/** The live limiter: restores the level of the sum, untouched up to -3 dBFS and rounding off to the ceiling. */
export function connectSoftClipper (context) {
  const room = CEILING - KNEE
  const curve = new Float32Array(2 * POINTS_PER_SIDE + 1)
  for (let point = 1; point <= POINTS_PER_SIDE; point++) {
    const level = HEADROOM * point / POINTS_PER_SIDE
    const shaped = level <= KNEE ? level : KNEE + room * Math.tanh((level - KNEE) / room)
    curve[POINTS_PER_SIDE + point] = shaped
    curve[POINTS_PER_SIDE - point] = -shaped
  }
  const shaper = context.createWaveShaper()
  shaper.curve = curve
  shaper.connect(context.destination)
  return shaper
}
