import { useIsFocused } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'
import { getRoom } from '#core/room'
import { getStage, sessionActions } from '#core/session'
import { Button } from '#views/components/button'
import { useBackButton } from '#views/hooks'
import { GatheringPage } from '#views/pages/gathering'
import { LobbyPage } from '#views/pages/lobby'
import { RecordingPage } from '#views/pages/recording'
import { SendingPage } from '#views/pages/sending'

const PAGES = { lobby: LobbyPage, recording: RecordingPage, gathering: GatheringPage, sending: SendingPage }

/** Draws the page for this phone's stage in the room. Each gets the same way out, which asks first. */
export function RoomPage ({ navigation }) {
  const dispatch = useDispatch()
  const StagePage = PAGES[useSelector(getStage)]
  const isHost = useSelector(state => getRoom(state).isHost)
  const leave = () => dispatch(sessionActions.leaveTapped())
  useBackButton(leave, useIsFocused())

  const leaveButton = (
    <Button
      kind='quiet'
      label={isHost ? 'Close room' : 'Leave'}
      maxFontSizeMultiplier={1.2}
      android_disableSound
      onPress={leave}
    />
  )
  return StagePage && <StagePage navigation={navigation} leaveButton={leaveButton} />
}
