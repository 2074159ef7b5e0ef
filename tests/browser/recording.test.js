import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openSimulator } from './support/index.js'
import { rowOf, seesInRow, tapTwice } from './support/steps.js'

/** A band that is ready in its lobby. Room time moves only when the test says, so nothing brief can be missed. */
async function openLobby (t, phones) {
  const simulator = await openSimulator(t, { phones, speed: 0, options: { codec: 'blank' } })
  await simulator.run(({ world, band }) => band.gatherBand(world))
  return { ...simulator, pass: ms => simulator.run(({ world }, ms) => world.run(ms), ms) }
}

const seesTimer = (phone, text) => phone.screen.getByRole('timer').filter({ hasText: new RegExp(`^${text}$`) }).waitFor()

test('Record pulls a member from any screen, the countdown ends together, and only the host has Stop', async t => {
  const { phones, phones: [ana, bo], run, pass } = await openLobby(t, 2)
  await pass(3000)
  await bo.tap('Takes')
  await ana.tap('Record')
  await pass(1000)

  const runToStart = offsetMs => run(({ world, core }, offsetMs) => {
    const [host] = world.phones
    return world.scheduler.runTo(host.truth.roomMsAtUptime(core.room.getRoom(host.state()).take.startAtHostMs) + offsetMs)
  }, offsetMs)
  await runToStart(-5)
  for (const phone of phones) await seesTimer(phone, '1')
  await runToStart(5)
  for (const phone of phones) await seesTimer(phone, '00:00')

  assert.equal(await ana.role('button', 'Stop').count(), 1)
  assert.equal(await bo.role('button', 'Stop').count(), 0)
})

test('the back button and a relaunch keep a member in the room', async t => {
  const { phones: [ana, bo], run, pass } = await openLobby(t, 2)
  async function pressBackAndStay () {
    await bo.control('System back').click()
    await bo.screen.getByRole('dialog').waitFor()
    await bo.control('System back').click()
    await bo.screen.getByRole('dialog').waitFor({ state: 'detached' })
  }

  await pressBackAndStay()
  await bo.control('Relaunch').click()
  await pass(5000)
  await bo.sees('waiting for host')

  await ana.tap('Record')
  await pass(3000)
  await pressBackAndStay()
  await pass(1000)
  await seesTimer(bo, '00:02')
  await seesInRow(ana, 'Bo', 'Recording')
  assert.ok(await run(({ world }) => world.phones[1].isAwake))
})

test('the host sees a phone that is clipping or out of reach, and a member sees what befell its track', async t => {
  const { phones: [ana, bo, cy], run, pass } = await openLobby(t, 3)
  await ana.tap('Record')
  await run(({ world }) => world.phones[1].setHears(new Float32Array(480).map((_, frame) => 2 * Math.sin(frame * Math.PI / 24))))
  await pass(2000)
  await cy.control('Wi-Fi').uncheck()
  await pass(15000)
  await seesInRow(ana, 'Bo', 'Too loud')
  await seesInRow(ana, 'Cy', 'Out of reach')
  await cy.sees('Keep playing: this phone is still recording.')

  const countPictures = () => rowOf(ana, 'Bo').locator('[aria-hidden=true]').count()
  const withMeter = await countPictures()
  await bo.control('Call').click()
  await pass(5000)
  await bo.sees('A call has the microphone')
  await bo.sees('What it recorded is safe. This phone records again when the call ends.')
  await seesInRow(ana, 'Bo', 'On a call')
  assert.equal(await countPictures(), withMeter - 1, 'its meter has gone')
  await pass(7000)
  await bo.stopsSeeing('A call has the microphone')

  await ana.tap('Close room')
  await ana.sees('Close the room during the take?')
})

test('a phone that has recorded nothing is not told that its recording is safe', async t => {
  const { phones: [ana, bo], run, pass } = await openLobby(t, 2)
  await ana.tap('Record')
  await pass(200)
  await run(({ world }) => world.phones[1].call(20000))
  await pass(4000)
  await bo.sees('A call has the microphone')
  assert.equal(await bo.screen.getByText(/is safe/).count(), 0)
})

test('acceptance 11: Wi-Fi goes off on the member during Gathering and is back within 60 s, and the transfer resumes and completes', async t => {
  const { phones: [ana, bo], run, pass } = await openLobby(t, 2)
  const progress = async () => Number(await rowOf(ana, 'Bo').getByRole('progressbar').getAttribute('aria-valuenow'))
  await ana.tap('Record')
  await pass(2000)
  // Tracks travel during the take, so only a phone that was away has a transfer left to interrupt.
  await bo.control('Wi-Fi').uncheck()
  await pass(100000)
  await ana.tap('Stop')
  await bo.control('Wi-Fi').check()
  await run(({ world, core }) => world.runUntil(() => core.transfer.getGathering(world.phones[0].state())?.rows[1].progress > 0))

  await bo.control('Wi-Fi').uncheck()
  await pass(40000)
  await bo.sees('Can’t reach the host')
  const stalledAt = await progress()
  assert.ok(stalledAt > 0 && stalledAt < 100, `stalled at ${stalledAt}%`)

  await bo.control('Wi-Fi').check()
  const lowest = await run(async ({ world, core: { transfer } }) => {
    let lowest = 1
    await world.runUntil(() => {
      lowest = Math.min(lowest, transfer.getGathering(world.phones[0].state()).rows[1].progress)
      return transfer.getSending(world.phones[1].state())?.status === 'sent'
    })
    return lowest
  })
  assert.ok(lowest * 100 >= stalledAt, 'it goes on from where it stopped')
  await bo.sees('Sent')
  await seesInRow(ana, 'Bo', 'Done')
  await ana.sees('2 of 2 tracks')

  await pass(5000)
  await bo.sees('waiting for host')
  assert.notEqual(await ana.role('textbox', 'Name the take').inputValue(), '')
})

test('one song follows the last in three taps, and a false start can be discarded', async t => {
  const { phones: [ana], run, pass } = await openLobby(t, 2)
  await ana.tap('Record')
  await pass(4000)
  await ana.tap('Stop')
  await pass(1000)
  await ana.tap('Record another')
  await pass(200)
  await ana.tap('Record')
  await pass(3000)
  await ana.tap('Stop')
  await pass(1000)
  await ana.tap('Discard this take')
  await ana.tap('Discard')
  await pass(1000)
  await ana.sees('Your room')
  assert.deepEqual(await run(({ world, core }) => core.takes.getTakes(world.phones[0].state()).map(take => take.name.slice(-6))), ['take 1'])
})

test('a second tap on Stop does not skip the naming', async t => {
  const { page, phones: [ana], pass } = await openLobby(t, 2)
  await ana.tap('Record')
  await pass(4000)
  await tapTwice(page, ana.role('button', 'Stop'), async () => {
    await pass(600)
    await ana.role('button', 'Save and mix').waitFor()
  })
  await pass(1000)
  assert.ok(await ana.role('button', 'Save and mix').isVisible())
})

test('a host whose own disk is full is told so, and no member is blamed', async t => {
  const { phones: [ana, bo], run, pass } = await openLobby(t, 2)
  await ana.tap('Record')
  await pass(10000)
  await run(({ world }) => world.phones[0].setFreeBytes(50000))
  await ana.tap('Stop')
  await pass(2000)
  await ana.sees('This phone is out of storage')
  await bo.sees('The host’s phone is out of storage')
  assert.equal(await ana.screen.getByText(/Out of reach/).count(), 0)
})

test('a member out of reach for 60 s has failed, and Skip leaves its track on that phone, marked unsent', async t => {
  const { phones: [ana, bo], pass } = await openLobby(t, 2)
  await ana.tap('Record')
  await pass(4000)
  await bo.control('Wi-Fi').uncheck()
  await ana.tap('Stop')
  await pass(70000)
  await seesInRow(ana, 'Bo', 'Failed')

  await ana.tap('Skip Bo')
  await ana.tap('Save and mix')
  await pass(1000)
  await ana.tap('Record another')
  await ana.sees('Your room')

  await bo.tap('Leave')
  await bo.screen.getByRole('dialog').getByRole('button', { name: /^Leave/ }).click()
  await pass(2000)
  await bo.tap('Takes')
  await bo.sees('Unsent')
})
