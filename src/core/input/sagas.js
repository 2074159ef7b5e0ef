import { put } from 'redux-saga/effects'
import { getRoom, roomActions } from '#core/room'
import { watch } from '#core/utils'
import { getInput } from './selectors.js'

function getHealthToReport (state) {
  if (getRoom(state).phase !== 'inside') return null
  const { state: inputState, isOpen, health } = getInput(state)
  if (inputState === 'failed') return 'silent'
  return isOpen ? health : 'ok'
}

function * reportHealth () {
  yield watch(getHealthToReport, function * (input) {
    if (input) yield put(roomActions.selfReported({ input }))
  })
}

export const inputSagas = [reportHealth]
