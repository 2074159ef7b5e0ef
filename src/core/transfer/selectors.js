import { createSelector } from '@reduxjs/toolkit'
import { getProfile } from '#core/profile'
import { getHasRecovered, getOwnRoomTake, getRecording } from '#core/recording'
import { getRoom } from '#core/room'
import { findTrack, getTake, getTakes } from '#core/takes'
import { transferKey } from './slice.js'

const getTransfers = state => state.transfer.byKey

/** This phone's record of the take that the room is gathering. */
export function getGatheredTake (state) {
  const roomTake = getOwnRoomTake(state)
  return roomTake && getRoom(state).state === 'gathering' ? getTake(state, roomTake.id) : null
}

function statusOf (take, { deviceId, skipped }, seat, transfer) {
  if (findTrack(take, deviceId)) return 'done'
  if (deviceId === take.hostDeviceId) return take.capture ? 'waiting' : 'skipped'
  // Nobody waits for a member who has left. Its track still joins the take if it comes back.
  if (skipped || !seat || seat.status === 'left') return 'skipped'
  if (seat.status === 'failed' || transfer?.hasNoSpace) return 'failed'
  return transfer && seat.reachable ? 'sending' : 'waiting'
}

export const getGathering = createSelector(getRoom, getGatheredTake, getTransfers, (room, take, transfers) => {
  if (!room.isHost || !take || (take.isStopped && take.durationMs === 0)) return null
  const rows = take.band.map(member => {
    const { deviceId, displayName } = member
    const transfer = transfers[transferKey(take.id, deviceId)]
    const status = statusOf(take, member, room.members.find(seat => seat.deviceId === deviceId), transfer)
    return { deviceId, displayName, status, progress: status === 'done' ? 1 : transfer?.progress ?? 0 }
  })
  return { takeId: take.id, rows, complete: rows.every(({ status }) => status === 'done' || status === 'skipped') }
})

export const getSending = createSelector(
  getRoom, getGatheredTake, getProfile, getTransfers, state => state.transfer.sentTakeId,
  (room, take, { deviceId }, transfers, sentTakeId) => {
    if (room.phase === 'inside' && room.state !== 'recording' && sentTakeId && sentTakeId === room.take?.id) {
      return { takeId: sentTakeId, status: 'sent', progress: 1 }
    }
    if (!take?.unsent) return null
    const transfer = transfers[transferKey(take.id, deviceId)]
    return { takeId: take.id, status: transfer && room.hostReachable ? 'sending' : 'waiting', progress: transfer?.progress ?? 0 }
  }
)

/** Null during a take, which pauses every transfer: chunks would delay the pings and load the host. */
export function getHostToSendTo (state) {
  const { phase, isHost, state: roomState, hostDeviceId } = getRoom(state)
  const isFree = getHasRecovered(state) && roomState !== 'recording' && !getRecording(state)
  return phase === 'inside' && !isHost && isFree ? hostDeviceId : null
}

/** The room's latest take goes first, since the host may be waiting for it. */
export function getNextUnsent (state, hostId) {
  const unsent = getTakes(state).filter(take => take.unsent && take.hostDeviceId === hostId && !(take.isStopped && take.durationMs === 0))
  return unsent.find(take => take.id === getRoom(state).take?.id) ?? unsent[0]
}

export const getHostHasNoSpace = state => Object.values(getTransfers(state)).some(transfer => transfer.hasNoSpace)
