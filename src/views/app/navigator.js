import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import { getRoom } from '#core/room'
import { getStage } from '#core/session'
import { useTheme } from '#styles'
import { ExportPage } from '#views/pages/export'
import { HomePage } from '#views/pages/home'
import { JoinPage } from '#views/pages/join'
import { MixerPage } from '#views/pages/mixer'
import { RoomPage } from '#views/pages/room'
import { LicencesPage, SettingsPage } from '#views/pages/settings'
import { TakesPage } from '#views/pages/takes'
import { fitRoutes } from './routes.js'

const Stack = createNativeStackNavigator()

// A swipe back starts at the edge only: anywhere else it would fight the faders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

function useNavigationTheme () {
  const { isDark, ground } = useTheme()
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme
    return { ...base, colors: { ...base.colors, background: ground } }
  }, [isDark, ground])
}

export function Navigator () {
  const navigation = useNavigationContainerRef()
  const [isReady, setIsReady] = useState(false)
  const isInside = useSelector(state => getRoom(state).phase === 'inside')
  const isRecording = useSelector(state => getStage(state) === 'recording')

  useEffect(() => {
    if (!isReady) return
    const { routes } = navigation.getRootState()
    const fitted = fitRoutes(routes, { isInside, isRecording })
    if (fitted !== routes) navigation.reset({ index: fitted.length - 1, routes: fitted })
  }, [isReady, isInside, isRecording])

  return (
    <NavigationContainer ref={navigation} theme={useNavigationTheme()} onReady={() => setIsReady(true)}>
      <Stack.Navigator initialRouteName={isInside ? 'Room' : 'Home'} screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name='Home' component={HomePage} options={{ animationTypeForReplace: 'pop' }} />
        <Stack.Screen name='Join' component={JoinPage} />
        <Stack.Screen name='Room' component={RoomPage} />
        <Stack.Screen name='Takes' component={TakesPage} />
        <Stack.Screen name='Mixer' component={MixerPage} />
        <Stack.Screen name='Export' component={ExportPage} />
        <Stack.Screen name='Settings' component={SettingsPage} />
        <Stack.Screen name='Licences' component={LicencesPage} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
