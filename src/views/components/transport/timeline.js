import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { makeStyles, space } from '#styles'
import { adjustableProps } from '#views/components/slider'
import { Text } from '#views/components/text'
import { formatTime } from '#views/components/time'
import { useFrameState } from '#views/hooks'

const HEIGHT = 44
const DOT = 12
const STEP_MS = 5000

function LoopMarks ({ fromMs, toMs, pointsPerMs }) {
  const styles = useStyles()
  const place = { left: DOT / 2 + fromMs * pointsPerMs, width: ((toMs ?? fromMs) - fromMs) * pointsPerMs }
  return <View style={[styles.loop, toMs !== null && styles.closedLoop, place]} />
}

/** The times, and a line to tap or scrub. The sound moves when the finger lifts. */
export function Timeline ({ durationMs, loop, played, readPositionMs, onSeek }) {
  const styles = useStyles()
  const [width, setWidth] = useState(0)
  const [scrubbedMs, setScrubbedMs] = useState(null)
  const held = useSharedValue(null)
  const seconds = useFrameState(() => Math.floor(readPositionMs() / 1000))
  const time = formatTime(scrubbedMs ?? seconds * 1000)

  function release (part) {
    if (part !== null) {
      onSeek(part * durationMs)
      played.set(part)
    }
    held.set(null)
    setScrubbedMs(null)
  }

  const follow = ({ x }) => {
    'worklet'
    held.set(Math.min(1, Math.max(0, (x - DOT / 2) / width)))
    scheduleOnRN(setScrubbedMs, Math.floor(held.get() * durationMs / 1000) * 1000)
  }
  const scrub = usePanGesture({
    minDistance: 0,
    onBegin: follow,
    onUpdate: follow,
    // A tap never becomes a pan, and seeks all the same.
    onFinalize: () => {
      'worklet'
      scheduleOnRN(release, held.get())
    }
  })
  const fill = useAnimatedStyle(() => ({ transform: [{ scaleX: held.value ?? played.value }] }))
  const dot = useAnimatedStyle(() => ({
    transform: [{ translateX: (held.value ?? played.value) * width }, { scale: held.value === null ? 1 : 1.5 }]
  }))

  const adjustable = adjustableProps({
    label: 'Position',
    text: `${time} of ${formatTime(durationMs)}`,
    min: 0,
    max: Math.floor(durationMs / 1000),
    value: seconds,
    onStep: direction => onSeek(readPositionMs() + direction * Math.max(STEP_MS, durationMs / 100))
  })

  return (
    <View style={styles.timeline}>
      <Text aria-hidden kind='mono' maxFontSizeMultiplier={1.3}>{time}</Text>
      <View style={styles.middle}>
        <GestureDetector gesture={scrub}>
          <View style={styles.target} {...adjustable}>
            {loop && <LoopMarks {...loop} pointsPerMs={width / durationMs} />}
            <View style={styles.groove} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
              <Animated.View style={[styles.fill, fill]} />
            </View>
            <Animated.View style={[styles.dot, dot]} />
          </View>
        </GestureDetector>
      </View>
      <Text aria-hidden kind='mono' tone='quiet' maxFontSizeMultiplier={1.3}>{formatTime(durationMs)}</Text>
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  timeline: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  middle: { flex: 1 },
  target: { height: HEIGHT, justifyContent: 'center' },
  groove: { height: 2, marginHorizontal: DOT / 2, backgroundColor: theme.groove },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: theme.accent },
  dot: {
    position: 'absolute',
    left: 0,
    top: (HEIGHT - DOT) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: theme.accent
  },
  loop: {
    position: 'absolute',
    top: 12,
    bottom: 12,
    minWidth: 2,
    borderLeftWidth: 2,
    borderColor: theme.selected,
    backgroundColor: theme.active
  },
  closedLoop: { borderRightWidth: 2 }
}))
