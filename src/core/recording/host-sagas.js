import { call, put, select, takeEvery, takeLeading } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { roomActions } from '#core/room'
import { getDevice, getServices } from '#core/utils'
import { COUNTDOWN_MS } from './limits.js'
import { getIsStorageLow, getLineUp, getRecordButton } from './selectors.js'
import { recordingActions } from './slice.js'
import { describeStorage, measureStorage } from './storage-sagas.js'

const HOST_NOT_READY = {
  title: 'This phone can’t record just now',
  detail: 'It still gathers the take, and starts recording as soon as it can.'
}

const listOf = names => names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0]

function * startTake () {
  if (!(yield select(getRecordButton)).enabled) return
  const { clock, random, haptics } = yield getDevice()
  const { ownClock } = yield getServices()
  const { memberIds } = yield select(getLineUp)
  haptics.tap('record')
  yield put(
    roomActions.takeStarted({
      id: random.uuid(),
      clockId: ownClock.settle(),
      startAtHostMs: clock.nowMs() + COUNTDOWN_MS,
      memberIds
    })
  )
}

/** What the host should know before this take starts, most important first. */
function getWarnings (state) {
  const { isHostReady, leftOut, memberIds } = getLineUp(state)
  const names = listOf(leftOut.map(member => member.displayName))
  return [
    leftOut.length > 0 && {
      title: `Record without ${names}?`,
      detail: 'A phone that is not ready is left out of this take.'
    },
    getIsStorageLow(state) && describeStorage(state, memberIds.length),
    !isHostReady && HOST_NOT_READY
  ].filter(Boolean)
}

function * askOrStart () {
  if (!(yield select(getRecordButton)).enabled) return
  const [first, ...others] = yield select(getWarnings)
  if (!first) return yield call(startTake)
  yield put(noticeActions.dialogRaised({
    title: first.title,
    detail: [first.detail, ...others.map(({ title, detail }) => `${title}. ${detail}`)].join(' '),
    choices: [{ label: 'Wait' }, { label: 'Record anyway', tone: 'main', action: recordingActions.recordConfirmed() }]
  }, { showWhile: state => getRecordButton(state).enabled && getWarnings(state)[0]?.title === first.title }))
}

export function * followRecordButton () {
  yield takeLeading(recordingActions.recordTapped, function * () {
    yield call(measureStorage)
    yield call(askOrStart)
  })
  yield takeEvery(recordingActions.recordConfirmed, startTake)
}
