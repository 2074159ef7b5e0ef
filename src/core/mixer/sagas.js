import { buffers, channel } from 'redux-saga'
import { all, call, fork, put, select, takeEvery } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { readPeaks } from '#core/takes'
import { getDevice, getServices, listen, until, watch } from '#core/utils'
import { openAlignedReader } from './aligned-reader.js'
import { keepMixesStored, loadMix } from './save-sagas.js'
import { getIsPlaying, getLoop, getMix, getMustBeQuiet, getOpenTake, getOpenTakeId, getUnreadable } from './selectors.js'
import { mixerActions } from './slice.js'
import { waveformOf } from './waveform.js'

const CANNOT_PLAY = 'The take could not be played. Another app may be using the sound; try again.'
const MUST_BE_QUIET = 'The band is recording. Play again when the take ends.'

function * loadWaveform (track, stretches, durationMs) {
  const { files } = yield getDevice()
  // Without its peaks a track has no picture, but still plays.
  const peaks = yield call(() => readPeaks(files, track).catch(() => new Uint8Array()))
  yield put(mixerActions.trackLoaded({ trackId: track.id, waveform: waveformOf(peaks, stretches, durationMs) }))
}

/** Keeps the player supplied with the open take's tracks. One that cannot be read is silent, and the rest play. */
function * supplyTracks (onReady) {
  const device = yield getDevice()
  const { player } = yield getServices()
  const failures = channel(buffers.expanding())
  const opened = new Map()
  const open = track => openAlignedReader(device, track).catch(() => failures.put(track.id))

  yield takeEvery(failures, function * (trackId) {
    if (!(yield select(getUnreadable))[trackId]) yield put(mixerActions.trackFailed(trackId))
  })
  yield watch(state => getOpenTake(state)?.tracks, function * (tracks) {
    if (!tracks) return
    const { durationMs } = yield select(getOpenTake)
    // A track's latency may be settled after the take opens, so it is the record that counts and not the id.
    for (const track of tracks) if (!opened.has(track)) opened.set(track, open(track))
    const readers = yield all(tracks.map(track => opened.get(track)))
    const usable = tracks.map((track, index) => ({ track, reader: readers[index] })).filter(({ reader }) => reader)
    player.setTracks(usable.map(({ track, reader }) => ({
      trackId: track.id,
      read: (...span) => reader.read(...span).then(({ isDamaged }) => isDamaged && failures.put(track.id))
    })), durationMs)
    onReady()
    yield all(usable.map(({ track, reader }) => call(loadWaveform, track, reader.stretches, durationMs)))
  })
}

function * runTransport (tracksReady) {
  const { player } = yield getServices()
  yield takeEvery(mixerActions.playTapped, function * () {
    yield put((yield select(getMustBeQuiet)) ? noticeActions.noticeRaised({ text: MUST_BE_QUIET }) : mixerActions.playbackStarted())
  })
  yield takeEvery(mixerActions.seeked, function * ({ payload: positionMs }) {
    yield tracksReady
    player.seek(positionMs)
  })
  yield watch(getLoop, function * (loop) {
    yield call(player.setLoop, loop?.toMs ? loop : null)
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
    yield call(loadMix, takeId)
    yield watch(state => getMix(state, takeId), function * (mix) { yield call(player.setMix, mix) })
    yield call(supplyTracks, onReady)
  } finally {
    player.close()
  }
}

function * followOpenTake () {
  yield watch(getOpenTakeId, runDesk)
}

function * followPlayer () {
  const { audio } = yield getDevice()
  const { player } = yield getServices()
  yield listen(player.onStop, function * (error) {
    yield put(mixerActions.playbackEnded())
    if (error) yield put(noticeActions.noticeRaised({ text: CANNOT_PLAY, tone: 'bad' }))
  })
  yield listen(audio.onInterruption, function * (phase) {
    if (phase !== 'ended' && (yield select(getIsPlaying))) yield put(mixerActions.playbackEnded())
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
