import { CHUNK_BYTES, checksumOf, chunksIn } from './chunks.js'

/** The host's end of a transfer of `size` bytes. The file's length says where to resume, also after a relaunch. */
export function createFileReceiver (files, path, size) {
  const held = async () => await files.size(path) ?? 0

  return {
    async nextChunk () {
      const bytes = await held()
      return bytes >= size ? chunksIn(size) : Math.floor(bytes / CHUNK_BYTES)
    },

    /** Resolves to whether the chunk is now on disk. Rejects when it cannot be written. */
    async accept ({ index, checksum, bytes }) {
      const offset = index * CHUNK_BYTES
      if (bytes.length !== Math.min(CHUNK_BYTES, size - offset) || checksumOf(bytes) !== checksum) return false
      const heldBytes = await held()
      if (heldBytes < offset) return false
      // A chunk comes again when a kill tore it or the file failed its hash.
      // What is held plays on until it is replaced.
      await (heldBytes === offset ? files.append(path, bytes) : files.overwrite(path, offset, bytes))
      return true
    }
  }
}
