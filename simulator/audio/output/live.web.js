import { SAMPLE_RATE } from '#core/utils'

const { AudioContext, AudioWorkletNode } = globalThis

// Stands where the library's destination would: it scales a block that peaks above 1, and reports what it plays.
const DESTINATION_SOURCE = `registerProcessor('destination', class extends AudioWorkletProcessor {
  process ([input], [output]) {
    const peak = Math.max(...input.map(samples => Math.max(...samples.map(Math.abs))), 0)
    if (peak === 0) return true
    output.forEach((samples, channel) => samples.set(input[channel].map(sample => sample / Math.max(1, peak))))
    this.port.postMessage({ frame: currentFrame, channels: output })
    return true
  }
})`

let destinationUrl = null

/** A live output that can be heard: the browser's own Web Audio, on the computer's clock. */
export function createLiveOutput ({ hardware: { taps, nextBlockFrame } }) {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE })
  const destination = context.createGain()
  let clockFrameOfStart = null
  let isClosed = false

  function report ({ data: { frame, channels } }) {
    if (!taps.isListening()) return
    // Placed on room time once, so that what follows joins up exactly.
    clockFrameOfStart ??= nextBlockFrame() - frame
    taps.write(clockFrameOfStart + frame, channels)
  }

  // The context's time must not run before its destination is there, or the first sound would be lost.
  context.suspend().catch(() => {})
  destinationUrl ??= URL.createObjectURL(new Blob([DESTINATION_SOURCE], { type: 'text/javascript' }))
  const ready = context.audioWorklet.addModule(destinationUrl).then(() => {
    const end = new AudioWorkletNode(context, 'destination', {
      channelCount: 2,
      channelCountMode: 'explicit',
      outputChannelCount: [2]
    })
    end.port.onmessage = report
    destination.connect(end).connect(context.destination)
  })

  const forgetPlace = () => { clockFrameOfStart = null }
  const stopWatchingTaps = taps.onChanging(forgetPlace)

  // Never awaited: a browser holds `resume` back until the page has been clicked.
  function ask (method) {
    forgetPlace()
    ready.then(() => isClosed || context[method]())
  }

  return {
    context,
    destination,
    resume: () => ask('resume'),
    suspend: () => ask('suspend'),
    close () {
      isClosed = true
      stopWatchingTaps()
      ready.then(() => context.close())
    }
  }
}
