// Tracks travel to the host while the band plays.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getPausedBy, getRecordButton } from '#core/recording'
import { getTake, trackEndMs, trackStartMs, tracksOf } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { readWav } from '#simulator/audio/wav.js'
import { exportTake, gatherTake, stopTake } from '#simulator/band.js'
import { MB, assertSpans, beginTake, idOf, notesOn, openBand, skipBo, takeReports, takesOn } from './support/takes.js'

const arrivedMs = (host, takeId, member) => Math.max(0, ...tracksOf(getTake(host.state(), takeId), idOf(member)).map(trackEndMs))

test('a member that is destroyed 5 minutes in has handed over all but its last 20 s, which joins if it ever returns', async t => {
  const [world, ana, bo] = await openBand(t)
  await world.run(8000)
  const { takeId, at } = await beginTake(world)
  await at(300)
  bo.kill()
  await at(305)
  await stopTake(world)
  await world.run(1000)
  ana.dispatch(transferActions.skipTapped(idOf(bo)))
  ana.dispatch(transferActions.takeNamed({ takeId, name: 'Jam' }))
  await world.run(1000)
  ana.launch()
  await world.run(1000)
  const [partial] = tracksOf(getTake(ana.state(), takeId), idOf(bo))
  assert.ok(trackEndMs(partial) > 280000, `${trackEndMs(partial)} ms`)
  assert.deepEqual([notesOn(ana, takeId), partial.soundChecked], [[[], ['Incomplete']], true])

  bo.launch()
  await world.runUntil(() => bo.disk.paths('tracks/').length === 0)
  const [whole] = tracksOf(getTake(ana.state(), takeId), idOf(bo))
  assertSpans(ana, takeId, bo, [[0, 299.7]])
  assert.deepEqual(notesOn(ana, takeId), [[], ['Interrupted']])
  const worstMs = Math.max(...partial.timeMap.slice(0, -1).map(([frame, ms]) => Math.abs(ms - whole.timeMap.find(point => point[0] === frame)[1])))
  assert.ok(worstMs < 0.5, `what had arrived was ${worstMs} ms off`)
})

test('the part of a track that has arrived is heard in the export', async t => {
  const [world, ana, bo] = await openBand(t, ['ios', 'android'], { codec: 'aac' })
  bo.setHears(Float32Array.from({ length: 48000 }, (_, frame) => 0.1 * Math.sin(frame * Math.PI / 24)))
  await world.run(20000)
  const { takeId, at } = await beginTake(world)
  await at(21)
  bo.kill()
  await stopTake(world)
  await world.run(1000)
  const [track] = tracksOf(getTake(ana.state(), takeId), idOf(bo))
  const path = await exportTake(world, takeId, 'wav', { strips: [{ trackId: track.id, solo: true }] })
  const [left] = readWav(ana.disk.read(path)).channels
  const peakAt = ms => Math.max(...left.subarray(ms * 48, ms * 48 + 4800))
  assert.deepEqual([trackStartMs(track) < 0, peakAt(1000) > 0.02, peakAt(14000) > 0.02, peakAt(20500)], [true, true, true, 0])
})

test('the naming prompt comes within a second of Stop, and Record is ready again a moment after naming', async t => {
  const [world, ana] = await openBand(t, ['ios', 'android', 'android', 'ios'])
  const { takeId, at } = await beginTake(world)
  await at(63)
  await stopTake(world)
  await world.runUntil(() => getGathering(ana.state())?.complete, 1000)
  ana.dispatch(transferActions.takeNamed({ takeId, name: 'One' }))
  await world.runUntil(() => getRecordButton(ana.state()).enabled, 200)
})

test('a member that was out of reach catches up during the take, and the take before follows behind it', async t => {
  const [world, ana, bo] = await openBand(t)
  const earlierId = await skipBo(world)
  const mend = ana.failWrites({ matching: 'audio.aac' })
  bo.setWifi(true)
  await world.runUntil(() => world.errors.length > 0)
  const { takeId, at } = await beginTake(world)
  await at(1)
  bo.setWifi(false)
  mend()
  await at(50)
  bo.setWifi(true)
  await world.runUntil(() => arrivedMs(ana, takeId, bo) > 45000, 25000)
  assert.deepEqual(notesOn(ana, earlierId)[1], ['Still to come'])
  await world.runUntil(() => notesOn(ana, earlierId)[1].length === 0, 20000)
  assert.equal(getPausedBy(bo.state()), null)
  assert.deepEqual(takeReports(world), ['Input/output error'])
})

test('a host that is short of storage keeps it for its own track, and every phone goes on recording', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId, at } = await beginTake(world)
  ana.setFreeBytes(MB)
  await at(40)
  assert.deepEqual([getPausedBy(ana.state()), getPausedBy(bo.state()), arrivedMs(ana, takeId, bo)], [null, null, 0])
  ana.setFreeBytes(500 * MB)
  await stopTake(world)
  await gatherTake(world)
  for (const phone of world.phones) assertSpans(ana, takeId, phone, [[0, 40]])
})

test('a transfer that is cut off half-way resumes from the chunks that the host holds', async t => {
  const [world, ana, bo] = await openBand(t)
  const { takeId, at } = await beginTake(world)
  await at(1)
  bo.setWifi(false)
  await at(200)
  await stopTake(world)
  bo.setWifi(true)
  await world.runUntil(() => arrivedMs(ana, takeId, bo) > 90000)
  bo.setWifi(false)
  await world.run(30000)
  const heldMs = arrivedMs(ana, takeId, bo)
  const indexes = []
  ana.app.services.peers.on('track_chunk', ({ body }) => indexes.push(body.index))
  bo.setWifi(true)
  await gatherTake(world)
  assert.ok(heldMs < 150000 && indexes[0] >= Math.floor(heldMs / 16200), `${heldMs} ms held, then chunks ${indexes}`)
  assertSpans(ana, takeId, bo, [[0, 200]])
  await world.run(1000)
  assert.deepEqual(takesOn(bo), [])
})
