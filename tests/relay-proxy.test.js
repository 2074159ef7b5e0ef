// The relay behind a real nginx with TLS, set up as docs/relay.md says, on loopback.
import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { test } from 'node:test'
import { setTimeout as realTime } from 'node:timers/promises'
import { WebSocket } from 'ws'
import { gatherBand } from '#simulator/band.js'
import { makeScratchFolder, readText, run, succeeds, unlessInstalled } from './native/support.js'
import { openWorld } from './support/phones.js'
import { connectClient, spawnRelay } from './support/relay-process.js'
import { isLinked, joinRoomOf, namesOn, roomOf } from './support/room.js'

const NGINX = ['nginx', '/usr/sbin/nginx'].find(path => succeeds(path, ['-v']))
const skip = unlessInstalled(NGINX && succeeds('openssl', ['version']), 'nginx and openssl')
const STEP_MS = 10

const page = readText('docs/relay.md')
const [, SERVER_BLOCK] = /```nginx\n([^`]+)```/.exec(page)
const [, SERVER_NAME] = /server_name (\S+);/.exec(SERVER_BLOCK)
const [, TRUSTED_PROXIES] = /^TRUSTED_PROXIES=(\S+) npm run relay$/m.exec(page)

async function findFreePort () {
  const server = createServer()
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

/** Resolves to the proxy's URL, and the TLS options with which a client trusts its certificate alone. */
async function startNginx (t, relayUrl) {
  const folder = makeScratchFolder()
  const port = await findFreePort()
  run('openssl', [
    'req', '-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes', '-subj', `/CN=${SERVER_NAME}`,
    '-keyout', join(folder, 'privkey.pem'), '-out', join(folder, 'fullchain.pem')
  ])
  const block = SERVER_BLOCK
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:8787', new URL(relayUrl).host)
    .replaceAll('/etc/ssl/relay', folder)
  assert.deepEqual(block.match(/(listen|proxy_pass) [^ ;]+/g), [`listen 127.0.0.1:${port}`, `proxy_pass http://${new URL(relayUrl).host}`])
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(kind => `${kind}_temp_path ${folder}/${kind};`)
  writeFileSync(join(folder, 'nginx.conf'), `
    daemon off; pid ${folder}/pid; error_log stderr notice; events {}
    http { access_log off; ${tempPaths.join(' ')} ${block} }`)

  const nginx = spawn(NGINX, ['-e', 'stderr', '-p', folder, '-c', 'nginx.conf'], { stdio: ['ignore', 'ignore', 'pipe'] })
  const exited = once(nginx, 'exit')
  t.after(() => {
    nginx.kill()
    return exited
  })
  const log = []
  await new Promise((resolve, reject) => {
    createInterface(nginx.stderr).on('line', line => line.includes('start worker process') ? resolve() : log.push(line))
    exited.then(() => reject(new Error(`nginx did not start:\n${log.join('\n')}`)))
  })
  return { url: `wss://127.0.0.1:${port}`, tls: { ca: readFileSync(join(folder, 'fullchain.pem')), servername: SERVER_NAME } }
}

/** Keeps room time from outrunning the other processes. */
function keepPace (t, { scheduler }) {
  const step = () => t.signal.aborted || scheduler.hold(realTime(STEP_MS), STEP_MS).then(step)
  step()
}

const countsAt = async ({ url }) => (await fetch(`${url.replace('ws', 'http')}/health`)).json()

test('through nginx and TLS, a room keeps its code and its members over a restart of the relay', { skip }, async t => {
  let relay = await spawnRelay({ TRUSTED_PROXIES })
  t.after(() => relay.stop())
  const { url, tls } = await startNginx(t, relay.url)
  const SecureWebSocket = function (url) { return new WebSocket(url, tls) }
  const phones = [{ name: 'Ana' }, { name: 'Bo', os: 'android' }, { name: 'Cy' }, { name: 'Dee', network: 'cafe' }]
  const world = await openWorld(t, phones, {}, { relayUrl: url, WebSocket: SecureWebSocket })
  const [ana, bo, cy, dee] = world.phones
  keepPace(t, world)

  const code = await gatherBand(world, { phones: [ana, bo], withinMs: 15_000 })
  assert.equal((await countsAt(relay)).rooms, 1)

  assert.equal(await relay.stop(), 0)
  await assert.rejects(connectClient(url, tls), /502/)
  await world.run(1000)
  relay = await spawnRelay({ TRUSTED_PROXIES, PORT: new URL(relay.url).port })
  for (let tries = 0; (await countsAt(relay)).rooms === 0 && tries < 100; tries++) await world.run(200)

  // Only the relay can know of a room on another Wi-Fi.
  assert.equal((await joinRoomOf(world, dee, ana)).code, 'different_network')
  assert.equal(await joinRoomOf(world, cy, ana), null)
  await world.runUntil(() => namesOn(bo).length === 3)
  assert.equal(roomOf(ana).code, code)
  assert.ok(isLinked(bo, ana))
})

test('through nginx, each client counts as its own source, whatever it claims', {
  skip: skip || (process.platform !== 'linux' && 'needs all of 127/8 on loopback')
}, async t => {
  const relay = await spawnRelay({ TRUSTED_PROXIES, NEW_ROOMS_PER_HOUR: '1' })
  t.after(relay.stop)
  const { url, tls } = await startNginx(t, relay.url)

  async function createFrom (localAddress, claimed) {
    const client = await connectClient(url, { ...tls, localAddress, headers: { 'x-forwarded-for': claimed } })
    const host = { displayName: 'Ana', deviceId: 'ana', networkFingerprint: 'studio', lanAddress: null }
    const { type, code } = await client.ask({ type: 'create_room', ...host })
    return type === 'error' ? code : type
  }

  assert.equal(await createFrom('127.0.0.2', '203.0.113.1'), 'joined')
  assert.equal(await createFrom('127.0.0.2', '203.0.113.2'), 'rate_limited')
  assert.equal(await createFrom('127.0.0.3', 'fe80::1%a:b:c:d:e:f:g:h'), 'joined')
})
