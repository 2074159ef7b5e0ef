import { createAudio } from './audio.js'
import { createEncoder } from './encoder.js'
import { createForegroundService } from './foreground-service.js'
import { createMicrophone } from './microphone.js'
import { createSession } from './session.js'
import { createSpeaker } from './speaker.js'
import { createVolume } from './volume.js'

/** Everything that the app asks of react-native-audio-api and react-native-volume-manager. */
export function createAudioDevice (libraries, { app, clock, crashReports, files, os }) {
  const { audioApi, createAudioFileUtils, setTimeout } = libraries

  // The library swallows whatever its callbacks throw, so an error is thrown again where it will be reported.
  const asHandler = handle => event => {
    try {
      handle(event)
      clock.wake()
    } catch (error) {
      setTimeout(() => { throw error }, 0)
    }
  }

  const session = createSession(audioApi, { asHandler })
  const audio = createAudio(libraries, { app, session })
  const service = os === 'android' ? createForegroundService(audioApi, { app, crashReports, session }) : null
  const { play, keepRunning } = createSpeaker({ audio, clock, crashReports })
  const parts = { session, service, keepSpeakerRunning: keepRunning, asHandler, crashReports, os }

  return {
    microphone: createMicrophone(audioApi, parts),
    speaker: { play, ...createVolume(libraries, { app, crashReports, session, os }) },
    audio,
    encoder: createEncoder(createAudioFileUtils, { files })
  }
}
