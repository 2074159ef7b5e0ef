import { View } from 'react-native'
import { makeStyles, space } from '#styles'
import { Button } from '#views/components/button'
import { Icon } from '#views/components/icon'
import { Text } from '#views/components/text'
import { useAnnouncement } from '#views/hooks'

const ICONS = { bad: 'error-outline', quiet: 'info-outline' }
// A banner in a page's foot never scrolls away, so it must leave room for the page.
const PINNED_FONT_SCALE = 1.3

/**
 * A full-width strip that stays while something is amiss.
 * `tone` is 'bad' or 'quiet'; `steps` is `[{ label, onPress }]`.
 * A screen reader says it at once, unless `isSilent`: its voice would be recorded into a take.
 */
export function Banner ({
  text,
  detail,
  tone = 'bad',
  icon = ICONS[tone],
  steps = [],
  isSilent = false,
  isPinned = false
}) {
  const scaling = isPinned ? { maxFontSizeMultiplier: PINNED_FONT_SCALE } : {}
  const styles = useStyles()
  useAnnouncement(!isSilent && text)
  return (
    <View role='alert' style={[styles.banner, styles[tone], steps.length > 0 && styles.withSteps]}>
      <Icon name={icon} size={22} tone={tone === 'bad' ? 'badInk' : 'quiet'} />
      <View style={styles.words}>
        <Text kind='strong' {...scaling}>{text}</Text>
        {detail && <Text kind='small' tone='quiet' {...scaling}>{detail}</Text>}
        {steps.length > 0 && (
          <View style={styles.steps}>
            {steps.map(step => <Button key={step.label} kind='link' {...step} {...scaling} style={styles.step} />)}
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = makeStyles(theme => ({
  banner: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.l, paddingVertical: space.m },
  bad: { backgroundColor: theme.active },
  quiet: { backgroundColor: theme.head, borderBottomWidth: 1, borderColor: theme.hairline },
  withSteps: { paddingBottom: 0 },
  words: { flex: 1, gap: 2 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.m - 1 },
  step: { maxWidth: '100%' }
}))
