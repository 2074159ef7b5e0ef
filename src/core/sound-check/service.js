import { createEar } from './ear.js'
import { createRecentAudio } from './recent-audio.js'
import { createRoster } from './roster.js'

export function createSoundCheckServices ({ device: { clock }, services: { input } }) {
  const recentAudio = createRecentAudio({ input, clock })
  let roster = createRoster()

  return {
    soundCheck: {
      recentAudio,
      ear: createEar(recentAudio),
      startRoster: () => (roster = createRoster()),
      /** On the host: the latest hearings of every phone, by device id. */
      hearings: () => roster.hearings()
    }
  }
}
