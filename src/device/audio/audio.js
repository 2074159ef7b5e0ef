import { SAMPLE_RATE } from '#core/utils'

/** Contexts and the decoder. The library's sources convert no rates, so everything is made at the app's one rate. */
export function createAudio ({ AudioContext, OfflineAudioContext, decodeAudioData }, { session }) {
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
    onInterruption: session.onInterruption
  }
}
