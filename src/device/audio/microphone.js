import { SAMPLE_RATE, createQueue } from '#core/utils'
import { createReportedLatency } from './reported-latency.js'

// About 25 buffers a second place a lost block within a tenth of a second or so, and cost the JS thread little.
// Each size is a whole number of the usual hardware blocks, so that a buffer seldom waits for one.
const BUFFER_FRAMES = { ios: 2 * 1024, android: 10 * 192 }
const LONGEST_ROUTE = 48
/** What iOS refuses the session with while a call has it. */
const INSUFFICIENT_PRIORITY = 561017449

function assertSuccess (result) {
  if (result.status !== 'success') throw new Error(`The microphone did not start: ${result.message}`)
}

/**
 * @typedef {object} MicrophoneHandlers
 * @property {(samples: Float32Array, capturedAtMs: number) => void} onBuffer `capturedAtMs` is when the system handed
 *   over the buffer's last frame, on the clock of `clock.nowMs()`. It is stamped in native code, and is never early.
 * @property {() => void} onRouteChange The system restarted the input. The buffers after this have another latency.
 * @property {(type: 'began' | 'ended') => void} onInterruption
 */

/**
 * 48 kHz mono input. The recorder's `getCurrentDuration` and `onError` are never called: they take a lock that the
 * audio thread needs, and it drops blocks rather than wait.
 */
export function createMicrophone (
  { AudioRecorder },
  { session, service, keepSpeakerRunning, asHandler, crashReports, os }
) {
  const inTurn = createQueue()
  const undoSteps = []
  let recorder = null
  let handlers = null // null while closed
  let stream = null // the system's input stream that gave the latest buffer
  let isNewRecording = true
  let wasRefusedForCall = false

  // Our patch adds the fields after `buffer`. They come with the audio, so a change of stream is never out of order.
  const receive = asHandler(({ buffer, capturedAtMs, streamId, route, latencyMs }) => {
    if (!buffer) return
    // Each start counts the id up by one, so a restart shows even if it came before a recording's first buffer.
    const hasRestarted = stream !== null && streamId > stream.id + (isNewRecording ? 1 : 0)
    if (isNewRecording || hasRestarted) stream = { id: streamId, route, latency: createReportedLatency() }
    isNewRecording = false
    stream.latency.add(latencyMs)
    // This buffer begins with what the library still held of the old stream, so it belongs to neither.
    if (hasRestarted) return handlers.onRouteChange()

    const samples = buffer.getChannelData(0)
    // A short buffer is flushed from a stream that has ended, and stamped long after its capture.
    if (samples.length < BUFFER_FRAMES[os] || service?.isCutOff(samples)) return
    handlers.onBuffer(samples, capturedAtMs)
  })

  async function startRecorder () {
    isNewRecording = true
    const format = { sampleRate: SAMPLE_RATE, bufferLength: BUFFER_FRAMES[os], channelCount: 1 }
    assertSuccess(recorder.onAudioReady(format, receive))
    assertSuccess(await recorder.start())
  }

  async function stopRecorder () {
    recorder.clearOnAudioReady()
    await recorder.stop()
  }

  /** iOS reports neither end of a call that began before the app had the session, so its answers stand for them. */
  async function claimSession () {
    try {
      await session.claim('microphone')
    } catch (error) {
      if (error.nativeErrorInfo?.nativeCode === INSUFFICIENT_PRIORITY) {
        wasRefusedForCall = true
        handlers.onInterruption('began')
      }
      throw error
    }
    if (wasRefusedForCall) handlers.onInterruption('ended')
    wasRefusedForCall = false
  }

  /** Keeps the session and the service, which neither system would grant again behind a locked screen. */
  async function restart () {
    await stopRecorder()
    await claimSession()
    await startRecorder()
  }

  async function start () {
    // Before the claim, which is when Android reports a call that is already going on.
    undoSteps.push(session.onInterruption(type => handlers.onInterruption(type)))
    undoSteps.push(() => session.release('microphone'))
    await claimSession()

    if (service) {
      undoSteps.push(service.stop)
      await service.start()
    }

    // On iOS an output that starts restarts the engine, and would tear a gap in the input at every sweep.
    undoSteps.push((await keepSpeakerRunning()).release)

    recorder ??= new AudioRecorder()
    undoSteps.push(stopRecorder)
    await startRecorder()
  }

  async function undo () {
    // A step that fails must not leave the microphone or its service running.
    for (const step of undoSteps.splice(0).reverse()) await Promise.resolve().then(step).catch(crashReports.report)
    handlers = null
  }

  /**
   * While it is open, opening again restarts the recorder. Even if that fails, it stays to be closed.
   * During a call it reports the interruption. iOS then refuses, and Android opens and gives digital silence.
   * @param {MicrophoneHandlers} given
   */
  const open = given => inTurn(async () => {
    const wasOpen = handlers !== null
    handlers = given
    if (wasOpen) return restart()
    try {
      await start()
    } catch (error) {
      await undo()
      throw error
    }
  })

  /** The input behind the latest buffer. Its reported latency may be missing at first, and settles within 2 s. */
  const describe = () => ({
    route: stream?.route.slice(0, LONGEST_ROUTE) || 'unknown',
    reportedLatencyMs: stream?.latency.getMs() ?? null
  })

  return { open, close: () => inTurn(undo), describe, BUFFER_FRAMES: BUFFER_FRAMES[os] }
}
