import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Segments } from '#views/components/segments'
import { Text } from '#views/components/text'

const FORMATS = [{ value: 'm4a', label: 'M4A' }, { value: 'wav', label: 'WAV' }]
const NOTES = { m4a: 'AAC at 256 kbps. Small enough to send.', wav: '16-bit, uncompressed. Best for editing.' }

/** Chooses an export format, and says what it is good for. */
export function FormatPicker ({ label, value, disabled, onChange }) {
  return (
    <View style={styles.picker}>
      <Segments label={label} options={FORMATS} value={value} disabled={disabled} onChange={onChange} />
      <Text kind='small' tone='quiet'>{NOTES[value]}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: space.s, paddingHorizontal: space.l }
})
