import { createTrackAppender, trackPaths } from '#core/takes'
import { SAMPLE_RATE, createQueue } from '#core/utils'

/** What a kill can lose, beyond the two packets inside the encoder. */
const FLUSH_FRAMES = 0.6 * SAMPLE_RATE

function join (buffers, frames) {
  const samples = new Float32Array(frames)
  buffers.reduce((at, buffer) => {
    samples.set(buffer, at)
    return at + buffer.length
  }, 0)
  return samples
}

/**
 * Encodes microphone buffers and appends them to a track's files, with their timing.
 * After a failed write nothing more is appended, since it would follow a torn packet.
 * @param {{ drain: () => string }} timing
 */
export function createTrackWriter ({ files, encoder }, trackId, timing, onFailure) {
  const paths = trackPaths(trackId)
  const appender = createTrackAppender(files, trackId)
  const enqueue = createQueue()
  let aac = null
  let buffers = []
  let frames = 0
  let hasFailed = false

  const attempt = job => enqueue(async () => {
    try {
      if (!hasFailed) await job()
    } catch {
      hasFailed = true
      onFailure()
    }
  })

  attempt(async () => {
    await files.makeFolder(paths.folder)
    aac = await encoder.openTrack()
  })

  function flush () {
    const samples = join(buffers, frames)
    const evidence = timing.drain()
    buffers = []
    frames = 0
    attempt(async () => {
      // Timing goes first, so that audio on disk can always be placed.
      if (evidence) await files.append(paths.timing, evidence)
      if (samples.length > 0) await appender.addPackets(await aac.encode(samples))
      await appender.addLevels(samples)
    })
  }

  return {
    flush,
    write (samples) {
      buffers.push(samples)
      frames += samples.length
      if (frames >= FLUSH_FRAMES) flush()
    },
    async close () {
      flush()
      const lastPackets = await enqueue(() => aac?.close()).catch(() => null)
      await attempt(async () => {
        if (lastPackets) await appender.addPackets(lastPackets)
        await appender.endLevels()
      })
    }
  }
}
