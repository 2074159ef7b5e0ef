import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createRig, join, levelDb, makeTone } from '../../../tests/support/audio-rig.js'
import { createResampler } from './resampler.js'
import { withTrueRate } from './true-rate.js'

const toneAt = (hz, rate, frames) => new Float32Array(frames).map((_, frame) => Math.sin(2 * Math.PI * hz * frame / rate))

test('the resampler keeps a tone\'s pitch, level and time, however the stream is cut', () => {
  const rates = fc.constantFrom(16000, 32000, 44100, 46000, 96000)
  const cuts = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1, maxLength: 6 })
  fc.assert(fc.property(rates, cuts, fc.double({ min: 0.002, max: 0.3, noNaN: true }), (rate, lengths, share) => {
    const hz = share * Math.min(rate, 48000)
    const tone = toneAt(hz, rate, 6000)
    const resampler = createResampler(rate)
    const parts = []
    for (let at = 0; at < tone.length; at += lengths[(parts.length - 1) % lengths.length]) {
      parts.push(resampler.convert(tone.subarray(at, at + lengths[parts.length % lengths.length])))
    }
    const output = join(parts)
    const expected = toneAt(hz, 48000, output.length)
    assert.ok(levelDb(output.map((sample, frame) => sample - expected[frame]).subarray(100)) < -60)
    assert.ok(Math.abs(output.length / 48 + resampler.heldMs() - 1000 * tone.length / rate) < 1e-6)
  }), { seed: 1, numRuns: 40 })
})

test('the resampler drops what lies above the new rate\'s reach', () => {
  assert.ok(levelDb(createResampler(96000).convert(toneAt(30000, 96000, 6000)).subarray(100)) < -60)
})

async function listen (fields) {
  const rig = createRig({ phones: [{ hears: makeTone(1000, 1), ...fields }] })
  const [phone] = rig.phones
  const microphone = withTrueRate(phone.microphone)
  const openings = []
  const open = () => {
    openings.push([])
    return rig.finish(microphone.open({
      onBuffer: (samples, capturedAtMs) => openings.at(-1).push({ samples, capturedAtMs }),
      onRouteChange: () => openings.push([]),
      onInterruption () {}
    }))
  }
  await open()
  return { rig, phone, microphone, openings, open }
}

/** How far the stamps move against the frame count, from the first buffers to the last. */
function slipMsOf (buffers) {
  let frames = 0
  const lateMs = buffers.map(({ samples, capturedAtMs }) => capturedAtMs - (frames += samples.length) / 48)
  return Math.min(...lateMs.slice(-25)) - Math.min(...lateMs.slice(0, 25))
}

function pitchOf (buffers) {
  const samples = join(buffers.map(buffer => buffer.samples))
  return samples.filter((sample, frame) => sample >= 0 && samples[frame - 1] < 0).length * 48000 / samples.length
}

// An unusual rate is known only as well as it was measured. The clock fit takes up the rest.
for (const [os, rate, withinMs] of [['android', 44100, 0.5], ['ios', 44100, 0.5], ['android', 50000, 4]]) {
  test(`${os}: a microphone that runs at ${rate} Hz is converted within 3 s, and at once when it opens again`, async () => {
    const { rig, microphone, openings, open } = await listen({ os, micPpm: 1e6 * (rate / 48000 - 1) })
    await rig.run(3000)
    assert.equal(openings.length, 2)
    assert.match(microphone.describe().route, /^built-in at \d+ Hz$/)
    await rig.run(8000)
    await open()
    await rig.run(8000)
    assert.equal(openings.length, 3)
    for (const buffers of openings.slice(1)) {
      assert.ok(Math.abs(slipMsOf(buffers)) < withinMs, `${slipMsOf(buffers)} ms`)
      assert.ok(Math.abs(pitchOf(buffers) - 1000) < 1.5, `${pitchOf(buffers)} Hz`)
    }
  })
}

test('drift, odd blocks and lost audio are not taken for another rate', async () => {
  const cases = [
    { micPpm: -10000 },
    { micPpm: 2300, blockFrames: 8192 },
    { os: 'android', blockFrames: 1045, dropMs: 90, everyMs: 1000 },
    { os: 'android', dropMs: 20, everyMs: 250 },
    { dropMs: 3000, everyMs: 4000 }
  ]
  for (const { dropMs, everyMs = 8000, ...fields } of cases) {
    const { rig, phone, openings } = await listen(fields)
    for (let ms = 0; ms < 8000; ms += everyMs) {
      await rig.run(everyMs)
      if (dropMs) phone.dropAudio(dropMs)
    }
    assert.equal(openings.length, 1, JSON.stringify(fields))
    assert.ok(openings[0].every(({ samples }) => samples.length === phone.microphone.BUFFER_FRAMES))
  }
})
