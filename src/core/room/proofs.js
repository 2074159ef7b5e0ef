import { digestOf, isSameProof, sign } from '#core/link'
import { read, snapshotSchema } from './messages.js'
import { MAX_SEATS, seatOf, snapshotOf } from './rules.js'

// What travels outside the secure link, by the relay or in a hello, is signed with the key of the seat that it
// concerns. Only the host and that member have the key, and each join makes a new one, so no old proof works again.

/** @param {'closed' | 'removed' | 'left'} ending */
export const endingProof = (key, ending) => sign(key, 'ending', ending)

const includesProof = (proofs, expected) => proofs.some(proof => isSameProof(proof, expected))

export function provesEnding (proofs, key, ending) {
  return Boolean(key) && proofs.length > 0 && includesProof(proofs, endingProof(key, ending))
}

// The schema puts the fields in one order, on the host and after the relay has parsed them.
const digestOfRoom = snapshot => digestOf(read(snapshotSchema, snapshot))

export function provesSnapshot (proofs, key, snapshot) {
  return Boolean(key) && includesProof(proofs, sign(key, 'snapshot', digestOfRoom(snapshot)))
}

export const seatedKeys = (room, keys) => keys.filter(({ deviceId }) => seatOf(room, deviceId))

/** For the last few members to have lost their seats, who may not know it yet. */
export function removalProofs (room, keys) {
  const unseated = keys.filter(({ deviceId }) => !seatOf(room, deviceId))
  return unseated.slice(-MAX_SEATS).map(({ key }) => endingProof(key, 'removed'))
}

/** The room as the host gives it to the relay. */
export function signRoom (room, keys) {
  const digest = digestOfRoom(snapshotOf(room))
  const proofs = seatedKeys(room, keys).map(({ key }) => sign(key, 'snapshot', digest))
  return { ...room, proofs: [...proofs, ...removalProofs(room, keys)] }
}
