import { chacha20poly1305 } from '@noble/ciphers/chacha.js'
import { toByteString } from '#core/utils'

export const TAG_BYTES = 16
/** Sealed and framed, this much fits in one read of a socket. */
export const MAX_PLAIN_BYTES = 16 * 1024 - 64

// Every call uses these and is done with them when it returns. Allocating cost more than sealing a ping.
const input = new Uint8Array(MAX_PLAIN_BYTES + TAG_BYTES)
const output = new Uint8Array(MAX_PLAIN_BYTES + TAG_BYTES)

function toInput (text) {
  const bytes = input.subarray(0, text.length)
  for (let at = 0, { length } = text; at < length; at++) bytes[at] = text.charCodeAt(at)
  return bytes
}

/**
 * One direction of one connection, on byte strings. The nonce is the count of records so far and is never sent,
 * so a record that is replayed, dropped or moved fails to open just as an altered one does.
 */
export function createCipher (key) {
  const nonce = new Uint8Array(12)

  function next () {
    let at = 0
    while (nonce[at]++ === 255) at++
    return chacha20poly1305(key, nonce)
  }

  const seal = plain => toByteString(next().encrypt(toInput(plain), output.subarray(0, plain.length + TAG_BYTES)))

  /** Null if this is not the next record that the other end sealed. */
  function open (sealed) {
    if (sealed.length < TAG_BYTES || sealed.length > input.length) return null
    try {
      return toByteString(next().decrypt(toInput(sealed), output.subarray(0, sealed.length - TAG_BYTES)))
    } catch {
      return null
    }
  }

  return { seal, open }
}
