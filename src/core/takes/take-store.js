import { createQueue } from '#core/utils'
import { TAKE_VERSION } from './records.js'

const PREFIX = 'take/'
const RETRY_MS = 5000

export const takeKey = takeId => PREFIX + takeId

/** Keeps storage in step with the takes in the store. What a full disk refuses stays usable, and is tried again. */
export function createTakeStore ({ storage, clock }, readTakes) {
  const enqueue = createQueue()
  let stored = {}
  let cancelRetry = null

  async function load () {
    const records = await storage.getMany((await storage.keys()).filter(key => key.startsWith(PREFIX)))
    // A record from a later release is left alone. Freezing here spares Immer a walk through every time map.
    const takes = Object.values(records).filter(take => take?.version === TAKE_VERSION).map(Object.freeze)
    stored = Object.fromEntries(takes.map(take => [take.id, take]))
    return stored
  }

  async function writeChanges () {
    const takes = readTakes()
    const gone = Object.keys(stored).filter(id => !takes[id])
    const changed = Object.values(takes).filter(take => take !== stored[take.id])
    if (gone.length > 0) await storage.remove(gone.map(takeKey))
    if (changed.length > 0) await storage.setMany(Object.fromEntries(changed.map(take => [takeKey(take.id), take])))
    stored = takes
  }

  /** Resolves to whether every take, as it now stands, is on disk. */
  const save = () => enqueue(writeChanges).then(() => true, () => {
    cancelRetry?.()
    cancelRetry = clock.after(RETRY_MS, save)
    return false
  })

  return { load: () => enqueue(load), save }
}
