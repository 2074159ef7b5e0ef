import { SAMPLE_RATE, framesToMs } from '#core/utils'

// A band has least to say at the top of this range, and every phone's speaker and microphone still reach it.
export const LOW_HZ = 3000
export const HIGH_HZ = 15000
export const SWEEP_FRAMES = 6144
export const SWEEP_MS = framesToMs(SWEEP_FRAMES)
const FADE_FRAMES = 240
const LEVEL = 0.9

// A phone's chirp is one sweep up and then one down. They are two separate measurements, which no note or drum fools
// alike, and a difference in the phones' sample rates shifts them in opposite directions.
export const SECOND_SWEEP_FRAME = SWEEP_FRAMES + 1536

export function risingSweep () {
  const samples = new Float32Array(SWEEP_FRAMES)
  for (let frame = 0; frame < SWEEP_FRAMES; frame++) {
    const meanHz = LOW_HZ + (HIGH_HZ - LOW_HZ) * frame / SWEEP_FRAMES / 2
    const fade = Math.min(1, Math.min(frame, SWEEP_FRAMES - 1 - frame) / FADE_FRAMES)
    samples[frame] = LEVEL * fade * Math.sin(2 * Math.PI * meanHz * frame / SAMPLE_RATE)
  }
  return samples
}

export function chirpSamples () {
  const sweep = risingSweep()
  const samples = new Float32Array(SECOND_SWEEP_FRAME + SWEEP_FRAMES)
  samples.set(sweep)
  samples.set(sweep.reverse(), SECOND_SWEEP_FRAME)
  return samples
}
