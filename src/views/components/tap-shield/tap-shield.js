import { createContext, useContext, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const RADIUS = 40
// Long enough for a slow double tap, and for a second tap from someone who doubts the first.
const SHIELD_MS = 800

const RaiseShield = createContext(() => {})

/**
 * Swallows the second tap of a double tap, which would land on whatever the first has brought up: Cancel in place of
 * Export, or a sheet in place of Stop. It covers only the place of the tap, so the rest of the screen stays quick.
 */
export function TapShield ({ children }) {
  const [shield, setShield] = useState(null)

  useEffect(() => {
    if (!shield) return
    const timer = setTimeout(() => setShield(null), shield.ms)
    return () => clearTimeout(timer)
  }, [shield])

  return (
    <RaiseShield value={setShield}>
      {children}
      {shield && (
        <View
          aria-hidden
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.shield, { left: shield.x - RADIUS, top: shield.y - RADIUS }]}
        />
      )}
    </RaiseShield>
  )
}

/** Wraps a control's `onPress`, so that no tap near it counts for `ms` after it. */
export function useShieldedPress (onPress, ms = SHIELD_MS) {
  const raise = useContext(RaiseShield)
  return event => {
    // A screen reader's or a keyboard's press has no place.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {}
    if (ms > 0 && x > 0 && y > 0) raise({ x, y, ms })
    onPress?.(event)
  }
}

const styles = StyleSheet.create({
  // On Android, gesture handlers see through a view that has no background.
  shield: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, backgroundColor: 'rgba(0, 0, 0, 0.004)' }
})
