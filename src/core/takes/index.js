import { getTakesById } from './selectors.js'
import { createTakeLoader } from './take-loader.js'
import { createTakeStore } from './take-store.js'

export { PACKET_FRAMES, PRIMING_FRAMES } from './adts.js'
export { END_SLACK_MS } from './layout.js'
export { partsOf } from './parts.js'
export {
  MAX_TRACKS,
  TAKE_LIMIT_MS,
  defaultName,
  hasAudio,
  isCopy,
  memberOf,
  newTake,
  newTrack,
  trackEndMs,
  trackStartMs,
  tracksOf
} from './records.js'
export { deleteTake, takesSagas } from './sagas.js'
export { getAllTakes, getIsAllRead, getTake, getTakes, getTakesLoaded, getTrack } from './selectors.js'
export { takesActions, takesReducer } from './slice.js'
export { takeKey } from './take-store.js'
export { MAX_TIES, exactStopMsOf, mergeTies, startsOf, stopMsOf } from './ties.js'
export { createTrackAppender } from './track-appender.js'
export { measureAudio, openTrack } from './track-files.js'
export { INDEX_BYTES_PER_SECOND } from './track-index.js'
export * from './track-levels.js'
export { readWhole, trackPaths } from './track-paths.js'

export function createTakesServices ({ device, store }) {
  const readTakes = () => getTakesById(store.getState())
  const takeStore = createTakeStore(device, readTakes)
  return { takeStore, takeLoader: createTakeLoader(device, takeStore, readTakes) }
}
