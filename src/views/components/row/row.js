import { Pressable, View } from 'react-native'
import { makeStyles, space } from '#styles'
import { useShieldedPress } from '#views/components/tap-shield'

/** A line of a list, parted from the next by a hairline. `end` is a control of its own beside it. */
export function Row ({ onPress, end, isActive = false, children, ...props }) {
  const styles = useStyles()
  const press = useShieldedPress(onPress)
  const main = [styles.main, end && styles.besideEnd]
  return (
    <View style={[styles.row, isActive && styles.active]}>
      {onPress
        ? (
          <Pressable role='button' onPress={press} style={({ pressed }) => [main, pressed && styles.pressed]} {...props}>
            {children}
          </Pressable>
          )
        : (
          <View accessible style={main} {...props}>
            {children}
          </View>
          )}
      {end && <View style={styles.end}>{end}</View>}
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: theme.hairline },
  active: { backgroundColor: theme.active },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10
  },
  besideEnd: { paddingRight: space.xs },
  end: { paddingRight: space.xs },
  pressed: { backgroundColor: theme.pressed }
}))
