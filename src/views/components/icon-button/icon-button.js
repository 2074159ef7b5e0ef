import { Pressable } from 'react-native'
import { makeStyles, space } from '#styles'
import { Icon } from '#views/components/icon'
import { useShieldedPress } from '#views/components/tap-shield'

// Short, since Back is often tapped twice on purpose.
const SHIELD_MS = 350

/** `label` is what a screen reader says. One that `repeats` counts every tap, however quick. */
export function IconButton ({ icon, label, size, tone, disabled = false, repeats = false, style, onPress, ...props }) {
  const styles = useStyles()
  const press = useShieldedPress(onPress, repeats ? 0 : SHIELD_MS)
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.button, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  button: {
    width: space.target,
    height: space.target,
    borderRadius: space.target,
    alignItems: 'center',
    justifyContent: 'center'
  },
  disabled: { opacity: 0.35 },
  pressed: { backgroundColor: theme.pressed }
}))
