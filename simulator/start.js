import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { startRelay } from '#server/index.js'
import { buildPage, servePage } from './page/build.js'

// The next free port serves when this one is taken.
const PAGE_PORT = 5173

const folder = await mkdtemp(join(tmpdir(), 'synced-band-page-'))
const signalled = Promise.race(['SIGINT', 'SIGTERM'].map(signal => once(process, signal)))
const running = []

try {
  console.log('Building the page…')
  await buildPage(folder)
  const relay = await startRelay({ host: '127.0.0.1', port: 0 })
  running.push(relay)
  const page = await servePage(folder, {
    port: Number(process.env.PORT || PAGE_PORT),
    open: Boolean(process.stdout.isTTY),
    settings: { relayUrl: relay.url }
  })
  running.push(page)
  console.log(`Relay:  ${relay.url}\nPhones: ${page.url}\nPress Ctrl+C to stop.`)
  await signalled
} catch (error) {
  console.error(`The simulator could not start: ${error.message}`)
  process.exitCode = 1
} finally {
  await Promise.all([rm(folder, { recursive: true }), ...running.map(server => server.close())])
}
