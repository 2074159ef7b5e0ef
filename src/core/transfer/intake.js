import { getProfile } from '#core/profile'
import { getLifecycle } from '#core/recording'
import { getRoom } from '#core/room'
import { getIsAllRead, getTake, memberOf, takesActions } from '#core/takes'
import { createQueue, explainFailure } from '#core/utils'
import { REQUEST_TYPES } from './messages.js'
import { getProblemWith } from './selectors.js'
import { transferActions } from './slice.js'
import { createTrackIntake } from './track-intake.js'

export const summaryOf = (take, deviceId) => ({
  takeId: take.id,
  name: take.name,
  stop: take.stop,
  ties: take.ties,
  isAwaited: memberOf(take, deviceId).state !== 'complete'
})

/** The host's answers to members that send tracks. Chunks are too large and too many for Redux, so this is no saga. */
export function startIntake (app) {
  const { device, services: { peers, takeStore }, store: { dispatch, getState } } = app

  const answers = {
    ...createTrackIntake(app),
    take_query ({ id: takeId }, deviceId, { ties }) {
      dispatch(takesActions.clocksTied({ takeId, ties }))
      return { outcome: 'wanted', summary: summaryOf(getTake(getState(), takeId), deviceId) }
    }
  }

  /** A member keeps a declined track and offers it no more, so only a take that is surely gone is declined. */
  function answerForUnknown (takeId) {
    const state = getState()
    const { take: roomTake, state: roomState } = getRoom(state)
    const mayYetOpen = getLifecycle(state).stage === 'starting' || (roomTake?.id === takeId && roomState !== 'open')
    return { outcome: getIsAllRead(state) && !mayYetOpen ? 'declined' : 'busy' }
  }

  async function answer (type, { from, body, payload = '' }) {
    const take = getTake(getState(), body.takeId)
    if (!take) return answerForUnknown(body.takeId)
    const { deviceId } = getProfile(getState())
    if (take.hostDeviceId !== deviceId || from === deviceId || !memberOf(take, from)) return { outcome: 'declined' }
    const isDeleted = () => !getTake(getState(), take.id)
    let reply
    try {
      reply = await answers[type](take, from, body, payload)
    } catch (error) {
      if (!isDeleted()) reply = { outcome: await explainFailure(device, error) }
    }
    if (!isDeleted()) return reply
    // The take was deleted meanwhile, and this request may have made a folder again.
    takeStore.discard({ trackIds: take.tracks.map(track => track.id) })
    await takeStore.save()
    return { outcome: 'declined' }
  }

  function noteOutcome (type, deviceId, { outcome }) {
    const problem = ['storage', 'fault'].includes(outcome) ? outcome : null
    // Only a write that worked shows that the trouble is over.
    const isNews = problem || (['track_chunk', 'take_sent', 'take_verify'].includes(type) && outcome !== 'refused')
    if (isNews && problem !== getProblemWith(getState(), deviceId)) {
      dispatch(transferActions.intakeProblemChanged({ deviceId, problem }))
    }
  }

  // One queue a member keeps its chunks in order, and lets members write side by side.
  const queues = new Map()
  for (const type of REQUEST_TYPES) {
    peers.on(type, message => {
      const { from, reply } = message
      if (!queues.has(from)) queues.set(from, createQueue())
      queues.get(from)(async () => {
        const answered = await answer(type, message)
        noteOutcome(type, from, answered)
        reply(answered)
      }).catch(device.crashReports.report)
    })
  }
}
