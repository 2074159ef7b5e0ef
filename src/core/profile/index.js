export { checkCode } from './codes.js'
export {
  DISPLAY_NAME_LIMIT,
  TAKE_NAME_LIMIT,
  checkDisplayName,
  checkTakeName,
  safeFileName,
  uniqueName
} from './names.js'
export { codeSchema, displayNameSchema } from './schemas.js'
export { getProfile } from './selectors.js'
export { profileActions, profileReducer } from './slice.js'
export { profileSagas } from './sagas.js'
