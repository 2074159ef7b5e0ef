import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Banner } from '#views/components/banner'
import { Figures } from '#views/components/figures'
import { RoundButton } from '#views/components/round-button'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { MicrophoneNote } from './microphone-note.js'
import { NoWifiBanner } from './no-wifi-banner.js'

function Trouble ({ room, noWifi, onHotspot, onAllowJoining }) {
  if (noWifi) return <NoWifiBanner text={noWifi} onHotspot={onHotspot} />
  return room.isLocked && (
    <Banner
      isPinned
      icon='lock-outline'
      text='Joining is paused'
      detail='Phones on this Wi-Fi have tried too many wrong codes.'
      steps={[{ label: 'Allow joining', onPress: onAllowJoining }]}
    />
  )
}

export function HostLobby ({ room, input, actions, recordButton: { enabled, hint }, onRecord, children, ...trouble }) {
  const styles = useStyles()
  const recordBar = (
    <View style={styles.bar}>
      <View style={styles.words} aria-hidden>
        <Text kind='title' tone={enabled ? 'text' : 'quiet'} maxFontSizeMultiplier={1.3}>
          Record
        </Text>
        <Text kind='small' tone='quiet' numberOfLines={4} maxFontSizeMultiplier={1.3}>
          {hint ?? 'Starts every phone at once'}
        </Text>
      </View>
      <RoundButton
        sign='record'
        label='Record'
        accessibilityHint={hint ?? undefined}
        disabled={!enabled}
        onPress={onRecord}
      />
    </View>
  )
  const foot = <><Trouble room={room} {...trouble} /><MicrophoneNote input={input} />{recordBar}</>
  return (
    <Page title='Your room' action={actions} foot={foot} scroll>
      <View style={styles.code}>
        <Figures
          selectable
          text={room.code}
          tone={room.expired ? 'outline' : 'text'}
          aria-label={`Room code: ${[...room.code].join(' ')}`}
        />
        <Text kind='small' tone='quiet' style={styles.caption}>
          {room.expired ? 'This code has expired' : 'The others tap Join room and enter this code'}
        </Text>
      </View>
      {children}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  code: { paddingTop: space.xs, paddingBottom: space.m, borderBottomWidth: 1, borderColor: theme.hairline },
  caption: { textAlign: 'center', paddingHorizontal: space.l },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.xs
  },
  words: { flex: 1 }
}))
