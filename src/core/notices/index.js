export { noticeActions, noticesReducer } from './slice.js'
export { getDialog, getNotice } from './selectors.js'
export { noticesSagas } from './sagas.js'
