export { Mark } from './mark.js'
