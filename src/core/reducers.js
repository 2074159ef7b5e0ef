import { clockReducer } from '#core/clock'
import { exportReducer } from '#core/export'
import { inputReducer } from '#core/input'
import { mixerReducer } from '#core/mixer'
import { noticesReducer } from '#core/notices'
import { profileReducer } from '#core/profile'
import { recordingReducer } from '#core/recording'
import { roomReducer } from '#core/room'
import { soundCheckReducer } from '#core/sound-check'
import { takesReducer } from '#core/takes'
import { transferReducer } from '#core/transfer'

export const reducers = {
  clock: clockReducer,
  export: exportReducer,
  input: inputReducer,
  mixer: mixerReducer,
  notices: noticesReducer,
  profile: profileReducer,
  recording: recordingReducer,
  room: roomReducer,
  soundCheck: soundCheckReducer,
  takes: takesReducer,
  transfer: transferReducer
}
