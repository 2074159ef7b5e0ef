import { createQueue } from '#core/utils'

const TRACK_BITS_PER_SECOND = 128000
const M4A_BITS_PER_SECOND = 256000

/** One channel after the other, in a buffer of its own, so the caller may reuse its arrays at once. */
function toPlanar (channels) {
  const frames = channels[0].length
  const planar = new Float32Array(channels.length * frames)
  channels.forEach((samples, index) => planar.set(samples, index * frames))
  return planar.buffer
}

/** FFmpeg's AAC encoder, through the binding that our patch adds to the audio library. */
export function createEncoder (createAudioFileUtils, { files }) {
  let fileUtils = null // made once, since each starts a pool of threads

  function open (channelCount, bitRate, m4aPath) {
    fileUtils ??= createAudioFileUtils()
    const encoder = fileUtils.createAacEncoder(channelCount, bitRate, m4aPath)
    // The library's thread pool reorders calls, so only one is ever in flight.
    const inTurn = createQueue()
    const call = job => inTurn(async () => new Uint8Array(await job()))
    let closing = null

    return {
      encode (...channels) {
        const planar = toPlanar(channels)
        return call(() => encoder.encode(planar))
      },
      close: () => (closing ??= call(() => encoder.close()))
    }
  }

  return {
    openTrack: () => open(1, TRACK_BITS_PER_SECOND, ''),
    openM4a: path => open(2, M4A_BITS_PER_SECOND, files.absolute(path))
  }
}
