const FOLDER = 'cache/hashing'
const COPY_BYTES = 256 * 1024

/**
 * Flushes a track's file, and gives the SHA-256 of its first `size` bytes, or null if it has fewer. A phone can only
 * hash a whole file, so a longer one has its start copied.
 */
export async function hashStart (files, { id, filePath }, size) {
  const fileSize = await files.size(filePath) ?? 0
  if (fileSize < size) return null
  const wholeHash = await files.hash(filePath)
  if (fileSize === size) return wholeHash
  const copyPath = `${FOLDER}/${id}`
  try {
    await files.makeFolder(FOLDER)
    await files.write(copyPath, '')
    for (let at = 0; at < size; at += COPY_BYTES) {
      await files.append(copyPath, await files.read(filePath, at, Math.min(COPY_BYTES, size - at)))
    }
    return await files.hash(copyPath)
  } finally {
    await files.remove(copyPath)
  }
}
