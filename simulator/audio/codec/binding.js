import { framesToMs } from '#core/utils'
import { toAdts } from './adts.js'
import { openBlankEncoder } from './blank.js'
import { toM4a } from './m4a.js'
import { openPooledEncoder } from './pool.js'

/** How many times faster than real time a phone is taken to encode one channel. */
const ENCODE_SPEED = 30

/** The stand-in for the `createAacEncoder` that our patch adds to the library. An empty path means ADTS, returned. */
export const defineAacEncoder = ({ process, system, work, codec }) => (channelCount, bitRate, m4aPath) => {
  process.encoderFault?.strike('open')
  // As on a phone, the file is there from the start, and is no M4A until it is closed.
  if (m4aPath) process.writeFile(m4aPath, new Uint8Array(0))
  const encoder = (codec === 'blank' && !m4aPath ? openBlankEncoder : openPooledEncoder)(channelCount, bitRate)
  const forgetShutDown = system.onShutDown(() => encoder.close().catch(() => {}))
  const kept = []
  let frameCount = 0
  let isBusy = false
  let isClosed = false

  function pass (packets) {
    if (m4aPath) kept.push(...packets)
    return toAdts(m4aPath ? [] : packets, channelCount).buffer
  }

  async function call (start, ms) {
    if (isClosed) throw new Error('The encoder is closed')
    if (isBusy) throw new Error("Two calls to the encoder are in flight, which a phone's thread pool would reorder")
    isBusy = true
    try {
      return await work(start(), ms)
    } finally {
      isBusy = false
    }
  }

  async function encode (buffer) {
    if (!(buffer instanceof ArrayBuffer)) throw new TypeError('The encoder takes an ArrayBuffer')
    const planar = new Float32Array(buffer)
    return call(async () => {
      process.encoderFault?.strike('encode')
      frameCount += planar.length / channelCount
      return encoder.encode(planar).then(pass)
    }, framesToMs(planar.length) / ENCODE_SPEED)
  }

  async function close () {
    const { rest, file } = await call(async () => {
      isClosed = true
      forgetShutDown()
      const rest = pass(await encoder.close())
      return { rest, file: m4aPath && await toM4a(kept, { channelCount, frameCount }) }
    }, 0)
    if (file) process.writeFile(m4aPath, file)
    return rest
  }

  return { encode, close }
}
