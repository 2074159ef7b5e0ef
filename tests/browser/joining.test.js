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
  await bo.tap('Try again')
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
  await paste(`${code.slice(0, 2)}-${code.slice(2)}`)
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
  await bo.role('button', 'Join room').waitFor()
  await ana.sees('1 of 8')
})

test('with no Wi-Fi, Create and Join wait for "This phone is the hotspot"', async t => {
  const { phones: [ana] } = await openSimulator(t, { phones: [{ hotspot: true }], options })
  await ana.sees('Connect to the same Wi-Fi as your band')
  for (const name of ['Create room', 'Join room']) assert.ok(await ana.role('button', name).isDisabled(), name)
  await ana.tap('This phone is the hotspot')
  assert.match(await createRoom(ana), /^\d{4}$/)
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
