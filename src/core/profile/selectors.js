export const getProfile = state => state.profile
