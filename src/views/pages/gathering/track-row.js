import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Button } from '#views/components/button'
import { PersonRow } from '#views/components/person-row'
import { Progress } from '#views/components/progress'
import { Text } from '#views/components/text'

const STATUSES = {
  waiting: { label: 'Waiting', tone: 'quiet' },
  sending: { label: 'Sending', tone: 'quiet' },
  done: { label: 'Done', tone: 'good' },
  empty: { label: 'No track', tone: 'bad' },
  failed: { label: 'Failed', tone: 'bad' },
  skipped: { label: 'Skipped', tone: 'quiet' }
}

function noteOf ({ status, cause, progress, isOwn }) {
  if (status === 'empty') return `${isOwn ? 'This' : 'That'} phone has no recording of this take.`
  if (cause === 'out_of_reach') return 'Out of reach. Unlock it, and check that it is on this Wi-Fi.'
  if (status !== 'skipped') return null
  return progress > 0
    ? 'What has arrived plays now. Any more joins this take when that phone is next in your room.'
    : 'If that phone recorded, its track joins this take when it is next in your room.'
}

export function TrackRow ({ deviceId, displayName, status, cause, progress, isOwn, onRetry, onSkip }) {
  const isDone = status === 'done'
  const note = noteOf({ status, cause, progress, isOwn })
  return (
    // Not read as one, or a screen reader could not reach the buttons inside.
    <PersonRow
      accessible={false}
      deviceId={deviceId}
      displayName={displayName}
      aside={isOwn && 'You'}
      status={STATUSES[status]}
    >
      <View style={styles.progress}>
        <View style={styles.bar}>
          <Progress value={progress} tone={isDone ? 'good' : 'accent'} label={`Track from ${displayName}`} />
        </View>
        <Text kind='mono' tone='quiet' aria-hidden maxFontSizeMultiplier={1.4} style={styles.percent}>
          {Math.floor(progress * 100)}%
        </Text>
      </View>
      {note && <Text kind='small' tone='quiet'>{note}</Text>}
      {!isDone && status !== 'empty' && (
        <View style={styles.buttons}>
          <Button kind='link' label='Retry' aria-label={`Retry ${displayName}`} onPress={onRetry} />
          {status !== 'skipped' && (
            <Button kind='link' label='Skip' aria-label={`Skip ${displayName}`} onPress={onSkip} />
          )}
        </View>
      )}
    </PersonRow>
  )
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  bar: { flex: 1 },
  percent: { minWidth: 36, textAlign: 'right' },
  buttons: { flexDirection: 'row', gap: space.s, marginLeft: -space.m - 1, marginVertical: -space.s }
})
