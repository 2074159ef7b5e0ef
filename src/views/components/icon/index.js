export { Icon } from './icon.js'
