import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'
import { exportActions } from '#core/export'
import { findPackets } from '#core/takes/adts.js'
import { toByteString } from '#core/utils'
import { makeSound, makeTone, worstDifference } from './support/audio-rig.js'
import { openDesk } from './support/desk.js'
import { between, peakOf, toDb, toneLevel } from './support/sound.js'
import { takeReports } from './support/takes.js'

const TONES = [300, 1100, 2300]
const threeTones = seconds => ({ seconds, tracks: TONES.map(hz => ({ samples: makeTone(hz, seconds, 0.2) })) })
const longSilence = () => ({ seconds: 40, codec: 'blank', tracks: [{ samples: new Float32Array(40 * 48000) }] })

function decodeWithFfmpeg (t, bytes, name) {
  const folder = mkdtempSync(join(tmpdir(), 'export-'))
  t.after(() => rmSync(folder, { recursive: true }))
  writeFileSync(join(folder, name), bytes)
  const raw = execFileSync('ffmpeg', ['-v', 'error', '-i', join(folder, name), '-af', 'pan=mono|c0=c0', '-f', 'f32le', '-'], { maxBuffer: 1e8 })
  return new Float32Array(new Uint8Array(raw).buffer)
}

test('gains are within 0.05 dB of the formula, live and in the WAV, and a hard pan leaks nothing', async t => {
  const { exportWav, listen, play, set } = await openDesk(t, threeTones(1))
  const levelsIn = (sound, hz) => [sound.left, sound.right].map(samples => toneLevel(between(samples, 0.3, 0.9), hz))
  const untouched = await exportWav()
  for (const strips of [[[0.01, 0], [0.37, -0.62], [1.5, 0.25]], [[1.49, 0.99], [1, 0.5], [0.5, -0.01]]]) {
    strips.forEach(([volume, pan], index) => set(index, { volume, pan }))
    for (const sound of [await exportWav(), await listen(() => play(1500))]) {
      strips.forEach(([volume, pan], index) => [Math.cos, Math.sin].forEach((law, side) => {
        const recorded = levelsIn(untouched, TONES[index])[side] / Math.SQRT1_2
        assert.ok(Math.abs(toDb(recorded / 0.2)) < 0.2)
        assert.ok(Math.abs(toDb(levelsIn(sound, TONES[index])[side] / (recorded * volume * law((pan + 1) * Math.PI / 4)))) < 0.05)
      }))
    }
  }
  for (const [pan, side] of [[-1, 'right'], [1, 'left']]) {
    TONES.forEach((_, index) => set(index, { volume: 1.5, pan }))
    assert.equal(peakOf((await exportWav())[side]), 0)
  }
})

test('quiet audio is the recording itself to the nearest bit, with no seam between blocks and no delay', async t => {
  const samples = makeSound(32, time => 0.6 * Math.sin(1000 * time + 20 * time * time))
  const { phone, take, exportWav, set } = await openDesk(t, { seconds: 33, tracks: [{ samples }] })
  set(0, { pan: -1 })
  const { left } = await exportWav()
  const recorded = decodeWithFfmpeg(t, phone.disk.read(take.tracks[0].filePath), 'track.aac').subarray(1024)
  assert.equal(left.length, 33 * 48000)
  assert.ok(worstDifference(between(left, 0.01, 31.99), frame => recorded[480 + frame]) < 0.55 / 32768)
  assert.equal(peakOf(between(left, 32, 33)), 0)
})

test('an M4A holds the same mix, under a safe name, and replaces the export before it', async t => {
  const { world, phone, exportAs, set } = await openDesk(t, { name: 'AC/DC: live? #2', ...threeTones(3) })
  set(1, { muted: true })
  await exportAs('wav')
  const { outputPath } = await exportAs('m4a')
  await world.run(1000)
  assert.match(outputPath, /^cache\/exports\/AC.DC[^/:?#]*live[^/:?#]*2\.m4a$/)
  assert.deepEqual(phone.disk.paths('cache/'), [outputPath])
  assert.deepEqual(phone.shared.map(file => file.mimeType), ['audio/wav', 'audio/mp4'])
  const left = decodeWithFfmpeg(t, phone.disk.read(outputPath), 'mix.m4a')
  assert.deepEqual(TONES.map(hz => toneLevel(between(left, 1, 2), hz).toFixed(2)), ['0.14', '0.00', '0.14'])
})

test('silent tracks are not decoded', async t => {
  const { phone, exportAs, set } = await openDesk(t, { ...threeTones(1), codec: 'blank' })
  const decode = t.mock.method(phone.device.audio, 'decode')
  set(0, { muted: true })
  set(1, { volume: 0 })
  await exportAs('wav')
  assert.equal(decode.mock.callCount(), 1)
})

test('a damaged track is named and left out; with nothing else to hear, the export fails', async t => {
  const { world, phone, take, exportAs, set } = await openDesk(t, threeTones(1))
  const { deviceId, filePath, byteLength } = take.tracks[1]
  phone.disk.write(filePath, new Uint8Array(byteLength))
  const job = await exportAs('wav')
  assert.deepEqual([job.state, job.damage], ['ready', { [deviceId]: 'all' }])
  set(1, { solo: true })
  assert.match((await exportAs('wav')).problem, /could not be read/)
  assert.deepEqual(takeReports(world), ['Failed to decode audio data.'])
  assert.deepEqual(phone.disk.paths('cache/'), [])
})

test('a bad patch in a file costs the seconds around it, and what follows stays in place', async t => {
  const { world, phone, take, job, exportWav } = await openDesk(t, { seconds: 8, tracks: [{ samples: makeSound(8, time => 0.2 * Math.sin(900 * time + 50 * time * time)) }] })
  const whole = await exportWav()
  const { deviceId, filePath } = take.tracks[0]
  // From a packet's edge, since the simulator's decoder crashes on half a packet.
  phone.disk.write(filePath, new Uint8Array(2000), findPackets(toByteString(phone.disk.read(filePath)))[160])
  const { left } = await exportWav()
  assert.deepEqual(job().damage, { [deviceId]: 'some' })
  assert.deepEqual(takeReports(world), ['Packets are missing'])
  assert.equal(peakOf(between(left, 3.2, 3.8)), 0)
  for (const span of [[0, 2], [5, 8]]) assert.deepEqual(between(left, ...span), between(whole.left, ...span))
})

test('a track of a few milliseconds is too short to decode, and is no fault', async t => {
  const { exportAs } = await openDesk(t, { seconds: 0.02, tracks: [{ samples: makeTone(300, 0.02) }] })
  const { state, damage } = await exportAs('m4a')
  assert.deepEqual([state, damage], ['ready', {}])
})

test('too little space is refused before any work, with how much is missing', async t => {
  const { phone, exportAs } = await openDesk(t, longSilence())
  const decode = t.mock.method(phone.device.audio, 'decode')
  phone.setFreeBytes(8e6)
  assert.equal((await exportAs('wav')).problem, 'Not enough space. Free 4.7 MB on this phone, or choose M4A.')
  assert.equal(decode.mock.callCount(), 0)
})

const MISHAPS = {
  'a cancel': ({ phone }) => phone.dispatch(exportActions.cancelTapped()),
  'a kill': ({ relaunch }) => relaunch(),
  'a disk that fills': ({ phone }) => phone.setFreeBytes(1000)
}

for (const [mishap, strike] of Object.entries(MISHAPS)) {
  test(`${mishap} leaves the take intact, no file and no share sheet, and the next export works`, async t => {
    const desk = await openDesk(t, longSilence())
    const { world, phone, take, job, exportAs } = desk
    const filesBefore = phone.disk.paths().map(path => [path, phone.disk.size(path)])
    phone.dispatch(exportActions.exportTapped({ takeId: take.id, format: 'wav' }))
    await world.runUntil(() => job().progress > 0.3)
    await strike(desk)
    await world.run(2000)
    assert.equal(job()?.state, mishap === 'a disk that fills' ? 'failed' : undefined)
    assert.deepEqual(phone.disk.paths().map(path => [path, phone.disk.size(path)]), filesBefore)
    assert.deepEqual(phone.shared, [])
    phone.setFreeBytes(1e9)
    assert.equal(phone.disk.size((await exportAs('wav')).outputPath), 44 + 40 * 48000 * 4)
  })
}

test('an export started straight after a cancel is whole', async t => {
  const { world, phone, take, job, exportAs } = await openDesk(t, longSilence())
  phone.dispatch(exportActions.exportTapped({ takeId: take.id, format: 'wav' }))
  await world.runUntil(() => job().progress > 0)
  phone.dispatch(exportActions.cancelTapped())
  const { outputPath } = await exportAs('wav')
  await world.run(1000)
  assert.deepEqual([phone.disk.size(outputPath), phone.shared.length], [44 + 40 * 48000 * 4, 1])
})
