// Finds, in each track, the cells where its own player starts a note. There the sound is direct, and nobody else's.
import { BANDS } from './spectrogram.js'

/** How many slices the same sound may lie apart in two tracks. */
export const REACH = 5
const OWN_SHARE = 0.02
// Past this a sharper start says no more about whose it is, and the drummer would own every track.
const MOST_RISE = 50
const LOWEST_BAND = 3
// Prime, so that a sample of the cells meets every band.
const SAMPLE_STEP = 37

/** The power in a cell's band just before its slice began. */
export const powerBefore = (power, cell) => power[cell - 2 * BANDS] + power[cell - 3 * BANDS]

function sample (arrays) {
  const values = []
  for (const array of arrays) for (let cell = 0; cell < array.length; cell += SAMPLE_STEP) values.push(array[cell])
  return Float32Array.from(values)
}

/** Microphones differ by up to 20 dB, so each track is measured against its own usual power. */
function gainOf (spectrograms) {
  const powers = sample(spectrograms.map(({ power }) => power))
  let sum = 0
  for (let at = 0; at < powers.length; at++) sum += Math.log(powers[at])
  return Math.exp(-sum / powers.length)
}

/** Each cell's power summed over the slices within reach. It is also added to `total`. */
function spread (power, gain, total) {
  const near = new Float32Array(power.length)
  const [ahead, behind] = [REACH * BANDS, (REACH - 1) * BANDS]
  for (let band = LOWEST_BAND; band < BANDS; band++) {
    let sum = 0
    for (let cell = band; cell < ahead + behind; cell += BANDS) sum += power[cell]
    for (let cell = behind + band, end = power.length - ahead; cell < end; cell += BANDS) {
      sum += power[cell + ahead]
      total[cell] += near[cell] = sum * gain
      sum -= power[cell - behind]
    }
  }
  return near
}

/** High where the sound rises sharply, and is louder here than in all the other tracks. */
function scoreCells (power, near, total) {
  const scores = new Float32Array(power.length)
  for (let cell = REACH * BANDS, end = power.length - REACH * BANDS; cell < end; cell++) {
    const others = total[cell] - near[cell]
    if (!(others > 0)) continue
    const rise = power[cell] / powerBefore(power, cell)
    const lead = near[cell] / others
    scores[cell] = (rise < MOST_RISE ? rise : MOST_RISE) * lead * lead
  }
  return scores
}

function notesAbove (threshold, scores, { re, im, power }) {
  const notes = []
  for (let cell = 0, { length } = scores; cell < length; cell++) {
    if (scores[cell] <= threshold) continue
    const weight = Math.log(scores[cell] / threshold)
    const scale = weight / Math.sqrt(power[cell])
    notes.push({ cell, weight, re: re[cell] * scale, im: im[cell] * scale })
  }
  return notes
}

/**
 * @typedef {{ cell: number, weight: number, re: number, im: number }} Note A cell's phase, as long as its weight.
 * @param {(import('./spectrogram.js').Spectrogram | null)[][]} excerpts by excerpt and then by track
 * @returns {Promise<Note[][][]>} by track and then by excerpt
 */
export async function findOwnNotes (excerpts, rest) {
  const tracks = [...excerpts[0].keys()]
  const ofTrack = (byExcerpt, track) => byExcerpt.map(byTrack => byTrack[track]).filter(Boolean)
  const gains = tracks.map(track => gainOf(ofTrack(excerpts, track)))

  const scores = []
  for (const spectrograms of excerpts) {
    const total = new Float32Array(spectrograms.find(Boolean).power.length)
    const [near, scored] = [[], []]
    const heard = tracks.filter(track => spectrograms[track])
    for (const track of heard) {
      await rest()
      near[track] = spread(spectrograms[track].power, gains[track], total)
    }
    for (const track of heard) {
      await rest()
      scored[track] = scoreCells(spectrograms[track].power, near[track], total)
    }
    scores.push(scored)
  }

  const notes = []
  for (const track of tracks) {
    await rest()
    const sorted = sample(ofTrack(scores, track)).sort()
    const threshold = sorted[Math.floor((1 - OWN_SHARE) * sorted.length)]
    notes.push(excerpts.map((spectrograms, excerpt) =>
      spectrograms[track] && threshold > 0 ? notesAbove(threshold, scores[excerpt][track], spectrograms[track]) : []))
  }
  return notes
}
