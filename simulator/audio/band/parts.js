import { bass, cymbal, guitar, handDrum, kick, organ, piano, snare, voiceAh, voiceOo } from './instruments.js'
import { pick } from './song.js'

// A part plays a list of `{ beat, level, sound }`.
const EIGHTHS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5]
const TRIAD = [0, 2, 4]

// Rhythms of one bar, as `[beat, length in beats]`.
const BASS_LINES = [[[0, 1.5], [1.5, 0.5], [2, 1.5], [3.5, 0.5]], [[0, 1], [1, 0.5], [2.5, 1], [3.5, 0.5]]]
const COMPING = [[[0, 1.5], [1.5, 2.5]], [[0, 2.5], [2.5, 1.5]], [[0, 1.5], [1.5, 1.5], [3, 1]]]
const SUNG_CALLS = [[[0, 1], [1, 0.5], [1.5, 1], [2.5, 1.5]], [[0.5, 0.5], [1, 1], [2, 1], [3, 1]]]
const SUNG_ENDINGS = [[[0, 1], [1, 2]], [[0, 0.5], [0.5, 0.5], [1, 2]]]

/** The notes of a chord, kept within the octave from `lowest`, so that chords move by small steps. */
const voicing = (root, lowest) => TRIAD.map(step => lowest + (root + step - lowest + 70) % 7).sort((a, b) => a - b)

const hits = (song, beats, level, sound) =>
  song.bars.flatMap(bar => beats.map(beat => ({ beat: bar.beat + beat, level, sound })))

/** Plays `stepsAt(bar, index)` on each note of a rhythm. A note that comes again is synthesised only once. */
function notes (song, instrument, rhythmOf, stepsAt) {
  const sounds = new Map()
  return song.bars.flatMap(bar => rhythmOf(bar).flatMap(([beat, length], index) => stepsAt(bar, index).map(step => {
    const key = `${step} ${length}`
    if (!sounds.has(key)) sounds.set(key, instrument(song.hz(step), length * song.beatSeconds))
    return { beat: bar.beat + beat, level: 1, sound: sounds.get(key) }
  })))
}

function playDrums (song, random) {
  const snareSound = snare(random)
  return [
    ...hits(song, pick(random, [[0, 2, 2.5], [0, 1.5, 2], [0, 2.5]]), 1, kick()),
    ...hits(song, [1, 3], 0.8, snareSound),
    ...hits(song, EIGHTHS, 0.22, cymbal(random, 0.09)),
    ...[0.75, 0.5, 0.25].map(early => ({ beat: song.beats - early, level: 0.5, sound: snareSound })),
    { beat: 0, level: 0.3, sound: cymbal(random, 1.6) }
  ]
}

function playBass (song, random) {
  const line = pick(random, BASS_LINES)
  return notes(
    song,
    bass,
    () => line,
    ({ root }, index) => [root - 7 + (index === line.length - 1 ? pick(random, [0, 2, 4]) : 0)]
  )
}

function playKeys (song, random) {
  const rhythm = pick(random, COMPING)
  return notes(song, piano, () => rhythm, ({ root }) => voicing(root, 5))
}

/** Two-bar phrases that start and end on the chord, and move by step between. */
function sing (song, random) {
  const phrase = [pick(random, SUNG_CALLS), pick(random, SUNG_ENDINGS)]
  const rhythmOf = ({ bar }) => phrase[bar % 2]
  let step = 9
  return notes(song, voiceAh, rhythmOf, (bar, index) => {
    step += pick(random, [-1, 1, 1, -1, 2])
    if (index === 0 || index === rhythmOf(bar).length - 1) {
      step = voicing(bar.root, 7).reduce((nearest, tone) =>
        Math.abs(tone - step) < Math.abs(nearest - step) ? tone : nearest
      )
    }
    return [step]
  })
}

const playGuitar = song =>
  notes(
    song,
    guitar,
    () => EIGHTHS.map(beat => [beat, 1]),
    ({ root }, index) => [voicing(root, 2)[[0, 1, 2, 1][index % 4]]]
  )
const playOrgan = song =>
  notes(
    song,
    organ,
    () => [[0, 4]],
    ({ root }) => voicing(root, 9)
  )
const singHarmony = song =>
  notes(
    song,
    voiceOo,
    () => [[0, 3.5]],
    ({ root }) => [voicing(root, 4)[1]]
  )

const playPercussion = (song, random) => [
  ...hits(song, EIGHTHS.map(beat => beat + 0.25), 0.2, cymbal(random, 0.06)),
  ...hits(song, [1.5, 3.5], 1, handDrum(song.hz(4))),
  ...hits(song, [1, 2.75], 0.7, handDrum(song.hz(7)))
]

/** `peak` is each part's level at its own phone, set so that an untouched mix is in balance. */
export const PARTS = [
  { name: 'Drums', peak: 0.5, play: playDrums },
  { name: 'Bass', peak: 0.28, play: playBass },
  { name: 'Keys', peak: 0.3, play: playKeys },
  { name: 'Voice', peak: 0.26, play: sing },
  { name: 'Guitar', peak: 0.22, play: playGuitar },
  { name: 'Organ', peak: 0.13, play: playOrgan },
  { name: 'Percussion', peak: 0.22, play: playPercussion },
  { name: 'Harmony', peak: 0.1, play: singHarmony }
]
