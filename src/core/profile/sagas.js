import { call, put, select } from 'redux-saga/effects'
import * as v from 'valibot'
import { noticeActions } from '#core/notices'
import { getDevice, until } from '#core/utils'
import { displayNameSchema } from './schemas.js'
import { getProfile } from './selectors.js'
import { FORMATS, profileActions } from './slice.js'

const KEY = 'profile'
const VERSION = 1

const storedId = v.fallback(v.nullable(v.pipe(v.string(), v.uuid())), null)

// Each field falls back alone, so that one bad value does not cost the phone its identity.
const storedSchema = v.object({
  displayName: v.fallback(v.nullable(displayNameSchema), null),
  deviceId: storedId,
  deviceKey: storedId,
  defaultFormat: v.fallback(v.picklist(FORMATS), FORMATS[0]),
  keepTrack: v.fallback(v.boolean(), false)
})

function * load () {
  const { storage, random } = yield getDevice()
  const record = yield storage.get(KEY).catch(() => null)
  const stored = v.parse(storedSchema, { ...record })
  yield put(profileActions.profileLoaded({ ...stored, deviceId: stored.deviceId ?? random.uuid(), deviceKey: stored.deviceKey ?? random.uuid() }))
}

function * save ({ loaded, ...fields }) {
  const { storage } = yield getDevice()
  try {
    yield storage.set(KEY, { version: VERSION, ...fields })
  } catch {
    yield put(noticeActions.noticeRaised({ text: 'Your settings could not be saved. Free some storage, then set them again.', tone: 'bad' }))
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
