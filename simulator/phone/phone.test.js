import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openWorld } from '../../tests/support/phones.js'
import { createRandom } from '../random.js'
import { createScheduler } from '../scheduler.js'
import { createProcess } from './process.js'

function countTicks (phone) {
  const ticks = { count: 0 }
  phone.device.clock.every(100, () => ticks.count++)
  return ticks
}

test('clocks start far apart and drift, and setting the date leaves uptime alone', async t => {
  const world = await openWorld(t, [{ clockPpm: 50 }, { clockPpm: -50 }])
  const read = () => world.phones.map(phone => phone.device.clock.nowMs())
  const before = read()
  const dateBefore = world.phones[0].device.clock.dateMs()
  world.phones[0].setDate(-3600000)
  await world.run(100000)
  assert.ok(Math.abs(before[0] - before[1]) > 3600000)
  assert.deepEqual(read().map((ms, index) => Math.round(ms - before[index])), [100005, 99995])
  assert.equal(Math.round((world.phones[0].device.clock.dateMs() - dateBefore) / 1000), -3500)
})

test('native events keep their order, 3 ms late on average, with 2% stalled for up to 120 ms', async () => {
  const scheduler = createScheduler()
  const process = createProcess({ scheduler, random: createRandom(1), reportError: assert.ifError })
  const delays = []
  const order = []
  for (let at = 0; at < 5000; at++) {
    scheduler.at(at * 200, () => {
      process.deliver(() => delays.push(scheduler.nowMs() - at * 200))
      process.deliver(() => order.push(delays.length - at))
    })
  }
  await scheduler.runTo(1.1e6)
  const median = [...delays].sort((a, b) => a - b)[2500]
  const stalled = delays.filter(ms => ms > 30).length / delays.length
  assert.ok(Math.abs(median - 3 * Math.LN2) < 0.3, `median ${median}`)
  assert.ok(stalled > 0.01 && stalled < 0.022, `stalled ${stalled}`)
  assert.ok(order.every(lead => lead === 1))
})

test('timers fire on display frames, and wait out a stall', async t => {
  const world = await openWorld(t, ['ios'])
  const [phone] = world.phones
  await world.run(1000)
  const firedAtMs = []
  for (const ms of [1, 40, 300]) phone.libraries.setTimeout(() => firedAtMs.push(world.scheduler.nowMs()), ms)
  await world.run(100)
  const stalledAtMs = world.scheduler.nowMs()
  phone.stall(1000)
  await world.run(2000)
  const frames = (firedAtMs[1] - firedAtMs[0]) * 60 / 1000
  assert.ok(Math.abs(frames - Math.round(frames)) < 1e-6)
  assert.equal(firedAtMs[2], stalledAtMs + 1000)
})

test('a locked Android stops its timers but not its clock, and a socket event runs those that are due', async t => {
  const world = await openWorld(t, ['android', 'ios'])
  const [android, other] = world.phones
  await world.finish(android.device.sockets.listen(7000, () => {}))
  const ticks = countTicks(android)
  const beforeMs = android.device.clock.nowMs()
  android.lock(10000)
  await world.run(5000)
  assert.equal(ticks.count, 0)
  assert.equal(Math.round(android.device.clock.nowMs() - beforeMs), 5000)
  other.device.sockets.dial(android.address(), 7000, 1000)
  await world.run(1000)
  assert.equal(ticks.count, 1)
  await world.run(5000)
  assert.ok(ticks.count > 5)
})

test('a locked iPhone is suspended, with its clock stopped, unless it holds the microphone', async t => {
  const world = await openWorld(t, ['ios', 'ios'])
  await world.finish(world.phones[1].device.microphone.open({ onBuffer () {}, onInterruption () {}, onRouteChange () {} }))
  const events = []
  world.phones[0].device.app.onBackground(() => events.push('background'))
  world.phones[0].device.app.onForeground(() => events.push('foreground'))
  const ticks = world.phones.map(countTicks)
  const before = world.phones.map(phone => phone.device.clock.nowMs())
  for (const phone of world.phones) phone.lock(20000)
  await world.run(21000)
  assert.deepEqual(world.phones.map((phone, index) => Math.round(phone.device.clock.nowMs() - before[index])), [4000, 21000])
  assert.ok(ticks[0].count <= 40 && ticks[1].count > 150)
  assert.deepEqual(events, ['background', 'foreground'])
})

test('a killed app runs no more, lets the screen sleep, and remembers its name', async t => {
  const world = await openWorld(t, [{ name: 'Zed' }])
  const [phone] = world.phones
  const ticks = countTicks(phone)
  phone.device.screen.keepAwake(true)
  assert.equal(phone.isAwake, true)
  phone.kill()
  await world.run(1000)
  assert.deepEqual([ticks.count, phone.isAwake], [0, false])
  phone.launch()
  await world.run(100)
  assert.equal(phone.state().profile.displayName, 'Zed')
})

test('what a timer throws, and what the app reports, is kept as an error of the run', async t => {
  const world = await openWorld(t, ['ios'])
  const { clock, crashReports } = world.phones[0].device
  crashReports.report(new Error('reported'))
  clock.after(1, () => { throw new Error('thrown') })
  await world.run(100)
  assert.deepEqual(world.errors.splice(0).map(error => error.message), ['reported', 'thrown'])
})
