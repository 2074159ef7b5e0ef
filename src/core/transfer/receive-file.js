import { CHUNK_BYTES, checksumOf, chunksIn } from './chunks.js'

/** The host's end of a transfer. The file's length is its only state, so it resumes after a relaunch. */
export function createFileReceiver (files, path, { size, hash }) {
  const held = async () => await files.size(path) ?? 0

  return {
    async nextChunk () {
      const bytes = await held()
      return bytes >= size ? chunksIn(size) : Math.floor(bytes / CHUNK_BYTES)
    },

    /** Resolves to whether the chunk is now on disk. Rejects when the disk is full. */
    async accept ({ index, checksum, bytes }) {
      const offset = index * CHUNK_BYTES
      if (bytes.length !== Math.min(CHUNK_BYTES, size - offset) || checksumOf(bytes) !== checksum) return false
      // A kill or a full disk may have left the start of this chunk, and phones cannot truncate a file.
      const alreadyHeld = await held() - offset
      if (alreadyHeld < 0) return false
      if (alreadyHeld < bytes.length) await files.append(path, bytes.slice(alreadyHeld))
      return true
    },

    /** A whole file with the wrong hash is removed, so that the next try starts afresh. */
    async verify () {
      if (await held() < size) return false
      if (await files.hash(path) === hash) return true
      await files.remove(path)
      return false
    }
  }
}
