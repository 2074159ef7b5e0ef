import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Icon } from '#views/components/icon'
import { IconButton } from '#views/components/icon-button'
import { Meter } from '#views/components/meter'
import { PersonRow } from '#views/components/person-row'
import { Text } from '#views/components/text'

const STATUSES = {
  joined: { label: 'Joined', tone: 'quiet' },
  ready: { label: 'Ready', tone: 'good' },
  recording: { label: 'Recording', tone: 'accent' },
  sending: { label: 'Sending', tone: 'quiet' },
  done: { label: 'Done', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' }
}
const OUT_OF_REACH = { label: 'Out of reach', tone: 'bad' }

const WAITS = {
  clock: 'Syncing its clock…',
  slow_network: 'Slow Wi-Fi. Move it nearer the router.',
  microphone: 'Waiting for its microphone',
  storage: 'Its storage is full. Delete a take to make room.',
  mixing: 'Listening to a take'
}

const SOUND_CHECKS = {
  checking: { label: 'Checking sound…', icon: 'hearing', tone: 'quiet' },
  checked: { label: 'Sound-checked', icon: 'check', tone: 'goodInk' },
  clock_only: { label: 'Clock only', icon: 'schedule', tone: 'quiet' }
}

export function MemberRow ({ member, aside, isHost, isAlone, readLevel, onRemove }) {
  const { deviceId, displayName, status, reachable, waitingFor, soundCheck } = member
  const whyNotReady = reachable ? WAITS[waitingFor] : 'Unlock it, and check that it is on this Wi-Fi.'
  // A phone on its own has nothing to check its sound against.
  const check = reachable && !isAlone && SOUND_CHECKS[soundCheck]
  const removeButton = isHost
    ? !isAlone && <View style={styles.inLineWithOthers} />
    : <IconButton icon='close' size={20} tone='quiet' label={`Remove ${displayName}`} onPress={onRemove} />
  return (
    <PersonRow
      deviceId={deviceId}
      displayName={displayName}
      aside={aside}
      status={reachable || status === 'failed' ? STATUSES[status] : OUT_OF_REACH}
      end={onRemove && removeButton}
    >
      {reachable && (
        <View style={styles.sound}>
          <View style={styles.meter}><Meter read={readLevel} /></View>
          {check && (
            <View style={styles.check}>
              <Icon name={check.icon} size={14} tone={check.tone} />
              <Text kind='tag' tone={check.tone} maxFontSizeMultiplier={1.6}>{check.label}</Text>
            </View>
          )}
        </View>
      )}
      {whyNotReady && <Text kind='small' tone='quiet'>{whyNotReady}</Text>}
    </PersonRow>
  )
}

const styles = StyleSheet.create({
  sound: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: space.m },
  inLineWithOthers: { width: space.target },
  meter: { flex: 1 },
  check: { flexDirection: 'row', alignItems: 'center', gap: space.xs }
})
