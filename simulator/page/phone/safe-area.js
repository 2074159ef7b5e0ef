// Stands in for the native half of react-native-safe-area-context: the page draws a status bar and a home bar.
import { useLayoutEffect } from 'react'
import { View } from 'react-native'

const insets = { top: 24, right: 0, bottom: 16, left: 0 }

export function NativeSafeAreaProvider ({ onInsetsChange, style, children }) {
  useLayoutEffect(() => onInsetsChange({ nativeEvent: { insets } }), [onInsetsChange])
  return <View style={style}>{children}</View>
}
