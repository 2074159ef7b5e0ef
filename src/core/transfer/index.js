import { gatherTracks } from './host-sagas.js'
import { startIntake } from './intake.js'
import { sendTracks } from './member-sagas.js'
import { transferActions } from './slice.js'

export { getGatheredTake, getGathering, getSending } from './selectors.js'
export { transferMessages } from './messages.js'
export { transferActions, transferReducer } from './slice.js'

export const transferSagas = [gatherTracks, sendTracks]

export function createTransferServices ({ device, services, store }) {
  startIntake(device, services, store)
  return {
    transfers: {
      request: (hostId, type, body, payload) => services.peers.request(hostId, type, body, { payload }),
      report: progress => store.dispatch(transferActions.progressed(progress))
    }
  }
}
