export { sessionActions } from './actions.js'
export { sessionSagas } from './sagas.js'
export { getStage } from './selectors.js'
