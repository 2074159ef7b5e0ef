import { takeEvery } from 'redux-saga/effects'
import { getDevice, getServices, listen, watch } from '#core/utils'
import { enterRooms, noteNetwork } from './entry-sagas.js'
import { resumeMembership } from './resume-sagas.js'
import { getReport } from './selectors.js'
import { roomActions } from './slice.js'

function * followNetwork () {
  const { network } = yield getDevice()
  yield listen(network.onChange, noteNetwork)
}

function * passOnEvents () {
  const { permissions } = yield getDevice()
  const { room } = yield getServices()
  const on = (action, handle) => takeEvery(action, ({ payload }) => { handle(payload) })
  yield on(roomActions.takeStarted, ({ id, ...take }) => room.command({ type: 'start', takeId: id, ...take }))
  yield on(roomActions.takeStopped, ({ id, ...stop }) => room.command({ type: 'stop', takeId: id, ...stop }))
  yield on(roomActions.gatheringEnded, () => room.command({ type: 'status', state: 'open' }))
  yield on(roomActions.memberRemoved, deviceId => room.command({ type: 'remove', deviceId }))
  yield on(roomActions.joiningAllowed, room.unlock)
  yield on(roomActions.leaveConfirmed, room.leave)
  yield on(roomActions.settingsTapped, () => permissions.openSettings())
  yield watch(getReport, room.report)
}

export const roomSagas = [followNetwork, resumeMembership, enterRooms, passOnEvents]
