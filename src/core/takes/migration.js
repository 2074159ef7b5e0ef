import { straightTimeMap } from '#core/time-map'
import { newTake, newTrack } from './records.js'

/** A take of version 1, which had one track a member and named no clocks. Its files stay as they are. */
export function upgradeTake ({ band, capture, tracks, hearings, kept, isStopped, durationMs, ...head }) {
  const take = newTake({ ...head, band })
  // Version 1 took each phone's latest opening for its track's.
  const upgradeTrack = track => newTrack(take, { ...track, opening: hearings[track.deviceId]?.at(-1)?.opening ?? null })
  const unfinished = (id, deviceId, state) =>
    upgradeTrack({
      id,
      deviceId,
      state,
      byteLength: 0,
      frameCount: 0,
      timeMap: straightTimeMap(1),
      isRough: true,
      endedBy: null
    })
  const ownId = band.find(member => member.deviceId === head.hostDeviceId)?.deviceId ?? band[0].deviceId
  const stateOf = ({ deviceId, skipped }) =>
    tracks.some(track => track.deviceId === deviceId) ? 'complete' : skipped ? 'skipped' : 'awaited'
  return {
    ...take,
    // Only a rename or a choice set `kept`, and neither should lose its name to the host's.
    isNamed: kept,
    kept,
    hearings,
    isStopped,
    durationMs,
    stop: isStopped ? { clockId: take.clockId, atHostMs: take.startAtHostMs + durationMs } : null,
    band: take.band.map((member, seat) => ({ ...member, state: stateOf(band[seat]) })),
    tracks: [
      ...tracks.map(upgradeTrack),
      ...capture ? [unfinished(capture.trackId, ownId, 'recording')] : [],
      ...band
        .filter(member => member.incoming)
        .map(member => unfinished(member.incoming.trackId, member.deviceId, 'arriving'))
    ]
  }
}
