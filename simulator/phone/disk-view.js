import { locate } from '#device/files.js'

const FOLDERS = { DocumentDirectoryPath: '/Documents', CachesDirectoryPath: '/Caches' }

const onDisk = path => locate(FOLDERS, path)
const inApp = path => path.replace(/^\/Documents\//, '').replace(/^\/Caches\//, 'cache/')

/** A phone's disk seen from outside, at once and by the app's own relative paths, whether or not the app is running. */
export function createDiskView (disk) {
  const file = path => disk.file(onDisk(path))

  return {
    /** Every file, or those whose path starts with `prefix`. */
    paths: (prefix = '') => disk.filePaths().map(inApp).filter(path => path.startsWith(prefix)).sort(),
    size: path => file(path)?.size() ?? null,
    read: (path, position, length) => file(path)?.read(position, length) ?? null,
    /** The whole file as a list of Uint8Array, with nothing copied. */
    chunks: path => file(path).chunks(),
    write: (path, bytes, position = 0) => disk.write(onDisk(path), bytes, position),
    remove: path => disk.remove(onDisk(path)),
    recordKeys: () => [...disk.records.keys()].sort(),
    record: key => JSON.parse(disk.records.get(key) ?? 'null')
  }
}

/** The app's relative path for a file URL that it handed to the system. */
export const pathOfUrl = (url, container) => inApp(decodeURIComponent(url).slice(`file://${container}`.length))
