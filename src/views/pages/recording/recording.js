import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Banner } from '#views/components/banner'
import { Meter } from '#views/components/meter'
import { RoundButton } from '#views/components/round-button'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { Players } from './players.js'
import { TakeClock } from './take-clock.js'

const CUTS = {
  call: 'A call interrupted your track',
  storage: 'Storage ran out, so your track has ended',
  relaunch: 'The app was closed, so your track has ended',
  microphone: 'The microphone stopped, so your track has ended'
}

const INPUT_ADVICE = {
  clipping: 'Too loud. Move this phone further away.',
  silent: 'This phone hears nothing. Uncover its microphone.'
}

export function Recording ({ room, ownId, cutBy, isFinishing, leaveButton, readElapsedMs, readOwnLevel, readLevel, onStop }) {
  const styles = useStyles()
  const { isHost, hostReachable, members, take } = room
  const advice = INPUT_ADVICE[members.find(member => member.deviceId === ownId)?.input]
  const isRunning = !cutBy && !isFinishing

  const title = (
    <View style={styles.title}>
      {isRunning && <View style={styles.lamp} />}
      <Text kind='title' role='heading' numberOfLines={1} maxFontSizeMultiplier={1.4}>{isFinishing ? 'Saving…' : cutBy ? 'Interrupted' : 'Recording'}</Text>
    </View>
  )
  const foot = isHost
    ? <View style={styles.foot}><RoundButton sign='stop' label='Stop' disabled={isFinishing} onPress={onStop} /></View>
    : <View style={styles.foot}><Text kind='small' tone='quiet' maxFontSizeMultiplier={1.4} style={styles.centred}>{members[0].displayName} stops the take</Text></View>

  return (
    <Page title={title} action={!isHost && leaveButton} foot={foot} scroll>
      {cutBy && <Banner isSilent icon='mic-off' text={CUTS[cutBy]} detail='What it recorded is safe, and stays in the take. The other phones go on.' />}
      {!isHost && !hostReachable && (
        <Banner isSilent icon='wifi-off' text='Can’t reach the host' detail={isRunning ? 'Keep playing: this phone is still recording.' : 'This phone keeps trying.'} />
      )}
      <TakeClock readElapsedMs={readElapsedMs}>
        {!cutBy && <Meter read={readOwnLevel} height={16} />}
        {!cutBy && <Text kind='small' tone={advice ? 'badInk' : 'quiet'} style={styles.centred}>{advice ?? 'Your level'}</Text>}
      </TakeClock>
      {isHost && <Players members={members.filter(({ deviceId }) => deviceId !== ownId && take.memberIds.includes(deviceId))} readLevel={readLevel} />}
    </Page>
  )
}

const useStyles = makeStyles(theme => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  lamp: { width: 12, height: 12, borderRadius: 6, backgroundColor: theme.accent },
  foot: { alignItems: 'center', paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.xs },
  centred: { textAlign: 'center' }
}))
