import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openSimulator } from '../../tests/browser/support/index.js'

test('in Chromium, AAC decodes 1024 frames to a packet, a slice exactly as the whole, and live output is exact', async t => {
  const { run } = await openSimulator(t, { shown: 0 })
  const found = await run(async ({ world }) => {
    world.phones[0].launch() // with no screen, which this does not need
    const [{ device: { audio, encoder }, truth }] = world.phones
    const sound = new Float32Array(20 * 1024).map((_, frame) => 0.3 * Math.sin(frame * frame / 1e5) + 0.002 * Math.sin(frame ** 3))
    const worst = (samples, expected) => samples.reduce((most, sample, frame) => Math.max(most, Math.abs(sample - expected[frame])), 0)
    const decode = async adts => (await world.finish(audio.decode(adts))).getChannelData(0)

    const track = encoder.openTrack()
    const calls = [track.encode(sound.subarray(0, 11 * 1024)), track.encode(sound.subarray(11 * 1024)), track.close()]
    const [firstTen, nextNine, rest] = await world.finish(Promise.all(calls))
    const whole = await decode(Uint8Array.of(...firstTen, ...nextNine, ...rest))
    const slice = await decode(nextNine)

    // The browser's output keeps the computer's time, so room time goes on only in step with the page's frames.
    const tap = truth.tapOutput()
    const context = audio.createContext()
    const source = context.createBufferSource()
    const buffer = context.createBuffer(1, sound.length, 48000)
    let hasEnded = false
    buffer.getChannelData(0).set(sound)
    source.buffer = buffer
    source.connect(context.destination)
    source.onEnded = () => { hasEnded = true }
    source.start(4800.5 / 48000)
    const isOver = () => hasEnded && context.currentTime > 1
    while (!isOver()) {
      await new Promise(resolve => globalThis.requestAnimationFrame(resolve))
      await world.run(16)
    }
    const { left } = tap.stop()
    const start = left.findIndex(sample => sample !== 0) - 1

    return {
      packets: [whole.length / 1024, slice.length / 1024],
      codecError: worst(sound.subarray(1024, -1024), whole.subarray(2048)),
      sliceError: worst(slice.subarray(1024), whole.subarray(11 * 1024)),
      liveError: worst(sound, left.subarray(start))
    }
  })

  assert.deepEqual(found.packets, [21, 9])
  assert.ok(found.codecError < 0.05, `${found.codecError}`)
  assert.equal(found.sliceError, 0)
  assert.ok(found.liveError < 1e-6, `${found.liveError}`)
})
