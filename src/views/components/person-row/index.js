export { PersonRow } from './person-row.js'
