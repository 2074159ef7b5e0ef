export const mixerReducer = (state = {}) => state
export const mixerSagas = []
export const createMixerServices = () => ({})
