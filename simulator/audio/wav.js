const INTEGER = 1
const FLOAT = 3
const EXTENSIBLE = 0xfffe
const RATES = [1000, 768000]

const SAMPLE_READERS = {
  [`${INTEGER}/8`]: (view, at) => (view.getUint8(at) - 128) / 128,
  [`${INTEGER}/16`]: (view, at) => view.getInt16(at, true) / 2 ** 15,
  [`${INTEGER}/24`]: (view, at) => (view.getInt8(at + 2) << 16 | view.getUint16(at, true)) / 2 ** 23,
  [`${INTEGER}/32`]: (view, at) => view.getInt32(at, true) / 2 ** 31,
  [`${FLOAT}/32`]: (view, at) => view.getFloat32(at, true),
  [`${FLOAT}/64`]: (view, at) => view.getFloat64(at, true)
}

const tagAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4))

export const isWav = bytes => tagAt(bytes, 0) === 'RIFF' && tagAt(bytes, 8) === 'WAVE'

/** A chunk may claim more than is there, as in a file that was written to a pipe or cut short. */
function findChunk (bytes, tag) {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = Math.min(file.getUint32(at + 4, true), bytes.length - at - 8)
    if (tagAt(bytes, at) === tag) return new DataView(bytes.buffer, bytes.byteOffset + at + 8, size)
    at += 8 + size + size % 2
  }
  return null
}

/** Reads an uncompressed WAV exactly, the same in Node and in a browser. Returns null for a compressed one. */
export function readWav (bytes) {
  const format = findChunk(bytes, 'fmt ')
  const data = findChunk(bytes, 'data')
  if (!data || !(format?.byteLength >= 16)) throw new Error('its WAV header is cut short or damaged')

  const [tag, channelCount, bits] = [0, 2, 14].map(at => format.getUint16(at, true))
  const sampleRate = format.getUint32(4, true)
  if (channelCount === 0 || sampleRate < RATES[0] || sampleRate > RATES[1]) {
    throw new Error(`its header says ${channelCount} channels at ${sampleRate} Hz`)
  }

  const coding = tag === EXTENSIBLE && format.byteLength >= 26 ? format.getUint16(24, true) : tag
  const readSample = SAMPLE_READERS[`${coding}/${bits}`]
  if (!readSample) return null

  const sampleBytes = bits / 8
  const frames = Math.floor(data.byteLength / sampleBytes / channelCount)
  const channels = Array.from({ length: channelCount }, (_, channel) =>
    new Float32Array(frames).map((_, frame) => readSample(data, (frame * channelCount + channel) * sampleBytes)))
  return { channels, sampleRate }
}
