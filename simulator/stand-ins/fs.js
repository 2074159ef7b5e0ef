import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { DiskFullError } from '../phone/disk.js'
import { createDiskQueue } from '../phone/disk-queue.js'
import { fromBase64, toBase64 } from './base64.js'

const absent = () => new Error('ENOENT: no such file or directory')

/** @dr.pogodin/react-native-fs, in base64 only. */
export function createFsStandIn (launch) {
  const { container, disk, os } = launch
  const enqueue = createDiskQueue(launch)
  const change = run => enqueue(run, { isChange: true })
  const isIos = os === 'ios'

  /** A path from another launch is outside the container, as it is on iOS after an update. */
  function inside (path) {
    if (!path.startsWith(`${container}/`)) throw absent()
    return path.slice(container.length).replace(/\/+$/, '')
  }

  function fileAt (path) {
    const file = disk.file(inside(path))
    if (!file) throw absent()
    return file
  }

  function readable (path) {
    const file = fileAt(path)
    disk.readFault.strike(inside(path))
    return file
  }

  function existing (path) {
    if (!disk.exists(inside(path))) throw absent()
    return inside(path)
  }

  function store (path, text, encoding, put) {
    if (encoding !== 'base64') throw new Error('The stand-in for fs takes only base64')
    const bytes = fromBase64(text)
    const cut = fraction => put(bytes.subarray(0, Math.floor(bytes.length * fraction)))
    const run = () => {
      disk.writeFault.strike(inside(path))
      put(bytes)
    }
    return enqueue(run, { byteCount: bytes.length, cut, isChange: true })
      .catch(error => { throw isIos && error instanceof DiskFullError ? absent() : error })
  }

  function read (path, length, position) {
    const file = readable(path)
    if (!isIos && length > 0 && position >= file.size()) throw new Error('length=-1')
    return toBase64(file.read(position, isIos && length === 0 ? file.size() : length))
  }

  function moveFile (from, to) {
    if (isIos && disk.exists(inside(to))) throw new Error('An item with the same name already exists.')
    disk.move(existing(from), inside(to))
  }

  /** The project's patch makes this flush the file. */
  function hash (path) {
    const file = readable(path)
    disk.flush(file)
    const digest = sha256.create()
    for (const chunk of file.chunks()) digest.update(chunk)
    return bytesToHex(digest.digest())
  }

  function stat (path) {
    disk.readFault.strike(existing(path))
    return { size: disk.file(inside(path))?.size() ?? 0 }
  }

  function readdir (path) {
    disk.readFault.strike(existing(path))
    return disk.list(inside(path)).reverse() // No system promises an order.
  }

  const sizeOf = path => disk.file(path.slice(container.length))?.size() ?? 0

  return {
    DocumentDirectoryPath: `${container}/Documents`,
    CachesDirectoryPath: `${container}/Caches`,
    appendFile: (path, text, encoding) => store(path, text, encoding, bytes => disk.write(inside(path), bytes)),
    writeFile: (path, text, encoding) => store(path, text, encoding, bytes => disk.replace(inside(path), bytes)),
    write: (path, text, position, encoding) => store(path, text, encoding, bytes => {
      disk.write(inside(path), bytes, isIos && !disk.exists(inside(path)) ? 0 : position)
    }),
    read: (path, length, position) => enqueue(() => read(path, length, position), { byteCount: length }),
    hash: path => enqueue(() => hash(path), { byteCount: sizeOf(path) }),
    exists: path => enqueue(() => path.startsWith(`${container}/`) && disk.exists(inside(path))),
    stat: path => enqueue(() => stat(path)),
    readdir: path => enqueue(() => readdir(path)),
    mkdir: path => change(() => disk.makeFolder(inside(path))),
    unlink: path => change(() => disk.remove(existing(path))),
    moveFile: (from, to) => change(() => moveFile(from, to)),
    getFSInfo: () => enqueue(() => ({ freeSpace: disk.freeBytes() }))
  }
}
