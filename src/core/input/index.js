export { inputReducer } from './slice.js'
export { getInput } from './selectors.js'
export { inputSagas } from './sagas.js'
export { createInputServices } from './service.js'
