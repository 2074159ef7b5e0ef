import { View } from 'react-native'
import { makeStyles, space, useTheme } from '#styles'
import { Text } from '#views/components/text'

const INKS = { quiet: 'quiet', accent: 'accentInk', good: 'goodInk', bad: 'badInk' }

/** A status, in words. `tone` is 'quiet', 'accent', 'good' or 'bad'. */
export function Pill ({ label, tone = 'quiet' }) {
  const styles = useStyles()
  const theme = useTheme()
  return (
    <View style={[styles.pill, { borderColor: theme[tone === 'quiet' ? 'outline' : tone] }]}>
      <Text kind='tag' tone={INKS[tone]} maxFontSizeMultiplier={1.6}>{label}</Text>
    </View>
  )
}

const useStyles = makeStyles(() => ({
  pill: { borderWidth: 1, borderRadius: 999, paddingHorizontal: space.s, paddingVertical: 2 }
}))
