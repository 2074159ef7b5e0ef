import { call, put, select } from 'redux-saga/effects'
import { noticeActions } from '#core/notices'
import { getRoom } from '#core/room'
import { getDevice, sleep, watch } from '#core/utils'
import { TRACK_BYTES_PER_MINUTE } from './limits.js'
import { getFreeBytes, getIsStorageLow } from './selectors.js'
import { recordingActions } from './slice.js'

const MEASURE_EVERY_MS = 5000

export function * measureStorage () {
  const { crashReports, files } = yield getDevice()
  // A figure that cannot be had must not keep the band from recording.
  yield put(recordingActions.storageMeasured((yield files.freeBytes().catch(crashReports.report)) ?? null))
}

export function describeStorage (state, trackCount) {
  const minutes = Math.floor(getFreeBytes(state) / TRACK_BYTES_PER_MINUTE / trackCount)
  return {
    title: 'Storage is low',
    detail: `This phone has under 200 MB free, enough for about ${minutes} min of recording. ` +
      'Delete old takes or other files to make room.'
  }
}

function getIsInLobby (state) {
  const room = getRoom(state)
  return room.phase === 'inside' && room.state === 'open'
}

/** The host is warned on Record. A member has no such moment, so it is warned once, in the lobby. */
export function * watchStorage () {
  let warnedIn = null
  yield watch(getIsInLobby, function * (isInLobby) {
    if (!isInLobby) return
    while (true) {
      yield call(measureStorage)
      const { isHost, sessionId } = yield select(getRoom)
      if (!isHost && warnedIn !== sessionId && (yield select(getIsStorageLow))) {
        warnedIn = sessionId
        const dialog = { ...yield select(describeStorage, 1), choices: [{ label: 'OK' }] }
        yield put(
          noticeActions.dialogRaised(dialog, { showWhile: state => getIsInLobby(state) && getIsStorageLow(state) })
        )
      }
      yield sleep(MEASURE_EVERY_MS)
    }
  })
}
