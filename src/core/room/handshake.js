import { sign } from '#core/link'

// Once a member has a seat its token never travels between phones again. Each side signs the nonces of both
// hellos with it, so a proof is good for one connection and one word only.

export const proofFor = (word, token, { ownNonce, theirNonce }) => sign(token, word, ownNonce, theirNonce)

export const isProofOf = (proof, word, token, { ownNonce, theirNonce }) => proof === sign(token, word, theirNonce, ownNonce)
