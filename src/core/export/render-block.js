import { connectChannel, connectSource, startAtFrame } from '#core/mixer'
import { SAMPLE_RATE } from '#core/utils'

/**
 * Sums a span of the take in the same native graph that plays it, below its true level by the graph's headroom.
 * @param {{ gain: number, pan: number, read: Function }[]} tracks
 * @returns {Promise<AudioBuffer>} stereo
 */
export async function renderBlock (audio, tracks, fromFrame, frames) {
  const context = audio.createOfflineContext(2, frames)
  await Promise.all(tracks.map(async track => {
    const buffer = context.createBuffer(1, frames, SAMPLE_RATE)
    const channel = connectChannel(context, context.destination, track)
    await track.read(fromFrame, buffer.getChannelData(0))
    startAtFrame(connectSource(context, channel, buffer), 0)
  }))
  return context.startRendering()
}
