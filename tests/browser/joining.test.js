import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openSimulator } from './support/index.js'
import { createRoom, joinRoom, rowOf, seesInRow, tapCode } from './support/steps.js'

const options = { codec: 'blank' }
const seesDigits = (phone, code) => phone.role('status', `Room code: ${[...code].join(' ')}`).waitFor()

test('acceptance 2: Create room shows a 4-digit code, and the host in the member list', async t => {
  const { phones: [ana] } = await openSimulator(t, { options })
  assert.match(await createRoom(ana), /^\d{4}$/)
  await seesInRow(ana, 'Ana', 'Ready')
  await ana.sees('The microphone is on. Nothing is saved outside a take.')
  assert.ok(await ana.role('button', 'Record').isDisabled())
})

test('acceptance 3: a second phone enters the code and is ready in the host’s list within 5 s', async t => {
  const { phones: [ana, bo], run } = await openSimulator(t, { phones: 2, options })
  const code = await createRoom(ana)
  await bo.tap('Join room')

  // Room time stands still but for these five seconds.
  await run(({ setSpeed }) => setSpeed(0))
  await tapCode(bo, code)
  await run(({ world }) => world.run(5000))
  await seesInRow(ana, 'Bo', 'Ready')
  await bo.sees('waiting for host')
  await seesInRow(bo, 'Ana', 'Host')
  assert.ok(await ana.role('button', 'Record').isEnabled())
})

test('acceptance 4: a phone on a different network gets the different-Wi-Fi error, and is not listed', async t => {
  const { phones: [ana, bo] } = await openSimulator(t, { phones: 2, options, speed: 3 })
  const code = await createRoom(ana)
  await bo.control('Other network').check()
  await joinRoom(bo, code)
  await bo.sees('This room is on a different Wi-Fi. Connect to the same network.')
  await ana.sees('1 of 8')
  assert.equal(await rowOf(ana, 'Bo').count(), 0)

  await bo.control('Other network').uncheck()
  await bo.stopsSeeing('This room is on a different Wi-Fi. Connect to the same network.')
  await bo.tap('Join')
  await seesInRow(ana, 'Bo', 'Ready')
})

test('acceptance 5: 0000 with no such room says "Room not found", and the digits stay', async t => {
  const { phones: [ana] } = await openSimulator(t, { options, speed: 3 })
  await joinRoom(ana, '0000')
  await ana.sees('Room not found')
  await seesDigits(ana, '0000')

  await ana.tap('Delete digit')
  await ana.stopsSeeing('Room not found')
  await seesDigits(ana, '000')
})

test('a pasted code joins, and other pasted text is refused', async t => {
  const { phones: [ana, bo], run } = await openSimulator(t, { phones: 2, options })
  const code = await createRoom(ana)
  async function paste (text) {
    await run(({ world }, text) => { world.phones[1].clipboard = text }, text)
    await bo.tap('Paste')
  }

  await bo.tap('Join room')
  await paste('12a4')
  await bo.sees('Enter the 4-digit code')
  await paste(`Room code ${code.slice(0, 2)}-${code.slice(2)}`)
  await bo.sees('waiting for host')
})

test('with the relay down, a band continues on its Wi-Fi, and the host can remove a member', async t => {
  const { page, phones: [ana, bo] } = await openSimulator(t, { phones: 2, options, speed: 3 })
  await page.getByLabel('Relay').uncheck()
  await ana.tap('Create room')
  await ana.sees('Can’t reach the server. Try again.')
  await joinRoom(bo, await createRoom(ana, 'Continue on this Wi-Fi'))
  await seesInRow(ana, 'Bo', 'Ready')

  await ana.tap('Remove Bo')
  await ana.tap('Remove')
  await bo.sees('The host removed you from the room')
  await ana.sees('1 of 8')
})

test('with no Wi-Fi, Create and Join wait for "This phone is the hotspot"', async t => {
  const { phones: [ana] } = await openSimulator(t, { phones: [{ hotspot: true }], options })
  await ana.sees('Connect to the same Wi-Fi as your band')
  for (const name of ['Create room', 'Join room']) assert.ok(await ana.role('button', name).isDisabled(), name)
  await ana.tap('This phone is the hotspot')
  await ana.tap('It isn’t the hotspot')
  await ana.sees('Connect to the same Wi-Fi as your band')
  await ana.tap('This phone is the hotspot')
  assert.match(await createRoom(ana), /^\d{4}$/)
  await ana.sees('Using this phone’s hotspot')
})

test('a refused permission blocks Create and Join, and leads to Settings', async t => {
  const { phones: [ana], run } = await openSimulator(t, { options, speed: 3 })
  const allow = granted => run(({ world }, granted) => Object.entries(granted).forEach(entry => world.phones[0].setPermission(...entry)), granted)

  await allow({ microphone: false })
  await ana.tap('Create room')
  await ana.sees('Allow the microphone to record')
  await ana.tap('Open Settings')
  await run(({ world }) => world.runUntil(() => world.phones[0].settingsOpened === 1))

  await allow({ microphone: true, localNetwork: false })
  await ana.tap('Join room')
  await ana.sees('Allow local network access')

  await allow({ localNetwork: true })
  await ana.tap('Back')
  assert.match(await createRoom(ana), /^\d{4}$/)
})

/** Whether all of it is on screen, without scrolling. */
const isInSight = locator => locator.evaluate(element => {
  const { left, right, top, bottom } = element.getBoundingClientRect()
  return [top + 2, bottom - 2].every(y => document.elementsFromPoint((left + right) / 2, y).includes(element))
})

test('with the largest text, the next steps on Home and Join are in sight', async t => {
  const { page, phones: [ana] } = await openSimulator(t, { options, speed: 4, fontScale: 2 })
  await page.getByLabel('Relay').uncheck()
  await ana.tap('Create room')
  assert.ok(await isInSight(ana.role('button', 'Continue on this Wi-Fi')))
  await joinRoom(ana, '0000')
  await ana.sees('Room not found')
  assert.ok(await isInSight(ana.role('button', 'Try again')))
})

test('a phone that is off the Wi-Fi says so, and does not vouch for the others or blame them', async t => {
  const { phones: [ana, bo], run } = await openSimulator(t, { phones: 2, options, speed: 3, fontScale: 2 })
  const setWifi = (index, isOn) => run(({ world }, [index, isOn]) => world.phones[index].setWifi(isOn), [index, isOn])
  await joinRoom(bo, await createRoom(ana))
  await seesInRow(ana, 'Bo', 'Ready')

  await setWifi(1, false)
  await run(({ world }) => world.run(66_000))
  for (const phone of [ana, bo]) await seesInRow(phone, 'Bo', 'Failed')
  await seesInRow(bo, 'Ana', 'Unknown')
  await rowOf(bo, 'Bo').scrollIntoViewIfNeeded()
  assert.ok(await isInSight(bo.text('This phone is off the Wi-Fi')))

  await setWifi(1, true)
  await seesInRow(ana, 'Bo', 'Ready')
  await setWifi(0, false)
  await ana.sees('This phone is off the Wi-Fi')
  await bo.sees('Can’t reach the host')
  await seesInRow(ana, 'Bo', 'Unknown')
  assert.equal(await ana.screen.getByText(/Unlock it/).count(), 0)
})

test('the lobby names a call, holds "Too loud" long enough to read, and suggests Do Not Disturb once', async t => {
  const { phones: [ana, bo], run } = await openSimulator(t, { phones: 2, options, speed: 3 })
  const quietTip = 'Turn on Do Not Disturb, so that a call can’t break into a take.'
  const tooLoud = 'Too loud. Move the phone further from the instrument.'
  const code = await createRoom(ana)
  await ana.sees('Each phone chirps once to line up the tracks.')
  await joinRoom(bo, code)
  await bo.sees(quietTip)
  await seesInRow(ana, 'Bo', 'In sync')

  await run(({ world }) => world.phones[1].call(6000))
  await seesInRow(ana, 'Bo', 'On a call')
  await bo.sees('A call has the microphone. It comes back when the call ends.')
  await seesInRow(ana, 'Bo', 'Ready')

  await run(({ setSpeed }) => setSpeed(0))
  const report = input => run(({ world }, input) => {
    world.phones[1].dispatch({ type: 'room/selfReported', payload: { input } })
    return world.run(200)
  }, input)
  await report('clipping')
  await seesInRow(ana, 'Bo', tooLoud)
  await report('ok')
  await run(({ world }) => world.run(8000))
  assert.ok(await ana.text(tooLoud).isVisible())
  await run(({ setSpeed }) => setSpeed(3))
  await ana.stopsSeeing(tooLoud)

  await ana.tap('Remove Bo')
  await bo.tap('Leave')
  await bo.screen.getByRole('dialog').getByRole('button', { name: 'Leave' }).click()
  await ana.stopsSeeing('Remove Bo?')
  await run(({ world }) => world.run(500))
  await bo.relaunch()
  await joinRoom(bo, code)
  await bo.sees('Before you play')
  assert.equal(await bo.text(quietTip).count(), 0)
})

test('a host is told when wrong codes have paused joining, and one tap allows it again', async t => {
  const { phones: [ana, bo], run } = await openSimulator(t, { phones: 2, options, speed: 4 })
  const code = await createRoom(ana)
  await run(async ({ world }) => {
    await world.run(500)
    const [{ disk, kill }] = world.phones
    kill()
    disk.setRecordText('room', JSON.stringify({ ...JSON.parse(disk.recordText('room')), wrongCodes: 150 }))
  })
  await ana.relaunch()
  await ana.sees('Joining is paused')
  await joinRoom(bo, code)
  await bo.sees('A room nearby has had too many wrong codes')
  await ana.tap('Allow joining')
  await bo.tap('Try again')
  await seesInRow(ana, 'Bo', 'Ready')
  await ana.stopsSeeing('Joining is paused')
})

test('Back on "Sent" asks only about leaving the room', async t => {
  const { phones: [, bo], run } = await openSimulator(t, { phones: [{}, { os: 'android' }], options, speed: 0 })
  await run(async ({ world, band, core: { transfer } }) => {
    await band.gatherBand(world)
    await band.recordTake(world, 2)
    await world.runUntil(() => transfer.getSending(world.phones[1].state())?.status === 'sent')
  })
  await bo.sees('Sent')
  await bo.control('System back').click()
  await run(({ world }) => world.run(100))
  await bo.sees('Leave the room?')
})
