import { memo, useState } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { makeStyles } from '#styles'

const HEIGHT = 24
// In a narrower waveform, gaps would leave nothing of the bars.
const LEAST_WIDTH_FOR_GAPS = 110

// The bars are drawn once, and only the playhead moves.
const Bars = memo(function Bars ({ bars, gain }) {
  const styles = useStyles()
  const heightOf = bar => Math.max(1, HEIGHT * Math.min(1, bar * Math.sqrt(gain)))
  return bars.map((bar, index) => <View key={index} style={[styles.bar, { height: heightOf(bar) }]} />)
})

/**
 * `bars` are the square roots of peaks, absent while they load, and are drawn as they sound after `gain`.
 * `played` is a shared value, 0 to 1 across the take.
 */
export function Waveform ({ bars, gain, played, isDimmed }) {
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  const playhead = useAnimatedStyle(() => ({ transform: [{ translateX: played.value * (width - 2) }] }))
  return (
    <View aria-hidden style={styles.waveform} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.bars, width >= LEAST_WIDTH_FOR_GAPS && styles.parted, isDimmed && styles.dimmed]}>
        {bars && <Bars bars={bars} gain={gain} />}
      </View>
      <Animated.View style={[styles.playhead, playhead]} />
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  waveform: { height: HEIGHT },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  parted: { gap: 1 },
  dimmed: { opacity: 0.3 },
  bar: { flex: 1, backgroundColor: theme.outline },
  playhead: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 2, backgroundColor: theme.accent }
}))
