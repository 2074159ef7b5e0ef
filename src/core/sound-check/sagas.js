import { fork, put, select } from 'redux-saga/effects'
import { getRoomKey } from '#core/clock'
import { getRoom } from '#core/room'
import { watch } from '#core/utils'
import { conduct } from './conductor.js'
import { takePart } from './participant.js'
import { soundCheckActions } from './slice.js'

function * checkEachRoom () {
  yield watch(getRoomKey, function * (roomKey) {
    yield put(soundCheckActions.planChanged(false))
    if (!roomKey) return
    if ((yield select(getRoom)).isHost) yield fork(conduct)
    yield fork(takePart)
  })
}

export const soundCheckSagas = [checkEachRoom]
