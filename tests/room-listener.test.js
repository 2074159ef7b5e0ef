import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { USUAL_PORT, beginHandshake, createLan, toEndpoint } from '#core/link'
import { createFrameReader, encodeFrame } from '#core/link/frames.js'
import { roomActions } from '#core/room'
import { toByteString } from '#core/utils'
import { gatherBand } from '#simulator/band.js'
import { attempt, idOf, isLinked, joinRoomOf, namesOn, openRoomWorld, otherCode, roomOf } from './support/room.js'

const TOKEN = '0'.repeat(32)
const UUID = '11111111-1111-4111-8111-111111111111'
const helloWith = fields => encodeFrame('hello', {
  protocol: 2, nonce: UUID, tag: TOKEN, hosting: null, hostAddress: null, goodbyes: [], ...fields
})

/** A room of two, and a third phone that talks to the host's listener by hand. */
async function openRoom (t) {
  const world = await openRoomWorld(t, ['Ana', 'Bo', 'Cy'].map(name => ({ name, os: 'android' })))
  const [ana, bo, cy] = world.phones
  await gatherBand(world, { phones: [ana, bo] })

  /** Resolves, once the host has hung up, to all that it said in clear after hello. */
  async function write (bytes) {
    const replies = []
    const onFrame = (type, body) => replies.push({ type, ...body })
    const reader = createFrameReader({ maxBytes: () => Infinity, onFrame, onFault: assert.fail })
    const connection = await world.finish(cy.device.sockets.dial(ana.address(), USUAL_PORT, 2000))
    await world.finish(new Promise(resolve => {
      connection.onData(reader.push)
      connection.onClose(resolve)
      connection.write(bytes)
    }), 10_000)
    return replies.slice(1).map(reply => reply.code ?? reply.type)
  }

  /** Goes through the handshake, then sends `request`. Resolves to the host's answer, or to why there was none. */
  function ask (secret, ...request) {
    const lan = createLan(cy.device, () => idOf(cy))
    lan.setNetwork(cy.device.network.latest())
    return world.finish(new Promise(resolve => {
      lan.setRole({
        onMeeting: meeting => beginHandshake(meeting, cy.device.random, secret, {
          onFailed: resolve,
          onSecure () {
            meeting.channel.handle({ onMessage: (type, body) => resolve(body.code ?? type) })
            meeting.channel.send(...request)
          }
        })
      })
      lan.dial(toEndpoint(ana.address()))
    }), 10_000)
  }

  const joiner = { deviceId: idOf(cy), displayName: 'Cy', token: TOKEN }
  const askToJoin = (fields, code = roomOf(ana).code) => ask({ code }, 'join_room', { ...joiner, ...fields })
  function assertUnharmed () {
    assert.deepEqual([namesOn(ana), isLinked(bo, ana), roomOf(ana).state], [['Ana', 'Bo'], true, 'open'])
  }
  return { world, ana, bo, cy, write, ask, askToJoin, assertUnharmed }
}

test('the host\'s listener gives malformed input and another version a clear error, and the room goes on', async t => {
  const { ana, write, ask, askToJoin, assertUnharmed } = await openRoom(t)
  const inClear = [
    ...fc.sample(fc.uint8Array({ minLength: 8 }), { seed: 1, numRuns: 20 }).map(toByteString),
    helloWith() + encodeFrame('command', { type: 'close' }),
    helloWith() + encodeFrame('join_room', { code: roomOf(ana).code, deviceId: UUID, displayName: 'Cy', token: TOKEN }),
    helloWith() + encodeFrame('handshake', { share: '00'.repeat(32) }),
    helloWith() + encodeFrame('handshake', { share: 'zz' })
  ]
  for (const bytes of inClear) assert.deepEqual(await write(bytes), ['bad_message'])
  assert.deepEqual(await write(helloWith({ protocol: 1 })), ['unsupported_protocol'])
  assert.deepEqual(await write(helloWith()), [])
  assert.equal(await ask({ code: roomOf(ana).code }, 'command', { type: 'close' }), 'bad_message')
  assert.equal(await askToJoin({ displayName: 'x'.repeat(21) }), 'bad_message')
  assert.equal(await askToJoin({ deviceId: '../x' }), 'bad_message')
  assertUnharmed()
})

test('knowing a member\'s id and the code does not give its seat', async t => {
  const { ana, bo, ask, askToJoin, assertUnharmed } = await openRoom(t)
  for (const deviceId of [idOf(ana), idOf(bo)]) {
    const rejoin = ['rejoin', { deviceId, report: { type: 'ready' } }]
    assert.equal(await askToJoin({ deviceId }), 'seat_taken')
    assert.equal(await ask({ code: roomOf(ana).code }, ...rejoin), 'bad_message')
    assert.equal(await ask({ key: '0'.repeat(64) }, ...rejoin), 'unknown_key')
  }
  assertUnharmed()
})

test('a guesser with ever new addresses gets 150 tries, through a relaunch, until the host allows more', async t => {
  const { world, ana, bo, cy, askToJoin, assertUnharmed } = await openRoom(t)
  const answers = []
  while (answers.at(-1) !== 'locked' && answers.length < 250) {
    answers.push(await askToJoin({}, otherCode(roomOf(ana).code)))
    if (answers.at(-1) !== 'rate_limited') continue
    cy.changeAddress()
    await world.run(100)
  }
  assert.deepEqual([answers.indexOf('rate_limited'), answers.filter(answer => answer === 'wrong_code').length], [20, 150])

  await world.run(100)
  ana.launch()
  await world.runUntil(() => isLinked(bo, ana), 6000)
  assert.equal(roomOf(ana).isLocked, true)
  assert.match((await joinRoomOf(world, cy, ana)).detail, /Allow joining/)
  assertUnharmed()

  ana.dispatch(roomActions.joiningAllowed())
  assert.equal(await joinRoomOf(world, cy, ana), null)
  assert.equal(roomOf(ana).isLocked, false)
})

test('the right code uses up no tries, however often it is refused a seat', async t => {
  const { world, ana, bo, askToJoin } = await openRoom(t)
  for (let count = 0; count < 25; count++) assert.equal(await askToJoin({ deviceId: idOf(bo) }), 'seat_taken')
  await world.run(100)
  assert.equal(JSON.parse(ana.disk.recordText('room')).wrongCodes, 0)
})

test('a joiner is told which phone needs the update', async t => {
  for (const [protocol, message] of [[1, 'The host needs to update the app'], [3, 'Update this app to join']]) {
    const world = await openRoomWorld(t, ['android', 'android'])
    const [ana, bo] = world.phones
    await world.finish(ana.device.sockets.listen(USUAL_PORT, socket => socket.write(helloWith({ protocol, hosting: UUID }))))
    const problem = await attempt(world, bo, roomActions.codeEntered('0042'))
    assert.deepEqual([problem.code, problem.message], ['unsupported_protocol', message])
  }
})

test('a false host with ever new rooms can test 12 codes on a joiner, and never sees the code or a name', async t => {
  const world = await openRoomWorld(t, ['android', { name: 'Bonnie', os: 'android' }])
  const [mock, bo] = world.phones
  const heard = []
  bo.dispatch(roomActions.codeEntered('0042'))
  await world.run(500)
  for (let count = 0; count < 20; count++) {
    const socket = await world.finish(mock.device.sockets.dial(bo.address(), USUAL_PORT, 2000))
    const share = 'd6bac480f2c386c394efc7c47adb9925dcd2630b64f240c50f8d0eec482b9157'
    const onFrame = (type, body) => heard.push({ type, ...body })
    socket.onData(createFrameReader({ maxBytes: () => Infinity, onFrame, onFault: assert.fail }).push)
    socket.write(helloWith({ hosting: mock.device.random.uuid() }) + encodeFrame('handshake', { share, proof: TOKEN }))
    await world.run(60)
  }
  await world.runUntil(() => roomOf(bo).problem, 7000)
  assert.equal(heard.filter(({ type }) => type === 'handshake').length, 12)
  assert.doesNotMatch(JSON.stringify(heard), /"0042"|Bonnie/)
})

test('a member\'s messages carry its proven id, are checked against their schema, and cannot command the room', async t => {
  const { world, ana, bo, assertUnharmed } = await openRoom(t)
  const heard = []
  ana.app.services.peers.on('removed', ({ from, body, payload }) => heard.push({ from, body, payload }))
  const send = (...message) => bo.app.services.peers.send(idOf(ana), ...message)
  const payload = '\xff\0'.repeat(256 * 1024)
  send('command', { type: 'close' })
  send('command', { type: 'start', startAtHostMs: 1 })
  send('command', { type: 'remove', deviceId: idOf(bo) })
  send('removed', { from: idOf(ana) })
  send('unheard_of', null)
  send('removed', null, payload)
  await world.runUntil(() => heard.length > 0, 2000)
  assert.deepEqual(heard, [{ from: idOf(bo), body: null, payload }])
  assertUnharmed()
})
