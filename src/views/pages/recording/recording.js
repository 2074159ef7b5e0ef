import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Banner } from '#views/components/banner'
import { Meter } from '#views/components/meter'
import { RoundButton } from '#views/components/round-button'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { Players } from './players.js'
import { TakeClock } from './take-clock.js'

const PAUSES = {
  call: { text: 'A call has the microphone', next: 'This phone records again when the call ends.' },
  storage: { text: 'This phone is out of storage', next: 'It records again when you free some space.' },
  microphone: { text: 'The microphone has stopped', next: 'This phone keeps trying it.' },
  fault: { text: 'This phone cannot save its audio', next: 'It keeps trying.' },
  too_many_tracks: { text: 'This phone was interrupted too often', next: 'It records again in the next take.' }
}

const INPUT_ADVICE = {
  clipping: 'Too loud. Move this phone further away.',
  silent: 'This phone hears nothing. Uncover its microphone.'
}

export function Recording ({
  room,
  ownId,
  pausedBy,
  hasRecorded,
  hasWifi,
  isFinishing,
  leaveButton,
  readElapsedMs,
  readOwnLevel,
  readLevel,
  onStop
}) {
  const styles = useStyles()
  const { isHost, hostReachable, members, take } = room
  const advice = INPUT_ADVICE[members.find(member => member.deviceId === ownId)?.input]
  const isRunning = !pausedBy && !isFinishing
  const pause = PAUSES[pausedBy]
  const offline = !hasWifi ? 'This phone is off the Wi-Fi' : !hostReachable && 'Can’t reach the host'

  const title = (
    <View style={styles.title}>
      {isRunning && <View style={styles.lamp} />}
      <Text kind='title' role='heading' numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {isFinishing ? 'Saving…' : pause ? 'Interrupted' : 'Recording'}
      </Text>
    </View>
  )
  const foot = isHost
    ? (
      <View style={styles.foot}>
        <RoundButton sign='stop' label='Stop' disabled={isFinishing} onPress={onStop} />
      </View>
      )
    : (
      <View style={styles.foot}>
        <Text kind='small' tone='quiet' maxFontSizeMultiplier={1.4} style={styles.centred}>
          {members[0].displayName} stops the take
        </Text>
      </View>
      )

  return (
    <Page title={title} action={leaveButton} foot={foot} scroll>
      {pause && (
        <Banner
          isSilent
          icon='mic-off'
          text={pause.text}
          detail={hasRecorded ? `What it recorded is safe. ${pause.next}` : pause.next}
        />
      )}
      {offline && (
        <Banner
          isSilent
          icon='wifi-off'
          text={offline}
          detail={isRunning ? 'Keep playing: this phone is still recording.' : 'This phone keeps trying.'}
        />
      )}
      <TakeClock readElapsedMs={readElapsedMs}>
        {isRunning && <Meter read={readOwnLevel} height={16} />}
        {isRunning && (
          <Text kind='small' tone={advice ? 'badInk' : 'quiet'} style={styles.centred}>
            {advice ?? 'Your level'}
          </Text>
        )}
      </TakeClock>
      {isHost && hasWifi && (
        <Players
          members={members.filter(({ deviceId }) => deviceId !== ownId && take.memberIds.includes(deviceId))}
          readLevel={readLevel}
        />
      )}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  lamp: { width: 12, height: 12, borderRadius: 6, backgroundColor: theme.accent },
  foot: { alignItems: 'center', paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.xs },
  centred: { textAlign: 'center' }
}))
