import { SAMPLE_RATE } from '#core/utils'
import { createLiveOutput } from '../output/live.js'
import { assertSampleRate, createGraph } from './graph.js'

const DRIVER_START_MS = [10, 40]

/** The library's AudioContext. The room hears a buffer wired straight to the destination, such as a sweep. */
export function defineAudioContext ({ scheduler, hardware, process, system }) {
  return function AudioContext ({ sampleRate } = {}) {
    assertSampleRate(sampleRate)
    const output = createLiveOutput({ scheduler, hardware })
    let hasStarted = false
    let isClosed = false

    function start () {
      if (isClosed) return
      hasStarted = true
      system.startOutput(output)
    }

    function onStart (when, samples) {
      if (!hasStarted) start()
      if (!samples || !system.isPlaying(output)) return
      const delayFrames = Math.max(0, Math.floor((when - output.context.currentTime) * SAMPLE_RATE))
      hardware.sound(samples.slice(), { delayFrames, gain: system.speakerGain() })
    }

    function close () {
      if (isClosed) return
      isClosed = true
      system.stopOutput(output)
      output.close()
      forgetShutDown()
    }

    const forgetShutDown = system.onShutDown(close)
    const later = (act, ms = 0) => new Promise(resolve => scheduler.after(ms, () => resolve(process.answer(act()))))

    return Object.defineProperties(
      createGraph({ context: output.context, destination: output.destination, process, onStart }),
      {
        state: { get: () => isClosed ? 'closed' : system.isPlaying(output) ? 'running' : 'suspended' },
        resume: {
          value: () => later(start, system.isPlaying(output) ? 0 : hardware.random.between(...DRIVER_START_MS))
        },
        suspend: { value: () => later(() => system.stopOutput(output)) },
        close: { value: () => later(close) }
      }
    )
  }
}
