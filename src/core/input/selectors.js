export const getInput = state => state.input
