import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Icon } from '#views/components/icon'
import { IconButton } from '#views/components/icon-button'
import { Meter } from '#views/components/meter'
import { PersonRow } from '#views/components/person-row'
import { Text } from '#views/components/text'
import { useHeld } from './use-held.js'
import { describeMember } from './wording.js'

// Long enough for a drummer to put down the sticks and read it.
const TOO_LOUD_SHOWS_MS = 10_000

export function MemberRow ({ member, isOwn, isHost, isAlone, isCutOff, readLevel, onRemove }) {
  const { deviceId, displayName } = member
  const { status, isLive, note, sync } = describeMember(member, { isOwn, isCutOff, isAlone })
  const isTooLoud = useHeld(isLive && member.input === 'clipping', TOO_LOUD_SHOWS_MS)
  const removeButton = isHost
    ? !isAlone && <View style={styles.inLineWithOthers} />
    : <IconButton icon='close' size={20} tone='quiet' label={`Remove ${displayName}`} onPress={onRemove} />
  return (
    <PersonRow
      deviceId={deviceId}
      displayName={displayName}
      aside={isOwn ? 'You' : isHost && 'Host'}
      status={status}
      end={onRemove && removeButton}
    >
      {isLive && (
        <View style={styles.sound}>
          <View style={styles.meter}><Meter read={readLevel} /></View>
          {sync && (
            <View style={styles.sync}>
              <Icon name={sync.icon} size={14} tone={sync.tone} />
              <Text kind='tag' tone={sync.tone} maxFontSizeMultiplier={1.6}>{sync.label}</Text>
            </View>
          )}
        </View>
      )}
      {isTooLoud && <Text kind='small' tone='badInk'>Too loud. Move the phone further from the instrument.</Text>}
      {note && <Text kind='small' tone='quiet'>{note}</Text>}
    </PersonRow>
  )
}

const styles = StyleSheet.create({
  sound: { minHeight: 16, flexDirection: 'row', alignItems: 'center', gap: space.m },
  inLineWithOthers: { width: space.target },
  meter: { flex: 1 },
  sync: { flexDirection: 'row', alignItems: 'center', gap: space.xs }
})
