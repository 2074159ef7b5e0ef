import { getClockGate } from '#core/clock'
import { getExportJob } from '#core/export'
import { getInput } from '#core/input'
import { getOpenTakeId } from '#core/mixer'
import { getIsStorageFull, getOwnRoomTake, getRecording } from '#core/recording'
import { getRoom } from '#core/room'
import { getGatheredTake, getGathering, getSending } from '#core/transfer'

/** Where this phone is in an evening, which decides the room's screen. */
export function getStage (state) {
  if (getRoom(state).phase !== 'inside') return 'outside'
  if (getRecording(state)) return 'recording'
  if (getGathering(state)) return 'gathering'
  return getSending(state) ? 'sending' : 'lobby'
}

/** Transfers and exports keep the screen on too, since a phone that sleeps stops them. */
export const getIsBusy = state => !['outside', 'lobby'].includes(getStage(state)) || getExportJob(state)?.state === 'rendering'

export const getIsCapturing = state => getRecording(state)?.cutBy === null

export function getWantsMicrophone (state) {
  const { phase, expired } = getRoom(state)
  return getIsCapturing(state) || (phase === 'inside' && !expired && !getOpenTakeId(state))
}

/** Why this phone could not record now, or null. */
export function getWaitingFor (state) {
  const cutBy = getRecording(state)?.cutBy
  if (cutBy !== undefined) return cutBy && (cutBy === 'storage' ? 'storage' : 'microphone')
  if (getOpenTakeId(state)) return 'mixing'
  if (getIsStorageFull(state)) return 'storage'
  if (!getInput(state).isOpen) return getInput(state).state === 'call' ? 'call' : 'microphone'
  return { waiting: 'clock', slow: 'slow_network', ok: null }[getClockGate(state)]
}

export function getOwnStatus (state) {
  if (getIsCapturing(state)) return 'recording'
  if (getRoom(state).state === 'gathering' && getOwnRoomTake(state)) return getGatheredTake(state)?.unsent ? 'sending' : 'done'
  return getWaitingFor(state) ? 'joined' : 'ready'
}
