import { View } from 'react-native'
import { makeStyles, useTheme } from '#styles'

/** A thin bar. `value` runs from 0 to 1. */
export function Progress ({ value, label, tone = 'accent' }) {
  const styles = useStyles()
  const theme = useTheme()
  const percent = Math.floor(value * 100)
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.groove}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme[tone] }]} />
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  groove: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: theme.groove },
  fill: { height: '100%' }
}))
