import { createSlice } from '@reduxjs/toolkit'

export const transferKey = (takeId, deviceId) => `${takeId}/${deviceId}`

export const { actions: transferActions, reducer: transferReducer } = createSlice({
  name: 'transfer',
  initialState: { byKey: {}, sentTakeId: null },
  reducers: {
    progressed (state, { payload: { takeId, deviceId, progress } }) {
      state.byKey[transferKey(takeId, deviceId)] = { progress, hasNoSpace: false }
    },
    storageRanOut (state, { payload: { takeId, deviceId } }) {
      const key = transferKey(takeId, deviceId)
      state.byKey[key] = { progress: state.byKey[key]?.progress ?? 0, hasNoSpace: true }
    },
    retryTapped () {},
    skipTapped () {},
    takeNamed () {},
    /** The host is in reach again, or asked for another try. */
    hostBeckoned () {},
    trackSent (state, { payload: takeId }) {
      state.sentTakeId = takeId
    },
    sentShown (state) {
      state.sentTakeId = null
    }
  }
})
