export const transferReducer = (state = {}) => state
export const transferSagas = []
