import { straightTimeMap, trimTimeMap } from '#core/time-map'
import { layOut } from './layout.js'
import { newTake, newTrack } from './records.js'
import { mergeTies } from './ties.js'
import { measureAudio } from './track-files.js'
import { trackPaths } from './track-paths.js'

/** A manifest does not follow a track's growth, so the file may hold more than it says. */
async function catchUp (files, track) {
  if (track.state !== 'arriving') return track
  const measured = await measureAudio(files, track)
  if (measured.frameCount <= track.frameCount) return track
  return { ...track, ...measured, timeMap: trimTimeMap(track.timeMap, measured.frameCount), isRough: true }
}

/** A take from the manifests of its tracks. They differ only where a write failed, and then the fuller one counts. */
export async function rebuildTake (files, manifests) {
  const headers = manifests.map(manifest => manifest.take)
  const withHearings = manifests.filter(manifest => manifest.hearings)
  const tracks = await Promise.all(manifests.map(({ track }) => catchUp(files, track)))
  return layOut({
    ...headers.find(header => header.isNamed) ?? headers[0],
    stop: headers.find(header => header.stop)?.stop ?? null,
    ties: mergeTies([], headers.flatMap(header => header.ties)),
    kept: headers.some(header => header.kept),
    hearings: Object.fromEntries(withHearings.map(({ track, hearings }) => [track.deviceId, hearings])),
    music: null,
    tracks: tracks.sort((a, b) => a.trimOffsetMs - b.trimOffsetMs)
  })
}

/** Audio that nothing describes becomes a take of its own. Null if the folder holds none. */
export async function adoptAudio ({ clock, files }, trackId, { deviceId, displayName }) {
  const paths = trackPaths(trackId)
  // The first release left this in place of the audio when it cut a track to a late Stop.
  const filePath = await files.size(paths.audio) ? paths.audio : paths.file('cut.aac')
  const measured = await measureAudio(files, { id: trackId, filePath })
  if (measured.frameCount === 0) return null
  const take = newTake({
    id: trackId,
    name: `Recovered audio ${trackId.slice(0, 4)}`,
    createdAt: new Date(clock.dateMs()).toISOString(),
    sessionId: null,
    hostDeviceId: deviceId,
    startAtHostMs: 0,
    band: [{ deviceId, displayName: displayName ?? 'Unknown' }]
  })
  const track = newTrack(take, {
    id: trackId,
    deviceId,
    filePath,
    ...measured,
    timeMap: straightTimeMap(measured.frameCount),
    isRough: true
  })
  return layOut({ ...take, band: [{ ...take.band[0], state: 'complete' }], tracks: [track] })
}
