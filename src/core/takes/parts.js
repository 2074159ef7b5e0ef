/** Each member's share of a take: what one strip in the Mixer plays. Members who recorded nothing are left out. */
export function partsOf (take) {
  return take.band.map(({ deviceId, displayName, skipped }) => {
    const tracks = take.tracks.filter(track => track.deviceId === deviceId)
    const notes = tracks.some(track => track.interrupted) ? ['Interrupted'] : []
    return { deviceId, displayName, tracks, isAwaited: skipped && tracks.length === 0, notes }
  }).filter(part => part.tracks.length > 0 || part.isAwaited)
}
