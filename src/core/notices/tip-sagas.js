import { call, put, select, take } from 'redux-saga/effects'
import * as v from 'valibot'
import { getDevice } from '#core/utils'
import { getShownTips } from './selectors.js'
import { noticeActions } from './slice.js'

const KEY = 'tips'
const recordSchema = v.fallback(v.object({ shown: v.array(v.string()) }), { shown: [] })

/** Remembers which one-time tips were shown. If storage fails, a tip is at worst shown again. */
export function * rememberTips () {
  const { storage } = yield getDevice()
  const { shown } = v.parse(recordSchema, yield storage.get(KEY).catch(() => null))
  yield put(noticeActions.tipsLoaded(shown))
  while (true) {
    yield take(noticeActions.tipShown)
    const record = { version: 1, shown: yield select(getShownTips) }
    yield call(() => storage.set(KEY, record).catch(() => {}))
  }
}
