import { Text as NativeText } from 'react-native'
import { type, useTheme } from '#styles'

const MAX_FONT_SCALE = 2

/** `kind` is a key of `type`, and `tone` a colour of the theme. */
export function Text ({ kind = 'body', tone = 'text', maxFontSizeMultiplier = MAX_FONT_SCALE, style, ...props }) {
  const theme = useTheme()
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[type[kind], { color: theme[tone] }, style]}
      {...props}
    />
  )
}
