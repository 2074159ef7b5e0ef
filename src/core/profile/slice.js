import { createSlice } from '@reduxjs/toolkit'
import { checkDisplayName } from './names.js'

export const FORMATS = ['m4a', 'wav']

/** `deviceId` is shown to bandmates. `deviceKey` never leaves the phone: each room's token is made from it. */
export const { actions: profileActions, reducer: profileReducer } = createSlice({
  name: 'profile',
  initialState: {
    loaded: false,
    displayName: null,
    deviceId: null,
    deviceKey: null,
    defaultFormat: FORMATS[0],
    keepTrack: false
  },
  reducers: {
    profileLoaded: (state, { payload }) => ({ ...state, ...payload, loaded: true }),
    /** A name that the validator refuses changes nothing; the screen shows why beside the field. */
    nameEntered (state, { payload: text }) {
      state.displayName = checkDisplayName(text).name ?? state.displayName
    },
    formatChosen (state, { payload: format }) {
      if (FORMATS.includes(format)) state.defaultFormat = format
    },
    keepTrackSwitched (state, { payload: keepTrack }) {
      state.keepTrack = keepTrack
    }
  }
})
