import { call, put, select, takeEvery } from 'redux-saga/effects'
import { getClockGate, getRoomKey } from '#core/clock'
import { getInput } from '#core/input'
import { getRoom, roomActions } from '#core/room'
import { createQueue, getDevice, getServices, listen, msToFrames, sleep, until, watch } from '#core/utils'
import { HEARD, LISTEN, PLAY, PLAYED, REPORT, RESULT, RETRY } from './messages.js'
import { getIsRecording, getStatus } from './selectors.js'
import { soundCheckActions } from './slice.js'
import { callSamples } from './sweep.js'

// After Ready has gone out, and before the first call.
const PREPARE_AFTER_MS = 100

/** The count of the microphone's opening while this phone can take part, or else null. */
const getUsableOpening = state => getInput(state).isOpen && getClockGate(state) === 'ok' ? getInput(state).opening : null

/** Every phone's part, the host's included, for as long as it is in this room. */
export function * takePart () {
  const { clock, crashReports, random, speaker } = yield getDevice()
  const { hostClock, peers, timing, soundCheck: { post, ear, recentAudio } } = yield getServices()
  const { hostDeviceId } = yield select(getRoom)
  const fromHost = (message, saga) => listen(emit => post.on(message, (body, from) => { if (from === hostDeviceId) emit(body) }), saga)
  const visitId = random.uuid().slice(0, 4)
  const inTurn = createQueue()
  let opening = null
  let listening = Promise.resolve()

  const report = round => post.send(hostDeviceId, HEARD, { round, opening, hearings: timing.marks() })

  function * play ({ round, byHostMs }) {
    const playedIn = opening
    const wasLate = !playedIn || (yield select(getIsRecording)) || hostClock.toHostMs(clock.nowMs()) > byHostMs
    let frame = null
    if (!wasLate) {
      // A speaker that fails is the same as one that nobody hears.
      speaker.play(callSamples()).catch(() => {})
      frame = yield call(ear.findOwn, recentAudio.endFrame())
    }
    const atHostMs = frame !== null && opening === playedIn ? timing.fitFrames()(frame) : null
    post.send(hostDeviceId, PLAYED, { round, wasLate, atHostMs })
  }

  async function hear ({ round, from, atHostMs }) {
    const heardIn = opening
    if (!heardIn) return
    const nowFrame = recentAudio.endFrame()
    const arrival = await ear.hear(nowFrame + msToFrames(atHostMs - timing.fitFrames()(nowFrame)))
    if (!arrival || opening !== heardIn) return
    timing.mark({ round, from, opening, leadMs: arrival.leadMs, isClear: arrival.isClear }, arrival.frame)
  }

  yield fromHost(PLAY, play)
  yield takeEvery(soundCheckActions.retryTapped, () => post.send(hostDeviceId, RETRY, {}))
  yield fromHost(LISTEN, heardCall => { listening = inTurn(() => hear(heardCall)).catch(crashReports.report) })
  yield fromHost(REPORT, function * ({ round }) {
    yield listening
    report(round)
  })
  yield put(soundCheckActions.statusChanged('checking'))
  yield fromHost(RESULT, function * ({ status }) {
    if (status !== (yield select(getStatus))) yield put(soundCheckActions.statusChanged(status))
  })
  yield watch(getStatus, function * (status) { yield put(roomActions.selfReported({ soundCheck: status })) })
  yield listen(peers.onConnect, deviceId => { if (deviceId === hostDeviceId) report(null) })
  // Record may have cut a round short, and by Stop the clocks are known better.
  yield watch(getIsRecording, function * () {
    yield listening
    report(null)
  })
  yield watch(getUsableOpening, function * (count) {
    opening = count === null ? null : `${visitId}-${count}`
    report(null)
    if (!opening) return
    yield sleep(PREPARE_AFTER_MS)
    ear.prepare()
  })
  try {
    yield until(state => !getRoomKey(state))
  } finally {
    opening = null // so that a call still being worked on leaves no mark for the next room
  }
}
