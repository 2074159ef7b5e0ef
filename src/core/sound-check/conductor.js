import { buffers, channel } from 'redux-saga'
import { call, flush, put, race, select, take } from 'redux-saga/effects'
import { getRoom } from '#core/room'
import { getDevice, getServices, listen, sleep, watch } from '#core/utils'
import { conductRound } from './round.js'
import { getIsRecording, getIsSoundChecking } from './selectors.js'
import { soundCheckActions } from './slice.js'

const getSeatsAndState = state => [getRoom(state).state, ...getRoom(state).members.map(member => member.deviceId)].join()

function * readRoom () {
  const { peers } = yield getServices()
  const { state, members } = yield select(getRoom)
  const deviceIds = members.map(member => member.deviceId)
  return { state, deviceIds, reachableIds: deviceIds.filter(peers.isConnected) }
}

function * tellStatuses (roster) {
  const { peers } = yield getServices()
  const room = yield call(readRoom)
  for (const deviceId of room.reachableIds) peers.send(deviceId, 'check_result', { status: roster.statusOf(deviceId, room) })
}

/** Runs rounds while any phone is due one. `news` wakes it. */
function * runRounds (roster, news) {
  const { clock } = yield getDevice()
  let dueSinceMs = null
  while (true) {
    yield flush(news)
    yield call(tellStatuses, roster)
    const room = yield call(readRoom)
    const plan = roster.plan(room)
    dueSinceMs = plan ? dueSinceMs ?? clock.nowMs() : null
    if (Boolean(plan) !== (yield select(getIsSoundChecking))) yield put(soundCheckActions.planChanged(Boolean(plan)))
    if (!plan) {
      yield take(news)
    } else if (clock.nowMs() < dueSinceMs + plan.waitMs) {
      yield race([take(news), sleep(dueSinceMs + plan.waitMs - clock.nowMs())])
    } else {
      roster.noteRound(plan, room.state, yield call(conductRound, plan.callers))
      dueSinceMs = null
      yield put(soundCheckActions.roundFinished())
    }
  }
}

/** The host's part, for as long as it has this room. */
export function * conduct () {
  const { peers, soundCheck } = yield getServices()
  const roster = soundCheck.startRoster()
  const news = channel(buffers.sliding(1))
  const announce = () => put(news, true)

  yield listen(emit => peers.on('check_heard', emit), function * ({ from, body }) {
    roster.noteHeard(from, body)
    yield announce()
  })
  yield listen(emit => peers.on('check_retry', emit), function * () {
    roster.noteRetryAsked()
    yield announce()
  })
  yield watch(getSeatsAndState, function * () { yield announce() })
  // Record cuts a round short, so that nobody more is asked to play. What was heard so far still counts.
  yield watch(getIsRecording, function * (isRecording) {
    if (isRecording) roster.noteTakeStarted()
    yield call(runRounds, roster, news)
  })
}
