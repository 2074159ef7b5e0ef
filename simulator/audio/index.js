export { BAND_PARTS, synthesiseBand } from './band/index.js'
export { decodeSound } from './sound-file.js'
export { createStage } from './stage.js'
