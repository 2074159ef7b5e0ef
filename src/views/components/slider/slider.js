import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { makeStyles, space, useTheme } from '#styles'
import { adjustableProps } from './adjustable.js'
import { valueAfterStep } from './travel.js'
import { useSlide } from './use-slide.js'

const HEIGHT = 44
const KNOB_WIDTH = 20
const SCREEN_READER_STEP = 5

/**
 * A slider in whole steps, with a detent that a double tap returns to. `onDrag` follows the finger, and
 * `onChange` gets each finished change. `kind` is 'fader', filled from its low end, or 'pan', filled from the detent.
 * `children` lie under the groove, and are as wide.
 */
export function Slider ({ kind, label, text, scale, value, isDimmed, onDrag, onChange, style, children }) {
  const styles = useStyles()
  const theme = useTheme()
  const [grooveWidth, setGrooveWidth] = useState(0)
  const { gesture, shown, grip } = useSlide({ scale, value, grooveWidth, onDrag, onChange })
  const { min, max, detent } = scale
  const pointsPerStep = grooveWidth / (max - min)
  const origin = kind === 'fader' ? min : detent
  const { accent, selected } = theme

  const knob = useAnimatedStyle(() => ({
    backgroundColor: grip.value ? accent : selected,
    transform: [{ translateX: (shown.value - min) * pointsPerStep }, { scale: grip.value ? 1.15 : 1 }]
  }))
  const fill = useAnimatedStyle(() => ({
    transform: [
      { translateX: (Math.min(origin, shown.value) - min) * pointsPerStep },
      { scaleX: Math.abs(shown.value - origin) / (max - min) }
    ]
  }))
  const onStep = direction => onChange(valueAfterStep(scale, value, direction, SCREEN_READER_STEP))
  const measureGroove = ({ nativeEvent }) => setGrooveWidth(nativeEvent.layout.width)

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View style={[styles.slider, style]} {...adjustableProps({ label, text, min, max, value, onStep })}>
        <View style={[styles.detent, { left: KNOB_WIDTH / 2 - 1 + (detent - min) * pointsPerStep }]} />
        <View style={[styles.groove, styles[`${kind}Groove`]]} onLayout={measureGroove}>
          <Animated.View style={[styles.fill, { backgroundColor: isDimmed ? theme.outline : accent }, fill]} />
        </View>
        <View style={[styles.under, styles[`${kind}Under`]]}>{children}</View>
        <Animated.View style={[styles.knob, styles[`${kind}Knob`], knob]}>
          {kind === 'fader' && <View style={styles.knobLine} />}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = makeStyles(theme => ({
  slider: { height: HEIGHT, justifyContent: 'center' },
  groove: { marginHorizontal: KNOB_WIDTH / 2, borderRadius: 2, overflow: 'hidden', backgroundColor: theme.groove },
  faderGroove: { height: 4 },
  panGroove: { height: 2 },
  fill: { flex: 1, transformOrigin: 'left' },
  detent: { position: 'absolute', top: HEIGHT / 2 - 7, width: 2, height: 14, backgroundColor: theme.outline },
  under: { position: 'absolute', left: KNOB_WIDTH / 2, right: KNOB_WIDTH / 2 },
  faderUnder: { top: HEIGHT / 2 + 5 },
  panUnder: { bottom: -1 },
  knob: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  faderKnob: { left: 0, top: HEIGHT / 2 - 14, width: KNOB_WIDTH, height: 28, borderRadius: space.corner },
  panKnob: { left: 2, top: HEIGHT / 2 - 8, width: 16, height: 16, borderRadius: 8 },
  knobLine: { width: 2, height: 16, backgroundColor: theme.onInk }
}))
