import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { before, describe, test } from 'node:test'
import { PACKET_FRAMES, PRIMING_FRAMES } from '#core/takes/adts.js'
import { SAMPLE_RATE } from '#core/utils'
import { createRandom } from '#simulator/random.js'
import { makeScratchFolder, run } from '../support.js'
import { INCLUDES, NEEDS_COMPILER, SOURCES, compile } from './compile.js'

const scratch = makeScratchFolder()
const program = join(scratch, 'encode')

const bytesOf = samples => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength)
const encodeTrack = (samples, callFrames = [4800]) => run(program, [1, 128000, '', ...callFrames], { input: bytesOf(samples) })
const encodeM4a = (interleaved, path) => run(program, [2, 256000, path, 30000], { input: bytesOf(interleaved) })

function ffmpegDecode (inputArgs, input) {
  const bytes = run('ffmpeg', ['-v', 'error', '-xerror', ...inputArgs, '-f', 'f32le', '-'], { input })
  return new Float32Array(new Uint8Array(bytes).buffer)
}
const decodeAdts = adts => ffmpegDecode(['-f', 'aac', '-i', '-'], adts)

/** A rising tone, which matches itself at one lag only, over noise, which tempts an encoder to substitute its own. */
function makeSound (frames, seed = 1) {
  const random = createRandom(seed)
  return Float32Array.from({ length: frames }, (_, i) => 0.4 * Math.sin(seed * 0.02 * i + 1e-6 * i * i) + random.between(-0.02, 0.02))
}

function signalToNoiseDb (original, decoded) {
  let signal = 0
  let noise = 0
  original.forEach((sample, i) => { signal += sample ** 2; noise += (sample - decoded[i]) ** 2 })
  return 10 * Math.log10(signal / noise)
}

function splitPackets (adts) {
  const packets = []
  for (let at = 0; at < adts.length; at += packets.at(-1).length) {
    assert.equal(adts.readUInt16BE(at), 0xFFF1)
    packets.push(adts.subarray(at, at + (adts.readUIntBE(at + 3, 3) >> 5 & 0x1FFF)))
  }
  return packets
}

describe('the AAC encoder patched into react-native-audio-api', NEEDS_COMPILER, () => {
  const sound = makeSound(3 * SAMPLE_RATE + 123)

  before(() => compile('encode.cpp', program, ['-Wall', '-Wextra', '-Werror']))

  test('a track decodes to what went in, after exactly the priming that the app removes', () => {
    const decoded = decodeAdts(encodeTrack(sound))
    assert.equal(decoded.length, Math.ceil(sound.length / PACKET_FRAMES) * PACKET_FRAMES + PRIMING_FRAMES)
    const matchAt = lag => signalToNoiseDb(sound, decoded.subarray(lag))
    assert.ok(matchAt(PRIMING_FRAMES) > 25, `${matchAt(PRIMING_FRAMES)} dB`)
    for (const lag of [PRIMING_FRAMES - 1, PRIMING_FRAMES + 1]) assert.ok(matchAt(lag) < 15, `${matchAt(lag)} dB at ${lag}`)
  })

  test('a track is 48 kHz mono near 128 kbps', () => {
    const adts = encodeTrack(sound)
    const format = run('ffprobe', ['-v', 'error', '-show_entries', 'stream=profile,sample_rate,channels', '-of', 'csv=p=0', '-f', 'aac', '-'], { input: adts })
    assert.equal(String(format).trim(), 'LC,48000,1')
    const bitRate = adts.length * 8 / (sound.length / SAMPLE_RATE)
    assert.ok(Math.abs(bitRate / 128000 - 1) < 0.1, `${bitRate} bits a second`)
  })

  test('a slice decodes bit for bit like the whole track, after one packet of warm-up', () => {
    const adts = encodeTrack(sound)
    const whole = decodeAdts(adts)
    const packets = splitPackets(adts)
    for (const first of [1, 37, packets.length - 8]) {
      const slice = decodeAdts(Buffer.concat(packets.slice(first - 1, first + 8))).subarray(PACKET_FRAMES)
      assert.deepEqual(slice, whole.subarray(first * PACKET_FRAMES, (first + 8) * PACKET_FRAMES))
    }
  })

  test('the sizes of the calls change nothing', () => {
    assert.deepEqual(encodeTrack(sound, [1, 0, 1023, 1024, 1025, 7, 50000]), encodeTrack(sound))
  })

  test('no samples give no packets, and one sample is not lost', () => {
    assert.equal(encodeTrack(new Float32Array(0)).length, 0)
    assert.equal(splitPackets(encodeTrack(Float32Array.of(0.5))).length, 2)
  })

  test('samples that are not finite become silence, and a huge one does not end the track', () => {
    const withSamples = values => {
      const changed = sound.slice()
      changed.set(values, 5000)
      return encodeTrack(changed)
    }
    assert.deepEqual(withSamples([NaN, Infinity, -Infinity]), withSamples([0, 0, 0]))
    const decoded = decodeAdts(withSamples([3e38, -3e38]))
    assert.ok(signalToNoiseDb(sound.subarray(10000), decoded.subarray(10000 + PRIMING_FRAMES)) > 25)
  })

  test('an M4A is 48 kHz stereo near 256 kbps, of the exact length, each channel in its place from the first frame', () => {
    const channels = [sound, makeSound(sound.length, 2)]
    const path = join(scratch, 'Проба: take #2.m4a')
    assert.equal(encodeM4a(Float32Array.from({ length: 2 * sound.length }, (_, i) => channels[i % 2][i >> 1]), path).length, 0)

    const { streams: [stream], format } = JSON.parse(run('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', path]))
    assert.deepEqual([stream.codec_name, stream.sample_rate, stream.channels, format.tags.major_brand], ['aac', '48000', 2, 'M4A '])
    assert.equal(stream.duration_ts, sound.length)
    assert.ok(Math.abs(stream.bit_rate / 256000 - 1) < 0.1, `${stream.bit_rate} bits a second`)

    const decoded = ffmpegDecode(['-i', path])
    channels.forEach((original, side) => assert.ok(signalToNoiseDb(original, decoded.filter((_, i) => i % 2 === side)) > 25))
  })

  test('a missing folder and a wrong channel count are reported', () => {
    assert.throws(() => encodeM4a(new Float32Array(0), join(scratch, 'absent/mix.m4a')), /encoder failed: No such file/)
    assert.throws(() => run(program, [3, 128000, '', 1]), /one or two channels/)
  })

  test('a full disk is reported', { skip: !existsSync('/dev/full') && 'needs /dev/full' }, () => {
    assert.throws(() => encodeM4a(makeSound(2048), '/dev/full'), /encoder failed: No space left/)
  })

  test('it compiles against the headers of the phones\' FFmpeg', () => {
    const headers = join(SOURCES, 'audioapi/external/include_ffmpeg')
    run('g++', ['-std=c++20', '-fsyntax-only', `-I${headers}`, ...INCLUDES, 'tests/native/audio/encode.cpp'])
  })
})
