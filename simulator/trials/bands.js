// Seeded random bands and rooms, as scenarios for the simulator.
import { SAMPLE_RATE, msToFrames } from '#core/utils'
import { pick } from '../audio/band/song.js'
import { synthesiseBand } from '../audio/index.js'
import { createRandom } from '../random.js'

export const BUSY_WIFI = { baseMs: 2, jitterMs: 8, spikeRate: 0.25, spikeMs: 200 }
const EARLY_ECHOES = 12
const FLOOR_METRES = [6, 5]
const WALL_METRES = 0.3
const ANDROID_BLOCKS = [96, 192, 240, 256, 960, 1045]

/** A few strong early echoes, and then noise that dies away by 60 dB in 0.3 to 0.9 s. */
function roomResponse (random) {
  const frames = Math.round(random.between(0.3, 0.9) * SAMPLE_RATE)
  const response = Float32Array.from({ length: frames }, (_, frame) => random.normal() * 10 ** ((-3 * frame) / frames))
  for (let echo = 0; echo < EARLY_ECHOES; echo++) {
    response[Math.round(msToFrames(random.between(5, 40)))] = random.between(-12, 12)
  }
  return response
}

function randomPhone (random) {
  const isAndroid = random.next() < 0.5
  const either = limit => random.between(-limit, limit)
  return {
    os: isAndroid ? 'android' : 'ios',
    at: FLOOR_METRES.map(metres => random.between(0, metres)),
    clockPpm: either(30),
    micPpm: either(isAndroid ? (random.next() < 0.25 ? 400 : 80) : 20),
    micWarmPpm: either(5),
    micLatencyMs: isAndroid ? random.between(10, 58) : random.between(1, 12),
    speakerLatencyMs: isAndroid ? random.between(40, 200) : random.between(10, 25)
  }
}

/** Mixed phones spread over a room of 6 by 5 m, in silence, on the default Wi-Fi. */
export function randomBand (seed, count) {
  const random = createRandom(seed).fork('band')
  return { seed, roomResponse: roomResponse(random), phones: Array.from({ length: count }, () => randomPhone(random)) }
}

export const withPhones = (band, change) => ({
  ...band,
  phones: band.phones.map((phone, index) => ({ ...phone, ...change(phone, index) }))
})

export const withSpeakersAt = (band, speakerDb) => withPhones(band, () => ({ speakerDb }))

/**
 * Hardware blocks of any size, a media volume that may be low or off, and iPhones and half of Androids reporting their
 * latency.
 */
export function withDifferences (band) {
  const random = createRandom(band.seed).fork('differences')
  return withPhones(band, ({ os, micLatencyMs }) => ({
    blockFrames: pick(random, os === 'ios' ? [256, 1024, 1115] : ANDROID_BLOCKS),
    mediaVolume: pick(random, [0, 0.1, 0.5, 1, 1]),
    reportedLatencyMs: os === 'ios' || random.next() < 0.5 ? Math.max(0.5, micLatencyMs + random.between(-2, 2)) : null
  }))
}

export const withoutReports = band => withPhones(band, () => ({ reportedLatencyMs: null }))

/** A box of a room round the band, whose players each stand 0.3 to 1 m from their phone, in any direction. */
export function liveRoomFor ({ seed, phones }) {
  const random = createRandom(seed).fork('live room')
  const [low, high] = [
    () => -random.between(WALL_METRES, 1),
    axis => FLOOR_METRES[axis] + random.between(WALL_METRES, 1)
  ]
  const walls = [
    [low(), high(0)],
    [low(), high(1)],
    [0, random.between(2.4, 3.5)]
  ]
  const players = phones.map(({ at }) => {
    const [metres, angle] = [random.between(0.3, 1), random.between(0, 2 * Math.PI)]
    return [Math.cos(angle), Math.sin(angle)].map((share, axis) =>
      Math.min(walls[axis][1] - 0.2, Math.max(walls[axis][0] + 0.2, at[axis] + share * metres)))
  })
  return { walls, players, reverbSeconds: random.between(0.25, 0.6) }
}

/** The band plays in an echoing room, by default from before the phones meet. */
export function withMusic (band, fromSeconds = 0) {
  const sounds = synthesiseBand(band, liveRoomFor(band))
  return { ...withPhones(band, (_, index) => ({ hears: sounds[index] })), musicFromSeconds: fromSeconds }
}

/** Each phone hears another song, as when all play into their phones by cable. */
export function withNoSharedSound (band) {
  const soundOf = index =>
    synthesiseBand({ seed: band.seed * 8 + index, phones: band.phones.slice(0, 1 + (index % 3)) }).at(-1)
  return { ...withPhones(band, (_, index) => ({ hears: soundOf(index) })), musicFromSeconds: 0 }
}

/** Each direct path between two phones is blocked by this chance, which leaves them only the room's echoes. */
export function withBlockedPaths (band, chance) {
  const random = createRandom(band.seed).fork('blocked')
  return withPhones(band, (_, index) => ({ blocked: [...Array(index).keys()].filter(() => random.next() < chance) }))
}

/** The default Wi-Fi's base and jitter, plus `extraMs(random)`, which gives what each line adds up and down. */
export function withWifiTrace (band, extraMs) {
  const random = createRandom(band.seed).fork('trace')
  return {
    ...band,
    wifi: { trace: Array.from({ length: 5000 }, () => extraMs(random).map(ms => ms + 1.5 + random.exponential(2))) }
  }
}

/** A fifth of the Androids' drivers leave out most of the latency, add a buffer that is not there, or talk nonsense. */
function withMisreports (band) {
  const random = createRandom(band.seed).fork('misreports')
  return withPhones(band, ({ os, micLatencyMs }) => {
    if (os === 'ios' || random.next() >= 0.2) return {}
    const wrongMs = [micLatencyMs * random.between(0.1, 0.6), micLatencyMs + random.between(10, 40), 0, 400]
    return { reportedLatencyMs: pick(random, wrongMs) }
  })
}

/**
 * Two to six phones whose sweeps range from faint to lost, with up to every path blocked and with drivers that
 * misreport.
 * They hear a band in an echoing room, or noise, or each a song of its own.
 */
export function hardRoom (seed) {
  const random = createRandom(seed).fork('hard')
  const phones = withMisreports(withDifferences(randomBand(seed, 2 + seed % 5)))
  const speakerDb = random.between(-65, -35)
  const blocked = withBlockedPaths(phones, pick(random, [0, 0.25, 0.5, 1]))
  const band = withPhones(blocked, () => ({
    speakerDb: random.next() < 0.1 ? null : speakerDb + random.between(-8, 8)
  }))
  const kind = random.next()
  if (kind < 0.6) return withMusic(band)
  return kind < 0.8 ? withNoSharedSound(band) : { ...band, noiseDb: random.between(-60, -25) }
}
