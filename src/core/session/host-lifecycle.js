import { call, cancel, fork, put, race, select, take } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { checkTakeName } from '#core/profile'
import { getOwnRoomTake, getRunningTakeId, recordTake, recordingActions, settleOwnPart } from '#core/recording'
import { roomActions } from '#core/room'
import { TAKE_LIMIT_MS, deleteTake, getTake, takesActions } from '#core/takes'
import { getIsGathered, getNameDraft, transferActions } from '#core/transfer'
import { getDevice, getServices, until } from '#core/utils'
import { isGathering } from './selectors.js'

const stopTake = (id, { clockId, atHostMs }) =>
  put(roomActions.takeStopped({ id, stopClockId: clockId, stopAtHostMs: atHostMs }))

/** The Stop is given on whatever clock this phone has now, and names it. */
function * stopNow (takeId) {
  const { clock } = yield getDevice()
  const { ownClock } = yield getServices()
  const { clockId: startClockId, startAtHostMs } = yield select(getOwnRoomTake)
  const clockId = ownClock.settle()
  const withinTake = ms => Math.max(startAtHostMs, Math.min(startAtHostMs + TAKE_LIMIT_MS, ms))
  yield stopTake(takeId, { clockId, atHostMs: clockId === startClockId ? withinTake(clock.nowMs()) : clock.nowMs() })
}

function * record (takeId) {
  // A kill may come after the take has stored its Stop and before the room has.
  const { stop } = yield select(getTake, takeId)
  if (stop) yield stopTake(takeId, stop)
  if ((yield select(getRunningTakeId)) !== takeId) return {}
  const stopButton = yield fork(function * () {
    yield take(recordingActions.stopTapped)
    if ((yield select(getRunningTakeId)) === takeId) yield call(stopNow, takeId)
  })
  const ending = yield call(recordTake, takeId, { limitMs: TAKE_LIMIT_MS, onLimit: () => stopNow(takeId) })
  yield cancel(stopButton)
  return ending
}

/** Naming, once reached, stays: a member that comes back does not take the field away. */
function * gather (takeId) {
  yield put(recordingActions.stageEntered({ stage: 'gathering', takeId }))
  yield until(getIsGathered)
  if ((yield select(getTake, takeId)).tracks.length === 0) {
    yield put(noticeActions.noticeRaised({ text: 'No phone has sent a recording of this take.', tone: 'bad' }))
    return yield call(settleOwnPart, takeId)
  }
  yield put(recordingActions.stageEntered({ stage: 'naming', takeId }))
  yield until(state => !isGathering(state, takeId))
}

function * untilNamed (takeId) {
  while (true) {
    const { payload } = yield take(transferActions.takeNamed)
    yield put(takesActions.renamed(payload))
    if (payload.takeId === takeId && checkTakeName(payload.name).name) return true
  }
}

/**
 * idle → recording → finishing → gathering → naming → idle. Closing the room ends it at any stage, with the take kept.
 */
export function * hostTake (takeId) {
  const { endedInCountdown } = yield call(record, takeId)
  yield call(settleOwnPart, takeId, endedInCountdown)

  const { isNamed, isDiscarded } = yield race({
    isGone: until(state => !isGathering(state, takeId) || !getTake(state, takeId)),
    isEmpty: call(gather, takeId),
    isNamed: call(untilNamed, takeId),
    isDiscarded: take(action => transferActions.discardConfirmed.match(action) && action.payload === takeId)
  })
  const draft = yield select(getNameDraft)
  if (!isNamed && draft?.takeId === takeId && checkTakeName(draft.text).name) {
    yield put(takesActions.renamed({ takeId, name: draft.text }))
  }
  yield put(recordingActions.becameIdle())
  if (yield select(isGathering, takeId)) yield put(roomActions.gatheringEnded())
  if (isDiscarded) yield call(deleteTake, takeId)
}
