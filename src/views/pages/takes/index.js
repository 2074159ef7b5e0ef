import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { getRoom } from '#core/room'
import { getTakes, getTakesLoaded, takesActions } from '#core/takes'
import { Takes } from './takes.js'

export function TakesPage ({ navigation }) {
  const dispatch = useDispatch()
  const takes = useSelector(getTakes)
  const isLoaded = useSelector(getTakesLoaded)
  const isInRoom = useSelector(state => getRoom(state).phase === 'inside')
  const open = useCallback(takeId => navigation.navigate('Mixer', { takeId }), [navigation])
  return (
    <Takes
      takes={takes}
      isLoaded={isLoaded}
      isInRoom={isInRoom}
      onOpen={open}
      onRename={(takeId, name) => dispatch(takesActions.renamed({ takeId, name }))}
      onDelete={takeId => dispatch(takesActions.deleteTapped(takeId))}
      onBack={() => navigation.goBack()}
    />
  )
}
