import { GLIDE_MS, createGlide } from './glide.js'
import { HEADROOM, connectChannel } from './graph.js'

/**
 * The live graph for one spell of playing. It is built afresh each time because the library does not run the
 * automation of an idle node, and would lose changes made during a pause.
 */
export function createDesk ({ context, clock, output }) {
  const bus = context.createGain()
  const channels = new Map()
  let isClosed = false
  const glide = (param, value) => createGlide({ context, clock, param, value, isOver: () => isClosed })
  bus.connect(output)

  function addChannel (strip) {
    const channel = connectChannel(context, bus, strip)
    const gainTo = glide(channel.gain, strip.gain / HEADROOM)
    const panTo = glide(channel.pan, strip.pan)
    channels.set(strip.deviceId, { ...channel, gainTo, panTo })
  }

  return {
    channel: deviceId => channels.get(deviceId),

    setMix (mix) {
      for (const strip of mix) {
        if (!channels.has(strip.deviceId)) addChannel(strip)
        channels.get(strip.deviceId).gainTo(strip.gain / HEADROOM)
        channels.get(strip.deviceId).panTo(strip.pan)
      }
    },

    /** Fades out, and returns the context time from which all is silent. */
    close () {
      glide(bus.gain, 1)(0)
      isClosed = true
      return context.currentTime + GLIDE_MS / 1000
    }
  }
}
