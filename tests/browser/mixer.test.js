import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readWav } from '#simulator/audio/wav.js'
import { between, toDb, toneLevel } from '../support/sound.js'
import { openTake, openTones } from './support/stored-take.js'

const TONES = { Ana: 300, Bo: 1100, Cy: 2300 }
const LEVEL = 0.2
const CENTRED = LEVEL * Math.SQRT1_2
const HEARD_FRAMES = 9600

/** A phone in the Mixer, on a take in which each player holds one tone, which it plays as captured. */
async function openMixer (t, settings) {
  const simulator = await openTones(t, { tones: TONES, level: LEVEL, ...settings })
  await simulator.phone.role('switch', 'Auto level').click()
  return simulator
}

/** Plays the take from the start to its end, and gives the last moments that the phone sent to its speaker. */
async function hear ({ phone, run }) {
  await run(({ world }) => { window.tap = world.phones[0].truth.tapOutput() })
  await phone.tap('Play')
  await phone.role('button', 'Pause').waitFor()
  await phone.role('button', 'Play').waitFor()
  const sides = await run((_, frames) => {
    const { left, right } = window.tap.stop()
    const end = left.findLastIndex((sample, frame) => sample !== 0 || right[frame] !== 0) - frames
    return [left, right].map(samples => Array.from(samples.subarray(end - frames, end)))
  }, HEARD_FRAMES)
  return sides.map(samples => Float32Array.from(samples))
}

async function exportWav ({ phone, sharedFile }) {
  await phone.tap('Export')
  await phone.role('radio', 'WAV').click()
  const { name, bytes } = await sharedFile(() => phone.tap('Export and share'))
  return { name, sides: readWav(bytes).channels.map(samples => between(samples, 0.5, 1.5)) }
}

/** Each player's level, to 0.2 dB, where 0 means below -80 dBFS. */
function assertLevels (samples, wanted) {
  Object.entries(TONES).forEach(([name, hz], index) => {
    const level = toneLevel(samples, hz)
    assert.ok(wanted[index] === 0 ? toDb(level) < -80 : Math.abs(toDb(level / wanted[index])) < 0.2, `${name} is at ${level}, not ${wanted[index]}`)
  })
}

/** Puts a finger down on a control, moves it through `path` (offsets from there), and lifts it. */
async function drag (page, control, path, across = 0.5) {
  await control.hover()
  const box = await control.boundingBox()
  const [x, y] = [box.x + box.width * across, box.y + box.height / 2]
  await page.mouse.move(x, y)
  await page.mouse.down()
  for (const [right, down = 0] of path) await page.mouse.move(x + right, y + down, { steps: 6 })
  await page.mouse.up()
}

const valueOf = async slider => Number(await slider.getAttribute('aria-valuenow'))
const hasValue = (phone, name, text) => phone.role('slider', name).and(phone.screen.locator(`[aria-valuetext="${text}"]`)).waitFor()

test('acceptance 7: a soloed track is heard alone, and still plays when muted', async t => {
  const mixer = await openMixer(t, { seconds: 2 })
  const { phone } = mixer
  for (const side of await hear(mixer)) assertLevels(side, [CENTRED, CENTRED, CENTRED])

  await phone.role('switch', 'Solo Bo').click()
  assert.equal(await phone.text('Another track is soloed').count(), 2)
  for (const side of await hear(mixer)) assertLevels(side, [0, CENTRED, 0])

  await phone.role('switch', 'Mute Bo').click()
  for (const side of await hear(mixer)) assertLevels(side, [0, CENTRED, 0])

  await phone.tap('Export')
  await phone.sees('2 of 3 tracks are silent')
  await phone.sees('Solo is on for Bo.')
})

test('acceptance 8: a track panned full left is only in the left channel of the WAV', async t => {
  const mixer = await openMixer(t, { seconds: 2 })
  await drag(mixer.page, mixer.phone.role('slider', 'Ana pan'), [[-20], [-120]])
  await mixer.phone.sees('L100')
  const { name, sides: [left, right] } = await exportWav(mixer)
  assert.equal(name, 'Jam.wav')
  assertLevels(left, [LEVEL, CENTRED, CENTRED])
  assertLevels(right, [0, CENTRED, CENTRED])
})

test('acceptance 9: a new name and the mix are still there after a relaunch', async t => {
  const mixer = await openMixer(t, { seconds: 2 })
  const { page, phone } = mixer
  await drag(page, phone.role('slider', 'Ana volume'), [[-20], [-90]])
  await drag(page, phone.role('slider', 'Bo pan'), [[20], [120]])
  await phone.role('switch', 'Mute Cy').click()
  const percent = await valueOf(phone.role('slider', 'Ana volume'))
  assert.ok(percent > 0 && percent < 80)

  await phone.tap('Back')
  await phone.tap('Rename or delete Jam')
  await phone.tap('Rename')
  await phone.type('Take name', 'Dec new song take 3')
  await phone.tap('Save')
  await phone.sees('Dec new song take 3')
  await mixer.run(({ world }) => world.run(100))
  await openTake(phone, 'Dec new song take 3')

  for (const words of [`${percent}%`, 'R100', 'Muted']) await phone.sees(words)
  const { name, sides: [left, right] } = await exportWav(mixer)
  assert.equal(name, 'Dec new song take 3.wav')
  assertLevels(left, [CENTRED * percent / 100, 0, 0])
  assertLevels(right, [CENTRED * percent / 100, LEVEL, 0])
})

test('the fader, undo, Save and the transport answer to a finger', async t => {
  const tones = Object.fromEntries(['Ana', 'Bo', 'Cy', 'Dee', 'Eli'].map(name => [name, 300]))
  const { page, phone, run, takeReports } = await openMixer(t, { seconds: 20, tones, options: { codec: 'blank' }, context: { hasTouch: true } })
  const fader = phone.role('slider', 'Ana volume')

  await t.test('a touch far from the knob does not move it, nor does a wobble inside the detent', async () => {
    await drag(page, fader, [], 0.1)
    await drag(page, fader, [[12], [16]], 0.3)
    assert.equal(await valueOf(fader), 100)
    assert.equal(await phone.role('button', 'Undo').isDisabled(), true)
  })

  await t.test('it stops at 150%, is one step of undo, and a double tap resets it', async () => {
    await drag(page, fader, [[20], [200]], 0.2)
    await hasValue(phone, 'Ana volume', '150%')
    await fader.dblclick({ delay: 30 })
    await hasValue(phone, 'Ana volume', '100%')
    await phone.tap('Undo Ana volume')
    await hasValue(phone, 'Ana volume', '150%')
    await phone.tap('Undo Ana volume')
    await hasValue(phone, 'Ana volume', '100%')
  })

  await t.test('it steps for a keyboard, and moving it does not unmute', async () => {
    await phone.role('switch', 'Mute Ana').click()
    await fader.press('ArrowLeft')
    await hasValue(phone, 'Ana volume', '95%')
    assert.equal(await phone.role('switch', 'Mute Ana').isChecked(), true)
    await phone.tap('Save')
    await phone.sees('Mix saved')
  })

  await t.test('a finger that lands on it and scrolls moves the list and not the fader', async () => {
    const target = phone.role('slider', 'Bo volume')
    const { x, y, height } = await target.boundingBox()
    const session = await page.context().newCDPSession(page)
    const touch = (type, ...points) => session.send('Input.dispatchTouchEvent', { type, touchPoints: points })
    await touch('touchStart', { x: x + 100, y: y + height / 2 })
    for (let step = 1; step <= 20; step++) await touch('touchMove', { x: x + 100 + 3 * step, y: y + height / 2 - 7 * step })
    await touch('touchEnd')
    assert.ok((await target.boundingBox()).y < y - 50)
    assert.equal(await valueOf(target), 100)
  })

  await t.test('a tap on the timeline seeks, and two marks make a loop that starts at A', async () => {
    const timeline = phone.role('slider', 'Position')
    await drag(page, timeline, [], 0.28)
    await hasValue(phone, 'Position', '00:05 of 00:20')
    await phone.tap('Loop A–B: set A here')
    await drag(page, timeline, [[300]])
    await hasValue(phone, 'Position', '00:20 of 00:20')
    await phone.tap('Set B here')
    await hasValue(phone, 'Position', '00:05 of 00:20')
    await phone.tap('End loop')
  })

  await t.test('B can be set once the take has played to its end, and a seek past B ends a loop', async () => {
    const timeline = phone.role('slider', 'Position')
    const loop = () => run(({ world, core }) => core.mixer.getLoop(world.phones[0].state()))
    await drag(page, timeline, [], 0.92)
    await phone.tap('Loop A–B: set A here')
    await phone.tap('Play')
    await phone.role('button', 'Pause').waitFor()
    await phone.role('button', 'Play').waitFor()
    await phone.tap('Set B here')
    const { fromMs, toMs } = await loop()
    assert.ok(fromMs > 17000 && toMs === 20000, `${fromMs} to ${toMs} ms`)
    await phone.tap('End loop')

    await drag(page, timeline, [], 0.1)
    await phone.tap('Loop A–B: set A here')
    await drag(page, timeline, [], 0.4)
    await phone.tap('Set B here')
    await drag(page, timeline, [], 0.8)
    await phone.role('button', 'Loop A–B: set A here').waitFor()
  })

  await t.test('Play during a call says so', async () => {
    await run(({ world }) => world.phones[0].call(60000))
    await phone.tap('Play')
    await phone.screen.getByText(/on a call, tap Play when it ends/).waitFor()
  })

  await t.test('a missing file is named on its strip', async () => {
    await run(({ world, core }) => world.phones[0].disk.remove(core.takes.getTakes(world.phones[0].state())[0].tracks[1].filePath))
    await openTake(phone, 'Jam')
    await phone.role('group', 'Bo').getByText('Audio missing or damaged').waitFor()
    assert.deepEqual(await takeReports(), ['Error: The track’s audio file is missing'])
  })
})

test('at 360 by 640 four faders are in sight, with 44-point targets, and a long title keeps its end', async t => {
  const names = ['Ana', 'Bo', 'Cy', 'Dee', 'Eli']
  const name = 'The long slow one with the false ending, from the top (2)'
  const tones = Object.fromEntries(names.map(player => [player, 300]))
  const { phone } = await openTones(t, { name, tones, level: 0.01, options: { codec: 'blank' } })
  await phone.role('switch', 'Solo Ana').click()
  await phone.role('group', 'Bo').getByText('Another track is soloed').waitFor()
  await phone.role('group', 'Ana').getByText(/^Trim \+2\d dB$/).waitFor()

  const foot = await phone.role('slider', 'Position').boundingBox()
  for (const player of names.slice(0, 4)) {
    for (const control of [phone.role('slider', `${player} volume`), phone.role('switch', `Mute ${player}`)]) {
      const { y, width, height } = await control.boundingBox()
      assert.ok(width >= 44 && height >= 44 && y + height <= foot.y, `${player}: ${width} by ${height}, at ${y}`)
    }
  }
  const title = phone.role('heading', name)
  const [whole, ending] = [await title.boundingBox(), await title.getByText(/\(2\)$/).boundingBox()]
  assert.ok(whole.width < 360 && ending.x + ending.width <= whole.x + whole.width + 1)
})
