import FFT from 'fft.js'
import { SAMPLE_RATE } from '#core/utils'

/**
 * @typedef {object} Spectrogram Cells, each one band of one slice of time, at `slice * BANDS + band`.
 * @property {Float32Array} re
 * @property {Float32Array} im
 * @property {Float32Array} power never zero
 */

// Music has little above 4 kHz that is worth six times the work.
const DECIMATION = 6
export const SAMPLES_PER_MS = SAMPLE_RATE / DECIMATION / 1000
// Slices of 32 ms are short enough to part the start of a note from the room's answer.
export const FFT_SIZE = 256
export const HOP = FFT_SIZE / 2
export const BANDS = FFT_SIZE / 2
const LEAST_POWER = 1e-12

const WINDOW = Float32Array.from({ length: FFT_SIZE }, (_, at) => Math.sin(Math.PI * at / FFT_SIZE) ** 2)
export const fft = new FFT(FFT_SIZE)

/** What folds down from above 4 kHz keeps its timing, so a plain sum is filter enough. */
function decimate (samples) {
  const slow = new Float32Array(Math.floor(samples.length / DECIMATION))
  for (let to = 0, at = 0, { length } = slow; to < length; to++, at += DECIMATION) {
    slow[to] = samples[at] + samples[at + 1] + samples[at + 2] + samples[at + 3] + samples[at + 4] + samples[at + 5]
  }
  return slow
}

/**
 * @param {Float32Array} samples at 48 kHz
 * @param {() => Promise<void>} rest
 * @returns {Promise<Spectrogram>}
 */
export async function spectrogramOf (samples, rest) {
  const slow = decimate(samples)
  const slices = Math.floor(slow.length / HOP) - 1
  const [re, im, power] = [0, 1, 2].map(() => new Float32Array(slices * BANDS))
  const windowed = new Array(FFT_SIZE).fill(0.5)
  const spectrum = fft.createComplexArray()
  for (let slice = 0; slice < slices; slice++) {
    if (slice % 32 === 0) await rest()
    for (let at = 0, from = slice * HOP; at < FFT_SIZE; at++) windowed[at] = slow[from + at] * WINDOW[at]
    fft.realTransform(spectrum, windowed)
    for (let at = 0, cell = slice * BANDS; at < FFT_SIZE; at += 2, cell++) {
      const real = re[cell] = spectrum[at]
      const imaginary = im[cell] = spectrum[at + 1]
      power[cell] = real * real + imaginary * imaginary + LEAST_POWER
    }
  }
  return { re, im, power }
}
