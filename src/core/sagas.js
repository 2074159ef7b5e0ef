import { all, call } from 'redux-saga/effects'
import { clockSagas } from '#core/clock'
import { exportSagas } from '#core/export'
import { inputSagas } from '#core/input'
import { mixerSagas } from '#core/mixer'
import { musicSagas } from '#core/music'
import { noticesSagas } from '#core/notices'
import { profileSagas } from '#core/profile'
import { recordingSagas } from '#core/recording'
import { roomSagas } from '#core/room'
import { sessionSagas } from '#core/session'
import { soundCheckSagas } from '#core/sound-check'
import { takesSagas } from '#core/takes'
import { transferSagas } from '#core/transfer'
import { getDevice, sleep } from '#core/utils'

const RESTART_MS = 1000

const sagas = [
  noticesSagas, profileSagas, takesSagas, roomSagas, inputSagas, clockSagas, soundCheckSagas,
  recordingSagas, transferSagas, mixerSagas, musicSagas, exportSagas, sessionSagas
].flat()

/** A fault in one feature must not stop another, least of all a running take. */
function * keepRunning (saga) {
  const { crashReports } = yield getDevice()
  while (true) {
    try {
      return yield call(saga)
    } catch (error) {
      crashReports.report(error)
      yield sleep(RESTART_MS)
    }
  }
}

export function * rootSaga () {
  yield all(sagas.map(saga => call(keepRunning, saga)))
}
