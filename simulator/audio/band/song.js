const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11]
const BEATS_PER_BAR = 4

// Chords, by the step of the scale that each is built on. A song is an opening and an answer.
const OPENINGS = [[0, 4, 5, 3], [0, 5, 3, 4], [5, 3, 0, 4], [0, 2, 3, 4]]
const ANSWERS = [[3, 0, 1, 4], [5, 3, 4, 4], [3, 4, 5, 4], [1, 3, 0, 4]]

export const pick = (random, choices) => choices[Math.floor(random.next() * choices.length)]

/** A tempo, a key and eight bars of chords. */
export function composeSong (random) {
  const keyHz = 130.81 * 2 ** (Math.floor(random.between(-3, 4)) / 12)
  const chords = [...pick(random, OPENINGS), ...pick(random, ANSWERS)]

  return {
    beatSeconds: 60 / Math.round(random.between(96, 120)),
    beats: chords.length * BEATS_PER_BAR,
    bars: chords.map((root, bar) => ({ root, bar, beat: bar * BEATS_PER_BAR })),
    /** The pitch of a step of the scale: 0 is the key note, near the C below middle C, and 7 is an octave up. */
    hz: step => keyHz * 2 ** (Math.floor(step / 7) + MAJOR_SCALE[(step % 7 + 7) % 7] / 12)
  }
}
