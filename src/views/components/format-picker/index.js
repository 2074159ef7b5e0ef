export { FormatPicker } from './format-picker.js'
