import { getProfile } from '#core/profile'
import { createEar } from './ear.js'
import { createPost } from './post.js'
import { createRecentAudio } from './recent-audio.js'
import { createRoster } from './roster.js'

export function createSoundCheckServices ({ device: { clock }, services: { input, peers }, store }) {
  const recentAudio = createRecentAudio({ input, clock })
  let roster = createRoster()

  return {
    soundCheck: {
      recentAudio,
      ear: createEar(recentAudio),
      post: createPost(peers, () => getProfile(store.getState()).deviceId),
      startRoster: () => (roster = createRoster()),
      /** On the host: the latest hearings of every phone, by device id. */
      hearings: () => roster.hearings()
    }
  }
}
