export { placeStretches, stretchesWithin } from './stretches.js'
export {
  drawTimeMap, fitsLength, frameAtMs, redrawTimeMap, shiftTimeMap, straightTimeMap, timeMapEndMs, timeMapSchema,
  toMicroseconds, trimTimeMap
} from './time-map.js'
