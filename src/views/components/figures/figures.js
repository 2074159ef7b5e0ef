import { useWindowDimensions } from 'react-native'
import { space } from '#styles'
import { Text } from '#views/components/text'

const FIGURE_WIDTH_EM = 0.61

/**
 * Figures as large as the screen allows, to be read from a music stand. The phone's text size cannot enlarge them
 * further.
 */
export function Figures ({ text, ...props }) {
  const { width, height } = useWindowDimensions()
  const fontSize = Math.floor(Math.min(height / 3, (width - 2 * space.xl) / (text.length * FIGURE_WIDTH_EM)))
  const style = { fontSize, lineHeight: Math.round(fontSize * 1.1), textAlign: 'center', includeFontPadding: false }
  return <Text kind='mono' allowFontScaling={false} numberOfLines={1} style={style} {...props}>{text}</Text>
}
