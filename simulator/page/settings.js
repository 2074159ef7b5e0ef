// Mixed phones, with the drift and latency that real ones show. A room holds eight, so the ninth finds it full.
export const PHONES = [
  { os: 'ios', at: [0, 0], clockPpm: 7, micPpm: 15, micLatencyMs: 5, speakerLatencyMs: 18 },
  { os: 'android', at: [2.5, 0.5], clockPpm: -24, micPpm: -90, micLatencyMs: 41, speakerLatencyMs: 120 },
  { os: 'android', at: [1, 2.5], clockPpm: 14, micPpm: 55, micLatencyMs: 20, speakerLatencyMs: 70 },
  { os: 'ios', at: [3, 2.5], clockPpm: -9, micPpm: -12, micLatencyMs: 9, speakerLatencyMs: 22 },
  { os: 'android', at: [-1.5, 1.5], clockPpm: 31, micPpm: 120, micLatencyMs: 33, speakerLatencyMs: 95 },
  { os: 'ios', at: [1, -1.5], clockPpm: 3, micPpm: 8, micLatencyMs: 12, speakerLatencyMs: 15 },
  { os: 'android', at: [-1, -1], clockPpm: -17, micPpm: -35, micLatencyMs: 27, speakerLatencyMs: 60 },
  { os: 'ios', at: [3.5, -1], clockPpm: 11, micPpm: 21, micLatencyMs: 7, speakerLatencyMs: 20 },
  { os: 'android', at: [-1, 3.5], clockPpm: -5, micPpm: 40, micLatencyMs: 18, speakerLatencyMs: 80 }
]

const DEFAULTS = {
  /** A real relay's address. Without one, the in-process relay serves. */
  relayUrl: undefined,
  /** How many phones are out at first. The rest wait for "Add a phone". */
  shown: 3,
  /** Seconds of room time to a real second. */
  speed: 1,
  /** 'takes', 'always' or 'never'. Null leaves out the built-in band. */
  band: 'takes',
  fontScale: 1,
  scenario: { phones: PHONES },
  /** More options for `createWorld`. */
  options: { named: false }
}

export const loadSettings = async () => ({ ...DEFAULTS, ...await (await fetch('/settings.json')).json() })
