import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readWav } from '#simulator/audio/wav.js'
import { openSimulator } from './support/index.js'
import { exportWav } from './support/steps.js'

const EMPTY = 'No takes yet — create a room to record'

/** Takes of two tracks of a tone at a quarter of full scale, a day apart and oldest first. */
async function seedTakes ({ world, seedTake }, { names, seconds }) {
  const [phone] = world.phones
  const samples = new Float32Array(48000 * seconds).map((_, frame) => Math.sin(frame * 2 * Math.PI * 440 / 48000) / 4)
  for (const [index, name] of names.entries()) {
    const createdAt = new Date(Date.UTC(2026, 11, 1 + index, 19, 30)).toISOString()
    await world.finish(seedTake(phone.device, { name, createdAt, durationMs: seconds * 1000, tracks: ['Ana', 'Bo'].map(memberName => ({ memberName, samples })) }))
  }
  phone.launch()
}

const storedFiles = ({ world }) => world.phones[0].disk.paths().filter(path => !path.startsWith('profile/'))
const peakOf = samples => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

test('acceptance 10: deleting the only take, once confirmed, shows the empty state and removes its files', async t => {
  const { phones: [ana], run } = await openSimulator(t)
  await run(seedTakes, { names: ['Jam'], seconds: 1 })
  const files = await run(storedFiles)
  assert.equal(files.filter(path => path.endsWith('.aac')).length, 2)
  async function askToDelete () {
    await ana.tap('Rename or delete Jam')
    await ana.tap('Delete')
    await ana.role('dialog', 'Delete “Jam”?').waitFor()
  }

  await ana.tap('Takes')
  await askToDelete()
  await ana.tap('Cancel')
  assert.deepEqual(await run(storedFiles), files)

  await askToDelete()
  await ana.tap('Delete')
  await ana.sees(EMPTY)
  assert.deepEqual(await run(storedFiles), [])
})

test('acceptance 12: in airplane mode a saved take plays in the Mixer and exports', async t => {
  const { phones: [ana], run, sharedFile } = await openSimulator(t, { scenario: { relay: 'down' } })
  await ana.control('Wi-Fi').uncheck()
  await run(seedTakes, { names: ['Jam'], seconds: 4 })
  await ana.sees('Connect to the same Wi-Fi as your band')
  await ana.tap('Takes')
  await ana.text('Jam').click()

  await ana.role('switch', 'Auto level').click()
  await run(({ world }) => { window.tap = world.phones[0].truth.tapOutput() })
  await ana.tap('Play')
  for (const name of ['Pause', 'Play']) await ana.role('button', name).waitFor()
  const heardPeak = await run(async () => (await window.tap.stop()).left.reduce((peak, sample) => Math.max(peak, sample), 0))

  const { bytes } = await sharedFile(() => exportWav(ana))
  const { channels: [left] } = readWav(bytes)
  assert.equal(left.length, 4 * 48000)
  for (const peak of [heardPeak, peakOf(left)]) assert.ok(Math.abs(peak - 0.5 * Math.SQRT1_2) < 0.05, `a peak of ${peak}`)
})

test('Android’s Back on an edited name asks before the name is dropped', async t => {
  const { phones: [ana], run } = await openSimulator(t, { phones: [{ os: 'android' }], options: { codec: 'blank' } })
  await run(seedTakes, { names: ['Jam'], seconds: 1 })
  await ana.tap('Takes')
  await ana.tap('Rename or delete Jam')
  await ana.tap('Rename')
  await ana.type('Take name', 'Half typ')
  await ana.control('System back').click()
  await ana.tap('Keep editing')
  assert.equal(await ana.role('textbox', 'Take name').inputValue(), 'Half typ')
  await ana.control('System back').click()
  await ana.tap('Discard')
  await ana.screen.getByRole('dialog').waitFor({ state: 'detached' })
  await ana.sees('Jam')
})

test('Takes lists the newest first with its date, length and tracks, and renames', async t => {
  const { phones: [ana], run } = await openSimulator(t, { options: { codec: 'blank' } })
  await run(seedTakes, { names: ['Jam', 'Ballad'], seconds: 2 })
  await ana.tap('Takes')
  const rows = ana.screen.getByRole('button', { name: /tracks$/ })
  await rows.nth(1).waitFor()
  assert.deepEqual((await rows.allInnerTexts()).map(text => text.split('\n')), [
    ['Ballad', '00:02', '2 Dec 2026, 19:30', '2 tracks'],
    ['Jam', '00:02', '1 Dec 2026, 19:30', '2 tracks']
  ])

  await ana.tap('Rename or delete Ballad')
  await ana.tap('Rename')
  await ana.type('Take name', '  ')
  await ana.tap('Save')
  await ana.sees('Enter a name')
  await ana.type('Take name', 'Jam')
  await ana.tap('Save')
  await ana.sees('Jam (2)')
})

test('of 500 takes, only those near the screen are drawn', async t => {
  const { phones: [ana], run } = await openSimulator(t, { options: { codec: 'blank' } })
  await run(seedTakes, { names: Array.from({ length: 500 }, (_, index) => `Take ${index + 1}`), seconds: 0.1 })
  await ana.tap('Takes')
  await ana.sees('500 on this phone')
  await ana.sees('Take 480')
  assert.ok(await ana.screen.getByRole('button', { name: /tracks$/ }).count() < 100)
})
