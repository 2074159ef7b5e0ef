import { keepTrying } from '#core/utils'
import { followRecordButton } from './host-sagas.js'
import { startRecorder } from './recorder.js'
import { recoverTracks, settleAbandonedTakes } from './recovery-sagas.js'
import { watchStorage } from './storage-sagas.js'
import { noteStops } from './take-sagas.js'
import { closeTrack, refitTrack } from './track-fitting.js'

export { CHUNK_BYTES, COUNTDOWN_MS, GUARD_MS, TRACK_BYTES_PER_MINUTE } from './limits.js'
export {
  getHasRecorded,
  getIsStorageFull,
  getLifecycle,
  getOwnRoomTake,
  getPausedBy,
  getRecordButton,
  getRecording,
  getRunningTakeId
} from './selectors.js'
export { recordingActions, recordingReducer } from './slice.js'
export { openTake, recordTake, settleOwnPart } from './take-sagas.js'

export const recordingSagas = [recoverTracks, settleAbandonedTakes, noteStops, followRecordButton, watchStorage]

export function createRecordingServices (app) {
  // The tracks that this launch is writing or recovering.
  const handled = new Set()

  function newTrackId () {
    const trackId = app.device.random.uuid()
    handled.add(trackId)
    return trackId
  }

  return {
    recorder: {
      start: takeId => startRecorder(app, takeId, newTrackId),
      isHandling: trackId => handled.has(trackId),
      recover (track) {
        handled.add(track.id)
        return keepTrying(app.device, () => closeTrack(app, track, { endedBy: 'closed' }))
      },
      refit: track => refitTrack(app, track, app.services.timing.epochsOn(track.ownClockId))
    }
  }
}
