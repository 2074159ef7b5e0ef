import { synthesiseBand } from '../audio/index.js'

// Mixed phones, with the drift and latency that real ones show.
const PHONES = [
  { name: 'Ana', os: 'ios', at: [0, 0], clockPpm: 7, micPpm: 15, micLatencyMs: 5, speakerLatencyMs: 18 },
  { name: 'Bo', os: 'android', at: [2.5, 0.5], clockPpm: -24, micPpm: -90, micLatencyMs: 41, speakerLatencyMs: 120 },
  { name: 'Cy', os: 'android', at: [1, 2.5], clockPpm: 14, micPpm: 55, micLatencyMs: 20, speakerLatencyMs: 70 }
]

/** Three phones and a synthesised band, for a rehearsal with no scenario file. */
export function builtInScenario () {
  const sounds = synthesiseBand({ seed: 1, phones: PHONES })
  return {
    phones: PHONES.map((phone, index) => ({ ...phone, hears: sounds[index] })),
    mix: [{}, { pan: -0.5 }, { pan: 0.5 }]
  }
}
