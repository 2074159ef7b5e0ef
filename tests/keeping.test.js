// What becomes of each phone's copy of a take.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getDialog, getNotice, noticeActions } from '#core/notices'
import { profileActions } from '#core/profile'
import { getRecordButton, recordingActions } from '#core/recording'
import { getRoom, roomActions } from '#core/room'
import { getStage } from '#core/session'
import { getTake, getTakes, takesActions, trackEndMs } from '#core/takes'
import { getGathering, getSending, transferActions } from '#core/transfer'
import { gatherBand, gatherTake, recordTake, startTake, stopTake } from '#simulator/band.js'
import { openWorld } from './support/phones.js'

const MB = 1024 * 1024
const takesOn = phone => getTakes(phone.state())
const choose = (phone, label) => phone.dispatch(noticeActions.dialogAnswered(getDialog(phone.state()).choices.findIndex(choice => choice.label === label)))

async function openDuo (t) {
  const world = await openWorld(t, [{ name: 'Ana' }, { name: 'Bo', os: 'android' }])
  await gatherBand(world)
  return [world, ...world.phones]
}

/** Bo drops off the Wi-Fi and misses the Stop, and Ana goes on without Bo. */
async function skipBo (world) {
  const [ana, bo] = world.phones
  const { takeId } = await startTake(world)
  await world.run(6000)
  bo.setWifi(false)
  await stopTake(world)
  await world.run(20000)
  ana.dispatch(transferActions.skipTapped(getGathering(ana.state()).rows[1].deviceId))
  ana.dispatch(transferActions.takeNamed({ takeId, name: 'Jam' }))
  await world.run(1000)
  return takeId
}

test('a dozen takes in one room each gather whole, and the member is left with no files', async t => {
  const [world, ana, bo] = await openDuo(t)
  for (let count = 0; count < 12; count++) {
    await recordTake(world, 2)
    await gatherTake(world, { name: 'Jam' })
  }
  await world.run(1000)
  assert.deepEqual(takesOn(ana).map(take => take.tracks.length), Array(12).fill(2))
  assert.deepEqual([takesOn(ana)[0].name, takesOn(ana)[11].name], ['Jam (12)', 'Jam'])
  assert.deepEqual([takesOn(bo), bo.disk.paths('tracks/')], [[], []])
})

test('“Keep my track” leaves the member a take of its own', async t => {
  const [world, , bo] = await openDuo(t)
  bo.dispatch(profileActions.keepTrackSwitched(true))
  await recordTake(world, 3)
  await gatherTake(world)
  await world.run(1000)
  assert.deepEqual(takesOn(bo).map(({ unsent, tracks }) => [unsent, tracks.length]), [[false, 1]])
})

test('a skipped track joins its take once, cut to the Stop that it missed', async t => {
  const [world, ana, bo] = await openDuo(t)
  const takeId = await skipBo(world)
  bo.setWifi(true)
  await world.run(30000)
  const { tracks, durationMs } = getTake(ana.state(), takeId)
  assert.deepEqual(tracks.map(track => track.memberName), ['Ana', 'Bo'])
  assert.ok(Math.abs(trackEndMs(tracks[1]) - durationMs - 100) < 1)
  assert.equal(ana.disk.size(tracks[1].filePath), tracks[1].byteLength)
  assert.ok(tracks[1].byteLength < 1.1 * tracks[0].byteLength)
  assert.deepEqual(bo.disk.paths('tracks/'), [])
})

test('when the host has deleted the take, the member keeps its track', async t => {
  const [world, ana, bo] = await openDuo(t)
  ana.dispatch(takesActions.deleteConfirmed(await skipBo(world)))
  bo.setWifi(true)
  await world.run(30000)
  assert.deepEqual([takesOn(ana), ana.disk.paths('tracks/')], [[], []])
  assert.deepEqual(takesOn(bo).map(take => take.unsent), [false])
})

test('a host with no space gives no receipt, and takes the track once it has room', async t => {
  const [world, ana, bo] = await openDuo(t)
  await recordTake(world, 12)
  ana.setFreeBytes(100000)
  await world.run(10000)
  const { status, cause } = getGathering(ana.state()).rows[1]
  assert.deepEqual([status, cause, getSending(bo.state()).problem], ['failed', 'storage', 'host_storage'])
  assert.deepEqual(takesOn(bo).map(take => take.unsent), [true])
  ana.setFreeBytes(500 * MB)
  await gatherTake(world)
  assert.equal(takesOn(ana)[0].tracks.length, 2)
})

test('when the host leaves mid-take, a member stops and is offered its track as a take', async t => {
  const [world, ana, bo] = await openDuo(t)
  await startTake(world)
  await world.run(6500)
  ana.dispatch(roomActions.leaveConfirmed())
  await world.run(5000)
  choose(bo, 'Save as a take')
  for (const phone of [ana, bo]) {
    assert.equal(getStage(phone.state()), 'outside')
    assert.ok(Math.abs(takesOn(phone)[0].durationMs - 5000) < 400)
  }
  assert.equal(takesOn(bo)[0].kept, true)
})

test('a Stop during the countdown leaves no take, and the room is open again', async t => {
  const [world] = await openDuo(t)
  await startTake(world)
  await world.run(500)
  await stopTake(world)
  await world.run(3000)
  for (const phone of world.phones) {
    assert.deepEqual([getStage(phone.state()), getRoom(phone.state()).state], ['lobby', 'open'])
    assert.deepEqual([phone.disk.paths('tracks/'), phone.disk.recordKeys().filter(key => key.startsWith('take/'))], [[], []])
  }
})

test('under 200 MB free, Record warns first', async t => {
  const [world, ana] = await openDuo(t)
  await world.runUntil(() => getRecordButton(ana.state()).enabled, 5000)
  ana.setFreeBytes(150 * MB)
  ana.dispatch(recordingActions.recordTapped())
  await world.run(500)
  assert.deepEqual([getDialog(ana.state()).title, getStage(ana.state())], ['Storage is low', 'lobby'])
  choose(ana, 'Record anyway')
  await world.run(500)
  assert.equal(getStage(ana.state()), 'recording')
})

test('a take stops at 60 minutes, also on a locked phone that cannot hear the host', async t => {
  const [world, ana, bo] = await openDuo(t)
  const { takeId, startMs } = await startTake(world)
  await world.run(3000)
  bo.setWifi(false)
  bo.lock()
  await world.scheduler.runTo(startMs + 3600500)
  assert.deepEqual([getStage(ana.state()), getTake(ana.state(), takeId).durationMs], ['gathering', 3600000])
  assert.match(getNotice(ana.state()).text, /60-minute limit/)
  await world.run(60000)
  assert.ok(Math.abs(trackEndMs(takesOn(bo)[0].tracks[0]) - 3601000) < 500)
})
