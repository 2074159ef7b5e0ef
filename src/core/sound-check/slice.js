import { createAction, createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'soundCheck',
  initialState: { status: 'checking', isUnderWay: false },
  reducers: {
    /** @param {{ payload: 'checking' | 'checked' | 'clock_only' }} action */
    statusChanged (state, { payload }) {
      state.status = payload
    },
    /** On the host: whether a round is being played or is about to be. */
    planChanged (state, { payload: isUnderWay }) {
      state.isUnderWay = isUnderWay
    }
  }
})

export const soundCheckReducer = slice.reducer
export const soundCheckActions = {
  ...slice.actions,
  retryTapped: createAction('soundCheck/retryTapped'),
  /** On the host, once a round's hearings are in. */
  roundFinished: createAction('soundCheck/roundFinished')
}
