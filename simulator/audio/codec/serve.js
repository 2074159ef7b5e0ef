import { openAacEncoder } from './aac.js'
import { loadFfmpeg } from './ffmpeg.js'

/** Returns the handler of an encoding thread's requests. It answers each, in order. */
export function serveEncoders (moduleSource, reply) {
  const loading = loadFfmpeg(moduleSource)
  const encoders = new Map()

  return async ({ id, channelCount, bitRate, planar }) => {
    try {
      const ffmpeg = await loading
      if (!encoders.has(id)) encoders.set(id, openAacEncoder(ffmpeg, channelCount, bitRate))
      const encoder = encoders.get(id)
      if (!planar) encoders.delete(id)
      reply({ packets: planar ? encoder.encode(planar) : encoder.close() })
    } catch (error) {
      reply({ error })
    }
  }
}
