import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Banner } from '#views/components/banner'
import { Mark } from '#views/components/mark'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { KeepTrackSwitch } from './keep-track-switch.js'
import { MicrophoneNote } from './microphone-note.js'

function RoomBanner ({ room, noWifi }) {
  if (!room.hostReachable) return <Banner icon='wifi-off' text='Can’t reach the host' detail={noWifi ?? 'This phone keeps trying, and keeps its seat.'} />
  if (room.state === 'recording') return <Banner isSilent tone='quiet' text='A take is running without this phone' detail='It was not ready in time, and can be in the next.' />
  return room.expired && <Banner tone='quiet' text='This room has expired' detail='Ask the host to create a new one.' />
}

export function MemberLobby ({ room, input, noWifi, actions, band, keepTrack, onKeepTrack }) {
  const styles = useStyles()
  const [host] = room.members
  const foot = <><MicrophoneNote input={input} /><KeepTrackSwitch value={keepTrack} onChange={onKeepTrack} /></>
  return (
    <Page title={`Room ${room.code}`} action={actions} foot={foot} scroll>
      <RoomBanner room={room} noWifi={noWifi} />
      <View style={styles.waiting}>
        <Mark id={host.deviceId} size={56} />
        <Text kind='display' role='heading' maxFontSizeMultiplier={1.4} style={styles.centred}>waiting for host</Text>
        <Text kind='small' tone='quiet' style={styles.centred}>{host.displayName} starts the take</Text>
      </View>
      {band}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  waiting: { alignItems: 'center', gap: space.xs, padding: space.l, paddingTop: space.xl, borderBottomWidth: 1, borderColor: theme.hairline },
  centred: { textAlign: 'center' }
}))
