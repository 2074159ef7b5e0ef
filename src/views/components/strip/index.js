export { Strip } from './strip.js'
export { describeSilence, panLabel } from './words.js'
