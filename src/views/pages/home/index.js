import { useIsFocused } from '@react-navigation/native'
import { useDispatch, useSelector } from 'react-redux'
import { getProfile } from '#core/profile'
import { getIsHotspot, getNetwork, getRoom, roomActions } from '#core/room'
import { Home } from './home.js'

export function HomePage ({ navigation }) {
  const dispatch = useDispatch()
  const { displayName, deviceId } = useSelector(getProfile)
  const { phase, problem } = useSelector(getRoom)
  const network = useSelector(getNetwork)
  const isHotspot = useSelector(getIsHotspot)
  const isFocused = useIsFocused()
  const cancel = () => dispatch(roomActions.attemptCancelled())

  function open (route) {
    cancel()
    navigation.navigate(route)
  }

  return (
    <Home
      displayName={displayName}
      deviceId={deviceId}
      network={network}
      isHotspot={isHotspot}
      // While Join lies over this screen, the problem is that screen's.
      problem={isFocused ? problem : null}
      isCreating={phase === 'creating'}
      onCreate={() => dispatch(roomActions.createTapped())}
      onCancel={cancel}
      onHotspot={() => dispatch(roomActions.hotspotClaimed())}
      onNotHotspot={() => dispatch(roomActions.hotspotUnclaimed())}
      onStep={dispatch}
      onJoin={() => open('Join')}
      onTakes={() => open('Takes')}
      onSettings={() => open('Settings')}
    />
  )
}
