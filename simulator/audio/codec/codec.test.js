import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join as joinPath } from 'node:path'
import { test } from 'node:test'
import { findPackets } from '#core/takes/adts.js'
import { toByteString } from '#core/utils'
import { createRig, join, levelDb, makeTone } from '../../../tests/support/audio-rig.js'
import { createRandom } from '../../random.js'
import { synthesiseBand } from '../index.js'

// Drums and a microphone's hiss, which is where noise substitution would be used.
const random = createRandom(1)
const music = synthesiseBand({ seed: 1, phones: [{}, {}] })[0].subarray(0, 3 * 48000 + 100).map(sample => sample + 0.001 * random.normal())
const edgesOf = adts => findPackets(toByteString(adts))
const errorDb = (decoded, original) => levelDb(original.map((sample, frame) => sample - decoded[frame])) - levelDb(original)

async function encode (samples, { pieceFrames = 48000, codec } = {}) {
  const rig = createRig({ codec })
  const track = rig.phones[0].encoder.openTrack()
  const calls = []
  for (let at = 0; at < samples.length; at += pieceFrames) calls.push(track.encode(samples.subarray(at, at + pieceFrames)))
  const pieces = await rig.finish(Promise.all([...calls, track.close()]))
  const decode = async adts => (await rig.finish(rig.phones[0].audio.decode(adts))).getChannelData(0)
  return { pieces, adts: join(pieces), decode }
}

test('a track is real AAC near 128 kbps, 1024 frames to a packet, after 1024 frames of priming', async () => {
  const { adts, decode } = await encode(music)
  const packetCount = Math.ceil(music.length / 1024) + 1
  assert.equal(edgesOf(adts).length - 1, packetCount)
  assert.ok(Math.abs(adts.length * 8 / 3 - 128000) < 12000, `${adts.length} bytes`)

  const decoded = await decode(adts)
  assert.equal(decoded.length, packetCount * 1024)
  assert.ok(errorDb(decoded.subarray(1024), music) < -15)
  assert.ok(errorDb(decoded.subarray(1024), music) < errorDb(decoded.subarray(1025), music) - 2)
})

test('packets come back promptly, and the same however the samples are cut up', async () => {
  const [whole, cut] = await Promise.all([encode(music), encode(music, { pieceFrames: 1777 })])
  assert.equal(edgesOf(whole.pieces[0]).length - 1, Math.floor(48000 / 1024) - 1)
  assert.deepEqual(cut.adts, whole.adts)
})

test('a slice decodes exactly as the whole does, after one warm-up packet', async () => {
  const { adts, decode } = await encode(music)
  const edges = edgesOf(adts)
  const whole = await decode(adts)
  for (let first = 1; first < 130; first += 7) {
    const slice = await decode(adts.subarray(edges[first], edges[first + 8]))
    assert.ok(slice.subarray(1024).every((sample, frame) => sample === whole[(first + 1) * 1024 + frame]), `from packet ${first}`)
  }
})

test('the decoder refuses garbage, and fewer than four packets', async () => {
  const { adts, decode } = await encode(makeTone(440, 0.2))
  await assert.rejects(decode(new Uint8Array(4000).fill(7)), /Failed to decode/)
  await assert.rejects(decode(adts.subarray(0, edgesOf(adts)[3])), /Failed to decode/)
  assert.equal((await decode(adts.subarray(0, edgesOf(adts)[4]))).length, 4096)
})

test('samples that are not numbers become silence, and no samples make no packets', async () => {
  const { adts, decode } = await encode(new Float32Array(8000).fill(NaN))
  assert.ok((await decode(adts)).every(sample => sample === 0))
  assert.equal((await encode(new Float32Array(0))).adts.length, 0)
})

test('the blank codec gives silence in as many packets, as soon, and of about the same size', async () => {
  const [real, blank] = await Promise.all([encode(music), encode(music, { codec: 'blank' })])
  const counts = ({ pieces }) => pieces.map(piece => edgesOf(piece).length)
  assert.deepEqual(counts(blank), counts(real))
  assert.ok(Math.abs(blank.adts.length / real.adts.length - 1) < 0.08)
  const decoded = await blank.decode(blank.adts)
  assert.ok(decoded.length > music.length && decoded.every(sample => sample === 0))
})

test('FFmpeg reads an M4A as 48 kHz stereo, with no delay and as long as its samples', async t => {
  const folder = mkdtempSync(joinPath(tmpdir(), 'm4a-'))
  t.after(() => rmSync(folder, { recursive: true }))
  const rig = createRig()
  const [{ encoder, written }] = rig.phones
  const tone = makeTone(700, music.length / 48000)
  const m4a = encoder.openM4a('mix.m4a')
  await rig.finish(Promise.all([m4a.encode(music, tone), m4a.close()]))

  const path = joinPath(folder, 'mix.m4a')
  writeFileSync(path, written.get('/mix.m4a'))
  const { streams: [stream], format } = JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', path]))
  assert.deepEqual([stream.codec_name, stream.sample_rate, stream.channels], ['aac', '48000', 2])
  assert.ok(Math.abs(format.duration - music.length / 48000) < 0.002, format.duration)
  assert.ok(Math.abs(stream.bit_rate - 256000) < 26000, stream.bit_rate)

  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', path, '-f', 'f32le', '-'], { maxBuffer: 2 ** 24 })
  const interleaved = new Float32Array(new Uint8Array(bytes).buffer)
  assert.ok(errorDb(interleaved.filter((_, at) => at % 2 === 0), music) < -15)
  assert.ok(errorDb(interleaved.filter((_, at) => at % 2 === 1), tone) < -30)
})
