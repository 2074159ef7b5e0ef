import { call, put, select, takeEvery } from 'redux-saga/effects'
import { getClockGate, getRoomKey } from '#core/clock'
import { getInput } from '#core/input'
import { getRoom, roomActions } from '#core/room'
import { createQueue, getDevice, getServices, listen, msToFrames, sleep, until, watch } from '#core/utils'
import { getIsPlaying, getIsRecording, getStatus } from './selectors.js'
import { soundCheckActions } from './slice.js'
import { chirpSamples } from './sweep.js'

// After Ready has gone out, and before the first chirp.
const PREPARE_AFTER_MS = 100

/** The id of the microphone's opening while this phone can take part, or else null. */
const getUsableOpening = state =>
  getInput(state).isOpen && getClockGate(state) === 'ok' ? getInput(state).opening : null

/** Every phone's part, the host's included, for as long as it is in this room. */
export function * takePart () {
  const { clock, crashReports, speaker } = yield getDevice()
  const { hostClock, input, peers, timing, soundCheck: { ear, recentAudio } } = yield getServices()
  const { hostDeviceId } = yield select(getRoom)
  const fromHost = (type, saga) => listen(emit => peers.on(type, ({ from, body, reply }) => {
    if (from === hostDeviceId) emit(body, reply)
  }), saga)
  const inTurn = createQueue()
  let opening = null
  let hasHeadphones = false
  let isPlaying = false
  let listening = Promise.resolve()

  function report () {
    const state = { opening, ...input.describe(), hasHeadphones, isPlaying }
    peers.send(hostDeviceId, 'check_heard', { ...state, hearings: timing.marks() })
  }

  /** Whatever goes wrong with the volume or the outputs, the chirp may still be heard. */
  const orReport = promise => promise.catch(error => { crashReports.report(error) })

  function * isTooLate (byHostMs) {
    return !opening || isPlaying || (yield select(getIsRecording)) || hostClock.toHostMs(clock.nowMs()) > byHostMs
  }

  function * play ({ byHostMs }, reply) {
    const playedIn = opening
    if (yield call(isTooLate, byHostMs)) return reply({ wasLate: true, atHostMs: null })
    if (yield orReport(speaker.hasHeadphones())) return reply({ wasLate: false, atHostMs: null })
    const raising = orReport(speaker.raiseVolume())
    let playing = null
    try {
      yield raising
      if (yield call(isTooLate, byHostMs)) return reply({ wasLate: true, atHostMs: null })
      playing = orReport(speaker.play(chirpSamples()))
      const frame = yield call(ear.findOwn, recentAudio.endFrame())
      const hostMsAt = frame !== null && opening === playedIn && timing.fitFrames()
      reply({ wasLate: false, atHostMs: hostMsAt ? hostMsAt(frame) : null })
    } finally {
      orReport(Promise.all([raising, playing]).then(([restoreVolume]) => restoreVolume?.()))
    }
  }

  async function hear ({ round, from, atHostMs }) {
    const heardIn = opening
    const hostMsAt = heardIn && timing.fitFrames()
    if (!hostMsAt) return
    const nowFrame = recentAudio.endFrame()
    const arrival = await ear.hear(nowFrame + msToFrames(atHostMs - hostMsAt(nowFrame)))
    if (!arrival || opening !== heardIn) return
    const { frame, leadMs, isClear } = arrival
    timing.mark({ round, from, opening, ...input.describe(), leadMs, isClear }, frame)
  }

  yield fromHost('check_play', play)
  yield takeEvery(soundCheckActions.retryTapped, () => peers.send(hostDeviceId, 'check_retry', null))
  yield fromHost('check_listen', chirp => { listening = inTurn(() => hear(chirp)).catch(crashReports.report) })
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
  // Record may have cut a pass short, and by Stop the clocks are known better.
  yield watch(getIsRecording, function * () {
    yield listening
    report()
  })
  yield watch(getIsPlaying, function * (playsNow) {
    if (playsNow === isPlaying) return
    isPlaying = playsNow
    report()
  })
  yield watch(getUsableOpening, function * (usable) {
    opening = null
    if (usable) hasHeadphones = Boolean(yield orReport(speaker.hasHeadphones()))
    opening = usable
    report()
    if (!opening) return
    yield sleep(PREPARE_AFTER_MS)
    ear.prepare()
  })
  try {
    yield until(state => !getRoomKey(state))
  } finally {
    opening = null // so that a chirp still being worked on leaves no mark for the next room
  }
}
