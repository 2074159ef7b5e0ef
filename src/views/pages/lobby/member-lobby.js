import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Banner } from '#views/components/banner'
import { Mark } from '#views/components/mark'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { KeepTrackSwitch } from './keep-track-switch.js'
import { MicrophoneNote } from './microphone-note.js'
import { NoWifiBanner } from './no-wifi-banner.js'

function Trouble ({ room, noWifi, onHotspot }) {
  if (noWifi) return <NoWifiBanner text={noWifi} onHotspot={onHotspot} />
  if (room.hostReachable) return null
  return (
    <Banner
      isPinned
      icon='wifi-off'
      text='Can’t reach the host'
      detail='This phone keeps trying, and keeps its seat.'
    />
  )
}

function RoomBanner ({ room }) {
  if (room.state === 'recording') {
    const detail = 'It was not ready in time, and can be in the next.'
    return <Banner isSilent tone='quiet' text='A take is running without this phone' detail={detail} />
  }
  return room.expired && <Banner tone='quiet' text='This room has expired' detail='Ask the host to create a new one.' />
}

export function MemberLobby ({ room, input, noWifi, actions, keepTrack, onKeepTrack, onHotspot, children }) {
  const styles = useStyles()
  const [host] = room.members
  const foot = (
    <>
      <Trouble room={room} noWifi={noWifi} onHotspot={onHotspot} />
      <MicrophoneNote input={input} />
      <KeepTrackSwitch value={keepTrack} onChange={onKeepTrack} />
    </>
  )
  return (
    <Page title={`Room ${room.code}`} action={actions} foot={foot} scroll>
      <RoomBanner room={room} />
      <View style={styles.waiting}>
        <Mark id={host.deviceId} size={56} />
        <Text kind='display' role='heading' maxFontSizeMultiplier={1.4} style={styles.centred}>waiting for host</Text>
        <Text kind='small' tone='quiet' style={styles.centred}>{host.displayName} starts the take</Text>
      </View>
      {children}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  waiting: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.l,
    paddingTop: space.xl,
    borderBottomWidth: 1,
    borderColor: theme.hairline
  },
  centred: { textAlign: 'center' }
}))
