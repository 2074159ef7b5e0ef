import { createQueue, explainFailure } from '#core/utils'
import { manifestLines } from './manifest.js'
import { trackPaths } from './track-paths.js'

export const TAKE_PREFIX = 'take/'
const RETRY_MS = 2000

export const takeKey = takeId => TAKE_PREFIX + takeId

/**
 * Keeps storage and the manifests in step with the takes in Redux. What a disk refuses stays usable, and is tried
 * again.
 */
export function createTakeStore (device, readTakes) {
  const { clock, files, storage } = device
  const enqueue = createQueue()
  /** Each take as its record has it, by take id, and as each manifest has it, by track id. */
  const inRecord = new Map()
  const inManifest = new Map()
  const discardedTakes = new Set()
  const discardedTracks = new Set()
  let cancelRetry = null

  async function writeManifest (take, track) {
    if (discardedTracks.has(track.id)) return
    const paths = trackPaths(track.id)
    const before = inManifest.get(track.id)
    const lines = manifestLines(take, track, before)
    // After a failure the manifest is written afresh, in case its folder has gone.
    inManifest.delete(track.id)
    if (!before) await files.makeFolder(paths.folder)
    if (lines) await files.append(paths.manifest, lines)
    inManifest.set(track.id, take)
  }

  /** Folders go before their record, or the next launch would rebuild the take from them. */
  async function removeDiscarded () {
    for (const trackId of [...discardedTracks]) {
      await files.remove(trackPaths(trackId).folder)
      discardedTracks.delete(trackId)
      inManifest.delete(trackId)
    }
    for (const takeId of [...discardedTakes]) {
      await storage.remove([takeKey(takeId)])
      discardedTakes.delete(takeId)
      inRecord.delete(takeId)
    }
  }

  async function writeRecords (takes) {
    const changed = takes.filter(take => take !== inRecord.get(take.id))
    if (changed.length > 0) await storage.setMany(Object.fromEntries(changed.map(take => [takeKey(take.id), take])))
    for (const take of changed) inRecord.set(take.id, take)
  }

  async function writeChanges () {
    const errors = []
    const attempt = job => job.catch(error => { errors.push(error) })
    await attempt(removeDiscarded())
    const takes = Object.values(readTakes())
    for (const take of takes) {
      for (const track of take.tracks) if (inManifest.get(track.id) !== take) await attempt(writeManifest(take, track))
    }
    await attempt(writeRecords(takes))

    const wasFailing = cancelRetry !== null
    cancelRetry?.()
    cancelRetry = errors.length > 0 ? clock.after(RETRY_MS, save) : null
    if (errors.length > 0 && !wasFailing) await explainFailure(device, errors[0])
    return errors
  }

  /** Resolves to whether every take, as it now stands, is on disk. */
  const save = async () => (await enqueue(writeChanges)).length === 0

  return {
    save,
    /** As `save`, but it rejects with the first thing that the disk refused. */
    async saveOrFail () {
      const errors = await enqueue(writeChanges)
      if (errors.length > 0) throw errors[0]
    },
    isDiscarding: () => discardedTakes.size > 0,
    /** Notes a take that was read as it is, and so needs no writing. */
    markStored (take) {
      inRecord.set(take.id, take)
      for (const track of take.tracks) inManifest.set(track.id, take)
    },
    /** The next save removes these. Nothing else in the app deletes audio. */
    discard ({ takeId, trackIds }) {
      if (takeId) discardedTakes.add(takeId)
      for (const trackId of trackIds) discardedTracks.add(trackId)
    }
  }
}
