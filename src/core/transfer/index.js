import { gatherTracks } from './host-sagas.js'
import { startIntake } from './intake.js'
import { sendTracks } from './member-sagas.js'
import { createUploader } from './uploader.js'

export { transferMessages } from './messages.js'
export { getGathering, getIsGathered, getNameDraft, getSending } from './selectors.js'
export { transferActions, transferReducer } from './slice.js'

export const transferSagas = [gatherTracks, sendTracks]

export function createTransferServices (app) {
  startIntake(app)
  return { uploader: createUploader(app) }
}
