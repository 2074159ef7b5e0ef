import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { space, useTheme } from '#styles'
import { Button } from '#views/components/button'
import { Problem } from '#views/components/problem'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'
import { CODE_LENGTH, CodeSlots } from './code-slots.js'
import { Pad } from './pad.js'

function Prompt ({ isJoining, isWhole, onSubmit, onCancel }) {
  const theme = useTheme()
  if (isJoining) {
    return (
      <>
        <View style={styles.looking}>
          <ActivityIndicator aria-hidden color={theme.accent} />
          <Text tone='quiet' style={styles.words}>Looking for the room…</Text>
        </View>
        <Button kind='link' label='Cancel' onPress={onCancel} />
      </>
    )
  }
  return isWhole
    ? <Button label='Join' onPress={onSubmit} />
    : <Text tone='quiet' style={styles.words}>Enter the code on the host’s screen</Text>
}

export function Join ({ digits, problem, isJoining, onDigit, onErase, onPaste, onSubmit, onCancel, onStep, onBack }) {
  return (
    <Page title='Join room' onBack={onBack} foot={<Pad onDigit={onDigit} onErase={onErase} onPaste={onPaste} />} scroll>
      <CodeSlots digits={digits} />
      {problem
        ? <Problem problem={problem} onStep={onStep} />
        : <View style={styles.prompt}><Prompt isJoining={isJoining} isWhole={digits.length === CODE_LENGTH} onSubmit={onSubmit} onCancel={onCancel} /></View>}
    </Page>
  )
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.s },
  looking: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flexShrink: 1, textAlign: 'center' }
})
