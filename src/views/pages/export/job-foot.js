import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Banner } from '#views/components/banner'
import { Button } from '#views/components/button'
import { Progress } from '#views/components/progress'
import { Text } from '#views/components/text'

/** The export's main action, and how it is going. */
export function JobFoot ({ job, canExport, onExport, onShare, onCancel }) {
  if (job?.state === 'rendering') {
    return (
      <View style={styles.foot}>
        <View style={styles.line}>
          <Text kind='strong'>Rendering</Text>
          <Text kind='mono' tone='quiet'>{Math.floor(job.progress * 100)}%</Text>
        </View>
        <Progress label='Rendering' value={job.progress} />
        <Button label='Cancel' onPress={onCancel} />
      </View>
    )
  }
  const isReady = job?.state === 'ready'
  return (
    <>
      {job?.state === 'failed' && <Banner text='Export failed' detail={job.problem} />}
      <View style={styles.foot}>
        {isReady && <Text kind='small' tone='goodInk'>Ready: {job.outputPath.split('/').pop()}</Text>}
        {job?.state === 'stale' && <Text kind='small' tone='quiet'>The take has changed since you exported it.</Text>}
        <Button kind='main' icon='ios-share' label={isReady ? 'Share' : 'Export and share'} disabled={!canExport} onPress={isReady ? onShare : onExport} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  foot: { gap: space.m, padding: space.l },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
