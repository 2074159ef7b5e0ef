import { createTrackAppender, trackPaths } from '#core/takes'
import { SAMPLE_RATE, createQueue, explainFailure } from '#core/utils'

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
 * After the audio has failed once nothing more is appended to it, since that would follow a torn packet.
 *
 * @param {{ drain: () => string }} timing
 * @param {{ onWritten: (written: object) => void, onFailure: (cause: 'storage' | 'fault') => void }} listeners
 */
export function createTrackWriter (device, trackId, timing, { onWritten, onFailure }) {
  const { files, encoder } = device
  const paths = trackPaths(trackId)
  const appender = createTrackAppender(files, trackId, error => explainFailure(device, error))
  const enqueue = createQueue()
  let aac = null
  let buffers = []
  let frames = 0
  let unwrittenTiming = ''
  let isTimingFailing = false
  let hasFailed = false

  const attempt = job => enqueue(async () => {
    try {
      if (!hasFailed) await job()
    } catch (error) {
      hasFailed = true
      onFailure(await explainFailure(device, error))
    }
  })

  /** Timing that could not be written waits for the next try. Its lines may repeat or be torn without harm. */
  async function writeTiming () {
    const text = unwrittenTiming
    try {
      if (text) await files.append(paths.timing, text)
      unwrittenTiming = unwrittenTiming.slice(text.length)
      isTimingFailing = false
    } catch (error) {
      if (!isTimingFailing) await explainFailure(device, error)
      isTimingFailing = true
    }
  }

  attempt(async () => {
    await files.makeFolder(paths.folder)
    aac = await encoder.openTrack()
  })

  function flush () {
    const samples = join(buffers, frames)
    buffers = []
    frames = 0
    unwrittenTiming += timing.drain()
    // Timing goes first, so that audio on disk can always be placed.
    enqueue(writeTiming)
    attempt(async () => {
      if (samples.length === 0) return
      await appender.addPackets(await aac.encode(samples))
      await appender.addLevels(samples)
      onWritten(appender.written())
    })
  }

  return {
    write (samples) {
      buffers.push(samples)
      frames += samples.length
      if (frames >= FLUSH_FRAMES) flush()
    },
    /** Puts the last of the audio on disk. */
    async closeAudio () {
      flush()
      await attempt(async () => {
        await appender.addPackets(await aac.close())
        await appender.endLevels()
      })
      // An encoder that was cut off still holds native memory.
      if (hasFailed) await aac?.close().catch(device.crashReports.report)
    },
    /** Resolves to whatever of the timing the disk would not take. */
    async closeTiming () {
      unwrittenTiming += timing.drain()
      await enqueue(writeTiming)
      return unwrittenTiming
    }
  }
}
