import { exportActions, getExportJob } from '#core/export'
import { mixerActions } from '#core/mixer'
import { getTake } from '#core/takes'
import { RehearsalError } from '../scenario/parse.js'
import { attend, pickUp } from './attend.js'

const EXPORT_PATIENCE_MS = 3600000

/**
 * Opens the take in the Mixer, sets any `strips` (`{ trackId, volume, pan, muted, solo }`) and exports.
 * Resolves to the file's path on the phone, which holds it until the next export.
 */
export async function exportTake (world, takeId, format = 'wav', { phone = world.phones[0], strips = [], onProgress } = {}) {
  await pickUp(world, phone)
  const { app } = phone
  const job = () => getExportJob(phone.state())
  const lastJob = job()
  const wasKilled = () => phone.app !== app

  phone.dispatch(mixerActions.opened(takeId))
  for (const strip of strips) phone.dispatch(mixerActions.stripChanged(strip))
  phone.dispatch(exportActions.exportTapped({ takeId, format }))
  await attend(world, {
    withinMs: EXPORT_PATIENCE_MS,
    isDone: () => wasKilled() || (job() !== lastJob && job()?.state !== 'rendering'),
    glance: () => onProgress?.(job()?.progress ?? 0),
    whyNot: () => 'The export did not finish'
  })

  if (wasKilled()) {
    await attend(world, { isDone: () => getTake(phone.state(), takeId), whyNot: () => 'The take is gone after a relaunch' })
    return exportTake(world, takeId, format, { phone, strips, onProgress })
  }
  if (job()?.state !== 'ready') throw new RehearsalError(`The export failed: ${job()?.problem}`)
  return job().outputPath
}
