const SILENCES = { unreadable: 'Audio missing or damaged', muted: 'Muted', solo: 'Another track is soloed', zero: 'Volume at 0%' }

/** `reason` is a strip's `silentBecause`, or 'unreadable'. */
export const describeSilence = reason => SILENCES[reason]

export const panLabel = percent => percent === 0 ? 'C' : `${percent < 0 ? 'L' : 'R'}${Math.abs(percent)}`
export const panSpoken = percent => percent === 0 ? 'Centre' : `${percent < 0 ? 'Left' : 'Right'} ${Math.abs(percent)}`
