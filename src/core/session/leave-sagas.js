import { put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getRoom, roomActions } from '#core/room'
import { sessionActions } from './actions.js'
import { getStage } from './selectors.js'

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

function * askToLeave () {
  const { isHost } = yield select(getRoom)
  const stage = yield select(getStage)
  const question = LEAVE_QUESTIONS[isHost ? 'host' : 'member'][stage]
  if (!question) return
  const { title, detail, label } = question
  const choices = [{ label: 'Stay' }, { label, tone: 'danger', action: roomActions.leaveConfirmed() }]
  yield put(noticeActions.dialogRaised({ title, detail, choices }, { showWhile: state => getStage(state) === stage }))
}

export function * followLeaveButton () {
  yield takeEvery(sessionActions.leaveTapped, askToLeave)
}
