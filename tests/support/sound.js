import FFT from 'fft.js'
import { SAMPLE_RATE } from '#core/utils'

export const toDb = level => 20 * Math.log10(level)
export const peakOf = samples => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
export const between = (samples, fromSeconds, toSeconds) => samples.subarray(Math.round(fromSeconds * SAMPLE_RATE), Math.round(toSeconds * SAMPLE_RATE))

/** The amplitude of one steady tone among others. */
export function toneLevel (samples, hz) {
  let [real, imaginary] = [0, 0]
  samples.forEach((sample, frame) => {
    const windowed = sample * (1 - Math.cos(2 * Math.PI * frame / samples.length))
    real += windowed * Math.cos(2 * Math.PI * hz * frame / SAMPLE_RATE)
    imaginary += windowed * Math.sin(2 * Math.PI * hz * frame / SAMPLE_RATE)
  })
  return 2 * Math.hypot(real, imaginary) / samples.length
}

const WINDOW = 2048
const fft = new FFT(WINDOW)
const BLACKMAN_HARRIS = Array.from({ length: WINDOW }, (_, frame) =>
  [0.35875, -0.48829, 0.14128, -0.01168].reduce((sum, weight, order) => sum + weight * Math.cos(2 * Math.PI * order * frame / WINDOW), 0))

/**
 * How loud a click is: all the sound further than 500 Hz from a tone, in the worst 43 ms, as the amplitude of a tone of
 * the same power.
 */
export function strayLevel (samples, hz) {
  const spectrum = fft.createComplexArray()
  const powerOfFullTone = WINDOW * BLACKMAN_HARRIS.reduce((sum, weight) => sum + weight * weight, 0) / 4
  let worst = 0
  for (let from = 0; from + WINDOW <= samples.length; from += WINDOW / 4) {
    fft.realTransform(spectrum, BLACKMAN_HARRIS.map((weight, frame) => weight * samples[from + frame]))
    let power = 0
    for (let bin = 0; bin < WINDOW / 2; bin++) {
      if (Math.abs(bin * SAMPLE_RATE / WINDOW - hz) > 500) power += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2
    }
    worst = Math.max(worst, power)
  }
  return Math.sqrt(worst / powerOfFullTone)
}
