import { createAppState } from './app-state.js'
import { createAudioDevice } from './audio/index.js'
import { createClock } from './clock.js'
import { createCrashReports } from './crash-reports.js'
import { createDiscovery } from './discovery.js'
import { createFiles } from './files.js'
import { createHaptics } from './haptics.js'
import { createNetwork } from './network.js'
import { createPermissions } from './permissions.js'
import { createRandomSource } from './random.js'
import { createScreen } from './screen.js'
import { createShare } from './share.js'
import { createSockets } from './sockets.js'
import { createStorage } from './storage.js'
import { createWebSocket } from './web-socket.js'

/** Everything that the core may ask of a phone. `libraries` is native.js on a phone, and stand-ins in the simulator. */
export function createDevice (libraries) {
  const { relayUrl, sentryDsn, version } = libraries.config
  const crashReports = createCrashReports(libraries.Sentry, sentryDsn, version)
  const os = libraries.Platform.OS
  const clock = createClock(libraries)
  const random = createRandomSource(libraries.crypto)
  const app = createAppState(libraries)
  // The date may have been set back in Settings, which holds up iOS's timers.
  app.onForeground(clock.wake)
  const files = createFiles(libraries.fs)
  const network = createNetwork(libraries, { app, clock })
  const discovery = createDiscovery(libraries.Zeroconf, { app, clock, network, os, random })

  return {
    os,
    config: { relayUrl, version },
    crashReports,
    clock,
    random,
    app,
    files,
    network,
    discovery,
    storage: createStorage(libraries.createAsyncStorage),
    sockets: createSockets(libraries.TcpSocket, { app, clock, crashReports, network, os }),
    webSocket: createWebSocket(libraries.WebSocket, { clock }),
    permissions: createPermissions(libraries, { app, clock, discovery, network }),
    clipboard: { read: () => libraries.Clipboard.getString() },
    screen: createScreen(libraries.keepAwake, { app }),
    haptics: createHaptics(libraries.HapticFeedback),
    share: createShare(libraries.Share, { files }),
    ...createAudioDevice(libraries, { app, clock, crashReports, files, os })
  }
}
