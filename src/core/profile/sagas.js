import { call, put, select } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { explainFailure, getDevice, keepTrying, until } from '#core/utils'
import { getProfile } from './selectors.js'
import { profileActions } from './slice.js'
import { readProfile, writeProfile } from './stored-profile.js'

const NOT_SAVED = {
  storage: 'Your settings could not be saved. Free some storage, then set them again.',
  fault: 'Your settings could not be saved. Set them again.'
}

function * load () {
  const device = yield getDevice()
  const { profile, isWhole } = yield call(keepTrying, device, () => readProfile(device))
  const { uuid } = device.random
  const identified = { ...profile, deviceId: profile.deviceId ?? uuid(), deviceKey: profile.deviceKey ?? uuid() }
  // A copy that cannot be mended now is mended at the next launch.
  if (!isWhole && profile.displayName) {
    yield writeProfile(device, identified).catch(error => explainFailure(device, error))
  }
  yield put(profileActions.profileLoaded(identified))
}

function * save ({ loaded, ...profile }) {
  const device = yield getDevice()
  try {
    yield call(writeProfile, device, profile)
  } catch (error) {
    yield put(noticeActions.noticeRaised({ text: NOT_SAVED[yield call(explainFailure, device, error)], tone: 'bad' }))
  }
}

/** The id and key are first stored along with the name, and no room can be entered without a name. */
function * keepProfile () {
  if (!(yield select(getProfile)).loaded) yield call(load)
  let saved = yield select(getProfile)
  while (true) {
    saved = yield until(state => getProfile(state) !== saved && getProfile(state))
    yield call(save, saved)
  }
}

export const profileSagas = [keepProfile]
