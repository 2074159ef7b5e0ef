// A peak may be an echo or another player's. The right ones agree: one latency for each track explains them all.

const STEP_MS = 0.5
/** Two latencies differ by at most this many steps. */
const MOST_STEPS = 160
const REFINEMENTS = 3
// Even the clearest peak is sometimes the wrong one.
const TRUST = 0.85
// Against a lag that fits: how much a pair of tracks counts with none that does, and with one that fits each way.
const UNEXPLAINED = 0.12
const BOTH_WAYS = 5
// Players stand up to a metre from their phones, so the two ways are not quite as long.
const BOTH_WAYS_SD_MS = 1.3
// Over both ways. Two players who share no sound still hit the same note together now and then.
const SURE_MOMENTS = 22

/** From 0 to 1. Phones lie up to 4 m apart, and seldom 8. A player may stand nearer to the other phone. */
const flightFit = ms => Math.max(0, Math.min(1, (ms + 3) / 3, (24 - ms) / 12))

/** Each choice of at most one arrival each way between two tracks, and how well it fits a difference of latency. */
function readingsOf (there, back) {
  const missOf = arrivals => 1 - TRUST * arrivals.reduce((sum, { chance }) => sum + chance, 0)
  const [missThere, missBack] = [missOf(there), missOf(back)]
  const bothWays = (a, b) => {
    const weight = BOTH_WAYS * TRUST * a.chance * TRUST * b.chance * flightFit((a.ms + b.ms) / 2)
    const midpointMs = (a.ms - b.ms) / 2
    return { lags: [a, b], fit: ms => weight * Math.exp(-(((midpointMs - ms) / BOTH_WAYS_SD_MS) ** 2) / 2) }
  }
  return [
    { lags: [], fit: () => UNEXPLAINED * missThere * missBack },
    ...there.map(a => ({ lags: [a], fit: ms => TRUST * a.chance * missBack * flightFit(a.ms - ms) })),
    ...back.map(b => ({ lags: [b], fit: ms => TRUST * b.chance * missThere * flightFit(b.ms + ms) })),
    ...there.flatMap(a => back.map(b => bothWays(a, b)))
  ]
}

/** The log likelihood of each difference of latency, from `-MOST_STEPS` to `MOST_STEPS`. */
const likelihoodsOf = readings => Float64Array.from({ length: 2 * MOST_STEPS + 1 }, (_, index) =>
  Math.log(readings.reduce((sum, { fit }) => sum + fit((index - MOST_STEPS) * STEP_MS), 0)))

/** The likeliest latency of a track, in steps, given those of the others that are placed. */
function placeTrack (track, steps, likelihoods) {
  const sums = new Float64Array(2 * MOST_STEPS + 1)
  steps.forEach((otherSteps, other) => {
    if (other === track) return
    const pair = likelihoods[other][track]
    for (let at = 0; at < sums.length; at++) sums[at] += pair[at - otherSteps] ?? -Infinity
  })
  const likelihood = Math.max.apply(null, sums)
  return { track, likelihood, steps: sums.indexOf(likelihood) - MOST_STEPS }
}

/** Places the tracks one by one, the surest next, and then lets each move once the others are down. */
async function placeFrom (first, likelihoods, rest) {
  const tracks = [...likelihoods.keys()]
  const steps = []
  steps[first] = 0
  for (let placed = 1; placed < tracks.length; placed++) {
    await rest()
    const [surest] = tracks.filter(track => !(track in steps))
      .map(track => placeTrack(track, steps, likelihoods))
      .sort((a, b) => b.likelihood - a.likelihood)
    steps[surest.track] = surest.steps
  }
  for (let round = 0; round < REFINEMENTS; round++) {
    await rest()
    for (const track of tracks) steps[track] = placeTrack(track, steps, likelihoods).steps
  }
  return { steps, likelihood: tracks.reduce((sum, track) => sum + placeTrack(track, steps, likelihoods).likelihood, 0) }
}

/**
 * Keeps at most one arrival from each track in each other: those that best agree with the rest.
 * @template {import('./arrivals.js').Arrival} A
 * @param {A[][][]} arrivals by the player's track and then by the listening track
 * @returns {Promise<A[]>}
 */
export async function keepAgreeing (arrivals, rest) {
  // A phone that is fed by cable, or lies in another room, has only chance peaks.
  const momentsOf = (from, to) => arrivals[from][to][0]?.moments ?? 0
  const sharesSound = arrivals.map((row, track) =>
    row.some((_, other) => momentsOf(track, other) + momentsOf(other, track) >= SURE_MOMENTS))
  const pairs = []
  const likelihoods = arrivals.map(() => [])
  for (let to = 0; to < arrivals.length; to++) {
    for (let from = 0; from < to; from++) {
      await rest()
      const areHeard = sharesSound[from] && sharesSound[to]
      const readings = areHeard ? readingsOf(arrivals[from][to], arrivals[to][from]) : readingsOf([], [])
      pairs.push({ from, to, readings })
      likelihoods[from][to] = likelihoodsOf(readings)
      likelihoods[to][from] = likelihoods[from][to].slice().reverse()
    }
  }

  const placings = []
  for (const first of arrivals.keys()) placings.push(await placeFrom(first, likelihoods, rest))
  const [{ steps }] = placings.sort((a, b) => b.likelihood - a.likelihood)
  return pairs.flatMap(({ from, to, readings }) => {
    const ms = (steps[to] - steps[from]) * STEP_MS
    return readings.sort((a, b) => b.fit(ms) - a.fit(ms))[0].lags
  })
}
