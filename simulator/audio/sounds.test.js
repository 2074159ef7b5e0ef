import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'
import { levelDb, makeTone, worstDifference } from '../../tests/support/audio-rig.js'
import { BAND_PARTS, decodeSound, synthesiseBand } from './index.js'

const fromFfmpeg = (hz, sampleRate, ...format) => execFileSync('ffmpeg',
  ['-v', 'error', '-f', 'lavfi', '-i', `aevalsrc=0.5*sin(2*PI*${hz}*t):s=${sampleRate}:d=0.5`, ...format, '-'], { maxBuffer: 2 ** 24 })
const middle = samples => samples.subarray(2000, 22000)

test('WAVs of every common kind, and FLAC, load as 48 kHz mono with no delay', async () => {
  const tone = middle(makeTone(3000, 0.5))
  for (const [sampleRate, within, ...format] of [
    [48000, 0.01, '-c:a', 'pcm_u8', '-f', 'wav'],
    [44100, 0.0005, '-c:a', 'pcm_s16le', '-af', 'pan=stereo|c0=c0|c1=c0', '-f', 'wav'],
    [96000, 0.0005, '-c:a', 'pcm_s24le', '-f', 'wav'],
    [8000, 0.0005, '-c:a', 'pcm_s32le', '-f', 'wav'],
    [48000, 1e-6, '-c:a', 'pcm_f32le', '-f', 'wav'],
    [22050, 0.0005, '-c:a', 'pcm_f64le', '-f', 'wav'],
    [48000, 0.0005, '-f', 'flac']
  ]) {
    const samples = await decodeSound(fromFfmpeg(3000, sampleRate, ...format), 'tone')
    assert.equal(samples.length, 24000, format.join(' '))
    assert.ok(worstDifference(middle(samples), frame => tone[frame]) < within, format.join(' '))
  }
})

test('sound above 24 kHz is filtered out, not folded down', async () => {
  assert.ok(levelDb(middle(await decodeSound(fromFfmpeg(30000, 96000, '-f', 'wav'), 'tone'))) < -70)
})

test('a file that cannot be used is named, with the reason', async () => {
  const wav = fromFfmpeg(440, 48000, '-f', 'wav')
  for (const [bytes, reason] of [
    [new Uint8Array(0), /it is empty/],
    [new TextEncoder().encode('chords and lyrics'), /not audio of a known kind/],
    [wav.subarray(0, 30), /cut short or damaged/],
    [wav.subarray(0, wav.indexOf('data') + 8), /no samples/],
    [Uint8Array.from(wav).fill(0, 22, 24), /0 channels/]
  ]) {
    await assert.rejects(decodeSound(bytes, 'song.wav'), error => error.message.startsWith('Cannot read song.wav: ') && reason.test(error.message))
  }
})

test('the built-in band has eight audible parts, which neither clip nor click where they loop', () => {
  const heard = synthesiseBand({ seed: 3, phones: BAND_PARTS.map((_, index) => ({ at: [2 * index, 0] })) })
  assert.equal(heard.length, 8)
  for (const samples of heard) {
    assert.equal(samples.length, heard[0].length)
    assert.ok(levelDb(samples) > -36 && worstDifference(samples, () => 0) < 0.71)
    assert.ok(Math.abs(samples[0] - samples.at(-1)) < 0.02)
  }
  assert.throws(() => synthesiseBand({ seed: 3, phones: new Array(9).fill({}) }), /8 parts/)
})

test('a seed fixes the song, and a phone hears another player later and fainter with distance', () => {
  const bassPhoneAt = metres => synthesiseBand({ seed: 1, phones: [{ at: [0, 0] }, { at: [metres, 0] }] })[1]
  const [drums] = synthesiseBand({ seed: 1, phones: [{}] })
  const [near, bassAlone] = [bassPhoneAt(3.43), bassPhoneAt(1e6)]
  assert.ok(worstDifference(near.subarray(480), frame => bassAlone[frame + 480] + drums[frame] * 0.25 / 3.43) < 1e-5)
  assert.notEqual(levelDb(synthesiseBand({ seed: 2, phones: [{}] })[0]), levelDb(drums))
})
