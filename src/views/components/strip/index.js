export { Strip } from './strip.js'
export { SOME_DAMAGE, describeSilence, gainLabel, panLabel } from './words.js'
