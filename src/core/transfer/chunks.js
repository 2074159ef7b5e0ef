import CRC32 from 'crc-32'

export const CHUNK_BYTES = 256 * 1024

/** @typedef {{ index: number, checksum: number, bytes: string }} Chunk `bytes` is a byte string */

export const checksumOf = bytes => CRC32.bstr(bytes)
export const chunksIn = size => Math.ceil(size / CHUNK_BYTES)
