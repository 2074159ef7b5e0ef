import { PACKET_FRAMES } from '#core/takes/adts.js'
import { SAMPLE_RATE } from '#core/utils/frames.js'

const LOUDEST = 4

/** Streams planar samples through FFmpeg's encoder. Both functions return raw packets. */
export function openAacEncoder (ffmpeg, channelCount, bitRate) {
  const encoder = ffmpeg._init_encoder(channelCount, SAMPLE_RATE, bitRate)
  if (encoder === 0) throw new Error('The AAC encoder did not open')
  const interleaved = new Float32Array(PACKET_FRAMES * channelCount)
  let filledFrames = 0
  let sentFrames = 0

  function receive (packets) {
    for (let size; (size = ffmpeg._receive_packet(encoder)) > 0;) {
      const address = ffmpeg._get_encoded_data(encoder)
      packets.push(ffmpeg.HEAPU8.slice(address, address + size))
    }
  }

  function send (packets) {
    const address = ffmpeg._get_encode_input_ptr(encoder, interleaved.byteLength)
    ffmpeg.HEAPU8.set(new Uint8Array(interleaved.buffer), address)
    if (ffmpeg._send_frame(encoder, BigInt(sentFrames)) < 0) throw new Error('The AAC encoder refused a frame')
    sentFrames += PACKET_FRAMES
    filledFrames = 0
    receive(packets)
  }

  function encode (planar) {
    const packets = []
    const frames = planar.length / channelCount
    for (let frame = 0; frame < frames; frame++) {
      for (let channel = 0; channel < channelCount; channel++) {
        const sample = planar[channel * frames + frame]
        interleaved[filledFrames * channelCount + channel] = Number.isFinite(sample)
          ? Math.max(-LOUDEST, Math.min(LOUDEST, sample))
          : 0
      }
      if (++filledFrames === PACKET_FRAMES) send(packets)
    }
    return packets
  }

  function close () {
    const packets = []
    if (filledFrames > 0) {
      interleaved.fill(0, filledFrames * channelCount)
      send(packets)
    }
    if (sentFrames > 0) {
      ffmpeg._flush_encoder_start(encoder)
      receive(packets)
    }
    ffmpeg._close_encoder(encoder)
    return packets
  }

  return { encode, close }
}
