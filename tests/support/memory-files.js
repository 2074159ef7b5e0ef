import { createHash } from 'node:crypto'

/** The device's `files`, over byte strings in a Map, for tests of a single module. */
export function createMemoryFiles (held = new Map()) {
  return {
    held,
    size: async path => held.get(path)?.length ?? null,
    read: async (path, position, length) => held.get(path).slice(position, position + length),
    append: async (path, bytes) => { held.set(path, (held.get(path) ?? '') + bytes) },
    makeFolder: async () => {},
    overwrite: async (path, at, bytes) => held.set(path, held.get(path).slice(0, at) + bytes + held.get(path).slice(at + bytes.length)),
    write: async (path, bytes) => { held.set(path, bytes) },
    remove: async path => { held.delete(path) },
    hash: async path => createHash('sha256').update(held.get(path), 'latin1').digest('hex')
  }
}
