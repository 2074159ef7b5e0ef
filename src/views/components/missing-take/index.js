export { MissingTake } from './missing-take.js'
