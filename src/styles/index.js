export { space } from './space.js'
export { makeStyles, useTheme } from './theme.js'
export { type } from './type.js'
