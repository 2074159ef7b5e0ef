import { all, call, cancelled, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { checkTakeName } from '#core/profile'
import { getDevice, getServices, watch } from '#core/utils'
import { trackIdsOf } from './records.js'
import { getTake, getTakesById, getTakesLoaded } from './selectors.js'
import { takesActions } from './slice.js'
import { trackPaths } from './track-files.js'

/** Returns whether every take, as it now stands, is on disk. */
export function * saveTakes () {
  const { takeStore } = yield getServices()
  return yield call(takeStore.save)
}

/** Files go first: a kill half-way leaves a take that can be deleted again, and never audio that nothing lists. */
export function * deleteTake (takeId) {
  const { files } = yield getDevice()
  const take = yield select(getTake, takeId)
  if (!take) return
  try {
    yield all(trackIdsOf(take).map(trackId => call(files.remove, trackPaths(trackId).folder)))
    yield put(takesActions.deleted(takeId))
  } finally {
    // The files go even if the caller is cancelled, as by the next take's start, so the record must follow.
    if (yield cancelled()) yield put(takesActions.deleted(takeId))
  }
}

function * keepStored () {
  const { takeStore } = yield getServices()
  if (!(yield select(getTakesLoaded))) yield put(takesActions.loaded(yield call(takeStore.load)))
  yield watch(getTakesById, saveTakes)
}

function * confirmRename ({ payload: { name } }) {
  const { error } = checkTakeName(name)
  if (error) yield put(noticeActions.noticeRaised({ text: error, tone: 'bad' }))
  else if (!(yield call(saveTakes))) {
    yield put(noticeActions.noticeRaised({ text: 'The name is not saved yet. Free some storage and keep the app open.', tone: 'bad' }))
  }
}

function * askToDelete ({ payload: takeId }) {
  const take = yield select(getTake, takeId)
  if (!take) return
  yield put(noticeActions.dialogRaised({
    title: `Delete “${take.name}”?`,
    detail: take.unsent
      ? 'The host does not have this track yet, so this is the only copy.'
      : 'Its audio is removed from this phone. This cannot be undone.',
    choices: [{ label: 'Cancel' }, { label: 'Delete', tone: 'danger', action: takesActions.deleteConfirmed(takeId) }]
  }))
}

function * deleteByChoice ({ payload: takeId }) {
  try {
    yield call(deleteTake, takeId)
  } catch {
    yield put(noticeActions.noticeRaised({ text: 'The take could not be deleted. Try again.', tone: 'bad' }))
  }
}

function * followChoices () {
  yield takeEvery(takesActions.renamed, confirmRename)
  yield takeEvery(takesActions.deleteTapped, askToDelete)
  yield takeEvery(takesActions.deleteConfirmed, deleteByChoice)
}

export const takesSagas = [keepStored, followChoices]
