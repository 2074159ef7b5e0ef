import { SAMPLE_RATE, createQueue } from '#core/utils'

// The library calls back when a hardware block (1024 frames on iOS, 192 on Android) completes a buffer. With whole
// blocks to a buffer, its last frame is always fresh, so arrival times carry no sawtooth. About 25 buffers a second
// place a lost block within a tenth of a second or so, and cost the JS thread little.
const BUFFER_FRAMES = { ios: 2 * 1024, android: 10 * 192 }

const NOTIFICATION = { title: 'Microphone on', contentText: 'In a room with your band. Only takes are saved.', smallIconResourceName: 'ic_notification' }

function assertSuccess (result) {
  if (result.status !== 'success') throw new Error(`The microphone did not start: ${result.message}`)
}

/**
 * 48 kHz mono input. The recorder's `getCurrentDuration` and `onError` are never called: they take a lock that the
 * audio thread needs, and it drops blocks rather than wait.
 */
export function createMicrophone (audioApi, { session, keepSpeakerRunning, asHandler, clock, os }) {
  const { AudioManager, AudioRecorder, RecordingNotificationManager } = audioApi
  const inTurn = createQueue()
  let recorder = null
  let undoSteps = []
  let hasAskedToNotify = false

  async function startRecorder (onBuffer) {
    const options = { sampleRate: SAMPLE_RATE, bufferLength: BUFFER_FRAMES[os], channelCount: 1 }
    assertSuccess(recorder.onAudioReady(options, asHandler(({ buffer }) => {
      const arrivedAtMs = clock.nowMs()
      if (buffer) onBuffer(buffer.getChannelData(0), arrivedAtMs)
    })))
    assertSuccess(await recorder.start())
  }

  async function stopRecorder () {
    // First, because stopping flushes a short buffer, whose arrival says nothing about the microphone's clock.
    recorder.clearOnAudioReady()
    await recorder.stop()
  }

  /** Without the service behind this notification, a locked Android phone records silence. */
  async function showNotification () {
    await RecordingNotificationManager.show(NOTIFICATION)
    undoSteps.push(() => RecordingNotificationManager.hide())
    if (hasAskedToNotify) return
    hasAskedToNotify = true
    // The service runs whatever the answer, so nothing waits for it.
    AudioManager.requestNotificationPermissions().catch(() => {})
  }

  /** Once its interruptions are observed, the library leaves iOS's engine stopped after a call. */
  function restartAfterCall (opening, onBuffer) {
    return inTurn(async () => {
      if (undoSteps !== opening) return
      await stopRecorder()
      await session.claim('microphone')
      await startRecorder(onBuffer)
    }).catch(() => {}) // The caller sees that buffers stay away, and may open again.
  }

  async function start ({ onBuffer, onInterruption, onRouteChange }) {
    const opening = undoSteps
    opening.push(() => session.release('microphone'))
    await session.claim('microphone')
    if (os === 'android') await showNotification()

    // On iOS an output that starts restarts the engine, and would tear a gap in the input at every sweep.
    opening.push((await keepSpeakerRunning()).release)

    recorder ??= new AudioRecorder()
    opening.push(stopRecorder, session.onRouteChange(onRouteChange), session.onInterruption(type => {
      if (os === 'ios' && type === 'ended') restartAfterCall(opening, onBuffer)
      onInterruption(type)
    }))
    await startRecorder(onBuffer)
  }

  async function undo () {
    const steps = undoSteps.reverse()
    undoSteps = []
    // A step that fails must not leave the microphone or its service running.
    for (const step of steps) await Promise.resolve().then(step).catch(() => {})
  }

  const open = handlers => inTurn(async () => {
    await undo()
    try {
      await start(handlers)
    } catch (error) {
      await undo()
      throw error
    }
  })

  return { open, close: () => inTurn(undo), BUFFER_FRAMES: BUFFER_FRAMES[os] }
}
