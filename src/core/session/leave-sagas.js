import { put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getLifecycle } from '#core/recording'
import { getRoom, roomActions } from '#core/room'
import { sessionActions } from './actions.js'
import { getStage } from './selectors.js'

const LEAVE_QUESTIONS = {
  host: {
    lobby: { title: 'Close the room?', detail: 'Everyone leaves, and the code stops working.' },
    recording: {
      title: 'Close the room during the take?',
      detail: 'Recording stops on every phone, and each keeps its own track.'
    },
    gathering: {
      title: 'Close the room?',
      detail: 'The tracks already here are saved. The others join the take when their phones next join your room.'
    }
  },
  member: {
    lobby: { title: 'Leave the room?', detail: 'You can join again with its code.' },
    recording: { title: 'Leave during the take?', detail: 'Your recording stops here, and stays on this phone.' },
    sending: {
      title: 'Leave before your track is sent?',
      detail: 'It stays on this phone, and is sent when you next join this host.'
    }
  }
}

function getQuestion (state) {
  const stage = getStage(state)
  const isSent = stage === 'sending' && getLifecycle(state).stage === 'sent'
  return LEAVE_QUESTIONS[getRoom(state).isHost ? 'host' : 'member'][isSent ? 'lobby' : stage]
}

function * askToLeave () {
  const question = yield select(getQuestion)
  if (!question) return
  const label = (yield select(getRoom)).isHost ? 'Close room' : 'Leave'
  const choices = [{ label: 'Stay' }, { label, tone: 'danger', action: roomActions.leaveConfirmed() }]
  const showWhile = state => getQuestion(state) === question
  yield put(noticeActions.dialogRaised({ ...question, choices }, { showWhile }))
}

export function * followLeaveButton () {
  yield takeEvery(sessionActions.leaveTapped, askToLeave)
}
