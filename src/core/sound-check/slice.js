import { createAction, createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'soundCheck',
  initialState: { status: 'checking', isUnderWay: false, isPlaying: false },
  reducers: {
    /** @param {{ payload: 'checking' | 'checked' | 'clock_only' }} action */
    statusChanged (state, { payload }) {
      state.status = payload
    },
    /** On the host: whether a pass is being played or is about to be. */
    planChanged (state, { payload: isUnderWay }) {
      state.isUnderWay = isUnderWay
    },
    /** Whether this phone is playing a take, which no chirp should spoil. */
    playbackChanged (state, { payload: isPlaying }) {
      state.isPlaying = isPlaying
    }
  }
})

export const soundCheckReducer = slice.reducer
export const soundCheckActions = {
  ...slice.actions,
  retryTapped: createAction('soundCheck/retryTapped'),
  /** On the host, once a pass's hearings are in. */
  roundFinished: createAction('soundCheck/roundFinished')
}
