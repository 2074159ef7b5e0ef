import { createEmitter } from '#core/utils'

// netinfo reports only the default route, so joining a Wi-Fi with no internet may bring no event.
const POLL_MS = 5000
const FIRST_ANDROID_WITH_LOCAL_NETWORK = 37

/** Both libraries give 0.0.0.0 for "none", and a phone gives itself 169.254.x.x while it has no lease. */
export const isUsableAddress = text => /^\d+(\.\d+){3}$/.test(text ?? '') && !/^(0|169\.254)\./.test(text)

const NO_ADDRESS = { address: null, mask: null, gateway: null }

const orNull = text => isUsableAddress(text) ? text : null

/** The Wi-Fi that this phone has joined, on netinfo and network-info. A hotspot's owner reads as cellular. */
export function createNetwork ({ NetInfo, NetworkInfo, PermissionsAndroid, Platform }, { app, clock }) {
  const changed = createEmitter()
  let latest = { kind: 'none', ...NO_ADDRESS }
  let lastSeen

  NetInfo.configure({ reachabilityShouldRun: () => false })

  async function askSystem () {
    const { details } = await NetInfo.fetch('wifi')
    if (isUsableAddress(details?.ipAddress)) {
      // The gateway is only one of the ways to a host, so a failed lookup reads as a network that has none.
      const gateway = await NetworkInfo.getGatewayIPAddress().catch(() => null)
      return { kind: 'wifi', address: details.ipAddress, mask: orNull(details.subnet), gateway: orNull(gateway) }
    }
    const { type } = await NetInfo.fetch()
    return { kind: type === 'cellular' ? 'cellular' : 'none', ...NO_ADDRESS }
  }

  async function read () {
    latest = await askSystem()
    return latest
  }

  async function lookForChange () {
    const network = await read()
    const seen = JSON.stringify(network)
    if (seen === lastSeen) return
    lastSeen = seen
    changed.emit(network)
  }

  const needsAndroidPermission = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_WITH_LOCAL_NETWORK
  const hasAndroidPermission = () => PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK)

  NetInfo.addEventListener(lookForChange)
  app.onForeground(lookForChange)
  clock.every(POLL_MS, lookForChange)

  return {
    read,
    needsAndroidPermission,
    hasAndroidPermission,
    /** What was last read, which is at most a few seconds old. */
    latest: () => latest,
    onChange: changed.on
  }
}
