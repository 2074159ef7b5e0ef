import { safeParse } from 'valibot'
import { scenarioSchema } from './schema.js'

const NAMES = ['Ana', 'Bo', 'Cy', 'Dee', 'Eli', 'Fay', 'Gus', 'Hal']
const EVENTS_WITHOUT_MS = ['call', 'relay-down']

/** A fault in what the user gave, or in how the rehearsal went. Its message is all that they need to see. */
export class RehearsalError extends Error {}

function describeIssue ({ path = [], message, input, expected }) {
  const field = path.map(({ key }) => typeof key === 'number' ? `[${key}]` : `.${key}`).join('').replace(/^\./, '')
  const isAboutValue = input !== undefined && expected !== 'never'
  const value = typeof input === 'number' ? String(input) : JSON.stringify(input)?.slice(0, 60)
  return `${field || 'The scenario'} ${message}${isAboutValue ? `; it is ${value}` : ''}`
}

/** The faults that no single field shows. */
function * crossFaults ({ phones, mix, events }) {
  const noSuchPhone = index => `must be the index of a phone, from 0 to ${phones.length - 1}; it is ${index}`
  if (mix.length > phones.length) yield `mix has ${mix.length} entries for ${phones.length} phones`

  for (const [at, { blocked, hotspot, network }] of phones.entries()) {
    for (const index of blocked) if (index >= phones.length) yield `phones[${at}].blocked ${noSuchPhone(index)}`
    const owner = phones.findIndex(other => other.hotspot && other.network === network)
    if (hotspot && owner < at) {
      yield `phones[${at}].hotspot is true, but phones[${owner}] is already that network's hotspot`
    }
  }

  for (const [at, event] of events.entries()) {
    if (event.phone === undefined && event.do !== 'relay-down') yield `events[${at}].phone is missing`
    if (event.phone >= phones.length) yield `events[${at}].phone ${noSuchPhone(event.phone)}`
    if (event.ms === undefined && !EVENTS_WITHOUT_MS.includes(event.do)) yield `events[${at}].ms is missing`
    if (event.ms < 0 && event.do !== 'set-date') yield `events[${at}].ms must not be negative; it is ${event.ms}`
  }
}

/** Checks a scenario and fills in its defaults. Throws a RehearsalError with a line for each bad field. */
export function parseScenario (input) {
  const { success, output, issues } = safeParse(scenarioSchema, input, { abortPipeEarly: true })
  const faults = success ? [...crossFaults(output)] : issues.map(describeIssue)
  if (faults.length > 0) throw new RehearsalError(faults.join('\n'))

  return {
    ...output,
    musicFromSeconds: output.musicFromSeconds ?? output.recordAtSeconds,
    phones: output.phones.map((phone, index) => ({ ...phone, name: phone.name ?? NAMES[index] ?? `Phone ${index}` }))
  }
}
