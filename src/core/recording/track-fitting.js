import { timingLines } from '#core/clock'
import { fitTrack } from '#core/sound-check'
import { getTake, getTrack, measureAudio, readWhole, takesActions, trackPaths } from '#core/takes'
import { shiftTimeMap, trimTimeMap } from '#core/time-map'

// These work on one of this phone's own tracks. `app` is `{ device, services, store }`.

/**
 * The fields that place a track, from a time map that counts from the take's `startAtHostMs` on the clock that it
 * names.
 */
export function placementOf (take, { clockId, timeMap, isRough }) {
  const [[, startMs]] = timeMap
  return {
    clockId,
    isRough,
    recordedStartHostMs: take.startAtHostMs + startMs,
    timeMap: shiftTimeMap(timeMap, -startMs)
  }
}

function applyFit ({ store }, { takeId, id: trackId, deviceId }, fit, changes) {
  const take = getTake(store.getState(), takeId)
  if (!take) return
  store.dispatch(takesActions.clocksTied({ takeId, ties: fit.ties }))
  store.dispatch(takesActions.hearingsGathered({ takeId, hearings: { [deviceId]: fit.hearings } }))
  store.dispatch(takesActions.trackChanged({ takeId, trackId, changes: { ...changes, ...placementOf(take, fit) } }))
}

/** Fits a whole track again, with pings that were made after it ended on the same clock. */
export async function refitTrack (app, track, epochs) {
  if (epochs.length === 0) return
  const timingFile = await readWhole(app.device.files, trackPaths(track.id).timing)
  const fit = fitTrack(timingFile + epochs.map(timingLines.epoch).join(''), track.frameCount)
  if (fit) applyFit(app, track, fit)
}

/**
 * Makes a whole track of what is on disk, whether its recording ended well or the app was killed. Without its timing
 * it keeps the place that it was given while it grew.
 */
export async function closeTrack (app, { takeId, id: trackId }, { endedBy, mostFrames, unwrittenTiming = '' }) {
  const { device: { files }, services: { takeStore }, store } = app
  const track = getTrack(store.getState(), takeId, trackId)
  const measured = track && await measureAudio(files, track, mostFrames)
  if (!measured?.frameCount) {
    takeStore.discard({ trackIds: [trackId] })
    store.dispatch(takesActions.emptyTrackRemoved({ takeId, trackId }))
    return takeStore.save()
  }

  const changes = { ...measured, state: 'whole', endedBy }
  const fit = fitTrack(await readWhole(files, trackPaths(trackId).timing) + unwrittenTiming, measured.frameCount)
  if (!fit) {
    const timeMap = trimTimeMap(track.timeMap, measured.frameCount)
    return store.dispatch(
      takesActions.trackChanged({ takeId, trackId, changes: { ...changes, timeMap, isRough: true } })
    )
  }
  // A track that format 1 was writing names its opening only in its timing.
  changes.opening = track.opening ?? fit.hearings.at(-1)?.opening ?? null
  const canLendTo = other => other.state === 'whole' && other.clockId === null && other.ownClockId === track.ownClockId
  for (const other of getTake(store.getState(), takeId)?.tracks.filter(canLendTo) ?? []) {
    await refitTrack(app, other, fit.epochs)
  }
  applyFit(app, track, fit, changes)
}
