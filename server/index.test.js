import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { connect } from 'node:net'
import { test } from 'node:test'
import fc from 'fast-check'
import { createManualClock } from '../tests/support/manual-clock.js'
import { RELAY_COMMAND, connectClient, spawnRelay } from '../tests/support/relay-process.js'
import { startRelay } from './index.js'
import { createSourceReader } from './source.js'
import { serveWebSockets } from './web-sockets.js'

const who = displayName => ({ displayName, deviceId: `id-${displayName}`, networkFingerprint: 'studio', lanAddress: null })
const health = async url => (await fetch(`${url.replace('ws', 'http')}/health`)).json()

test('the relay process serves a room, shrugs off bad input, logs no names or codes, and stops cleanly', async t => {
  const { url, log, stop } = await spawnRelay()
  t.after(stop)
  const [ana, bo, noisy] = await Promise.all([url, url, url].map(url => connectClient(url)))
  const { code } = await ana.ask({ type: 'create_room', ...who('Anastasia') })

  for (const bytes of fc.sample(fc.uint8Array(), { seed: 1, numRuns: 50 })) {
    assert.equal((await noisy.askRaw(bytes)).code, 'bad_message')
    assert.equal((await noisy.askRaw(Buffer.from(bytes).toString('latin1'))).code, 'bad_message')
  }
  noisy.socket.send('x'.repeat(40_000))
  assert.equal(await noisy.closed, 1009)

  assert.equal((await bo.ask({ type: 'join_room', code, ...who('Bo') })).members.length, 2)
  assert.deepEqual(await health(url), { status: 'ok', rooms: 1, connections: 2 })
  assert.equal(await stop(), 0)
  assert.equal(await ana.closed, 1001)
  assert.deepEqual(log, [`Relay listening on ${url}`, 'Relay stopped'])
})

test('limits and the trusted proxy come from the environment', async t => {
  const { url, stop } = await spawnRelay({ NEW_ROOMS_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' })
  t.after(stop)
  const createFrom = async source => (await connectClient(url, { headers: { 'x-forwarded-for': source } })).ask({ type: 'create_room', ...who('Ana') })
  assert.equal((await createFrom('203.0.113.1')).type, 'joined')
  assert.equal((await createFrom('203.0.113.1')).code, 'rate_limited')
  assert.equal((await createFrom('203.0.113.2')).type, 'joined')
})

test('a bad setting is named, and the relay does not start', () => {
  for (const [name, value] of [['PORT', 'eighty'], ['NEW_ROOMS_PER_HOUR', '0'], ['TRUSTED_PROXIES', '10.0.0.0/33']]) {
    const { status, stderr } = spawnSync(process.execPath, RELAY_COMMAND, { env: { ...process.env, [name]: value }, encoding: 'utf8' })
    assert.equal(status, 1)
    assert.match(stderr, new RegExp(`could not start: ${name} must`))
  }
})

test('a socket that answers no ping is swept', async t => {
  const clock = createManualClock()
  const { url, close } = await startRelay({ port: 0, clock })
  t.after(close)
  const [alive, dead] = await Promise.all([connectClient(url), connectClient(url, { autoPong: false })])
  clock.pass(20_000)
  await once(alive.socket, 'ping')
  await alive.askRaw('after the pong')
  clock.pass(20_000)
  await dead.closed
  assert.equal((await alive.ask({ type: 'create_room', ...who('Ana') })).type, 'joined')
})

test('a forwarded address is believed only from a trusted proxy, and an IPv6 home is one source', () => {
  const sourceOf = (proxies, remoteAddress, forwarded) => createSourceReader(proxies)({ socket: { remoteAddress }, headers: { 'x-forwarded-for': forwarded } })
  assert.equal(sourceOf([], '::ffff:203.0.113.1', '203.0.113.9'), '203.0.113.1')
  assert.equal(sourceOf(['10.0.0.0/8'], '10.1.1.1', '203.0.113.9, 203.0.113.1, 10.2.2.2'), '203.0.113.1')
  assert.equal(sourceOf(['10.0.0.0/8'], '10.1.1.1', 'nonsense'), '10.1.1.1')
  assert.equal(sourceOf([], '2001:db8::1'), sourceOf([], '2001:0db8:0:0:aa:bb:cc:dd'))
  assert.notEqual(sourceOf([], '2001:db8::1'), sourceOf([], '2001:db8:0:1::1'))
})

const joined = (...parts) => fc.tuple(...parts).map(texts => texts.join(''))
const oddText = fc.string({ unit: fc.constantFrom(...'0123456789abcdef:.%/[] ') })
const hop = fc.oneof(fc.ipV4Extended(), fc.ipV6(), joined(fc.ipV6(), fc.constant('%'), oddText), oddText, fc.string())
const forwardedFor = fc.array(hop, { maxLength: 4 }).map(hops => hops.join(','))

test('any X-Forwarded-For gives a source, and every spelling of an address gives the same one', () => {
  const read = createSourceReader(['127.0.0.1', 'fe80::/10'])
  const sourceOf = forwarded => read({ socket: { remoteAddress: '127.0.0.1' }, headers: { 'x-forwarded-for': forwarded } })
  fc.assert(fc.property(forwardedFor, header => /^(\d+(\.\d+){3}|[\da-f]+(:[\da-f]+){3})$/.test(sourceOf(header))), {
    seed: 1, numRuns: 2000, examples: [['fe80::1%a:b:c:d:e:f:g:h']]
  })
  assert.equal(sourceOf('::FFFF:cb00:7101'), '203.0.113.1')
  assert.equal(sourceOf('2001:db8::1:2:3:203.0.113.1'), sourceOf('2001:DB8:0:1::'))
})

test('no request ends the relay, or disturbs a room', async t => {
  const { url, log, stop } = await spawnRelay({ TRUSTED_PROXIES: '127.0.0.1', CONNECTIONS_PER_SOURCE: '1000' })
  t.after(stop)
  const { code } = await (await connectClient(url)).ask({ type: 'create_room', ...who('Ana') })

  const mostly = usual => fc.oneof({ arbitrary: fc.constant(usual), weight: 12 }, fc.string())
  const header = (name, value) => joined(fc.constant(`${name}: `), value, fc.constant('\r\n'))
  const head = joined(
    mostly('GET'), fc.constant(' '), fc.oneof(mostly('/'), mostly('/health'), fc.webPath()), mostly(' HTTP/1.1'), fc.constant('\r\n'),
    header('Host', mostly('localhost')),
    header('Connection', mostly('Upgrade')),
    header('Upgrade', mostly('websocket')),
    header('Sec-WebSocket-Version', mostly('13')),
    header('Sec-WebSocket-Key', mostly(btoa('sixteen bytes...'))),
    header('Sec-WebSocket-Protocol', mostly('chat')),
    header('X-Forwarded-For', forwardedFor),
    fc.constant('\r\n')
  )
  const requests = fc.sample(fc.tuple(head, fc.uint8Array(), fc.boolean()), { seed: 1, numRuns: 300 })
  let upgrades = 0
  for (const [text, frames, resets] of requests) {
    // The relay may answer with a reset of its own.
    const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {})
    socket.on('data', answer => {
      if (answer.includes('101 Switching')) upgrades++
    })
    socket.write(Buffer.concat([Buffer.from(text), frames]), () => resets ? socket.resetAndDestroy() : socket.end())
    await new Promise(resolve => socket.on('close', resolve))
  }

  assert.ok(upgrades > 30, `only ${upgrades} requests got as far as a WebSocket`)
  assert.equal((await (await connectClient(url)).ask({ type: 'join_room', code, ...who('Bo') })).members.length, 2)
  assert.equal(await stop(), 0)
  assert.deepEqual(log, [`Relay listening on ${url}`, 'Relay stopped'])
})

test('a fault while accepting a client closes that socket alone, and the log quotes nothing of it', async t => {
  const server = createServer()
  const log = []
  const sourceOf = () => { throw new RangeError('Anastasia') }
  serveWebSockets(server, { relay: {}, limits: {}, sourceOf, log: line => log.push(line) })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  t.after(() => server.close())
  const { closed } = await connectClient(`ws://127.0.0.1:${server.address().port}`)
  assert.equal(await closed, 1011)
  assert.match(log[0], /^Dropped a client after a fault: RangeError\n +at /)
  assert.doesNotMatch(log[0], /Anastasia/)
})
