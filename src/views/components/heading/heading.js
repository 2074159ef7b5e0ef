import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Text } from '#views/components/text'

/** Heads a section. `aside` is a short text at the far end, such as a count. */
export function Heading ({ aside, children }) {
  const styles = useStyles()
  return (
    <View style={styles.heading}>
      <Text kind='caps' tone='quiet' role='heading' style={styles.title}>{children}</Text>
      {aside && <Text kind='tag' tone='quiet'>{aside}</Text>}
    </View>
  )
}

const useStyles = makeStyles(() => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.l, paddingBottom: space.s },
  title: { flex: 1 }
}))
