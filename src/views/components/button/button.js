import { Pressable } from 'react-native'
import { makeStyles, space } from '#styles'
import { Icon } from '#views/components/icon'
import { useShieldedPress } from '#views/components/tap-shield'
import { Text } from '#views/components/text'

const TONES = { main: 'onInk', danger: 'onInk', plain: 'text', link: 'accentInk', quiet: 'quiet' }

/** `kind`: 'main' and 'danger' are filled, 'plain' is outlined, and 'link' and 'quiet' are bare. */
export function Button ({
  label,
  icon,
  kind = 'plain',
  disabled = false,
  maxFontSizeMultiplier,
  style,
  onPress,
  ...props
}) {
  const styles = useStyles()
  const press = useShieldedPress(onPress)
  const tone = disabled ? 'quiet' : TONES[kind]
  const isFilled = TONES[kind] === 'onInk'
  const isBare = kind === 'link' || kind === 'quiet'
  return (
    <Pressable
      role='button'
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        isBare ? styles.bare : styles[kind],
        disabled && !isBare && styles.disabled,
        pressed && (isFilled ? styles.faded : styles.shaded),
        style
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text
        kind='strong'
        tone={tone}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, !isBare && styles.centred]}
      >
        {label}
      </Text>
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  button: {
    minHeight: space.target,
    minWidth: space.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: space.corner,
    borderWidth: 1,
    borderColor: 'transparent'
  },
  main: { backgroundColor: theme.accentInk },
  danger: { backgroundColor: theme.badInk },
  plain: { borderColor: theme.outline },
  bare: { paddingHorizontal: space.m },
  disabled: { backgroundColor: theme.hairline, borderColor: 'transparent' },
  faded: { opacity: 0.75 },
  shaded: { backgroundColor: theme.pressed },
  label: { flexShrink: 1 },
  centred: { textAlign: 'center' }
}))
