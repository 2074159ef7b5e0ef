import { PROTOCOL, createRateLimit } from '#core/link'
import { parseJson, read, requestSchema } from '#core/room'
import { createDirectory } from './directory.js'
import { createRequestHandler } from './requests.js'
import { createSeating } from './seating.js'

const SWEEP_MS = 5000
// The app pings every 10 s. A seated client of the bare spec need never speak, so only its transport can tell.
const IDLE_MS = 60_000
const TEN_SECONDS_MS = 10_000

/** The relay without its transport, so that the server and the in-process stand-in are one and the same. */
export function createRelay ({ clock, random, limits }) {
  const clients = new Set()
  const countBySource = new Map()
  const directory = createDirectory(random)
  const seating = createSeating(directory, clock)
  const handle = createRequestHandler({ clock, random, limits, directory, seating })

  const stopSweeping = clock.every(SWEEP_MS, () => {
    const nowMs = clock.nowMs()
    for (const entry of directory.entries()) seating.age(entry, nowMs)
    directory.forgetClosed(nowMs)
    for (const client of clients) {
      if (nowMs - client.heardAtMs > IDLE_MS && (client.entry?.isMirror ?? true)) client.hangUp()
    }
  })

  function count (source, change) {
    const total = (countBySource.get(source) ?? 0) + change
    if (total > 0) countBySource.set(source, total)
    else countBySource.delete(source)
  }

  function answer (client, json) {
    const message = json.length <= limits.maxMessageBytes ? parseJson(json) : null
    if (message?.protocol !== undefined && message.protocol !== PROTOCOL) {
      return { code: 'unsupported_protocol', protocol: PROTOCOL }
    }
    const request = read(requestSchema, message)
    const code = request ? handle(client, request) : 'bad_message'
    return code && { code }
  }

  /**
   * @param {string} source who is counted against the limits: a public address
   * @param {{ send: (json: string) => void, close: () => void }} transport
   * @returns {{ receive: (json: string) => void, hangUp: () => void }}
   */
  function accept (source, transport) {
    const messages = createRateLimit({ count: limits.messagesPerTenSeconds, periodMs: TEN_SECONDS_MS }, clock)
    const sendJson = json => { transport.send(json) }
    const client = {
      source,
      entry: null,
      deviceId: null,
      heardAtMs: clock.nowMs(),
      sendJson,
      send: message => sendJson(JSON.stringify(message)),
      hangUp
    }

    function hangUp () {
      if (!clients.delete(client)) return
      count(source, -1)
      seating.release(client)
      transport.close()
    }

    function turnAway (code) {
      client.send({ type: 'error', code })
      hangUp()
    }

    function receive (json) {
      if (!clients.has(client)) return
      if (!messages.spend()) return turnAway('rate_limited')
      client.heardAtMs = clock.nowMs()
      const error = answer(client, json)
      if (error) client.send({ type: 'error', ...error })
    }

    clients.add(client)
    count(source, 1)
    if (clients.size > limits.maxConnections) turnAway('server_full')
    else if (countBySource.get(source) > limits.connectionsPerSource) turnAway('rate_limited')
    return { receive, hangUp }
  }

  function close () {
    stopSweeping()
    for (const client of clients) if (client.entry) seating.detach(client)
    for (const client of clients) client.hangUp()
  }

  return { accept, close, counts: () => ({ rooms: directory.count(), connections: clients.size }) }
}
