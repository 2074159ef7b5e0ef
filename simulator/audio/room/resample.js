const TAPS = 16
const TAPS_BEFORE = TAPS / 2 - 1
const PHASES = 4096
const KAISER_BETA = 7

function bessel (x) {
  let sum = 1
  for (let k = 1, term = 1; k < 24; k++) sum += (term *= (x / (2 * k)) ** 2)
  return sum
}

/** A Kaiser-windowed sinc at `x` frames from its centre, reaching `halfWidth` frames each way. */
export function windowedSinc (x, halfWidth) {
  if (Math.abs(x) >= halfWidth) return 0
  if (Number.isInteger(x)) return x === 0 ? 1 : 0
  return (
    ((Math.sin(Math.PI * x) / (Math.PI * x)) * bessel(KAISER_BETA * Math.sqrt(1 - (x / halfWidth) ** 2))) /
    bessel(KAISER_BETA)
  )
}

let kernels = null
let nearby = new Float32Array(0)

const makeKernels = () => Float32Array.from({ length: (PHASES + 1) * TAPS },
  (_, at) => windowedSinc(at % TAPS - TAPS_BEFORE - Math.floor(at / TAPS) / PHASES, TAPS / 2))

/**
 * Copies `count` frames from `first` on into `nearby`, with silence before the start and, unless it loops, after the
 * end.
 */
function gather ({ samples, loops }, first, count) {
  if (nearby.length < count) nearby = new Float32Array(2 * count)
  nearby.fill(0, 0, count)
  const end = loops ? first + count : Math.min(first + count, samples.length)
  for (let frame = Math.max(first, 0); frame < end;) {
    const from = frame % samples.length
    const piece = samples.subarray(from, from + end - frame)
    nearby.set(piece, frame - first)
    frame += piece.length
  }
}

/**
 * Adds a sound to `target`, read between its samples: from position `from` up to `to`, in the sound's own frames.
 * For rates that differ by parts per million. Flat, and true in phase, to 17 kHz.
 * @param {{ samples: Float32Array, loops?: boolean, gain: number }} sound
 * @returns {boolean} whether any of the sound fell in that span
 */
export function addResampled (target, sound, from, to) {
  const { samples, loops, gain } = sound
  if (gain === 0 || samples.length === 0 || to < -TAPS || (!loops && from > samples.length + TAPS)) return false
  kernels ??= makeKernels()

  const whole = Math.floor(from)
  gather(sound, whole - TAPS_BEFORE, Math.ceil(to) - whole + TAPS + 1)
  filter(target, nearby, kernels, from - whole, (to - from) / target.length, gain)
  return true
}

// The simulator's hottest loop, so the taps are written out.
function filter (target, x, h, start, step, gain) {
  for (let frame = 0; frame < target.length; frame++) {
    const position = start + frame * step
    const i = position | 0
    const k = ((position - i) * PHASES + 0.5 | 0) * TAPS
    target[frame] += gain * (
      (x[i] * h[k] + x[i + 1] * h[k + 1] + x[i + 2] * h[k + 2] + x[i + 3] * h[k + 3]) +
      (x[i + 4] * h[k + 4] + x[i + 5] * h[k + 5] + x[i + 6] * h[k + 6] + x[i + 7] * h[k + 7]) +
      (x[i + 8] * h[k + 8] + x[i + 9] * h[k + 9] + x[i + 10] * h[k + 10] + x[i + 11] * h[k + 11]) +
      (x[i + 12] * h[k + 12] + x[i + 13] * h[k + 13] + x[i + 14] * h[k + 14] + x[i + 15] * h[k + 15]))
  }
}
