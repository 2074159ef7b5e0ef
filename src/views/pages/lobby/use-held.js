import { useEffect, useState } from 'react'
import { useDevice } from '#views/hooks'

/** True while `isOn`, and for `ms` after. */
export function useHeld (isOn, ms) {
  const { clock } = useDevice()
  const [isHeld, setIsHeld] = useState(isOn)
  useEffect(() => {
    if (isOn) return setIsHeld(true)
    return clock.after(ms, () => setIsHeld(false))
  }, [isOn])
  return isOn || isHeld
}
