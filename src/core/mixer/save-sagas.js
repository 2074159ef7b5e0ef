import { buffers, channel } from 'redux-saga'
import { call, flush, put, select, take, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getAllTakes, getTake, getTakesLoaded, takesActions } from '#core/takes'
import { explainFailure, getDevice, until } from '#core/utils'
import { getOpenTakeId, getSaveState, getSettings, getStoredState } from './selectors.js'
import { mixerActions } from './slice.js'
import { readMix, removeMix, writeMix } from './stored-mix.js'

const READ_PROBLEMS = {
  unreadable: 'The saved mix could not be read just now, and is kept. Open the take again to retry.',
  damaged: 'The saved mix is damaged, so everyone is back at 100%.',
  later: 'This mix was saved by a newer version of the app. Update the app to hear or change it.'
}
const NOT_SAVED = {
  storage: 'The mix could not be saved, because the phone is full. Free some space, then tap Save.',
  fault: 'The mix could not be saved. Your last saved mix is kept. Tap Save to try again.'
}

const complain = text => put(noticeActions.noticeRaised({ text, tone: 'bad' }))

/** Reads a take's stored mix, once. A read that failed is tried again at the next call. */
export function * loadMix (takeId) {
  yield until(getTakesLoaded)
  const take = yield select(getTake, takeId)
  if (!take || !['unread', 'unreadable'].includes(yield select(getStoredState, takeId))) return
  const device = yield getDevice()
  let result
  try {
    result = yield call(readMix, device, take)
  } catch (error) {
    device.crashReports.report(error)
    result = { found: 'unreadable' }
  }
  yield put(mixerActions.mixRead({ takeId, ...result }))
}

/** Loads the mix for the Mixer, and says if what it shows is not what was saved. */
export function * openMix (takeId) {
  yield call(loadMix, takeId)
  const problem = READ_PROBLEMS[yield select(getStoredState, takeId)]
  if (problem) yield complain(problem)
}

function * save (takeId, isAskedFor) {
  const stateBefore = yield select(getSaveState, takeId)
  if (stateBefore === 'saved' && !isAskedFor) return

  function * fail (text) {
    yield put(mixerActions.saveFailed(takeId))
    if (isAskedFor || stateBefore !== 'failed') yield complain(text)
  }

  yield call(loadMix, takeId)
  // What could not be read, or understood, is never written over.
  const stored = yield select(getStoredState, takeId)
  if (stored === 'later') return yield call(fail, READ_PROBLEMS.later)
  if (stored === 'unread' || stored === 'unreadable') return yield call(fail, NOT_SAVED.fault)
  const settings = yield select(getSettings, takeId)
  const device = yield getDevice()
  try {
    yield call(writeMix, device, takeId, settings)
  } catch (error) {
    return yield call(fail, NOT_SAVED[yield call(explainFailure, device, error)])
  }
  yield put(mixerActions.saved({ takeId, isLatest: settings === (yield select(getSettings, takeId)) }))
  if (isAskedFor) yield put(noticeActions.noticeRaised({ text: 'Mix saved', tone: 'good' }))
}

function * forget (takeId) {
  const device = yield getDevice()
  yield call(() => removeMix(device, takeId).catch(device.crashReports.report))
}

/** A new take starts from each member's volume and pan in the room's last take. */
function * carryMixOver ({ payload: { id: takeId, sessionId } }) {
  const last = (yield select(getAllTakes)).find(take => take.sessionId === sessionId && take.id !== takeId)
  if (!last) return
  yield call(loadMix, last.id)
  const { strips, keptVolumes, asCaptured } = yield select(getSettings, last.id)
  // Faders that did the trims' work would be far out with trims.
  if (keptVolumes || Object.keys(strips).length === 0) return
  yield call(loadMix, takeId)
  if ((yield select(getStoredState, takeId)) !== 'nothing') return
  yield put(mixerActions.mixCarriedOver({ takeId, strips, asCaptured }))
}

/** Writes at once, with no timer for a kill to cut short. Changes made during a write share the next one. */
export function * keepMixesStored () {
  const requests = channel(buffers.expanding())
  const { stripChanged, levellingSwitched, undoTapped, saveTapped, mixCarriedOver } = mixerActions
  yield takeEvery([stripChanged, levellingSwitched, undoTapped, saveTapped], function * (action) {
    const takeId = yield select(getOpenTakeId)
    if (takeId) requests.put({ takeId, isAskedFor: saveTapped.match(action) })
  })
  yield takeEvery(takesActions.created, carryMixOver)
  yield takeEvery(mixCarriedOver, ({ payload: { takeId } }) => requests.put({ takeId }))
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
