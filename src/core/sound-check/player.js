import { call, put, select, takeEvery } from 'redux-saga/effects'
import { getClockGate, getRoomKey } from '#core/clock'
import { getInput } from '#core/input'
import { getRoom, roomActions } from '#core/room'
import { createQueue, getDevice, getServices, listen, msToFrames, sleep, until, watch } from '#core/utils'
import { getIsRecording, getStatus } from './selectors.js'
import { soundCheckActions } from './slice.js'
import { callSamples } from './sweep.js'

// After Ready has gone out, and before the first call.
const PREPARE_AFTER_MS = 100

/** The id of the microphone's opening while this phone can take part, or else null. */
const getUsableOpening = state => getInput(state).isOpen && getClockGate(state) === 'ok' ? getInput(state).opening : null

/** Every phone's part, the host's included, for as long as it is in this room. */
export function * takePart () {
  const { clock, crashReports, speaker } = yield getDevice()
  const { hostClock, peers, timing, soundCheck: { ear, recentAudio } } = yield getServices()
  const { hostDeviceId } = yield select(getRoom)
  const fromHost = (type, saga) => listen(emit => peers.on(type, ({ from, body, reply }) => {
    if (from === hostDeviceId) emit(body, reply)
  }), saga)
  const inTurn = createQueue()
  let opening = null
  let listening = Promise.resolve()

  const report = () => peers.send(hostDeviceId, 'check_heard', { opening, hearings: timing.marks() })

  function * play ({ byHostMs }, reply) {
    const playedIn = opening
    const wasLate = !playedIn || (yield select(getIsRecording)) || hostClock.toHostMs(clock.nowMs()) > byHostMs
    let frame = null
    if (!wasLate) {
      // A speaker that fails is the same as one that nobody hears.
      speaker.play(callSamples()).catch(() => {})
      frame = yield call(ear.findOwn, recentAudio.endFrame())
    }
    const atHostMs = frame !== null && opening === playedIn ? timing.fitFrames()(frame) : null
    reply({ wasLate, atHostMs })
  }

  async function hear ({ round, from, atHostMs }) {
    const heardIn = opening
    if (!heardIn) return
    const nowFrame = recentAudio.endFrame()
    const arrival = await ear.hear(nowFrame + msToFrames(atHostMs - timing.fitFrames()(nowFrame)))
    if (!arrival || opening !== heardIn) return
    timing.mark({ round, from, opening, leadMs: arrival.leadMs, isClear: arrival.isClear }, arrival.frame)
  }

  yield fromHost('check_play', play)
  yield takeEvery(soundCheckActions.retryTapped, () => peers.send(hostDeviceId, 'check_retry', null))
  yield fromHost('check_listen', heardCall => { listening = inTurn(() => hear(heardCall)).catch(crashReports.report) })
  yield fromHost('check_report', function * (_, reply) {
    yield listening
    report()
    reply(null)
  })
  yield put(soundCheckActions.statusChanged('checking'))
  yield fromHost('check_result', function * ({ status }) {
    if (status !== (yield select(getStatus))) yield put(soundCheckActions.statusChanged(status))
  })
  yield watch(getStatus, function * (status) { yield put(roomActions.selfReported({ soundCheck: status })) })
  yield listen(peers.onConnect, deviceId => { if (deviceId === hostDeviceId) report() })
  // Record may have cut a round short, and by Stop the clocks are known better.
  yield watch(getIsRecording, function * () {
    yield listening
    report()
  })
  yield watch(getUsableOpening, function * (usable) {
    opening = usable
    report()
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
