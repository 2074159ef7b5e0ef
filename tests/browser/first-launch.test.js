import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openSimulator } from './support/index.js'
import { enterName } from './support/steps.js'

const untilStored = ({ world }) => world.run(1000)

test('acceptance 1: a fresh install asks for a name, refuses an empty one, and shows "Ana" on Home', async t => {
  const { phones: [phone], run } = await openSimulator(t, { options: { named: false } })
  await phone.tap('Continue')
  await phone.sees('Enter a name')
  await enterName(phone, 'x'.repeat(21))
  await phone.sees('Use 20 characters or fewer')
  assert.equal(await phone.role('textbox', 'Your name').inputValue(), 'x'.repeat(21))

  await enterName(phone, 'Ana')
  await phone.role('heading', 'Ana').waitFor()
  for (const name of ['Create room', 'Join room', 'Takes']) assert.ok(await phone.role('button', name).isEnabled(), name)

  await run(untilStored)
  await phone.relaunch()
  await phone.role('heading', 'Ana').waitFor()
})

test('Settings changes the name and the default format for good, and shows the licences', async t => {
  const { phones: [phone], run } = await openSimulator(t, { phones: [{ os: 'android' }] })
  await phone.tap('Settings')
  await phone.tap('Change your name, Ana')
  await phone.type('Your name', '<b>José 李')
  await phone.control('System back').click()
  await phone.tap('Keep editing')
  assert.equal(await phone.role('textbox', 'Your name').inputValue(), '<b>José 李', 'the back button keeps what was typed')
  await phone.tap('Save')
  await phone.screen.getByRole('radio', { name: 'WAV' }).click()

  await run(untilStored)
  await phone.relaunch()
  await phone.role('heading', '<b>José 李').waitFor()
  await phone.tap('Settings')
  assert.ok(await phone.screen.getByRole('radio', { name: 'WAV' }).isChecked())

  assert.equal(await phone.screen.getByText(/feedback/i).count(), 0, 'app.json gives no address for it')
  await phone.tap('Licences')
  await phone.screen.getByRole('button', { name: /^FFmpeg/ }).click()
  await phone.screen.getByText(/GNU LESSER GENERAL PUBLIC LICENSE/i).first().waitFor()
  await phone.control('System back').click()
  await phone.role('heading', 'Settings').waitFor()
})
