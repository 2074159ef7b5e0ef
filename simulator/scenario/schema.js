import * as v from 'valibot'
import { checkDisplayName } from '#core/profile'

const DAY_SECONDS = 24 * 60 * 60
const MAIN_NETWORK = 'studio'

/** An object with these fields and no others, so that a misspelt field is never passed over. */
function fields (entries) {
  const describe = issue => issue.expected === 'never'
    ? `is not a known field. The fields here are ${Object.keys(entries).join(', ')}`
    : 'is missing'
  const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value)
  return v.pipe(v.custom(isObject, 'must be an object'), v.strictObject(entries, describe))
}

function between (low, high) {
  const message = `must be a number from ${low} to ${high}`
  return v.pipe(v.number(message), v.minValue(low, message), v.maxValue(high, message))
}

const number = (low, high, fallback) => v.optional(between(low, high), fallback)
const flag = fallback => v.optional(v.boolean('must be true or false'), fallback)
const oneOf = (...choices) => v.picklist(choices, `must be one of ${choices.map(choice => `"${choice}"`).join(', ')}`)
const list = item => v.array(item, 'must be a list')
const text = v.pipe(v.string('must be text'), v.nonEmpty('must not be empty'))
const whole = message => v.pipe(v.number(message), v.safeInteger(message))
const phoneIndex = v.pipe(whole('must be the index of a phone'), v.minValue(0, 'must be the index of a phone'))

/** A file's path, or what the file held once it has been read. */
const file = isLoaded =>
  v.nullish(
    v.custom(value => (typeof value === 'string' && value !== '') || isLoaded(value), 'must be the path of a file'),
    null
  )
const sound = file(value => value instanceof Float32Array)

const PLACE = 'must be [x, y] in metres, within 1000'
const metres = v.pipe(v.number(PLACE), v.minValue(-1000, PLACE), v.maxValue(1000, PLACE))

const phone = fields({
  name: v.optional(v.pipe(v.string('must be text'), v.check(
    name => !checkDisplayName(name).error,
    ({ input }) => `is refused by the app ("${checkDisplayName(input).error}")`
  ))),
  os: v.optional(oneOf('ios', 'android'), 'ios'),
  hears: sound,
  at: v.optional(v.pipe(v.array(metres, PLACE), v.length(2, PLACE)), () => [0, 0]),
  clockPpm: number(-10000, 10000, 0),
  micPpm: number(-10000, 10000, 0),
  micWarmPpm: number(-1000, 1000, 0),
  micLatencyMs: number(0, 2000, 0),
  speakerLatencyMs: number(0, 2000, 0),
  speakerDb: v.optional(v.nullable(between(-200, 20)), -35),
  blockFrames: v.optional(v.pipe(between(16, 8192), v.integer('must be a whole number'))),
  mediaVolume: number(0, 1, 1),
  reportedLatencyMs: v.nullish(between(-2000, 2000), null),
  unprocessedInput: flag(true),
  hotspot: flag(false),
  network: v.optional(text, MAIN_NETWORK),
  blocked: v.optional(list(phoneIndex), () => [])
})

const network = fields({
  name: text,
  prefix: v.optional(
    v.pipe(text, v.regex(/^\d{1,3}(\.\d{1,3}){2}$/, 'must be the first three numbers of an address, as in "192.168.1"'))
  ),
  isolated: flag(false),
  internet: flag(true),
  multicast: flag(true)
})

const wifi = fields({
  baseMs: number(0, 60000, 1.5),
  jitterMs: number(0, 60000, 2),
  spikeRate: number(0, 1, 0.03),
  spikeMs: number(0, 60000, 100),
  trace: file(
    value =>
      Array.isArray(value) && value.length > 0 && value.every(line => line?.length === 2 && line.every(Number.isFinite))
  )
})

const strip = fields({ volume: number(0, 1.5, 1), pan: number(-1, 1, 0), muted: flag(false), solo: flag(false) })

const event = fields({
  atSeconds: between(-DAY_SECONDS, DAY_SECONDS),
  do: oneOf(
    'drop-audio',
    'stall',
    'set-date',
    'wifi-off',
    'lock',
    'call',
    'kill',
    'reboot',
    'slow',
    'change-input',
    'relay-down'
  ),
  phone: v.optional(phoneIndex),
  ms: v.optional(v.pipe(v.number('must be a number'), v.finite('must be a number')))
})

export const scenarioSchema = fields({
  seed: v.optional(whole('must be a whole number'), 1),
  takeSeconds: number(0.1, DAY_SECONDS, 30),
  recordAtSeconds: number(0, DAY_SECONDS, 20),
  musicFromSeconds: number(-DAY_SECONDS, DAY_SECONDS),
  relay: v.optional(oneOf('up', 'down'), 'up'),
  wifi: v.nullish(wifi, () => ({})),
  noiseDb: number(-Infinity, 0, -60),
  roomResponse: sound,
  phones: v.pipe(list(phone), v.minLength(1, 'must list a phone')),
  networks: v.optional(list(network), () => []),
  mix: v.nullish(list(v.nullish(strip, () => ({}))), () => []),
  events: v.nullish(list(event), () => [])
})
