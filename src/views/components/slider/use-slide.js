import { useEffect } from 'react'
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { valueAfterDrag } from './travel.js'

// A touch that goes up or down first belongs to the list, and the slider takes no further part in it.
const SIDEWAYS_POINTS = [-10, 10]
const SCROLLING_POINTS = [-8, 8]
const TAP_POINTS = 24

/** A slider's gestures. They run on the UI thread, and tell JS only of whole steps. */
export function useSlide ({ scale, value, grooveWidth, onDrag, onChange }) {
  const shown = useSharedValue(value)
  const grip = useSharedValue(null) // { value, translationX } where the drag took hold

  useEffect(() => {
    if (!grip.get()) shown.set(value)
  }, [value])

  const drag = usePanGesture({
    activeOffsetX: SIDEWAYS_POINTS,
    failOffsetY: SCROLLING_POINTS,
    onActivate: ({ translationX }) => {
      'worklet'
      grip.set({ value: shown.get(), translationX })
    },
    onUpdate: ({ translationX }) => {
      'worklet'
      const start = grip.get()
      if (!start) return
      const next = valueAfterDrag(scale, grooveWidth, start.value, translationX - start.translationX)
      if (next === shown.get()) return
      shown.set(next)
      scheduleOnRN(onDrag, next)
    },
    onDeactivate: () => {
      'worklet'
      grip.set(null)
      scheduleOnRN(onChange, shown.get())
    }
  })

  const reset = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_POINTS,
    onActivate: () => {
      'worklet'
      scheduleOnRN(onChange, scale.detent)
    }
  })

  return { gesture: useCompetingGestures(drag, reset), shown, grip }
}
