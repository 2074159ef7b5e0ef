import { Events } from './events.js'

// Bonjour probes three times, 250 ms apart, before it claims a name.
const PUBLISH_MS = 800
const ANSWER_MS = [20, 120]
const SILENT_SCAN_RATE = 0.03
const ANDROID_IPV6_RATE = 0.3

/**
 * react-native-zeroconf: one scan at a time, which now and then finds nothing and says nothing.
 * On Android, a scan fails unless the local network has been asked for and allowed, and a test may set `faults`:
 *
 * - `failingScans`: this many scans fail to start.
 * - `deadService`: a service that never resolves holds up every other, as before Android 14.
 * - `reverseLookupMs`, `failureSticks`: the library without this project's patch, which looks up each host's name
 *   before it reports it, and cannot scan again after one failure.
 */
export function createZeroconfStandIn ({ scheduler, process, radio, air, random, signs, os, isGranted }) {
  const faults = { failingScans: 0, deadService: false, reverseLookupMs: 0, failureSticks: false }
  const published = new Map()
  const publishing = new Map()
  let stopScan = null
  let hasFailed = false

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

  function failsOnAndroid () {
    const isAllowed = isGranted('localNetwork') && signs.answered.includes('localNetwork')
    hasFailed = !isAllowed || (hasFailed && faults.failureSticks) || faults.failingScans-- > 0
    return hasFailed
  }

  return class Zeroconf extends Events {
    static faults = faults

    scan (type) {
      this.stop()
      if (!process.isAlive()) return
      if (os === 'android' && failsOnAndroid()) {
        return process.deliver(() => this.emit('error', new Error('Starting service discovery failed with code: 0')))
      }
      if (!isGranted('localNetwork')) return
      const isDeaf = random.next() < SILENT_SCAN_RATE
      let isScanning = true
      const tell = (event, value, afterMs) => scheduler.after(afterMs, () => process.deliver(() => {
        if (isScanning) this.emit(event, value)
      }))
      const stopWatching = air.services.watch(radio, service => {
        if (service.type !== type || (service.radio !== radio && (isDeaf || !service.hearsQueries()))) return
        const { name, port, txt } = service
        const resolved = { name, port, txt, addresses: addressesOf(service) }
        const answerMs = random.between(...ANSWER_MS)
        tell('found', name, answerMs)
        if (!faults.deadService) tell('resolved', resolved, answerMs + faults.reverseLookupMs)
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
