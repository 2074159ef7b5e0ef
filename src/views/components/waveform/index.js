export { Waveform } from './waveform.js'
