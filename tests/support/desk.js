import { exportActions, getExportJob } from '#core/export'
import { getLevels, mixerActions } from '#core/mixer'
import { getTakesLoaded } from '#core/takes'
import { readWav } from '#simulator/audio/wav.js'
import { seedTake } from '#simulator/seed-take.js'
import { openWorld } from './phones.js'

/**
 * One phone, off the network, with a stored take open in the Mixer. Tracks are as `seedTake` takes them, less the name.
 * They play as captured, unless `isLevelled`.
 */
export async function openDesk (t, { name = 'Jam', seconds, tracks, os = 'ios', codec = 'aac', ...options }) {
  const { isLevelled = false, beforeOpening } = options
  const world = await openWorld(t, [os], { relay: 'down' }, { codec })
  const [phone] = world.phones
  phone.setWifi(false)
  const named = tracks.map((track, index) => ({ memberName: `Player ${index + 1}`, ...track }))
  const take = await world.finish(seedTake(phone.device, { name, durationMs: seconds * 1000, tracks: named }))
  const idOf = index => take.band[index].deviceId
  const job = () => getExportJob(phone.state())

  async function relaunch () {
    phone.launch()
    await world.runUntil(() => getTakesLoaded(phone.state()))
    phone.dispatch(mixerActions.opened(take.id))
    await world.runUntil(() => getLevels(phone.state(), take.id))
    await world.run(100)
  }

  async function exportAs (format) {
    phone.dispatch(exportActions.exportTapped({ takeId: take.id, format }))
    await world.runUntil(() => job().state !== 'rendering')
    return job()
  }

  async function exportWav () {
    const [left, right] = readWav(phone.disk.read((await exportAs('wav')).outputPath)).channels
    return { left, right }
  }

  /** What the phone plays while `act` runs. */
  async function listen (act) {
    const tap = phone.truth.tapOutput()
    await act()
    return tap.stop()
  }

  function play (ms) {
    phone.dispatch(mixerActions.playTapped())
    return world.run(ms)
  }

  const set = (index, settings) => phone.dispatch(mixerActions.stripChanged({ deviceId: idOf(index), ...settings }))

  if (!isLevelled) phone.disk.setRecordText(`mix/${take.id}`, JSON.stringify({ version: 2, strips: {}, asCaptured: true }))
  beforeOpening?.(phone, take)
  await relaunch()
  const positionMs = () => phone.app.services.player.positionMs()
  return { world, phone, take, idOf, job, relaunch, exportAs, exportWav, listen, play, set, positionMs }
}
