import { chirpOf } from './hearings.js'

/**
 * @typedef {{ from: string, to: string, ms: number, passes: number, isClear: boolean }} Pair By how much the input
 *   latency of `to` exceeds that of `from`. Each end is one opening of one phone's microphone.
 */

// Sound takes from nothing (less a phone's own length) to some 25 m between two phones in one room.
const MIN_FLIGHT_MS = -0.8
const MAX_FLIGHT_MS = 75
// A room echoes alike in both directions. If the strongest arrival lags the first by more one way than the other,
// one of the phones may have missed a faint first arrival.
const LEAD_TOLERANCE_MS = 1
const AGREEMENT_MS = 0.6

export const nodeOf = (deviceId, opening) => `${deviceId} ${opening}`

export function median (values) {
  const sorted = [...values].sort((a, b) => a - b)
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2
}

/**
 * What one pass says of phones A and B, from the four hearings of their two chirps. Distance and speaker latency
 * cancel.
 */
function figureOf ({ aHearsA, aHearsB, bHearsA, bHearsB }) {
  if (aHearsA.opening !== aHearsB.opening || bHearsA.opening !== bHearsB.opening) return null
  const chirpOfAMs = bHearsA.atHostMs - aHearsA.atHostMs
  const chirpOfBMs = bHearsB.atHostMs - aHearsB.atHostMs
  const flightMs = (chirpOfAMs - chirpOfBMs) / 2
  if (flightMs < MIN_FLIGHT_MS || flightMs > MAX_FLIGHT_MS) return null
  // Nothing reaches a microphone ahead of its own phone's speaker, so an earlier arrival there was noise.
  if (Math.max(aHearsA.leadMs, bHearsB.leadMs) > LEAD_TOLERANCE_MS) return null
  const isClear = [aHearsA, aHearsB, bHearsA, bHearsB].every(hearing => hearing.isClear)
  if (!isClear && Math.abs(aHearsB.leadMs - bHearsA.leadMs) > LEAD_TOLERANCE_MS) return null
  return { ms: (chirpOfAMs + chirpOfBMs) / 2, isClear }
}

function figuresByPair (hearingsByDevice) {
  const heard = new Map(Object.entries(hearingsByDevice).map(([deviceId, hearings]) =>
    [deviceId, new Map(hearings.map(hearing => [chirpOf(hearing), hearing]))]))
  const pairs = new Map()
  for (const [a, hearings] of Object.entries(hearingsByDevice)) {
    for (const aHearsB of hearings) {
      const { round, from: b } = aHearsB
      if (b <= a) continue
      const find = (listener, from) => heard.get(listener)?.get(chirpOf({ round, from }))
      const four = { aHearsA: find(a, a), aHearsB, bHearsA: find(b, a), bHearsB: find(b, b) }
      const figure = Object.values(four).every(Boolean) && figureOf(four)
      if (!figure) continue
      const ends = { from: nodeOf(a, aHearsB.opening), to: nodeOf(b, four.bHearsA.opening) }
      const key = `${ends.from} ${ends.to}`
      if (!pairs.has(key)) pairs.set(key, { ...ends, figures: [] })
      pairs.get(key).figures.push(figure)
    }
  }
  return [...pairs.values()]
}

/** Most of a pair's passes must agree. */
function agreedPair ({ from, to, figures }) {
  const middleMs = median(figures.map(figure => figure.ms))
  const agreed = figures.filter(figure => Math.abs(figure.ms - middleMs) <= AGREEMENT_MS / 2)
  if (agreed.length * 2 <= figures.length) return []
  const ms = median(agreed.map(figure => figure.ms))
  return [{ from, to, ms, passes: agreed.length, isClear: agreed.some(figure => figure.isClear) }]
}

/** @param {Pair[]} pairs @returns {Map<string, Map<string, Pair>>} each node's pairs, turned to start from it */
export function linksOf (pairs) {
  const links = new Map()
  for (const pair of pairs.flatMap(each => [each, { ...each, from: each.to, to: each.from, ms: -each.ms }])) {
    if (!links.has(pair.from)) links.set(pair.from, new Map())
    links.get(pair.from).set(pair.to, pair)
  }
  return links
}

/** Going round by a third phone must give the same figure. A clear pair is not put in doubt by an unclear one. */
function isBorneOut (pair, links) {
  let closed = 0
  let open = 0
  for (const first of links.get(pair.from).values()) {
    const second = links.get(first.to).get(pair.to)
    if (!second) continue
    if (Math.abs(first.ms + second.ms - pair.ms) <= AGREEMENT_MS) closed++
    else if (!pair.isClear || (first.isClear && second.isClear)) open++
  }
  if (closed + open > 0) return closed >= open
  return pair.isClear || pair.passes > 1
}

/** @returns {Pair[]} the pairs that can be trusted. A wrong figure is worse than none. */
export function trustedPairs (hearingsByDevice) {
  const pairs = figuresByPair(hearingsByDevice).flatMap(agreedPair)
  const links = linksOf(pairs)
  return pairs.filter(pair => isBorneOut(pair, links))
}
