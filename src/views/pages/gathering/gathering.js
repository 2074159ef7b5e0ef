import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { checkTakeName } from '#core/profile'
import { space } from '#styles'
import { Banner } from '#views/components/banner'
import { Button } from '#views/components/button'
import { Heading } from '#views/components/heading'
import { NameField } from '#views/components/name-field'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { useAnnouncement, useNameDraft } from '#views/hooks'
import { Page } from '#views/layouts/page'
import { TrackRow } from './track-row.js'

/** Troubles of this phone's own, which are not to be laid at a member's door. */
const OWN_TROUBLES = {
  storage: {
    icon: 'storage',
    text: 'This phone is out of storage',
    detail: 'Free some space. The tracks wait on the other phones.'
  },
  fault: {
    icon: 'error-outline',
    text: 'This phone could not store a track',
    detail: 'It keeps trying. The track waits on the other phone.'
  },
  own_wifi: {
    icon: 'wifi-off',
    text: 'This phone is off the Wi-Fi',
    detail: 'Connect it again. The tracks wait on the other phones.'
  }
}

export function Gathering ({
  take,
  rows,
  complete,
  typedName,
  leaveButton,
  onRetry,
  onSkip,
  onDiscard,
  onType,
  onMix,
  onRecordAnother
}) {
  const draft = useNameDraft({ initial: typedName, check: checkTakeName, onAccept: onMix, onChange: onType })
  useAnnouncement(complete && 'Name the take')
  const trouble = rows.map(row => OWN_TROUBLES[row.cause]).find(Boolean)
  const foot = complete
    ? (
      <View style={styles.foot}>
        <NameField label='Name the take' draft={draft} selectTextOnFocus />
        <View style={styles.buttons}>
          <Button label='Record another' onPress={() => draft.submitTo(onRecordAnother)} style={styles.button} />
          <Button kind='main' label='Save and mix' onPress={draft.handleSubmit} style={styles.button} />
        </View>
      </View>
      )
    : (
      <Text kind='small' tone='quiet' maxFontSizeMultiplier={1.4} style={styles.foot}>
        Tracks come straight from each phone. Keep them all on this Wi-Fi.
      </Text>
      )

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <Page title='Gathering' action={leaveButton} foot={foot} scroll>
        {trouble && <Banner {...trouble} />}
        <Heading aside={formatTime(take.durationMs)}>
          {rows.filter(row => row.status === 'done').length} of {rows.length} tracks
        </Heading>
        {rows.map(row => (
          <TrackRow
            key={row.deviceId}
            {...row}
            isOwn={row.deviceId === take.hostDeviceId}
            onRetry={() => onRetry(row.deviceId)}
            onSkip={() => onSkip(row.deviceId)}
          />
        ))}
        <Button
          kind='quiet'
          icon='delete-outline'
          label='Discard this take'
          onPress={onDiscard}
          style={styles.discard}
        />
      </Page>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  foot: { gap: space.m, padding: space.l },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  button: { flexGrow: 1 },
  discard: { alignSelf: 'center', marginVertical: space.s }
})
