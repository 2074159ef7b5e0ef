import { call, put, select, takeEvery } from 'redux-saga/effects'
import { getProfile } from '#core/profile'
import { getDevice, getServices, listen, until, watch } from '#core/utils'
import { enterRooms, noteNetwork } from './entry-sagas.js'
import { getReport, getRoom } from './selectors.js'
import { roomActions } from './slice.js'

function * followNetwork () {
  const { network } = yield getDevice()
  yield listen(network.onChange, noteNetwork)
}

function * resumeMembership () {
  const { network } = yield getDevice()
  const { room } = yield getServices()
  const seat = yield room.loadSeat()
  const { displayName } = yield until(state => getProfile(state).loaded && getProfile(state))
  if (seat?.isHotspot) yield put(roomActions.hotspotClaimed())
  yield call(noteNetwork, yield network.read())
  if ((yield select(getRoom)).phase !== 'starting') return
  if (seat && displayName) room.resume(seat)
  else yield put(roomActions.noSeatFound())
}

function * passOnEvents () {
  const { permissions } = yield getDevice()
  const { room } = yield getServices()
  const on = (action, handle) => takeEvery(action, ({ payload }) => { handle(payload) })
  yield on(roomActions.takeStarted, ({ id, ...take }) => room.command({ type: 'start', takeId: id, ...take }))
  yield on(roomActions.takeStopped, ({ id, ...stop }) => room.command({ type: 'stop', takeId: id, ...stop }))
  yield on(roomActions.gatheringEnded, () => room.command({ type: 'status', state: 'open' }))
  yield on(roomActions.memberRemoved, deviceId => room.command({ type: 'remove', deviceId }))
  yield on(roomActions.leaveConfirmed, room.leave)
  yield on(roomActions.settingsTapped, () => permissions.openSettings())
  yield watch(getReport, room.report)
}

export const roomSagas = [followNetwork, resumeMembership, enterRooms, passOnEvents]
