import { StyleSheet, Switch, View } from 'react-native'
import { useTheme } from '#styles'
import { Row } from '#views/components/row'
import { Text } from '#views/components/text'

export function KeepTrackSwitch ({ value, onChange }) {
  const theme = useTheme()
  return (
    <Row role='switch' aria-checked={value} onPress={() => onChange(!value)}>
      <View style={styles.words}>
        <Text kind='strong' maxFontSizeMultiplier={1.3}>
          Keep my track
        </Text>
        <Text kind='small' tone='quiet' maxFontSizeMultiplier={1.3}>
          {value ? 'A copy stays in your Takes' : 'Off: deleted here once the host has it'}
        </Text>
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch value={value} trackColor={{ false: theme.outline, true: theme.accent }} thumbColor={theme.onAccent} />
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  // The whole row is the switch.
  switch: { pointerEvents: 'none' }
})
