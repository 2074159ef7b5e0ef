import { isUsableAddress } from './network.js'

const SERVICE = ['syncedband', 'tcp', 'local.']

// A scan can fail without a word, so it is started afresh while anyone looks: ever less often, since each start
// makes an older Android resolve every service again, one at a time.
const FIRST_RESCAN_MS = 1500
const LONGEST_RESCAN_MS = 30000
const RESCAN_AFTER_FAILURE_MS = 200
const SCAN_AHEAD_MS = 15000
const SCAN_FAILED = /^(Starting service discovery failed|Exception During Scan)/
const DISCARD_PORT = 9

/** Bonjour, on react-native-zeroconf. A scan may report a service many times. */
export function createDiscovery (Zeroconf, { app, clock, network, os, random }) {
  const zeroconf = new Zeroconf()
  const scanners = new Set()
  const withdrawn = new Set()
  const foundAhead = new Map()
  let stopScanningAhead = () => {}
  let isAllowed = !network.needsAndroidPermission
  let stopRescanning = () => {}
  let nextRescanMs = FIRST_RESCAN_MS

  // Android can unpublish only a service that it has confirmed. Names are random, so no system renames one.
  const confirmed = new Set()
  zeroconf.on('published', ({ name }) => {
    if (withdrawn.delete(name)) zeroconf.unpublishService(name)
    else confirmed.add(name)
  })

  function announce (port, txt) {
    const name = random.uuid()
    zeroconf.publishService(...SERVICE, name, port, txt)
    return {
      name,
      withdraw () {
        if (confirmed.delete(name)) zeroconf.unpublishService(name)
        else withdrawn.add(name)
      }
    }
  }

  function restartScan (againAfterMs) {
    nextRescanMs = Math.min(LONGEST_RESCAN_MS, 2 * againAfterMs)
    rescanAfter(againAfterMs)
    if (isAllowed) zeroconf.scan(...SERVICE)
    else network.hasAndroidPermission().then(isGranted => isGranted && allow())
  }

  function rescanAfter (ms) {
    stopRescanning()
    stopRescanning = clock.after(ms, () => restartScan(nextRescanMs))
  }

  /** On Android 17 a scan fails until the user has allowed the local network, so it waits for that. */
  function allow () {
    if (isAllowed) return
    isAllowed = true
    if (scanners.size > 0) restartScan(FIRST_RESCAN_MS)
  }

  // The first scan that fails to start is tried again at once. Later ones keep the usual pace.
  zeroconf.on('error', ({ message }) => {
    const isFirstScan = nextRescanMs === 2 * FIRST_RESCAN_MS
    if (scanners.size > 0 && isFirstScan && SCAN_FAILED.test(message)) rescanAfter(RESCAN_AFTER_FAILURE_MS)
  })

  /** The library has one scan, which every caller shares. Starting it again reports everything anew. */
  function listen (event, listener) {
    scanners.add(listener)
    zeroconf.on(event, listener)
    restartScan(FIRST_RESCAN_MS)
    return () => {
      if (!scanners.delete(listener)) return
      zeroconf.removeListener(event, listener)
      if (scanners.size > 0) return
      stopRescanning()
      zeroconf.stop()
    }
  }

  function publish ({ id, port }) {
    let service
    let isWanted = true

    async function renew () {
      // Android resolves a single address, often an IPv6 one, so the record carries the IPv4 address too.
      const { address } = await network.read()
      if (!isWanted) return
      service?.withdraw()
      service = announce(port, address ? { id, address } : { id })
    }

    const stops = [network.onChange(renew), app.onForeground(renew)]
    // Android may filter out the others' queries unless the multicast lock is held, which only a scan does.
    if (os === 'android') stops.push(listen('found', () => {}))
    renew()
    return () => {
      if (!isWanted) return
      isWanted = false
      for (const stop of stops) stop()
      service?.withdraw()
    }
  }

  /** Calls back with `{ id, address, port }` for each room. Returns the function that stops. */
  function scan (onFound) {
    foundAhead.forEach(service => onFound(service))
    return listen('resolved', ({ addresses = [], port, txt }) => {
      const address = [...addresses, txt?.address].find(isUsableAddress)
      if (address && txt?.id) onFound({ id: txt.id, address, port })
    })
  }

  /** Scans for a short while, as the user types a code, so that a `scan` in that time knows the rooms at once. */
  function scanAhead () {
    stopScanningAhead()
    const stops = [
      scan(service => foundAhead.set(service.id, service)),
      clock.after(SCAN_AHEAD_MS, () => stopScanningAhead())
    ]
    stopScanningAhead = () => {
      for (const stop of stops) stop()
      foundAhead.clear()
    }
  }

  /** Publishes a service with no id, and calls back if this phone can see it. Returns the function that stops. */
  function lookForSelf (onSeen) {
    const service = announce(DISCARD_PORT, {})
    const stopScan = listen('found', name => { if (name === service.name) onSeen() })
    return () => {
      stopScan()
      service.withdraw()
    }
  }

  return { publish, scan, scanAhead, lookForSelf, allow }
}
