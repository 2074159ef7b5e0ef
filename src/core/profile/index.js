export const profileReducer = (state = {}) => state
export const profileSagas = []
