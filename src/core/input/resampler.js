import { SAMPLE_RATE } from '#core/utils'

const ZERO_CROSSINGS = 12
const PHASES = 1024
const PASSBAND = 0.92

const sinc = x => x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x)
const blackman = x => 0.42 + 0.5 * Math.cos(Math.PI * x) + 0.08 * Math.cos(2 * Math.PI * x)

/** A windowed sinc for each position between two input frames, one after the other. */
function makeKernels (reach, cutoff) {
  return Float32Array.from({ length: (PHASES + 1) * 2 * reach }, (_, index) => {
    const phase = Math.floor(index / (2 * reach))
    const distance = index % (2 * reach) - (reach - 1) - phase / PHASES
    return cutoff * sinc(cutoff * distance) * blackman(distance / reach)
  })
}

/** Converts a stream from `inputRate` to the app's rate. Output frame 0 is at the time of input frame 0. */
export function createResampler (inputRate) {
  const step = inputRate / SAMPLE_RATE
  const reach = Math.ceil(ZERO_CROSSINGS * Math.max(1, step))
  const kernels = makeKernels(reach, PASSBAND / Math.max(1, step))
  let held = new Float32Array(reach)
  let position = reach // of the next output frame, in `held`

  function convert (samples) {
    const input = new Float32Array(held.length + samples.length)
    input.set(held)
    input.set(samples, held.length)

    const output = new Float32Array(Math.max(0, Math.floor((input.length - reach - position) / step)))
    for (let frame = 0; frame < output.length; frame++, position += step) {
      const whole = Math.floor(position)
      let tap = Math.round((position - whole) * PHASES) * 2 * reach
      let sum = 0
      for (let at = whole - reach + 1; at <= whole + reach; at++) sum += input[at] * kernels[tap++]
      output[frame] = sum
    }

    const spent = Math.floor(position) - reach
    held = input.slice(spent)
    position -= spent
    return output
  }

  return {
    convert,
    /** How far the output's end lags the input's. */
    heldMs: () => 1000 * (held.length - position) / inputRate
  }
}
