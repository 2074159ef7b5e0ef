export const soundCheckReducer = (state = {}) => state
export const soundCheckSagas = []
export const createSoundCheckServices = () => ({})
