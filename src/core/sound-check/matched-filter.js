import FFT from 'fft.js'
import { SAMPLE_RATE } from '#core/utils'
import { HIGH_HZ, LOW_HZ, SWEEP_FRAMES, risingSweep } from './sweep.js'

export const WINDOW_FRAMES = 16384
/** A sweep is found if it starts within this many frames of the window's start. */
export const SEARCH_FRAMES = WINDOW_FRAMES - SWEEP_FRAMES
/** Only the sweep's own band is transformed back, so the result has one point for this many frames. */
export const FRAMES_PER_POINT = 4

const POINTS = WINDOW_FRAMES / FRAMES_PER_POINT
const FIRST_BIN = WINDOW_FRAMES * LOW_HZ / SAMPLE_RATE
const BINS = WINDOW_FRAMES * (HIGH_HZ - LOW_HZ) / SAMPLE_RATE
// Narrower bands would start to undo the room's echoes, and put a false copy of each before the first arrival.
const BINS_PER_BAND = 256
const TINY = 1e-20

/** Takes out the bass, which would otherwise leak from the window's edges into every band. */
function difference (samples, changes) {
  for (let frame = 1; frame < samples.length; frame++) changes[frame] = samples[frame] - samples[frame - 1]
}

/** Correlates with the sweep, trusting each band in inverse proportion to how loud the room is there. */
function correlate (spectrum, template, product) {
  for (let band = 0; band < BINS; band += BINS_PER_BAND) {
    const from = 2 * band
    const to = from + 2 * BINS_PER_BAND
    let power = TINY
    for (let i = 2 * FIRST_BIN + from; i < 2 * FIRST_BIN + to; i++) power += spectrum[i] * spectrum[i]
    for (let i = from; i < to; i += 2) {
      const re = spectrum[2 * FIRST_BIN + i] / power
      const im = spectrum[2 * FIRST_BIN + i + 1] / power
      product[i] = re * template[i] + im * template[i + 1]
      product[i + 1] = im * template[i] - re * template[i + 1]
    }
  }
}

export function createMatchedFilter () {
  const wide = new FFT(WINDOW_FRAMES)
  const narrow = new FFT(POINTS)
  const changes = new Float64Array(WINDOW_FRAMES)
  const spectrum = new Float64Array(2 * WINDOW_FRAMES)
  const product = new Float64Array(2 * POINTS)
  const response = new Float64Array(2 * POINTS)

  function templateOf (sweep) {
    difference(sweep, changes)
    wide.realTransform(spectrum, changes)
    return spectrum.slice(2 * FIRST_BIN, 2 * (FIRST_BIN + BINS))
  }
  const templates = { rising: templateOf(risingSweep()), falling: templateOf(risingSweep().reverse()) }

  /** How strongly a sweep starts at each point of the window, as a power. */
  return (samples, direction) => {
    difference(samples, changes)
    wide.realTransform(spectrum, changes)
    correlate(spectrum, templates[direction], product)
    narrow.inverseTransform(response, product)
    const powers = new Float32Array(SEARCH_FRAMES / FRAMES_PER_POINT)
    for (let point = 0; point < powers.length; point++) {
      powers[point] = response[2 * point] ** 2 + response[2 * point + 1] ** 2
    }
    return powers
  }
}
