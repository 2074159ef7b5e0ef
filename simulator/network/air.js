import { createEmitter } from '#core/utils'
import { createAccessPoint } from './access-point.js'
import { createDelays, createLane } from './delays.js'
import { createRadio } from './radio.js'
import { createEnds } from './tcp.js'

const ROUTER = { index: -1 }
const SYN_RETRY_MS = 1000

const reaches = (a, b) => a.isUp() && b.isUp() && a.network() === b.network() && (a === b || !a.network().isolated)

/** Whether none of these phones has left its network since this call. */
function sinceNow (...radios) {
  const eraOfAll = () => radios.reduce((sum, radio) => sum + radio.era(), 0)
  const era = eraOfAll()
  return () => eraOfAll() === era
}

/** Bonjour. A phone sees its own services wherever it is, and others' only on a network that passes multicast. */
function createServices () {
  const services = new Set()
  const announced = createEmitter()
  return {
    announce (service) {
      services.add(service)
      announced.emit(service)
    },
    withdraw: service => services.delete(service),
    watch (radio, onService) {
      function offer (service) {
        const isHeard = reaches(radio, service.radio) && radio.network().passesMulticast
        if (isHeard || service.radio === radio) onService(service)
      }
      services.forEach(offer)
      return announced.on(offer)
    }
  }
}

/** Every network of a scenario, and the phones on them. */
export function createAir ({ scheduler, scenario, random }) {
  const networks = new Map()
  const links = new Map()

  function networkNamed (name) {
    if (!networks.has(name)) {
      const number = networks.size + 1
      const owner = scenario.phones.find(phone => phone.hotspot && phone.network === name)
      const prefix = owner ? { ios: '172.20.10', android: '192.168.43' }[owner.os] : `192.168.${number}`
      const described = scenario.networks.find(network => network.name === name)
      networks.set(name, createAccessPoint(scheduler, number, { prefix, ...described, isHotspot: Boolean(owner) }))
    }
    return networks.get(name)
  }

  const radios = scenario.phones.map((phone, index) => createRadio(index, networkNamed(phone.network), phone.hotspot))

  /** The delays from `a` to `b` and back. "Up" is towards the lower index, so from a member to the host. */
  function delaysBetween (a, b) {
    const key = `${Math.min(a.index, b.index)}:${Math.max(a.index, b.index)}`
    if (!links.has(key)) links.set(key, createDelays(scenario.wifi, random.fork(key)))
    const [up, down] = links.get(key)
    return a.index > b.index ? [up, down] : [down, up]
  }

  function lanesBetween (a, b, isAlive, extraMs = 0) {
    return delaysBetween(a, b).map(nextMs => createLane(scheduler, () => nextMs() + extraMs, isAlive))
  }

  /** Calls back with the dialler's end, or with null when refused, or never. Returns the function that gives up. */
  function dial (from, address, port, onAnswer) {
    const isStillHere = sinceNow(from)
    const network = from.network()
    let isWanted = true

    function connect (to) {
      const lanes = lanesBetween(from, to, sinceNow(from, to))
      const [there, back] = lanes
      const [near, far] = createEnds({ scheduler, network, lanes, addresses: [from.address(), address] })
      there(() => {
        const accept = to.acceptorOn(port)
        back(() => isWanted ? onAnswer(accept ? near : null) : accept && near.reset())
        accept?.(far)
      })
    }

    function sendSyn () {
      if (!isWanted || !isStillHere()) return
      const to = radios.find(radio => radio.address() === address && reaches(from, radio))
      if (to) return connect(to)
      if (address !== network.gateway) return scheduler.after(SYN_RETRY_MS, sendSyn)
      const [there, back] = lanesBetween(from, ROUTER, isStillHere)
      there(() => back(() => isWanted && onAnswer(null)))
    }

    sendSyn()
    return () => { isWanted = false }
  }

  return {
    radios,
    dial,
    networkNamed,
    services: createServices(),
    pathToInternet: (radio, oneWayMs) => lanesBetween(radio, ROUTER, sinceNow(radio), oneWayMs)
  }
}
