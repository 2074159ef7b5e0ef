import { defineAacEncoder } from '../codec/binding.js'
import { defineAudioContext } from './live-context.js'
import { defineDecodeAudioData, defineOfflineAudioContext } from './offline.js'
import { defineAudioRecorder } from './recorder.js'
import { createSystem } from './system.js'
import { createVolumeManager } from './volume-manager.js'

/** The stand-ins for react-native-audio-api and react-native-volume-manager, for one launch of the app. */
export function createLibraries ({ scheduler, hardware, process, codec }) {
  const system = createSystem({ hardware, process })
  const listening = new Set()

  /** Real work that takes a phone `ms`. Room time runs on until then, so the work of several phones overlaps. */
  function work (outcome, ms) {
    outcome.catch(() => {})
    return new Promise(resolve => scheduler.after(ms, () => resolve(process.answer(outcome))))
  }

  const parts = { scheduler, hardware, process, system, listening, work, codec }

  return {
    libraries: {
      audioApi: {
        AudioManager: system.AudioManager,
        RecordingNotificationManager: system.RecordingNotificationManager,
        AudioRecorder: defineAudioRecorder(parts),
        AudioContext: defineAudioContext(parts),
        OfflineAudioContext: defineOfflineAudioContext(parts),
        decodeAudioData: defineDecodeAudioData(parts)
      },
      createAudioFileUtils: () => ({ createAacEncoder: defineAacEncoder(parts) }),
      VolumeManager: createVolumeManager(parts)
    },
    /** Whether the system keeps the app running behind a locked screen. */
    holdsAudio: () => hardware.os === 'ios' ? listening.size > 0 || system.hasOutput() : system.hasService(),
    shutDown: system.shutDown
  }
}
