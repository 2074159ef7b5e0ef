import { locate } from '#device/files.js'

const FOLDERS = { DocumentDirectoryPath: '/Documents', CachesDirectoryPath: '/Caches' }

const onDisk = path => locate(FOLDERS, path)
const inApp = path => path.replace(/^\/Documents\//, '').replace(/^\/Caches\//, 'cache/')

/** Ways to damage a record's text. All but the last two leave it no longer JSON. */
export const RECORD_DAMAGE = {
  cut: text => text.slice(0, text.length >> 1),
  zeroed: text => '\0'.repeat(text.length),
  empty: () => '',
  'wrong-type': () => '[]',
  'fields-lost': text => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).slice(0, 2)))
}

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
    write (path, bytes, position = 0) {
      disk.makeFolder(onDisk(path).replace(/\/[^/]*$/, ''))
      disk.write(onDisk(path), bytes, position)
    },
    remove: path => disk.remove(onDisk(path)),
    truncate: (path, length) => disk.truncate(file(path), length),
    zero: (path, position = 0) => file(path).write(position, new Uint8Array(file(path).size() - position)),
    onRemove: listener => disk.onRemove(path => listener(inApp(path))),
    onChange: disk.changes.on,
    recordText: key => disk.records.get(key) ?? null,
    setRecordText (key, text) { disk.records.set(key, text) },
    removeRecord (key) { disk.records.delete(key) },
    damageRecord (key, how = 'cut') {
      if (!disk.records.has(key)) throw new Error(`There is no record ${key}`)
      disk.records.set(key, RECORD_DAMAGE[how](disk.records.get(key)))
    },
    recordKeys: () => [...disk.records.keys()].sort(),
    record: key => JSON.parse(disk.records.get(key) ?? 'null')
  }
}

/** The app's relative path for a file URL that it handed to the system. */
export const pathOfUrl = (url, container) => inApp(decodeURIComponent(url).slice(`file://${container}`.length))
