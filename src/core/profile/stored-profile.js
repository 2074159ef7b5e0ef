import * as v from 'valibot'
import { parseJsonLines, toJsonLine } from '#core/utils'
import { displayNameSchema } from './schemas.js'
import { FORMATS } from './slice.js'

const KEY = 'profile'
const VERSION = 1
// A phone that lost its id could never hand over, or take in, the tracks of earlier takes.
// So a file repeats the record.
const BACKUP_FOLDER = 'profile'
const BACKUP_PATH = `${BACKUP_FOLDER}/backup`
const BACKUP_BYTES = 4096

const storedId = v.fallback(v.nullable(v.pipe(v.string(), v.uuid())), null)

// Each field falls back alone, so that one bad value does not cost the phone its identity.
const storedSchema = v.object({
  displayName: v.fallback(v.nullable(displayNameSchema), null),
  deviceId: storedId,
  deviceKey: storedId,
  defaultFormat: v.fallback(v.picklist(FORMATS), FORMATS[0]),
  keepTrack: v.fallback(v.boolean(), false)
})

const hasIdentity = profile => profile.deviceId !== null && profile.deviceKey !== null

/** Rejects when a read fails, which is not the same as nothing stored. `isWhole` says that both copies are there. */
export async function readProfile ({ files, storage }) {
  const record = await storage.get(KEY).catch(error => {
    if (!(error instanceof SyntaxError)) throw error
  })
  const profile = v.parse(storedSchema, { ...record })
  const hasBackup = await files.size(BACKUP_PATH) > 0
  if (hasIdentity(profile) || !hasBackup) return { profile, isWhole: hasBackup || record?.version > VERSION }
  const backup = v.parse(storedSchema, { ...parseJsonLines(await files.read(BACKUP_PATH, 0, BACKUP_BYTES))[0]?.[1] })
  return { profile: hasIdentity(backup) ? backup : profile, isWhole: false }
}

export async function writeProfile ({ files, storage }, profile) {
  const record = { version: VERSION, ...profile }
  await storage.set(KEY, record)
  await files.makeFolder(BACKUP_FOLDER)
  await files.write(BACKUP_PATH, toJsonLine(KEY, record))
}
