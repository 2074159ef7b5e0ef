import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after } from 'node:test'
import { servePage } from '#simulator/page/build.js'
import { PHONES } from '#simulator/page/settings.js'
import { builtPage } from './built-page.js'
import { launchChromium } from './chromium.js'
import { findPhone } from './phone.js'

const NAMES = ['Ana', 'Bo', 'Cy', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal', 'Ivy']
// Long, since only a failing test ever waits this out, and the computer may be busy.
const PATIENCE_MS = 60000

let shared = null

async function startShared () {
  const server = await servePage(await builtPage())
  try {
    return { server, browser: await launchChromium() }
  } catch (error) {
    await server.close()
    throw error
  }
}

after(() => shared?.then(({ server, browser }) => Promise.all([server.close(), browser.close()]), () => {}))

/** Opens a page of phones for one test, which fails on any error in the page or its console. */
export async function visit (t, { url, settings, contextOptions }) {
  const { server, browser } = await (shared ??= startShared())
  const context = await browser.newContext({ viewport: { width: 1280, height: 900 }, locale: 'en-GB', timezoneId: 'UTC', ...contextOptions })
  context.setDefaultTimeout(PATIENCE_MS)
  const page = await context.newPage()
  const errors = []
  page.on('console', message => message.type() === 'error' && errors.push(message.text()))
  page.on('pageerror', error => errors.push(error.stack))
  t.after(async () => {
    const unshown = await page.evaluate(() => window.simulator?.then(({ world }) => world.errors.map(error => error.stack), () => []))
    await context.close()
    errors.push(...unshown ?? [])
    // Printed too, since a test that has already failed hides this assertion.
    for (const error of errors) t.diagnostic(error)
    assert.deepEqual(errors, [])
  })

  if (settings) await page.route('**/settings.json', route => route.fulfill({ json: settings }))
  await page.goto(url ?? server.url)
  const phoneCount = await page.evaluate(async () => (await window.simulator).world.phones.length)
  const phones = Array.from({ length: phoneCount }, (_, index) => findPhone(page, index))
  for (const phone of phones.slice(0, await page.locator('iframe').count())) await phone.screen.getByRole('button').first().waitFor()

  /**
   * Runs `job({ world, core, band, seedTake, setSpeed }, argument)` inside the page. The pace of room time is held
   * meanwhile, so the job may run the world itself, as fast as it goes.
   */
  const run = (job, argument) => page.evaluate(`Promise.all([window.simulator, import('/kit.js')])
    .then(([simulator, { kit }]) => simulator.aside(() => (${job})({ ...simulator, ...kit }, ${JSON.stringify(argument)})))`)

  /** The file that `tap` makes a phone share. */
  async function sharedFile (tap) {
    const [download] = await Promise.all([page.waitForEvent('download'), tap()])
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
  }

  /** The errors that the apps have reported, which then no longer fail the test. */
  async function takeReports () {
    const unshown = await run(({ world }) => world.errors.splice(0).map(error => error.stack))
    return [...new Set([...errors.splice(0), ...unshown].map(stack => stack.split('\n')[0]))]
  }

  return { page, phones, run, sharedFile, takeReports }
}

/**
 * Opens the page with the phones that a test wants, named and on the in-process relay.
 *
 * @param {object} [wanted] these, and any of the page's own settings (simulator/page/settings.js)
 * @param {number | object[]} [wanted.phones] how many, or each one's part of the scenario; named Ana, Bo, Cy and so on
 * @param {object} [wanted.context] options for the browser's context, such as `colorScheme`
 */
export function openSimulator (t, { phones = 1, scenario, options, context, ...rest } = {}) {
  const specs = (Array.isArray(phones) ? phones : Array(phones).fill({})).map((spec, index) => ({ ...PHONES[index], name: NAMES[index], ...spec }))
  const settings = { shown: specs.length, band: null, scenario: { ...scenario, phones: specs }, options: { named: true, ...options }, ...rest }
  return visit(t, { settings, contextOptions: context })
}
