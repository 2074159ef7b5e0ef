export const COUNTDOWN_MS = 1500
/** Audio kept on each side of a take, so that a track moved by its microphone's latency still fills it. */
export const GUARD_MS = 100
export const FEWEST_READY = 2
/** A growing track is put on record, and so offered to the host, each time it has gained this much: about 16 s. */
export const CHUNK_BYTES = 256 * 1024

const MB = 1024 * 1024
export const LOW_STORAGE_BYTES = 200 * MB
/** About five minutes of audio. With less, a phone is not ready. */
export const NO_STORAGE_BYTES = 5 * MB
/** One track at 128 kbps, with its timing. */
export const TRACK_BYTES_PER_MINUTE = MB
