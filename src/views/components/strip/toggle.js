import { Pressable, View } from 'react-native'
import { makeStyles, space, useTheme } from '#styles'
import { Text } from '#views/components/text'

const TARGET = 44
/** The target goes on this far below the key that is drawn. */
export const TOGGLE_OVERHANG = 8

/** A latching key: outlined when off, and filled with the theme's colour `tone` when on. */
export function Toggle ({ text, label, tone, isOn, onChange }) {
  const styles = useStyles()
  const theme = useTheme()
  const filled = { backgroundColor: theme[tone], borderColor: theme[tone] }
  const flip = () => onChange(!isOn)
  return (
    <Pressable role='switch' aria-label={label} aria-checked={isOn} onPress={flip} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.key, pressed && styles.pressed, isOn && filled]}>
          <Text kind='tag' tone={isOn ? 'onInk' : 'text'} maxFontSizeMultiplier={1.6}>{text}</Text>
        </View>
      )}
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  target: { minHeight: TARGET, paddingTop: 6, paddingBottom: TOGGLE_OVERHANG + 2 },
  key: {
    minWidth: 46,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: space.corner,
    borderColor: theme.outline
  },
  pressed: { opacity: 0.7, backgroundColor: theme.pressed }
}))
