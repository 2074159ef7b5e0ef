import { SAMPLE_RATE } from '#core/utils'

// The audio library scales down any block that peaks above 1, so tracks are summed this far below their true level.
export const HEADROOM = 16

/** -1 dBFS, rounded down: neither playback nor an export goes above it. */
export const CEILING = 0.891

/**
 * One member's way into the mix. It is a plain chain because the library's nodes work in place on their input,
 * which spoils any signal that is sent two ways.
 */
export function connectChannel (context, output, { gain, pan }) {
  const fader = context.createGain()
  const panner = context.createStereoPanner()
  fader.gain.value = gain / HEADROOM
  panner.pan.value = pan
  fader.connect(panner)
  panner.connect(output)
  return { input: fader, gain: fader.gain, pan: panner.pan }
}

export function connectSource (context, channel, buffer) {
  const source = context.createBufferSource()
  source.buffer = buffer
  source.connect(channel.input)
  return source
}

/** The library rounds a time down to its frame, so the frame's exact time may land one early. */
export const startAtFrame = (source, frame) => source.start((frame + 0.5) / SAMPLE_RATE)
