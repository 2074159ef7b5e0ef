import { framesToMs } from '#core/utils'

const CLIPPING_PEAK = 0.99
const CLIPPING_HOLD_MS = 3000
// -100 dBFS. An unprocessed input hisses near -90 dBFS, so a player who rests is not called silent.
const SILENT_PEAK = 0.00001
const SILENT_AFTER_MS = 2000
const LEVEL_HALF_LIFE_MS = 100

export function peakOf (samples) {
  let high = 0
  let low = 0
  for (let frame = 0, { length } = samples; frame < length; frame++) {
    const sample = samples[frame]
    if (sample > high) high = sample
    else if (sample < low) low = sample
  }
  return Math.min(1, Math.max(high, -low))
}

/** Follows the level and the health of a stream of buffers. It counts time in frames, so a stall changes nothing. */
export function createMeter () {
  let level = 0
  let sinceClipMs = Infinity
  let sinceSoundMs = 0

  return {
    add (peak, frames) {
      const ms = framesToMs(frames)
      level = Math.max(peak, level * 0.5 ** (ms / LEVEL_HALF_LIFE_MS))
      sinceClipMs = peak >= CLIPPING_PEAK ? 0 : sinceClipMs + ms
      sinceSoundMs = peak >= SILENT_PEAK ? 0 : sinceSoundMs + ms
    },
    level: () => level,
    health () {
      if (sinceSoundMs >= SILENT_AFTER_MS) return 'silent'
      return sinceClipMs < CLIPPING_HOLD_MS ? 'clipping' : 'ok'
    }
  }
}
