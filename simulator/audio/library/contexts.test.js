import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig, makeSound, makeTone, worstDifference } from '../../../tests/support/audio-rig.js'

const steady = (level, seconds) => makeSound(seconds, () => level)

function play (context, samples, target, frame = 0, sampleRate = 48000) {
  const buffer = context.createBuffer(1, samples.length, sampleRate)
  buffer.getChannelData(0).set(samples)
  const source = context.createBufferSource()
  source.buffer = buffer
  source.connect(target)
  source.start((frame + 0.5) / 48000)
  return source
}

async function renderOffline (frames, build) {
  const rig = createRig()
  const context = rig.phones[0].audio.createOfflineContext(2, frames)
  build(context)
  const buffer = await rig.finish(context.startRendering())
  return { left: buffer.getChannelData(0), right: buffer.getChannelData(1) }
}

async function renderLive (frames, build) {
  const rig = createRig({ phones: [{ os: 'android', micPpm: 200 }] })
  await rig.run(1234)
  const context = rig.phones[0].audio.createContext()
  const tap = rig.phones[0].truth.tapOutput()
  build(context)
  await rig.run(frames / 48 + 1)
  const { left, right } = tap.stop()
  return { left: left.subarray(0, frames), right: right.subarray(0, frames) }
}

for (const [kind, render] of [['offline', renderOffline], ['live', renderLive]]) {
  test(`${kind}: sources started at half frames join with no sample lost or blurred`, async () => {
    const tone = makeTone(5000, 2)
    const { left } = await render(tone.length, context => {
      for (let at = 0; at < tone.length; at += 997) play(context, tone.subarray(at, at + 997), context.destination, at)
    })
    assert.ok(worstDifference(left, frame => tone[frame]) < 1e-6)
  })

  test(`${kind}: a mono source follows its gain's ramp, the constant-power pan law and a shaper's curve`, async () => {
    const { left, right } = await render(4800, context => {
      const [gain, panner, shaper] = [context.createGain(), context.createStereoPanner(), context.createWaveShaper()]
      gain.gain.setValueAtTime(0, 0).linearRampToValueAtTime(1, 0.05)
      panner.pan.value = 0.5
      shaper.curve = Float32Array.of(-0.5, 0, 0.5)
      gain.connect(panner).connect(shaper).connect(context.destination)
      play(context, steady(0.8, 0.1), gain)
    })
    const levelAt = frame => 0.4 * Math.min(1, frame / 2400)
    assert.ok(worstDifference(left, frame => levelAt(frame) * Math.cos(1.5 * Math.PI / 4)) < 1e-5)
    assert.ok(worstDifference(right, frame => levelAt(frame) * Math.sin(1.5 * Math.PI / 4)) < 1e-5)
  })

  test(`${kind}: a block that peaks above 1 is scaled down whole, and no rate is converted`, async () => {
    const samples = steady(0.5, 0.01).fill(2, 130, 131)
    const { left } = await render(480, context => play(context, samples, context.destination, 0, 24000))
    assert.deepEqual([left[127], left[128], left[130], left[255], left[256]], [0.5, 0.25, 1, 0.25, 0.5])
  })
}

test('a context offers nothing that the phones\' library lacks', () => {
  const context = createRig().phones[0].audio.createContext()
  assert.equal(context.createDynamicsCompressor, undefined)
  assert.throws(() => { context.createBufferSource().onended = () => {} }, TypeError)

  const buffer = context.createBuffer(1, 4, 48000)
  buffer.copyToChannel(Float32Array.of(1, 2, 3, 4).subarray(2), 0)
  assert.deepEqual([...buffer.getChannelData(0)], [1, 2, 3, 4])
})

test('a live context follows room time, stands still while suspended, and reports each end', async () => {
  const rig = createRig()
  const context = rig.phones[0].audio.createContext()
  const ended = []
  play(context, steady(0.1, 1), context.destination).onEnded = () => ended.push('whole')
  const stopped = play(context, steady(0.1, 1), context.destination)
  stopped.onEnded = () => ended.push('stopped')
  stopped.stop(0.2)

  await rig.run(500)
  await rig.finish(context.suspend())
  await rig.run(5000)
  assert.ok(context.currentTime >= 0.5 && context.currentTime < 0.53)
  assert.deepEqual([context.state, ended], ['suspended', ['stopped']])
  await rig.finish(context.resume())
  await rig.run(700)
  assert.deepEqual([context.state, ended], ['running', ['stopped', 'whole']])
})

test('a live change is heard from the next hardware block, and a late source does not catch up', async () => {
  const rig = createRig()
  const context = rig.phones[0].audio.createContext()
  await rig.finish(context.resume())
  const tap = rig.phones[0].truth.tapOutput()
  await rig.run(300)
  const askedAtMs = rig.scheduler.nowMs()
  play(context, steady(0.5, 0.1), context.destination)
  await rig.run(300)

  const { left, startRoomMs } = tap.stop()
  const waitMs = startRoomMs + left.indexOf(0.5) / 48 - askedAtMs
  assert.ok(waitMs >= 0 && waitMs <= 1024 / 48)
  assert.equal(left.filter(sample => sample === 0.5).length, 4800)
})
