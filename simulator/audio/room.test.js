import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig, energyOf, levelDb, makeSound, makeTone, worstDifference } from '../../tests/support/audio-rig.js'
import { createRandom } from '../random.js'

const near = (actual, expected, within) => assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`)

/** A smooth bump 1 ms into a sound, whose centre can be found to a fraction of a sample. */
const bump = seconds => makeSound(seconds, time => 0.5 * Math.exp(-(((time - 0.001) / 0.0001) ** 2)))

/** The centre of each bump, in frames. */
function findBumps (samples) {
  const threshold = samples.reduce((peak, sample) => Math.max(peak, sample)) / 2
  const centres = []
  for (let frame = 24; frame < samples.length - 48; frame++) {
    if (samples[frame] < threshold) continue
    const around = samples.subarray(frame - 24, frame + 48)
    centres.push(frame - 24 + around.reduce((sum, sample, at) => sum + at * sample * sample, 0) / energyOf(around))
    frame += 48
  }
  return centres
}

/** When frame 0 was handed over, by the soonest stamps. */
const envelopeMs = (buffers, firstIndex = 0) => Math.min(...buffers
  .map(({ samples, capturedAtMs }, index) => capturedAtMs - (index + 1) * samples.length / 48).slice(firstIndex))

async function hear (phone, ms, fields) {
  const rig = createRig({ phones: [phone], ...fields })
  const heard = await rig.listen(rig.phones[0])
  await rig.run(ms)
  return { ...heard, rig, phone: rig.phones[0] }
}

test('a fast microphone counts more frames between the same sounds, and more still as it warms', async () => {
  const { samples, rig, phone, buffers } = await hear({ hears: bump(1), micPpm: 300, micWarmPpm: 50 }, 4000)
  const framesPerSecond = heard => { const [first, second] = findBumps(heard); return second - first }
  near(framesPerSecond(samples()), 48000 * 1.0003, 0.02)

  await rig.finish(phone.microphone.close())
  await rig.run(3 * 3600 * 1000)
  const warm = await rig.listen(phone)
  await rig.run(4000)
  near(framesPerSecond(warm.samples()), 48000 * 1.00035, 0.02)
  assert.ok(buffers.every(buffer => buffer.samples.length === phone.microphone.BUFFER_FRAMES))
})

test('a tone passes through a drifting microphone at the true times, with nothing added above -70 dB', async () => {
  for (const hz of [1000, 12000]) {
    const { samples, phone } = await hear({ hears: makeTone(hz, 0.5), micPpm: -400, micLatencyMs: 20, os: 'android' }, 1500)
    const error = samples().map((sample, frame) => sample - 0.5 * Math.sin(2 * Math.PI * hz * phone.truth.roomMsOfFrame(frame) / 1000))
    assert.ok(levelDb(error) - levelDb(samples()) < -70, `${levelDb(error)} dB at ${hz} Hz`)
  }
})

test('music starts at its time, and before it there is only noise at the given level', async () => {
  const { samples, phone } = await hear({ hears: bump(10) }, 3000, { musicFromSeconds: 2, noiseDb: -60 })
  near(levelDb(samples().subarray(0, 48000)), -60, 0.2)
  near(phone.truth.roomMsOfFrame(findBumps(samples())[0]), 2001, 0.01)
})

test('stamps hide the input latency, which moves a little on each opening', async () => {
  for (const os of ['ios', 'android']) {
    const rig = createRig({ phones: [{ os, hears: bump(1), micLatencyMs: 30 }] })
    const latencies = []
    for (let opening = 0; opening < 4; opening++) {
      const { buffers, samples } = await rig.listen(rig.phones[0])
      await rig.run(20000)
      latencies.push((envelopeMs(buffers) + findBumps(samples())[0] / 48 - 1) % 1000)
    }
    for (const latencyMs of latencies) near(latencyMs, 30, 0.3)
    assert.ok(Math.max(...latencies) - Math.min(...latencies) > 0.05)
  }
})

test('the first buffer leaves 110 to 270 ms after the start', async () => {
  const waits = []
  for (let seed = 0; seed < 40; seed++) {
    const rig = createRig({ seed, phones: [{ os: seed % 2 ? 'ios' : 'android' }] })
    const { buffers } = await rig.listen(rig.phones[0])
    const startedMs = rig.scheduler.nowMs()
    await rig.run(3000)
    waits.push(envelopeMs(buffers) + buffers[0].samples.length / 48 - startedMs)
  }
  near(Math.min(...waits), 120, 11)
  near(Math.max(...waits), 260, 11)
})

test('a drop loses whole hardware blocks, from the samples and from the stamps alike', async () => {
  for (const [os, lostFrames] of [['android', 384], ['ios', 1024]]) {
    const { rig, phone, samples, buffers } = await hear({ os, hears: bump(1) }, 10400)
    const before = buffers.slice()
    phone.dropAudio(5)
    await rig.run(10000)
    const bumps = findBumps(samples())
    near(bumps.at(-1) - bumps[0], 48000 * (bumps.length - 1) - lostFrames, 0.01)
    near(envelopeMs(buffers, before.length + 5) - envelopeMs(before), lostFrames / 48, 0.1)
    near(phone.truth.roomMsOfFrame(bumps.at(-1)) % 1000, 1, 0.001)
  }
})

test('a stalled JS thread loses nothing', async () => {
  const { rig, phone, samples } = await hear({ hears: bump(1) }, 1500)
  phone.process.stall(2000)
  await rig.run(4000)
  const bumps = findBumps(samples())
  assert.equal(bumps.length, 5)
  near(bumps.at(-1) - bumps[0], 4 * 48000, 0.01)
})

test('a seed fixes every sample and every stamp', async () => {
  const [first, again, other] = await Promise.all([1, 1, 2].map(seed => hear({ micPpm: 9 }, 600, { seed })))
  assert.deepEqual(first.buffers, again.buffers)
  assert.notDeepEqual(first.buffers, other.buffers)
})

/** Phone 0 plays a bump. Returns what each phone heard. */
async function playBump (phones, fields) {
  const rig = createRig({ phones, noiseDb: -200, ...fields })
  const heard = []
  for (const phone of rig.phones) heard.push(await rig.listen(phone))
  await rig.run(500)
  const tap = rig.phones[0].truth.tapOutput()
  await rig.finish(rig.phones[0].speaker.play(bump(0.002)))
  await rig.run(1000)
  const { left, startRoomMs } = tap.stop()
  return {
    playedAtMs: startRoomMs + findBumps(left)[0] / 48,
    heard: heard.map(({ samples }, index) => ({
      gainDb: 10 * Math.log10(energyOf(samples()) / energyOf(bump(0.002))),
      atMs: rig.phones[index].truth.roomMsOfFrame(findBumps(samples())[0]),
      samples: samples()
    }))
  }
}

test('a speaker is heard after its latency and the flight at 343 m/s, falling as 1/distance', async () => {
  const { playedAtMs, heard: [own, far] } = await playBump([
    { speakerLatencyMs: 40, speakerDb: -30, micPpm: 30 },
    { at: [3, 4], os: 'android', micLatencyMs: 25, micPpm: -80 }
  ])
  near(own.atMs - playedAtMs, 40 + 0.1 / 0.343, 0.005)
  near(far.atMs - playedAtMs, 40 + 5 / 0.343, 0.005)
  near(own.gainDb, -30 + 20, 0.02)
  near(far.gainDb, -30 - 20 * Math.log10(5), 0.02)
})

test('a silent speaker is not heard, nor one with its volume at zero', async () => {
  for (const phone of [{ speakerDb: null }, { mediaVolume: 0 }]) {
    const { heard } = await playBump([phone, { at: [1, 0] }])
    for (const { gainDb } of heard) assert.ok(gainDb < -120)
  }
})

test('the media volume scales the speaker', async () => {
  const { heard: [, other] } = await playBump([{ mediaVolume: 0.1 }, { at: [1, 0] }])
  near(other.gainDb, -35 - 20, 0.02)
})

test('another microphone brings its own latency', async () => {
  const { rig, phone } = await hear({ micLatencyMs: 10 }, 500)
  phone.changeInput(45)
  await rig.run(500)
  near(phone.truth.inputLatencyMs(), 45, 0.25)
})

test('a blocked path carries only the room\'s answer, 5 ms late, with the energy of the direct sound at 1.2 m', async () => {
  const roomResponse = makeSound(0.1, time => time === 0 ? 1 : time === 0.005 ? 0.01 : 0)
  const { heard: [, open, blocked] } = await playBump([{}, { at: [0, 0.3] }, { at: [0.3, 0], blocked: [0] }], { roomResponse })
  near(blocked.atMs - open.atMs, 5, 0.005)
  near(blocked.gainDb, -35 - 20 * Math.log10(1.2), 0.02)
  near(open.gainDb, -35 + 10 * Math.log10(1 / 0.3 ** 2 + 1 / 1.2 ** 2), 0.02)
})

test('a microphone clips at full scale', async () => {
  const random = createRandom(1)
  const { samples } = await hear({ hears: makeSound(0.1, () => random.between(-3, 3)) }, 500)
  assert.equal(worstDifference(samples(), () => 0), 1)
})
