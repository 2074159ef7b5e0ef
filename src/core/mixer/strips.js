/** @typedef {{ volume: number, pan: number, muted: boolean, solo: boolean }} Strip one member's mix settings */

export const MAX_VOLUME = 1.5

/** @type {Strip} */
export const DEFAULT_STRIP = { volume: 1, pan: 0, muted: false, solo: false }

const percentWithin = (low, high) => value =>
  Number.isFinite(value) ? Math.round(Math.min(high, Math.max(low, value)) * 100) / 100 + 0 : undefined
const flag = value => typeof value === 'boolean' ? value : undefined
const CLEANERS = { volume: percentWithin(0, MAX_VOLUME), pan: percentWithin(-1, 1), muted: flag, solo: flag }

/** Keeps the usable settings among `values`, in range and in steps of 1%. */
export function cleanSettings (values) {
  const cleaned = Object.entries(CLEANERS).map(([name, clean]) => [name, clean(values?.[name])])
  return Object.fromEntries(cleaned.filter(([, value]) => value !== undefined))
}

function whySilent ({ volume, muted, solo, hasTracks }, anySolo) {
  if (!hasTracks) return 'awaited'
  if (muted && !solo) return 'muted'
  if (anySolo && !solo) return 'solo'
  return volume === 0 ? 'zero' : null
}

/**
 * The mix formula, for playback, export and the screens: solo wins over mute. The graph's panner applies the pan law.
 * Each strip gains `gain`, and `silentBecause`: null, 'awaited', 'muted', 'solo' or 'zero'.
 * @param {(Strip & { deviceId: string, hasTracks: boolean, inputGain: number })[]} strips `inputGain` is the trim
 *   times the overall gain
 */
export function resolveMix (strips) {
  const anySolo = strips.some(strip => strip.solo && strip.hasTracks)
  return strips.map(strip => {
    const silentBecause = whySilent(strip, anySolo)
    return { ...strip, silentBecause, gain: silentBecause ? 0 : strip.inputGain * strip.volume }
  })
}
