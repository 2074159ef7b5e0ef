const SILENCES = {
  awaited: 'Track still to come',
  unreadable: 'Audio missing or damaged',
  muted: 'Muted',
  solo: 'Another track is soloed',
  zero: 'Volume at 0%'
}

export const SOME_DAMAGE = 'Some audio is damaged'

/** `reason` is a strip's `silentBecause`, or 'unreadable'. */
export const describeSilence = reason => SILENCES[reason]

export const panLabel = percent => percent === 0 ? 'C' : `${percent < 0 ? 'L' : 'R'}${Math.abs(percent)}`
export const panSpoken = percent => percent === 0 ? 'Centre' : `${percent < 0 ? 'Left' : 'Right'} ${Math.abs(percent)}`

export function gainLabel (db) {
  const whole = Math.round(db)
  return `${whole > 0 ? '+' : whole < 0 ? '−' : ''}${Math.abs(whole)} dB`
}

/** A null trim is that of a phone that heard only hiss. */
export const trimLabel = trimDb => trimDb === null ? 'No playing heard' : `Trim ${gainLabel(trimDb)}`
