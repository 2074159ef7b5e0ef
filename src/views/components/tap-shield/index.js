export { TapShield, useShieldedPress } from './tap-shield.js'
