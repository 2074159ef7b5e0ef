import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Figures } from '#views/components/figures'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { useFrameState } from '#views/hooks'

// The wait for the shared start is counted in like a song: 3, 2, 1.
const BEAT_MS = 500
/** After a sleep or a reboot, until another phone has told this one the time. */
const UNKNOWN_TIME = '--:--'

/**
 * The count-in, then the timer. Both are read off the shared start on every frame, so all phones turn over together.
 */
export function TakeClock ({ readElapsedMs, children }) {
  const styles = useStyles()
  const beatsLeft = useFrameState(() => Math.max(0, Math.ceil(-readElapsedMs() / BEAT_MS)))
  const elapsed = useFrameState(() => readElapsedMs() === null ? UNKNOWN_TIME : formatTime(readElapsedMs()))
  if (beatsLeft > 0) {
    return (
      <View style={[styles.clock, styles.counting]}>
        <Figures role='timer' tone='onAccent' text={String(beatsLeft)} />
        <Text kind='display' tone='onAccent' maxFontSizeMultiplier={1.4} style={styles.getReady}>Get ready</Text>
      </View>
    )
  }
  return (
    <View style={styles.clock}>
      <Figures role='timer' text={elapsed} />
      <View style={styles.under}>{children}</View>
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  clock: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.l },
  counting: { backgroundColor: theme.accent },
  getReady: { textAlign: 'center', fontWeight: '500' },
  under: { gap: space.s, paddingHorizontal: space.xl }
}))
