import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import * as v from 'valibot'
import { fromByteString } from '#core/utils'
import { startExchange } from './cpace.js'
import { isSameProof, sign } from './proofs.js'

// From two hellos to a secure channel, in one round trip. A joiner shows that it knows the room's code, without
// giving it away, and that leaves both sides a key for the seat. A member that comes back shows that it has that key.

const hex = bytes => v.pipe(v.string(), v.length(2 * bytes), v.regex(/^[0-9a-f]*$/))
export const keySchema = hex(32)
export const proofSchema = hex(16)

const openingSchema = v.union([v.object({ share: hex(32) }), v.object({ proof: proofSchema })])
const answerSchema = v.object({ share: v.optional(hex(32)), proof: proofSchema })
// Nothing proves a refusal in clear, so none of these may end a membership.
const refusalSchema = v.object({ code: v.picklist(['not_found', 'locked', 'rate_limited', 'unknown_key']) })

/** Ties keys and proofs to this room and this connection. */
function contextOf ({ ownNonce, theirNonce }, sessionId, isHost) {
  return JSON.stringify([sessionId, ...(isHost ? [theirNonce, ownNonce] : [ownNonce, theirNonce])])
}

function exchangeCode (random, code, context, isHost) {
  const { share, finish } = startExchange({
    isInitiator: !isHost,
    password: fromByteString(code),
    channelId: fromByteString('synced-band link'),
    sessionId: fromByteString(context),
    randomBytes: random.bytes(32)
  })

  function keyWith (theirShare) {
    const secret = theirShare && finish(hexToBytes(theirShare))
    return secret ? bytesToHex(hkdf(sha256, secret, undefined, fromByteString('seat key'), 32)) : null
  }

  return { share: bytesToHex(share), keyWith }
}

function secureWith (channel, key, context, isHost) {
  const keys = hkdf(sha256, hexToBytes(key), fromByteString(context), fromByteString('channel keys'), 64)
  const [toHost, fromHost] = [keys.slice(0, 32), keys.slice(32)]
  channel.secure(isHost ? { sendKey: fromHost, receiveKey: toHost } : { sendKey: toHost, receiveKey: fromHost })
}

/**
 * The side that has found a host. It ends in `onSecure(key)`, or closes the channel and gives `onFailed(reason)`:
 * a host's refusal, 'wrong_code' when the host's proof does not fit, or 'no_answer'.
 * @param {{ code: string } | { key: string }} secret
 */
export function beginHandshake (meeting, random, secret, { onSecure, onFailed }) {
  const { channel } = meeting
  const context = contextOf(meeting, meeting.hosting, false)
  const exchange = secret.key ? null : exchangeCode(random, secret.code, context, false)

  function fail (reason) {
    channel.handle({})
    channel.close()
    onFailed(reason)
  }

  channel.handle({
    onClose: () => fail('no_answer'),
    onMessage (type, body) {
      if (type === 'error' && v.is(refusalSchema, body)) return fail(body.code)
      if (type !== 'handshake' || !v.is(answerSchema, body)) return fail('no_answer')
      const key = secret.key ?? exchange.keyWith(body.share)
      if (!key || !isSameProof(body.proof, sign(key, 'host', context))) {
        return fail(exchange ? 'wrong_code' : 'no_answer')
      }
      secureWith(channel, key, context, false)
      onSecure(key)
    }
  })
  channel.send('handshake', exchange ? { share: exchange.share } : { proof: sign(secret.key, 'member', context) })
}

/**
 * The host's side. After `onSecure({ key, deviceId })`, the first message that opens is the other side's proof.
 * `deviceId` is that of a member who came with its key, and null for a joiner.
 *
 * @param {object} host
 * @param {string} host.sessionId
 * @param {() => { code: string } | { refusal: string }} host.spendTry the answer lets the joiner test one code
 * @param {() => { deviceId: string, key: string }[]} host.getKeys
 */
export function answerHandshake (meeting, random, { sessionId, spendTry, getKeys, onSecure }) {
  const { channel } = meeting
  const context = contextOf(meeting, sessionId, true)

  function accept ({ key, deviceId = null }, fields) {
    channel.send('handshake', { ...fields, proof: sign(key, 'host', context) })
    secureWith(channel, key, context, true)
    onSecure({ key, deviceId })
  }

  function answerJoiner (theirShare) {
    const { code, refusal } = spendTry()
    if (refusal) return channel.refuse(refusal)
    const { share, keyWith } = exchangeCode(random, code, context, true)
    const key = keyWith(theirShare)
    if (key) accept({ key }, { share })
    else channel.refuse('bad_message')
  }

  // The member does not say who it is in clear, so every key is tried.
  function answerMember (proof) {
    const known = getKeys().find(({ key }) => isSameProof(proof, sign(key, 'member', context)))
    if (known) accept(known)
    else channel.refuse('unknown_key')
  }

  channel.handle({
    onMessage (type, body) {
      const { success, output } = v.safeParse(openingSchema, body)
      if (type !== 'handshake' || !success) channel.refuse('bad_message')
      else if (output.share) answerJoiner(output.share)
      else answerMember(output.proof)
    }
  })
}
