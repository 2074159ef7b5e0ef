import { Pressable, Switch, View } from 'react-native'
import { makeStyles, space, useTheme } from '#styles'
import { gainLabel } from '#views/components/strip'
import { Text } from '#views/components/text'

const TEXT_SCALE = 1.4

function describe ({ asCaptured, keptVolumes }, levels) {
  if (asCaptured) return 'Off: as captured'
  if (!levels) return 'Measuring…'
  return `${keptVolumes ? 'Your balance,' : 'Overall'} ${gainLabel(levels.overallDb)}`
}

/** Turns the trims and the overall gain on or off for the whole take. */
export function LevelSwitch ({ settings, levels, onChange }) {
  const styles = useStyles()
  const theme = useTheme()
  const isOn = !settings.asCaptured
  const detail = describe(settings, levels)
  return (
    <Pressable
      role='switch'
      aria-label='Auto level'
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.switch}>
        <Switch value={isOn} trackColor={{ false: theme.outline, true: theme.accent }} thumbColor={theme.onAccent} />
      </View>
      <View>
        <Text kind='small' maxFontSizeMultiplier={TEXT_SCALE}>Auto level</Text>
        <Text kind='tag' tone='quiet' maxFontSizeMultiplier={TEXT_SCALE}>{detail}</Text>
      </View>
    </Pressable>
  )
}

const useStyles = makeStyles(theme => ({
  row: {
    flexGrow: 1,
    minHeight: space.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m
  },
  pressed: { backgroundColor: theme.pressed },
  // The whole row is the switch.
  switch: { pointerEvents: 'none' }
}))
