import { SAMPLE_RATE } from '#core/utils'
import { QUANTUM_FRAMES, scaleOverloads } from './overload.js'
import { createBufferSource, createGain, createNode, createStereoPanner, createWaveShaper } from './virtual-nodes.js'

/**
 * A live output on room time, with the part of Web Audio that the app uses. Like a driver it works a hardware block
 * ahead. It computes samples only while a tap listens, and then only when something is about to change.
 */
export function createLiveOutput ({ scheduler, hardware: { clock, taps, nextBlockFrame } }) {
  const sources = new Set()
  let renderedFrames = 0
  let clockFrameOfStart = null // null while suspended
  let cancelAlarm = null

  function catchUp () {
    if (clockFrameOfStart === null) return
    const dueFrames = nextBlockFrame() - clockFrameOfStart
    if (taps.isListening() && sources.size > 0) {
      for (let frame = renderedFrames; frame < dueFrames; frame += QUANTUM_FRAMES) {
        const [left, right = left.slice()] = destination.render(frame, Math.min(QUANTUM_FRAMES, dueFrames - frame))
        scaleOverloads([left, right])
        taps.write(clockFrameOfStart + frame, [left, right])
      }
    }
    renderedFrames = dueFrames
  }

  function endSources () {
    for (const source of sources) {
      if (source.endFrame > renderedFrames) continue
      sources.delete(source)
      for (const target of source.outputs) target.inputs.delete(source)
      source.onended?.()
    }
  }

  function setAlarm () {
    cancelAlarm?.()
    if (clockFrameOfStart === null || sources.size === 0) return
    const endFrame = Math.min(...[...sources].map(source => source.endFrame))
    cancelAlarm = scheduler.at(clock.roomMsAt(clockFrameOfStart + endFrame), () => change(endSources))
  }

  function change (alter) {
    catchUp()
    const result = alter()
    setAlarm()
    return result
  }

  const graph = { change, sources, now: () => renderedFrames / SAMPLE_RATE }
  const destination = createNode(graph)
  const stopWatchingTaps = taps.onChanging(catchUp)
  const suspend = () => change(() => { clockFrameOfStart = null })

  return {
    context: {
      destination,
      get currentTime () {
        catchUp()
        return graph.now()
      },
      createGain: () => createGain(graph),
      createStereoPanner: () => createStereoPanner(graph),
      createWaveShaper: () => createWaveShaper(graph),
      createBufferSource: () => createBufferSource(graph),
      createBuffer () {
        const channels = []
        return { channels, copyToChannel (samples, channel) { channels[channel] = samples.slice() } }
      }
    },
    destination,
    resume: () => change(() => { clockFrameOfStart ??= nextBlockFrame() - renderedFrames }),
    suspend,
    close () {
      suspend()
      stopWatchingTaps()
    }
  }
}
