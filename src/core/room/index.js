import * as rules from './rules.js'

export { roomActions, roomReducer } from './slice.js'
export { getIsHotspot, getNetwork, getRoom } from './selectors.js'
export { roomSagas } from './sagas.js'
export { roomMessages } from './messages.js'
export { createRoomServices } from './services.js'

// For the relay.
export { rules }
export { randomCode } from './create-attempt.js'
export { parseJson, read, requestSchema } from './messages.js'
