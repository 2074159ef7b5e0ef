import { createSlice } from '@reduxjs/toolkit'

/**
 * @typedef {{ label: string, action?: object, tone?: 'main' | 'danger' }} Choice `action` is dispatched when chosen
 * @typedef {{ title: string, detail?: string, choices: Choice[] }} Dialog
 */

export const { actions: noticeActions, reducer: noticesReducer } = createSlice({
  name: 'notices',
  initialState: { dialogs: [], notice: null },
  reducers: {
    /** Dialogs queue, so that one question never hides another. */
    dialogRaised (state, { payload: dialog }) {
      if (!state.dialogs.some(({ title }) => title === dialog.title)) state.dialogs.push(dialog)
    },
    /** The payload is the index of the choice, or undefined when the dialog was dismissed. */
    dialogAnswered (state) {
      state.dialogs.shift()
    },
    /** @param {{ payload: { text: string, tone?: 'good' | 'bad' } }} action */
    noticeRaised (state, { payload }) {
      state.notice = payload
    },
    noticeCleared (state) {
      state.notice = null
    }
  }
})
