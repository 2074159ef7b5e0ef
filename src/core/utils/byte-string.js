// A byte string holds one byte in each character. Files and sockets trade in them because the engine
// slices, joins and base64-codes strings natively, while a loop over bytes is slow without a JIT.

const ARGUMENTS_PER_CALL = 8192

/** @param {Uint8Array} bytes */
export function toByteString (bytes) {
  const parts = []
  for (let at = 0; at < bytes.length; at += ARGUMENTS_PER_CALL) {
    parts.push(String.fromCharCode.apply(null, bytes.subarray(at, at + ARGUMENTS_PER_CALL)))
  }
  return parts.join('')
}

export function fromByteString (text) {
  const { length } = text
  const bytes = new Uint8Array(length)
  for (let at = 0; at < length; at++) bytes[at] = text.charCodeAt(at)
  return bytes
}

const BEYOND_ASCII = /[\u0080-\uffff]/g
const escapeCharacter = character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`

/** Escaping leaves pure ASCII, which is a byte string as it stands. */
export const toAsciiJson = value => JSON.stringify(value).replace(BEYOND_ASCII, escapeCharacter)
