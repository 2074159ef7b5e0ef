import { readFileSync, readdirSync } from 'node:fs'
import { join, relative } from 'node:path'
import { FIXED_DATE_MS, createWorld } from '#simulator/world.js'

const RELEASE_FOLDER = join(import.meta.dirname, '../fixtures/1.0.0')
const DAY_MS = 24 * 60 * 60 * 1000

const readJson = (...path) => JSON.parse(readFileSync(join(RELEASE_FOLDER, ...path), 'utf8'))

/** What the release showed and exported for this case. */
export const expectedOf = name => readJson(name, 'expected.json')

function restore (phone, name, role) {
  for (const [key, record] of Object.entries(readJson(name, role, 'records.json'))) {
    phone.disk.setRecordText(key, JSON.stringify(record))
  }
  const folder = join(RELEASE_FOLDER, name, role, 'files')
  for (const entry of readdirSync(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name)
    if (entry.isFile()) phone.disk.write(relative(folder, path), readFileSync(path))
  }
}

/** The host and a member of one case in tests/fixtures, `laterMs` on, with the app updated and not yet opened. */
export async function openFrozenPhones (name, { laterMs = DAY_MS } = {}) {
  const phones = [{ name: 'Ana', os: 'ios' }, { name: 'Bo', os: 'android' }]
  const options = { launched: false, codec: 'blank', relayUrl: null, startDateMs: FIXED_DATE_MS + laterMs }
  const world = await createWorld({ phones }, options)
  restore(world.phones[0], name, 'host')
  restore(world.phones[1], name, 'member')
  return world
}
