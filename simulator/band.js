// What a band does with its phones, by the actions that the screens dispatch. Phone 0 is the host.
export { gatherBand } from './band/joining.js'
export { gatherTake, recordTake, startTake, stopTake } from './band/taking.js'
export { openMixer } from './band/mixing.js'
export { exportTake } from './band/exporting.js'
