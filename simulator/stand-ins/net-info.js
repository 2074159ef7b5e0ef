const NOTICE_MS = 50

/** netinfo and network-info. */
export function createNetInfoStandIns ({ process, radio, os }) {
  /** The default route. Android keeps mobile data for it while the Wi-Fi has no internet. */
  function defaultType () {
    if (!radio.isUp()) return 'none'
    return radio.ownsHotspot() || (os === 'android' && !radio.network().internet) ? 'cellular' : 'wifi'
  }

  const isClient = () => radio.isUp() && !radio.ownsHotspot()

  function stateOf (type = defaultType()) {
    const noWifi = os === 'ios' ? { ipAddress: '0.0.0.0', subnet: '0.0.0.0' } : {}
    const wifi = isClient() ? { ipAddress: radio.address(), subnet: '255.255.255.0' } : noWifi
    return { type, isConnected: defaultType() !== 'none', details: type === 'wifi' ? wifi : {} }
  }

  function addEventListener (listener) {
    let told
    function tell () {
      const state = stateOf()
      if (JSON.stringify(state) === told) return
      told = JSON.stringify(state)
      process.answer(state, NOTICE_MS).then(listener)
    }
    process.onExit(radio.onChange(tell))
    tell()
  }

  const noGateway = os === 'ios' ? null : '0.0.0.0'

  return {
    NetInfo: { configure () {}, addEventListener, fetch: type => process.answer(stateOf(type), 1) },
    NetworkInfo: { getGatewayIPAddress: () => process.answer(isClient() ? radio.network().gateway : noGateway, 1) }
  }
}
