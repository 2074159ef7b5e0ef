import { createSlice } from '@reduxjs/toolkit'

export const { actions: inputActions, reducer: inputReducer } = createSlice({
  name: 'input',
  /** `opening` counts the microphone's starts, each of which may have another latency. */
  initialState: { isOpen: false, failed: false, health: 'ok', opening: 0 },
  reducers: {
    /** The first buffer of an opening arrived. */
    started (state) {
      state.isOpen = true
      state.failed = false
      state.opening++
    },
    failed (state) {
      state.isOpen = false
      state.failed = true
    },
    closed (state) {
      state.isOpen = false
      state.failed = false
    },
    /** @param {{ payload: 'ok' | 'clipping' | 'silent' }} action */
    healthChanged (state, { payload }) {
      state.health = payload
    }
  }
})
