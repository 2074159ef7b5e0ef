import { call, put, race, select, take, takeLatest } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getOwnRoomTake } from '#core/recording'
import { deleteTake, getTake, readWhole, takesActions, trackPaths } from '#core/takes'
import { getDevice, getServices, listen, sleep, until, watch } from '#core/utils'
import { cutToStop } from './cut-track.js'
import { getHostToSendTo, getNextUnsent } from './selectors.js'
import { sendFile } from './send-file.js'
import { transferActions } from './slice.js'
import { createTrackTransport } from './track-transport.js'

const RETRY_MS = 3000
const SENT_SHOWN_MS = 2000

/** The host could not be asked, or could not say yes. The track stays here and is offered again. */
class NotNow extends Error {}

function * sendAudio (ask, takeId, path) {
  const { files } = yield getDevice()
  const { transfers } = yield getServices()
  const { deviceId } = yield select(getProfile)
  const size = yield call(files.size, path)
  const hash = yield call(files.hash, path)
  const transport = createTrackTransport({
    nextChunk: async () => (await ask('track_offer', { size, hash }, ['resume'])).nextChunk,
    accept: async ({ bytes, ...chunk }) => (await ask('track_chunk', chunk, ['stored', 'refused'], bytes)).outcome === 'stored'
  })
  const isSent = yield call(sendFile, transport, { files, path, size, onProgress: progress => transfers.report({ takeId, deviceId, progress }) })
  if (!isSent) throw new NotNow()
  return hash
}

/** Returns whether the host has proved that it holds this very file. */
function * deliver (take, ask) {
  const { files } = yield getDevice()
  const answer = yield call(ask, 'track_query', {}, ['wanted', 'receipt', 'declined'])
  if (answer.outcome === 'declined') return false
  // A kill may have come between removing a received file and removing its record.
  if ((yield call(files.size, take.tracks[0].filePath)) === null) return answer.outcome === 'receipt'
  if (answer.outcome === 'receipt') return answer.hash === (yield call(files.hash, take.tracks[0].filePath))
  if (answer.durationMs !== null) yield put(takesActions.stopped({ takeId: take.id, durationMs: answer.durationMs }))

  const { id, deviceId, filePath, frameCount, timeMap, interrupted } = yield call(cutToStop, take, answer.durationMs)
  const hash = yield call(sendAudio, ask, take.id, filePath)
  const index = yield call(readWhole, files, trackPaths(id).index)
  const peaks = yield call(readWhole, files, trackPaths(id).peaks)
  const details = { frameCount, timeMap, hearings: take.hearings[deviceId], interrupted, indexBytes: index.length }
  const receipt = yield call(ask, 'track_finish', details, ['receipt'], index + peaks)
  return receipt.hash === hash
}

function * settle (takeId, isReceived) {
  const take = yield select(getTake, takeId)
  if (!take) return
  const { keepTrack } = yield select(getProfile)
  if (isReceived) yield put(transferActions.trackSent(takeId))
  else yield put(noticeActions.noticeRaised({ text: `The host no longer has “${take.name}”. Your track stays in Takes.` }))
  yield isReceived && !keepTrack && !take.kept ? call(deleteTake, takeId) : put(takesActions.sendingEnded(takeId))
}

/** Runs `job(ask)` once. Returns false when it should be tried again. */
function * attempt (hostId, takeId, job) {
  const { transfers } = yield getServices()
  let isLive = true
  async function ask (type, body, outcomes, payload) {
    const reply = isLive && await transfers.request(hostId, type, { ...body, takeId }, payload)
    if (!outcomes.includes(reply?.outcome)) throw new NotNow()
    return reply
  }
  try {
    yield call(job, ask)
    return true
  } catch (error) {
    // A take that is deleted while it is being sent takes its files along.
    if (error instanceof NotNow || !(yield select(getTake, takeId))) return false
    throw error
  } finally {
    isLive = false
  }
}

function * pause () {
  yield race([sleep(RETRY_MS), take(transferActions.hostBeckoned)])
}

/** So that the host does not wait for a phone that missed the whole take. */
function * reportMissing (hostId) {
  const roomTake = yield select(getOwnRoomTake)
  if (!roomTake || (yield select(getTake, roomTake.id))) return
  while (!(yield call(attempt, hostId, roomTake.id, ask => ask('track_missing', {}, ['stored', 'receipt', 'declined'])))) yield call(pause)
}

function * sendUnsent (hostId) {
  if (!hostId) return
  yield call(reportMissing, hostId)
  while (true) {
    const unsent = yield until(getNextUnsent, hostId)
    const isDone = yield call(attempt, hostId, unsent.id, function * (ask) {
      yield call(settle, unsent.id, yield call(deliver, unsent, ask))
    })
    if (!isDone) yield call(pause)
  }
}

export function * sendTracks () {
  const { peers } = yield getServices()
  function * beckon () { yield put(transferActions.hostBeckoned()) }
  yield listen(peers.onConnect, beckon)
  yield listen(emit => peers.on('track_retry', emit), beckon)
  yield takeLatest(transferActions.trackSent, function * () {
    yield sleep(SENT_SHOWN_MS)
    yield put(transferActions.sentShown())
  })
  yield watch(getHostToSendTo, sendUnsent)
}
