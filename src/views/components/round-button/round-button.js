import { Pressable, View } from 'react-native'
import { makeStyles } from '#styles'
import { useShieldedPress } from '#views/components/tap-shield'

const SIZE = 76
// It is tapped in a hurry, with an instrument in the other hand.
const SHIELD_MS = 1000

/** The one main action of a room. `sign` is 'record' or 'stop'. */
export function RoundButton ({ label, sign, disabled = false, onPress, ...props }) {
  const styles = useStyles()
  const press = useShieldedPress(onPress, SHIELD_MS)
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={disabled}
      onPress={press}
      android_disableSound
      style={({ pressed }) => [styles.button, disabled ? styles.disabled : styles.enabled, pressed && styles.pressed]}
      {...props}
    >
      <View style={[styles[sign], disabled && styles.disabledSign]} />
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  button: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, alignItems: 'center', justifyContent: 'center' },
  enabled: { backgroundColor: theme.accent, boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)' },
  disabled: { backgroundColor: theme.groove },
  pressed: { opacity: 0.85, transform: [{ scale: 0.94 }] },
  record: { width: 28, height: 28, borderRadius: 14, backgroundColor: theme.onAccent },
  stop: { width: 26, height: 26, borderRadius: 3, backgroundColor: theme.onAccent },
  disabledSign: { backgroundColor: theme.outline }
}))
