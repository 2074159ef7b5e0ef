import { SAMPLE_RATE } from '#core/utils'
import { createResampler } from './resampler.js'

const USUAL_RATES = [8000, 11025, 16000, 22050, 24000, 32000, 44100, SAMPLE_RATE, 88200, 96000, 176400, 192000]
const SPAN_MS = 1000
const LISTEN_MS = 2500
/** A crystal is never this far off, and the clock fit takes care of anything nearer. */
const NEAR = 0.015

const isNear = (rate, other) => Math.abs(rate / other - 1) < NEAR

/**
 * The rate that these buffers came at, or null if it was not steady. Lost blocks slow some spans and not others,
 * while a wrong rate slows them all alike.
 * @param {{ frames: number, atMs: number }[]} stamps the frames counted so far, at each buffer
 */
function findRate (stamps) {
  const rates = []
  for (const from of stamps) {
    const to = stamps.find(({ atMs }) => atMs >= from.atMs + SPAN_MS)
    if (to) rates.push(1000 * (to.frames - from.frames) / (to.atMs - from.atMs))
  }
  rates.sort((one, other) => one - other)
  const median = rates[rates.length >> 1]
  const rate = USUAL_RATES.find(usual => isNear(median, usual)) ?? Math.round(median)

  // Even steady losses leave most single buffers at their true pace.
  const paces = stamps.slice(1).map(({ frames, atMs }, index) => {
    return 1000 * (frames - stamps[index].frames) / (atMs - stamps[index].atMs)
  })
  const count = (values, wanted) => values.filter(value => isNear(value, wanted)).length
  const isSteady = count(rates, rate) > 0.8 * rates.length && count(paces, rate) >= count(paces, SAMPLE_RATE)
  return isSteady ? rate : null
}

/**
 * The device's microphone, at a true 48 kHz. The audio library converts from the rate that the system declares, but
 * a driver or a USB microphone can declare one rate and run at another, which would record at the wrong pitch.
 * This times each opening's first seconds. If they are far off, it starts a new opening and converts from then on.
 */
export function withTrueRate (microphone) {
  const routeRates = new Map()

  function open (handlers) {
    let stream = null

    function startStream () {
      const { route } = microphone.describe()
      const rate = routeRates.get(route) ?? SAMPLE_RATE
      return { route, rate, resampler: rate === SAMPLE_RATE ? null : createResampler(rate), frames: 0, stamps: [] }
    }

    function onRouteChange () {
      stream = null
      handlers.onRouteChange()
    }

    function measure (frames, atMs) {
      stream.frames += frames
      stream.stamps.push({ frames: stream.frames, atMs })
      if (atMs - stream.stamps[0].atMs < LISTEN_MS) return
      const rate = findRate(stream.stamps)
      stream.stamps = rate === null ? [] : null
      if (rate === null || isNear(rate, stream.rate)) return
      routeRates.set(stream.route, rate)
      onRouteChange()
    }

    function onBuffer (samples, capturedAtMs) {
      stream ??= startStream()
      const { resampler, stamps } = stream
      if (resampler) handlers.onBuffer(resampler.convert(samples), capturedAtMs - resampler.heldMs())
      else handlers.onBuffer(samples, capturedAtMs)
      if (stamps) measure(samples.length, capturedAtMs)
    }

    return microphone.open({ ...handlers, onBuffer, onRouteChange })
  }

  /** A converted input is another route, since nothing that was measured at the wrong rate holds for it. */
  function describe () {
    const described = microphone.describe()
    const rate = routeRates.get(described.route) ?? SAMPLE_RATE
    return rate === SAMPLE_RATE ? described : { ...described, route: `${described.route} at ${rate} Hz` }
  }

  return { open, close: () => microphone.close(), describe }
}
