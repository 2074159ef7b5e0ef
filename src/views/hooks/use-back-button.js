import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's back button from the navigator. With no `onPress`, the button does nothing. */
export function useBackButton (onPress, isActive = true) {
  const press = useEffectEvent(() => onPress?.())
  useEffect(() => {
    if (!isActive) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press()
      return true
    })
    return () => subscription.remove()
  }, [isActive])
}
