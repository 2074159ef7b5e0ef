import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import * as v from 'valibot'
import { USUAL_PORT } from '#core/link/addresses.js'
import { createFrameReader, encodeFrame } from '#core/link/frames.js'
import { toByteString } from '#core/utils'
import { gatherBand } from '#simulator/band.js'
import { openWorld } from './support/phones.js'
import { idOf, isLinked, namesOn, otherCode, roomOf } from './support/room.js'

const HELLO = encodeFrame('hello', { protocol: 1, nonce: 'nonce', tag: 'tag', hosting: null, hostAddress: null })
const TOKEN = '0'.repeat(32)

/** A room of two, and a third phone that writes to the host's listener by hand. */
async function openRoom (t) {
  const world = await openWorld(t, ['Ana', 'Bo', 'Cy'].map(name => ({ name, os: 'android' })))
  const [ana, bo, cy] = world.phones
  await gatherBand(world, { phones: [ana, bo] })

  /** Resolves, once the host has hung up, to all that it said after hello. */
  async function call (bytes) {
    const replies = []
    const reader = createFrameReader({ maxBytes: () => Infinity, onFrame: (type, body) => replies.push({ type, ...body }), onFault: assert.fail })
    await world.finish(cy.device.sockets.dial(ana.address(), USUAL_PORT, 2000).then(connection => new Promise(resolve => {
      connection.onData(reader.push)
      connection.onClose(resolve)
      connection.write(bytes)
    })), 10_000)
    assert.doesNotMatch(JSON.stringify(replies), new RegExp(`Ana|Bo|"${roomOf(ana).code}"|${idOf(ana)}`))
    return replies.slice(1).map(reply => reply.code ?? reply.type)
  }

  const askToJoin = fields => call(HELLO + encodeFrame('join_room', { code: roomOf(ana).code, deviceId: idOf(cy), displayName: 'Cy', token: TOKEN, ...fields }))
  const assertUnharmed = () => assert.deepEqual([namesOn(ana), isLinked(bo, ana), roomOf(ana).state], [['Ana', 'Bo'], true, 'open'])
  return { world, ana, bo, call, askToJoin, assertUnharmed }
}

test('the host\'s listener gives malformed input and another version a clear error, and the room goes on', async t => {
  const { call, askToJoin, assertUnharmed } = await openRoom(t)
  for (const bytes of fc.sample(fc.uint8Array({ minLength: 8 }), { seed: 1, numRuns: 20 })) assert.deepEqual(await call(toByteString(bytes)), ['bad_message'])
  assert.deepEqual(await call(encodeFrame('hello', { protocol: 2 })), ['unsupported_protocol'])
  assert.deepEqual(await call(HELLO + encodeFrame('command', { type: 'close' })), ['bad_message'])
  assert.deepEqual(await askToJoin({ displayName: 'x'.repeat(21) }), ['bad_message'])
  assert.deepEqual(await askToJoin({ deviceId: '../x' }), ['bad_message'])
  assert.deepEqual(await call(HELLO), [])
  assertUnharmed()
})

test('knowing a member\'s id and the code does not give its seat', async t => {
  const { ana, bo, call, askToJoin, assertUnharmed } = await openRoom(t)
  for (const deviceId of [idOf(ana), idOf(bo)]) {
    assert.deepEqual(await askToJoin({ deviceId }), ['seat_taken'])
    assert.deepEqual(await call(HELLO + encodeFrame('rejoin', { deviceId, proof: TOKEN, report: { type: 'ready' } })), ['not_found'])
  }
  assertUnharmed()
})

test('the host stops a phone that guesses codes', async t => {
  const { ana, askToJoin, assertUnharmed } = await openRoom(t)
  for (let guess = 0; guess < 20; guess++) assert.deepEqual(await askToJoin({ code: otherCode(roomOf(ana).code) }), ['not_found'])
  assert.deepEqual(await askToJoin(), ['rate_limited'])
  assertUnharmed()
})

test('a member\'s messages carry its proven id, are checked against their schema, and cannot command the room', async t => {
  const { world, ana, bo, assertUnharmed } = await openRoom(t)
  const heard = []
  ana.app.services.peers.on('note', v.object({ text: v.string() }), ({ from, body, payload }) => heard.push({ from, body, payload }))
  const send = (...message) => bo.app.services.peers.send(idOf(ana), ...message)
  const payload = '\xff\0'.repeat(256 * 1024)
  for (const command of [{ type: 'close' }, { type: 'start', startAtHostMs: 1 }, { type: 'remove', deviceId: idOf(bo) }]) send('command', command)
  send('note', { text: 7 })
  send('note', { text: '李', from: idOf(ana) }, payload)
  await world.runUntil(() => heard.length > 0, 2000)
  assert.deepEqual(heard, [{ from: idOf(bo), body: { text: '李' }, payload }])
  assertUnharmed()
})
