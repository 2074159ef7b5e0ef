import { readManifest } from './manifest.js'
import { adoptAudio, rebuildTake } from './rebuild.js'
import { isFromLaterRelease, isWholeManifest, takeOfRecord } from './stored-records.js'
import { TAKE_PREFIX, takeKey } from './take-store.js'
import { TRACKS_FOLDER } from './track-paths.js'

/** A record that has failed this many reads is rebuilt from its tracks' manifests, if they have any. */
const PATIENT_SCANS = 5

/**
 * Finds the takes on this phone, each by itself, so that one damaged record harms no other. A failed read is never
 * taken for "nothing stored": it leaves the scan unfinished, and the next scan reads only what is still missing.
 */
export function createTakeLoader (device, takeStore, readTakes) {
  const { files, storage } = device
  const settledKeys = new Set()
  const laterKeys = new Set()
  const settledFolders = new Set()
  let scans = 0

  async function readRecord (key) {
    const record = await storage.get(key).catch(error => {
      if (!(error instanceof SyntaxError)) throw error
    })
    settledKeys.add(key)
    if (isFromLaterRelease(record)) laterKeys.add(key)
    // Freezing spares Immer a walk through every time map.
    const take = Object.freeze(takeOfRecord(record))
    if (take && take === record) takeStore.markStored(take)
    return take
  }

  async function findUnlisted (takes, { unreadKeys, profile, attempt }) {
    const folders = await files.list(TRACKS_FOLDER)
    const listed = [...takes, ...Object.values(readTakes())].flatMap(take => take.tracks.map(track => track.id))
    for (const trackId of listed) settledFolders.add(trackId)
    const manifestsByTake = new Map()
    const found = []

    async function inspect (trackId) {
      const manifest = await readManifest(files, trackId)
      if (isFromLaterRelease(manifest.take)) return
      if (isWholeManifest(manifest)) {
        const key = takeKey(manifest.take.id)
        if (laterKeys.has(key) || (unreadKeys.includes(key) && scans <= PATIENT_SCANS)) return
        manifestsByTake.set(key, [...manifestsByTake.get(key) ?? [], manifest])
      } else if (unreadKeys.length === 0 && laterKeys.size === 0) {
        found.push(await adoptAudio(device, trackId, profile))
      }
    }

    await Promise.all(folders.filter(trackId => !settledFolders.has(trackId)).map(trackId => attempt(inspect(trackId))))
    for (const manifests of manifestsByTake.values()) found.push(await attempt(rebuildTake(files, manifests)))
    return found.filter(Boolean)
  }

  /** Resolves to what was newly found, and to the errors that kept anything else from being read. */
  async function scan (profile) {
    scans++
    const errors = []
    const attempt = job => job.catch(error => { errors.push(error) })
    const keys = (await attempt(storage.keys()))?.filter(key => key.startsWith(TAKE_PREFIX) && !settledKeys.has(key))
    if (!keys) return { takes: [], errors }
    const takes = (await Promise.all(keys.map(key => attempt(readRecord(key))))).filter(Boolean)
    const unreadKeys = keys.filter(key => !settledKeys.has(key))
    const rebuilt = await attempt(findUnlisted(takes, { unreadKeys, profile, attempt })) ?? []
    return { takes: [...takes, ...rebuilt], errors }
  }

  return { scan }
}
