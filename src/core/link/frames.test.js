import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { toByteString } from '#core/utils'
import { HEARTBEAT, createFrameReader, encodeFrame } from './frames.js'

const bytes = fc.uint8Array({ maxLength: 300 }).map(toByteString)
const cuts = fc.array(fc.integer({ min: 1, max: 200 }), { minLength: 1 })

function readAll (stream, sizes = [stream.length], limit = 1 << 20) {
  const result = { frames: [], faults: 0 }
  const reader = createFrameReader({ maxBytes: () => limit, onFrame: (...frame) => result.frames.push(frame), onFault: () => { result.faults++ } })
  for (let at = 0, index = 0; at < stream.length; index++) reader.push(stream.slice(at, at += sizes[index % sizes.length]))
  return result
}

test('frames come back whole however the stream is cut, with heartbeats between them', () => {
  const frame = fc.tuple(fc.string(), fc.array(fc.string({ unit: 'binary' })), bytes)
  fc.assert(fc.property(fc.array(frame), cuts, (frames, sizes) => {
    const stream = frames.map(parts => encodeFrame(...parts)).join(HEARTBEAT)
    assert.doesNotMatch(stream, /[\u0100-\uffff]/)
    assert.deepEqual(readAll(stream, sizes), { frames, faults: 0 })
  }), { seed: 1, numRuns: 300 })
})

test('random bytes, alone or spliced into a frame, never throw and fault at most once', () => {
  const good = encodeFrame('chunk', { index: 3 }, 'payload')
  fc.assert(fc.property(bytes, fc.nat(good.length), cuts, (junk, at, sizes) => {
    const { frames, faults } = readAll(good.slice(0, at) + junk + good.slice(at) + good, sizes)
    assert.ok(faults <= 1)
    for (const [type] of frames) assert.equal(typeof type, 'string')
  }), { seed: 2, numRuns: 2000 })
})

test('an oversized frame is refused on its head alone, and nothing after it is read', () => {
  const large = encodeFrame('chunk', null, 'x'.repeat(2000))
  assert.deepEqual(readAll(large.slice(0, 7), [7], 1000), { frames: [], faults: 1 })
  assert.deepEqual(readAll(large + encodeFrame('next', null), [5], 1000), { frames: [], faults: 1 })
})

test('another protocol is a fault at once', () => {
  assert.equal(readAll('GET / HTTP/1.1\r\n').faults, 1)
})
