export const sessionSagas = []
