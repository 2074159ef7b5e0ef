import { put, select, takeEvery } from 'redux-saga/effects'
import { mixerActions } from '#core/mixer'
import { getRoom, roomActions } from '#core/room'
import { getTake, takesActions } from '#core/takes'
import { transferActions } from '#core/transfer'
import { getDevice, getServices, watch } from '#core/utils'
import { followLeaveButton } from './leave-sagas.js'
import { followTakes } from './lifecycle.js'
import { getIsBusy, getOwnStatus, getWaitingFor, getWantsMicrophone } from './selectors.js'

function * driveMicrophone () {
  const { input } = yield getServices()
  yield watch(getWantsMicrophone, isWanted => isWanted ? input.open() : input.close())
}

function * reportStatus () {
  const getReport = state => getRoom(state).phase === 'inside' && `${getOwnStatus(state)} ${getWaitingFor(state)}`
  yield watch(getReport, function * (isInside) {
    if (!isInside) return
    const report = { status: yield select(getOwnStatus), waitingFor: yield select(getWaitingFor) }
    yield put(roomActions.selfReported(report))
  })
}

function * keepScreenAwake () {
  const { screen } = yield getDevice()
  yield watch(getIsBusy, isBusy => screen.keepAwake(isBusy))
}

/** A take that someone has opened must not vanish under their fingers when the host's receipt comes. */
function * keepOpenedTake ({ payload: takeId }) {
  if ((yield select(getTake, takeId))?.unsent) yield put(takesActions.kept(takeId))
}

function * followChoices () {
  yield takeEvery(mixerActions.opened, keepOpenedTake)
}

/** Only the event's name goes into a crash report, never what it carried. */
function * leaveBreadcrumbs () {
  const { crashReports } = yield getDevice()
  const isCrumb = ({ type }) =>
    /^(room|transfer)\//.test(type) && ![transferActions.progressed.type, transferActions.nameTyped.type].includes(type)
  yield takeEvery(isCrumb, ({ type }) => crashReports.breadcrumb(type.split('/')[0], type))
}

export const sessionSagas = [
  followTakes,
  driveMicrophone,
  reportStatus,
  keepScreenAwake,
  followLeaveButton,
  followChoices,
  leaveBreadcrumbs
]
