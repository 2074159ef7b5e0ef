import assert from 'node:assert/strict'
import { createConnection, createServer } from 'node:net'
import { test } from 'node:test'
import { setTimeout as realTime } from 'node:timers/promises'
import { WebSocket } from 'ws'
import { getTake } from '#core/takes'
import { gatherBand, gatherTake, recordTake } from '#simulator/band.js'
import { openWorld } from './support/phones.js'
import { spawnRelay } from './support/relay-process.js'
import { namesOn, roomOf } from './support/room.js'

const LOOPBACK = '127.0.0.1'
const STEP_MS = 5
const TAKE_SECONDS = 20 // more than one chunk

/** Puts Node's own TCP under a phone's socket adapter, and gives the phone the loopback address. Returns its sockets. */
function moveToLoopback (t, { libraries }) {
  const sockets = []

  // The library gives each read as base64 of its own, where Node would hold back the bytes of a partial group.
  function adopt (socket) {
    const emit = socket.emit.bind(socket)
    socket.setEncoding = () => {}
    socket.emit = (event, ...values) => event === 'data' ? emit(event, values[0].toString('base64')) : emit(event, ...values)
    sockets.push(socket)
    t.after(() => socket.destroy())
    return socket
  }

  Object.assign(libraries.TcpSocket, {
    createServer (onSocket) {
      const server = createServer(socket => onSocket(adopt(socket)))
      const listen = server.listen.bind(server)
      server.listen = (_, onListening) => listen(0, LOOPBACK, onListening)
      t.after(() => server.close())
      return server
    },
    createConnection ({ host, port }, onConnect) {
      assert.equal(host, LOOPBACK)
      return adopt(createConnection({ host, port }, onConnect))
    }
  })
  libraries.NetInfo.fetch = async () => ({ type: 'wifi', details: { ipAddress: LOOPBACK, subnet: '255.0.0.0' } })
  libraries.NetworkInfo.getGatewayIPAddress = async () => null
  return sockets
}

/** Keeps room time from outrunning another process, until the returned function is called. */
function keepPace ({ scheduler }) {
  let isPacing = true
  const step = () => isPacing && scheduler.hold(realTime(STEP_MS), STEP_MS).then(step)
  step()
  return () => { isPacing = false }
}

test('two phones on real loopback TCP meet through the real relay process, record a take and gather it', async t => {
  const relay = await spawnRelay()
  t.after(relay.stop)
  const world = await openWorld(t, [{ name: 'Ana' }, { name: 'Bo', os: 'android' }], {}, { relayUrl: relay.url, WebSocket, codec: 'aac' })
  const [ana, bo] = world.phones
  const [hostSockets] = world.phones.map(phone => moveToLoopback(t, phone))

  const stopPacing = keepPace(world)
  await gatherBand(world, { withinMs: 15_000 })
  stopPacing()
  assert.deepEqual(namesOn(bo), ['Ana', 'Bo'])
  assert.match(roomOf(bo).members[0].lanAddress, /^127\.0\.0\.1:\d+$/)
  assert.equal((await (await fetch(`${relay.url.replace('ws', 'http')}/health`)).json()).rooms, 1)

  await recordTake(world, TAKE_SECONDS)
  const takeId = await gatherTake(world)
  const { tracks } = getTake(ana.state(), takeId)
  assert.deepEqual(tracks.map(track => track.memberName), ['Ana', 'Bo'])
  for (const { durationMs } of tracks) assert.ok(Math.abs(durationMs - TAKE_SECONDS * 1000) < 300, `${durationMs} ms`)
  assert.ok(tracks[1].byteLength > 256 * 1024)
  assert.ok(hostSockets.reduce((sum, socket) => sum + socket.bytesRead, 0) > tracks[1].byteLength)
})
