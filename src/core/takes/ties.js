// The host's clock may break during a take. Members whose own clocks ran on tie its clocks to each other.

export const MAX_TIES = 64
/** A tie gets a little better with every ping. Taking only real gains keeps the record from changing all the time. */
const GAIN = 0.8

/** Keeps the better tie for each pair of clocks. Returns `held` itself if nothing is gained. */
export function mergeTies (held, offered) {
  return offered.reduce((ties, tie) => {
    const known = ties.find(({ from, to }) => from === tie.from && to === tie.to)
    if (!known) return ties.length < MAX_TIES ? [...ties, tie] : ties
    return tie.errorMs < known.errorMs * GAIN ? ties.map(other => other === known ? tie : other) : ties
  }, held)
}

/** The take's start on each of the host's clocks that can be tied to it: `{ atHostMs, errorMs }` by clock id. */
export function startsOf ({ clockId, startAtHostMs, ties }) {
  const starts = new Map([[clockId, { atHostMs: startAtHostMs, errorMs: 0 }]])
  function cross (from, to, offsetMs, tieErrorMs) {
    if (!starts.has(from)) return
    const errorMs = starts.get(from).errorMs + tieErrorMs
    if (errorMs < (starts.get(to)?.errorMs ?? Infinity)) {
      starts.set(to, { atHostMs: starts.get(from).atHostMs + offsetMs, errorMs })
    }
  }
  for (let pass = 0; pass < ties.length; pass++) {
    for (const { from, to, offsetMs, errorMs } of ties) {
      cross(from, to, offsetMs, errorMs)
      cross(to, from, -offsetMs, errorMs)
    }
  }
  return starts
}

/** From the start to the Stop. Null if there is no Stop, or its clock is not tied to the start's. */
export function stopMsOf (take) {
  const start = take.stop && startsOf(take).get(take.stop.clockId)
  return start ? take.stop.atHostMs - start.atHostMs : null
}

/** As `stopMsOf`, but only for a Stop that was timed on the very clock of the start. No other may cut audio. */
export const exactStopMsOf = take => take.stop?.clockId === take.clockId ? stopMsOf(take) : null
