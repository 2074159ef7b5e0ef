// What becomes of each phone's copy of a take.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getDialog, getNotice } from '#core/notices'
import { profileActions } from '#core/profile'
import { getRecordButton, recordingActions } from '#core/recording'
import { getRoom, roomActions } from '#core/room'
import { getStage } from '#core/session'
import { getTake, takesActions, trackEndMs } from '#core/takes'
import { getGathering, getSending, transferActions } from '#core/transfer'
import { gatherBand, gatherTake, recordTake, startTake, stopTake } from '#simulator/band.js'
import { MB, assertSpans, beginTake, choose, idOf, notesOn, openBand, rowsOn, skipBo, takesOn } from './support/takes.js'

const leftovers = phone => [...phone.disk.paths('tracks/'), ...phone.disk.recordKeys().filter(key => key.startsWith('take/'))]

test('a dozen takes in one room each gather whole, and the member is left with no files', async t => {
  const [world, ana, bo] = await openBand(t)
  for (let count = 0; count < 12; count++) {
    await recordTake(world, 2)
    await gatherTake(world, { name: 'Jam' })
  }
  await world.run(1000)
  assert.deepEqual(takesOn(ana).map(take => take.tracks.length), Array(12).fill(2))
  assert.deepEqual([takesOn(ana)[0].name, takesOn(ana)[11].name], ['Jam (12)', 'Jam'])
  assert.deepEqual([takesOn(bo), bo.disk.paths('tracks/')], [[], []])
})

test('“Keep my track” leaves the member a take of its own, under the host’s name for it', async t => {
  const [world, , bo] = await openBand(t)
  bo.dispatch(profileActions.keepTrackSwitched(true))
  await recordTake(world, 3)
  await gatherTake(world, { name: 'Jam' })
  await world.run(1000)
  assert.deepEqual(takesOn(bo).map(({ name, unsent, tracks }) => [name, unsent, tracks.length]), [['Jam', false, 1]])
})

test('a skipped track joins its take once, cut to the Stop that it missed', async t => {
  const [world, ana, bo] = await openBand(t)
  const takeId = await skipBo(world)
  assert.deepEqual(notesOn(ana, takeId), [[], ['Still to come']])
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
  const [world, ana, bo] = await openBand(t)
  ana.dispatch(takesActions.deleteConfirmed(await skipBo(world)))
  bo.setWifi(true)
  await world.run(30000)
  assert.deepEqual([takesOn(ana), ana.disk.paths('tracks/')], [[], []])
  assert.deepEqual(takesOn(bo).map(take => take.unsent), [false])
})

test('a host with no space gives no receipt, and takes the track once it has room', async t => {
  const [world, ana, bo] = await openBand(t)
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
  const [world, ana, bo] = await openBand(t)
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
  const [world] = await openBand(t)
  await startTake(world)
  await world.run(500)
  await stopTake(world)
  await world.run(3000)
  for (const phone of world.phones) {
    assert.deepEqual([getStage(phone.state()), getRoom(phone.state()).state], ['lobby', 'open'])
    assert.deepEqual(leftovers(phone), [])
  }
})

test('closing the room during the countdown leaves no take', async t => {
  const [world, ana, bo] = await openBand(t)
  await startTake(world)
  await world.run(500)
  ana.dispatch(roomActions.leaveConfirmed())
  await world.run(3000)
  assert.deepEqual([leftovers(ana), leftovers(bo), getDialog(bo.state())], [[], [], null])
})

test('a copy that a member has saved is never shortened by a Stop that it hears of later', async t => {
  const [world, ana, bo] = await openBand(t)
  const takeId = await skipBo(world)
  bo.dispatch(roomActions.leaveConfirmed())
  await world.run(1000)
  bo.dispatch(takesActions.kept(takeId))
  const saved = takesOn(bo)[0]
  bo.setWifi(true)
  await gatherBand(world)
  await world.runUntil(() => !takesOn(bo)[0].unsent)
  const { durationMs, tracks: [track] } = takesOn(bo)[0]
  assert.ok(saved.durationMs > 25000)
  assert.deepEqual([Math.round(durationMs / 10), bo.disk.size(track.filePath)], [Math.round(saved.durationMs / 10), saved.tracks[0].byteLength])
  assertSpans(ana, takeId, bo, [[0, 4.5]])
})

test('a member who leaves mid-take is asked nothing, and its part says so when it arrives', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId, at } = await beginTake(world)
  await at(3)
  bo.dispatch(roomActions.leaveConfirmed())
  await at(8)
  assert.equal(getDialog(bo.state()), null)
  await stopTake(world)
  await world.run(1000)
  ana.dispatch(transferActions.takeNamed({ takeId, name: 'Jam' }))
  await gatherBand(world)
  await world.run(5000)
  assert.deepEqual(notesOn(ana, takeId), [[], ['Left early']])
})

test('a track is not marked interrupted when the app closes just after the Stop', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId } = await recordTake(world, 4)
  await world.run(50)
  bo.launch()
  await gatherTake(world)
  assert.deepEqual(notesOn(ana, takeId), [[], []])
})

test('the host does not wait for a phone that missed the whole take, and says that it has no track', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'android'], { relayUrl: null })
  await world.runUntil(() => getRecordButton(ana.state()).enabled)
  bo.setWifi(false)
  await recordTake(world, 3)
  bo.setWifi(true)
  await world.runUntil(() => getGathering(ana.state())?.complete)
  assert.deepEqual(rowsOn(ana).map(row => row.status), ['done', 'empty'])
})

test('a skipped phone that missed the take stops being awaited when it is back', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'android'], { relayUrl: null })
  await world.runUntil(() => getRecordButton(ana.state()).enabled)
  bo.setWifi(false)
  const { takeId } = await recordTake(world, 3)
  await world.run(1000)
  ana.dispatch(transferActions.skipTapped(idOf(bo)))
  ana.dispatch(transferActions.takeNamed({ takeId, name: 'Jam' }))
  bo.setWifi(true)
  await world.runUntil(() => notesOn(ana, takeId).length === 1)
  assert.equal(getNotice(ana.state()).text, 'Bo’s phone has no recording of “Jam”')
})

test('a host that is off the Wi-Fi does not blame the members', async t => {
  const [world, ana] = await openBand(t)
  const { at } = await beginTake(world)
  await at(3)
  ana.setWifi(false)
  await stopTake(world)
  await world.run(10000)
  assert.equal(rowsOn(ana)[1].cause, 'own_wifi')
})

test('Discard removes a false start, and opens the room again', async t => {
  const [world, ana, bo] = await openBand(t)
  await recordTake(world, 2)
  await world.run(3000)
  ana.dispatch(transferActions.discardTapped())
  choose(ana, 'Discard')
  await world.runUntil(() => getRecordButton(ana.state()).enabled)
  await world.run(500)
  assert.deepEqual([leftovers(ana), leftovers(bo)], [[], []])
})

test('a name being typed outlasts a member’s return, and is kept by Close room', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId, at } = await beginTake(world)
  await at(3)
  bo.setWifi(false)
  await stopTake(world)
  await world.run(1000)
  ana.dispatch(transferActions.skipTapped(idOf(bo)))
  ana.dispatch(transferActions.nameTyped({ takeId, text: 'Half typ' }))
  ana.dispatch(transferActions.retryTapped(idOf(bo)))
  assert.deepEqual([rowsOn(ana)[1].status === 'skipped', getGathering(ana.state()).complete], [false, true])
  ana.dispatch(roomActions.leaveConfirmed())
  await world.run(500)
  assert.equal(takesOn(ana)[0].name, 'Half typ')
})

test('a host on a call is told so on Record, and is not asked to record without herself', async t => {
  const [world, ana] = await openBand(t, ['android', 'android', 'ios'])
  ana.call()
  await world.run(2000)
  assert.deepEqual([getRoom(ana.state()).members[0].status, getRoom(ana.state()).members[0].waitingFor], ['joined', 'call'])
  ana.dispatch(recordingActions.recordTapped())
  await world.run(500)
  assert.equal(getDialog(ana.state()).title, 'This phone can’t record just now')
})

test('under 200 MB free, Record warns first', async t => {
  const [world, ana] = await openBand(t)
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
  const [world, ana, bo] = await openBand(t)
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
