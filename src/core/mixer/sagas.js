import { call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { soundCheckActions } from '#core/sound-check'
import { getTake } from '#core/takes'
import { getDevice, getServices, listen, until, watch } from '#core/utils'
import { SoundRefused } from './player.js'
import { keepMixesStored, openMix } from './save-sagas.js'
import { getIsPlaying, getLoop, getMix, getMustBeQuiet, getOpenTakeId } from './selectors.js'
import { mixerActions } from './slice.js'
import { followTracks } from './track-sagas.js'

const SOUND_REFUSED = 'The phone will not play sound just now. If you are on a call, tap Play when it ends.'
const CANNOT_PLAY = 'The take could not be played. Tap Play to try again.'
const MUST_BE_QUIET = 'The band is recording. Play again when the take ends.'

function * runTransport (tracksReady) {
  const { player } = yield getServices()
  yield takeEvery(mixerActions.playTapped, function * () {
    if (yield select(getMustBeQuiet)) yield put(noticeActions.noticeRaised({ text: MUST_BE_QUIET }))
    else yield put(mixerActions.playbackStarted())
  })
  yield takeEvery(mixerActions.seeked, function * ({ payload: positionMs }) {
    yield tracksReady
    player.seek(positionMs)
  })
  yield watch(getLoop, function * (loop) {
    yield call(player.setLoop, loop)
  })
  yield watch(getIsPlaying, function * (isPlaying) {
    if (!isPlaying) return player.pause()
    yield tracksReady
    player.play()
    yield until(getMustBeQuiet)
    yield put(mixerActions.playbackEnded())
  })
}

function * runDesk (takeId) {
  if (!takeId) return
  const { player } = yield getServices()
  let onReady
  const tracksReady = new Promise(resolve => { onReady = resolve })
  yield fork(runTransport, tracksReady)
  try {
    yield until(getTake, takeId)
    yield call(openMix, takeId)
    yield watch(state => getMix(state, takeId), function * (mix) { yield call(player.setMix, mix) })
    yield call(followTracks, takeId, onReady)
  } finally {
    player.close()
  }
}

function * followOpenTake () {
  yield watch(getOpenTakeId, runDesk)
}

function * followPlayer () {
  const { audio, crashReports } = yield getDevice()
  const { player } = yield getServices()
  yield watch(getIsPlaying, function * (isPlaying) { yield put(soundCheckActions.playbackChanged(isPlaying)) })
  yield listen(player.onStop, function * (error) {
    yield put(mixerActions.playbackEnded())
    if (!error) return
    const wasRefused = error instanceof SoundRefused
    if (!wasRefused) crashReports.report(error)
    yield put(noticeActions.noticeRaised({ text: wasRefused ? SOUND_REFUSED : CANNOT_PLAY, tone: 'bad' }))
  })
  yield listen(audio.onOutputLost, function * () {
    if (yield select(getIsPlaying)) yield put(mixerActions.playbackEnded())
  })
  // Android does not refuse Play during a call, but reports an interruption at once.
  yield listen(audio.onInterruption, function * (phase) {
    if (phase === 'ended' || !(yield select(getIsPlaying))) return
    yield put(mixerActions.playbackEnded())
    yield put(noticeActions.noticeRaised({ text: SOUND_REFUSED }))
  })
}

function * giveFeedback () {
  const { haptics } = yield getDevice()
  const tap = function * (kind) {
    if (!(yield select(getMustBeQuiet))) haptics.tap(kind)
  }
  yield takeEvery(action => mixerActions.stripChanged.match(action) && 'solo' in action.payload, tap, 'solo')
  yield takeEvery(action => mixerActions.stripDragged.match(action) && action.payload.isAtDetent, tap, 'detent')
}

export const mixerSagas = [followOpenTake, followPlayer, keepMixesStored, giveFeedback]
