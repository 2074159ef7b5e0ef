export const createOfflineContext = options => new globalThis.OfflineAudioContext(options)
