import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Text } from '#views/components/text'
import { SOME_DAMAGE, describeSilence, trimLabel } from './words.js'

/** Why a strip is silent takes the sync label's place, so that a solo or a mute adds no line. */
function statusOf ({ syncLabel, silentBecause, damage }) {
  if (damage === 'all') return { text: describeSilence('unreadable'), tone: 'badInk' }
  if (silentBecause) return { text: describeSilence(silentBecause), tone: 'text' }
  return { text: syncLabel, tone: 'quiet' }
}

function warningsOf ({ part, silentBecause, levels, damage }) {
  if (silentBecause === 'awaited') return []
  const warnings = [...part.notes, levels?.isClipped && 'Clipped', damage === 'some' && SOME_DAMAGE]
  return warnings.map(text => ({ text, tone: 'badInk' }))
}

/** The line under a member's name: the state of their tracks, and their trim. It takes the strip's props. */
export function Labels (strip) {
  const { levels, showsTrim, damage } = strip
  const labels = [statusOf(strip), ...warningsOf(strip)].filter(({ text }) => text)
  return (
    <View style={styles.line}>
      <Text kind='tag' tone='quiet' style={styles.labels}>
        {labels.map(({ text, tone }, index) => (
          <Fragment key={text}>
            {index > 0 && ' · '}
            <Text kind='tag' tone={tone}>{text}</Text>
          </Fragment>
        ))}
      </Text>
      {showsTrim && levels && damage !== 'all' && <Text kind='tag' tone='quiet'>{trimLabel(levels.trimDb)}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { minHeight: 16, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  labels: { maxWidth: '100%' }
})
