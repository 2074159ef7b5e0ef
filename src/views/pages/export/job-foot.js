import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Banner } from '#views/components/banner'
import { Button } from '#views/components/button'
import { Progress } from '#views/components/progress'
import { Text } from '#views/components/text'
import { Title } from '#views/components/title'

// The foot never scrolls away, so it must leave room for the page.
const PINNED = { maxFontSizeMultiplier: 1.4 }

/** The export's main action, and how it is going. */
export function JobFoot ({ job, canExport, onExport, onShare, onCancel }) {
  if (job?.state === 'rendering') {
    return (
      <View style={styles.foot}>
        <View style={styles.line}>
          <Text kind='strong' {...PINNED}>Rendering</Text>
          <Text kind='mono' tone='quiet' {...PINNED}>{Math.floor(job.progress * 100)}%</Text>
        </View>
        <Progress label='Rendering' value={job.progress} />
        <Button label='Cancel' onPress={onCancel} {...PINNED} />
      </View>
    )
  }
  const isReady = job?.state === 'ready'
  const isStale = job?.state === 'stale'
  const action = isReady ? { label: 'Share', onPress: onShare } : { label: 'Export and share', onPress: onExport }
  return (
    <>
      {job?.state === 'failed' && <Banner isPinned text='Export failed' detail={job.problem} />}
      <View style={styles.foot}>
        {isReady && (
          <Title kind='small' tone='goodInk' {...PINNED}>{`Ready: ${job.outputPath.split('/').pop()}`}</Title>
        )}
        {isStale && <Text kind='small' tone='quiet' {...PINNED}>The take has changed since you exported it.</Text>}
        <Button kind='main' icon='ios-share' disabled={!canExport} {...action} {...PINNED} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  foot: { gap: space.m, padding: space.l },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
