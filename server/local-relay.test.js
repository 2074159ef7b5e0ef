import assert from 'node:assert/strict'
import { randomBytes, randomUUID } from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { rules } from '#core/room'
import { createManualClock } from '../tests/support/manual-clock.js'
import { DEFAULT_LIMITS } from './limits.js'
import { createLocalRelay } from './local-relay.js'

const HOUR_MS = 60 * 60 * 1000
const who = (displayName, fields) => ({ displayName, deviceId: `id-${displayName}`, networkFingerprint: 'studio', lanAddress: '192.168.1.20:47417', ...fields })
const namesIn = ({ members }) => members.map(row => row.displayName)

function openRelay () {
  const clock = createManualClock()
  const relay = createLocalRelay({ clock, random: { uuid: randomUUID, bytes: randomBytes } })

  function connect (source = 'router') {
    const socket = relay.connect(source)
    const client = { heard: [], isOpen: true, close: socket.close, send: socket.send, last: () => client.heard.at(-1) }
    socket.on('message', json => client.heard.push(JSON.parse(json)))
    socket.on('close', () => { client.isOpen = false })
    /** Resolves to the first reply. */
    client.ask = async (type, fields) => {
      const count = client.heard.length
      await socket.send(JSON.stringify({ type, ...fields }))
      return client.heard[count]
    }
    return client
  }

  return { clock, connect }
}

/** Ana's room with Bo in it, made with the spec's messages and nothing more. */
async function plainRoom () {
  const relay = openRelay()
  const [ana, bo] = [relay.connect(), relay.connect()]
  const { code, sessionId, token } = await ana.ask('create_room', who('Ana'))
  await bo.ask('join_room', { code, ...who('Bo') })
  return { ...relay, ana, bo, code, sessionId, hostToken: token, join: (name, fields) => relay.connect().ask('join_room', { code, ...who(name, fields) }) }
}

/** The same, as the app makes it: Ana's phone seats Bo and the relay keeps a copy. */
async function mirroredRoom () {
  const relay = openRelay()
  const sessionId = randomUUID()
  const [anaSeat, boSeat] = ['Ana', 'Bo'].map(name => who(name, { protocol: 1, code: '0042', sessionId, deviceId: randomUUID(), token: randomBytes(16).toString('hex') }))
  const { room } = rules.join(rules.openRoom({ code: '0042', sessionId, createdAt: 'today' }, anaSeat), boSeat)
  const [ana, bo] = [relay.connect(), relay.connect()]
  await ana.ask('create_room', { ...anaSeat, room })
  await bo.ask('join_room', boSeat)
  return { ...relay, ana, bo, anaSeat, boSeat, room, join: (name, fields) => relay.connect().ask('join_room', { code: '0042', ...who(name, fields) }) }
}

test('the spec\'s messages alone carry a room from create to close', async () => {
  const { ana, bo, code, join } = await plainRoom()
  assert.match(code, /^\d{4}$/)
  assert.deepEqual(bo.heard.map(reply => [reply.type, namesIn(reply)]), [['joined', ['Ana', 'Bo']], ['members', ['Ana', 'Bo']]])
  await bo.ask('ready')
  assert.equal(ana.last().members[1].status, 'ready')
  await ana.ask('start', { startAtHostMs: 1500 })
  assert.deepEqual([bo.last().state, bo.last().startAtHostMs], ['recording', 1500])
  assert.deepEqual(await join('Cy'), { type: 'error', code: 'recording_in_progress' })
  await ana.ask('stop', { stopAtHostMs: 9000 })
  assert.deepEqual([bo.last().state, bo.last().stopAtHostMs], ['gathering', 9000])
  await bo.ask('status', { state: 'done' })
  assert.equal(ana.last().members[1].status, 'done')
  await ana.ask('status', { state: 'open' })
  await bo.ask('leave')
  assert.deepEqual(namesIn(ana.last()), ['Ana'])
  await ana.ask('close')
  assert.equal(ana.last().state, 'closed')
  assert.deepEqual(await join('Cy'), { type: 'error', code: 'not_found' })
})

test('another network and a ninth phone are refused, and learn nothing', async () => {
  const { ana, join } = await plainRoom()
  assert.deepEqual(await join('Cy', { networkFingerprint: 'home' }), { type: 'error', code: 'different_network' })
  for (const name of 'CDEFGH') assert.equal((await join(name)).type, 'joined')
  assert.deepEqual(await join('Ivy'), { type: 'error', code: 'room_full' })
  assert.equal(ana.last().members.length, 8)
})

test('only the host commands, and only the seated speak', async () => {
  const { bo, connect } = await plainRoom()
  for (const type of ['start', 'stop', 'close', 'remove']) {
    const fields = { startAtHostMs: 1, stopAtHostMs: 2, deviceId: 'id-Ana' }
    assert.equal((await bo.ask(type, fields)).code, 'not_host')
    assert.equal((await connect().ask(type, fields)).code, 'not_in_room')
  }
})

test('a dropped member is failed after 60 s, and rejoins mid-take by deviceId and sessionId', async () => {
  const { ana, bo, clock, join, sessionId } = await plainRoom()
  await ana.ask('start', { startAtHostMs: 1500 })
  bo.close()
  await clock.pass(55_000)
  assert.equal(ana.last().members[1].status, 'joined')
  await clock.pass(5000)
  assert.equal(ana.last().members[1].status, 'failed')
  assert.deepEqual((await join('Bo', { sessionId })).members.map(row => row.status), ['joined', 'joined'])
})

test('an occupied seat is not given to someone who only knows its id', async () => {
  const { join, sessionId, hostToken } = await plainRoom()
  assert.equal((await join('Bo')).code, 'seat_taken')
  assert.equal((await join('Ana', { sessionId })).code, 'seat_taken')
  assert.equal((await join('Ana', { sessionId, token: hostToken })).type, 'joined')
})

test('a code dies at 3 hours', async () => {
  const { bo, clock, join } = await plainRoom()
  clock.stall(3 * HOUR_MS - 5000)
  assert.equal((await join('Cy')).type, 'joined')
  await clock.stall(5000)
  assert.equal(bo.last().code, 'expired')
  assert.equal((await join('Dee')).code, 'not_found')
})

test('in the app\'s room a joiner gets directions, but no seat and no names, and the host gets a knock', async () => {
  const { ana, bo, join, room } = await mirroredRoom()
  assert.deepEqual(await join('Cy', { lanAddress: '192.168.1.22:47417' }), {
    type: 'joined', code: '0042', pending: true, members: [], hostAddress: room.members[0].lanAddress, sameNetwork: true
  })
  assert.deepEqual(ana.last(), { type: 'knock', lanAddress: '192.168.1.22:47417' })
  assert.deepEqual(namesIn(bo.last()), ['Ana', 'Bo'])
})

test('the app\'s room passes the host\'s changes down and a member\'s commands up, with no token for members', async () => {
  const { ana, bo, anaSeat, boSeat, room, join } = await mirroredRoom()
  const start = { startAtHostMs: 1500, takeId: 'one' }
  await ana.ask('start', { ...start, room: rules.obey(room, anaSeat.deviceId, { type: 'start', ...start }).room })
  assert.equal(bo.last().take.id, 'one')
  assert.equal((await join('Cy')).code, 'recording_in_progress')
  await bo.ask('status', { state: 'recording' })
  assert.deepEqual(ana.last(), { type: 'forwarded', from: boSeat.deviceId, command: { type: 'status', state: 'recording' } })
  assert.equal((await bo.ask('update_room', { room })).code, 'not_host')
  assert.ok(!JSON.stringify(bo.heard).includes(anaSeat.token))
})

test('without the token nobody rejoins the app\'s room or registers over it', async () => {
  const { connect, anaSeat, boSeat, room } = await mirroredRoom()
  for (const token of [undefined, boSeat.token]) {
    assert.deepEqual(await connect().ask('join_room', { ...anaSeat, token }), { type: 'error', code: 'not_found' })
    assert.equal((await connect().ask('create_room', { ...anaSeat, token, room })).code, 'code_taken')
  }
})

test('a member who missed the close is told of it', async () => {
  const { ana, bo, connect, boSeat, room } = await mirroredRoom()
  bo.close()
  await ana.ask('close', { room: { ...room, state: 'closed' } })
  assert.equal((await connect().ask('join_room', boSeat)).state, 'closed')
})

test('guessing is stopped per source, right code or not, and is forgiven with time', async () => {
  const { clock, connect, code } = await plainRoom()
  const guesser = connect('elsewhere')
  const guess = async code => (await guesser.ask('join_room', { code, ...who('Eve') })).code
  const wrong = rules.toCode(Number(code) + 1)
  for (let count = 0; count < DEFAULT_LIMITS.wrongCodesPerTenMinutes; count++) assert.equal(await guess(wrong), 'not_found')
  assert.equal(await guess(code), 'rate_limited')
  assert.equal((await connect().ask('join_room', { code, ...who('Cy') })).type, 'joined')
  clock.pass(10_000)
  assert.equal(await guess(wrong), 'not_found')
})

test('new rooms, connections and messages are limited per source', async () => {
  const { connect } = openRelay()
  const client = connect()
  const codes = new Set()
  for (let count = 0; count < DEFAULT_LIMITS.newRoomsPerHour; count++) codes.add((await client.ask('create_room', who('Eve'))).code)
  assert.equal(codes.size, DEFAULT_LIMITS.newRoomsPerHour)
  assert.equal((await client.ask('create_room', who('Eve'))).code, 'rate_limited')
  assert.equal((await connect('elsewhere').ask('create_room', who('Ana'))).type, 'joined')

  const crowd = await Array.from({ length: DEFAULT_LIMITS.connectionsPerSource }, () => connect())
  assert.deepEqual(crowd.filter(({ isOpen }) => !isOpen).map(({ heard }) => heard), [[{ type: 'error', code: 'rate_limited' }]])
  for (let count = 0; count < DEFAULT_LIMITS.messagesPerTenSeconds; count++) await client.ask('ping')
  assert.deepEqual([client.isOpen, client.last().code], [false, 'rate_limited'])
})

test('a silent app and an idle stranger are swept, and an app that pings is not', async () => {
  const { ana, bo, clock, connect } = await mirroredRoom()
  const idler = connect()
  for (let beat = 0; beat < 7; beat++) {
    clock.pass(10_000)
    await ana.ask('ping')
  }
  assert.deepEqual([ana.isOpen, bo.isOpen, idler.isOpen], [true, false, false])
})

test('another protocol version and a bad name each get a clear error', async () => {
  const client = openRelay().connect()
  assert.deepEqual(await client.ask('enter', { protocol: 2 }), { type: 'error', code: 'unsupported_protocol', protocol: 1 })
  for (const displayName of [' ', 'x'.repeat(21), 7]) assert.equal((await client.ask('create_room', who(displayName))).code, 'bad_message')
})

test('random text and ill-formed messages get an error each and harm no room', async () => {
  const { ana, clock, connect, join } = await mirroredRoom()
  const type = fc.constantFrom('create_room', 'join_room', 'update_room', 'start', 'stop', 'status', 'remove', 'close', '__proto__', 'constructor')
  const fields = fc.dictionary(fc.constantFrom('code', 'deviceId', 'token', 'sessionId', 'room', 'state', 'protocol', 'startAtHostMs'), fc.jsonValue())
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), fc.tuple(type, fields).map(([type, rest]) => JSON.stringify({ ...rest, type })))
  await fc.assert(fc.asyncProperty(junk, async text => {
    const client = connect()
    await client.send(text)
    assert.deepEqual(client.heard.map(reply => reply.type), ['error'])
    client.close()
  }), { seed: 1, numRuns: 2000 })
  clock.pass(5000)
  assert.equal((await join('Cy')).type, 'joined')
  assert.deepEqual(ana.heard.map(reply => reply.type), ['joined', 'knock'])
})

test('clients that join, drop and command in any order never crowd or double a room', async () => {
  const step = fc.tuple(fc.nat(11), fc.nat(11), fc.constantFrom('join_room', 'join_room', 'join_room', 'drop', 'leave', 'ready', 'start', 'stop', 'create_room'))
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 80 }), async steps => {
    const { ana, code, connect, sessionId } = await plainRoom()
    const clients = [ana]
    for (const [index, name, type] of steps) {
      const client = clients[index] ??= connect()
      if (type === 'drop') {
        client.close()
        clients[index] = null
        continue
      }
      await client.ask(type, { code, sessionId, startAtHostMs: name, stopAtHostMs: name, ...who(`P${name}`) })
      for (const room of client.heard.splice(0).filter(reply => reply.members)) {
        assert.ok(rules.seatsOf(room).length <= rules.MAX_SEATS)
        assert.equal(new Set(room.members.map(row => row.deviceId)).size, room.members.length)
      }
    }
  }), { seed: 2, numRuns: 150 })
})
