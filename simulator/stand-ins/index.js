import { createAsyncStorageStandIn } from './async-storage.js'
import { createCryptoStandIn } from './crypto.js'
import { createFsStandIn } from './fs.js'
import { createNetInfoStandIns } from './net-info.js'
import { createSystemStandIns } from './system.js'
import { createTcpSocketStandIn } from './tcp-socket.js'
import { createTimerStandIns } from './timers.js'
import { createWebSocketStandIn } from './web-socket.js'
import { createZeroconfStandIn } from './zeroconf.js'

/** What src/device/native.js gives on a phone, for one launch of one virtual phone. */
export function createLibraries (launch) {
  const { config, container, disk, process, random, sound, systemClock, os, isGranted } = launch
  const part = label => ({ ...launch, random: random.fork(label) })

  return {
    config,
    ...createTimerStandIns(part('timers')),
    ...createSystemStandIns(launch),
    crypto: createCryptoStandIn(random.fork('crypto')),
    ...createNetInfoStandIns(launch),
    fs: createFsStandIn(part('fs')),
    createAsyncStorage: createAsyncStorageStandIn(part('storage')),
    TcpSocket: createTcpSocketStandIn(launch),
    WebSocket: createWebSocketStandIn(launch),
    Zeroconf: createZeroconfStandIn(part('zeroconf')),
    ...sound.createLibraries({
      ...process,
      os,
      uptimeMs: systemClock.uptimeMs,
      hasMicrophonePermission: () => isGranted('microphone'),
      writeFile: (path, bytes) => disk.replace(path.slice(container.length), bytes)
    })
  }
}
