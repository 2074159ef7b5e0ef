import { SAMPLE_RATE } from '#core/utils'
import { fadeInAt, fadeOutAt } from './fades.js'

const METER_FRAMES = 1024
// A meter need not see every sample. An odd step does not lock on to round frequencies.
const METER_STEP = 7
// It jumps up and falls back at about 40 dB a second, so that the eye can follow.
const METER_FALL = 0.9

function measureLevels (samples) {
  const levels = new Float32Array(Math.ceil(samples.length / METER_FRAMES))
  for (let index = 0; index < levels.length; index++) {
    const end = Math.min(samples.length, (index + 1) * METER_FRAMES)
    let high = 0
    let low = 0
    for (let at = index * METER_FRAMES; at < end; at += METER_STEP) {
      const sample = samples[at]
      if (sample > high) high = sample
      else if (sample < low) low = sample
    }
    levels[index] = Math.max(high, -low, METER_FALL * (levels[index - 1] ?? 0))
  }
  return levels
}

/**
 * Loads the same span of every member. Muted ones too, since unmuting must be heard at once.
 * @param {{ deviceId: string, read: Function }[]} readers
 * @param {{ fromFrame: number, frames: number, fadesIn: boolean, fadesOut: boolean }} span
 */
export function loadLiveBlock (context, readers, { fromFrame, frames, fadesIn, fadesOut }) {
  return Promise.all(readers.map(async ({ deviceId, read }) => {
    const buffer = context.createBuffer(1, frames, SAMPLE_RATE)
    const samples = buffer.getChannelData(0)
    await read(fromFrame, samples)
    if (fadesIn) fadeInAt(samples, 0)
    if (fadesOut) fadeOutAt(samples, frames)
    return { deviceId, buffer, levels: measureLevels(samples) }
  }))
}

export const levelAt = (levels, frame) => levels?.[Math.floor(frame / METER_FRAMES)] ?? 0
