/** Two tracks that are each this close to the truth are within 2 ms of each other. */
export const IN_SYNC_MS = 1

const LOST_TIMING =
  'This phone lost its timing during the take, so its track may be early or late. Record again to mend it.'
const NOT_HEARD =
  'This phone’s chirp was not heard. Before the next take, unplug headphones, uncover the phone ' +
  'and keep quiet while the phones chirp.'

/**
 * What to tell a musician about one member's tracks in a take.
 * @returns {{ isInSync: boolean, label: string, advice: string | null }}
 */
export function describeSync (tracks) {
  if (tracks.every(track => track.soundChecked)) return { isInSync: true, label: 'In sync', advice: null }
  const hasLostTiming = tracks.some(track => track.timing === 'rough' || track.timing === 'none')
  return { isInSync: false, label: 'Roughly in sync', advice: hasLostTiming ? LOST_TIMING : NOT_HEARD }
}
