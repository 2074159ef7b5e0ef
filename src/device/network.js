import { createEmitter } from '#core/utils'

// netinfo reports only the default route, so joining a Wi-Fi with no internet may bring no event.
const POLL_MS = 5000

/** Both libraries give 0.0.0.0 for "none", and a phone gives itself 169.254.x.x while it has no lease. */
export const isUsableAddress = text => /^\d+(\.\d+){3}$/.test(text ?? '') && !/^(0|169\.254)\./.test(text)

const orNull = text => isUsableAddress(text) ? text : null

/** The Wi-Fi that this phone has joined, on netinfo and network-info. A hotspot's owner reads as cellular. */
export function createNetwork ({ NetInfo, NetworkInfo }, { app, clock }) {
  const changed = createEmitter()
  let lastSeen

  NetInfo.configure({ reachabilityShouldRun: () => false })

  async function read () {
    const { details } = await NetInfo.fetch('wifi')
    if (isUsableAddress(details?.ipAddress)) {
      const gateway = await NetworkInfo.getGatewayIPAddress()
      return { kind: 'wifi', address: details.ipAddress, mask: orNull(details.subnet), gateway: orNull(gateway) }
    }
    const { type } = await NetInfo.fetch()
    return { kind: type === 'cellular' ? 'cellular' : 'none', address: null, mask: null, gateway: null }
  }

  async function lookForChange () {
    const network = await read()
    const seen = JSON.stringify(network)
    if (seen === lastSeen) return
    lastSeen = seen
    changed.emit(network)
  }

  NetInfo.addEventListener(lookForChange)
  app.onForeground(lookForChange)
  clock.every(POLL_MS, lookForChange)

  return { read, onChange: changed.on }
}
