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
  const undoSteps = []
  let recorder = null
  let handlers = null // null while closed
  let hasAskedToNotify = false

  const receive = asHandler(({ buffer }) => {
    const arrivedAtMs = clock.nowMs()
    if (buffer) handlers.onBuffer(buffer.getChannelData(0), arrivedAtMs)
  })

  async function startRecorder () {
    assertSuccess(recorder.onAudioReady({ sampleRate: SAMPLE_RATE, bufferLength: BUFFER_FRAMES[os], channelCount: 1 }, receive))
    assertSuccess(await recorder.start())
  }

  async function stopRecorder () {
    // First, because stopping flushes a short buffer, whose arrival says nothing about the microphone's clock.
    recorder.clearOnAudioReady()
    await recorder.stop()
  }

  /** Keeps the session and the service, which neither system would grant again behind a locked screen. */
  async function restart () {
    await stopRecorder()
    await session.claim('microphone')
    await startRecorder()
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

  async function start () {
    undoSteps.push(() => session.release('microphone'))
    await session.claim('microphone')
    if (os === 'android') await showNotification()

    // On iOS an output that starts restarts the engine, and would tear a gap in the input at every sweep.
    undoSteps.push((await keepSpeakerRunning()).release)

    recorder ??= new AudioRecorder()
    undoSteps.push(stopRecorder, session.onRouteChange(() => handlers.onRouteChange()), session.onInterruption(type => handlers.onInterruption(type)))
    await startRecorder()
  }

  async function undo () {
    // A step that fails must not leave the microphone or its service running.
    for (const step of undoSteps.splice(0).reverse()) await Promise.resolve().then(step).catch(() => {})
    handlers = null
  }

  /** While it is open, opening again restarts the recorder. Even if that fails, it stays to be closed. */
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

  return { open, close: () => inTurn(undo), BUFFER_FRAMES: BUFFER_FRAMES[os] }
}
