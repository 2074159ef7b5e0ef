import { put, take, takeLatest } from 'redux-saga/effects'
import { sleep, until } from '#core/utils'
import { getDialog } from './selectors.js'
import { noticeActions } from './slice.js'

const NOTICE_MS = 3000
const BAD_NOTICE_MS = 8000

function * clearNotices () {
  yield takeLatest(noticeActions.noticeRaised, function * ({ payload }) {
    yield sleep(payload.tone === 'bad' ? BAD_NOTICE_MS : NOTICE_MS)
    yield put(noticeActions.noticeCleared())
  })
}

function * followChoices () {
  while (true) {
    const { choices } = yield until(getDialog)
    const { payload: index } = yield take(noticeActions.dialogAnswered)
    if (choices[index]?.action) yield put({ ...choices[index].action }) // put() marks its action, and the store's is frozen
  }
}

export const noticesSagas = [clearNotices, followChoices]
