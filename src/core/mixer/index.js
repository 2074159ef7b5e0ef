import { createPlayer } from './player.js'

export { mixerActions, mixerReducer } from './slice.js'
export {
  getIsPlaying, getLastChange, getLoop, getMix, getMixLoaded, getOpenTakeId, getSaveState, getUnreadable, getWaveforms
} from './selectors.js'
export { mixerSagas } from './sagas.js'
export { loadMix } from './save-sagas.js'
export { openAlignedReader } from './aligned-reader.js'
export { CEILING, HEADROOM, connectChannel, connectSource, startAtFrame } from './graph.js'
export { MAX_VOLUME } from './strips.js'

export const createMixerServices = ({ device }) => ({ player: createPlayer(device) })
