import { Platform, StyleSheet, View } from 'react-native'
import { Text } from '#views/components/text'

// The last words, or failing that the last characters.
const ENDING = /\s.{1,10}$|.{1,6}$/u

/** A name on one line. A long one loses its middle, since its end, such as " (2)", is what tells names apart. */
export function Title ({ children: name, role, style, ...props }) {
  if (Platform.OS !== 'web') {
    return <Text role={role} style={style} numberOfLines={1} ellipsizeMode='middle' {...props}>{name}</Text>
  }
  // A browser cuts text only at its end.
  const cut = Math.max(0, name.search(ENDING))
  return (
    <View role={role} aria-label={role && name} style={[styles.title, style]}>
      <Text numberOfLines={1} style={styles.start} {...props}>{name.slice(0, cut)}</Text>
      <Text style={styles.ending} {...props}>{name.slice(cut)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row' },
  start: { flexShrink: 1 },
  ending: { flexShrink: 0 }
})
