import { followRecordButton, stopTakes } from './host-sagas.js'
import { watchStorage } from './storage-sagas.js'
import { followTakes, noteStops } from './take-sagas.js'

export { COUNTDOWN_MS, GUARD_MS } from './limits.js'
export { getHasRecovered, getIsStorageFull, getOwnRoomTake, getRecordButton, getRecording } from './selectors.js'
export { recordingActions, recordingReducer } from './slice.js'

export const recordingSagas = [followTakes, noteStops, followRecordButton, stopTakes, watchStorage]
