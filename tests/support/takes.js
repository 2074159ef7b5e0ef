import assert from 'node:assert/strict'
import { getDialog, noticeActions } from '#core/notices'
import { getProfile } from '#core/profile'
import { getTake, getTakes, partsOf, trackEndMs, trackStartMs, tracksOf } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { gatherBand, startTake, stopTake } from '#simulator/band.js'
import { openWorld } from './phones.js'

export const MB = 1024 * 1024
export const idOf = phone => getProfile(phone.state()).deviceId
export const takesOn = phone => getTakes(phone.state())
export const notesOn = (phone, takeId) => partsOf(getTake(phone.state(), takeId)).map(part => part.notes)
export const rowsOn = host => getGathering(host.state()).rows

export function choose (phone, label) {
  const { choices } = getDialog(phone.state())
  phone.dispatch(noticeActions.dialogAnswered(choices.findIndex(choice => choice.label === label)))
}

/** A band in its lobby: `[world, ...phones]`. Ana hosts. */
export async function openBand (t, systems = ['ios', 'android'], options) {
  const world = await openWorld(t, systems.map((os, index) => ({ name: ['Ana', 'Bo', 'Cy', 'Dee'][index], os })), {}, options)
  await gatherBand(world)
  return [world, ...world.phones]
}

/** Starts a take. `at(seconds)` runs to that time in it. */
export async function beginTake (world) {
  const { takeId, startMs } = await startTake(world)
  return { takeId, startMs, at: seconds => world.scheduler.runTo(startMs + seconds * 1000) }
}

/** Checks from when to when, in seconds of the take, one player's tracks lie on a phone. */
export function assertSpans (phone, takeId, player, expected, withinSeconds = 0.75) {
  const spans = tracksOf(getTake(phone.state(), takeId), idOf(player)).map(track => [trackStartMs(track) / 1000, trackEndMs(track) / 1000])
  const isNear = spans.length === expected.length && spans.flat().every((seconds, i) => Math.abs(seconds - expected.flat()[i]) <= withinSeconds)
  assert.ok(isNear, `${player.name} has ${JSON.stringify(spans)}, not ${JSON.stringify(expected)}`)
}

/** The errors that the apps have reported, which then no longer fail the test. */
export const takeReports = world => [...new Set(world.errors.splice(0).map(error => error.message))]

/** Bo drops off the Wi-Fi and misses the Stop, and Ana goes on without Bo. */
export async function skipBo (world) {
  const [ana, bo] = world.phones
  const { takeId } = await startTake(world)
  await world.run(6000)
  bo.setWifi(false)
  await stopTake(world)
  await world.run(20000)
  ana.dispatch(transferActions.skipTapped(idOf(bo)))
  ana.dispatch(transferActions.takeNamed({ takeId, name: 'Jam' }))
  await world.run(1000)
  return takeId
}
