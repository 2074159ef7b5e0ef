import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getLastChange, getLevels, getMix, getSaveState, mixerActions } from '#core/mixer'
import { getNotice } from '#core/notices'
import { takesActions } from '#core/takes'
import { gatherBand, gatherTake, recordTake } from '#simulator/band.js'
import { makeTone } from './support/audio-rig.js'
import { openDesk } from './support/desk.js'
import { idOf, openBand } from './support/takes.js'

async function openThree (t) {
  const desk = await openDesk(t, { seconds: 1, codec: 'blank', tracks: Array(3).fill({ samples: makeTone(300, 1) }) })
  const { phone, take } = desk
  return {
    ...desk,
    each: name => getMix(phone.state(), take.id).map(strip => strip[name]),
    stored: () => phone.disk.record(`mix/${take.id}`),
    undo: () => phone.dispatch(mixerActions.undoTapped())
  }
}

test('solo wins over mute, mute keeps the fader, and each strip knows why it is silent', async t => {
  const { set, each } = await openThree(t)
  set(0, { volume: 0 })
  set(1, { muted: true })
  set(1, { volume: 1.2 })
  assert.deepEqual(each('gain'), [0, 0, 1])
  assert.deepEqual(each('silentBecause'), ['zero', 'muted', null])
  set(1, { solo: true })
  assert.deepEqual(each('gain'), [0, 1.2, 0])
  assert.deepEqual(each('silentBecause'), ['solo', null, 'solo'])
  set(1, { solo: false, muted: false })
  assert.deepEqual(each('gain'), [0, 1.2, 1])
})

test('a whole drag is one step of undo, and a change to the same value is none', async t => {
  const { phone, take, set, each, undo, relaunch, world } = await openThree(t)
  for (const volume of [0.9, 0.7, 0.4]) phone.dispatch(mixerActions.stripDragged({ deviceId: take.tracks[0].deviceId, volume }))
  assert.deepEqual(each('gain'), [0.4, 1, 1])
  set(0, { volume: 0.4 })
  set(2, { muted: true })
  set(1, { volume: 1 })
  undo()
  assert.deepEqual(each('gain'), [0.4, 1, 1])
  undo()
  assert.equal(getLastChange(phone.state()), null)
  undo()
  await world.run(100)
  await relaunch()
  assert.deepEqual(each('gain'), [1, 1, 1])
})

test('a change survives a kill 50 ms later, also one made as the Mixer closes', async t => {
  const { world, phone, set, each, stored, relaunch } = await openThree(t)
  for (let percent = 1; percent <= 37; percent++) set(1, { volume: percent / 100 })
  set(2, { muted: true, pan: -0.25 })
  phone.dispatch(mixerActions.closed())
  await world.run(50)
  await relaunch()
  assert.deepEqual([each('volume'), each('muted'), each('pan')], [[1, 0.37, 1], [false, false, true], [0, 0, -0.25]])
  assert.equal(stored().version, 2)
  assert.ok(Date.parse(stored().mixUpdatedAt) > 0)
})

test('a change made before the stored mix is read joins it', async t => {
  const { world, phone, take, set, each, relaunch } = await openThree(t)
  set(0, { volume: 0.5, muted: true })
  await world.run(100)
  phone.launch()
  phone.dispatch(mixerActions.opened(take.id))
  set(0, { muted: false })
  await world.run(500)
  await relaunch()
  assert.deepEqual(each('gain'), [0.5, 1, 1])
})

test('a failed save says so and keeps the old settings, and Save then confirms the new ones', async t => {
  const { world, phone, take, set, each, stored } = await openThree(t)
  set(0, { volume: 0.5 })
  await world.run(100)
  const before = stored()
  phone.setFreeBytes(0)
  set(0, { volume: 0.25 })
  set(1, { muted: true })
  await world.run(300)
  assert.match(getNotice(phone.state()).text, /could not be saved/)
  assert.deepEqual([getSaveState(phone.state(), take.id), stored(), each('gain')], ['failed', before, [0.25, 0, 1]])

  phone.setFreeBytes(1e9)
  phone.dispatch(mixerActions.saveTapped())
  await world.run(300)
  assert.deepEqual([getNotice(phone.state()).text, getSaveState(phone.state(), take.id)], ['Mix saved', 'saved'])
  assert.equal(stored().strips[take.tracks[0].deviceId].volume, 0.25)
})

test('stored settings that make no sense fall back one by one', async t => {
  const { world, phone, take, each, relaunch } = await openThree(t)
  const [a, b, c] = take.tracks.map(track => track.deviceId)
  await world.finish(phone.device.storage.set(`mix/${take.id}`, { version: 2, asCaptured: true, strips: { [a]: { volume: 9, muted: 'no' }, [b]: null, [c]: { volume: 'x', pan: -3 } } }))
  await relaunch()
  assert.deepEqual([each('gain'), each('pan')], [[1.5, 1, 1], [0, 0, -1]])
})

test('the room’s next take starts from each member’s volume and pan, with mute and solo off', async t => {
  const [world, ana, bo] = await openBand(t)
  async function recordAndOpen () {
    await recordTake(world, 2)
    const takeId = await gatherTake(world)
    ana.dispatch(mixerActions.opened(takeId))
    await world.run(200)
    return takeId
  }
  await recordAndOpen()
  ana.dispatch(mixerActions.stripChanged({ deviceId: idOf(bo), volume: 0.6, pan: -0.4, muted: true, solo: true }))
  ana.dispatch(mixerActions.closed())
  await gatherBand(world)
  const takeId = await recordAndOpen()
  const settings = getMix(ana.state(), takeId).map(({ volume, pan, muted, solo }) => [volume, pan, muted, solo])
  assert.deepEqual(settings, [[1, 0, false, false], [0.6, -0.4, false, false]])
})

test('deleting a take drops its mix and its export, even with a save under way', async t => {
  const { world, phone, take, set, stored, exportAs } = await openThree(t)
  await exportAs('wav')
  set(0, { muted: true })
  phone.dispatch(takesActions.deleteConfirmed(take.id))
  await world.run(1000)
  assert.deepEqual([stored(), phone.disk.paths()], [null, ['profile/backup']])
})

test('a waveform is drawn in take time, with a gap and an early end where they are heard', async t => {
  const timeMap = [[0, 0], [144000, 3000], [144000, 6000], [288000, 9000]]
  const { phone, take } = await openDesk(t, { seconds: 12, codec: 'blank', tracks: [{ samples: makeTone(300, 6, 0.25), timeMap }] })
  const bars = getLevels(phone.state(), take.id).members[take.tracks[0].deviceId].bars
  assert.deepEqual(bars.map(bar => Math.round(bar * 10) / 10), bars.map((_, bar) => Math.floor(4 * bar / bars.length) % 2 ? 0 : 0.5))
})
