import { useDispatch, useSelector } from 'react-redux'
import { getProfile } from '#core/profile'
import { getHasRecorded, getPausedBy, getRecording, recordingActions } from '#core/recording'
import { getNetwork, getRoom } from '#core/room'
import { useDevice, useServices } from '#views/hooks'
import { Recording } from './recording.js'

export function RecordingPage ({ leaveButton }) {
  const dispatch = useDispatch()
  const { clock } = useDevice()
  const { input, levels } = useServices()
  const room = useSelector(getRoom)
  const recording = useSelector(getRecording)
  const pausedBy = useSelector(getPausedBy)
  const hasWifi = useSelector(getNetwork).usable
  const hasRecorded = useSelector(getHasRecorded)
  const { deviceId } = useSelector(getProfile)
  const startAtLocalMs = recording?.startAtLocalMs ?? null
  return (
    <Recording
      room={room}
      ownId={deviceId}
      pausedBy={pausedBy}
      hasRecorded={hasRecorded}
      hasWifi={hasWifi}
      isFinishing={recording?.stage === 'finishing'}
      leaveButton={leaveButton}
      readElapsedMs={() => startAtLocalMs === null ? null : clock.nowMs() - startAtLocalMs}
      readOwnLevel={input.level}
      readLevel={levels.of}
      onStop={() => dispatch(recordingActions.stopTapped())}
    />
  )
}
