function modelled ({ baseMs, jitterMs, spikeRate, spikeMs }, random) {
  return () => baseMs + random.exponential(jitterMs) + (random.next() < spikeRate ? random.between(0, spikeMs) : 0)
}

function replayed (trace, column, firstLine) {
  let line = firstLine
  return () => trace[line++ % trace.length][column]
}

/** One link's one-way delays, as `[up, down]`: each a function that gives the next packet's delay in ms. */
export function createDelays (wifi, random) {
  if (!wifi.trace) return [modelled(wifi, random.fork('up')), modelled(wifi, random.fork('down'))]
  const firstLine = Math.floor(random.next() * wifi.trace.length)
  return [0, 1].map(column => replayed(wifi.trace, column, firstLine))
}

/** Carries things one way, in order. Whatever is on its way when `isAlive()` turns false is lost without a word. */
export function createLane (scheduler, nextDelayMs, isAlive) {
  let lastArrivalMs = 0
  return (arrive, leavesAtMs = scheduler.nowMs()) => {
    if (!isAlive()) return
    lastArrivalMs = Math.max(lastArrivalMs, leavesAtMs + nextDelayMs())
    scheduler.at(lastArrivalMs, () => { if (isAlive()) arrive() })
  }
}
