import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openWorld } from '../../tests/support/phones.js'

const HOUR_MS = 60 * 60 * 1000

async function setDateBack (t) {
  const world = await openWorld(t, ['ios'])
  const [phone] = world.phones
  const ticks = { count: 0 }
  phone.device.clock.every(100, () => ticks.count++)
  phone.setDate(-HOUR_MS)
  await world.run(1000)
  assert.equal(ticks.count, 0, 'the alarm that was set before waits for the date')
  return { world, phone, ticks }
}

test('after an iPhone\'s date is set back, one event sets its timers going again', async t => {
  const { world, phone, ticks } = await setDateBack(t)
  phone.device.clock.wake()
  await world.run(1000)
  assert.ok(ticks.count >= 9)
})

test('after an iPhone\'s date is set back, a new timer rings on time', async t => {
  const { world, phone } = await setDateBack(t)
  let hasRung = false
  phone.device.clock.after(500, () => { hasRung = true })
  await world.runUntil(() => hasRung, 550)
})
