export const getDialog = state => state.notices.dialogs[0] ?? null
export const getNotice = ({ notices }) => notices.passing ?? notices.sticky[0] ?? null
export const getShownTips = state => state.notices.shownTips
export const getIsTipDue = (state, name) => getShownTips(state)?.includes(name) === false

export const hasDialog = (state, title) => state.notices.dialogs.some(dialog => dialog.title === title)
export const hasNotice = ({ notices }, text) =>
  [notices.passing, ...notices.sticky].some(notice => notice?.text === text)
