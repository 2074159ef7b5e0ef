export const roomReducer = (state = {}) => state
export const roomSagas = []
export const createRoomServices = () => ({})
