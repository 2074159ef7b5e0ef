export { placeStretches, stretchesWithin } from './stretches.js'
export {
  drawTimeMap, fitsLength, frameAtMs, shiftTimeMap, straightTimeMap, timeMapEndMs, timeMapSchema, toMicroseconds, trimTimeMap
} from './time-map.js'
