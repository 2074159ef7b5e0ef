// What release 1.0.0 left on real disks opens whole. tests/fixtures/record.js made the fixtures by running it.
import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'
import { mixerActions } from '#core/mixer'
import { getProfile } from '#core/profile'
import { getRoom, roomActions } from '#core/room'
import { getTake, getTakes, openTrack, partsOf } from '#core/takes'
import { readWav } from '#simulator/audio/wav.js'
import { exportTake, gatherBand } from '#simulator/band.js'
import { expectedOf, openFrozenPhones } from './support/frozen-phones.js'

const CASES = ['mixed', 'unsent', 'half-received', 'killed']
const LAUNCH_MS = 3000
const MINUTE_MS = 60000
const MAX_LAG_FRAMES = 5
const MAX_RESIDUE = 0.03
const MAX_BALANCE_DB = 0.2

async function withPhones (name, options, use) {
  const world = await openFrozenPhones(name, options)
  try {
    const result = await use(world)
    assert.deepEqual(world.errors, [])
    return result
  } finally {
    await world.close()
  }
}

async function launch (world, phones = world.phones) {
  for (const phone of phones) phone.launch()
  await world.run(LAUNCH_MS)
}

/** All that a user can get from a phone: the profile, and each take's names, timing and audio. */
async function describePhone (world, phone) {
  async function describeTrack (track) {
    const { timeMap, packetCount, readPackets } = await world.finish(openTrack(phone.device.files, track))
    const audio = createHash('sha256').update(await world.finish(readPackets(0, packetCount))).digest('hex')
    return { timeMap, latencyMs: track.latencyMs, packetCount, audio }
  }
  const takes = []
  for (const take of getTakes(phone.state())) {
    const parts = []
    for (const { displayName, notes, tracks } of partsOf(take)) {
      parts.push({ displayName, notes, tracks: [] })
      for (const track of tracks) parts.at(-1).tracks.push(await describeTrack(track))
    }
    takes.push({ id: take.id, name: take.name, durationMs: take.durationMs, parts })
  }
  const { displayName, deviceId, deviceKey, defaultFormat, keepTrack } = getProfile(phone.state())
  return { profile: { displayName, deviceId, deviceKey, defaultFormat, keepTrack }, takes }
}

/** The gain that makes an excerpt of the release's export into this one, and the share that no gain explains. */
function fitExcerpt (channels, { channel, frame, samples: old }) {
  const dot = (a, b) => a.reduce((sum, value, at) => sum + value * b[at], 0)
  const fits = Array.from({ length: 2 * MAX_LAG_FRAMES + 1 }, (_, step) => {
    const now = channels[channel].subarray(frame + step - MAX_LAG_FRAMES).subarray(0, old.length)
    const gain = dot(now, old) / dot(old, old)
    return { gainDb: 20 * Math.log10(gain), residue: Math.sqrt(1 - gain * dot(now, old) / dot(now, now)) }
  })
  return fits.reduce((best, fit) => fit.residue < best.residue ? fit : best)
}

/** Exports on the host, and checks that the release's own export lies at the same frames. Gives each excerpt's gain. */
async function assertSoundsAsReleased (world, { takeId, excerpts }, strips) {
  const path = await exportTake(world, takeId, 'wav', { strips })
  const { channels } = readWav(world.phones[0].disk.read(path))
  world.phones[0].dispatch(mixerActions.closed())
  return excerpts.map(excerpt => {
    const { gainDb, residue } = fitExcerpt(channels, excerpt)
    assert.ok(residue < MAX_RESIDUE, `channel ${excerpt.channel} at frame ${excerpt.frame} differs by ${residue}`)
    return gainDb
  })
}

/** The band meets again, and the host gets whatever it lacks. */
async function meetAgain (world, { takeId }) {
  const [host, member] = world.phones
  for (const phone of world.phones) {
    if (getRoom(phone.state()).phase === 'inside') phone.dispatch(roomActions.leaveConfirmed())
  }
  await world.run(1000)
  await gatherBand(world)
  await world.runUntil(() => partsOf(getTake(host.state(), takeId)).every(part => !part.isAwaited))
  await world.runUntil(() => !member.disk.paths().some(path => path.endsWith('.aac')))
}

function assertWhole (take, expected) {
  assert.equal(take.name, expected.name)
  const parts = partsOf(take)
  assert.deepEqual(parts.map(part => part.displayName), expected.tracks.map(track => track.memberName))
  for (const [index, { frameCount, interrupted }] of expected.tracks.entries()) {
    const [track] = parts[index].tracks
    const playedFrames = Math.min(frameCount, 48 * (expected.durationMs - track.timeMap[0][1]))
    assert.ok(track.frameCount >= playedFrames, `${track.frameCount} frames of ${playedFrames}`)
    assert.ok(take.durationMs >= Math.min(expected.durationMs, track.timeMap.at(-1)[1] - track.latencyMs) - 1)
    if (!interrupted) assert.deepEqual(parts[index].notes.filter(note => /interrupted/i.test(note)), [])
  }
}

const sidesOf = take => partsOf(take).map(({ deviceId, tracks }, index) => (
  { deviceId, trackId: tracks[0].id, pan: index === 0 ? -1 : 1 }
))

test('a mixed take keeps its name, its members, its timing and its balance', () => withPhones('mixed', {}, async world => {
  const expected = expectedOf('mixed')
  const [host, member] = world.phones
  await launch(world)
  assertWhole(getTake(host.state(), expected.takeId), expected)
  assert.equal(getTake(host.state(), expected.takeId).durationMs, expected.durationMs)
  const gainsDb = await assertSoundsAsReleased(world, expected, [])
  assert.ok(Math.max(...gainsDb) - Math.min(...gainsDb) < MAX_BALANCE_DB, `gains of ${gainsDb} dB`)

  await gatherBand(world)
  await world.run(5000)
  const { takes } = await describePhone(world, member)
  assert.deepEqual(takes.map(take => take.parts.map(part => part.displayName)), [['Bo']], 'the kept copy stays')
}))

for (const name of CASES) {
  test(`${name}: each phone keeps its profile and lists the take`, () => withPhones(name, {}, async world => {
    const { profiles, takeId } = expectedOf(name)
    await launch(world)
    for (const [index, profile] of [profiles.host, profiles.member].entries()) {
      const described = await describePhone(world, world.phones[index])
      assert.deepEqual(described.profile, profile)
      assert.deepEqual(described.takes.map(take => take.id), [takeId])
    }
  }))
}

for (const name of CASES.slice(1)) {
  for (const [when, options] of [['a day later', {}], ['minutes later', { laterMs: 3 * MINUTE_MS }]]) {
    test(`${name}: the member's track joins the take in its place, ${when}`, () => withPhones(name, options, async world => {
      const expected = expectedOf(name)
      await launch(world)
      await meetAgain(world, expected)
      const take = getTake(world.phones[0].state(), expected.takeId)
      assertWhole(take, expected)
      await assertSoundsAsReleased(world, expected, sidesOf(take))
    }))
  }
}

/** Kills the first launch as its `count`th change of storage lands, tearing any that was next. */
async function launchAndKill (world, phone, count) {
  let changes = 0
  const stopCounting = phone.disk.onChange(() => { if (++changes === count) phone.kill() })
  await launch(world, [phone])
  stopCounting()
  return changes
}

for (const name of CASES) {
  test(`${name}: a kill at any write of the first launch spoils nothing`, async () => {
    const expected = expectedOf(name)
    const changeCounts = []
    const undisturbed = await withPhones(name, {}, async world => {
      for (const phone of world.phones) changeCounts.push(await launchAndKill(world, phone, Infinity))
      return [await describePhone(world, world.phones[0]), await describePhone(world, world.phones[1])]
    })
    for (let count = 1; count <= Math.max(...changeCounts); count++) {
      await withPhones(name, {}, async world => {
        for (const phone of world.phones) await launchAndKill(world, phone, count)
        await launch(world)
        for (const phone of world.phones) {
          assert.deepEqual(await describePhone(world, phone), undisturbed[phone.index], `killed at write ${count}`)
        }
        if (name === 'mixed') return
        await meetAgain(world, expected)
        assertWhole(getTake(world.phones[0].state(), expected.takeId), expected)
      })
    }
  })
}
