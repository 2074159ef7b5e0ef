import { call, fork, put, select } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getRoom } from '#core/room'
import { getAllTakes, getTake, getTrack, memberOf } from '#core/takes'
import { getServices, until } from '#core/utils'
import { getLifecycle, getRunningTakeId } from './selectors.js'
import { settleOwnPart } from './take-sagas.js'

function * recoverTrack (track) {
  const { recorder } = yield getServices()
  yield call(recorder.recover, track)
  const take = yield select(getTake, track.takeId)
  const isBackInIt = (yield select(getRunningTakeId)) === track.takeId
  if (!isBackInIt && (yield select(getTrack, track.takeId, track.id))) {
    yield put(noticeActions.noticeRaised({ text: `Recovered “${take.name}”`, tone: 'good' }))
  }
}

/** A track that an earlier launch was writing. It may turn up late, if its record could not be read at first. */
export function * recoverTracks () {
  const { recorder } = yield getServices()
  const isOrphan = track => track.state === 'recording' && !recorder.isHandling(track.id)
  const findOrphan = takes => takes.flatMap(take => take.tracks).find(isOrphan)
  let searched = null
  while (true) {
    const takes = yield until(state => getAllTakes(state) !== searched && getAllTakes(state))
    const track = findOrphan(takes)
    if (track) yield fork(recoverTrack, track)
    else searched = takes
  }
}

/** A take that this phone was in and will record no more of, though no lifecycle saw it end. */
function getAbandonedTake (state) {
  const { phase, take: roomTake, state: roomState } = getRoom(state)
  if (phase === 'starting' || getLifecycle(state).stage !== 'idle') return null
  const { deviceId } = getProfile(state)
  const isAbandoned = take => memberOf(take, deviceId)?.state === 'awaited' &&
    !(take.id === roomTake?.id && roomState === 'recording') &&
    take.tracks.every(track => track.state !== 'recording')
  return getAllTakes(state).find(isAbandoned)
}

export function * settleAbandonedTakes () {
  while (true) yield call(settleOwnPart, (yield until(getAbandonedTake)).id)
}
