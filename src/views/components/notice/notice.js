import { Pressable } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, space } from '#styles'
import { Icon } from '#views/components/icon'
import { Text } from '#views/components/text'
import { HEAD_HEIGHT } from '#views/layouts/page'

const ICONS = { good: 'check', bad: 'error-outline' }

/** A short message. It hangs under the head, where it hides no transport and no Stop button. */
export function Notice ({ text, tone, isSticky, onDismiss }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <Pressable
      role='alert'
      accessibilityHint='Dismisses this message'
      onPress={onDismiss}
      style={({ pressed }) => [
        styles.notice,
        tone === 'bad' && styles.bad,
        pressed && styles.pressed,
        { top: insets.top + HEAD_HEIGHT + space.s }
      ]}
    >
      <Icon name={ICONS[tone] ?? 'info-outline'} size={20} tone='onInk' />
      <Text kind='small' tone='onInk' style={styles.text}>{text}</Text>
      {isSticky && <Icon name='close' size={20} tone='onInk' />}
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  notice: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    minHeight: space.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: space.corner,
    backgroundColor: theme.selected
  },
  bad: { backgroundColor: theme.badInk },
  pressed: { opacity: 0.75 },
  text: { flex: 1 }
}))
