import { SAMPLE_RATE, msToFrames } from '#core/utils'
import { createRandom } from '../../random.js'
import { pathBetween } from '../room/acoustics.js'
import { playInRoom } from './live-room.js'
import { PARTS } from './parts.js'
import { composeSong } from './song.js'

export const BAND_PARTS = PARTS.map(part => part.name)

/** How far each phone lies from its own instrument. */
const OWN_METRES = 0.25
/** Players stand at least this far apart, even where a scenario puts their phones on one spot. */
const ELBOW_ROOM_METRES = 1.5
const LOUDEST_PEAK = 0.7

function playPart (part, song, random) {
  const samples = new Float32Array(Math.round(song.beats * song.beatSeconds * SAMPLE_RATE))
  for (const { beat, level, sound } of part.play(song, random)) {
    // Nobody plays exactly on the grid, or twice at the same strength. Tails wrap round, so the loop has no seam.
    const start = Math.round(beat * song.beatSeconds * SAMPLE_RATE + msToFrames(random.between(0, 8)))
    addLooped(samples, sound, start, level * random.between(0.85, 1))
  }
  const gain = part.peak / peakOf(samples)
  return samples.map(sample => sample * gain)
}

function addLooped (target, sound, start, gain) {
  for (let from = 0, to = start % target.length; from < sound.length; from++, to++) {
    if (to === target.length) to = 0
    target[to] += gain * sound[from]
  }
}

function peakOf (samples) {
  let peak = 0
  for (let frame = 0; frame < samples.length; frame++) peak = Math.max(peak, Math.abs(samples[frame]))
  return peak
}

/** A room with no walls: each phone's own part close, and the others later and fainter by their distance. */
function playInOpenAir (played, phones) {
  const nearest = pathBetween([0, 0], [ELBOW_ROOM_METRES, 0])
  return phones.map(({ at }, listener) => {
    const heard = played[listener].slice()
    played.forEach((samples, player) => {
      if (player === listener) return
      const path = pathBetween(phones[player].at, at)
      const { delayMs, gain } = path.gain < nearest.gain ? path : nearest
      addLooped(heard, samples, Math.round(msToFrames(delayMs)), gain * OWN_METRES)
    })
    return heard
  })
}

/**
 * Eight bars of a song made from the seed, as each phone hears them. Phone N lies by `BAND_PARTS[N]`.
 * @param {{ seed: number, phones: { at?: [number, number] }[] }} band
 * @param {import('./live-room.js').LiveRoom} [room] with this the music echoes, and players stand apart from their
 *   phones
 * @returns {Float32Array[]} one loop of 48 kHz samples for each phone
 */
export function synthesiseBand ({ seed, phones }, room) {
  if (phones.length > PARTS.length) {
    throw new RangeError(`The built-in band has ${PARTS.length} parts, not ${phones.length}`)
  }
  const random = createRandom(`band ${seed}`)
  const song = composeSong(random.fork('song'))
  const played = phones.map((_, index) => playPart(PARTS[index], song, random.fork(PARTS[index].name)))
  const sounds = room
    ? playInRoom(room, played, phones.map(phone => phone.at), { gain: OWN_METRES, random: random.fork('room') })
    : playInOpenAir(played, phones)

  return sounds.map(heard => {
    const gain = Math.min(1, LOUDEST_PEAK / peakOf(heard))
    return gain < 1 ? heard.map(sample => sample * gain) : heard
  })
}
