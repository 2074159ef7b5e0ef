import { useDispatch, useSelector } from 'react-redux'
import { getTake } from '#core/takes'
import { getGathering, getNameDraft, transferActions } from '#core/transfer'
import { Gathering } from './gathering.js'

export function GatheringPage ({ navigation, leaveButton }) {
  const dispatch = useDispatch()
  const gathering = useSelector(getGathering)
  const take = useSelector(state => gathering && getTake(state, gathering.takeId))
  const draft = useSelector(getNameDraft)
  if (!take) return null
  const takeId = take.id

  function mix (name) {
    dispatch(transferActions.takeNamed({ takeId, name }))
    navigation.navigate('Mixer', { takeId })
  }

  return (
    <Gathering
      {...gathering}
      key={takeId}
      take={take}
      typedName={draft?.takeId === takeId ? draft.text : take.name}
      leaveButton={leaveButton}
      onRetry={deviceId => dispatch(transferActions.retryTapped(deviceId))}
      onSkip={deviceId => dispatch(transferActions.skipTapped(deviceId))}
      onDiscard={() => dispatch(transferActions.discardTapped())}
      onType={text => dispatch(transferActions.nameTyped({ takeId, text }))}
      onMix={mix}
      onRecordAnother={name => dispatch(transferActions.takeNamed({ takeId, name }))}
    />
  )
}
