import { SAMPLE_RATE, framesToMs, toByteString } from '#core/utils'
import { findPackets } from '#core/takes/adts.js'
import { scaleOverloads } from '../output/overload.js'
import { createOfflineContext } from '../output/web-audio.js'
import { copyChannels, wrapChannels } from './audio-buffer.js'
import { assertSampleRate, createGraph } from './graph.js'

// How many times faster than real time a phone is taken to work.
const RENDER_SPEED = 200
const DECODE_SPEED = 500
/** FFmpeg does not recognise a shorter stream as AAC. */
const FEWEST_PACKETS = 4
const LONGEST_PACKET_BYTES = 775
const TRACK_BYTES_PER_MS = 16

export function defineOfflineAudioContext ({ process, work }) {
  return function OfflineAudioContext ({ numberOfChannels, length, sampleRate }) {
    assertSampleRate(sampleRate)
    const context = createOfflineContext({ numberOfChannels, length, sampleRate })

    async function render () {
      const channels = copyChannels(await context.startRendering())
      scaleOverloads(channels)
      return wrapChannels(channels)
    }

    return Object.assign(createGraph({ context, destination: context.destination, process }), {
      startRendering: () => work(render(), framesToMs(length) / RENDER_SPEED)
    })
  }
}

let decoder = null

async function decode (bytes) {
  const edges = findPackets(toByteString(bytes.subarray(0, FEWEST_PACKETS * LONGEST_PACKET_BYTES)))
  if (edges.length - 1 < FEWEST_PACKETS) throw new Error('Failed to decode audio data.')
  decoder ??= createOfflineContext({ numberOfChannels: 1, length: 1, sampleRate: SAMPLE_RATE })
  return wrapChannels(copyChannels(await decoder.decodeAudioData(bytes.slice().buffer)))
}

/** Decodes ADTS, 1024 frames to a packet, with nothing trimmed. */
export const defineDecodeAudioData = ({ work }) => async (input, sampleRate) => {
  assertSampleRate(sampleRate)
  if (!(input instanceof ArrayBuffer)) throw new TypeError('Input must be a module, uri or ArrayBuffer')
  return work(decode(new Uint8Array(input)), input.byteLength / TRACK_BYTES_PER_MS / DECODE_SPEED)
}
