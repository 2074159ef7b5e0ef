// Alignment by the music, for phones whose chirps nobody hears.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getMusicToHear } from '#core/music'
import { describeSync } from '#core/sound-check'
import { getTake, getTakesLoaded } from '#core/takes'
import { exportTake, gatherBand, gatherTake, recordTake } from '#simulator/band.js'
import { randomBand, withMusic, withNoSharedSound, withSpeakersAt } from '#simulator/trials/bands.js'
import { recordTrial, scoreTrial } from '#simulator/trials/trial.js'
import { openWorld } from './support/phones.js'

const LENGTHS = { seconds: 16, lobbySeconds: 8 }

const silentBand = (seed, count) => withSpeakersAt(randomBand(seed, count), null)
const openRoom = (t, band) => openWorld(t, band.phones, band, { codec: 'aac' })

test('with no speaker the music lines a band up, which is kept with the take and not called in sync', async t => {
  const world = await openRoom(t, withMusic(silentBand(2, 4)))
  const take = await recordTrial(world, LENGTHS)
  const { worstMs, clocksAloneMs, sources } = scoreTrial(take)
  assert.ok(clocksAloneMs > 20 && worstMs < 5, `${worstMs} ms, from ${clocksAloneMs}`)
  assert.deepEqual(new Set(sources), new Set(['music']))
  assert.deepEqual(new Set(take.tracks.map(track => describeSync([track]).label)), new Set(['Roughly in sync']))

  const [host] = world.phones
  await world.run(1000)
  host.launch()
  await world.runUntil(() => getTakesLoaded(host.state()))
  const latenciesOf = ({ tracks }) => tracks.map(track => track.latencyMs)
  assert.deepEqual(latenciesOf(getTake(host.state(), take.id)), latenciesOf(take))
  assert.equal(getMusicToHear(host.state(), take.id), null)
})

test('tracks that share no sound stay where the clocks put them', async t => {
  const take = await recordTrial(await openRoom(t, withNoSharedSound(silentBand(3, 3))), LENGTHS)
  assert.deepEqual([take.music.lags, take.tracks.map(track => track.latencyMs)], [[], [0, 0, 0]])
})

test('an export that is asked for at once waits for the music', async t => {
  const world = await openRoom(t, withMusic(silentBand(5, 3)))
  const [host] = world.phones
  await gatherBand(world)
  await recordTake(world, LENGTHS.seconds)
  const takeId = await gatherTake(world)
  const first = host.disk.read(await exportTake(world, takeId)).slice()
  assert.ok(getTake(host.state(), takeId).music.lags.length > 0)
  await world.run(5000)
  assert.ok(Buffer.from(first).equals(host.disk.read(await exportTake(world, takeId))))
})
