import FFT from 'fft.js'
import { createRandom } from '#simulator/random.js'

const LOOP_FRAMES = 2 ** 16
const SAMPLE_RATE = 48000
// A track may wander a few frames within one loop. Above 1.5 kHz that would read as a loss of level.
const TOP_BIN = LOOP_FRAMES * 1500 / SAMPLE_RATE

/** A loop of dull noise that no other seed's resembles, so it can be found again in a mix. */
export function makePart (seed) {
  const random = createRandom(`part ${seed}`)
  let level = 0
  return new Float32Array(LOOP_FRAMES).map(() => (level = 0.9 * level + 0.02 * random.normal()))
}

/** As mono, 32-bit float. */
export function partAsWav (samples) {
  const header = Buffer.alloc(44)
  header.write('RIFF....WAVEfmt ')
  header.write('data', 36)
  for (const [at, value] of [[4, 36 + samples.byteLength], [16, 16], [24, SAMPLE_RATE], [28, SAMPLE_RATE * 4], [40, samples.byteLength]]) header.writeUInt32LE(value, at)
  for (const [at, value] of [[20, 3], [22, 1], [32, 4], [34, 32]]) header.writeUInt16LE(value, at)
  return Buffer.concat([header, Buffer.from(samples.buffer)])
}

/** Where in its loop a part is at the start of `mix`, and how loud, by circular correlation. */
function findPart (part, mix) {
  const fft = new FFT(LOOP_FRAMES)
  const [a, b, product, correlation] = Array.from({ length: 4 }, () => fft.createComplexArray())
  fft.transform(a, fft.toComplexArray(part))
  fft.transform(b, fft.toComplexArray(mix.subarray(0, LOOP_FRAMES)))
  let energy = 0
  for (let at = 0; at < 2 * TOP_BIN; at += 2) {
    energy += (a[at] ** 2 + a[at + 1] ** 2) / LOOP_FRAMES
    product[at] = a[at] * b[at] + a[at + 1] * b[at + 1]
    product[at + 1] = a[at + 1] * b[at] - a[at] * b[at + 1]
  }
  fft.inverseTransform(correlation, product)
  const scores = fft.fromComplexArray(correlation)
  const best = scores.reduce((most, score) => Math.max(most, score))
  return { offsetFrames: scores.indexOf(best), gain: best / energy }
}

/** Each part is measured a second time with the others taken out, since by chance they resemble it by a few percent. */
export function findParts (parts, mix) {
  const rough = parts.map(part => findPart(part, mix))
  return parts.map((part, index) => {
    const rest = mix.slice(0, LOOP_FRAMES)
    rough.forEach(({ offsetFrames, gain }, other) => {
      if (other !== index) rest.forEach((_, frame) => { rest[frame] -= gain * parts[other][(frame + offsetFrames) % LOOP_FRAMES] })
    })
    return findPart(part, rest)
  })
}

/** From one place in the loop to another, the short way round. */
export const framesApart = (to, from) => (to - from + 1.5 * LOOP_FRAMES) % LOOP_FRAMES - LOOP_FRAMES / 2
