import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createRig } from '../../../tests/support/audio-rig.js'

function start (fields) {
  const rig = createRig({ phones: [fields] })
  const [phone] = rig.phones
  const percent = output => Math.round(100 * phone.truth.mediaVolume(output))
  const raise = async () => {
    const restore = await rig.finish(phone.speaker.raiseVolume())
    return () => rig.finish(restore())
  }
  return { rig, phone, percent, raise }
}

for (const os of ['ios', 'android']) {
  test(`${os}: a low volume is raised, and comes back to the very step`, async () => {
    for (let before = 0; before <= 100; before++) {
      const { percent, raise } = start({ os, mediaVolume: before / 100 })
      const restore = await raise()
      assert.equal(percent(), Math.max(80, before))
      await restore()
      assert.equal(percent(), before)
    }
  })

  test(`${os}: the volume stays up until the last caller lets go, however often the first does`, async () => {
    const { percent, raise } = start({ os, mediaVolume: 0.2 })
    const [first, second] = [await raise(), await raise()]
    await first()
    await first()
    assert.equal(percent(), 80)
    await second()
    assert.equal(percent(), 20)
  })

  test(`${os}: headphones are never made louder`, async () => {
    const { rig, phone, percent, raise } = start({ os, mediaVolume: 0 })
    assert.equal(await rig.finish(phone.speaker.hasHeadphones()), false)
    phone.connectHeadset()
    const before = percent()
    await raise()
    assert.equal(await rig.finish(phone.speaker.hasHeadphones()), true)
    assert.deepEqual([percent('headset'), percent('speaker')], [before, 0])
  })

  test(`${os}: headphones plugged in meanwhile keep their volume, and the speaker gets its own back after them`, async () => {
    const { rig, phone, percent, raise } = start({ os, mediaVolume: 0.6 })
    const restore = await raise()
    phone.connectHeadset()
    const before = percent()
    await restore()
    phone.disconnectHeadset()
    await rig.run(500)
    assert.deepEqual([percent('headset'), percent('speaker')], [before, 60])
  })

  test(`${os}: a volume that the user sets meanwhile stays`, async () => {
    const { phone, percent, raise } = start({ os, mediaVolume: 0 })
    const restore = await raise()
    phone.setMediaVolume(0.5)
    await restore()
    assert.equal(percent(), 50)
  })

  test(`${os}: a volume that a locked phone would not restore is restored on unlocking`, async () => {
    const { rig, phone, percent, raise } = start({ os, mediaVolume: 0.1 })
    const restore = await raise()
    phone.setLocked(true)
    await restore()
    assert.equal(percent(), 80)
    phone.setLocked(false)
    await rig.run(500)
    assert.equal(percent(), 10)
  })
}

/** How many times `act` makes the phone say that its output is lost. */
async function countLosses (fields, act) {
  const { rig, phone } = start(fields)
  let losses = 0
  phone.audio.onOutputLost(() => losses++)
  act(phone)
  await rig.run(500)
  return losses
}

test('the output is lost when headphones go, and not when they come', async () => {
  for (const os of ['ios', 'android']) {
    assert.equal(await countLosses({ os }, phone => phone.connectHeadset()), 0)
    assert.equal(await countLosses({ os }, phone => { phone.connectHeadset(); phone.disconnectHeadset() }), 1)
  }
})

test('the output is lost behind a locked screen from Android 17 on, and nowhere else', async () => {
  const lock = phone => phone.setLocked(true)
  assert.equal(await countLosses({ os: 'android', osVersion: 37 }, lock), 1)
  assert.equal(await countLosses({ os: 'android', osVersion: 36 }, lock), 0)
  assert.equal(await countLosses({ os: 'ios', osVersion: '37.0' }, lock), 0)
})
