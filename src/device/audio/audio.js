import { SAMPLE_RATE, createEmitter } from '#core/utils'

// Android 17 silences an app that plays from the background without a playback service.
const FIRST_SILENCING_API_LEVEL = 37

/** Contexts and the decoder. The library's sources convert no rates, so everything is made at the app's one rate. */
export function createAudio ({ audioApi, Platform }, { app, session }) {
  const { AudioContext, OfflineAudioContext, decodeAudioData } = audioApi
  const outputLosses = createEmitter()
  session.onUnplug(outputLosses.emit)
  if (Platform.OS === 'android' && Platform.Version >= FIRST_SILENCING_API_LEVEL) app.onBackground(outputLosses.emit)

  // The library decodes and renders on other threads through bare pointers, so the collector must be kept off.
  const inUse = new Set()

  function keepDuring (work, object) {
    const entry = { object }
    inUse.add(entry)
    return work.finally(() => inUse.delete(entry))
  }

  function decode (adts) {
    const { buffer } = adts.byteLength === adts.buffer.byteLength ? adts : new Uint8Array(adts)
    return keepDuring(decodeAudioData(buffer, SAMPLE_RATE), buffer)
  }

  function createOfflineContext (channels, frames) {
    const context = new OfflineAudioContext({ numberOfChannels: channels, length: frames, sampleRate: SAMPLE_RATE })
    const startRendering = context.startRendering.bind(context)
    context.startRendering = () => keepDuring(startRendering(), context)
    return context
  }

  return {
    createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    createOfflineContext,
    decode,
    setPlaying: isPlaying => isPlaying ? session.claim('playback') : session.release('playback'),
    onInterruption: session.onInterruption,
    /** Playback would now go on through the loudspeaker in place of headphones, or unheard. */
    onOutputLost: outputLosses.on
  }
}
