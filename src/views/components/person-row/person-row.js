import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Mark } from '#views/components/mark'
import { Pill } from '#views/components/pill'
import { Row } from '#views/components/row'
import { Text } from '#views/components/text'
import { useLargeText } from '#views/hooks'

/** Someone in the room: mark, name and status, with `children` under them. `status` is a pill's `{ label, tone }`. */
export function PersonRow ({ deviceId, displayName, aside, status, children, ...props }) {
  const isStacked = useLargeText()
  return (
    <Row role='group' testID={`row of ${displayName}`} {...props}>
      <View style={styles.mark}><Mark id={deviceId} size={36} /></View>
      <View style={styles.lines}>
        <View style={isStacked ? styles.stacked : styles.line}>
          <View style={[styles.line, styles.who]}>
            <Text kind='strong' style={styles.name}>{displayName}</Text>
            {aside && <Text kind='tag' tone='quiet' maxFontSizeMultiplier={1.6}>{aside}</Text>}
          </View>
          <Pill {...status} />
        </View>
        {children}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'flex-start', paddingTop: space.xs },
  lines: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  stacked: { alignItems: 'flex-start', gap: space.xs },
  who: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  name: { flexShrink: 1 }
})
