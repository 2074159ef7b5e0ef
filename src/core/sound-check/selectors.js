import { getRoom } from '#core/room'

export const getIsRecording = state => getRoom(state).state === 'recording'
/** This phone's own result: 'checking', 'checked' or 'clock_only'. */
export const getStatus = state => state.soundCheck.status
/** On the host: whether the sound check still needs the microphones. */
export const getIsSoundChecking = state => state.soundCheck.isUnderWay
export const getIsPlaying = state => state.soundCheck.isPlaying
