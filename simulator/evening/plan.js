import { createRandom } from '../random.js'
import { FAULTS } from './faults.js'

/**
 * @typedef {object} Fault
 * @property {string} kind a key of FAULTS
 * @property {number} phone an index; 0 is the host
 * @property {string} phase one of PHASES, from whose beginning `afterMs` counts
 * @property {number} afterMs
 * @property {number} forMs
 * @property {number} chance from 0 to 1, which picks the fault's details
 *
 * @typedef {object} PlannedTake
 * @property {number} lengthMs
 * @property {Fault[]} faults
 * @property {boolean} [isHasty] the host taps Record without waiting for everyone to be ready
 * @property {number} [skipAfterMs] how long the host waits for a track before it taps Skip
 * @property {'delete' | 'export'} [then] what the host does with the take once it is named
 *
 * @typedef {{ seed: number, hasRelay: boolean, phones: object[], keepers: number[], takes: PlannedTake[] }} Plan
 *   `phones` are a scenario's, and `keepers` those with "Keep my track" on.
 */

export const PHASES = ['lobby', 'countdown', 'recording', 'gathering', 'export']

export const MAX_LATENCY_MS = 20

const MORE_OFTEN = ['call', 'lock', 'lock', 'kill', 'reboot', 'Wi-Fi off', 'Wi-Fi off', 'date']
const KINDS = [...Object.keys(FAULTS), ...MORE_OFTEN]

const pick = (random, list) => list[Math.floor(random.next() * list.length)]
const wholeBetween = (random, low, high) => Math.round(random.between(low, high))

/** Mostly a few seconds, and now and then longer than any of the app's timeouts. */
function drawLengthMs (random) {
  const chance = random.next()
  return wholeBetween(random, 200, chance < 0.75 ? 4000 : chance < 0.98 ? 12000 : 70000)
}

/** One to three faults on one phone, each beginning while the one before it lasts. */
function drawEpisode (random, phoneCount, take) {
  const phone = random.next() < 0.45 ? 0 : 1 + Math.floor(random.next() * (phoneCount - 1))
  const phases = ['lobby', 'countdown', 'recording', 'recording', 'recording', 'recording', 'gathering', 'gathering']
  const phase = pick(random, take.then === 'export' ? [...phases, 'export', 'export', 'export'] : phases)
  const windowMs = { lobby: 500, countdown: 1500, recording: take.lengthMs, gathering: 800, export: 200 }[phase]
  let afterMs = Math.round(windowMs * random.next() ** 2)
  return Array.from({ length: pick(random, [1, 2, 2, 3]) }, () => {
    const fault = {
      kind: pick(random, KINDS),
      phone,
      phase,
      afterMs,
      forMs: drawLengthMs(random),
      chance: random.next()
    }
    afterMs += wholeBetween(random, 0, fault.forMs)
    return fault
  })
}

function drawTake (random, phoneCount, isLong) {
  const take = {
    // A long take fills a chunk, and leaves time to come back into it.
    lengthMs: isLong ? wholeBetween(random, 12000, 20000) : wholeBetween(random, 1500, 7000),
    isHasty: random.next() < 0.3,
    skipAfterMs: pick(random, [300, 3000, 3000, undefined]),
    then: pick(random, ['delete', 'delete', 'export', ...Array(17).fill(undefined)])
  }
  const episodeCount = pick(random, isLong ? [1, 2, 2, 3] : [0, 1, 1])
  return { ...take, faults: Array.from({ length: episodeCount }, () => drawEpisode(random, phoneCount, take)).flat() }
}

/** @returns {Plan} two to four mixed phones, and two or three takes */
export function drawPlan (seed) {
  const random = createRandom(`evening ${seed}`)
  const phones = Array.from({ length: pick(random, [2, 2, 3, 3, 3, 3, 3, 4]) }, (_, index) => ({
    os: pick(random, ['ios', 'android']),
    at: [index, index % 2],
    clockPpm: wholeBetween(random, -30, 30),
    micPpm: wholeBetween(random, -90, 90),
    micLatencyMs: wholeBetween(random, 1, MAX_LATENCY_MS)
  }))
  const takeCount = pick(random, [2, 2, 2, 3])
  const longTake = Math.floor(random.next() * takeCount)
  return {
    seed,
    hasRelay: random.next() < 0.5,
    phones,
    keepers: [...phones.keys()].filter(index => index > 0 && random.next() < 0.15),
    takes: Array.from({ length: takeCount }, (_, index) => drawTake(random, phones.length, index === longTake))
  }
}
