import { getProfile } from '#core/profile'
import { getRoom, roomActions } from '#core/room'
import { openWorld } from './phones.js'

/** A world in a build with no relay address, as the app ships, unless the scenario says how the relay is. */
export function openRoomWorld (t, phones, scenario = {}, options = {}) {
  const { relay, ...rest } = scenario
  return relay ? openWorld(t, phones, scenario, options) : openWorld(t, phones, rest, { relayUrl: null, ...options })
}

export const roomOf = phone => getRoom(phone.state())
export const idOf = phone => getProfile(phone.state()).deviceId
export const namesOn = phone => roomOf(phone).members.map(row => row.displayName)

/** One phone's row on another's screen. */
export const rowOf = (phone, on) => roomOf(on).members.find(row => row.deviceId === idOf(phone))

/** Whether the member and its host each see the other. */
export const isLinked = (member, host) => roomOf(member).hostReachable && rowOf(member, host)?.reachable === true

/** Begins an attempt and runs until it is in or shows a problem. Resolves to the problem, or null. */
export async function attempt (world, phone, action) {
  await world.runUntil(() => roomOf(phone).phase !== 'starting')
  phone.dispatch(action)
  await world.runUntil(() => roomOf(phone).phase === 'inside' || roomOf(phone).problem, 15_000)
  return roomOf(phone).problem
}

export const joinRoomOf = (world, phone, host) => attempt(world, phone, roomActions.codeEntered(roomOf(host).code))

/** A four-digit code that is not this one. */
export const otherCode = code => code === '0000' ? '0001' : '0000'
