import { createEmitter } from '#core/utils'

/** Without `defaultToSpeaker`, a recording iPhone plays through its earpiece. */
const EARPIECE_GAIN = 0.1

function refusalForCall () {
  const nativeCode = 561017449
  const error = new Error(`[InsufficientPriority] Failed to activate audio session, code: ${nativeCode}`)
  return Object.assign(error, { name: 'SessionActivationError', nativeErrorInfo: { nativeCode } })
}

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
  let isOwedAnEnd = false // a system reports the end only of an interruption that it began
  let hasService = false

  const send = (name, event) => process.deliver(() => events[name].emit(event))
  const isCutOff = () => !isIos && hardware.isLocked() && !hasService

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

  function reportInterruption (type) {
    if (isObserving && (type === 'began' || isOwedAnEnd)) send('interruption', { type, shouldResume: type === 'ended' })
    isOwedAnEnd = isObserving && type === 'began'
  }

  /** Android reports only that headphones have gone. */
  function reportPlug ({ kind, isConnected }) {
    if (!isIos && (isConnected || kind !== 'headset')) return
    send('routeChange', { reason: isConnected ? 'NewDeviceAvailable' : 'OldDeviceUnavailable' })
  }

  function listOutputs () {
    if (isIos) return [hardware.hasHeadset() ? 'Headphones' : 'Speaker']
    return [
      'Built-in Earpiece',
      'Built-in Speaker',
      'Other (18)',
      ...hardware.hasHeadset() ? ['Wired Headphones'] : []
    ]
  }

  function speakerGain () {
    if (isCutOff()) return 0
    const usesEarpiece =
      isIos && session.iosCategory === 'playAndRecord' && !session.iosOptions?.includes('defaultToSpeaker')
    return usesEarpiece ? EARPIECE_GAIN : 1
  }

  const stopListening = [
    hardware.onCall(type => {
      if (isIos && type === 'began') interruptEngine()
      reportInterruption(type)
    }),
    hardware.onPlug(reportPlug)
  ]

  const AudioManager = {
    setAudioSessionOptions (options) {
      if (isIos && options.iosCategory !== session.iosCategory) send('routeChange', { reason: 'CategoryChange' })
      session = options
    },
    setAudioSessionActivity (isActive) {
      if (isIos && isActive && hardware.isInCall()) return process.answer(Promise.reject(refusalForCall()))
      return process.answer()
    },
    observeAudioInterruptions (wanted) {
      // On Android this asks for the audio focus, which a call keeps until it ends.
      if (wanted && isCutOff()) return
      isObserving = Boolean(wanted)
      if (!isIos && hardware.isInCall()) reportInterruption('began')
    },
    getDevicesInfo () {
      const outputs = listOutputs().map(category => ({ id: category, name: category, category }))
      return process.answer({ availableOutputs: outputs, currentOutputs: isIos ? outputs : [] })
    },
    addSystemEventListener: (name, listener) => ({ remove: events[name].on(listener) }),
    requestNotificationPermissions: () => process.answer('Granted')
  }

  const RecordingNotificationManager = {
    show () {
      // Android lets only a visible app start a microphone service, and the library merely logs the refusal.
      // With the patch, each call tries again.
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
    speakerGain,
    /** Android 17 ignores the sound and the volume changes of an app that has no screen and no service. */
    isCutOff,

    /** Why the recorder cannot start, or null once it may. */
    prepareInput () {
      if (!process.hasMicrophonePermission()) return 'Microphone permissions are not granted'
      if (isIos && !['playAndRecord', 'record'].includes(session.iosCategory)) {
        return 'Recorder input format is unavailable'
      }
      return startEngine() ? null : 'Failed to start audio engine for recording'
    },
    /** Android gives a recorder that it has cut off digital silence, and no error. */
    isInputSilenced: () => isCutOff() || (!isIos && hardware.isInCall()),
    onInputHalt: inputHalts.on,

    onShutDown: shuttingDown.on,
    shutDown () {
      stopListening.forEach(stop => stop())
      shuttingDown.emit()
    }
  }
}
