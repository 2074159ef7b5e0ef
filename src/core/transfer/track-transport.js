/**
 * A TrackTransport over any two functions: the phone-to-phone link's requests, or in tests a receiver's own methods.
 * @returns {import('./send-file.js').TrackTransport}
 */
export function createTrackTransport ({ nextChunk, accept }) {
  const acks = new Map()
  return {
    resume: nextChunk,
    send (chunk) {
      const ack = accept(chunk)
      // Once one chunk fails, nobody waits for those behind it.
      ack.catch(() => {})
      acks.set(chunk.index, ack)
    },
    ack: index => acks.get(index)
  }
}
