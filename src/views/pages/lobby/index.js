import { useDispatch, useSelector } from 'react-redux'
import { getInput } from '#core/input'
import { noticeActions } from '#core/notices'
import { getProfile, profileActions } from '#core/profile'
import { getRecordButton, recordingActions } from '#core/recording'
import { getNetwork, getRoom, roomActions } from '#core/room'
import { soundCheckActions } from '#core/sound-check'
import { IconButton } from '#views/components/icon-button'
import { useServices } from '#views/hooks'
import { Band } from './band.js'
import { HostLobby } from './host-lobby.js'
import { MemberLobby } from './member-lobby.js'

const askToRemove = ({ deviceId, displayName }) => noticeActions.dialogRaised({
  title: `Remove ${displayName}?`,
  detail: 'Their phone leaves the room, and keeps whatever it has recorded.',
  choices: [{ label: 'Cancel' }, { label: 'Remove', tone: 'danger', action: roomActions.memberRemoved(deviceId) }]
})

export function LobbyPage ({ navigation, leaveButton }) {
  const dispatch = useDispatch()
  const { levels } = useServices()
  const room = useSelector(getRoom)
  const { deviceId, keepTrack } = useSelector(getProfile)
  const { banner } = useSelector(getNetwork)
  const input = useSelector(getInput)
  const recordButton = useSelector(getRecordButton)

  const shared = {
    room,
    input,
    noWifi: banner,
    actions: <>{leaveButton}<IconButton icon='queue-music' label='Takes' tone='quiet' onPress={() => navigation.navigate('Takes')} /></>,
    band: (
      <Band
        room={room}
        ownId={deviceId}
        readLevel={levels.of}
        onRemove={room.isHost ? member => dispatch(askToRemove(member)) : undefined}
        onCheckAgain={() => dispatch(soundCheckActions.retryTapped())}
      />
    )
  }
  return room.isHost
    ? <HostLobby {...shared} recordButton={recordButton} onRecord={() => dispatch(recordingActions.recordTapped())} />
    : <MemberLobby {...shared} keepTrack={keepTrack} onKeepTrack={keep => dispatch(profileActions.keepTrackSwitched(keep))} />
}
