export { alignByMusic, musicSagas } from './sagas.js'
export { getMusicToHear } from './selectors.js'
export { createMusicServices } from './service.js'
