import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { read, roomSchema } from './messages.js'
import { MAX_SEATS, MAX_TOKENS, changeSeat, expire, join, obey, openRoom, seatOf, seatsOf, snapshotOf } from './rules.js'

const idOf = number => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`
const phone = (number, fields) => ({
  code: '0042', deviceId: idOf(number), displayName: 'Sam', networkFingerprint: 'studio', lanAddress: null, token: String(number).padStart(32, '0'), ...fields
})
const HOST = idOf(0)
const START = { type: 'start', takeId: 'one', startAtHostMs: 1500 }
const STOP = { type: 'stop', takeId: 'one', stopAtHostMs: 9000 }

function roomOf (count, ...commands) {
  let room = openRoom({ code: '0042', sessionId: idOf(999), createdAt: 'today' }, phone(0))
  for (let number = 1; number < count; number++) room = join(room, phone(number)).room
  return commands.reduce((room, command) => obey(room, HOST, command).room, room)
}

test('a join is refused for each of the spec\'s reasons', () => {
  assert.equal(join(roomOf(1), phone(1, { code: '0000' })).error, 'not_found')
  assert.equal(join(roomOf(1), phone(1, { networkFingerprint: 'home' })).error, 'different_network')
  assert.equal(join(roomOf(8), phone(8)).error, 'room_full')
  assert.equal(join(roomOf(2, START), phone(2)).error, 'recording_in_progress')
})

test('an unknown fingerprint is no reason to refuse, and a latecomer gets in after Stop', () => {
  assert.ok(join(roomOf(1), phone(1, { networkFingerprint: null })).room)
  assert.ok(join(roomOf(2, START, STOP), phone(2)).room)
})

test('a member gets its own seat back in a full room mid-take, and loses the label failed', () => {
  const away = changeSeat(roomOf(8, START), idOf(3), { reachable: false, status: 'failed' })
  assert.equal(seatOf(obey(away, idOf(3), { type: 'ready' }).room, idOf(3)).status, 'failed')
  const { displayName, status, reachable } = seatOf(join(away, phone(3)).room, idOf(3))
  assert.deepEqual([displayName, status, reachable], ['Sam (4)', 'joined', true])
})

test('nobody gets in under another phone\'s id, even after it has left', () => {
  const { token } = phone(7)
  for (const number of [0, 1]) assert.equal(join(roomOf(2), phone(number, { token })).error, 'seat_taken')
  assert.equal(join(obey(roomOf(2), idOf(1), { type: 'leave' }).room, phone(1, { token })).error, 'seat_taken')
  assert.doesNotMatch(JSON.stringify(snapshotOf(roomOf(2))), /token/)
})

test('an evening of comings and goings keeps the tokens bounded, and never forgets a seated one', () => {
  let room = roomOf(2)
  for (let number = 2; number < 200; number++) room = obey(join(room, phone(number)).room, idOf(number), { type: 'leave' }).room
  assert.equal(room.tokens.length, MAX_TOKENS)
  assert.deepEqual(room.tokens.slice(0, 2), roomOf(2).tokens)
})

test('only the host may start, stop, reopen, remove or close', () => {
  for (const command of [START, STOP, { type: 'status', state: 'open' }, { type: 'remove', deviceId: HOST }, { type: 'close' }]) {
    assert.deepEqual(obey(roomOf(2), idOf(1), command), { error: 'not_host' })
  }
  assert.deepEqual(obey(roomOf(2), idOf(5), { type: 'ready' }), { error: 'not_in_room' })
})

test('a member who leaves mid-take keeps a row, but no seat, until the take is gathered', () => {
  const { room } = obey(roomOf(8, START, STOP), idOf(1), { type: 'leave' })
  assert.equal(room.members[1].status, 'left')
  assert.ok(join(room, phone(8)).room)
  assert.equal(obey(room, HOST, { type: 'status', state: 'open' }).room.members.length, 7)
})

test('an expired room lets its take stop, but starts no other and lets nobody in', () => {
  const { room } = obey(expire(roomOf(2, START)), HOST, STOP)
  assert.equal(room.state, 'gathering')
  assert.equal(obey(room, HOST, { ...START, takeId: 'two' }).room, room)
  assert.equal(join(room, phone(2)).error, 'not_found')
})

test('any order of joins, drops and doubled messages keeps at most 8, one seat per device and one take per Record', () => {
  const number = fc.nat(11)
  const sender = fc.oneof(fc.constant(0), number)
  const command = fc.oneof(
    fc.nat(3).map(take => ({ type: 'start', takeId: `take-${take}`, startAtHostMs: take })),
    fc.nat(3).map(take => ({ type: 'stop', takeId: `take-${take}`, stopAtHostMs: take })),
    number.map(other => ({ type: 'remove', deviceId: idOf(other) })),
    fc.constantFrom({ type: 'ready' }, { type: 'status', state: 'sending' }, { type: 'status', state: 'open' })
  )
  const step = fc.oneof(
    { weight: 5, arbitrary: number.map(n => room => join(room, phone(n)).room) },
    { weight: 5, arbitrary: fc.tuple(sender, command).map(([n, message]) => room => obey(room, idOf(n), message).room) },
    { weight: 1, arbitrary: number.map(n => room => obey(room, idOf(n + 1), { type: 'leave' }).room) },
    { weight: 1, arbitrary: number.map(n => room => changeSeat(room, idOf(n + 1), { reachable: false, status: 'failed' })) }
  )
  let fullest = 0

  fc.assert(fc.property(fc.array(step, { minLength: 40, maxLength: 120 }), steps => {
    let room = roomOf(1)
    for (const apply of steps) {
      const next = apply(room) ?? room
      assert.equal(apply(next) ?? next, next, 'a repeat changes nothing')
      assert.ok(next === room || next.seq > room.seq)
      for (const field of ['deviceId', 'displayName']) assert.equal(new Set(next.members.map(row => row[field])).size, next.members.length)
      for (const { deviceId, displayName } of seatsOf(room)) assert.equal(seatOf(next, deviceId)?.displayName ?? displayName, displayName)
      if (room.state === 'recording') assert.equal(next.take.id, room.take.id)
      fullest = Math.max(fullest, seatsOf(next).length)
      room = next
    }
    assert.deepEqual(read(roomSchema, room), room)
  }), { seed: 1, numRuns: 200 })
  assert.equal(fullest, MAX_SEATS)
})
