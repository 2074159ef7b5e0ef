const twoDigits = value => String(value).padStart(2, '0')

/** Milliseconds as 03:07, or as 1:00:00 from an hour up. */
export function formatTime (ms) {
  const seconds = Math.floor(Math.max(0, ms) / 1000)
  const hours = Math.floor(seconds / 3600)
  const rest = `${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`
  return hours > 0 ? `${hours}:${rest}` : rest
}
