import { call, put } from 'redux-saga/effects'
import { GUARD_MS } from '#core/recording'
import { copyStart, measureAudio, newTrack, saveTakes, takesActions, trackEndMs, trackPaths } from '#core/takes'
import { getDevice } from '#core/utils'

/** A track that heard the Stop in time runs over by less than this, and is not worth copying. */
const LATE_MS = 1000

/** The map up to `endMs`, which it must reach. It keeps at least a frame, so a track never vanishes. */
function cutTimeMap (timeMap, endMs) {
  const past = Math.max(1, timeMap.findIndex(([, ms]) => ms >= endMs))
  const [fromFrame, fromMs] = timeMap[past - 1]
  const [toFrame, toMs] = timeMap[past]
  const before = timeMap.slice(0, past)
  if (toFrame === fromFrame) return past > 1 ? before : timeMap
  const msPerFrame = (toMs - fromMs) / (toFrame - fromFrame)
  const frames = Math.min(toFrame - fromFrame, Math.max(1, Math.ceil((endMs - fromMs) / msPerFrame)))
  return [...before, [fromFrame + frames, fromMs + frames * msPerFrame]]
}

/** After a late Stop, drops what was recorded past the take. Returns the track to send. */
export function * cutToStop (take, durationMs) {
  const [track] = take.tracks
  const { files } = yield getDevice()
  const paths = trackPaths(track.id)
  if (track.filePath === paths.cutAudio || durationMs === null || trackEndMs(track) < durationMs + LATE_MS) return track
  const timeMap = cutTimeMap(track.timeMap, durationMs + GUARD_MS)
  const measured = yield call(measureAudio, files, track, timeMap.at(-1)[0])
  try {
    yield call(copyStart, files, track.filePath, paths.cutAudio, measured.byteLength)
  } catch {
    // With no room for a copy the whole file goes, and the take's length still ends it.
    yield call(files.remove, paths.cutAudio)
    return track
  }
  const cut = newTrack(take, { ...track, ...measured, filePath: paths.cutAudio, timeMap })
  yield put(takesActions.trackCut({ takeId: take.id, track: cut }))
  if (yield call(saveTakes)) yield call(files.remove, track.filePath)
  return cut
}
