import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** Takes Android's back button from the navigator for as long as the caller is mounted. */
export function useBackButton (onPress) {
  const press = useEffectEvent(() => onPress?.())
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press()
      return true
    })
    return () => subscription.remove()
  }, [])
}
