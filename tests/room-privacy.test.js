// What someone on the Wi-Fi, or whoever runs the relay, can read and can fake.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { roomActions } from '#core/room'
import { toByteString } from '#core/utils'
import { gatherBand, gatherTake, recordTake, startTake, stopTake } from '#simulator/band.js'
import { idOf, isLinked, namesOn, openRoomWorld, roomOf } from './support/room.js'

const PHONES = [{ name: 'Anastasia', os: 'ios' }, { name: 'Bonaventure', os: 'android' }]
const EXCERPT_BYTES = 24

/** Every write of this phone to another goes through `change`. */
function tapLink ({ device: { sockets } }, change) {
  const { dial, listen } = sockets
  const tap = connection => ({ ...connection, write: (bytes, onSent) => connection.write(change(bytes), onSent) })
  sockets.dial = (...target) => dial(...target).then(tap)
  sockets.listen = (port, accept) => listen(port, connection => accept(tap(connection)))
}

/** Records this phone's traffic with the relay, both ways. `inject` is the relay saying something of its own. */
function tapRelay ({ device: { webSocket } }) {
  const { connect } = webSocket
  const tap = { texts: [] }
  webSocket.connect = (url, handlers) => {
    const passOn = receiver => text => {
      tap.texts.push(text)
      receiver(text)
    }
    const socket = connect(url, { ...handlers, onMessage: passOn(handlers.onMessage) })
    tap.inject = message => handlers.onMessage(JSON.stringify(message))
    return { ...socket, send: passOn(socket.send) }
  }
  tap.last = type => tap.texts.map(text => JSON.parse(text)).findLast(message => message.type === type)
  return tap
}

/** Bytes as they stand, in hex, and in base64 at each alignment. */
const formsOf = bytes => [bytes, Buffer.from(bytes, 'latin1').toString('hex'), ...[0, 1, 2].map(at => btoa(bytes.slice(at, at + 18)))]

test('through a take, no audio or key is on the link or the relay, and no name, id or code on the link', async t => {
  const world = await openRoomWorld(t, PHONES, { relay: 'up' }, { codec: 'aac' })
  const [host, member] = world.phones
  let link = ''
  const record = bytes => {
    link += bytes
    return bytes
  }
  for (const phone of world.phones) tapLink(phone, record)
  const relayTaps = world.phones.map(tapRelay)

  const code = await gatherBand(world)
  await recordTake(world, 4)
  await gatherTake(world)
  const { key } = JSON.parse(member.disk.recordText('room'))
  member.dispatch(roomActions.leaveConfirmed())
  await world.run(1000)

  const relay = relayTaps.flatMap(tap => tap.texts).join('')
  const tracks = host.disk.paths().filter(path => path.endsWith('.aac')).map(path => toByteString(host.disk.read(path)))
  assert.equal(tracks.length, 2)
  assert.ok(link.length > tracks[0].length && tracks[0].length > 40_000, 'the tap saw the track go by')
  assert.match(relay, /Bonaventure/, 'and the relay\'s messages')

  const secrets = [key, Buffer.from(key, 'hex').toString('latin1')]
  for (const audio of tracks) {
    for (let at = 0; at + EXCERPT_BYTES < audio.length; at += 1000) secrets.push(...formsOf(audio.slice(at, at + EXCERPT_BYTES)))
  }
  assert.equal(secrets.filter(secret => link.includes(secret) || relay.includes(secret)).length, 0)
  const personal = [...PHONES.map(({ name }) => name), ...world.phones.map(idOf)]
  assert.deepEqual(personal.filter(text => link.includes(text)), [])
  // Any four digits turn up by chance in hex, so the code is looked for as a JSON value.
  assert.doesNotMatch(link, new RegExp(`"${code}"|:${Number(code)}[,}]`))
})

test('frames that are altered, replayed or swapped on the way cost a reconnection, and nothing of the take', async t => {
  const world = await openRoomWorld(t, PHONES)
  const [host, member] = world.phones
  let tamper = null
  let previous = ''
  tapLink(host, bytes => {
    const sent = tamper?.(bytes) ?? bytes
    previous = bytes
    return sent
  })
  await gatherBand(world)
  await startTake(world)
  let connections = 0
  member.app.services.peers.onConnect(() => connections++)

  const once = change => bytes => {
    tamper = null
    return change(bytes)
  }
  const attacks = [
    once(bytes => bytes.slice(0, 9) + String.fromCharCode(bytes.charCodeAt(9) ^ 1) + bytes.slice(10)),
    once(bytes => previous + bytes),
    first => {
      tamper = once(second => second + first)
      return ''
    }
  ]
  for (const [index, attack] of attacks.entries()) {
    await world.run(1000)
    tamper = attack
    await world.runUntil(() => connections === index + 1, 3000)
    assert.equal(roomOf(member).state, 'recording')
  }
  await stopTake(world)
  await gatherTake(world)
  assert.equal(host.disk.paths().filter(path => path.endsWith('.aac')).length, 2)
})

test('a Stop, a close, a removal or a leave that the relay makes up is refused', async t => {
  const world = await openRoomWorld(t, PHONES, { relay: 'up' })
  const [host, member] = world.phones
  const [hostTap, memberTap] = world.phones.map(tapRelay)
  await gatherBand(world)
  await startTake(world)
  await world.run(2000)
  member.moveTo('next door')
  await world.run(6000)

  const real = memberTap.last('members')
  const stopped = { state: 'gathering', take: { ...real.take, stopAtHostMs: real.take.startAtHostMs + 1 } }
  for (const proofs of [real.proofs, [], undefined]) {
    for (const lie of [stopped, { state: 'closed' }]) memberTap.inject({ ...real, ...lie, seq: real.seq + 1, proofs })
    hostTap.inject({ type: 'forwarded', from: idOf(member), command: { type: 'leave', proof: proofs?.[0] } })
  }
  memberTap.inject({ type: 'error', code: 'removed', seq: real.seq + 1, proofs: real.proofs })
  await world.run(6000)
  assert.deepEqual([roomOf(member).phase, roomOf(member).state, namesOn(host).length], ['inside', 'recording', 2])
  assert.notEqual(roomOf(host).members[1].status, 'left')

  await stopTake(world)
  await world.runUntil(() => roomOf(member).state === 'gathering', 1000)
})

test('a phone that answers as the host, at its address but without the room\'s keys, ends nothing', async t => {
  const world = await openRoomWorld(t, PHONES)
  const [host, member] = world.phones
  await gatherBand(world)
  await startTake(world)
  await world.run(2000)
  host.kill()
  const seat = host.disk.recordText('room')
  host.disk.removeRecord('room')
  host.launch()
  await world.runUntil(() => roomOf(host).phase === 'outside')
  host.dispatch(roomActions.createTapped())
  await world.run(20_000)
  assert.deepEqual([roomOf(member).phase, roomOf(member).state], ['inside', 'recording'])

  host.kill()
  host.disk.setRecordText('room', seat)
  host.launch()
  await world.runUntil(() => isLinked(member, host), 5000)
})
