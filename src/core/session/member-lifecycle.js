import { call, cancel, fork, put, race, select, take } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getRunningTakeId, recordTake, recordingActions, settleOwnPart } from '#core/recording'
import { getRoom, roomActions } from '#core/room'
import { END_SLACK_MS, TAKE_LIMIT_MS, getTake, takesActions } from '#core/takes'
import { transferActions } from '#core/transfer'
import { sleep, until } from '#core/utils'
import { isGathering } from './selectors.js'

const SENT_SHOWN_MS = 2000

function * offerToSave ({ id, name }, reason) {
  yield put(noticeActions.dialogRaised({
    title: reason === 'removed' ? 'You are no longer in the room' : 'The room has ended',
    detail: `Your part is safe on this phone. Save it as a single-track take, “${name}”?`,
    choices: [
      { label: 'Delete', tone: 'danger', action: takesActions.deleteTapped(id) },
      { label: 'Save as a take', tone: 'main', action: takesActions.kept(id) }
    ]
  }, { showWhile: state => getTake(state, id) && getRoom(state).phase !== 'inside' }))
}

function * record (takeId) {
  if ((yield select(getRunningTakeId)) !== takeId) return yield call(settleOwnPart, takeId)
  const roomEnding = yield fork(function * () { return (yield take(roomActions.roomEnded)).payload.reason })
  // The limit holds here too, for a phone that cannot hear the host's Stop.
  const { endedInCountdown } = yield call(recordTake, takeId, { limitMs: TAKE_LIMIT_MS + END_SLACK_MS })
  const reason = roomEnding.result()
  yield cancel(roomEnding)
  yield call(settleOwnPart, takeId, endedInCountdown)
  const copy = yield select(getTake, takeId)
  if (copy && !copy.isStopped && reason && reason !== 'left') yield call(offerToSave, copy, reason)
}

/**
 * idle → recording → finishing → sending → sent → idle. What is unsent when the host moves on follows from the lobby.
 */
export function * joinTake (takeId) {
  yield call(record, takeId)
  const isAwaited = state => isGathering(state, takeId) && getTake(state, takeId)?.unsent
  if (!(yield select(isAwaited))) return

  yield put(recordingActions.stageEntered({ stage: 'sending', takeId }))
  const { isSent } = yield race({
    isSent: take(action => transferActions.takeSent.match(action) && action.payload === takeId),
    isOver: until(state => !isAwaited(state))
  })
  if (!isSent) return
  yield put(recordingActions.stageEntered({ stage: 'sent', takeId }))
  yield race([
    sleep(SENT_SHOWN_MS),
    until(state => getRoom(state).phase !== 'inside' || getRoom(state).state === 'recording')
  ])
}
