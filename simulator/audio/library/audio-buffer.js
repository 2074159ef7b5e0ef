import { SAMPLE_RATE } from '#core/utils'

/** The library's AudioBuffer, over plain arrays. */
export function wrapChannels (channels, sampleRate = SAMPLE_RATE) {
  const { length } = channels[0]

  function getChannelData (channel) {
    if (!channels[channel]) throw new RangeError(`This buffer has no channel ${channel}`)
    return channels[channel]
  }

  return {
    length,
    sampleRate,
    duration: length / sampleRate,
    numberOfChannels: channels.length,
    getChannelData,
    // Both take the whole of the array's memory, whatever part of it the view shows.
    copyToChannel: (source, channel, start = 0) => getChannelData(channel).set(new Float32Array(source.buffer), start),
    copyFromChannel (target, channel, start = 0) {
      const whole = new Float32Array(target.buffer)
      whole.set(getChannelData(channel).subarray(start, start + whole.length))
    }
  }
}

export function createBuffer (channelCount, length, sampleRate) {
  if (!(channelCount >= 1 && length > 0)) {
    throw new RangeError(`A buffer cannot have ${channelCount} channels of ${length} frames`)
  }
  return wrapChannels(
    Array.from({ length: channelCount }, () => new Float32Array(length)),
    sampleRate
  )
}

/** Copies, because node-web-audio-api crashes the process when a view of a buffer outlives it. */
export function copyChannels (webBuffer) {
  return Array.from({ length: webBuffer.numberOfChannels }, (_, channel) => {
    const samples = new Float32Array(webBuffer.length)
    webBuffer.copyFromChannel(samples, channel)
    return samples
  })
}
