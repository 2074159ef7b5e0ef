// When one player's notes arrive in another track: a cross-correlation over those notes alone, and its likely peaks.
import { REACH, powerBefore } from './own-notes.js'
import { BANDS, FFT_SIZE, HOP, SAMPLES_PER_MS, fft } from './spectrogram.js'

/**
 * @typedef {object} Arrival
 * @property {number} ms how much later the sound is in the other track
 * @property {number} chance that this is the player's direct sound
 * @property {number} [moments] how many bear it out, for the likeliest arrival
 */

const SHIFTS = 2 * REACH + 1
// A cell counts for less in a band that was already sounding.
const RINGING_WEIGHT = 4
const RARE_BAND_SHARE = 0.1
const LEAST_PEAK = 3
const PEAK_WIDTH = SAMPLES_PER_MS
const LEAD_IN = 12 * SAMPLES_PER_MS
// The clarity at which a peak is as likely to be chance as sound, and how fast the odds grow from there.
const CHANCE_CLARITY = 20
const ODDS_POWER = 2.5
const MOST_ARRIVALS = 4
const MOMENT_CELLS = 8 * BANDS

const [COSINES, SINES] = [Math.cos, Math.sin]
  .map(wave => Float64Array.from({ length: FFT_SIZE }, (_, at) => wave(2 * Math.PI * at / FFT_SIZE)))

/** Leaves each cell its phase, and a length near 1 only where the sound is new. */
export function keepOnsets ({ re, im, power }) {
  for (let cell = 0, { length } = power; cell < length; cell++) {
    const before = cell < 3 * BANDS ? Infinity : powerBefore(power, cell)
    const scale = Math.sqrt(power[cell]) / (power[cell] + RINGING_WEIGHT * before)
    re[cell] *= scale
    im[cell] *= scale
  }
}

/** The cross-spectrum for each shift by whole slices, with bands of few notes and of many brought closer in weight. */
function crossSpectra (notesByExcerpt, spectrograms) {
  const spectra = new Float64Array(2 * SHIFTS * BANDS)
  const weights = new Float64Array(BANDS)
  const { length } = spectra
  spectrograms.forEach((heard, excerpt) => {
    if (!heard) return
    const { re: heardRe, im: heardIm } = heard
    for (const { cell, weight, re, im } of notesByExcerpt[excerpt]) {
      const band = cell % BANDS
      weights[band] += weight
      for (let at = 2 * band, other = cell - REACH * BANDS; at < length; at += 2 * BANDS, other += BANDS) {
        const otherRe = heardRe[other]
        const otherIm = heardIm[other]
        spectra[at] += re * otherRe + im * otherIm
        spectra[at + 1] += re * otherIm - im * otherRe
      }
    }
  })
  const floor = RARE_BAND_SHARE * weights.reduce((sum, weight) => sum + weight) / BANDS
  return spectra.map((value, at) => value && value / Math.sqrt(weights[(at >> 1) % BANDS] + floor))
}

/** The correlation's envelope at every lag within reach, in multiples of its median. */
function envelopeOf (spectra) {
  const envelope = new Float32Array(SHIFTS * HOP)
  const [spectrum, wave] = [fft.createComplexArray(), fft.createComplexArray()]
  for (let shift = 0; shift < SHIFTS; shift++) {
    for (let at = 0; at < 2 * BANDS; at++) spectrum[at] = spectra[2 * BANDS * shift + at]
    fft.inverseTransform(wave, spectrum)
    for (let lag = -HOP / 2; lag < HOP / 2; lag++) {
      const at = 2 * ((lag + FFT_SIZE) % FFT_SIZE)
      // Two windows overlap less the further they lie apart.
      const overlap = 1 / (1 + 2 * (lag / HOP) ** 2)
      envelope[shift * HOP + HOP / 2 + lag] = Math.sqrt(wave[at] ** 2 + wave[at + 1] ** 2) / overlap
    }
  }
  const median = envelope.slice().sort()[envelope.length >> 1]
  return envelope.map(value => value / median)
}

/** An echo can be stronger than the direct sound, but only the direct sound has quiet before it. */
function clarityOf (envelope, peak) {
  let sum = 0
  for (let at = peak - LEAD_IN; at < peak - PEAK_WIDTH; at++) sum += (envelope[at] ?? 1) ** 2
  return envelope[peak] ** 2 / Math.sqrt(sum / (LEAD_IN - PEAK_WIDTH))
}

/** About how many moments of the music, each an eighth of a second, agree on a lag. Chance gives a few. */
function momentsBehind (lag, notesByExcerpt, spectrograms) {
  const shift = Math.round(lag / HOP)
  const turn = (lag - shift * HOP + FFT_SIZE) % FFT_SIZE
  const moments = []
  spectrograms.forEach((heard, excerpt) => {
    if (!heard) return
    let moment = null
    for (const { cell, re, im } of notesByExcerpt[excerpt]) {
      if (!(cell < moment?.endCell)) moments.push(moment = { re: 0, im: 0, endCell: cell + MOMENT_CELLS })
      const other = cell + shift * BANDS
      const crossRe = re * heard.re[other] + im * heard.im[other]
      const crossIm = re * heard.im[other] - im * heard.re[other]
      const angle = cell % BANDS * turn % FFT_SIZE
      moment.re += crossRe * COSINES[angle] - crossIm * SINES[angle]
      moment.im += crossRe * SINES[angle] + crossIm * COSINES[angle]
    }
  })
  const sumOf = valueOf => moments.reduce((sum, moment) => sum + valueOf(moment), 0)
  return (sumOf(({ re }) => re) ** 2 + sumOf(({ im }) => im) ** 2) / sumOf(({ re, im }) => re * re + im * im)
}

/**
 * @param {import('./own-notes.js').Note[][]} notesByExcerpt one track's
 * @param {(import('./spectrogram.js').Spectrogram | null)[]} spectrograms another track's, after `keepOnsets`
 * @returns {Arrival[]} the likeliest first. What their chances leave of 1 is the chance that none is right.
 */
export function findArrivals (notesByExcerpt, spectrograms) {
  const envelope = envelopeOf(crossSpectra(notesByExcerpt, spectrograms))
  const isPeak = at => envelope[at] > LEAST_PEAK &&
    envelope.subarray(Math.max(0, at - PEAK_WIDTH + 1), at + PEAK_WIDTH).every(value => value <= envelope[at])
  const peaks = [...envelope.keys()].filter(isPeak)
    .map(at => ({ lag: at - envelope.length / 2, odds: (clarityOf(envelope, at) / CHANCE_CLARITY) ** ODDS_POWER }))
    .sort((a, b) => b.odds - a.odds)
  const total = peaks.reduce((sum, { odds }) => sum + odds, 1)
  return peaks.slice(0, MOST_ARRIVALS).map(({ lag, odds }, rank) => ({
    ms: lag / SAMPLES_PER_MS,
    chance: odds / total,
    moments: rank === 0 ? momentsBehind(lag, notesByExcerpt, spectrograms) : undefined
  }))
}
