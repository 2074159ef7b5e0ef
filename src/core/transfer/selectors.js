import { createSelector } from '@reduxjs/toolkit'
import { getLifecycle, getRecording, getRunningTakeId } from '#core/recording'
import { getNetwork, getRoom } from '#core/room'
import { getAllTakes, getIsAllRead, getTake, hasAudio, tracksOf } from '#core/takes'

const getIntakeProblems = state => state.transfer.intakeProblems
const getOutgoing = state => state.transfer.outgoing
export const getNameDraft = state => state.transfer.nameDraft
export const getProblemWith = (state, deviceId) => getIntakeProblems(state)[deviceId] ?? null

const getCurrentTake = state => getTake(state, getLifecycle(state).takeId)

/** @returns {{ status: 'waiting' | 'sending' | 'done' | 'empty' | 'failed' | 'skipped', cause?: string }} */
function statusOf (take, { deviceId, state }, seat, { problem, hasWifi }) {
  const tracks = tracksOf(take, deviceId)
  const isOwn = deviceId === take.hostDeviceId
  if (isOwn || state === 'complete') {
    return { status: (isOwn ? tracks.length > 0 : tracks.some(hasAudio)) ? 'done' : 'empty' }
  }
  // Nobody waits for a member who has left. Its track still joins the take if it comes back.
  if (state === 'skipped' || !seat || seat.status === 'left') return { status: 'skipped' }
  if (problem) return { status: 'failed', cause: problem }
  if (seat.reachable) return { status: 'sending' }
  return { status: seat.status === 'failed' ? 'failed' : 'waiting', cause: hasWifi ? 'out_of_reach' : 'own_wifi' }
}

/** One row for each member of the take that this host is gathering or naming, or null. */
export const getGathering = createSelector(
  getLifecycle, getRoom, getCurrentTake, getIntakeProblems, getNetwork,
  ({ stage }, room, take, problems, network) => {
    if (!['gathering', 'naming'].includes(stage) || !take) return null
    const rows = take.band.map(member => {
      const { deviceId, displayName } = member
      const seat = room.members.find(seat => seat.deviceId === deviceId)
      const { status, cause = null } = statusOf(take, member, seat, {
        problem: problems[deviceId],
        hasWifi: network.usable
      })
      const arrivedMs = tracksOf(take, deviceId)
        .filter(hasAudio)
        .reduce((sum, track) => sum + track.durationMs, 0)
      const progress = status === 'done' ? 1 : Math.min(0.99, arrivedMs / Math.max(1, take.durationMs))
      return { deviceId, displayName, status, cause, progress }
    })
    return { takeId: take.id, rows, complete: stage === 'naming' }
  }
)

export const getIsGathered = state =>
  getGathering(state)?.rows.every(row => ['done', 'empty', 'skipped'].includes(row.status))

export const getSending = createSelector(getLifecycle, getRoom, getOutgoing, ({ stage, takeId }, room, outgoing) => {
  if (stage === 'sent') return { takeId, status: 'sent', progress: 1, problem: null }
  if (stage !== 'sending') return null
  const { progress, problem } = outgoing.takeId === takeId ? outgoing : { progress: 0, problem: null }
  return { takeId, status: room.hostReachable ? 'sending' : 'waiting', progress, problem }
})

/** The host's id while this member has a link to it. */
export function getHostToSendTo (state) {
  const { phase, isHost, hostReachable, hostDeviceId } = getRoom(state)
  return phase === 'inside' && !isHost && hostReachable && getLifecycle(state).stage !== 'starting'
    ? hostDeviceId
    : null
}

/** The take that this member is recording, while it does. */
export const getLiveTakeId = state => getLifecycle(state).stage === 'recording' ? getLifecycle(state).takeId : null

const isUnderWay = (state, takeId) => getRunningTakeId(state) === takeId || getRecording(state)?.takeId === takeId

/** The next finished take to send. The room's latest goes first, since the host may be waiting for it. */
export function getNextUnsentId (state, hostId, passedIds) {
  const isDue = take =>
    take.unsent &&
    take.hostDeviceId === hostId &&
    !passedIds.has(take.id) &&
    !isUnderWay(state, take.id) &&
    take.tracks.length > 0 &&
    take.tracks.every(track => track.state === 'whole')
  const due = getAllTakes(state).filter(isDue)
  return (due.find(take => take.id === getRoom(state).take?.id) ?? due[0])?.id
}

/** A take that the host waits for, and that this phone surely has nothing of. */
export const getMissedTakeId = state =>
  getIsAllRead(state) && state.transfer.awaitedIds.find(takeId => !getTake(state, takeId) && !isUnderWay(state, takeId))
