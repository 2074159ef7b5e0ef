import { INDEX_BYTES_PER_SECOND, LEVEL_FILES, trackPaths } from '#core/takes'
import { SAMPLE_RATE } from '#core/utils'

/** The small files that travel beside a track's audio, with the most bytes that each gains in a second. */
export const SIDE_FILES = { index: INDEX_BYTES_PER_SECOND, ...LEVEL_FILES }
const NAMES = Object.keys(SIDE_FILES)
const SPARE_SECONDS = 10
const MAX_PART_BYTES = 64 * 1024

const maxBytes = (name, frameCount) => Math.ceil(SIDE_FILES[name] * (frameCount / SAMPLE_RATE + SPARE_SECONDS))
const pathOf = (trackId, name) => trackPaths(trackId).file(name)

/** The length of each, by name. They only grow, so that says all that a phone holds. */
export async function measureSideFiles (files, trackId) {
  const sizes = await Promise.all(NAMES.map(name => files.size(pathOf(trackId, name))))
  return Object.fromEntries(NAMES.map((name, i) => [name, sizes[i] ?? 0]))
}

/** Sends what lies beyond the lengths that the host holds, through `send(parts, bytes)`, and waits for no answer. */
export async function sendSideFiles (files, { id, frameCount }, held, send) {
  const sizes = await measureSideFiles(files, id)
  const offsets = { ...held }
  while (true) {
    const parts = NAMES.map(name => ({
      name,
      offset: offsets[name],
      length: Math.min(sizes[name], maxBytes(name, frameCount)) - offsets[name]
    }))
      .filter(part => part.length > 0)
      .map(part => ({ ...part, length: Math.min(part.length, MAX_PART_BYTES) }))
    if (parts.length === 0) return
    const contents = await Promise.all(
      parts.map(({ name, offset, length }) => files.read(pathOf(id, name), offset, length))
    )
    send(parts, contents.join(''))
    for (const { name, length } of parts) offsets[name] += length
  }
}

/** Resolves to false, and stores nothing, unless each part follows what is held and fits a track of this length. */
export async function storeSideFiles (files, { id, frameCount }, parts, bytes) {
  const held = await measureSideFiles(files, id)
  const fits = ({ name, offset, length }) => offset === held[name] && offset + length <= maxBytes(name, frameCount)
  const isSound = parts.every(fits) && new Set(parts.map(part => part.name)).size === parts.length
  if (!isSound || parts.reduce((sum, part) => sum + part.length, 0) !== bytes.length) return false
  let at = 0
  for (const { name, length } of parts) await files.append(pathOf(id, name), bytes.slice(at, at += length))
  return true
}
