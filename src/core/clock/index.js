export const clockReducer = (state = {}) => state
export const clockSagas = []
export const createClockServices = () => ({})
