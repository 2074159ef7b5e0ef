import { Pressable, View } from 'react-native'
import { makeStyles, space, useTheme } from '#styles'
import { Text } from '#views/components/text'

// A little under the usual target, so that four strips fit a small phone.
const TARGET = 44

/** A desk's latching key: outlined when off, and filled with the theme's colour `tone` when on. */
export function Toggle ({ text, label, tone, isOn, onChange }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <Pressable role='switch' aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)} style={styles.target}>
      {({ pressed }) => (
        <View style={[styles.key, pressed && styles.pressed, isOn && { backgroundColor: theme[tone], borderColor: theme[tone] }]}>
          <Text kind='small' tone={isOn ? 'onInk' : 'text'} maxFontSizeMultiplier={1.4} style={styles.text}>{text}</Text>
        </View>
      )}
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  target: { minHeight: TARGET, justifyContent: 'center' },
  key: { minWidth: 46, minHeight: 34, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xs, borderWidth: 1, borderRadius: space.corner, borderColor: theme.outline },
  pressed: { opacity: 0.7, backgroundColor: theme.pressed },
  text: { fontWeight: '500' }
}))
