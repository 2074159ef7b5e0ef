import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { space, useTheme } from '#styles'
import { Button } from '#views/components/button'
import { NextSteps, Problem } from '#views/components/problem'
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
    : (
      <>
        <Text tone='quiet' style={styles.words}>Enter the code on the host’s screen</Text>
        <Text kind='small' tone='quiet' style={styles.words}>The phones will then chirp, to line up their tracks.</Text>
      </>
      )
}

export function Join ({ digits, problem, isJoining, onDigit, onErase, onPaste, onSubmit, onCancel, onStep, onBack }) {
  const foot = (
    <>
      {problem?.nextSteps.length > 0 && (
        <View style={styles.steps}><NextSteps problem={problem} onStep={onStep} style={styles.step} /></View>
      )}
      <Pad onDigit={onDigit} onErase={onErase} onPaste={onPaste} />
    </>
  )
  return (
    <Page title='Join room' onBack={onBack} foot={foot} scroll>
      <CodeSlots digits={digits} isCompact={Boolean(problem)} />
      {problem
        ? (
          <Problem problem={problem} />
          )
        : (
          <View style={styles.prompt}>
            <Prompt
              isJoining={isJoining}
              isWhole={digits.length === CODE_LENGTH}
              onSubmit={onSubmit}
              onCancel={onCancel}
            />
          </View>
          )}
    </Page>
  )
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.s },
  steps: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l, paddingTop: space.s },
  step: { flex: 1 },
  looking: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flexShrink: 1, textAlign: 'center' }
})
