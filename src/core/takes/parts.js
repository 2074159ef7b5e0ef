import { END_SLACK_MS } from './layout.js'
import { hasAudio, isCopy, trackStartMs, tracksOf } from './records.js'

function notesOf (tracks, isAwaited) {
  if (tracks.length === 0) return ['Still to come']
  const placed = tracks.filter(track => track.timing !== 'none')
  const interrupted = tracks.filter(track => track.interrupted)
  return [
    placed.length < tracks.length && 'Not lined up',
    (isAwaited || tracks.some(track => track.state !== 'whole')) && 'Incomplete',
    placed.length > 0 && placed.every(track => trackStartMs(track) > END_SLACK_MS) && 'Started late',
    interrupted.some(track => track.endedBy !== 'left') && 'Interrupted',
    interrupted.some(track => track.endedBy === 'left') && 'Left early'
  ].filter(Boolean)
}

/** Each member's share of a take: what one strip in the Mixer plays. Members who recorded nothing are left out. */
export function partsOf (take) {
  return take.band.map(({ deviceId, displayName, state }) => {
    const tracks = tracksOf(take, deviceId).filter(hasAudio)
    const isAwaited = state !== 'complete' && deviceId !== take.hostDeviceId && !isCopy(take)
    return { deviceId, displayName, tracks, isAwaited, notes: notesOf(tracks, isAwaited) }
  }).filter(part => part.tracks.length > 0 || part.isAwaited)
}
