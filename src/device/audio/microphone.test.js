import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig, makeTone } from '../../../tests/support/audio-rig.js'

const isSilent = ({ samples }) => samples.every(sample => sample === 0)
const handlers = { onBuffer () {}, onInterruption () {}, onRouteChange () {} }

async function start (os) {
  const rig = createRig({ phones: [{ os }] })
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

  test(`${os}: a headset tears a gap in the input, and only iOS says so`, async () => {
    const { phone, heard, next, missingMs } = await start(os)
    phone.connectHeadset()
    assert.ok((await next(1000)).length > 20)
    assert.ok(missingMs() > 50 && missingMs() < 270)
    assert.deepEqual(heard.events, os === 'ios' ? ['route'] : [])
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
