export { Meter } from './meter.js'
