import { put, select, take } from 'redux-saga/effects'
import * as v from 'valibot'
import { explainFailure, getDevice } from '#core/utils'
import { getShownTips } from './selectors.js'
import { noticeActions } from './slice.js'

const KEY = 'tips'
const recordSchema = v.fallback(v.object({ shown: v.array(v.string()) }), { shown: [] })

/** Remembers which one-time tips were shown. If storage fails, a tip is at worst shown again. */
export function * rememberTips () {
  const device = yield getDevice()
  const { crashReports, storage } = device
  const { shown } = v.parse(recordSchema, yield storage.get(KEY).catch(crashReports.report))
  yield put(noticeActions.tipsLoaded(shown))
  while (true) {
    yield take(noticeActions.tipShown)
    const record = { version: 1, shown: yield select(getShownTips) }
    yield storage.set(KEY, record).catch(error => explainFailure(device, error))
  }
}
