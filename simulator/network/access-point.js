import { createEmitter } from '#core/utils'

const BYTES_PER_MS = 5000
const FIRST_LEASE = 20
const LEASES = 230

/** One Wi-Fi network: a /24 under `prefix`, whose phones share 5 MB/s. `number` ends its public address. */
export function createAccessPoint (scheduler, number, settings) {
  const { prefix, isolated = false, internet = true, multicast = true, isHotspot } = settings
  const powerChanged = createEmitter()
  let isPowered = true
  let leases = 0
  let airFreeAtMs = 0

  function setPowered (wanted) {
    if (isPowered === wanted) return
    isPowered = wanted
    powerChanged.emit()
  }

  /** Waits for the air and holds it for these bytes. Returns the room time at which they have left. */
  function takeAirTime (byteCount) {
    airFreeAtMs = Math.max(airFreeAtMs, scheduler.nowMs()) + byteCount / BYTES_PER_MS
    return airFreeAtMs
  }

  return {
    isolated,
    internet,
    passesMulticast: multicast && !isHotspot,
    setPowered,
    takeAirTime,
    gateway: `${prefix}.1`,
    publicAddress: `203.0.113.${number}`,
    lease: () => `${prefix}.${FIRST_LEASE + leases++ % LEASES}`,
    isPowered: () => isPowered,
    onPowerChange: powerChanged.on
  }
}
