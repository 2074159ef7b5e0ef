import { useDispatch, useSelector } from 'react-redux'
import { getProfile } from '#core/profile'
import { getRecording, recordingActions } from '#core/recording'
import { getRoom } from '#core/room'
import { useDevice, useServices } from '#views/hooks'
import { Recording } from './recording.js'

export function RecordingPage ({ leaveButton }) {
  const dispatch = useDispatch()
  const { clock } = useDevice()
  const { input, levels } = useServices()
  const room = useSelector(getRoom)
  const recording = useSelector(getRecording)
  const { deviceId } = useSelector(getProfile)
  return (
    <Recording
      room={room}
      ownId={deviceId}
      cutBy={recording?.cutBy}
      isFinishing={recording?.isFinishing}
      leaveButton={leaveButton}
      readElapsedMs={() => recording ? clock.nowMs() - recording.startAtLocalMs : 0}
      readOwnLevel={input.level}
      readLevel={levels.of}
      onStop={() => dispatch(recordingActions.stopTapped())}
    />
  )
}
