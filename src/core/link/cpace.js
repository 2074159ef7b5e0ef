import { ristretto255, ristretto255_hasher as ristrettoHasher } from '@noble/curves/ed25519.js'
import { bytesToNumberLE } from '@noble/curves/utils.js'
import { sha512 } from '@noble/hashes/sha2.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { fromByteString } from '#core/utils'

// CPace (draft-irtf-cfrg-cpace) on ristretto255 with SHA-512. Two sides with the same short password get the same
// strong key. A listener learns nothing about the password, and a false partner can test one guess per exchange.

const DOMAIN = fromByteString('CPaceRistretto255')
const KEY_DOMAIN = fromByteString('CPaceRistretto255_ISK')
const NOTHING = new Uint8Array(0)

/** The part after its length in LEB128. */
function withLength (part) {
  const length = []
  let rest = part.length
  for (; rest >= 128; rest >>= 7) length.push(rest & 127 | 128)
  return concatBytes(Uint8Array.of(...length, rest), part)
}

const joinParts = (...parts) => concatBytes(...parts.map(withLength))

function generatorOf ({ password, channelId, sessionId }) {
  const paddingBytes = Math.max(0, sha512.blockLen - 1 - withLength(password).length - withLength(DOMAIN).length)
  const padding = new Uint8Array(paddingBytes)
  return ristrettoHasher.deriveToCurve(sha512(joinParts(DOMAIN, password, padding, channelId, sessionId)))
}

/** The draft's recommended sampling: 32 random bytes with all above 252 bits cleared. */
const toScalar = bytes => BigInt.asUintN(252, bytesToNumberLE(bytes))

function decodeShare (bytes) {
  try {
    const point = ristretto255.Point.fromBytes(bytes)
    return point.is0() ? null : point
  } catch {
    return null
  }
}

/**
 * One side of one exchange. Every value is a Uint8Array. Send `share` to the other side, and give theirs to `finish`,
 * which returns the 64-byte key, or null if their share is no valid point. The keys agree only if the inputs did.
 */
export function startExchange ({ isInitiator, password, channelId, sessionId, randomBytes, ownData = NOTHING }) {
  const scalar = toScalar(randomBytes)
  const share = generatorOf({ password, channelId, sessionId }).multiply(scalar).toBytes()

  function finish (theirShare, theirData = NOTHING) {
    const secret = decodeShare(theirShare)?.multiply(scalar).toBytes()
    if (!secret) return null
    const own = joinParts(share, ownData)
    const theirs = joinParts(theirShare, theirData)
    return sha512(
      concatBytes(joinParts(KEY_DOMAIN, sessionId, secret), ...isInitiator ? [own, theirs] : [theirs, own])
    )
  }

  return { share, finish }
}
