import { buffers, channel } from 'redux-saga'
import { call, flush, put, race, select, take } from 'redux-saga/effects'
import { getRoom } from '#core/room'
import { getDevice, getServices, listen, sleep, watch } from '#core/utils'
import { HEARD, RESULT, RETRY } from './messages.js'
import { conductRound } from './round.js'
import { soundCheckActions } from './slice.js'

const getRoomState = state => getRoom(state).state
const getSeats = state => getRoom(state).members.map(member => member.deviceId).join()

function * readRoom () {
  const { soundCheck: { post } } = yield getServices()
  const { state, members } = yield select(getRoom)
  const deviceIds = members.map(member => member.deviceId)
  return { state, deviceIds, reachableIds: deviceIds.filter(post.canReach) }
}

function * tellStatuses (roster) {
  const { soundCheck: { post } } = yield getServices()
  const room = yield call(readRoom)
  for (const deviceId of room.reachableIds) post.send(deviceId, RESULT, { status: roster.statusOf(deviceId, room) })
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
    if (!plan) {
      yield take(news)
    } else if (clock.nowMs() < dueSinceMs + plan.waitMs) {
      yield race([take(news), sleep(dueSinceMs + plan.waitMs - clock.nowMs())])
    } else {
      yield call(conductRound, plan.callers)
      roster.noteTried(plan.due, room.state)
      dueSinceMs = null
      yield put(soundCheckActions.roundFinished())
    }
  }
}

/** The host's part, for as long as it has this room. */
export function * conduct () {
  const { soundCheck } = yield getServices()
  const roster = soundCheck.startRoster()
  const news = channel(buffers.sliding(1))
  const announce = () => put(news, true)

  yield listen(emit => soundCheck.post.on(HEARD, emit), function * (heard, from) {
    roster.noteHeard(from, heard)
    yield announce()
  })
  yield listen(emit => soundCheck.post.on(RETRY, emit), function * () {
    roster.noteRetryAsked()
    yield announce()
  })
  yield watch(getSeats, function * () { yield announce() })
  // A change of state cuts a round short, so nobody is asked to play once Record is tapped. What was heard so far still counts.
  yield watch(getRoomState, function * (state) {
    if (state === 'recording') roster.noteTakeStarted()
    yield call(runRounds, roster, news)
  })
}
