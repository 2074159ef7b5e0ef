import { getTakesById } from './selectors.js'
import { createTakeStore } from './take-store.js'

export { PACKET_FRAMES, PRIMING_FRAMES } from './adts.js'
export { partsOf } from './parts.js'
export { TAKE_LIMIT_MS, defaultName, findTrack, newTake, newTrack, trackEndMs } from './records.js'
export { deleteTake, saveTakes, takesSagas } from './sagas.js'
export { getAllTakes, getTake, getTakes, getTakesLoaded } from './selectors.js'
export { takesActions, takesReducer } from './slice.js'
export { takeKey } from './take-store.js'
export { createTrackAppender } from './track-appender.js'
export { copyStart, measureAudio, openTrack, readWhole, trackPaths } from './track-files.js'
export * from './track-levels.js'

export const createTakesServices = ({ device, store }) => ({
  takeStore: createTakeStore(device, () => getTakesById(store.getState()))
})
