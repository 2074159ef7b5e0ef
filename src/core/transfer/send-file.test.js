import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createQueue, toByteString } from '#core/utils'
import { createMemoryFiles } from '../../../tests/support/memory-files.js'
import { CHUNK_BYTES, checksumOf } from './chunks.js'
import { hashStart } from './hash-start.js'
import { createFileReceiver } from './receive-file.js'
import { sendFile } from './send-file.js'
import { createTrackTransport } from './track-transport.js'

const contentOf = size => 'a rehearsal\xff\x00'.repeat(size / 13 + 1).slice(0, size)

/** Sends over the local TrackTransport, with `spoil` deciding what each chunk becomes on its way. */
async function transfer (content, alreadyHeld, spoil = chunk => chunk) {
  const files = createMemoryFiles(new Map([['from', content], ['to', alreadyHeld]]))
  const receiver = createFileReceiver(files, 'to', content.length)
  const indexes = []
  const inOrder = createQueue()
  const transport = createTrackTransport({
    nextChunk: receiver.nextChunk,
    accept (chunk) {
      indexes.push(chunk.index)
      const arrived = spoil(chunk, indexes.length)
      return inOrder(() => receiver.accept(arrived))
    }
  })
  const isSent = await sendFile(transport, { files, path: 'from', size: content.length, onProgress () {} })
  return { isSent, isVerified: await hashStart(files, { id: 'to', filePath: 'to' }, content.length) === await files.hash('from'), received: files.held.get('to'), paths: [...files.held.keys()], indexes }
}

const damage = chunk => ({ ...chunk, bytes: '?' + chunk.bytes.slice(1) })

test('a transfer resumes from any byte, sends no whole chunk twice, and ends with the same file', async () => {
  await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 4 * CHUNK_BYTES }), fc.nat(100), async (size, percent) => {
    const content = contentOf(size)
    const held = Math.floor(size * percent / 100)
    const { isVerified, received, indexes } = await transfer(content, content.slice(0, held))
    assert.ok(isVerified && received === content)
    assert.ok(indexes.every(index => (index + 1) * CHUNK_BYTES > held))
  }), { seed: 1, numRuns: 30 })
})

test('changing a byte, or swapping two, changes the checksum', () => {
  fc.assert(fc.property(fc.uint8Array({ minLength: 2, maxLength: 500, size: 'max' }), fc.nat(), fc.nat(), fc.integer({ min: 1, max: 255 }), (bytes, a, b, flip) => {
    const [first, second] = [a % bytes.length, b % bytes.length]
    const checksum = checksumOf(toByteString(bytes))
    assert.notEqual(checksumOf(toByteString(bytes.with(first, bytes[first] ^ flip))), checksum)
    const swapped = bytes.with(first, bytes[second]).with(second, bytes[first])
    assert.equal(checksumOf(toByteString(swapped)) === checksum, bytes[first] === bytes[second])
  }), { seed: 1, numRuns: 500 })
})

test('a chunk with a bad checksum is sent again', async () => {
  const { isVerified, indexes } = await transfer(contentOf(3 * CHUNK_BYTES), '', (chunk, count) => count === 2 ? damage(chunk) : chunk)
  assert.ok(isVerified)
  assert.deepEqual(indexes, [0, 1, 2, 1, 2])
})

test('a chunk that is always bad ends the try', async () => {
  const { isSent, isVerified } = await transfer(contentOf(100), '', damage)
  assert.deepEqual([isSent, isVerified], [false, false])
})

test('a chunk that a kill tore is written over', async () => {
  const { isVerified } = await transfer(contentOf(100), '\0\0\0')
  assert.ok(isVerified)
})

test('a file whose first chunk was spoilt on disk fails its hash', async () => {
  const { isSent, isVerified } = await transfer(contentOf(CHUNK_BYTES + 100), '?'.repeat(CHUNK_BYTES))
  assert.deepEqual([isSent, isVerified], [true, false])
})

test('the start of a longer file is hashed alone, and leaves no copy behind', async () => {
  const { isVerified, paths } = await transfer(contentOf(CHUNK_BYTES + 100), contentOf(2 * CHUNK_BYTES))
  assert.deepEqual([isVerified, paths], [true, ['from', 'to']])
})
