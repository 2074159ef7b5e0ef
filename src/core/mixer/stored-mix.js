import { cleanSettings } from './strips.js'

const VERSION = 1

const keyOf = takeId => `mix/${takeId}`

/** Settings by track id. A setting that is absent or makes no sense is left out, and so takes its default. */
export async function readMix ({ storage }, takeId) {
  const record = await storage.get(keyOf(takeId))
  if (record?.version !== VERSION) return {}
  return Object.fromEntries(Object.entries(record.strips ?? {}).map(([trackId, strip]) => [trackId, cleanSettings(strip)]))
}

/** One write of one key, so a failure leaves the old settings whole. */
export const writeMix = ({ storage, clock }, takeId, strips) =>
  storage.set(keyOf(takeId), { version: VERSION, mixUpdatedAt: new Date(clock.dateMs()).toISOString(), strips })

export const removeMix = ({ storage }, takeId) => storage.remove([keyOf(takeId)])
