import { call, put, race, select, take, takeEvery, takeLeading } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getRoom, roomActions } from '#core/room'
import { TAKE_LIMIT_MS } from '#core/takes'
import { getDevice, sleep, watch } from '#core/utils'
import { COUNTDOWN_MS } from './limits.js'
import { getIsStorageLow, getLineUp, getRecordButton, getRecording } from './selectors.js'
import { recordingActions } from './slice.js'
import { describeStorage, measureStorage } from './storage-sagas.js'

const listOf = names => names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0]

function * startTake () {
  if (!(yield select(getRecordButton)).enabled) return
  const { clock, random, haptics } = yield getDevice()
  const { memberIds } = yield select(getLineUp)
  haptics.tap('record')
  yield put(roomActions.takeStarted({ id: random.uuid(), startAtHostMs: clock.nowMs() + COUNTDOWN_MS, memberIds }))
}

function * askOrStart () {
  if (!(yield select(getRecordButton)).enabled) return
  const { leftOut, memberIds } = yield select(getLineUp)
  const warnings = []
  if (leftOut.length > 0) {
    const names = listOf(leftOut.map(member => member.displayName))
    warnings.push({ title: `Record without ${names}?`, detail: 'A phone that is not ready is left out of this take.' })
  }
  if (yield select(getIsStorageLow)) warnings.push(yield call(describeStorage, memberIds.length))
  if (warnings.length === 0) return yield call(startTake)
  yield put(noticeActions.dialogRaised({
    title: warnings[0].title,
    detail: warnings.map(warning => warning.detail).join(' '),
    choices: [{ label: 'Wait' }, { label: 'Record anyway', tone: 'main', action: recordingActions.recordConfirmed() }]
  }))
}

export function * followRecordButton () {
  yield takeLeading(recordingActions.recordTapped, function * () {
    yield call(measureStorage)
    yield call(askOrStart)
  })
  yield takeEvery(recordingActions.recordConfirmed, startTake)
}

function getHostedRecording (state) {
  const { isHost, state: roomState } = getRoom(state)
  return isHost && roomState === 'recording' ? getRecording(state) : null
}

export function * stopTakes () {
  yield watch(getHostedRecording, function * (recording) {
    if (!recording) return
    const { clock } = yield getDevice()
    const elapsedMs = () => clock.nowMs() - recording.startAtLocalMs
    const { tapped } = yield race({ tapped: take(recordingActions.stopTapped), limit: sleep(TAKE_LIMIT_MS - elapsedMs()) })
    const { id, startAtHostMs } = (yield select(getRoom)).take
    const durationMs = tapped ? Math.max(0, Math.min(TAKE_LIMIT_MS, elapsedMs())) : TAKE_LIMIT_MS
    yield put(roomActions.takeStopped({ id, stopAtHostMs: startAtHostMs + durationMs }))
  })
}
