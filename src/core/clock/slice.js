import { createSlice } from '@reduxjs/toolkit'

export const { actions: clockActions, reducer: clockReducer } = createSlice({
  name: 'clock',
  initialState: { gate: 'waiting' },
  reducers: {
    /** @param {{ payload: 'waiting' | 'slow' | 'ok' }} action */
    gateChanged (state, { payload }) {
      state.gate = payload
    }
  }
})
