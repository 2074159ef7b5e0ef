import 'react-native-get-random-values'
import { AppRegistry } from 'react-native'
import { createApp } from '#core/app.js'
import { createDevice } from '#device/index.js'
import { nativeLibraries } from '#device/native.js'
import { App } from '#views/app'
import { name } from './app.json'

// Made once, outside React: Android may rebuild the screen while a take is running.
const app = createApp(createDevice(nativeLibraries))

AppRegistry.registerComponent(name, () => () => <App app={app} />)
