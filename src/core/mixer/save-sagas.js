import { buffers, channel } from 'redux-saga'
import { call, flush, put, select, take, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { takesActions } from '#core/takes'
import { getDevice } from '#core/utils'
import { getMixLoaded, getOpenTakeId, getSaveState, getSettings } from './selectors.js'
import { mixerActions } from './slice.js'
import { readMix, removeMix, writeMix } from './stored-mix.js'

const NOT_READ = 'The saved mix could not be read, so every track is back at 100%.'
const NOT_SAVED = 'The mix could not be saved. Your last saved mix is kept. Free some space, then tap Save.'

export function * loadMix (takeId) {
  if (yield select(getMixLoaded, takeId)) return
  let strips = {}
  try {
    strips = yield call(readMix, yield getDevice(), takeId)
  } catch {
    yield put(noticeActions.noticeRaised({ text: NOT_READ, tone: 'bad' }))
  }
  yield put(mixerActions.mixLoaded({ takeId, strips }))
}

function * save (takeId, isAskedFor) {
  const stateBefore = yield select(getSaveState, takeId)
  if (stateBefore === 'saved' && !isAskedFor) return
  yield call(loadMix, takeId)
  const strips = yield select(getSettings, takeId)
  try {
    yield call(writeMix, yield getDevice(), takeId, strips)
    const isLatest = strips === (yield select(getSettings, takeId))
    yield put(mixerActions.saveEnded({ takeId, save: isLatest ? 'saved' : 'saving' }))
    if (isAskedFor) yield put(noticeActions.noticeRaised({ text: 'Mix saved', tone: 'good' }))
  } catch {
    yield put(mixerActions.saveEnded({ takeId, save: 'failed' }))
    if (isAskedFor || stateBefore !== 'failed') yield put(noticeActions.noticeRaised({ text: NOT_SAVED, tone: 'bad' }))
  }
}

function * forget (takeId) {
  const device = yield getDevice()
  // The take is gone either way, and a record left behind is never read.
  yield call(() => removeMix(device, takeId).catch(() => {}))
}

/** Writes at once, with no timer for a kill to cut short. Changes made during a write share the next one. */
export function * keepMixesStored () {
  const requests = channel(buffers.expanding())
  const { stripChanged, undoTapped, saveTapped } = mixerActions
  yield takeEvery([stripChanged, undoTapped, saveTapped], function * (action) {
    const takeId = yield select(getOpenTakeId)
    if (takeId) requests.put({ takeId, isAskedFor: saveTapped.match(action) })
  })
  yield takeEvery(takesActions.deleted, ({ payload: takeId }) => requests.put({ takeId, isDeleted: true }))
  while (true) {
    const waiting = [yield take(requests), ...(yield flush(requests))]
    for (const takeId of new Set(waiting.map(request => request.takeId))) {
      const own = waiting.filter(request => request.takeId === takeId)
      if (own.some(request => request.isDeleted)) yield call(forget, takeId)
      else yield call(save, takeId, own.some(request => request.isAskedFor))
    }
  }
}
