import { createEmitter, msToFrames } from '#core/utils'
import { createTaps } from '../output/taps.js'
import { dbToGain } from './acoustics.js'
import { createAudioClock } from './audio-clock.js'
import { openInputStream } from './input-stream.js'
import { createNoise } from './noise.js'
import { addResampled } from './resample.js'

const BLOCK_FRAMES = { ios: 1024, android: 192 }
const LATENCY_WANDER_MS = 0.25
/** By Android's compatibility document: -22 dBFS for 90 dB SPL, against the unprocessed input's -36 for 94. */
const SPEECH_INPUT_GAIN = dbToGain(18)
const HEADSET_VOLUME = 0.4

function amplify (samples, gain) {
  for (let frame = 0; frame < samples.length; frame++) samples[frame] *= gain
}

function clip (samples) {
  for (let frame = 0; frame < samples.length; frame++) {
    if (Math.abs(samples[frame]) > 1) samples[frame] = Math.sign(samples[frame])
  }
}

/** One phone's microphone and speaker, and what its system does to them. It outlives the app's launches. */
export function createHardware ({ scheduler, scenario, index, air, random }) {
  const spec = scenario.phones[index]
  const { os, micLatencyMs, speakerLatencyMs, speakerDb, blockFrames = BLOCK_FRAMES[os] } = spec
  const { mediaVolume = 1, reportedLatencyMs = null, unprocessedInput = true } = spec
  const clock = createAudioClock(spec)
  const threadRandom = random.fork('thread')
  const builtIn = { route: 'built-in', latencyMs: micLatencyMs }
  // Both systems keep a volume for each output.
  const volumes = { speaker: mediaVolume, headset: HEADSET_VOLUME }
  const noise = createNoise(scenario.noiseDb, random.fork('noise'))
  const calls = createEmitter()
  const captures = createEmitter()
  const plugs = createEmitter()
  const streams = new Set()
  const openings = []
  let { hears } = spec
  let microphone = builtIn
  let microphonesPlugged = 0
  let inputStarts = 0
  let callCount = 0
  let isLocked = false
  let hasHeadset = false

  /** The audio clock's frame at which the next block starts: the output is rendered that far ahead. */
  const nextBlockFrame = () => Math.ceil(clock.frameAt(scheduler.nowMs()) / blockFrames) * blockFrames
  const taps = createTaps({ clock, nextBlockFrame })

  function capture (frames, fromMs, toMs) {
    const samples = noise(frames)
    const inMusic = roomMs => msToFrames(roomMs - scenario.musicFromSeconds * 1000)
    const heardMusic =
      hears && addResampled(samples, { samples: hears, loops: true, gain: 1 }, inMusic(fromMs), inMusic(toMs))
    const heardSpeakers = air.addHeard(samples, index, fromMs, toMs)
    const isSpeechInput = os === 'android' && !unprocessedInput
    if (isSpeechInput) amplify(samples, SPEECH_INPUT_GAIN)
    if (heardMusic || heardSpeakers || isSpeechInput) clip(samples)
    captures.emit(samples, fromMs, toMs)
    return samples
  }

  /** The system's report is wrong by the same amount for every microphone, and misses the wander. */
  const startInput = () => ({
    streamId: ++inputStarts,
    route: microphone.route,
    latencyMs: microphone.latencyMs + random.between(-LATENCY_WANDER_MS, LATENCY_WANDER_MS),
    reportedLatencyMs: reportedLatencyMs === null ? null : reportedLatencyMs + microphone.latencyMs - micLatencyMs
  })

  function openInput ({ bufferFrames, isSilenced, onBuffer }) {
    const stream = openInputStream({
      scheduler,
      clock,
      blockFrames,
      bufferFrames,
      random,
      threadRandom,
      startInput,
      onBuffer,
      capture: (frames, fromMs, toMs) => isSilenced() ? new Float32Array(frames) : capture(frames, fromMs, toMs)
    })
    streams.add(stream)
    openings.push(stream.truth)
    return options => streams.delete(stream) && stream.close(options)
  }

  const restartInput = () => streams.forEach(stream => stream.restart())

  function sound (samples, { delayFrames, gain }) {
    const level = gain * volumes.speaker
    if (speakerDb === null || hasHeadset || level === 0) return
    const startFrame = nextBlockFrame() + delayFrames
    air.emit({
      from: index,
      samples,
      gain: level * dbToGain(speakerDb),
      clock,
      startFrame,
      latencyMs: speakerLatencyMs
    })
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

  /** Headphones take the speaker's place, and leave the microphone as it is. */
  function setHeadset (isConnected) {
    if (hasHeadset === isConnected) return
    hasHeadset = isConnected
    restartInput()
    plugs.emit({ kind: 'headset', isConnected })
  }

  /** Plugs in another microphone, which has this latency. `null` goes back to the built-in one. */
  function changeInput (latencyMs) {
    microphone = latencyMs === null ? builtIn : { route: `usb-${++microphonesPlugged}`, latencyMs }
    restartInput()
    plugs.emit({ kind: 'microphone', isConnected: latencyMs !== null })
  }

  const output = () => hasHeadset ? 'headset' : 'speaker'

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
    changeInput,
    connectHeadset: () => setHeadset(true),
    disconnectHeadset: () => setHeadset(false),
    hasHeadset: () => hasHeadset,
    getVolume: () => volumes[output()],
    setVolume (volume) { volumes[output()] = volume },
    onCall: calls.on,
    onPlug: plugs.on,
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
      /** The listener gets `(samples, fromMs, toMs)` before the app does, and may mark the samples. */
      onCapture: captures.on,
      mediaVolume: (of = output()) => volumes[of],
      tapOutput: taps.open
    }
  }
}
