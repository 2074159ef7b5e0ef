import { parseJsonLines, toJsonLine } from '#core/utils'
import { readWhole, trackPaths } from './track-paths.js'

// Each track's folder repeats what the take's record says of it, so that the folders alone can rebuild the take.

const isSameBut = (a, b, ignored) =>
  Boolean(a) && Object.keys(b).every(key => a[key] === b[key] || ignored.includes(key))

const NOT_IN_HEADER = ['tracks', 'hearings', 'music', 'durationMs']
/** These follow from the files and the rest of the record, and change with every chunk of a growing track. */
const GROWING = ['byteLength', 'frameCount', 'timeMap', 'recordedStartHostMs', 'trimOffsetMs', 'durationMs']

/** What to append to a track's manifest, given the take as it was when that was last done. */
export function manifestLines (take, track, before) {
  const { tracks, hearings, music, ...header } = take
  const trackBefore = before?.tracks.find(({ id }) => id === track.id)
  const isFirstAudio = trackBefore?.frameCount === 0 && track.frameCount > 0
  const heard = hearings[track.deviceId]
  return [
    !isSameBut(before, take, NOT_IN_HEADER) && toJsonLine('take', header),
    heard !== before?.hearings[track.deviceId] && toJsonLine('hearings', heard),
    (isFirstAudio || !isSameBut(trackBefore, track, track.state === 'whole' ? [] : GROWING)) &&
      toJsonLine('track', track)
  ]
    .filter(Boolean)
    .join('')
}

/** The last line of each kind: `{ take, track, hearings }`, any of which may be absent. */
export async function readManifest (files, trackId) {
  return Object.fromEntries(parseJsonLines(await readWhole(files, trackPaths(trackId).manifest)))
}
