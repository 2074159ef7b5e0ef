import { createSlice } from '@reduxjs/toolkit'

export const { actions: recordingActions, reducer: recordingReducer } = createSlice({
  name: 'recording',
  initialState: { hasRecovered: false, current: null, freeBytes: null },
  reducers: {
    recordTapped () {},
    recordConfirmed () {},
    stopTapped () {},
    recovered (state) {
      state.hasRecovered = true
    },
    storageMeasured (state, { payload: freeBytes }) {
      state.freeBytes = freeBytes
    },
    began (state, { payload: { takeId, startAtLocalMs, cutBy } }) {
      state.current = { takeId, startAtLocalMs, cutBy, isFinishing: false }
    },
    trackWasCut (state, { payload: cutBy }) {
      state.current.cutBy = cutBy
    },
    finishingBegan (state) {
      state.current.isFinishing = true
    },
    ended (state) {
      state.current = null
    }
  }
})
