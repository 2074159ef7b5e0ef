import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { space } from '#styles'
import { Button } from '#views/components/button'
import { Lanes } from '#views/components/lanes'
import { NameField } from '#views/components/name-field'
import { Text } from '#views/components/text'
import { Page } from '#views/layouts/page'

export function NamePrompt ({ draft }) {
  // The form is the foot, so it rides on the keyboard while the rest scrolls.
  const form = (
    <View style={styles.form}>
      <NameField label='Your name' draft={draft} autoCapitalize='words' autoComplete='given-name' />
      <Button kind='main' label='Continue' onPress={draft.handleSubmit} />
    </View>
  )
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      <Page title='Synced Band' foot={form} scroll>
        <View style={styles.welcome}>
          <Text kind='display' role='heading' maxFontSizeMultiplier={1.4}>What does your band call&nbsp;you?</Text>
          <Text tone='quiet'>Your name labels your track. There is no account to make.</Text>
          <Lanes />
        </View>
      </Page>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.l, padding: space.l },
  form: { gap: space.m, padding: space.l }
})
