import { call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { checkTakeName, getProfile } from '#core/profile'
import { getDevice, getServices, retryDelayMs, sleep, until, watch } from '#core/utils'
import { getIsAllRead, getTake, getTakesById } from './selectors.js'
import { takesActions } from './slice.js'

/** Returns whether every take, as it now stands, is on disk. */
function * saveTakes () {
  const { takeStore } = yield getServices()
  return yield call(takeStore.save)
}

/** The take leaves Redux first, so that nothing goes on writing to its folders. */
export function * deleteTake (takeId) {
  const { takeStore } = yield getServices()
  const take = yield select(getTake, takeId)
  if (!take) return
  takeStore.discard({ takeId, trackIds: take.tracks.map(track => track.id) })
  yield put(takesActions.deleted(takeId))
  yield call(saveTakes)
}

function * loadTakes () {
  const { crashReports } = yield getDevice()
  const { takeLoader } = yield getServices()
  const profile = yield until(state => getProfile(state).loaded && getProfile(state))
  for (let failures = 0; !(yield select(getIsAllRead)); failures++) {
    if (failures > 0) yield sleep(retryDelayMs(failures - 1))
    const { takes, errors } = yield call(takeLoader.scan, profile)
    if (errors.length > 0 && failures === 0) crashReports.report(errors[0])
    yield put(takesActions.loaded({ takes, isAllRead: errors.length === 0 }))
  }
}

function * keepStored () {
  yield fork(loadTakes)
  yield watch(getTakesById, saveTakes)
}

function * confirmRename ({ payload: { name } }) {
  const { error } = checkTakeName(name)
  if (error) yield put(noticeActions.noticeRaised({ text: error, tone: 'bad' }))
  else if (!(yield call(saveTakes))) {
    yield put(
      noticeActions.noticeRaised({
        text: 'The name is not saved yet. Check this phone’s storage, and keep the app open.',
        tone: 'bad'
      })
    )
  }
}

function * askToDelete ({ payload: takeId }) {
  const take = yield select(getTake, takeId)
  if (!take) return
  yield put(noticeActions.dialogRaised({
    title: `Delete “${take.name}”?`,
    detail: take.unsent
      ? 'The host does not have all of this track yet, so this is the only whole copy.'
      : 'Its audio is removed from this phone. This cannot be undone.',
    choices: [{ label: 'Cancel' }, { label: 'Delete', tone: 'danger', action: takesActions.deleteConfirmed(takeId) }]
  }, { showWhile: state => getTake(state, takeId) }))
}

function * deleteByChoice ({ payload: takeId }) {
  const { takeStore } = yield getServices()
  yield call(deleteTake, takeId)
  if (takeStore.isDiscarding()) {
    yield put(
      noticeActions.noticeRaised({
        text: 'The take’s files could not be removed yet. The app keeps trying while it is open.',
        tone: 'bad'
      })
    )
  }
}

function * followChoices () {
  yield takeEvery(takesActions.renamed, confirmRename)
  yield takeEvery(takesActions.deleteTapped, askToDelete)
  yield takeEvery(takesActions.deleteConfirmed, deleteByChoice)
}

export const takesSagas = [keepStored, followChoices]
