/** FNV-1a, so that any number or label makes a 32-bit seed. */
function hashText (text) {
  let hash = 0x811c9dc5
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193)
  return hash
}

/** A seeded stream of random numbers (SplitMix32). */
export function createRandom (seed) {
  let state = hashText(String(seed))

  /** In [0, 1). */
  function next () {
    state = (state + 0x9e3779b9) | 0
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad)
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97)
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32
  }

  return {
    next,
    between: (low, high) => low + (high - low) * next(),
    exponential: mean => -mean * Math.log(1 - next()),
    normal: () => Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
    /** A stream that depends only on the seed and the label, so draws in one part never shift another's. */
    fork: label => createRandom(`${seed}/${label}`)
  }
}
