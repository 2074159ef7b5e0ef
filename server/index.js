import { randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { createRelay } from './relay.js'
import { readSettings } from './settings.js'
import { createSourceReader } from './source.js'
import { serveWebSockets } from './web-sockets.js'

const REQUEST_TIMEOUT_MS = 10_000
const LOG_COUNTS_MS = 10 * 60 * 1000

const systemClock = {
  nowMs: () => performance.now(),
  dateMs: () => Date.now(),
  every (ms, run) {
    const timer = setInterval(run, ms)
    return () => clearInterval(timer)
  }
}

/**
 * Starts the relay. `settings` is any part of what `readSettings` gives, and may bring a `log` and a `clock`.
 * @returns {Promise<{ url: string, port: number, close: () => Promise<void> }>}
 */
export async function startRelay (settings = {}) {
  const defaults = readSettings({})
  const { port, host, trustedProxies, clock = systemClock, log = () => {} } = { ...defaults, ...settings }
  const limits = { ...defaults.limits, ...settings.limits }
  const sourceOf = createSourceReader(trustedProxies)

  const timeouts = { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: REQUEST_TIMEOUT_MS }
  const server = createServer(timeouts, (request, response) => {
    const isHealth = request.url.split('?')[0] === '/health'
    response.writeHead(isHealth ? 200 : 404, { 'content-type': 'application/json', 'cache-control': 'no-store' })
    response.end(JSON.stringify(isHealth ? { status: 'ok', ...relay.counts() } : { error: 'not_found' }))
  })
  await once(server.listen(port, host), 'listening')
  server.on('error', error => log(`Could not accept a connection: ${error.code}`))

  const relay = createRelay({ clock, limits, random: { uuid: randomUUID, bytes: randomBytes } })
  const stopSockets = serveWebSockets(server, { relay, clock, limits, sourceOf, log })
  const stopLogging = clock.every(LOG_COUNTS_MS, () => log(JSON.stringify(relay.counts())))

  function close () {
    stopLogging()
    stopSockets()
    relay.close()
    const closed = new Promise(resolve => server.close(() => resolve()))
    server.closeAllConnections()
    return closed
  }

  const bound = server.address()
  const hostname = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address
  return { url: `ws://${hostname}:${bound.port}`, port: bound.port, close }
}

/** The `relay` command: settings from the environment, until SIGINT or SIGTERM. */
export async function runRelay () {
  let relay
  try {
    relay = await startRelay({ ...readSettings(process.env), log: console.log })
  } catch (error) {
    console.error(`The relay could not start: ${error.message}`)
    process.exitCode = 1
    return
  }
  const signalled = Promise.race(['SIGINT', 'SIGTERM'].map(signal => once(process, signal)))
  console.log(`Relay listening on ${relay.url}`)
  await signalled
  await relay.close()
  console.log('Relay stopped')
}
