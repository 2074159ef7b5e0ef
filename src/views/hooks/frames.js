/* global requestAnimationFrame, cancelAnimationFrame */
import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useDevice } from './app-context.js'

function useIsInBackground () {
  const { app } = useDevice()
  const subscribe = useCallback(onChange => {
    const stops = [app.onBackground(onChange), app.onForeground(onChange)]
    return () => stops.forEach(stop => stop())
  }, [app])
  return useSyncExternalStore(subscribe, app.isInBackground)
}

/** Asks `read` on every display frame while this screen is in front, and hands on what changed. */
function useFrameChanges (read, onChange) {
  const isFocused = useIsFocused()
  // In iOS's background a frame is due at once, so the thread would spin until the system kills the app.
  const isShown = !useIsInBackground() && isFocused
  const readLatest = useEffectEvent(read)
  const handOn = useEffectEvent(onChange)

  useEffect(() => {
    if (!isShown) return
    let last, request
    const poll = () => {
      const value = readLatest()
      if (value !== last) handOn(value)
      last = value
      request = requestAnimationFrame(poll)
    }
    poll()
    return () => cancelAnimationFrame(request)
  }, [isShown])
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
