import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import { fromByteString } from '#core/utils'

const DIGEST_BYTES = 16

/** 32 hex digits that only a holder of the key can make from these parts. All are ASCII. */
export const sign = (key, ...parts) => bytesToHex(hmac(sha256, fromByteString(key), fromByteString(parts.join('|'))).subarray(0, DIGEST_BYTES))
