export { NameField } from './name-field.js'
