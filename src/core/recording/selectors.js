import { createSelector } from '@reduxjs/toolkit'
import { getInput } from '#core/input'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { getTake, hasAudio, tracksOf } from '#core/takes'
import { FEWEST_READY, LOW_STORAGE_BYTES, NO_STORAGE_BYTES } from './limits.js'

export const getLifecycle = state => state.recording.lifecycle
export const getFreeBytes = state => state.recording.freeBytes

/** The lifecycle while this phone is recording or finishing its tracks, and otherwise null. */
export const getRecording = state =>
  ['recording', 'finishing'].includes(getLifecycle(state).stage) ? getLifecycle(state) : null

/**
 * Why this phone is in a take and not recording it: 'call', 'microphone', 'storage', 'fault', 'too_many_tracks' or
 * null.
 */
export function getPausedBy (state) {
  const { stage, writeProblem } = getLifecycle(state)
  if (stage !== 'recording') return null
  return { call: 'call', failed: 'microphone' }[getInput(state).state] ?? writeProblem
}

/** Whether this phone has any audio of the take that it is in. */
export function getHasRecorded (state) {
  const take = getTake(state, getLifecycle(state).takeId)
  return Boolean(take) && tracksOf(take, getProfile(state).deviceId).some(hasAudio)
}

const hasLessThan = bytes => state => (getFreeBytes(state) ?? Infinity) < bytes
export const getIsStorageLow = hasLessThan(LOW_STORAGE_BYTES)
export const getIsStorageFull = hasLessThan(NO_STORAGE_BYTES)

/** The room's latest take, if this phone is in it. */
export function getOwnRoomTake (state) {
  const { phase, take } = getRoom(state)
  return phase === 'inside' && take?.memberIds.includes(getProfile(state).deviceId) ? take : null
}

/** The id of the room's take while it runs, if this phone is in it. */
export function getRunningTakeId (state) {
  const take = getOwnRoomTake(state)
  return take?.stopAtHostMs === null ? take.id : null
}

/** Who a take would have if it started now. The host is always in it, since it keeps the take. */
export const getLineUp = createSelector(getRoom, ({ members, hostDeviceId }) => {
  const present = members.filter(member => member.status !== 'left')
  const ready = present.filter(member => member.status === 'ready' && member.reachable)
  return {
    readyCount: ready.length,
    isHostReady: ready.some(member => member.deviceId === hostDeviceId),
    memberIds: [...new Set([hostDeviceId, ...ready.map(member => member.deviceId)])],
    leftOut: present.filter(member => !ready.includes(member) && member.deviceId !== hostDeviceId)
  }
})

export const getRecordButton = createSelector(getRoom, getLineUp, getLifecycle, (room, { readyCount }, { stage }) => {
  if (room.phase !== 'inside' || !room.isHost || room.state !== 'open' || stage !== 'idle') {
    return { enabled: false, hint: null }
  }
  if (room.expired) {
    return { enabled: false, hint: 'This room has been open for 3 hours. Close it and create a new one.' }
  }
  if (readyCount < FEWEST_READY) return { enabled: false, hint: `Record needs ${FEWEST_READY} phones ready` }
  return { enabled: true, hint: null }
})
