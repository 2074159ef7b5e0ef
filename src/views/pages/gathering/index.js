import { useDispatch, useSelector } from 'react-redux'
import { getTake } from '#core/takes'
import { getGathering, transferActions } from '#core/transfer'
import { Gathering } from './gathering.js'

export function GatheringPage ({ navigation, leaveButton }) {
  const dispatch = useDispatch()
  const gathering = useSelector(getGathering)
  const take = useSelector(state => gathering && getTake(state, gathering.takeId))
  if (!take) return null

  function name (text) {
    dispatch(transferActions.takeNamed({ takeId: take.id, name: text }))
    if (take.tracks.length > 0) navigation.navigate('Mixer', { takeId: take.id })
  }

  return (
    <Gathering
      {...gathering}
      take={take}
      leaveButton={leaveButton}
      onRetry={deviceId => dispatch(transferActions.retryTapped(deviceId))}
      onSkip={deviceId => dispatch(transferActions.skipTapped(deviceId))}
      onName={name}
    />
  )
}
