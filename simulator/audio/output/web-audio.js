import { createRequire } from 'node:module'

const require = createRequire(import.meta.url)

/** Web Audio's offline context, for rendering and decoding. Loaded on first use, since many runs need neither. */
export const createOfflineContext = options => new (require('node-web-audio-api').OfflineAudioContext)(options)
