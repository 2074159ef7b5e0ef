import { call, put, select } from 'redux-saga/effects'
import { getProfile } from '#core/profile'
import { fitTrack } from '#core/sound-check'
import { deleteTake, getTake, measureAudio, newTrack, readWhole, takesActions, trackPaths } from '#core/takes'
import { framesToMs, getDevice } from '#core/utils'

/** Audio without timing is still worth hearing, so it is laid at the take's start. */
const unplaced = frameCount => ({ timeMap: [[0, 0], [frameCount, framesToMs(frameCount)]], hearings: [] })

/** Makes a track of what this phone's capture left on disk, whether it ended well or the app was killed. */
export function * shelveCapture (takeId, { frameCount: mostFrames, interrupted }) {
  const { files } = yield getDevice()
  const { deviceId } = yield select(getProfile)
  const take = yield select(getTake, takeId)
  const id = take.capture.trackId
  const paths = trackPaths(id)
  const { byteLength, frameCount } = yield call(measureAudio, files, { id, filePath: paths.audio }, mostFrames)
  if (frameCount === 0) {
    yield call(files.remove, paths.folder)
    yield take.unsent ? call(deleteTake, takeId) : put(takesActions.captureEnded(takeId))
    return
  }
  const { timeMap, hearings } = fitTrack(yield call(readWhole, files, paths.timing), frameCount) ?? unplaced(frameCount)
  const track = newTrack(take, { id, deviceId, byteLength, frameCount, timeMap, interrupted })
  yield put(takesActions.trackAdded({ takeId, track, hearings: { [deviceId]: hearings } }))
}
