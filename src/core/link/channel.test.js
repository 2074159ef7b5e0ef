import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createManualClock } from '../../../tests/support/manual-clock.js'
import { createChannel } from './channel.js'
import { HEARTBEAT, encodeFrame } from './frames.js'

const CHUNK = '\xff\0'.repeat(128 * 1024)
const KEYS = [1, 2].map(byte => new Uint8Array(32).fill(byte))

/** A channel whose socket is in the test's hands. `takeWrites` lets all that it wants to write leave. */
function openEnd (side, { isSecure = true } = {}) {
  const clock = createManualClock()
  const end = { clock, writes: [], messages: [], quietChanges: 0, bulkAtMs: null }
  const channel = createChannel({
    write: (bytes, onSent) => end.writes.push({ bytes, onSent }),
    close () {},
    onData: listener => { end.feed = listener },
    onClose: listener => { end.hangUp = listener }
  }, clock)
  channel.handle({
    onMessage: (type, body, payload, atMs) => end.messages.push({ type, payload, atMs }),
    onQuietChange: () => end.quietChanges++,
    onBulk: atMs => { end.bulkAtMs = atMs }
  })
  if (isSecure) {
    channel.secure({ sendKey: KEYS[side], receiveKey: KEYS[1 - side] })
    channel.trust()
  }
  function takeWrites () {
    for (const { onSent } of end.writes) onSent?.()
    return end.writes.splice(0).map(write => write.bytes)
  }
  return Object.assign(end, { channel, takeWrites, types: () => end.messages.map(message => message.type) })
}

function recordsOf (...messages) {
  const { channel, takeWrites } = openEnd(0)
  for (const message of messages) channel.send(...message)
  return takeWrites()
}

test('silence makes a channel quiet, then dead; a byte in between revives it', () => {
  const end = openEnd(1)
  end.clock.pass(3000)
  assert.deepEqual([end.channel.isQuiet(), end.writes.length], [false, 3])
  end.clock.pass(1000)
  assert.equal(end.channel.isQuiet(), true)
  end.feed(HEARTBEAT[0])
  assert.deepEqual([end.channel.isQuiet(), end.quietChanges], [false, 2])
  end.clock.pass(16_000)
  assert.equal(end.channel.isOpen(), false)
  assert.equal(end.channel.send('late', null), false)
})

test('a freeze of this thread is not taken for the peer\'s silence', () => {
  const end = openEnd(1)
  end.clock.stall(120_000)
  assert.deepEqual([end.channel.isOpen(), end.quietChanges], [true, 0])
})

test('a chunk that takes half a minute to arrive keeps the channel alive, and counts as bulk all the while', () => {
  const end = openEnd(1)
  for (const record of recordsOf(['chunk', null, CHUNK])) {
    end.clock.pass(2000)
    end.feed(record)
    assert.equal(end.bulkAtMs, end.clock.nowMs())
  }
  assert.deepEqual([end.types(), end.messages[0].payload === CHUNK, end.quietChanges], [['chunk'], true, 0])
})

test('a chunk is sealed a few slices at a time; a ping passes it, and what keeps its order does not', () => {
  const [sender, receiver] = [openEnd(0), openEnd(1)]
  sender.channel.send('chunk', null, CHUNK)
  assert.equal(sender.writes.length, 2)
  sender.channel.send('tail', null, 'x')
  sender.channel.send('finish', null, undefined, true)
  sender.channel.send('ping', null)
  sender.takeWrites().forEach(receiver.feed)
  assert.deepEqual(receiver.types(), ['ping', 'chunk', 'tail', 'finish'])
})

test('a burst is opened over several turns, keeps its time of arrival, and is not lost to a hang-up', () => {
  const end = openEnd(1)
  end.clock.pass(100)
  end.feed(recordsOf(['chunk', null, CHUNK]).join(''))
  end.hangUp()
  let turns = 1
  for (; end.channel.isOpen(); turns++) end.clock.stall(1)
  assert.deepEqual([turns, end.types(), end.messages[0].atMs], [9, ['chunk'], 100])
})

test('messages of any size come through however the stream is cut, past the nonce\'s first carry', () => {
  const sizes = fc.array(fc.oneof(fc.nat(40), fc.integer({ min: 16_280, max: 16_340 }), fc.nat(50_000)), { maxLength: 5 })
  fc.assert(fc.property(sizes, fc.integer({ min: 1, max: 20_000 }), (sizes, step) => {
    const payloads = [...Array(260).fill('x'), ...sizes.map(size => CHUNK.slice(0, size + 1))]
    const records = recordsOf(...payloads.map(payload => ['note', null, payload]))
    assert.equal(new Set(records).size, records.length)
    const end = openEnd(1)
    const stream = records.join('')
    for (let at = 0; at < stream.length; at += step) end.feed(stream.slice(at, at + step))
    end.clock.pass(10, 1)
    assert.deepEqual(end.messages.map(message => message.payload), payloads)
  }), { seed: 1, numRuns: 20 })
})

test('a replayed, reordered, dropped, reflected or clear frame ends the channel, and nothing after it is read', () => {
  const [one, two, three] = recordsOf(['one', null], ['two', null], ['three', null])
  const reflected = openEnd(1)
  reflected.channel.send('one', null)
  reflected.channel.send('two', null)
  const wrongs = [[one, two], [three, two], [three], [reflected.takeWrites()[1]], [encodeFrame('two', null), two]]
  for (const wrong of wrongs) {
    const end = openEnd(1)
    for (const bytes of [one, ...wrong]) end.feed(bytes)
    assert.deepEqual([end.types(), end.channel.isOpen()], [['one'], false])
  }
})

test('a frame with any one bit changed is never read', () => {
  const [record] = recordsOf(['stop', { atMs: 1 }])
  for (let bit = 0; bit < 8 * record.length; bit++) {
    const at = bit >> 3
    const end = openEnd(1)
    end.feed(record.slice(0, at) + String.fromCharCode(record.charCodeAt(at) ^ 1 << (bit & 7)) + record.slice(at + 1))
    assert.deepEqual(end.types(), [], `bit ${bit}`)
  }
})

test('a stranger cannot send a large frame, and is told why', () => {
  const end = openEnd(1, { isSecure: false })
  end.feed(encodeFrame('chunk', null, CHUNK))
  assert.equal(end.channel.isOpen(), false)
  assert.deepEqual([end.types(), end.takeWrites()], [[], [encodeFrame('error', { code: 'bad_message' })]])
})

test('a stranger cannot stay by trickling bytes', () => {
  const end = openEnd(1, { isSecure: false })
  for (let second = 0; second < 6; second++) {
    end.feed(HEARTBEAT)
    end.clock.pass(1000)
  }
  assert.equal(end.channel.isOpen(), false)
})
