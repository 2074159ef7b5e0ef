import { getClockGate } from '#core/clock'
import { getExportJob } from '#core/export'
import { getInput } from '#core/input'
import { getOpenTakeId } from '#core/mixer'
import { getIsStorageFull, getLifecycle, getOwnRoomTake, getPausedBy, getRecording } from '#core/recording'
import { getRoom } from '#core/room'

const SCREENS = {
  starting: 'lobby',
  idle: 'lobby',
  recording: 'recording',
  finishing: 'recording',
  gathering: 'gathering',
  naming: 'gathering',
  sending: 'sending',
  sent: 'sending'
}

/** Where this phone is in an evening, which decides the room's screen. */
export const getStage = state => getRoom(state).phase === 'inside' ? SCREENS[getLifecycle(state).stage] : 'outside'

export const isGathering = (state, takeId) =>
  getRoom(state).state === 'gathering' && getOwnRoomTake(state)?.id === takeId

/** Transfers and exports keep the screen on too, since a phone that sleeps stops them. */
export const getIsBusy = state =>
  !['outside', 'lobby'].includes(getStage(state)) || getExportJob(state)?.state === 'rendering'

export function getWantsMicrophone (state) {
  const { phase, expired } = getRoom(state)
  return getRecording(state) !== null || (phase === 'inside' && !expired && !getOpenTakeId(state))
}

/** Why this phone could not record now, or null. */
export function getWaitingFor (state) {
  if (getRecording(state)) return getPausedBy(state)
  if (getLifecycle(state).stage === 'starting') return 'starting'
  if (getOpenTakeId(state)) return 'mixing'
  if (getIsStorageFull(state)) return 'storage'
  if (!getInput(state).isOpen) return getInput(state).state === 'call' ? 'call' : 'microphone'
  return { waiting: 'clock', slow: 'slow_network', ok: null }[getClockGate(state)]
}

export function getOwnStatus (state) {
  const { stage } = getLifecycle(state)
  if (stage === 'recording') return getPausedBy(state) ? 'joined' : 'recording'
  if (stage === 'finishing' || stage === 'sending') return 'sending'
  if (getRoom(state).state === 'gathering' && getOwnRoomTake(state)) return 'done'
  return getWaitingFor(state) ? 'joined' : 'ready'
}
