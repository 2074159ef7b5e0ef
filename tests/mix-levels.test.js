// Trims and the overall gain, judged from exports by FFmpeg's ebur128.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getLevels, mixerActions } from '#core/mixer'
import { trackPaths } from '#core/takes'
import { SAMPLE_RATE } from '#core/utils'
import { measureFile } from '#simulator/audio/ebur128.js'
import { dbToGain } from '#simulator/audio/room/acoustics.js'
import { createRandom } from '#simulator/random.js'
import { openDesk } from './support/desk.js'
import { between, peakOf, toDb, toneLevel } from './support/sound.js'

const SECONDS = 6
const PITCHES_HZ = [310, 730, 1270]

function hiss (db, seed) {
  const random = createRandom(seed)
  return Float32Array.from({ length: SECONDS * SAMPLE_RATE }, () => dbToGain(db) * random.normal())
}

/** A note for four seconds, between rests. */
const part = (hz, db) => hiss(-90, hz).map((noise, frame) => {
  const seconds = frame / SAMPLE_RATE
  return noise + (seconds >= 1 && seconds < 5 ? dbToGain(db) * Math.sin(2 * Math.PI * hz * seconds) : 0)
})

const openLevelled = (t, sounds, options) =>
  openDesk(t, { seconds: SECONDS, isLevelled: true, tracks: sounds.map(samples => ({ samples })), ...options })
const openTrio = (t, options) => openLevelled(t, [-57, -35, -12].map((db, seat) => part(PITCHES_HZ[seat], db)), options)
const levelsDbOf = ({ left }) => PITCHES_HZ.map(hz => toDb(toneLevel(between(left, 2, 3), hz)))

function assertNear (values, expected, within) {
  assert.ok(values.every((value, at) => Math.abs(value - expected[at]) <= within), `${values} is not ${expected}`)
}

for (const [name, beforeOpening] of Object.entries({
  'a take': undefined,
  'a take with no loudness files': (phone, { tracks }) => {
    for (const { id } of tracks) phone.disk.remove(trackPaths(id).file('loudness'))
  }
})) {
  test(`${name}, with parts 45 dB apart, comes out at -16 LUFS with everyone equally loud`, async t => {
    const { phone, exportAs, set } = await openTrio(t, { beforeOpening })
    const exportedLufs = async () => measureFile(phone, (await exportAs('wav')).outputPath).lufs
    assertNear([await exportedLufs()], [-16], 1)
    const solos = []
    for (const alone of PITCHES_HZ.keys()) {
      for (const seat of PITCHES_HZ.keys()) set(seat, { solo: seat === alone })
      solos.push(await exportedLufs())
    }
    assertNear(solos, solos.map(() => solos[0]), 1)
  })
}

test('a fader or a mute changes no other strip, and playing has the levels of the export', async t => {
  const { exportWav, set, listen, play } = await openTrio(t)
  const [first, second] = levelsDbOf(await exportWav())
  set(1, { volume: 0.5 })
  set(2, { muted: true })
  for (const sound of [await exportWav(), await listen(() => play(3500))]) {
    const levelsDb = levelsDbOf(sound)
    assertNear(levelsDb.slice(0, 2), [first, second + toDb(0.5)], 0.05)
    assert.ok(levelsDb[2] < -70)
  }
})

test('one switch plays the tracks as captured', async t => {
  const { phone, exportWav } = await openTrio(t)
  phone.dispatch(mixerActions.levellingSwitched(false))
  // A centred track is 3 dB down in each channel.
  assertNear(levelsDbOf(await exportWav()), [-60, -38, -15], 0.3)
})

test('a phone that heard only hiss is not lifted, alone or beside a player', async t => {
  for (const sounds of [[hiss(-65, 1)], [hiss(-65, 1), part(730, -50)]]) {
    const { exportWav, set } = await openLevelled(t, sounds)
    set(0, { solo: true, pan: -1 })
    assert.ok(toDb(peakOf((await exportWav()).left)) < toDb(peakOf(sounds[0])) + 2)
  }
})

test('a quiet player who never rests is not taken for hiss', async t => {
  const wavering = (_, frame) => dbToGain(-55 + 1.1 * Math.sin(frame / 12000)) * Math.sin(2 * Math.PI * 310 * frame / SAMPLE_RATE)
  const { phone, exportAs } = await openLevelled(t, [new Float32Array(SECONDS * SAMPLE_RATE).map(wavering)])
  assertNear([measureFile(phone, (await exportAs('wav')).outputPath).lufs], [-16], 1)
})

test('a track that clipped is marked, and its M4A stays under full scale with every fader at 150%', async t => {
  const clipped = hiss(-3, 2).map((sample, frame) => Math.max(-1, Math.min(1, sample * Math.exp(-(frame % 24000) / 3000))))
  const { phone, take, idOf, set, exportAs } = await openLevelled(t, [clipped, part(730, -30)])
  const { members } = getLevels(phone.state(), take.id)
  assert.deepEqual([0, 1].map(seat => members[idOf(seat)].isClipped), [true, false])
  for (const seat of [0, 1]) set(seat, { volume: 1.5, pan: -1 })
  const { peakDb } = measureFile(phone, (await exportAs('m4a')).outputPath)
  assert.ok(peakDb > -6 && peakDb < 0, `${peakDb} dBFS`)
})
