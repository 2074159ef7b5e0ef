export { exportActions, exportReducer } from './slice.js'
export { getExportJob } from './selectors.js'
export { exportSagas } from './sagas.js'
export { estimateExportBytes, formatMegabytes } from './formats.js'
