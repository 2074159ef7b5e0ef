import { createEmitter } from '#core/utils'

/** Without `defaultToSpeaker`, a recording iPhone plays through its earpiece. */
const EARPIECE_GAIN = 0.1

/** What the phone's system does to one launch's audio, and the library's two managers that speak to it. */
export function createSystem ({ hardware, process }) {
  const isIos = hardware.os === 'ios'
  const events = { interruption: createEmitter(), routeChange: createEmitter() }
  const inputHalts = createEmitter()
  const shuttingDown = createEmitter()
  const outputs = new Set()
  let session = { iosCategory: 'playback' }
  let isObserving = false
  let isInterrupted = false // iOS has stopped the one engine that input and output share
  let hasService = false

  const send = (name, event) => process.deliver(() => events[name].emit(event))
  const refuse = message => process.answer(Promise.reject(new Error(message)))

  function interruptEngine () {
    isInterrupted = true
    inputHalts.emit()
    outputs.forEach(output => output.suspend())
  }

  /** Returns false while a call has the hardware. */
  function startEngine () {
    if (isIos && hardware.isInCall()) return false
    if (isInterrupted) outputs.forEach(output => output.resume())
    isInterrupted = false
    return true
  }

  const isPlaying = output => outputs.has(output) && !isInterrupted

  function startOutput (output) {
    if (isPlaying(output) || !startEngine()) return
    outputs.add(output)
    output.resume()
    if (isIos) hardware.restartInput()
  }

  const stopListening = [
    hardware.onCall(type => {
      if (isIos && type === 'began') interruptEngine()
      if (isObserving) send('interruption', { type, shouldResume: type === 'ended' })
    }),
    hardware.onHeadset(() => isIos && send('routeChange', { reason: 'NewDeviceAvailable' }))
  ]

  const AudioManager = {
    setAudioSessionOptions (options) {
      if (isIos && options.iosCategory !== session.iosCategory) send('routeChange', { reason: 'CategoryChange' })
      session = options
    },
    setAudioSessionActivity (isActive) {
      if (isIos && isActive && hardware.isInCall()) return refuse('Session activation failed: insufficient priority')
      return process.answer()
    },
    observeAudioInterruptions (wanted) { isObserving = Boolean(wanted) },
    addSystemEventListener: (name, listener) => ({ remove: events[name].on(listener) }),
    requestNotificationPermissions: () => process.answer('Granted')
  }

  const RecordingNotificationManager = {
    show () {
      // Android lets only a visible app start a microphone service, and the library merely logs the refusal.
      hasService ||= !isIos && !hardware.isLocked()
      return process.answer()
    },
    hide () {
      hasService = false
      return process.answer()
    }
  }

  return {
    AudioManager,
    RecordingNotificationManager,
    startOutput,
    isPlaying,
    stopOutput (output) {
      if (outputs.delete(output)) output.suspend()
    },
    hasOutput: () => outputs.size > 0 && !isInterrupted,
    hasService: () => hasService,
    speakerGain: () => isIos && session.iosCategory === 'playAndRecord' && !session.iosOptions?.includes('defaultToSpeaker') ? EARPIECE_GAIN : 1,

    /** Why the recorder cannot start, or null once it may. */
    prepareInput () {
      if (!process.hasMicrophonePermission()) return 'Microphone permissions are not granted'
      if (isIos && !['playAndRecord', 'record'].includes(session.iosCategory)) return 'Recorder input format is unavailable'
      return startEngine() ? null : 'Failed to start audio engine for recording'
    },
    /** Android gives a recorder that it has cut off digital silence, and no error. */
    isInputSilenced: () => !isIos && (hardware.isInCall() || (hardware.isLocked() && !hasService)),
    onInputHalt: inputHalts.on,

    onShutDown: shuttingDown.on,
    shutDown () {
      stopListening.forEach(stop => stop())
      shuttingDown.emit()
    }
  }
}
