import { SAMPLE_RATE } from '#core/utils'

/** Contexts and the decoder. The library's sources convert no rates, so everything is made at the app's one rate. */
export function createAudio ({ AudioContext, OfflineAudioContext, decodeAudioData }, { session }) {
  // The decoder reads its input on another thread through a bare pointer, so it must be kept from the collector.
  const beingDecoded = new Set()

  async function decode (adts) {
    const { buffer } = adts.byteLength === adts.buffer.byteLength ? adts : new Uint8Array(adts)
    const input = { buffer }
    beingDecoded.add(input)
    try {
      return await decodeAudioData(buffer, SAMPLE_RATE)
    } finally {
      beingDecoded.delete(input)
    }
  }

  return {
    createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    createOfflineContext: (channels, frames) => new OfflineAudioContext({ numberOfChannels: channels, length: frames, sampleRate: SAMPLE_RATE }),
    decode,
    setPlaying: isPlaying => isPlaying ? session.claim('playback') : session.release('playback'),
    onInterruption: session.onInterruption
  }
}
