import { getProfile } from '#core/profile'
import { getNetwork, getRoom, roomActions } from '#core/room'
import { attend, canBeTapped } from './attend.js'

const CREATE_AT_MS = 1000
const JOIN_AT_MS = 2000

export const roomOf = phone => getRoom(phone.state())

/** One step towards the room. `enter` is the tap that creates or joins it. */
function stepIn (phone, enter) {
  const { phase, problem } = roomOf(phone)
  if (phase !== 'outside' || !canBeTapped(phone)) return
  const network = getNetwork(phone.state())
  if (!network.usable && network.mayBeHotspot) phone.dispatch(roomActions.hotspotClaimed())
  if (!getNetwork(phone.state()).usable) return
  const wayOn = problem?.nextSteps.find(step => step.action?.type === roomActions.localRoomChosen.type)
  phone.dispatch(wayOn?.action ?? enter)
}

function whyNotReady (phone, host) {
  const { phase, problem, members } = roomOf(phone)
  if (phase !== 'inside') return problem?.message ?? getNetwork(phone.state()).banner ?? 'still on the way in'
  const { deviceId } = getProfile(phone.state())
  const seat = roomOf(host).members.find(member => member.deviceId === deviceId)
  if (seat?.status === 'ready') return null
  return `waiting for ${members.find(member => member.deviceId === deviceId)?.waitingFor ?? 'the host'}`
}

/** Who is not ready and why, a phrase for each. */
function describeUnready (phones) {
  return phones
    .map(phone => [phone.name, whyNotReady(phone, phones[0])])
    .filter(([, why]) => why)
    .map(([name, why]) => `${name}: ${why}`)
}

/**
 * The first of `phones` creates a room, no sooner than at 1 s. The others enter its code at 2 s or once it shows.
 * Resolves to the code when everyone is ready.
 */
export async function gatherBand (world, { phones = world.phones, withinMs } = {}) {
  const { scheduler } = world
  const [host, ...members] = phones
  await scheduler.runTo(CREATE_AT_MS)
  await attend(world, {
    withinMs,
    isDone: () => phones.every(phone => !whyNotReady(phone, host)),
    whyNot: () => `The band is not ready. ${describeUnready(phones).join('; ')}`,
    glance () {
      stepIn(host, roomActions.createTapped())
      const { phase, code } = roomOf(host)
      if (phase !== 'inside' || scheduler.nowMs() < JOIN_AT_MS) return
      for (const member of members) stepIn(member, roomActions.codeEntered(code))
    }
  })
  return roomOf(host).code
}
