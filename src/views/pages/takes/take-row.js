import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { partsOf } from '#core/takes'
import { space } from '#styles'
import { IconButton } from '#views/components/icon-button'
import { Pill } from '#views/components/pill'
import { Row } from '#views/components/row'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { useLargeText } from '#views/hooks'

const dates = new Intl.DateTimeFormat(undefined, {
  day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit'
})

export const TakeRow = memo(function TakeRow ({ take, isActive, onOpen, onMore }) {
  const { id, name, createdAt, durationMs, unsent } = take
  const isLarge = useLargeText()
  const count = partsOf(take).filter(part => part.tracks.length > 0).length
  return (
    <Row
      isActive={isActive}
      accessibilityHint='Opens the Mixer'
      onPress={() => onOpen(id)}
      end={<IconButton icon='more-vert' tone='quiet' label={`Rename or delete ${name}`} onPress={() => onMore(id)} />}
    >
      <View style={styles.lines}>
        <View style={!isLarge && styles.line}>
          <Text kind='strong' style={!isLarge && styles.name}>{name}</Text>
          <Text kind='mono' maxFontSizeMultiplier={1.4}>{formatTime(durationMs)}</Text>
        </View>
        <View style={[styles.line, styles.facts]}>
          <Text kind='small' tone='quiet' style={styles.date}>{dates.format(new Date(createdAt))}</Text>
          {unsent && <Pill label='Unsent' tone='accent' />}
          <Text kind='small' tone='quiet'>{count} {count === 1 ? 'track' : 'tracks'}</Text>
        </View>
      </View>
    </Row>
  )
})

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'baseline', columnGap: space.m },
  facts: { flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  name: { flex: 1 },
  date: { flexGrow: 1, maxWidth: '100%' }
})
