import { memo } from 'react'
import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Mark } from '#views/components/mark'

const BARS = 40
const PLAYED_BARS = 24
const LANE_HEIGHT = 36

// Three parts that strike together and ring for different lengths, as lined-up tracks do.
const PARTS = [
  { id: 'drums', every: 4, decay: 0.38 },
  { id: 'bass', every: 8, decay: 0.8 },
  { id: 'voice', every: 24, decay: 0.95 }
]

const barHeight = ({ every, decay }, bar) =>
  2 + Math.round((LANE_HEIGHT - 2) * decay ** (bar % every) * (0.8 + 0.2 * Math.cos(bar * 2.36)))

/** The app's picture: three tracks under one playhead. */
export const Lanes = memo(function Lanes () {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.picture}>
      <View style={styles.column}>{PARTS.map(({ id }) => <Mark key={id} id={id} size={LANE_HEIGHT} />)}</View>
      <View style={[styles.column, styles.lanes]}>
        {PARTS.map(part => (
          <View key={part.id} style={styles.lane}>
            {Array.from({ length: BARS }, (_, bar) => (
              <View key={bar} style={styles.slot}>
                <View style={[styles.bar, bar < PLAYED_BARS && styles.played, { height: barHeight(part, bar) }]} />
              </View>
            ))}
          </View>
        ))}
        <View style={styles.playhead} />
      </View>
    </View>
  )
})

const useStyles = makeStyles(theme => ({
  picture: { flexDirection: 'row', gap: space.m },
  column: { gap: space.m, paddingVertical: space.s },
  lanes: { flex: 1 },
  lane: { height: LANE_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  slot: { flex: 1, alignItems: 'flex-end' },
  bar: { width: 3, borderRadius: 1.5, backgroundColor: theme.groove },
  played: { backgroundColor: theme.accent },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: `${(100 * PLAYED_BARS) / BARS}%`,
    width: 1.5,
    marginLeft: 1,
    backgroundColor: theme.text
  }
}))
