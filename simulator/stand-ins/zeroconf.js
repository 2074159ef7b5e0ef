import { Events } from './events.js'

// Bonjour probes three times, 250 ms apart, before it claims a name.
const PUBLISH_MS = 800
const ANSWER_MS = [20, 120]
const SILENT_SCAN_RATE = 0.03
const ANDROID_IPV6_RATE = 0.3

/** react-native-zeroconf: one scan at a time, which now and then finds nothing and says nothing. */
export function createZeroconfStandIn ({ scheduler, process, radio, air, random, os, isGranted }) {
  const published = new Map()
  const publishing = new Map()
  let stopScan = null

  // Android hears the others' queries only while a scan holds the multicast lock.
  const hearsQueries = () => os === 'ios' || stopScan !== null

  process.onExit(() => {
    stopScan?.()
    for (const service of published.values()) air.services.withdraw(service)
  })

  function addressesOf (service) {
    const ipv6 = `fe80::${service.radio.index + 1}`
    if (os === 'ios') return [ipv6, service.radio.address()]
    return [random.next() < ANDROID_IPV6_RATE ? ipv6 : service.radio.address()]
  }

  return class Zeroconf extends Events {
    scan (type) {
      this.stop()
      if (!process.isAlive() || !isGranted('localNetwork')) return
      const isDeaf = random.next() < SILENT_SCAN_RATE
      let isScanning = true
      const stopWatching = air.services.watch(radio, service => {
        if (service.type !== type || (service.radio !== radio && (isDeaf || !service.hearsQueries()))) return
        const { name, port, txt } = service
        const resolved = { name, port, txt, addresses: addressesOf(service) }
        scheduler.after(random.between(...ANSWER_MS), () => process.deliver(() => {
          if (isScanning) this.emit('found', name)
          if (isScanning) this.emit('resolved', resolved)
        }))
      })
      stopScan = () => {
        isScanning = false
        stopScan = null
        stopWatching()
      }
    }

    stop () {
      stopScan?.()
    }

    publishService (type, protocol, domain, name, port, txt = {}) {
      publishing.set(name, scheduler.after(PUBLISH_MS, () => {
        publishing.delete(name)
        if (!process.isAlive() || !isGranted('localNetwork')) return
        published.set(name, { radio, hearsQueries, type, name, port, txt })
        air.services.announce(published.get(name))
        process.deliver(() => this.emit('published', { name, port, txt }))
      }))
    }

    unpublishService (name) {
      // Android knows a service only once it is confirmed, and so goes on to publish it.
      if (os === 'ios') publishing.get(name)?.()
      air.services.withdraw(published.get(name))
      published.delete(name)
    }
  }
}
