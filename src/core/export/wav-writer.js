import { SAMPLE_RATE, toByteString } from '#core/utils'
import { STEP_FRAMES } from './limiter.js'

export const WAV_FRAME_BYTES = 4
const FULL_SCALE = 32768
// An Int16Array cuts off the fraction and wraps at 65536, so adding this rounds to nearest with no call of Math.round.
const ROUNDING = 65536.5

const littleEndian = (value, bytes) =>
  String.fromCharCode(...Array.from({ length: bytes }, (_, index) => (value >>> (8 * index)) & 255))

function header (frames) {
  const dataBytes = frames * WAV_FRAME_BYTES
  const [pcm, channels, bits] = [1, 2, 16]
  return [
    'RIFF', littleEndian(36 + dataBytes, 4), 'WAVE',
    'fmt ', littleEndian(16, 4), littleEndian(pcm, 2), littleEndian(channels, 2), littleEndian(SAMPLE_RATE, 4),
    littleEndian(SAMPLE_RATE * WAV_FRAME_BYTES, 4), littleEndian(WAV_FRAME_BYTES, 2), littleEndian(bits, 2),
    'data', littleEndian(dataBytes, 4)
  ].join('')
}

function toPcm ({ left, right, frames, gains }) {
  const pcm = new Int16Array(2 * frames)
  const rounding = ROUNDING
  for (let step = 0, at = 0, out = 0; at < frames; step++) {
    const end = Math.min(frames, at + STEP_FRAMES)
    const slope = (gains[step + 1] - gains[step]) * FULL_SCALE / STEP_FRAMES
    for (let gain = gains[step] * FULL_SCALE; at < end; at++, gain += slope) {
      pcm[out++] = left[at] * gain + rounding
      pcm[out++] = right[at] * gain + rounding
    }
  }
  return new Uint8Array(pcm.buffer)
}

/** 16-bit stereo. The length is known beforehand, so the header goes first and is never revisited. */
export async function openWavWriter ({ files }, path, frames) {
  await files.write(path, header(frames))
  return { write: slice => files.append(path, toByteString(toPcm(slice))), close: async () => {} }
}
