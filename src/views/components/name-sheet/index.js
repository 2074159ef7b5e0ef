export { NameSheet } from './name-sheet.js'
