export const takesReducer = (state = {}) => state
export const takesSagas = []
export const createTakesServices = () => ({})
