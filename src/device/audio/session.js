import { createEmitter, createQueue } from '#core/utils'

// `measurement` turns off gain control and has the least latency. No Bluetooth option: a headset's microphone is
// narrow-band and slow. The mode plays quietly, so it lasts only while the microphone is open.
const FOR_RECORDING = {
  iosCategory: 'playAndRecord',
  iosMode: 'measurement',
  iosOptions: ['defaultToSpeaker'],
  iosAllowHaptics: true
}
const FOR_PLAYING = { iosCategory: 'playback', iosMode: 'default', iosOptions: [] }

/** The system's one audio session (iOS) or audio focus (Android), shared by the microphone and playback. */
export function createSession ({ AudioManager }, { asHandler }) {
  const inTurn = createQueue()
  const users = new Set()
  const interruptions = createEmitter()
  const unplugs = createEmitter()

  AudioManager.addSystemEventListener('interruption', asHandler(({ type }) => interruptions.emit(type)))
  AudioManager.addSystemEventListener('routeChange', asHandler(({ reason }) => {
    if (reason === 'OldDeviceUnavailable') unplugs.emit()
  }))

  async function apply () {
    const isWanted = users.size > 0
    AudioManager.setAudioSessionOptions(users.has('microphone') ? FOR_RECORDING : FOR_PLAYING)
    AudioManager.observeAudioInterruptions(isWanted)
    await AudioManager.setAudioSessionActivity(isWanted)
  }

  /** Rejects if the system refuses, as iOS does during a call. */
  function claim (user) {
    users.add(user)
    return inTurn(apply)
  }

  async function release (user) {
    // iOS refuses while any output still runs. The session then merely stays active.
    if (users.delete(user)) await inTurn(apply).catch(() => {})
  }

  return { claim, release, onInterruption: interruptions.on, onUnplug: unplugs.on }
}
