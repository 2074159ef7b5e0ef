import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openWorld } from '../../../tests/support/phones.js'
import { getInput } from './selectors.js'

async function openPhone (t, os = 'ios') {
  const world = await openWorld(t, [os])
  const [phone] = world.phones
  const { input } = phone.app.services
  const firstFrames = []
  input.onBuffer((_, firstFrame) => firstFrames.push(firstFrame))
  return { world, phone, input, firstFrames, state: () => getInput(phone.state()) }
}

test('opening and closing in any order leaves the last wish, and frames count from each opening', async t => {
  const { world, input, firstFrames, state } = await openPhone(t)
  for (const step of [input.close, input.open, input.open, input.close, input.open]) step()
  await world.runUntil(() => firstFrames.length === 3)
  assert.deepEqual(firstFrames, [0, 2048, 4096])
  assert.ok(state().isOpen && input.level() > 0)

  input.close()
  await world.run(5000)
  assert.deepEqual([firstFrames.length, state().state, input.level()], [3, 'closed', 0])
  input.open()
  await world.runUntil(() => firstFrames.length === 4)
  assert.equal(firstFrames[3], 0)
})

test('a microphone that will not start shows as failed, and starts once it can', async t => {
  const { world, phone, input, state } = await openPhone(t, 'android')
  phone.setPermission('microphone', false)
  await world.finish(input.open())
  assert.equal(state().state, 'failed')
  assert.match(state().problem, /permission/)
  phone.setPermission('microphone', true)
  await world.runUntil(() => state().isOpen, 5000)
})

for (const [os, openings] of [['ios', 2], ['android', 1]]) {
  test(`${os}: a call shows within a second, and the microphone is back within a second of its end`, async t => {
    const { world, phone, input, firstFrames, state } = await openPhone(t, os)
    input.open()
    await world.runUntil(() => state().isOpen)
    phone.call(10000)
    await world.run(1000)
    assert.equal(state().state, 'call')
    await world.run(8900)
    assert.equal(state().state, 'call')
    await world.runUntil(() => state().isOpen, 1100)
    assert.equal(firstFrames.filter(frame => frame === 0).length, openings)
  })
}

test('a long stall is not taken for a dead microphone', async t => {
  const { world, phone, input, state } = await openPhone(t)
  input.open()
  await world.runUntil(() => state().isOpen)
  const { opening } = state()
  phone.stall(10000)
  await world.run(15000)
  assert.deepEqual([state().opening, phone.truth.openings.length], [opening, 1])
})
