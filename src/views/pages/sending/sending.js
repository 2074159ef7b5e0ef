import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Banner } from '#views/components/banner'
import { Icon } from '#views/components/icon'
import { Mark } from '#views/components/mark'
import { Progress } from '#views/components/progress'
import { Text } from '#views/components/text'
import { useAnnouncement } from '#views/hooks'
import { Page } from '#views/layouts/page'

const PROBLEMS = {
  host_storage: { icon: 'storage', text: 'The host’s phone is out of storage' },
  host_fault: { icon: 'error-outline', text: 'The host’s phone could not store your track' },
  own_fault: { icon: 'error-outline', text: 'This phone could not read your track' }
}

export function Sending ({ status, progress, problem, room, leaveButton }) {
  const [host] = room.members
  const isSent = status === 'sent'
  const headline = isSent ? 'Sent' : 'Sending your track'
  useAnnouncement(headline)
  return (
    <Page title={`Room ${room.code}`} action={leaveButton} scroll>
      {!isSent && !room.hostReachable && (
        <Banner
          icon='wifi-off'
          text='Can’t reach the host'
          detail='Your track is safe here. It goes on from where it stopped.'
        />
      )}
      {room.hostReachable && problem && (
        <Banner {...PROBLEMS[problem]} detail='The track stays here, and this phone keeps trying.' />
      )}
      <View style={styles.middle}>
        <View style={styles.sign}>
          {isSent ? <Icon name='check-circle-outline' size={72} tone='good' /> : <Mark id={host.deviceId} size={72} />}
        </View>
        <Text kind='display' role='heading' maxFontSizeMultiplier={1.4} style={styles.centred}>
          {headline}
        </Text>
        <Progress value={isSent ? 1 : progress} tone={isSent ? 'good' : 'accent'} label='Your track' />
        <Text tone='quiet' style={styles.centred}>
          {isSent ? `${host.displayName} has your track` : `${Math.floor(progress * 100)}% to ${host.displayName}`}
        </Text>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.l, padding: space.xxl },
  sign: { alignItems: 'center' },
  centred: { textAlign: 'center' }
})
