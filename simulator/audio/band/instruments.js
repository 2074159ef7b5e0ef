import { SAMPLE_RATE } from '#core/utils'

const TURN = 2 * Math.PI
const WAVE_FRAMES = 2048
const RELEASE_SECONDS = 0.04

/** `sampleAt` is called with each moment in turn. The end is faded, so that no note stops with a click. */
function render (seconds, sampleAt) {
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE))
  for (let frame = 0; frame < samples.length; frame++) {
    const time = frame / SAMPLE_RATE
    samples[frame] = sampleAt(time) * Math.min(1, (seconds - time) / RELEASE_SECONDS)
  }
  return samples
}

/** One cycle with these harmonics, as a function of phase in cycles. */
function makeWave (harmonics) {
  const cycle = new Float32Array(WAVE_FRAMES + 1).map((_, at) =>
    harmonics.reduce((sum, level, index) => sum + level * Math.sin((TURN * (index + 1) * at) / WAVE_FRAMES), 0)
  )
  return phase => {
    const position = (phase - Math.floor(phase)) * WAVE_FRAMES
    const at = Math.floor(position)
    return cycle[at] + (cycle[at + 1] - cycle[at]) * (position - at)
  }
}

/** Noise without its low end. */
function makeHiss (random) {
  let last = 0
  return () => -last + (last = random.between(-0.5, 0.5))
}

const fallingTone = (time, hz, dropHz) => Math.sin(TURN * (hz * time - dropHz * Math.expm1(-35 * time) / 35))

export const kick = () => render(0.3, time => fallingTone(time, 50, 110) * Math.exp(-12 * time))
export const handDrum = hz => render(0.25, time => fallingTone(time, hz, hz / 4) * Math.exp(-20 * time))

export function snare (random) {
  const hiss = makeHiss(random)
  return render(
    0.25,
    time =>
      0.5 * fallingTone(time, 180, 60) * Math.exp(-30 * time) +
      (0.4 * hiss() + random.between(-0.3, 0.3)) * Math.exp(-20 * time)
  )
}

export function cymbal (random, seconds) {
  const hiss = makeHiss(random)
  return render(seconds, time => hiss() * Math.exp(-5 * time / seconds))
}

/** A struck or plucked note, whose bright harmonics die before its body. */
function struck (body, brightness, { decay, brightDecay }) {
  let waves = null
  return (hz, seconds) => {
    const [dull, bright] = waves ??= [makeWave(body), makeWave(brightness)]
    return render(seconds, time => Math.min(1, time / 0.003) *
      (dull(hz * time) * Math.exp(-decay * time) + bright(hz * time) * Math.exp(-brightDecay * time)))
  }
}

/** A held note that swells in, and takes on a vibrato. `harmonicsAt` gives its tone at each pitch. */
const held = (harmonicsAt, { attackSeconds, vibrato }) => (hz, seconds) => {
  const wave = makeWave(harmonicsAt(hz))
  let phase = 0
  return render(seconds, time => {
    phase += hz * (1 + vibrato * Math.min(1, time / 0.4) * Math.sin(TURN * 5.4 * time)) / SAMPLE_RATE
    return wave(phase) * Math.min(1, time / attackSeconds) * (1 - 0.3 * time / seconds)
  })
}

/** The harmonics of a voice, shaped by a vowel's resonances. */
const vowel = formantsHz => hz =>
  Array.from(
    { length: Math.floor(4000 / hz) },
    (_, index) =>
      formantsHz.reduce((sum, formantHz) => sum + 1 / (1 + (((index + 1) * hz - formantHz) / 120) ** 2), 0.25) /
      (index + 1) ** 1.3
  )

export const bass = struck([1, 0.5, 0.15], [0, 0.2, 0.3, 0.25, 0.15, 0.1], { decay: 2, brightDecay: 9 })
export const piano = struck([1, 0.25, 0.06], [0, 0.3, 0.2, 0.15, 0, 0.05, 0.08], { decay: 1.6, brightDecay: 6 })
export const guitar = struck([1, 0.6, 0.3, 0.1], [0, 0.3, 0.4, 0.4, 0.1, 0.25, 0.2, 0.15, 0.1, 0.05], {
  decay: 4,
  brightDecay: 11
})
export const voiceAh = held(vowel([750, 1150, 2800]), { attackSeconds: 0.04, vibrato: 0.012 })
export const voiceOo = held(vowel([350, 800, 2600]), { attackSeconds: 0.12, vibrato: 0.007 })
export const organ = held(() => [1, 0.6, 0.35, 0.25, 0, 0.12, 0, 0.08], { attackSeconds: 0.03, vibrato: 0.002 })
