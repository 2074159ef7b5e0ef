export const recordingReducer = (state = {}) => state
export const recordingSagas = []
