import { equalBytes } from '@noble/ciphers/utils.js'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { fromByteString, toAsciiJson } from '#core/utils'

const DIGEST_BYTES = 16

/** 32 hex digits that only a holder of the key can make from these parts. All are ASCII. */
export function sign (key, ...parts) {
  return bytesToHex(hmac(sha256, fromByteString(key), fromByteString(parts.join('|'))).subarray(0, DIGEST_BYTES))
}

/** Takes the same time wherever the two differ. */
export const isSameProof = (a, b) => equalBytes(fromByteString(a), fromByteString(b))

/** A hash of any JSON value, to sign in its place. */
export const digestOf = value => bytesToHex(sha256(fromByteString(toAsciiJson(value))))
