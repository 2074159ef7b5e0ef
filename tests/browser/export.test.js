import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readWav } from '#simulator/audio/wav.js'
import { between, toneLevel } from '../support/sound.js'
import { openSimulator } from './support/index.js'
import { exportWav, tapTwice } from './support/steps.js'
import { openTake, openTones } from './support/stored-take.js'

const TONES = { Ana: 300, Bo: 1100 }

const levelIn = ({ bytes }, hz, fromSeconds) => toneLevel(between(readWav(bytes).channels[0], fromSeconds, fromSeconds + 1), hz)

test('an export made before a skipped track arrived is not shared, and the next one holds that track', async t => {
  const { phones: [ana], run, sharedFile } = await openSimulator(t, { phones: 2, speed: 4 })
  await run(async ({ world, band }, hz) => {
    const bo = world.phones[1]
    await band.gatherBand(world)
    bo.setHears(new Float32Array(48000).map((_, frame) => 0.1 * Math.sin(2 * Math.PI * hz * frame / 48000)))
    await band.startTake(world)
    await world.run(5000)
    bo.setWifi(false)
    await band.stopTake(world)
    await world.run(62000)
  }, TONES.Bo)
  await ana.tap('Skip Bo')
  await ana.tap('Save and mix')
  await ana.role('group', 'Bo').getByText('Track still to come').waitFor()
  assert.ok(levelIn(await sharedFile(() => exportWav(ana)), TONES.Bo, 1) < 0.001)
  await ana.role('button', 'Share').waitFor()

  await run(({ world }) => {
    world.phones[1].setWifi(true)
    return world.run(15000)
  })
  await ana.sees('The take has changed since you exported it.')
  assert.equal(await ana.role('button', 'Share').count(), 0)
  assert.ok(levelIn(await sharedFile(() => ana.tap('Export and share')), TONES.Bo, 1) > 0.05)
})

test('a double tap neither cancels the export that it starts, nor restarts the one that it cancels', async t => {
  const { page, phone, run } = await openTones(t, { tones: TONES, options: { codec: 'blank' } })
  const jobState = () => run(({ world, core }) => core.export.getExportJob(world.phones[0].state())?.state)
  await phone.tap('Export')
  await run(({ setSpeed }) => setSpeed(0))
  await tapTwice(page, phone.role('button', 'Export and share'), () => phone.role('button', 'Cancel').waitFor())
  assert.equal(await jobState(), 'rendering')
  await tapTwice(page, phone.role('button', 'Cancel'), () => phone.role('button', 'Export and share').waitFor())
  assert.equal(await jobState(), undefined)
})

test('400 damaged bytes are called some damage, and the rest of that track is exported', async t => {
  const { phone, run, sharedFile, takeReports } = await openTones(t, { tones: TONES, seconds: 8 })
  await run(({ world, core }) => {
    const [{ disk, state }] = world.phones
    const { filePath } = core.takes.getTakes(state())[0].tracks[1]
    disk.write(filePath, disk.read(filePath).slice().fill(0xaa, 20000, 20400))
  })
  await openTake(phone, 'Jam')
  assert.ok(levelIn(await sharedFile(() => exportWav(phone)), TONES.Bo, 6) > 0.05)
  await phone.sees('Some audio is damaged')
  assert.equal(await phone.screen.getByText(/silent/i).count(), 0)
  assert.deepEqual(await takeReports(), ['Error: Packets are missing'])
})
