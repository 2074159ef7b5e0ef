import { createSlice } from '@reduxjs/toolkit'

/**
 * @typedef {{ label: string, action?: object, tone?: 'main' | 'danger' }} Choice `action` is dispatched when chosen
 * @typedef {{ title: string, detail?: string, choices: Choice[] }} Dialog
 * @typedef {{ text: string, tone?: 'good' | 'bad', isSticky?: boolean }} Notice a sticky one does not time out
 * @typedef {{ showWhile?: (state: object) => any }} Cause a selector: the message goes as soon as it is falsy
 */

const withCause = (payload, { showWhile } = {}) => ({ payload, meta: { showWhile } })

export const { actions: noticeActions, reducer: noticesReducer } = createSlice({
  name: 'notices',
  initialState: { dialogs: [], passing: null, sticky: [], shownTips: null },
  reducers: {
    /** `dialogRaised(Dialog, Cause)`. Dialogs queue, so that one question never hides another. */
    dialogRaised: {
      prepare: withCause,
      reducer (state, { payload: dialog }) {
        if (!state.dialogs.some(({ title }) => title === dialog.title)) state.dialogs.push(dialog)
      }
    },
    /** The payload is the index of the choice, or undefined when the dialog was dismissed. */
    dialogAnswered (state) {
      state.dialogs.shift()
    },
    dialogWithdrawn (state, { payload: title }) {
      state.dialogs = state.dialogs.filter(dialog => dialog.title !== title)
    },
    /** `noticeRaised(Notice, Cause)`. The newest shows, and a sticky one comes back from under it. */
    noticeRaised: {
      prepare: withCause,
      reducer (state, { payload: notice }) {
        state.passing = notice.isSticky ? null : notice
        if (notice.isSticky) state.sticky = [notice, ...state.sticky.filter(({ text }) => text !== notice.text)]
      }
    },
    /** The user has dismissed the notice on show. */
    noticeCleared (state) {
      if (state.passing) state.passing = null
      else state.sticky.shift()
    },
    tipsLoaded (state, { payload: names }) {
      state.shownTips = names
    },
    tipShown (state, { payload: name }) {
      if (!state.shownTips.includes(name)) state.shownTips.push(name)
    },
    noticeWithdrawn (state, { payload: text }) {
      if (state.passing?.text === text) state.passing = null
      state.sticky = state.sticky.filter(notice => notice.text !== text)
    }
  }
})
