export { formatTime } from './time.js'
