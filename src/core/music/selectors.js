import { createSelector } from '@reduxjs/toolkit'
import { getTake, partsOf } from '#core/takes'

/** Each member's longest track. That member's other tracks on the same input follow it. */
function tracksToHear (take) {
  const longestOf = tracks =>
    tracks.filter(track => track.timing === 'fitted').sort((a, b) => b.frameCount - a.frameCount)[0]
  return partsOf(take)
    .map(part => longestOf(part.tracks))
    .filter(Boolean)
}

/**
 * What the music has yet to line up in a take, or null. `heard` names the audio, so it is heard again only when a track
 * joins or is completed.
 * @returns {{ tracks: object[], durationMs: number, heard: string } | null}
 */
export const getMusicToHear = createSelector(getTake, take => {
  if (!take?.isStopped) return null
  const tracks = tracksToHear(take)
  if (tracks.length < 2 || tracks.every(track => track.soundChecked)) return null
  const heard = tracks.map(track => `${track.id} ${track.state}`).join()
  return heard === take.music?.heard ? null : { tracks, durationMs: take.durationMs, heard }
})
