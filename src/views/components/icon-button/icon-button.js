import { Pressable } from 'react-native'
import { makeStyles, space } from '#styles'
import { Icon } from '#views/components/icon'

/** `label` is what a screen reader says. */
export function IconButton ({ icon, label, size, tone, disabled = false, style, ...props }) {
  const styles = useStyles()
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.button, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  button: { width: space.target, height: space.target, borderRadius: space.target, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  pressed: { backgroundColor: theme.pressed }
}))
