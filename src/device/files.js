const CACHE_PREFIX = /^cache(\/|$)/
const PARENT_STEP = /(^|\/)\.\.(\/|$)/

/** Where one of the app's relative paths lies. Never store the result: iOS moves these folders on an update. */
export function locate ({ CachesDirectoryPath, DocumentDirectoryPath }, path) {
  if (PARENT_STEP.test(path)) throw new Error('A path may not leave the app\'s folders')
  return CACHE_PREFIX.test(path)
    ? `${CachesDirectoryPath}/${path.replace(CACHE_PREFIX, '')}`
    : `${DocumentDirectoryPath}/${path}`
}

/** Files as byte strings, on react-native-fs. A write that fails may have stored its first part. */
export function createFiles (fs) {
  const absolute = path => locate(fs, path)

  /** The library's errors differ by system, so absence is told by asking. */
  async function unlessAbsent (path, fallback, attempt) {
    try {
      return await attempt(absolute(path))
    } catch (error) {
      if (await fs.exists(absolute(path))) throw error
      return fallback
    }
  }

  const size = path => unlessAbsent(path, null, async place => (await fs.stat(place)).size)

  async function read (path, position, length) {
    if (length <= 0) return '' // iOS would take 0 for "all of it".
    try {
      return atob(await fs.read(absolute(path), length, position, 'base64'))
    } catch (error) {
      // Android rejects a read at the end of a file.
      if (position >= (await size(path) ?? Infinity)) return ''
      throw error
    }
  }

  async function overwrite (path, position, bytes) {
    // iOS would make the file and put the bytes at 0.
    if (!await fs.exists(absolute(path))) throw new Error('There is no file to overwrite')
    await fs.write(absolute(path), btoa(bytes), position, 'base64')
  }

  async function move (from, to) {
    try {
      await fs.moveFile(absolute(from), absolute(to))
    } catch (error) {
      // iOS does not replace a file.
      if (!await fs.exists(absolute(from)) || !await fs.exists(absolute(to))) throw error
      await fs.unlink(absolute(to))
      await fs.moveFile(absolute(from), absolute(to))
    }
  }

  return {
    absolute,
    size,
    read,
    overwrite,
    move,
    makeFolder: async path => fs.mkdir(absolute(path), { NSURLIsExcludedFromBackupKey: true }),
    append: async (path, bytes) => fs.appendFile(absolute(path), btoa(bytes), 'base64'),
    write: async (path, bytes) => fs.writeFile(absolute(path), btoa(bytes), 'base64'),
    list: folder => unlessAbsent(folder, [], fs.readdir),
    remove: path => unlessAbsent(path, undefined, fs.unlink),
    /** With our patch this first flushes the file, so what was hashed outlives a power cut. */
    hash: async path => fs.hash(absolute(path), 'sha256'),
    freeBytes: async () => (await fs.getFSInfo()).freeSpace
  }
}
