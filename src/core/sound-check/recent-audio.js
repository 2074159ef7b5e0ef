import { createEmitter, msToFrames } from '#core/utils'

// Word of a sweep comes after its sound, and on bad Wi-Fi well after.
const KEPT_FRAMES = msToFrames(3000)
const MAX_WAIT_MS = 1500

/** The last few seconds of input, held in memory only. */
export function createRecentAudio ({ input, clock }) {
  const arrived = createEmitter()
  let buffers = []
  let endFrame = 0

  input.onBuffer((samples, firstFrame) => {
    if (firstFrame === 0) buffers = []
    buffers.push({ samples, firstFrame })
    endFrame = firstFrame + samples.length
    while (buffers[0].firstFrame < endFrame - KEPT_FRAMES) buffers.shift()
    arrived.emit()
  })

  /** Frames from before the oldest kept, as just after the microphone opened, read as silence. */
  function copy (fromFrame, count) {
    const window = new Float32Array(count)
    for (const { samples, firstFrame } of buffers) {
      const offset = firstFrame - fromFrame
      if (offset >= count || offset + samples.length <= 0) continue
      window.set(samples.subarray(Math.max(0, -offset), Math.min(samples.length, count - offset)), Math.max(0, offset))
    }
    return window
  }

  /** Resolves once these frames are in, or to null if they never come. */
  function read (fromFrame, count) {
    return new Promise(resolve => {
      const undo = [arrived.on(check), clock.after(MAX_WAIT_MS, () => finish(null))]
      function finish (window) {
        for (const step of undo) step()
        resolve(window)
      }
      function check () {
        if (endFrame >= fromFrame + count) finish(copy(fromFrame, count))
      }
      check()
    })
  }

  return { read, endFrame: () => endFrame }
}
