import { DEFAULT_STRIP, cleanSettings } from './strips.js'

const VERSION = 2

/**
 * @typedef {object} MixSettings
 * @property {Record<string, Partial<import('./strips.js').Strip>>} strips by device id
 * @property {boolean} [asCaptured] plays the tracks without trims or overall gain
 * @property {Record<string, number>} [keptVolumes] the faders of a mix that was balanced before there were trims
 */

const keyOf = takeId => `mix/${takeId}`
const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]))
const volumeOf = strip => cleanSettings(strip).volume ?? DEFAULT_STRIP.volume

/** Version 1 had a strip for each track, and one track for each member. */
function fromVersion1 (record, take) {
  const saved = take.tracks.filter(track => isObject(record.strips[track.id]))
  const strips = Object.fromEntries(saved.map(track => [track.deviceId, cleanSettings(record.strips[track.id])]))
  return { strips, keptVolumes: mapValues(strips, volumeOf) }
}

function fromVersion2 ({ strips, asCaptured, keptVolumes }) {
  return {
    strips: mapValues(strips, cleanSettings),
    asCaptured: asCaptured === true,
    ...(isObject(keptVolumes) && { keptVolumes: mapValues(keptVolumes, volume => volumeOf({ volume })) })
  }
}

/**
 * Rejects if storage cannot be read. A setting that is absent or makes no sense takes its default.
 * @returns {Promise<{ found: 'mix' | 'nothing' | 'damaged' | 'later', settings?: MixSettings }>} 'later' is a record
 *   from a later release
 */
export async function readMix ({ storage }, take) {
  let record
  try {
    record = await storage.get(keyOf(take.id))
  } catch (error) {
    if (error instanceof SyntaxError) return { found: 'damaged' }
    throw error
  }
  if (record === null) return { found: 'nothing' }
  if (record?.version > VERSION) return { found: 'later' }
  const read = { 1: fromVersion1, 2: fromVersion2 }[record?.version]
  return read && isObject(record.strips) ? { found: 'mix', settings: read(record, take) } : { found: 'damaged' }
}

/** One write of one key, so a failure leaves the old settings whole. */
export const writeMix = ({ storage, clock }, takeId, settings) =>
  storage.set(keyOf(takeId), { version: VERSION, mixUpdatedAt: new Date(clock.dateMs()).toISOString(), ...settings })

export const removeMix = ({ storage }, takeId) => storage.remove([keyOf(takeId)])
