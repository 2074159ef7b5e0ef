import { exportActions, getExportJob } from '#core/export'
import { mixerActions } from '#core/mixer'
import { getTake, getTakesLoaded } from '#core/takes'
import { RehearsalError } from '../scenario/parse.js'
import { attend, pickUp } from './attend.js'

const EXPORT_PATIENCE_MS = 3600000

/**
 * Opens the take in the Mixer, sets any `strips` (`{ deviceId, volume, pan, muted, solo }`) and exports. A strip may
 * give a `trackId` instead, which means that track's member. `asCaptured` turns the trims and overall gain off or on.
 * Resolves to the file's path on the phone, which holds it until the next export.
 */
export async function exportTake (world, takeId, format = 'wav', options = {}) {
  const { phone = world.phones[0], strips = [], asCaptured, onProgress } = options
  await pickUp(world, phone)
  const { app } = phone
  const job = () => getExportJob(phone.state())
  const lastJob = job()
  const wasKilled = () => phone.app !== app

  function memberOf (trackId) {
    const track = getTake(phone.state(), takeId)?.tracks.find(track => track.id === trackId)
    if (!track) throw new RehearsalError(`The take has no track ${trackId}`)
    return track.deviceId
  }

  if (strips.length > 0) {
    await attend(world, { isDone: () => getTakesLoaded(phone.state()), whyNot: () => 'The takes were not loaded' })
  }
  phone.dispatch(mixerActions.opened(takeId))
  for (const { trackId, deviceId = memberOf(trackId), ...settings } of strips) {
    phone.dispatch(mixerActions.stripChanged({ deviceId, ...settings }))
  }
  if (asCaptured !== undefined) phone.dispatch(mixerActions.levellingSwitched(!asCaptured))
  phone.dispatch(exportActions.exportTapped({ takeId, format }))
  await attend(world, {
    withinMs: EXPORT_PATIENCE_MS,
    isDone: () => wasKilled() || (job() !== lastJob && job()?.state !== 'rendering'),
    glance: () => onProgress?.(job()?.progress ?? 0),
    whyNot: () => 'The export did not finish'
  })

  if (wasKilled()) {
    await attend(world, {
      isDone: () => getTake(phone.state(), takeId),
      whyNot: () => 'The take is gone after a relaunch'
    })
    return exportTake(world, takeId, format, options)
  }
  if (job()?.state !== 'ready') throw new RehearsalError(`The export failed: ${job()?.problem}`)
  return job().outputPath
}
