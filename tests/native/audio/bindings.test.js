import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { machine } from 'node:os'
import { join } from 'node:path'
import { before, describe, test } from 'node:test'
import { PRIMING_FRAMES } from '#core/takes/adts.js'
import { framesToMs } from '#core/utils'
import { levelDb, makeTone } from '../../support/audio-rig.js'
import { makeScratchFolder, run, succeeds } from '../support.js'
import { NEEDS_COMPILER, compile } from './compile.js'

const BUFFER_FRAMES = 1920
const scratch = makeScratchFolder()
const [bindings, decoder, appleClock] = ['bindings', 'decode', 'apple-clock'].map(name => join(scratch, name))

// An older sanitizer cannot start under a newer kernel's address randomisation, so that is turned off where it may be.
const SETARCH = ['setarch', machine(), '-R']
const launcher = succeeds(SETARCH[0], [...SETARCH.slice(1), 'true']) ? SETARCH : []

/** A sanitizer that finds something prints its report and fails the program. */
function runSanitized (program, args, input) {
  const [command, ...rest] = [...launcher, program, ...args]
  const { status, stdout, stderr } = spawnSync(command, rest, { input, timeout: 60000 })
  assert.equal(status, 0, String(stderr))
  return { stdout, stderr: String(stderr) }
}

function record (blockFrames) {
  const lines = String(runSanitized(bindings, ['record', blockFrames]).stdout).trim().split('\n').map(line => JSON.parse(line))
  return { blocks: lines.filter(line => 'fromMs' in line), events: lines.filter(line => 'capturedAtMs' in line) }
}

describe('the rest of the audio library\'s patch under common/cpp', NEEDS_COMPILER, () => {
  const tone = makeTone(440, 1)
  const encode = () => runSanitized(bindings, ['encode'], Buffer.from(tone.buffer))

  before(() => {
    // The file utilities also name a concatenator and a prober, which nothing here calls.
    compile('bindings.cpp', bindings, ['-fsanitize=thread', '-no-pie', '-Wl,--unresolved-symbols=ignore-in-object-files'])
    compile('decode.cpp', decoder, ['-fsanitize=leak'])
  })

  for (const blockFrames of [192, 1045, 1115, 4096]) {
    test(`with blocks of ${blockFrames} frames, a buffer's stamp is its last frame's time by performance.now()`, () => {
      const { blocks, events } = record(blockFrames)
      assert.equal(events.length, Math.floor(blocks.length * blockFrames / BUFFER_FRAMES))
      events.forEach(({ capturedAtMs }, index) => {
        const endFrame = (index + 1) * BUFFER_FRAMES
        const blockCount = Math.ceil(endFrame / blockFrames)
        const { fromMs, toMs } = blocks[blockCount - 1]
        const stampedAtMs = capturedAtMs + framesToMs(blockCount * blockFrames - endFrame)
        assert.ok(stampedAtMs >= fromMs - 1e-3 && stampedAtMs <= toMs + 1e-3, `${stampedAtMs} is not from ${fromMs} to ${toMs}`)
      })
    })
  }

  test('on Apple\'s systems too, the stamps are on the clock of performance.now()', () => {
    compile('apple-clock.cpp', appleClock, ['-Itests/native/audio/fakes'])
    const [stampMs, performanceMs] = JSON.parse(run(appleClock, []))
    assert.ok(Math.abs(stampMs - performanceMs) < 1e-3, `${stampMs} against ${performanceMs}`)
  })

  test('each buffer names the stream that completed it, with that stream\'s latency', () => {
    const streams = record(BUFFER_FRAMES).events.map(({ streamId, route, latencyMs }) => [streamId, route, latencyMs])
    assert.deepEqual(streams, [...Array(12).fill([1, 'built-in', null]), ...Array(12).fill([2, 'usb', 31.5])])
  })

  test('ThreadSanitizer finds no race when buffers are collected on another thread', () => {
    assert.equal(runSanitized(bindings, ['collect']).stderr, '')
  })

  test('the encoder\'s binding rejects a call after close()', () => {
    assert.match(encode().stderr, /The AAC encoder is closed$/)
  })

  test('the decoder gives back what the encoder\'s binding was given, and LeakSanitizer finds no leak', () => {
    const decoded = new Float32Array(new Uint8Array(runSanitized(decoder, [], encode().stdout).stdout).buffer)
    const error = tone.map((sample, frame) => sample - decoded[frame + PRIMING_FRAMES])
    assert.ok(levelDb(error) < levelDb(tone) - 25, `${levelDb(error)} dB`)
  })

  test('nor does it when the decoder refuses its input', () => {
    assert.equal(String(runSanitized(decoder, [], Buffer.alloc(20000)).stdout), 'refused')
  })
})
