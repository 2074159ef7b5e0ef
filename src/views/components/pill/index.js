export { Pill } from './pill.js'
