import { StyleSheet, View } from 'react-native'
import { space } from '#styles'
import { Icon } from '#views/components/icon'
import { Text } from '#views/components/text'

function describe ({ state, problem }) {
  if (state === 'open') {
    return { icon: 'mic', tone: 'quiet', text: 'The microphone is on. Nothing is saved outside a take.' }
  }
  if (state === 'call') {
    return { icon: 'mic-off', tone: 'badInk', text: 'A call has the microphone. It comes back when the call ends.' }
  }
  if (state === 'closed') return { icon: 'mic-off', tone: 'quiet', text: 'The microphone is off.' }
  if (state === 'opening') return { icon: 'mic-none', tone: 'quiet', text: 'Opening the microphone…' }
  const cause = problem ? ` (${problem})` : ''
  return {
    icon: 'mic-off',
    tone: 'badInk',
    text: `The microphone won’t open${cause}. End any call or other recording.`
  }
}

export function MicrophoneNote ({ input }) {
  const { icon, tone, text } = describe(input)
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} tone={tone} />
      <Text kind='tag' tone={tone} maxFontSizeMultiplier={1.3} style={styles.text}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.l, paddingTop: space.s },
  text: { flex: 1, fontWeight: '400' }
})
