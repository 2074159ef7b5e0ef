import { CHUNK_BYTES, checksumOf, chunksIn } from './chunks.js'

/** One chunk travels while the one before it is written. More would only queue ahead of the room's own messages. */
const CHUNKS_IN_FLIGHT = 2
const MOST_RESENDS = 3

/**
 * @typedef {object} TrackTransport One file's way to the host. Each call rejects when the way is lost.
 * @property {() => Promise<number>} resume the index of the first chunk that the host lacks
 * @property {(chunk: import('./chunks.js').Chunk) => void} send
 * @property {(index: number) => Promise<boolean>} ack whether the host stored the chunk sent with this index
 */

/** Resolves to false at the first chunk that the host refuses. */
async function sendFrom (first, transport, { files, path, size, onProgress, beforeChunk }) {
  const count = chunksIn(size)
  let next = first
  for (let awaited = first; awaited < count; awaited++) {
    for (; next < Math.min(count, awaited + CHUNKS_IN_FLIGHT); next++) {
      await beforeChunk?.()
      const bytes = await files.read(path, next * CHUNK_BYTES, Math.min(CHUNK_BYTES, size - next * CHUNK_BYTES))
      transport.send({ index: next, checksum: checksumOf(bytes), bytes })
    }
    if (!await transport.ack(awaited)) return false
    onProgress((awaited + 1) / count)
  }
  return true
}

/**
 * Sends what the host lacks of a file's first `size` bytes, and sends a refused chunk again.
 * Resolves to false if one is refused every time.
 * @param {TrackTransport} transport
 */
export async function sendFile (transport, file) {
  let stuckAt = -1
  let resends = 0
  while (true) {
    const first = await transport.resume()
    resends = first === stuckAt ? resends + 1 : 0
    stuckAt = first
    if (resends > MOST_RESENDS) return false
    if (await sendFrom(first, transport, file)) return true
  }
}
