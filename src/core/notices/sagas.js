import { put, select, take, takeEvery, takeLatest } from 'redux-saga/effects'
import { sleep, until } from '#core/utils'
import { getDialog, hasDialog, hasNotice } from './selectors.js'
import { noticeActions } from './slice.js'
import { rememberTips } from './tip-sagas.js'

const NOTICE_MS = 3000
const BAD_NOTICE_MS = 8000

const { dialogAnswered, dialogRaised, dialogWithdrawn, noticeRaised, noticeWithdrawn } = noticeActions

function * timeOutNotices () {
  yield takeLatest(noticeRaised, function * ({ payload: { text, tone, isSticky } }) {
    if (isSticky) return
    yield sleep(tone === 'bad' ? BAD_NOTICE_MS : NOTICE_MS)
    yield put(noticeWithdrawn(text))
  })
}

/** Takes a message down when its cause ends, whether it is on show or still waits its turn. */
function * withdrawWhenOver (showWhile, isRaised, withdrawal) {
  if (!showWhile) return
  yield until(state => !isRaised(state) || !showWhile(state))
  if (yield select(isRaised)) yield put(withdrawal)
}

function * followCauses () {
  yield takeEvery(dialogRaised, ({ payload: { title }, meta }) => {
    return withdrawWhenOver(meta?.showWhile, state => hasDialog(state, title), dialogWithdrawn(title))
  })
  yield takeEvery(noticeRaised, ({ payload: { text }, meta }) => {
    return withdrawWhenOver(meta?.showWhile, state => hasNotice(state, text), noticeWithdrawn(text))
  })
}

function * followChoices () {
  while (true) {
    const dialog = yield select(getDialog)
    const event = yield take([dialogRaised, dialogWithdrawn, dialogAnswered])
    const action = dialogAnswered.match(event) && dialog?.choices[event.payload]?.action
    if (action) yield put({ ...action }) // put() marks its action, and the store's is frozen
  }
}

export const noticesSagas = [timeOutNotices, followCauses, followChoices, rememberTips]
