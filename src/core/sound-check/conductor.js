import { buffers, channel } from 'redux-saga'
import { call, flush, put, race, select, take } from 'redux-saga/effects'
import { getRoom } from '#core/room'
import { getDevice, getServices, listen, sleep, until, watch } from '#core/utils'
import { conductPass } from './pass.js'
import { getIsRecording, getIsSoundChecking } from './selectors.js'
import { soundCheckActions } from './slice.js'

const LEVEL_EVERY_MS = 250
// A rest between two notes is no lull.
const LULL_LEVELS = 6

const getSeatsAndState = state =>
  [getRoom(state).state, ...getRoom(state).members.map(member => member.deviceId)].join()

/** The loudest that any phone has been over the last few looks. */
function createLoudness (levels) {
  let recent = []
  return {
    look (deviceIds) { recent = [...recent, Math.max(...deviceIds.map(levels.of))].slice(-LULL_LEVELS) },
    forget () { recent = [] },
    /** Infinite until there have been enough looks to tell a lull. */
    level: () => recent.length < LULL_LEVELS ? Infinity : Math.max(...recent),
    latest: () => Math.max(0, ...recent)
  }
}

function * readRoom (level) {
  const { peers } = yield getServices()
  const { state, members } = yield select(getRoom)
  const deviceIds = members.map(member => member.deviceId)
  return { state, deviceIds, reachableIds: deviceIds.filter(peers.isConnected), level }
}

function * tellStatuses (roster, room) {
  const { peers } = yield getServices()
  for (const deviceId of room.reachableIds) {
    peers.send(deviceId, 'check_result', { status: roster.statusOf(deviceId, room) })
  }
}

/** Returns when the room has gone quiet enough for another try, which may be never. */
function * awaitLull (roster, loudness) {
  while (true) {
    const room = yield call(readRoom, loudness.level())
    if (roster.plan(room)) return
    if (!roster.isAwaitingLull(room)) yield until(() => false)
    loudness.look(room.deviceIds)
    yield sleep(LEVEL_EVERY_MS)
  }
}

/** Runs passes while any phone is due one. `news` wakes it. */
function * runPasses (roster, news) {
  const { clock } = yield getDevice()
  const loudness = createLoudness((yield getServices()).levels)
  let dueSinceMs = null
  while (true) {
    yield flush(news)
    const room = yield call(readRoom, loudness.level())
    yield call(tellStatuses, roster, room)
    const plan = roster.plan(room)
    dueSinceMs = plan ? dueSinceMs ?? clock.nowMs() : null
    if (Boolean(plan) !== (yield select(getIsSoundChecking))) yield put(soundCheckActions.planChanged(Boolean(plan)))
    if (!plan) {
      yield race([take(news), call(awaitLull, roster, loudness)])
    } else if (clock.nowMs() < dueSinceMs + plan.waitMs) {
      yield race([take(news), sleep(Math.min(LEVEL_EVERY_MS, dueSinceMs + plan.waitMs - clock.nowMs()))])
      loudness.look(room.deviceIds)
    } else {
      const muteIds = yield call(conductPass, plan)
      roster.notePass(plan, { ...room, level: loudness.latest() }, muteIds)
      loudness.forget()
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
  // Record cuts a pass short, so that nobody more is asked to play. What was heard so far still counts.
  yield watch(getIsRecording, function * (isRecording) {
    if (isRecording) roster.noteTakeStarted()
    yield call(runPasses, roster, news)
  })
}
