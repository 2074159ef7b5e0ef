/** @typedef {[number, number][]} Spans Stretches of room time, as `[fromMs, toMs]`, in order and apart. */

/** Any lists of stretches as Spans. */
export function union (...lists) {
  const merged = []
  for (const [from, to] of lists.flat().filter(([from, to]) => to > from).sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1)
    if (last && from <= last[1]) last[1] = Math.max(last[1], to)
    else merged.push([from, to])
  }
  return merged
}

export function subtract (spans, ...removed) {
  const holes = union(...removed)
  return spans.flatMap(([from, to]) => {
    const pieces = []
    for (const [holeFrom, holeTo] of holes) {
      if (holeTo <= from || holeFrom >= to) continue
      if (holeFrom > from) pieces.push([from, holeFrom])
      from = holeTo
    }
    return from < to ? [...pieces, [from, to]] : pieces
  })
}

export const intersect = (spans, others) => subtract(spans, subtract(spans, others))

export const overlaps = (spans, fromMs, toMs) => spans.some(([from, to]) => from < toMs && to > fromMs)

export const totalMs = spans => spans.reduce((sum, [from, to]) => sum + to - from, 0)

/** The first time from `fromMs` on at which `lengthMs` have passed clear of every obstacle. */
export function endOfClearRun (obstacles, fromMs, lengthMs) {
  for (const [from, to] of union(obstacles)) if (from < fromMs + lengthMs && to > fromMs) fromMs = to
  return fromMs + lengthMs
}

export const showMs = ms => (ms / 1000).toFixed(2)

export const showSpans = spans => `${spans.map(([from, to]) => `${showMs(from)}-${showMs(to)}`).join(', ')} s`
