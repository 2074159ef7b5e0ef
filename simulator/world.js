import { getProfile, profileActions } from '#core/profile'
import { createStage } from './audio/index.js'
import { createAir } from './network/air.js'
import { createRelay } from './network/relay.js'
import { createPhone } from './phone/index.js'
import { createRandom } from './random.js'
import { parseScenario } from './scenario/parse.js'
import { createScheduler } from './scheduler.js'

export const FIXED_DATE_MS = Date.UTC(2026, 11, 5, 19)
const LAUNCH_MS = 1000
const PATIENCE_MS = 60000
const NAME_SAVED_MS = 20

/**
 * Virtual phones in a shared room and Wi-Fi, launched and named. It runs in Node and in a browser.
 *
 * @param {object} description a scenario (docs/simulator.md), with samples and delays in place of its files' paths
 * @param {object} [options]
 * @param {'aac' | 'blank'} [options.codec] 'blank' stores silent packets of the real size, at no cost
 * @param {boolean} [options.launched] false leaves every app closed, so that a disk can be filled first
 * @param {boolean} [options.named] false leaves every phone at its first launch
 * @param {string | null} [options.relayUrl] null is a build with no relay
 * @param {Function} [options.WebSocket] reaches a real relay at `relayUrl`, in place of the in-process one
 * @param {number} [options.startDateMs] the date at room time 0
 */
export async function createWorld (description, options = {}) {
  const { codec = 'aac', launched = true, named = true } = options
  const { relayUrl = 'wss://relay.invalid', WebSocket, startDateMs = FIXED_DATE_MS } = options
  const scenario = parseScenario(description)
  const scheduler = createScheduler()
  const random = createRandom(scenario.seed)
  const errors = []

  const stage = await createStage({ scheduler, scenario, random: random.fork('stage'), codec })
  const air = createAir({ scheduler, scenario, random: random.fork('air') })
  const relay = createRelay({ scheduler, random: random.fork('relay'), startDateMs, WebSocket })
  const phones = scenario.phones.map((spec, index) => createPhone({
    index,
    spec,
    scheduler,
    air,
    relay,
    startDateMs,
    random: random.fork(`phone ${index}`),
    sound: stage.phone(index),
    config: { relayUrl, sentryDsn: 'simulated', version: 'simulator' },
    reportError: error => errors.push(error)
  }))

  async function runUntil (isDone, withinMs = PATIENCE_MS) {
    if (await scheduler.runTo(scheduler.nowMs() + withinMs, isDone)) return
    throw new Error(`Not within ${withinMs} ms of room time: ${isDone}`, { cause: errors[0] })
  }

  async function finish (promise, withinMs) {
    let isSettled = false
    const settle = () => { isSettled = true }
    Promise.resolve(promise).then(settle, settle)
    await runUntil(() => isSettled, withinMs)
    return promise
  }

  const run = async ms => { await scheduler.runTo(scheduler.nowMs() + ms) }

  async function close () {
    for (const phone of phones) phone.kill()
    relay.stop()
    await stage.close()
  }

  async function launchAll () {
    for (const phone of phones) phone.launch()
    await runUntil(() => phones.every(phone => getProfile(phone.state()).loaded), LAUNCH_MS)
    if (!named) return
    for (const phone of phones) phone.dispatch(profileActions.nameEntered(phone.name))
    await run(NAME_SAVED_MS)
  }

  if (scenario.relay === 'up') relay.start()
  if (launched) await launchAll()

  return { scenario, scheduler, stage, phones, relay, errors, run, runUntil, finish, close }
}
