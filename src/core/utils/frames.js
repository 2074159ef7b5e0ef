export const SAMPLE_RATE = 48000

export const framesToMs = frames => frames * 1000 / SAMPLE_RATE
export const msToFrames = ms => ms * SAMPLE_RATE / 1000
