import { call, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { checkTakeName } from '#core/profile'
import { getHasRecovered, getRecording } from '#core/recording'
import { getRoom, roomActions } from '#core/room'
import { soundCheckActions } from '#core/sound-check'
import { takesActions } from '#core/takes'
import { getServices, watch } from '#core/utils'
import { getGatheredTake, getGathering, getHostHasNoSpace } from './selectors.js'
import { transferActions } from './slice.js'

function * markSkipped (deviceId, skipped) {
  const gathering = yield select(getGathering)
  if (gathering?.rows.some(row => row.deviceId === deviceId)) yield put(takesActions.skipChanged({ takeId: gathering.takeId, deviceId, skipped }))
}

function * retry ({ payload: deviceId }) {
  const { peers } = yield getServices()
  yield call(markSkipped, deviceId, false)
  if (!peers.send(deviceId, 'track_retry', {})) peers.redial(deviceId)
}

function * finishGathering ({ payload }) {
  yield put(takesActions.renamed(payload))
  if (checkTakeName(payload.name).name && (yield select(getGathering))?.takeId === payload.takeId) yield put(roomActions.gatheringEnded())
}

/** A take that was stopped in its countdown, was deleted, or got no track at all has nothing to name. */
function getHasNothingToGather (state) {
  const { phase, isHost, state: roomState } = getRoom(state)
  if (phase !== 'inside' || !isHost || roomState !== 'gathering' || !getHasRecovered(state) || getRecording(state)) return false
  const gathering = getGathering(state)
  return !gathering || (gathering.complete && getGatheredTake(state).tracks.length === 0)
}

function * noteHearings () {
  const { soundCheck } = yield getServices()
  const { isHost, take } = yield select(getRoom)
  if (isHost && take) yield put(takesActions.hearingsGathered({ takeId: take.id, hearings: soundCheck.hearings() }))
}

export function * gatherTracks () {
  yield takeEvery(transferActions.retryTapped, retry)
  yield takeEvery(transferActions.skipTapped, ({ payload: deviceId }) => markSkipped(deviceId, true))
  yield takeEvery(transferActions.takeNamed, finishGathering)
  // Stored at the start, so that what the lobby heard outlives a kill of the host.
  yield takeEvery([takesActions.created, soundCheckActions.roundFinished], noteHearings)
  yield watch(getHasNothingToGather, function * (hasNothing) {
    if (hasNothing) yield put(roomActions.gatheringEnded())
  })
  yield watch(getHostHasNoSpace, function * (hasNoSpace) {
    if (!hasNoSpace) return
    yield put(noticeActions.noticeRaised({ text: 'This phone is out of storage. Free some space: the tracks are safe on the other phones.', tone: 'bad' }))
  })
}
