import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { checkTakeName } from '#core/profile'
import { space } from '#styles'
import { Button } from '#views/components/button'
import { Heading } from '#views/components/heading'
import { NameField } from '#views/components/name-field'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { useAnnouncement, useNameDraft } from '#views/hooks'
import { Page } from '#views/layouts/page'
import { TrackRow } from './track-row.js'

export function Gathering ({ take, rows, complete, leaveButton, onRetry, onSkip, onName }) {
  // Held here and not in the form, so that a typed name outlasts a Retry.
  const draft = useNameDraft({ initial: take.name, check: checkTakeName, onAccept: onName })
  useAnnouncement(complete && 'Name the take')
  const foot = complete
    ? (
      <View style={styles.foot}>
        <NameField label='Name the take' draft={draft} selectTextOnFocus />
        <Button kind='main' label='Save and mix' onPress={draft.handleSubmit} />
      </View>
      )
    : <Text kind='small' tone='quiet' maxFontSizeMultiplier={1.4} style={styles.foot}>Tracks come straight from each phone. Keep them all on this Wi-Fi.</Text>

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <Page title='Gathering' action={leaveButton} foot={foot} scroll>
        <Heading aside={formatTime(take.durationMs)}>{rows.filter(row => row.status === 'done').length} of {rows.length} tracks</Heading>
        {rows.map(row => (
          <TrackRow key={row.deviceId} {...row} isOwn={row.deviceId === take.hostDeviceId} onRetry={() => onRetry(row.deviceId)} onSkip={() => onSkip(row.deviceId)} />
        ))}
      </Page>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  foot: { gap: space.m, padding: space.l }
})
