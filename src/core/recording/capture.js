import { GUARD_MS } from './limits.js'
import { createTrackWriter } from './track-writer.js'

// Counted in ticks and not in time, so that a stalled JS thread does not look like a dead microphone.
const TICK_MS = 500
const TICKS_IN_A_CALL = 4
const TICKS_WITHOUT_BUFFERS = 10
const LAST_BUFFER_MS = 600

/**
 * Writes this phone's part of a take, from just before the start until `finish()` or until something cuts it.
 * @returns {{ finish: () => void, ended: Promise<{ frameCount: number, cutBy: null | 'call' | 'storage' | 'microphone' }> }}
 */
export function startCapture (device, { input, timing }, { trackId, startAtHostMs, startAtLocalMs }) {
  const { clock } = device
  let track = null
  let frameCount = 0
  let soundFrames = 0
  const isInterrupted = false
  let ticksWithoutSound = 0
  let ticksWithoutBuffers = 0
  let finishAtMs = Infinity
  let resolve
  const ended = new Promise(_resolve => { resolve = _resolve })

  function begin (firstFrame) {
    const evidence = timing.follow({ startAtHostMs, firstFrame })
    return { evidence, firstFrame, writer: createTrackWriter(device, trackId, evidence, () => end('storage')) }
  }

  function onBuffer (samples, firstFrame, arrivedAtMs, peak) {
    ticksWithoutBuffers = 0
    if (arrivedAtMs < startAtLocalMs - GUARD_MS) return
    track ??= begin(firstFrame)
    // A microphone that was opened again counts its frames anew, and its latency may differ.
    if (firstFrame !== track.firstFrame + frameCount) return end('microphone')
    track.writer.write(samples)
    frameCount += samples.length
    if (peak > 0) {
      soundFrames = frameCount
      ticksWithoutSound = 0
    }
    if (arrivedAtMs >= finishAtMs) end(null)
  }

  /** A ring or another app's sound is an interruption too. Only one that silences the input is a call. */
  function onTick () {
    if (clock.nowMs() < startAtLocalMs) return
    if (++ticksWithoutSound >= TICKS_IN_A_CALL && isInterrupted) end('call')
    else if (++ticksWithoutBuffers >= TICKS_WITHOUT_BUFFERS) end('microphone')
  }

  const stops = [
    input.onBuffer(onBuffer),
    clock.every(TICK_MS, onTick)
  ]

  async function end (cutBy) {
    if (stops.length === 0) return
    for (const stop of stops.splice(0)) stop()
    // Catching up with the host's clock can take seconds, and the audio must not wait in memory for it.
    track?.writer.flush()
    await track?.evidence.catchUp()
    await track?.writer.close()
    track?.evidence.stop()
    resolve({ frameCount: cutBy === 'call' ? soundFrames : frameCount, cutBy })
  }

  function finish () {
    if (stops.length === 0 || finishAtMs < Infinity) return
    finishAtMs = clock.nowMs() + GUARD_MS
    stops.push(clock.after(LAST_BUFFER_MS, () => end(isInterrupted && ticksWithoutSound > 0 ? 'call' : null)))
  }

  return { ended, finish }
}
