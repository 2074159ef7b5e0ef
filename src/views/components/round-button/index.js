export { RoundButton } from './round-button.js'
