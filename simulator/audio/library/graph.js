import { SAMPLE_RATE } from '#core/utils'
import { createBuffer } from './audio-buffer.js'

function assertTime (seconds) {
  if (!(seconds >= 0 && seconds < Infinity)) {
    throw new RangeError(`A time must be a finite non-negative number: ${seconds}`)
  }
}

/**
 * The library's nodes, over a Web Audio context that does the arithmetic. Only what the app uses is here, in the
 * library's spelling, and sealed: a browser's `onended` or compressor fails here as it would on a phone.
 * @param onStart called as a source starts, with its samples if it is wired straight to the destination
 */
export function createGraph ({ context, destination, process, onStart }) {
  const inners = new WeakMap()

  function wrapNode (inner, members = {}, onConnect) {
    members.connect = target => {
      if (!inners.has(target)) throw new Error('Source and destination are from different contexts')
      inner.connect(inners.get(target))
      onConnect?.(target)
      return target
    }
    inners.set(members, inner)
    return Object.seal(members)
  }

  function wrapParam (inner) {
    const automate = method => (value, time) => {
      assertTime(time)
      inner[method](value, Math.max(time, context.currentTime))
      return param
    }
    const param = Object.seal({
      get value () {
        return inner.value
      },
      set value (value) {
        param.setValueAtTime(value, 0)
      },
      setValueAtTime: automate('setValueAtTime'),
      linearRampToValueAtTime: automate('linearRampToValueAtTime')
    })
    return param
  }

  const wrapWithParam = (inner, name) => wrapNode(inner, { [name]: wrapParam(inner[name]) })

  function createWaveShaper () {
    const inner = context.createWaveShaper()
    let curve = null
    return wrapNode(inner, {
      get curve () {
        return curve
      },
      set curve (values) {
        if (curve) throw new Error('The curve can only be set once')
        inner.curve = curve = values.slice()
      }
    })
  }

  function createBufferSource () {
    const inner = context.createBufferSource()
    // The library cuts a time down to a whole frame, where Web Audio would play between samples.
    const toWholeFrame = seconds => Math.floor(seconds * SAMPLE_RATE) / SAMPLE_RATE
    let buffer = null
    let isDirect = false
    let hasStarted = false
    let onEnded = null

    return wrapNode(
      inner,
      {
        get buffer () {
          return buffer
        },
        set buffer (given) {
          if (buffer) throw new Error('The buffer can only be set once')
          buffer = given
          // At the context's rate whatever the buffer says, since the library converts nothing.
          const copy = context.createBuffer(buffer.numberOfChannels, buffer.length, SAMPLE_RATE)
          for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
            copy.copyToChannel(buffer.getChannelData(channel), channel)
          }
          inner.buffer = copy
        },
        get onEnded () {
          return onEnded
        },
        set onEnded (handle) {
          onEnded = handle
          inner.onended = () => process.deliver(() => onEnded?.({}))
        },
        start (when = 0, ...unmodelled) {
          assertTime(when)
          if (unmodelled.length > 0) throw new Error('The simulator plays whole buffers only')
          if (hasStarted) throw new Error('Cannot call start more than once')
          hasStarted = true
          onStart?.(when, isDirect ? buffer?.getChannelData(0) : null)
          inner.start(toWholeFrame(when))
        },
        stop (when = 0) {
          assertTime(when)
          if (!hasStarted) throw new Error('Cannot call stop without calling start first')
          inner.stop(toWholeFrame(when))
        }
      },
      target => {
        isDirect ||= inners.get(target) === destination
      }
    )
  }

  return {
    sampleRate: SAMPLE_RATE,
    destination: wrapNode(destination),
    get currentTime () {
      return context.currentTime
    },
    createBuffer,
    createBufferSource,
    createWaveShaper,
    createGain: () => wrapWithParam(context.createGain(), 'gain'),
    createStereoPanner: () => wrapWithParam(context.createStereoPanner(), 'pan')
  }
}

export function assertSampleRate (sampleRate) {
  if (sampleRate !== SAMPLE_RATE) {
    throw new Error(`Ask for ${SAMPLE_RATE} Hz: a phone's own rate may be another, and sources convert nothing`)
  }
}
