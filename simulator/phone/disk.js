import { createEmitter } from '#core/utils'
import { createFault } from './fault.js'
import { createStoredFile } from './stored-file.js'

const DEFAULT_FREE_BYTES = 32e9

/** How long a confirmed write to a file stays in memory, where a power cut can spoil it. */
export const UNFLUSHED_MS = 1000

const parentOf = path => path.slice(0, path.lastIndexOf('/'))

export class DiskFullError extends Error {
  message = 'No space left on device'
}

/** What a phone keeps between launches. Paths start at the app's container, as in '/Documents/takes'. */
export function createDisk (scheduler) {
  const files = new Map()
  const folders = new Map([['/Documents', new Set()], ['/Caches', new Set()]])
  const records = new Map()
  const removals = createEmitter()
  let unflushed = []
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
    forgetFlushed()
    unflushed.push({ file, start, end: start + fitting.length, atMs: scheduler.nowMs() })
    if (fitting.length < bytes.length) throw new DiskFullError()
  }

  function forgetFlushed () {
    while (unflushed[0]?.atMs < scheduler.nowMs() - UNFLUSHED_MS) unflushed.shift()
  }

  function truncate (file, length) {
    freeBytes += Math.max(0, file.size() - length)
    file.truncate(length)
  }

  /**
   * Each file loses its unflushed writes from a point of its own. 'torn' ends the file there, and 'zeroed' keeps
   * its length over zeros, as when the journal was written and the data was not.
   */
  function spoilUnflushed (how, random) {
    forgetFlushed()
    for (const file of files.values()) {
      const writes = unflushed.filter(write => write.file === file)
      if (writes.length === 0) continue
      const start = Math.min(...writes.map(write => write.start))
      const end = Math.max(...writes.map(write => write.end))
      const from = Math.floor(random.between(start, end))
      if (how === 'torn' && end === file.size()) {
        truncate(file, from)
      } else {
        for (const write of writes) {
          const position = Math.max(from, write.start)
          file.write(position, new Uint8Array(Math.max(0, Math.min(write.end, file.size()) - position)))
        }
      }
    }
    unflushed = []
  }

  function remove (path) {
    for (const child of folders.get(path) ?? []) remove(child)
    if (files.has(path)) removals.emit(path)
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
    /** The listener is called with a file's path, just before that file is removed or replaced. */
    onRemove: removals.on,
    /** The stand-ins emit after each call of the app's that may have changed what is stored. */
    changes: createEmitter(),
    readFault: createFault(scheduler, 'Input/output error'),
    writeFault: createFault(scheduler, 'Input/output error'),
    spoilUnflushed,
    flush (file) { unflushed = unflushed.filter(write => write.file !== file) },
    truncate,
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
