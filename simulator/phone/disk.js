import { createStoredFile } from './stored-file.js'

const DEFAULT_FREE_BYTES = 32e9

const parentOf = path => path.slice(0, path.lastIndexOf('/'))

export class DiskFullError extends Error {
  message = 'No space left on device'
}

/** What a phone keeps between launches. Paths start at the app's container, as in '/Documents/takes'. */
export function createDisk () {
  const files = new Map()
  const folders = new Map([['/Documents', new Set()], ['/Caches', new Set()]])
  const records = new Map()
  let freeBytes = DEFAULT_FREE_BYTES

  function enter (path) {
    const siblings = folders.get(parentOf(path))
    if (!siblings) throw new Error('No such file or directory')
    siblings.add(path)
  }

  function makeFolder (path) {
    if (folders.has(path)) return
    if (files.has(path) || path === '') throw new Error('Directory could not be created')
    if (freeBytes <= 0) throw new DiskFullError()
    makeFolder(parentOf(path))
    enter(path)
    folders.set(path, new Set())
  }

  /** Stores as much as fits, then throws if that was not all. `position` defaults to the end. */
  function write (path, bytes, position) {
    if (folders.has(path)) throw new Error('Is a directory')
    enter(path)
    if (!files.has(path)) files.set(path, createStoredFile())
    const file = files.get(path)
    const sizeBefore = file.size()
    const start = position ?? sizeBefore
    const fitting = bytes.subarray(0, Math.max(0, sizeBefore + freeBytes - start))
    file.write(start, fitting)
    freeBytes -= file.size() - sizeBefore
    if (fitting.length < bytes.length) throw new DiskFullError()
  }

  function remove (path) {
    for (const child of folders.get(path) ?? []) remove(child)
    freeBytes += files.get(path)?.size() ?? 0
    files.delete(path)
    if (folders.get(parentOf(path))?.delete(path)) folders.delete(path)
  }

  function replace (path, bytes) {
    if (files.has(path)) remove(path)
    write(path, bytes)
  }

  function move (from, to) {
    if (from === to) return
    if (folders.has(from)) {
      makeFolder(to)
      for (const child of folders.get(from)) move(child, to + child.slice(from.length))
    } else {
      if (!files.has(from)) throw new Error('No such file or directory')
      remove(to)
      enter(to)
      files.set(to, files.get(from))
      files.delete(from)
    }
    remove(from)
  }

  return {
    records,
    makeFolder,
    write,
    replace,
    remove,
    move,
    file: path => files.get(path),
    filePaths: () => [...files.keys()],
    list: path => folders.has(path) ? [...folders.get(path)].map(child => child.slice(path.length + 1)) : undefined,
    exists: path => files.has(path) || folders.has(path),
    freeBytes: () => freeBytes,
    setFreeBytes (count) { freeBytes = count }
  }
}
