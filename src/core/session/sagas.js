import { put, select, takeEvery } from 'redux-saga/effects'
import { mixerActions } from '#core/mixer'
import { noticeActions } from '#core/notices'
import { getRoom, roomActions } from '#core/room'
import { getTake, takesActions } from '#core/takes'
import { transferActions } from '#core/transfer'
import { getDevice, getServices, watch } from '#core/utils'
import { sessionActions } from './actions.js'
import { getIsBusy, getOwnStatus, getStage, getWaitingFor, getWantsMicrophone } from './selectors.js'

function * driveMicrophone () {
  const { input } = yield getServices()
  yield watch(getWantsMicrophone, isWanted => isWanted ? input.open() : input.close())
}

function * reportStatus () {
  const getReport = state => getRoom(state).phase === 'inside' && `${getOwnStatus(state)} ${getWaitingFor(state)}`
  yield watch(getReport, function * (isInside) {
    if (isInside) yield put(roomActions.selfReported({ status: yield select(getOwnStatus), waitingFor: yield select(getWaitingFor) }))
  })
}

function * keepScreenAwake () {
  const { screen } = yield getDevice()
  yield watch(getIsBusy, isBusy => screen.keepAwake(isBusy))
}

const LEAVE_QUESTIONS = {
  host: {
    lobby: { title: 'Close the room?', detail: 'Everyone leaves, and the code stops working.', label: 'Close room' },
    recording: { title: 'Close the room during the take?', detail: 'Recording stops on every phone, and each keeps its own track.', label: 'Close room' },
    gathering: { title: 'Close the room?', detail: 'The tracks already here are saved. The others join the take when their phones next join your room.', label: 'Close room' }
  },
  member: {
    lobby: { title: 'Leave the room?', detail: 'You can join again with its code.', label: 'Leave' },
    recording: { title: 'Leave during the take?', detail: 'Your recording stops here, and stays on this phone.', label: 'Leave' },
    sending: { title: 'Leave before your track is sent?', detail: 'It stays on this phone, and is sent when you next join this host.', label: 'Leave' }
  }
}

function * leave () {
  const { isHost } = yield select(getRoom)
  const stage = yield select(getStage)
  const question = LEAVE_QUESTIONS[isHost ? 'host' : 'member'][stage]
  if (!question) return
  const { title, detail, label } = question
  yield put(noticeActions.dialogRaised({ title, detail, choices: [{ label: 'Stay' }, { label, tone: 'danger', action: roomActions.leaveConfirmed() }] }))
}

/** A take that someone has opened must not vanish under their fingers when the host's receipt comes. */
function * keepOpenedTake ({ payload: takeId }) {
  if ((yield select(getTake, takeId))?.unsent) yield put(takesActions.kept(takeId))
}

function * followChoices () {
  yield takeEvery(sessionActions.leaveTapped, leave)
  yield takeEvery(mixerActions.opened, keepOpenedTake)
}

/** Only the event's name goes into a crash report, never what it carried. */
function * leaveBreadcrumbs () {
  const { crashReports } = yield getDevice()
  const isCrumb = ({ type }) => /^(room|transfer)\//.test(type) && type !== transferActions.progressed.type
  yield takeEvery(isCrumb, ({ type }) => crashReports.breadcrumb(type.split('/')[0], type))
}

export const sessionSagas = [driveMicrophone, reportStatus, keepScreenAwake, followChoices, leaveBreadcrumbs]
