// Damaged storage, failing reads and bandmates' phones that send nonsense.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { BadMessageError } from '#core/link'
import { getProfile } from '#core/profile'
import { getRecordButton } from '#core/recording'
import { roomActions } from '#core/room'
import { getAllTakes, getTake, openTrack, takeKey, takesActions, trackPaths } from '#core/takes'
import { straightTimeMap } from '#core/time-map'
import { getGathering, transferActions } from '#core/transfer'
import { gatherBand, gatherTake, recordTake, stopTake } from '#simulator/band.js'
import { assertSpans, beginTake, idOf, notesOn, openBand, rowsOn, skipBo, takeReports, takesOn } from './support/takes.js'

const READ_ERROR = 'Input/output error'

async function recordTakes (world, names) {
  for (const name of names) {
    await recordTake(world, 2)
    await gatherTake(world, { name })
  }
  await world.run(3000)
  return takesOn(world.phones[0])
}

async function relaunch (world, phone, ms = 2000) {
  phone.launch()
  await world.run(ms)
}

const essentials = takes => takes.map(({ name, durationMs, band, tracks }) => ({ name, durationMs, band, tracks }))

for (const damage of ['cut', 'zeroed', 'empty', 'wrong-type', 'fields-lost', 'removed']) {
  test(`a take whose record is ${damage} is rebuilt from its tracks, and harms no other`, async t => {
    const [world, ana] = await openBand(t)
    const takes = await recordTakes(world, ['Один 🎸', 'Two'])
    ana.kill()
    if (damage === 'removed') ana.disk.removeRecord(takeKey(takes[1].id))
    else ana.disk.damageRecord(takeKey(takes[1].id), damage)
    await relaunch(world, ana)
    assert.deepEqual(essentials(takesOn(ana)), essentials(takes))
    assert.equal(ana.disk.record(takeKey(takes[1].id)).name, 'Один 🎸')
  })
}

test('a record that cannot be read is neither hidden for good nor written over, and the phone still records', async t => {
  const [world, ana] = await openBand(t)
  const takes = await recordTakes(world, ['One'])
  const stored = ana.disk.recordText(takeKey(takes[0].id))
  const mend = ana.failReads({ matching: takes[0].id })
  await relaunch(world, ana)
  assert.deepEqual(takesOn(ana), [])
  await world.runUntil(() => getRecordButton(ana.state()).enabled)
  mend()
  await world.run(6000)
  assert.deepEqual([essentials(takesOn(ana)), ana.disk.recordText(takeKey(takes[0].id))], [essentials(takes), stored])
  assert.deepEqual(takeReports(world), [READ_ERROR])
})

test('a record from a later release is left as it is, with its audio', async t => {
  const [world, ana] = await openBand(t)
  const [take] = await recordTakes(world, ['One'])
  ana.kill()
  const [later, paths] = [JSON.stringify({ version: 99, id: take.id }), ana.disk.paths('tracks/')]
  ana.disk.setRecordText(takeKey(take.id), later)
  await relaunch(world, ana)
  assert.deepEqual([getAllTakes(ana.state()), ana.disk.recordText(takeKey(take.id)), ana.disk.paths('tracks/')], [[], later, paths])
})

test('audio with neither a record nor a manifest is found', async t => {
  const [world, ana] = await openBand(t)
  const [take] = await recordTakes(world, ['One'])
  ana.kill()
  ana.disk.removeRecord(takeKey(take.id))
  for (const track of take.tracks) ana.disk.remove(trackPaths(track.id).manifest)
  await relaunch(world, ana)
  assert.deepEqual(takesOn(ana).map(({ name, durationMs }) => [name.slice(0, 15), durationMs > 2000]), Array(2).fill(['Recovered audio', true]))
})

for (const [what, spoil] of [
  ['cannot be read at first', phone => phone.failReads({ matching: 'profile', count: 3 })],
  ['is damaged', phone => phone.disk.damageRecord('profile', 'cut')]
]) {
  test(`a phone keeps its identity when its profile ${what}`, async t => {
    const [world, , bo] = await openBand(t)
    const profile = getProfile(bo.state())
    bo.kill()
    spoil(bo)
    await relaunch(world, bo, 5000)
    assert.deepEqual([getProfile(bo.state()), bo.disk.record('profile').deviceId], [profile, profile.deviceId])
    assert.ok(takeReports(world).every(message => message === READ_ERROR))
  })
}

for (const spoil of ['zero', 'truncate']) {
  test(`a track whose index is lost to a ${spoil} still reads whole`, async t => {
    const [world, ana] = await openBand(t)
    const { takeId } = await recordTake(world, 40)
    await gatherTake(world)
    const [track] = getTake(ana.state(), takeId).tracks
    const readEnd = async () => (await openTrack(ana.device.files, track)).readPackets(1800, 50)
    const before = await world.finish(readEnd())
    ana.disk[spoil](trackPaths(track.id).index, 8)
    assert.deepEqual([await world.finish(readEnd()), before.length > 10000], [before, true])
  })
}

test('a track whose timing file is lost keeps its place, and is not called in sync', async t => {
  const [world, ana, bo] = await openBand(t)
  await world.run(8000)
  const { takeId, at } = await beginTake(world)
  await at(5)
  bo.kill()
  bo.disk.remove(bo.disk.paths('tracks/').find(path => path.endsWith('timing')))
  await stopTake(world)
  bo.launch()
  await gatherTake(world)
  const [own, track] = getTake(ana.state(), takeId).tracks
  assert.deepEqual([own.soundChecked, track.soundChecked, track.timing], [true, false, 'rough'])
  assertSpans(ana, takeId, bo, [[-0.1, 4.7]], 0.4)
})

for (const [what, spoil] of [['lost', (disk, path) => disk.remove(path)], ['spoilt', (disk, path) => disk.zero(path, 100)]]) {
  test(`no receipt is given for a file that the host has ${what}, and the member sends it again`, async t => {
    const [world, ana, bo] = await openBand(t)
    const { takeId } = await recordTake(world, 20)
    await world.runUntil(() => getGathering(ana.state())?.complete)
    bo.kill()
    const original = bo.disk.read(bo.disk.paths('tracks/').find(path => path.endsWith('.aac')))
    const { filePath } = getTake(ana.state(), takeId).tracks[1]
    await world.run(1000)
    spoil(ana.disk, filePath)
    bo.launch()
    await world.runUntil(() => bo.disk.paths('tracks/').length === 0)
    assert.deepEqual([ana.disk.read(filePath), notesOn(ana, takeId)], [original, [[], []]])
  })
}

for (const how of ['torn', 'zeroed']) {
  test(`a power cut that leaves writes ${how} on the host, just after its receipt, spoils nothing`, async t => {
    const [world, ana, bo] = await openBand(t)
    const { takeId } = await recordTake(world, 5)
    await world.runUntil(() => getGathering(ana.state())?.complete)
    const original = bo.disk.read(takesOn(bo)[0].tracks[0].filePath)
    await world.runUntil(() => bo.disk.paths('tracks/').length === 0)
    ana.cutPower(how)
    await relaunch(world, ana)
    assert.ok(Buffer.from(original).equals(ana.disk.read(getTake(ana.state(), takeId).tracks[1].filePath)))
  })
}

test('when a member’s file has gone, the host is told and waits no longer', async t => {
  const [world, ana, bo] = await openBand(t)
  const { at } = await beginTake(world)
  await at(3)
  bo.setWifi(false)
  await stopTake(world)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.run(5000)
  bo.disk.remove(takesOn(bo)[0].tracks[0].filePath)
  bo.setWifi(true)
  await world.run(5000)
  ana.dispatch(transferActions.skipTapped(idOf(bo)))
  ana.dispatch(transferActions.takeNamed({ takeId: takesOn(ana)[0].id, name: 'Jam' }))
  await gatherBand(world)
  await world.run(5000)
  assert.deepEqual([notesOn(ana, takesOn(ana)[0].id), takesOn(bo)], [[[]], []])
})

test('a take that is deleted at any moment of a late track’s arrival stays deleted, and leaves no files', async t => {
  for (const afterMs of [0, 2, 5, 10, 20, 40]) {
    const [world, ana, bo] = await openBand(t)
    const takeId = await skipBo(world)
    bo.setWifi(true)
    await world.runUntil(() => getTake(ana.state(), takeId).tracks.length === 2)
    await world.run(afterMs)
    ana.dispatch(takesActions.deleteConfirmed(takeId))
    await world.run(10000)
    await relaunch(world, ana)
    assert.deepEqual([getAllTakes(ana.state()), ana.disk.paths('tracks/')], [[], []], `after ${afterMs} ms`)
    assert.ok(takesOn(bo).every(take => !take.unsent))
  }
})

test('a host that cannot write says so, reports it, and does not call it a full disk', async t => {
  const [world, ana] = await openBand(t)
  await recordTake(world, 3)
  await world.runUntil(() => takesOn(ana)[0]?.tracks[0].state === 'whole')
  const mend = ana.failWrites({ matching: 'audio.aac' })
  await world.run(2000)
  assert.deepEqual([rowsOn(ana)[1].cause, takeReports(world)], ['fault', [READ_ERROR]])
  mend()
  await gatherTake(world)
})

test('what a bandmate’s phone offers is bounded by the take’s length', async t => {
  const [world, ana, bo] = await openBand(t)
  const [{ id: takeId }] = await recordTakes(world, ['Two seconds'])
  const stored = ana.disk.paths('tracks/')
  const details = { clockId: null, recordedStartHostMs: 0, isRough: false, opening: null, route: null, reportedLatencyMs: null, endedBy: null }
  const ask = (type, body, payload) =>
    world.finish(bo.app.services.peers.request(idOf(ana), type, { takeId, sourceId: 'more', ...body }, { payload }))
  const offer = (size, frameCount, timeMap = straightTimeMap(frameCount)) =>
    ask('track_offer', { size, track: { ...details, frameCount, timeMap } })

  assert.deepEqual(await offer(128 * 2 ** 20, 96000), { outcome: 'too_long' })
  assert.deepEqual(await offer(1000, 48000 * 600), { outcome: 'too_long' })
  await assert.rejects(offer(1000, 19999, Array.from({ length: 20000 }, (_, i) => [i, i])), BadMessageError)
  await assert.rejects(offer(1000, 9e15, [[0, 0], [9e12, 5000]]), BadMessageError)
  assert.deepEqual(ana.disk.paths('tracks/'), stored)

  assert.equal((await offer(1000, 4800)).outcome, 'resume')
  const sendPeaks = length => ask('track_files', { parts: [{ name: 'peaks', offset: 0, length }] }, 'x'.repeat(length))
  assert.deepEqual([await sendPeaks(500000), await sendPeaks(1)], [{ outcome: 'refused' }, { outcome: 'stored' }])
})
