import { fromByteString, toByteString } from '#core/utils'

// An hour's export passes through here, and Node's Buffer is many times faster than what a browser has.
const { Buffer } = globalThis

export const fromBase64 = text => Buffer ? Buffer.from(text, 'base64') : fromByteString(atob(text))

export const toBase64 = bytes => Buffer
  ? Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('base64')
  : btoa(toByteString(bytes))
