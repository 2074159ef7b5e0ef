export { IconButton } from './icon-button.js'
