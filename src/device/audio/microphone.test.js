import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig, levelDb, makeTone } from '../../../tests/support/audio-rig.js'

const isSilent = ({ samples }) => samples.every(sample => sample === 0)
const handlers = { onBuffer () {}, onInterruption () {}, onRouteChange () {} }

async function start (os, fields) {
  const rig = createRig({ phones: [{ os, ...fields }] })
  const [phone] = rig.phones
  const heard = await rig.listen(phone)
  await rig.run(1000)
  /** The buffers that arrive over the next `ms`, once those on their way are in. */
  async function next (ms) {
    await rig.run(400)
    const from = heard.buffers.length
    await rig.run(ms)
    return heard.buffers.slice(from)
  }
  /** How much room time the frames so far leave out. */
  const missingMs = ({ frames, roomMsOfFrame } = phone.truth.openings[0]) => roomMsOfFrame(frames) - roomMsOfFrame(0) - frames / 48
  return { rig, phone, heard, next, missingMs }
}

for (const os of ['ios', 'android']) {
  test(`${os}: closing ends the buffers, with no short one, and lets go of everything; it opens again`, async () => {
    const { rig, phone, heard, next } = await start(os)
    assert.ok(phone.holdsAudio())
    await rig.run(25)
    await rig.finish(phone.microphone.close())
    assert.deepEqual(await next(1000), [])
    assert.ok(heard.buffers.every(({ samples }) => samples.length === phone.microphone.BUFFER_FRAMES))
    assert.ok(!phone.holdsAudio())

    const again = await rig.listen(phone)
    await rig.run(1000)
    assert.ok(again.buffers.length > 10)
    assert.deepEqual([heard.events, again.events, rig.errors], [[], [], []])
  })

  test(`${os}: without permission it rejects, and leaves nothing running`, async () => {
    const rig = createRig({ phones: [{ os, isAllowed: false }] })
    await assert.rejects(rig.listen(rig.phones[0]), /did not start.*permission/)
    assert.ok(!rig.phones[0].holdsAudio())
  })

  test(`${os}: it goes on hearing behind a locked screen`, async () => {
    const { phone, next } = await start(os)
    phone.setLocked(true)
    const buffers = await next(1000)
    assert.ok(buffers.length > 20 && !buffers.some(isSilent))
  })

  test(`${os}: a sound from its own speaker leaves the input whole`, async () => {
    const { rig, phone, missingMs } = await start(os)
    await rig.finish(phone.speaker.play(makeTone(3000, 0.1)))
    await rig.run(1000)
    assert.ok(Math.abs(missingMs()) < 1e-6)
  })

  test(`${os}: a headset tears a gap in the input, and that is reported`, async () => {
    const { phone, heard, next, missingMs } = await start(os)
    phone.connectHeadset()
    assert.ok((await next(1000)).length > 20)
    assert.ok(missingMs() > 50 && missingMs() < 270)
    assert.deepEqual(heard.events, ['route'])
  })

  for (const blockFrames of [192, 1024, 1045, 1115, 4096]) {
    test(`${os}: with blocks of ${blockFrames} frames and a stalled JS thread, a stamp is its last frame's time`, async () => {
      const { rig, phone, heard } = await start(os, { blockFrames, micLatencyMs: 20 })
      phone.process.stall(2000)
      await rig.run(10000)
      const lateMs = heard.buffers.map(({ samples, capturedAtMs }, index) => {
        const heardAtMs = phone.truth.roomMsOfFrame((index + 1) * samples.length)
        return capturedAtMs - heardAtMs - phone.truth.inputLatencyMs()
      }).sort((one, other) => one - other)
      assert.ok(lateMs[0] > 0 && lateMs[0] < 0.1, `the soonest is ${lateMs[0]} ms late`)
      assert.ok(lateMs[lateMs.length >> 1] < 1)
      assert.ok(lateMs.at(-1) > 1 && lateMs.at(-1) < 20, `the latest is ${lateMs.at(-1)} ms late`)
      assert.ok(heard.buffers.every(({ capturedAtMs, arrivedAtMs }) => capturedAtMs <= arrivedAtMs))
    })
  }

  test(`${os}: another microphone is reported between the old one's buffers and its own`, async () => {
    const rig = createRig({ phones: [{ os, blockFrames: 1115, micLatencyMs: 10, reportedLatencyMs: 12 }] })
    const [phone] = rig.phones
    const { microphone } = phone
    const streams = [[]]
    await rig.finish(microphone.open({
      ...handlers,
      onBuffer: (samples, capturedAtMs) => streams.at(-1).push({ capturedAtMs, ...microphone.describe() }),
      onRouteChange: () => streams.push([])
    }))
    for (const latencyMs of [45, null]) {
      await rig.run(3000)
      phone.process.stall(500)
      phone.changeInput(latencyMs)
    }
    await rig.run(3000)

    const routes = streams.map(buffers => [...new Set(buffers.map(({ route }) => route))].join())
    assert.deepEqual(routes, ['built-in', 'usb-1', 'built-in'])
    streams.forEach((buffers, index) => {
      assert.ok(Math.abs(buffers.at(-1).reportedLatencyMs - [12, 47, 12][index]) < 0.3)
      const lateMs = buffers.map(({ capturedAtMs }, count) => capturedAtMs - count * microphone.BUFFER_FRAMES / 48)
      assert.ok(Math.max(...lateMs) - Math.min(...lateMs) < 20, 'no gap lies within a stream')
    })
  })

  test(`${os}: no latency is reported when the system gives none, or an impossible one`, async () => {
    for (const reportedLatencyMs of [null, -40, 1500]) {
      const { phone } = await start(os, { reportedLatencyMs })
      assert.deepEqual(phone.microphone.describe(), { route: 'built-in', reportedLatencyMs: null })
    }
  })
}

test('ios: any other output that starts restarts the input, which is why the speaker\'s starts first', async () => {
  const { rig, phone, missingMs } = await start('ios')
  await rig.finish(phone.audio.createContext().resume())
  await rig.run(1000)
  assert.ok(missingMs() > 50)
})

test('ios: a call stops the buffers, refuses playback and ends a sound; the recorder stays stopped after it', async () => {
  const { rig, phone, heard, next } = await start('ios')
  const playing = phone.speaker.play(makeTone(3000, 0.5))
  await rig.run(100)
  phone.call(5000)
  await rig.finish(playing)
  assert.deepEqual(await next(1000), [])
  await assert.rejects(rig.finish(phone.audio.setPlaying(true)))
  await rig.run(3000)
  assert.deepEqual(await next(1000), [])
  assert.deepEqual(heard.events, ['began', 'ended'])
})

test('ios: a microphone closed during a call stays closed', async () => {
  const { rig, phone, next } = await start('ios')
  phone.call(1000)
  await rig.run(500)
  await rig.finish(phone.microphone.close())
  assert.deepEqual(await next(3000), [])
})

test('ios: opening during a call is refused as an interruption, and works after it', async () => {
  const rig = createRig()
  const [phone] = rig.phones
  const events = []
  phone.call(1000)
  const opening = phone.microphone.open({ ...handlers, onInterruption: type => events.push(type) })
  await assert.rejects(rig.finish(opening), /InsufficientPriority/)
  assert.deepEqual(events, ['began'])
  assert.ok(!phone.holdsAudio())
  await rig.run(1000)
  const heard = await rig.listen(phone)
  await rig.run(1000)
  assert.ok(heard.buffers.length > 10)
  assert.deepEqual(heard.events, ['ended'])
})

test('android: opening during a call reports the interruption before any of its silence, and then its end', async () => {
  const rig = createRig({ phones: [{ os: 'android' }] })
  const [phone] = rig.phones
  const seen = []
  const note = what => { if (seen.at(-1) !== what) seen.push(what) }
  phone.call(2000)
  await rig.finish(phone.microphone.open({
    ...handlers,
    onBuffer: samples => note(isSilent({ samples }) ? 'silence' : 'sound'),
    onInterruption: note
  }))
  await rig.run(3000)
  assert.deepEqual(seen, ['began', 'silence', 'ended', 'sound'])
})

test('android: the speech input is 18 dB hotter than the unprocessed one, and clips what that one keeps', async () => {
  const hear = async (unprocessedInput, level) => {
    const { heard } = await start('android', { unprocessedInput, hears: makeTone(1000, 1, level) })
    return heard.samples().subarray(9600)
  }
  assert.ok(Math.abs(levelDb(await hear(false, 0.01)) - levelDb(await hear(true, 0.01)) - 18) < 0.01)
  assert.ok((await hear(false, 0.4)).includes(1))
  assert.ok(!(await hear(true, 0.4)).includes(1))
})

test('android: buffers go on through a call, as digital silence', async () => {
  const { rig, phone, heard, next } = await start('android')
  phone.call(2000)
  const during = await next(1000)
  assert.ok(during.length > 20 && during.every(isSilent))
  await rig.run(600)
  assert.ok(!(await next(1000)).some(isSilent))
  assert.deepEqual(heard.events, ['began', 'ended'])
})

test('android: a ring is reported like a call, but the microphone goes on hearing', async () => {
  const { rig, phone, heard } = await start('android')
  phone.ring(1000)
  await rig.run(1500)
  assert.deepEqual(heard.events, ['began', 'ended'])
  assert.ok(!heard.buffers.some(isSilent))
})

test('android: without the foreground service a locked phone records silence', async () => {
  const { rig, phone, next } = await start('android')
  await rig.finish(phone.audioApi.RecordingNotificationManager.hide())
  phone.setLocked(true)
  const buffers = await next(1000)
  assert.ok(buffers.length > 20 && buffers.every(isSilent))
})

test('android: opening again behind a locked screen keeps the service, which could not start there', async () => {
  const { rig, phone } = await start('android')
  const hearsSomething = async () => {
    const { buffers } = await rig.listen(phone)
    await rig.run(1000)
    return !buffers.every(isSilent)
  }
  phone.setLocked(true)
  assert.ok(await hearsSomething())
  await rig.finish(phone.microphone.close())
  assert.ok(!await hearsSomething())
})

for (const when of ['before it opens', 'as it opens']) {
  test(`android: locked ${when}, it gives no false silence, and has its service once it has been on screen`, async () => {
    const rig = createRig({ phones: [{ os: 'android' }] })
    const [phone] = rig.phones
    phone.setLocked(true)
    if (when === 'before it opens') await rig.run(100)
    const heard = await rig.listen(phone)
    await rig.run(1000)
    assert.deepEqual(heard.buffers, [])

    phone.setLocked(false)
    await rig.run(500)
    phone.setLocked(true)
    await rig.run(2000)
    assert.ok(heard.buffers.length > 50 && !heard.buffers.slice(5).some(isSilent))
    phone.call(500)
    await rig.run(1000)
    assert.deepEqual(heard.events, ['began', 'ended'])

    await rig.finish(phone.microphone.close())
    phone.setLocked(false)
    await rig.run(500)
    assert.ok(!phone.holdsAudio())
  })
}

test('opens and closes take effect in the order asked', async () => {
  const rig = createRig()
  const [{ microphone, holdsAudio }] = rig.phones
  await rig.finish(Promise.all([microphone.open(handlers), microphone.close(), microphone.close(), microphone.open(handlers), microphone.open(handlers)]))
  assert.ok(holdsAudio())
  await rig.finish(Promise.all([microphone.open(handlers), microphone.close()]))
  assert.ok(!holdsAudio())
})

test('an error in a handler is reported, though the library swallows it', async () => {
  const rig = createRig()
  await rig.finish(rig.phones[0].microphone.open({ ...handlers, onBuffer () { throw new Error('in the handler') } }))
  await rig.run(500)
  assert.equal(rig.errors[0].message, 'in the handler')
})

test('playback is told of a call only while it plays', async () => {
  const rig = createRig()
  const [{ audio, call }] = rig.phones
  const events = []
  audio.onInterruption(type => events.push(type))
  for (const isPlaying of [true, false]) {
    await rig.finish(audio.setPlaying(isPlaying))
    call(500)
    await rig.run(1000)
  }
  assert.deepEqual(events, ['began', 'ended'])
})
