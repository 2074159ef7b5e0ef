export const inputReducer = (state = {}) => state
export const inputSagas = []
export const createInputServices = () => ({})
