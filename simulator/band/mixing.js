import { getLevels, mixerActions } from '#core/mixer'
import { getMusicToHear } from '#core/music'
import { attend, pickUp } from './attend.js'

/** Opens the take in the host's Mixer, and waits until the music has lined up what it can. */
export async function openMixer (world, takeId) {
  const [host] = world.phones
  await pickUp(world, host)
  await attend(world, {
    glance: () => host.dispatch(mixerActions.opened(takeId)),
    isDone: () => getLevels(host.state(), takeId) && !getMusicToHear(host.state(), takeId),
    whyNot: () => 'The Mixer did not line the tracks up'
  })
}
