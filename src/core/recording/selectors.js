import { createSelector } from '@reduxjs/toolkit'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { FEWEST_READY, LOW_STORAGE_BYTES, NO_STORAGE_BYTES } from './limits.js'

export const getRecording = state => state.recording.current
export const getHasRecovered = state => state.recording.hasRecovered
export const getFreeBytes = state => state.recording.freeBytes

const hasLessThan = bytes => state => (getFreeBytes(state) ?? Infinity) < bytes
export const getIsStorageLow = hasLessThan(LOW_STORAGE_BYTES)
export const getIsStorageFull = hasLessThan(NO_STORAGE_BYTES)

/** The room's latest take, if this phone is in it. */
export function getOwnRoomTake (state) {
  const { phase, take } = getRoom(state)
  return phase === 'inside' && take?.memberIds.includes(getProfile(state).deviceId) ? take : null
}

/** Who a take would have if it started now. The host is always in it, since it keeps the take. */
export const getLineUp = createSelector(getRoom, ({ members, hostDeviceId }) => {
  const present = members.filter(member => member.status !== 'left')
  const ready = present.filter(member => member.status === 'ready' && member.reachable)
  return {
    readyCount: ready.length,
    memberIds: [...new Set([hostDeviceId, ...ready.map(member => member.deviceId)])],
    leftOut: present.filter(member => !ready.includes(member))
  }
})

export const getRecordButton = createSelector(getRoom, getLineUp, getRecording, (room, { readyCount }, recording) => {
  if (room.phase !== 'inside' || !room.isHost || room.state !== 'open' || recording) return { enabled: false, hint: null }
  if (room.expired) return { enabled: false, hint: 'This room has been open for 3 hours. Close it and create a new one.' }
  if (readyCount < FEWEST_READY) return { enabled: false, hint: `Record needs ${FEWEST_READY} phones ready` }
  return { enabled: true, hint: null }
})
