import { createPlayer } from './player.js'
import { createLevelsReader } from './take-levels.js'

export { mixerActions, mixerReducer } from './slice.js'
export {
  getDamage, getIsPlaying, getLastChange, getLevels, getLoop, getMix, getMixLoaded, getOpenTakeId, getParts,
  getSaveState, getSettings
} from './selectors.js'
export { mixerSagas } from './sagas.js'
export { loadMix } from './save-sagas.js'
export { loadLevels } from './track-sagas.js'
export { openAlignedReader } from './aligned-reader.js'
export { openMemberReader } from './member-reader.js'
export { CEILING, HEADROOM, connectChannel, connectSource, startAtFrame } from './graph.js'
export { MAX_VOLUME } from './strips.js'

export const createMixerServices = ({ device }) => ({
  player: createPlayer(device),
  readLevels: createLevelsReader(device)
})
