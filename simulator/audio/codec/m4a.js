import { PACKET_FRAMES, PRIMING_FRAMES } from '#core/takes/adts.js'
import { SAMPLE_RATE } from '#core/utils'

/** A regular M4A of `frameCount` frames, whose edit list hides the encoder's priming. */
export async function toM4a (packets, { channelCount, frameCount }) {
  const { BufferTarget, EncodedAudioPacketSource, EncodedPacket, Mp4OutputFormat, Output } = await import('mediabunny')
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new BufferTarget() })
  const source = new EncodedAudioPacketSource('aac')
  // AAC-LC at 48 kHz, as MPEG-4 writes it.
  const description = Uint8Array.of(0x11, 0x80 | channelCount << 3)
  const decoderConfig = { codec: 'mp4a.40.2', sampleRate: SAMPLE_RATE, numberOfChannels: channelCount, description }

  output.addAudioTrack(source)
  await output.start()
  for (const [index, packet] of packets.entries()) {
    const frame = index * PACKET_FRAMES - PRIMING_FRAMES
    const frames = Math.min(PACKET_FRAMES, frameCount - frame)
    await source.add(new EncodedPacket(packet, 'key', frame / SAMPLE_RATE, frames / SAMPLE_RATE), { decoderConfig })
  }
  await output.finalize()
  return new Uint8Array(output.target.buffer)
}
