import { createQueue } from '#core/utils'
import { measureLags } from './measure.js'

export function createMusicServices ({ device }) {
  const inTurn = createQueue()
  let last = null

  /**
   * The Mixer and an export may ask at once, and then share one answer. After a fault it resolves to nothing, and the
   * take plays as the other sources placed it.
   */
  const hearMusic = ({ tracks, durationMs, heard }) => inTurn(async () => {
    if (last?.heard !== heard) last = { heard, lags: await measureLags(device, tracks, durationMs) }
    return last.lags
  }).catch(error => { device.crashReports.report(error) })

  return { hearMusic }
}
