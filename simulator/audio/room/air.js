import { framesToMs } from '#core/utils'
import { pathBetween } from './acoustics.js'
import { addResampled } from './resample.js'
import { createReverberation } from './reverberation.js'

// Longer than any flight across a room plus any latency, after which nobody can still be listening to a sound.
const LINGER_MS = 3000

/** Carries sound from the phones' speakers to their microphones. */
export function createAir ({ phones, roomResponse }) {
  const reverberate = createReverberation(roomResponse)
  const blocks = (one, other) => phones[one].blocked?.includes(other)
  let sounds = []

  /** `startFrame` is on the speaker's own clock, before its latency. `gain` is the level at 1 m. */
  function emit ({ from, samples, gain, clock, startFrame, latencyMs }) {
    const echo = reverberate(samples)
    const goneAtMs = clock.roomMsAt(startFrame) + latencyMs + framesToMs((echo ?? samples).length) + LINGER_MS
    sounds.push({ from, samples, echo, gain, clock, startFrame, latencyMs, goneAtMs })
  }

  /** Adds what reaches phone `to` over this span of room time. Returns whether anything did. */
  function addHeard (target, to, fromMs, toMs) {
    if (sounds[0]?.goneAtMs < fromMs) sounds = sounds.filter(sound => sound.goneAtMs >= fromMs)
    let heardAny = false
    for (const { from, samples, echo, gain, clock, startFrame, latencyMs } of sounds) {
      const path = pathBetween(phones[from].at, phones[to].at)
      const [first, last] = [fromMs, toMs].map(roomMs => clock.frameAt(roomMs - path.delayMs - latencyMs) - startFrame)
      const directGain = blocks(from, to) || blocks(to, from) ? 0 : gain * path.gain
      if (addResampled(target, { samples, gain: directGain }, first, last)) heardAny = true
      if (echo && addResampled(target, { samples: echo, gain }, first, last)) heardAny = true
    }
    return heardAny
  }

  return { emit, addHeard }
}
