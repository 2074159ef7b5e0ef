import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openSimulator } from './support/index.js'
import { createRoom } from './support/steps.js'

test('the page adds a phone, locks one, enlarges text in place, and explains a file that is no sound', async t => {
  const { page, phones: [ana, bo] } = await openSimulator(t, { phones: 2, shown: 1, band: 'takes', options: { codec: 'blank' } })
  const code = await createRoom(ana)
  await page.getByRole('button', { name: 'Add a phone' }).click()
  await bo.role('heading', 'Bo').waitFor()
  assert.ok(await page.getByRole('button', { name: 'Add a phone' }).isDisabled())

  await bo.control('Lock').check()
  await bo.handset.getByText('Locked').waitFor()
  await bo.control('Lock').uncheck()

  await page.getByLabel('Large text').check()
  await ana.sees(code)
  assert.equal(await ana.text('1 of 8').evaluate(element => window.getComputedStyle(element).fontSize), '24px')

  await bo.handset.locator('input[type=file]').setInputFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('verse, chorus') })
  await page.getByRole('status').filter({ hasText: 'notes.txt' }).waitFor()
})
