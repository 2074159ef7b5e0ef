import { Pressable, View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Text } from '#views/components/text'

/** One choice among a few. `options` is `[{ value, label }]`. */
export function Segments ({ label, options, value, onChange, disabled = false }) {
  const styles = useStyles()
  return (
    <View role='radiogroup' aria-label={label} style={[styles.segments, disabled && styles.disabled]}>
      {options.map(option => {
        const isChosen = option.value === value
        return (
          <Pressable
            key={option.value}
            role='radio'
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed, isChosen && styles.chosen]}
          >
            <Text kind='strong' tone={isChosen ? 'onInk' : 'text'} style={styles.label}>{option.label}</Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  segments: { flexDirection: 'row', borderRadius: space.corner, backgroundColor: theme.hairline },
  segment: { flex: 1, minHeight: space.target, justifyContent: 'center', padding: space.s, borderRadius: space.corner },
  label: { textAlign: 'center' },
  chosen: { backgroundColor: theme.selected },
  pressed: { backgroundColor: theme.pressed },
  disabled: { opacity: 0.5 }
}))
