import { createEmitter, msToFrames } from '#core/utils'
import { createTaps } from '../output/taps.js'
import { dbToGain } from './acoustics.js'
import { createAudioClock } from './audio-clock.js'
import { openInputStream } from './input-stream.js'
import { createNoise } from './noise.js'
import { addResampled } from './resample.js'

const BLOCK_FRAMES = { ios: 1024, android: 192 }
const LATENCY_WANDER_MS = 0.25

function clip (samples) {
  for (let frame = 0; frame < samples.length; frame++) {
    if (Math.abs(samples[frame]) > 1) samples[frame] = Math.sign(samples[frame])
  }
}

/** One phone's microphone and speaker, and what its system does to them. It outlives the app's launches. */
export function createHardware ({ scheduler, scenario, index, air, random }) {
  const { os, micLatencyMs, speakerLatencyMs, speakerDb } = scenario.phones[index]
  const clock = createAudioClock(scenario.phones[index])
  const blockFrames = BLOCK_FRAMES[os]
  const noise = createNoise(scenario.noiseDb, random.fork('noise'))
  const calls = createEmitter()
  const headsets = createEmitter()
  const streams = new Set()
  const openings = []
  let { hears } = scenario.phones[index]
  let callCount = 0
  let isLocked = false
  let hasHeadset = false

  /** The audio clock's frame at which the next block starts: the output is rendered that far ahead. */
  const nextBlockFrame = () => Math.ceil(clock.frameAt(scheduler.nowMs()) / blockFrames) * blockFrames
  const taps = createTaps({ clock, nextBlockFrame })

  function capture (frames, fromMs, toMs) {
    const samples = noise(frames)
    const inMusic = roomMs => msToFrames(roomMs - scenario.musicFromSeconds * 1000)
    const heardMusic = hears && addResampled(samples, { samples: hears, loops: true, gain: 1 }, inMusic(fromMs), inMusic(toMs))
    const heardSpeakers = air.addHeard(samples, index, fromMs, toMs)
    if (heardMusic || heardSpeakers) clip(samples)
    return samples
  }

  function openInput ({ bufferFrames, isSilenced, onBuffer }) {
    const stream = openInputStream({
      scheduler,
      clock,
      blockFrames,
      bufferFrames,
      random,
      onBuffer,
      drawLatencyMs: () => micLatencyMs + random.between(-LATENCY_WANDER_MS, LATENCY_WANDER_MS),
      capture: (frames, fromMs, toMs) => isSilenced() ? new Float32Array(frames) : capture(frames, fromMs, toMs)
    })
    streams.add(stream)
    openings.push(stream.truth)
    return options => streams.delete(stream) && stream.close(options)
  }

  const restartInput = () => streams.forEach(stream => stream.restart())

  function sound (samples, { delayFrames, gain }) {
    if (speakerDb === null || hasHeadset) return
    const startFrame = nextBlockFrame() + delayFrames
    air.emit({ from: index, samples, gain: gain * dbToGain(speakerDb), clock, startFrame, latencyMs: speakerLatencyMs })
  }

  function call (ms) {
    if (++callCount === 1) calls.emit('began')
    scheduler.after(ms, () => { if (--callCount === 0) calls.emit('ended') })
  }

  /** A call that nobody answers. On Android it takes the audio focus and leaves the microphone. */
  function ring (ms) {
    if (os === 'ios') return call(ms)
    calls.emit('began')
    scheduler.after(ms, () => calls.emit('ended'))
  }

  function connectHeadset () {
    hasHeadset = true
    restartInput()
    headsets.emit()
  }

  return {
    os,
    clock,
    random,
    taps,
    nextBlockFrame,
    openInput,
    restartInput,
    sound,
    call,
    ring,
    connectHeadset,
    onCall: calls.on,
    onHeadset: headsets.on,
    isInCall: () => callCount > 0,
    isLocked: () => isLocked,
    setLocked (locked) { isLocked = locked },
    setHears (samples) { hears = samples },
    dropAudio: ms => streams.forEach(stream => stream.drop(msToFrames(ms))),

    /** For scoring only. The app is never told any of it. */
    truth: {
      /** One `{ frames, latencyMs, roomMsOfFrame }` for each start of the recorder. */
      openings,
      /** When the sound in this delivered frame was at the microphone. */
      roomMsOfFrame: (frame, opening = openings.at(-1)) => opening.roomMsOfFrame(frame),
      inputLatencyMs: () => openings.at(-1).latencyMs,
      tapOutput: taps.open
    }
  }
}
