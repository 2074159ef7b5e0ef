import { createEmitter } from '#core/utils'

const FIRST_FREE_PORT = 49152

/** One phone's place on a network, and its open ports. `era()` rises whenever its connections die. */
export function createRadio (index, firstNetwork, ownsHotspot) {
  const changed = createEmitter()
  const reclaimed = createEmitter()
  const ports = new Map()
  const hotspot = ownsHotspot ? firstNetwork : null
  let nextPort = FIRST_FREE_PORT
  let network, address, stopFollowing
  let isOn = true
  let era = 0

  function cut () {
    era++
    changed.emit()
  }

  function join (next) {
    stopFollowing?.()
    network = next
    address = network === hotspot ? network.gateway : network.lease()
    stopFollowing = network.onPowerChange(cut)
    hotspot?.setPowered(isOn && network === hotspot)
    cut()
  }

  function setOn (wanted) {
    if (isOn === wanted) return
    isOn = wanted
    hotspot?.setPowered(isOn && network === hotspot)
    cut()
  }

  function listen (wantedPort, accept) {
    const port = wantedPort || nextPort++
    if (ports.has(port)) return null
    ports.set(port, accept)
    return { port, close () { if (ports.get(port) === accept) ports.delete(port) } }
  }

  join(firstNetwork)

  return {
    index,
    join,
    setOn,
    listen,
    acceptorOn: port => ports.get(port),
    era: () => era,
    network: () => network,
    address: () => address,
    isUp: () => isOn && network.isPowered(),
    ownsHotspot: () => network === hotspot,
    onChange: changed.on,
    reclaimSockets: reclaimed.emit,
    onSocketsReclaimed: reclaimed.on
  }
}
