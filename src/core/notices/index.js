export { noticeActions, noticesReducer } from './slice.js'
export { getDialog, getIsTipDue, getNotice } from './selectors.js'
export { noticesSagas } from './sagas.js'
