import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Text } from '#views/components/text'

export const CODE_LENGTH = 4

export function CodeSlots ({ digits, isCompact }) {
  const styles = useStyles()
  return (
    <View
      accessible
      role='status'
      aria-live='polite'
      aria-label={`Room code: ${[...digits].join(' ') || 'empty'}`}
      style={[styles.slots, isCompact && styles.compact]}
    >
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View key={index} style={[styles.slot, index === digits.length && styles.next]}>
          <Text kind='mono' allowFontScaling={false} style={styles.digit}>{digits[index]}</Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  slots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.m,
    paddingTop: space.xxl,
    paddingBottom: space.xl
  },
  compact: { paddingTop: space.xs, paddingBottom: space.s },
  slot: {
    width: 64,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: theme.outline
  },
  next: { borderColor: theme.accent, backgroundColor: theme.active },
  digit: { fontSize: 56, lineHeight: 66 }
}))
