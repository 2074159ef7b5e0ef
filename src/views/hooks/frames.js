/* global requestAnimationFrame, cancelAnimationFrame */
import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useSharedValue } from 'react-native-reanimated'

/** Asks `read` on every display frame while this screen is in front, and hands on what changed. */
function useFrameChanges (read, onChange) {
  const isFocused = useIsFocused()
  const readLatest = useEffectEvent(read)
  const handOn = useEffectEvent(onChange)

  useEffect(() => {
    if (!isFocused) return
    let last, request
    const poll = () => {
      const value = readLatest()
      if (value !== last) handOn(value)
      last = value
      request = requestAnimationFrame(poll)
    }
    poll()
    return () => cancelAnimationFrame(request)
  }, [isFocused])
}

/** A Reanimated shared value that follows the number `read()`, with no render: for meters and playheads. */
export function useFrameValue (read) {
  const shared = useSharedValue(0)
  useFrameChanges(read, value => shared.set(value))
  return shared
}

/** The primitive `read()`, rendering again on the frame that it changes: for a clock's text. */
export function useFrameState (read) {
  const [value, setValue] = useState(read)
  useFrameChanges(read, setValue)
  return value
}
