import { useDispatch, useSelector } from 'react-redux'
import { getInput } from '#core/input'
import { getIsTipDue, noticeActions } from '#core/notices'
import { getProfile, profileActions } from '#core/profile'
import { getRecordButton, recordingActions } from '#core/recording'
import { getIsHotspot, getNetwork, getRoom, roomActions, rules } from '#core/room'
import { getStage } from '#core/session'
import { soundCheckActions } from '#core/sound-check'
import { HotspotBanner } from '#views/components/hotspot-banner'
import { IconButton } from '#views/components/icon-button'
import { useServices } from '#views/hooks'
import { Band } from './band.js'
import { HostLobby } from './host-lobby.js'
import { MemberLobby } from './member-lobby.js'
import { QuietTip, Tips } from './tips.js'

const QUIET_TIP = 'do-not-disturb'

const askToRemove = ({ deviceId, displayName }) => noticeActions.dialogRaised({
  title: `Remove ${displayName}?`,
  detail: 'Their phone leaves the room, and keeps whatever it has recorded.',
  choices: [{ label: 'Cancel' }, { label: 'Remove', tone: 'danger', action: roomActions.memberRemoved(deviceId) }]
}, { showWhile: state => getStage(state) === 'lobby' && rules.seatOf(getRoom(state), deviceId) })

export function LobbyPage ({ navigation, leaveButton }) {
  const dispatch = useDispatch()
  const { levels } = useServices()
  const room = useSelector(getRoom)
  const { deviceId, keepTrack } = useSelector(getProfile)
  const { banner: noWifi } = useSelector(getNetwork)
  const isHotspot = useSelector(getIsHotspot)
  const input = useSelector(getInput)
  const recordButton = useSelector(getRecordButton)
  const suggestsQuiet = useSelector(state => getIsTipDue(state, QUIET_TIP))

  const takesButton = (
    <IconButton icon='queue-music' label='Takes' tone='quiet' onPress={() => navigation.navigate('Takes')} />
  )
  const shared = {
    room,
    input,
    noWifi,
    actions: (
      <>
        {leaveButton}
        {takesButton}
      </>
    )
  }
  const body = (
    <>
      {suggestsQuiet && <QuietTip onDone={() => dispatch(noticeActions.tipShown(QUIET_TIP))} />}
      <Band
        room={room}
        ownId={deviceId}
        isCutOff={Boolean(noWifi) || !room.hostReachable}
        readLevel={levels.of}
        onRemove={room.isHost ? member => dispatch(askToRemove(member)) : undefined}
        onSyncAgain={() => dispatch(soundCheckActions.retryTapped())}
      />
      {isHotspot && <HotspotBanner onUndo={() => dispatch(roomActions.hotspotUnclaimed())} />}
      <Tips />
    </>
  )
  const onHotspot = () => dispatch(roomActions.hotspotClaimed())

  if (!room.isHost) {
    const onKeepTrack = keep => dispatch(profileActions.keepTrackSwitched(keep))
    return (
      <MemberLobby {...shared} keepTrack={keepTrack} onKeepTrack={onKeepTrack} onHotspot={onHotspot}>
        {body}
      </MemberLobby>
    )
  }
  return (
    <HostLobby
      {...shared}
      recordButton={recordButton}
      onRecord={() => dispatch(recordingActions.recordTapped())}
      onAllowJoining={() => dispatch(roomActions.joiningAllowed())}
      onHotspot={onHotspot}
    >
      {body}
    </HostLobby>
  )
}
