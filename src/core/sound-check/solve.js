import { linksOf, median, nodeOf, trustedPairs } from './pairs.js'

const PASSES = 30
const CLEAR_WEIGHT = 10

/** Least squares over all the pairs that can be reached from one node, which is put at zero to begin with. */
function solveGroup (start, links) {
  const latencies = new Map([[start, 0]])
  for (const [node, ms] of latencies) {
    for (const pair of links.get(node).values()) if (!latencies.has(pair.to)) latencies.set(pair.to, ms + pair.ms)
  }
  for (let pass = 0; pass < PASSES; pass++) {
    for (const node of latencies.keys()) {
      let sum = 0
      let weights = 0
      for (const pair of links.get(node).values()) {
        const weight = pair.isClear ? CLEAR_WEIGHT : 1
        sum += weight * (latencies.get(pair.to) - pair.ms)
        weights += weight
      }
      latencies.set(node, sum / weights)
    }
  }
  return latencies
}

function solveGroups (pairs) {
  const links = linksOf(pairs)
  const groups = []
  for (const node of links.keys()) if (!groups.some(group => group.has(node))) groups.push(solveGroup(node, links))
  return groups
}

/** The phones that one group covers, each by its latest opening there. An earlier opening serves until the latest is checked. */
function coverOf (group, hearingsByDevice, deviceIds) {
  return deviceIds.flatMap(deviceId => {
    const openings = (hearingsByDevice[deviceId] ?? []).map(hearing => hearing.opening).reverse()
    const opening = openings.find(each => group.has(nodeOf(deviceId, each)))
    return opening ? [{ deviceId, opening, ms: group.get(nodeOf(deviceId, opening)), isLatest: opening === openings[0] }] : []
  })
}

const countLatest = cover => cover.filter(phone => phone.isLatest).length

/**
 * Each phone's input latency, counted from the lowest. A phone that was not checked takes the median of those that were.
 *
 * @returns {Record<string, { latencyMs: number, checked: boolean, opening: string | null }>} `opening` is the one measured
 */
export function solveLatencies (hearingsByDevice, deviceIds) {
  const [cover = []] = solveGroups(trustedPairs(hearingsByDevice))
    .map(group => coverOf(group, hearingsByDevice, deviceIds))
    .filter(each => each.length > 1)
    .sort((a, b) => b.length - a.length || countLatest(b) - countLatest(a))
  const measured = cover.map(phone => phone.ms)
  const lowestMs = Math.min(...measured)
  const unchecked = { latencyMs: cover.length > 0 ? median(measured) - lowestMs : 0, checked: false, opening: null }

  return Object.fromEntries(deviceIds.map(deviceId => {
    const phone = cover.find(each => each.deviceId === deviceId)
    return [deviceId, phone ? { latencyMs: phone.ms - lowestMs, checked: true, opening: phone.opening } : unchecked]
  }))
}
