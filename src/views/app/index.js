import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { useTheme } from '#styles'
import { TapShield } from '#views/components/tap-shield'
import { AppContext } from '#views/hooks'
import { SafetyNet } from './safety-net.js'
import { Shell } from './shell.js'

/** The screens of one `createApp`. They can be torn down and rebuilt while it goes on recording. */
export function App ({ app }) {
  const theme = useTheme()
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.ground }]}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={app}>
            <Provider store={app.store}>
              <SafetyNet onError={error => app.device.crashReports.report(error)}>
                <TapShield><Shell /></TapShield>
              </SafetyNet>
            </Provider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 }
})
