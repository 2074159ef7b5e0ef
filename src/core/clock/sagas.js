import { put } from 'redux-saga/effects'
import { roomActions } from '#core/room'
import { getServices, listen, watch } from '#core/utils'
import { getRoomKey } from './selectors.js'
import { clockActions } from './slice.js'

function * keepInStep () {
  const { hostClock } = yield getServices()
  yield watch(getRoomKey, function * (roomKey) {
    yield put(clockActions.gateChanged('waiting'))
    if (!roomKey) return
    yield listen(hostClock.keepInStep, function * (gate, { offsetMs, rttMs }) {
      yield put(roomActions.selfReported({ clockOffsetMs: offsetMs, rttMs }))
      yield put(clockActions.gateChanged(gate))
    })
  })
}

export const clockSagas = [keepInStep]
