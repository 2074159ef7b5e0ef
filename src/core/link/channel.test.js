import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createManualClock } from '../../../tests/support/manual-clock.js'
import { createChannel } from './channel.js'
import { HEARTBEAT, encodeFrame } from './frames.js'

const CHUNK = encodeFrame('chunk', null, 'x'.repeat(256 * 1024))

function openChannel ({ isTrusted = true } = {}) {
  const clock = createManualClock()
  const seen = { written: [], types: [], quietChanges: 0, bulkAtMs: null }
  let feed
  const channel = createChannel({ write: bytes => seen.written.push(bytes), close () {}, onData: listener => { feed = listener }, onClose () {} }, clock)
  channel.handle({ onMessage: type => seen.types.push(type), onQuietChange: () => seen.quietChanges++, onBulk: atMs => { seen.bulkAtMs = atMs } })
  if (isTrusted) channel.trust()
  return { clock, channel, seen, feed }
}

test('silence makes a channel quiet, then dead; a byte in between revives it', () => {
  const { clock, channel, seen, feed } = openChannel()
  clock.pass(3000)
  assert.equal(channel.isQuiet(), false)
  assert.deepEqual(seen.written, [HEARTBEAT, HEARTBEAT, HEARTBEAT])
  clock.pass(1000)
  assert.equal(channel.isQuiet(), true)
  feed(HEARTBEAT[0])
  assert.deepEqual([channel.isQuiet(), seen.quietChanges], [false, 2])
  clock.pass(16_000)
  assert.equal(channel.isOpen(), false)
  assert.equal(channel.send('late', null), false)
})

test('a freeze of this thread is not taken for the peer\'s silence', () => {
  const { clock, channel, seen } = openChannel()
  clock.stall(120_000)
  assert.deepEqual([channel.isOpen(), seen.quietChanges], [true, 0])
})

test('a chunk that takes half a minute to arrive keeps the channel alive, and counts as bulk all the while', () => {
  const { clock, seen, feed } = openChannel()
  for (let at = 0; at < CHUNK.length; at += 16384) {
    clock.pass(2000)
    feed(CHUNK.slice(at, at + 16384))
    assert.equal(seen.bulkAtMs, clock.nowMs())
  }
  assert.deepEqual([seen.types, seen.quietChanges], [['chunk'], 0])
})

test('a stranger cannot send a large frame, and is told why', () => {
  const { channel, seen, feed } = openChannel({ isTrusted: false })
  feed(CHUNK)
  assert.equal(channel.isOpen(), false)
  assert.deepEqual([seen.types, seen.written], [[], [encodeFrame('error', { code: 'bad_message' })]])
})

test('a stranger cannot stay by trickling bytes', () => {
  const { clock, channel, feed } = openChannel({ isTrusted: false })
  for (let second = 0; second < 6; second++) {
    feed(HEARTBEAT)
    clock.pass(1000)
  }
  assert.equal(channel.isOpen(), false)
})
