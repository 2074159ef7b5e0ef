import { createAudio } from './audio.js'
import { createEncoder } from './encoder.js'
import { createMicrophone } from './microphone.js'
import { createSession } from './session.js'
import { createSpeaker } from './speaker.js'

/** Everything that the app asks of react-native-audio-api. */
export function createAudioDevice ({ audioApi, createAudioFileUtils, setTimeout }, { clock, files, os }) {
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
  const audio = createAudio(audioApi, { session })
  const { play, keepRunning } = createSpeaker({ audio, clock })

  return {
    microphone: createMicrophone(audioApi, { session, keepSpeakerRunning: keepRunning, asHandler, clock, os }),
    speaker: { play },
    audio,
    encoder: createEncoder(createAudioFileUtils, { files })
  }
}
