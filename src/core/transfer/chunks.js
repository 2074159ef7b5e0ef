import { CHUNK_BYTES } from '#core/recording'

export { CHUNK_BYTES }

/** @typedef {{ index: number, checksum: number, bytes: string }} Chunk `bytes` is a byte string */

/**
 * Fletcher's two sums, over the 32-bit words of the chunk's base64, packed into 53 bits. With no JIT a CRC's loop over
 * single bytes was nearly all of a transfer's cost. Base64 is made natively, and always fills whole words.
 */
export function checksumOf (bytes) {
  const text = new TextEncoder().encode(btoa(bytes))
  const words = new Int32Array(text.buffer, text.byteOffset, text.length / 4)
  let sum = 0
  let sumOfSums = 0
  for (let at = 0, { length } = words; at < length; at++) {
    sum = (sum + words[at]) | 0
    sumOfSums = (sumOfSums + sum) | 0
  }
  return (sum >>> 0) * 2 ** 21 + (sumOfSums >>> 0) % (2 ** 21 - 1)
}

export const chunksIn = size => Math.ceil(size / CHUNK_BYTES)
