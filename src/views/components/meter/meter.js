import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { makeStyles, useTheme } from '#styles'
import { useFrameValue } from '#views/hooks'

const FLOOR_DB = -60
const HOT_DB = -1

/** A live level on a decibel scale. `read()` gives the peak now, from 0 to 1 of full scale. */
export function Meter ({ read, height = 4, hasGroove = true }) {
  const styles = useStyles()
  const { good, bad } = useTheme()
  const dbOverFloor = useFrameValue(() => Math.round(Math.max(FLOOR_DB, 20 * Math.log10(read()))) - FLOOR_DB)
  const fill = useAnimatedStyle(() => ({
    backgroundColor: dbOverFloor.value >= HOT_DB - FLOOR_DB ? bad : good,
    transform: [{ scaleX: Math.min(1, dbOverFloor.value / -FLOOR_DB) }]
  }))
  return (
    <View aria-hidden style={[styles.meter, hasGroove && styles.groove, { height }]}>
      <Animated.View style={[styles.fill, fill]} />
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  meter: { borderRadius: 2, overflow: 'hidden' },
  groove: { backgroundColor: theme.groove },
  fill: { flex: 1, transformOrigin: 'left' }
}))
