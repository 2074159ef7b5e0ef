export const getDialog = state => state.notices.dialogs[0] ?? null
export const getNotice = state => state.notices.notice
