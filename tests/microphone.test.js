// What the whole app makes of a microphone that the system withholds or changes.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getInput } from '#core/input'
import { getRoom, roomActions } from '#core/room'
import { getTake } from '#core/takes'
import { gatherBand, gatherTake, startTake, stopTake } from '#simulator/band.js'
import { openWorld } from './support/phones.js'

const roomOf = phone => getRoom(phone.state())
const statusOf = (host, index) => roomOf(host).members[index]?.status

/** Counts the frames of sound that this phone's microphone captures from now on. */
function countSound (phone) {
  const heard = { frames: 0 }
  phone.truth.onCapture(samples => { heard.frames += samples.length })
  return heard
}

test('an Android that is locked as it joins is not Ready, and once unlocked records behind the lock', async t => {
  const world = await openWorld(t, ['ios', 'android'])
  const [ana, bo] = world.phones
  const code = await gatherBand(world, { phones: [ana] })
  bo.dispatch(roomActions.codeEntered(code))
  await world.run(30)
  bo.lock()
  await world.run(6000)
  assert.equal(roomOf(bo).phase, 'inside')
  assert.notEqual(statusOf(ana, 1), 'ready')

  bo.unlock()
  await world.runUntil(() => statusOf(ana, 1) === 'ready', 3000)
  await startTake(world)
  bo.lock()
  const heard = countSound(bo)
  await world.run(5000)
  assert.ok(heard.frames > 4.8 * 48000, `${heard.frames} frames`)
})

for (const os of ['ios', 'android']) {
  test(`${os}: a phone that joins during a call is not Ready until the call has ended`, async t => {
    const world = await openWorld(t, ['ios', os])
    const [ana, bo] = world.phones
    const code = await gatherBand(world, { phones: [ana] })
    bo.call(6000)
    bo.dispatch(roomActions.codeEntered(code))
    await world.runUntil(() => roomOf(bo).phase === 'inside', 3000)
    await assert.rejects(world.runUntil(() => statusOf(ana, 1) === 'ready', 4000), /Not within/)
    assert.equal(getInput(bo.state()).state, 'call')
    await world.runUntil(() => statusOf(ana, 1) === 'ready', 6000)
  })

  test(`${os}: another microphone in a take starts a further track, with its own route and reported latency`, async t => {
    const world = await openWorld(t, ['ios', { os, micLatencyMs: 10, reportedLatencyMs: 11 }])
    const [ana, bo] = world.phones
    await gatherBand(world)
    const { takeId } = await startTake(world)
    await world.run(5000)
    bo.changeInput(50)
    await world.run(5000)
    await stopTake(world)
    await gatherTake(world)
    const tracks = getTake(ana.state(), takeId).tracks.filter(track => track.memberName === 'Bo')
    const inputs = tracks.map(({ route, reportedLatencyMs }) => [route, Math.round(reportedLatencyMs)])
    assert.deepEqual(inputs, [['built-in', 11], ['usb-1', 51]])
  })
}
