import FFT from 'fft.js'
import { msToFrames } from '#core/utils'

const DIRECT_PART_FRAMES = msToFrames(5)
/** At this distance the direct sound and the room's answer carry the same energy. */
const CRITICAL_METRES = 1.2

function convolve (a, b) {
  const length = a.length + b.length - 1
  const fft = new FFT(2 ** Math.ceil(Math.log2(length)))
  const [first, second] = [a, b].map(samples => {
    const padded = new Float64Array(fft.size)
    const spectrum = new Float64Array(2 * fft.size)
    padded.set(samples)
    fft.realTransform(spectrum, padded)
    fft.completeSpectrum(spectrum)
    return spectrum
  })
  const product = new Float64Array(2 * fft.size)
  for (let re = 0, im = 1; re < product.length; re += 2, im += 2) {
    product[re] = first[re] * second[re] - first[im] * second[im]
    product[im] = first[re] * second[im] + first[im] * second[re]
  }
  fft.inverseTransform(first, product)
  return new Float32Array(length).map((_, frame) => first[2 * frame])
}

const isSame = (a, b) => a.length === b.length && a.every((sample, frame) => sample === b[frame])

/** Returns the function that gives what the room adds to a sound of unit level at 1 m: null in a room with no echo. */
export function createReverberation (response) {
  const tail = Float32Array.from(response ?? []).fill(0, 0, DIRECT_PART_FRAMES)
  const energy = tail.reduce((sum, sample) => sum + sample * sample, 0)
  if (energy === 0) return () => null

  const scaled = tail.map(sample => sample / (CRITICAL_METRES * Math.sqrt(energy)))
  const answered = [] // A band plays the same few sweeps again and again.
  return dry => {
    let known = answered.find(answer => isSame(answer.dry, dry))
    if (!known) answered.push(known = { dry, wet: convolve(dry, scaled) })
    return known.wet
  }
}
