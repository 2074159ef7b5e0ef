export const exportReducer = (state = {}) => state
export const exportSagas = []
