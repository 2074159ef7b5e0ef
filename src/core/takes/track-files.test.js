import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createMemoryFiles } from '../../../tests/support/memory-files.js'
import { createTrackAppender } from './track-appender.js'
import { measureAudio, openTrack, trackPaths } from './track-files.js'
import { FRAMES_PER_PEAK, readPeaks } from './track-levels.js'

const paths = trackPaths('id')
const packetOf = (length, fill) => [0xff, 0xf1, 0x4c, 0x40, length >> 3, (length & 7) << 5, 0xfc, ...Array(length - 7).fill(fill & 255)]

test('audio and index cut anywhere still give every whole packet, by number', async () => {
  const lengths = fc.array(fc.integer({ min: 7, max: 60 }), { minLength: 1, maxLength: 150, size: 'max' })
  await fc.assert(fc.asyncProperty(lengths, fc.nat(100), fc.nat(24), fc.nat(150), fc.nat(80), async (sizes, percent, indexBytes, first, count) => {
    const files = createMemoryFiles()
    const packets = sizes.map(packetOf)
    const appender = createTrackAppender(files, 'id')
    for (let at = 0; at < packets.length; at += 7) await appender.addPackets(Uint8Array.from(packets.slice(at, at + 7).flat()))
    const kept = Math.floor(packets.flat().length * percent / 100)
    files.held.set(paths.audio, files.held.get(paths.audio).slice(0, kept))
    files.held.set(paths.index, files.held.get(paths.index).slice(0, indexBytes))
    let end = 0
    const whole = packets.filter(packet => (end += packet.length) <= kept)

    const track = { id: 'id', filePath: paths.audio }
    const measured = await measureAudio(files, track)
    assert.deepEqual(measured, { byteLength: whole.flat().length, frameCount: Math.max(0, whole.length - 1) * 1024 })
    const { readPackets } = await openTrack(files, { ...track, ...measured })
    assert.deepEqual([...await readPackets(first, count)], whole.slice(first, first + count).flat())
  }), { seed: 1, numRuns: 200 })
})

test('an index that is zeroed from any byte on still gives the whole track', async () => {
  const files = createMemoryFiles()
  const packets = Array.from({ length: 300 }, (_, number) => packetOf(341, number)).flat()
  await createTrackAppender(files, 'id').addPackets(Uint8Array.from(packets))
  const index = files.held.get(paths.index)
  for (let kept = 0; kept < index.length; kept++) {
    files.held.set(paths.index, index.slice(0, kept).padEnd(index.length, '\0'))
    const measured = await measureAudio(files, { id: 'id', filePath: paths.audio })
    assert.deepEqual(measured, { byteLength: packets.length, frameCount: 299 * 1024 }, `from byte ${kept}`)
  }
})

test('peaks are 200 a minute, whatever the size of each write', async () => {
  const files = createMemoryFiles()
  const appender = createTrackAppender(files, 'id')
  const samples = new Float32Array(2.5 * FRAMES_PER_PEAK)
  samples[FRAMES_PER_PEAK - 1] = -0.25
  samples[2 * FRAMES_PER_PEAK] = 3
  for (let at = 0; at < samples.length; at += 1000) await appender.addLevels(samples.subarray(at, at + 1000))
  await appender.endLevels()
  assert.deepEqual([...await readPeaks(files, { id: 'id', frameCount: samples.length })], [128, 0, 255])
})
