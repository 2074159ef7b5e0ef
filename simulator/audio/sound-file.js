import { SAMPLE_RATE } from '#core/utils'
import { copyChannels } from './library/audio-buffer.js'
import { createOfflineContext } from './output/web-audio.js'
import { windowedSinc } from './room/resample.js'
import { isWav, readWav } from './wav.js'

const ZERO_CROSSINGS = 24
const STEPS_PER_CROSSING = 4096

let kernel = null

/** Band-limited, and with no delay: frame 0 stays at time 0. */
function convertRate (samples, sampleRate) {
  if (sampleRate === SAMPLE_RATE) return samples
  kernel ??= new Float32Array(ZERO_CROSSINGS * STEPS_PER_CROSSING + 1).map((_, at) =>
    windowedSinc(at / STEPS_PER_CROSSING, ZERO_CROSSINGS)
  )
  const step = sampleRate / SAMPLE_RATE
  const cutoff = Math.min(1, 1 / step)
  const reach = ZERO_CROSSINGS / cutoff

  return new Float32Array(Math.max(1, Math.round(samples.length / step))).map((_, frame) => {
    const centre = frame * step
    const last = Math.min(samples.length - 1, Math.floor(centre + reach))
    let sum = 0
    for (let at = Math.max(0, Math.ceil(centre - reach)); at <= last; at++) {
      sum += samples[at] * kernel[Math.abs(at - centre) * cutoff * STEPS_PER_CROSSING + 0.5 | 0]
    }
    return sum * cutoff
  })
}

async function decodeCompressed (bytes) {
  const context = createOfflineContext({ numberOfChannels: 1, length: 1, sampleRate: SAMPLE_RATE })
  const buffer = await context.decodeAudioData(new Uint8Array(bytes).buffer).catch(() => {
    throw new Error('it is not audio of a known kind. Try a WAV, FLAC or MP3 file')
  })
  return { channels: copyChannels(buffer), sampleRate: buffer.sampleRate }
}

function toMono (channels) {
  const mono = new Float32Array(channels[0].length)
  for (const samples of channels) {
    for (let frame = 0; frame < mono.length; frame++) {
      if (Number.isFinite(samples[frame])) mono[frame] += samples[frame] / channels.length
    }
  }
  return mono
}

/** A user's audio file as 48 kHz mono samples. `name` is for the message when it cannot be read. */
export async function decodeSound (bytes, name) {
  try {
    if (bytes.length === 0) throw new Error('it is empty')
    const { channels, sampleRate } = (isWav(bytes) && readWav(bytes)) || await decodeCompressed(bytes)
    if (channels[0].length === 0) throw new Error('it holds no samples')
    return convertRate(toMono(channels), sampleRate)
  } catch (cause) {
    throw new Error(`Cannot read ${name}: ${cause.message}`, { cause })
  }
}
