import * as v from 'valibot'
import { explainFailure } from '#core/utils'

const RETRY_MS = 2000

/** The stored text is there, but is not such a record. Reading it again would not help. */
export class DamagedRecordError extends Error {}

/** One record in storage. The room works without it, so a failed write is tried again until it succeeds. */
export function createStoredRecord (device, key, schema) {
  const { clock, storage } = device
  let wanted
  let written
  let isWriting = false
  let cancelRetry = null

  async function write () {
    const wasFailing = cancelRetry !== null
    cancelRetry?.()
    cancelRetry = null
    isWriting = true
    try {
      while (written !== wanted) {
        const value = wanted
        await (value ? storage.set(key, value) : storage.remove([key]))
        written = value
      }
    } catch (error) {
      if (!wasFailing) explainFailure(device, error)
      cancelRetry = clock.after(RETRY_MS, write)
    }
    isWriting = false
  }

  /** Null removes the record. Of several saves during one write, the last wins. */
  function save (value) {
    wanted = value
    if (!isWriting) write()
  }

  /** Null if nothing is stored. Rejects with a DamagedRecordError, or with the storage's own error. */
  async function load () {
    const stored = await storage.get(key).catch(error => {
      throw error instanceof SyntaxError ? new DamagedRecordError(`The ${key} record is not JSON`) : error
    })
    if (stored === null) return null
    const { success, output } = v.safeParse(schema, stored)
    if (!success) throw new DamagedRecordError(`The ${key} record has the wrong shape`)
    return output
  }

  return { save, load }
}
