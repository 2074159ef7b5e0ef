import { createDialler, toEndpoint } from '#core/link'
import { createJoinQueue } from './join-queue.js'
import { searchSubnet } from './subnet-search.js'

// Bounds what other phones can make this one dial.
const MAX_ENDPOINTS = 16

// The subnet is searched when the other ways have been silent this long. A likely address earns them more time.
const SILENCE_MS = 350
const SILENCE_WITH_ADDRESS_MS = 2500

/**
 * Looks for a host by every way at once: addresses from the relay, zeroconf and other members, this phone's
 * gateway, and dials from the host itself. When those are silent it searches the subnet. Each wanted host goes to
 * the join queue.
 *
 * @param {object} request what the join queue takes
 */
export function searchForHost (phone, request) {
  const { device, lan } = phone
  const { clock } = device
  const { wants } = request
  const queue = createJoinQueue(phone, request)
  // The session that each endpoint is known to host, or null while that is unknown.
  const sessionAt = new Map()
  const startedAtMs = clock.nowMs()
  let answeredAtMs = startedAtMs
  let lastAsked = null
  let hasMetHost = false

  const mayHost = endpoint => !sessionAt.get(endpoint) || wants(sessionAt.get(endpoint))
  const endpoints = () => [...sessionAt.keys(), lan.gatewayEndpoint()].filter(mayHost)
  const dialler = createDialler(lan, clock, endpoints)
  const stopScan = device.discovery.scan(({ id, address, port }) => follow(toEndpoint(address, port), id))
  const stopWatching = device.network.onChange(dialler.hurry)
  const stopSubnetSearch = searchSubnet(device, { isNeeded: isSilent, onListener: lan.dial })

  function isSilent () {
    const hasAddress = (lastAsked && wants(lastAsked)) || [...sessionAt.keys()].some(mayHost)
    return hasAddress
      ? clock.nowMs() - answeredAtMs >= SILENCE_WITH_ADDRESS_MS
      : clock.nowMs() - startedAtMs >= SILENCE_MS
  }

  function follow (endpoint, sessionId = null) {
    if (!endpoint || (sessionId && !wants(sessionId))) return
    if (!sessionAt.has(endpoint) && sessionAt.size >= MAX_ENDPOINTS) return
    sessionAt.set(endpoint, sessionId)
    dialler.update()
  }

  function meet (meeting) {
    const { channel, endpoint, hosting, hostAddress } = meeting
    if (hosting) hasMetHost = true
    if (endpoint && hosting) sessionAt.set(endpoint, hosting)
    if (hosting && wants(hosting)) {
      answeredAtMs = clock.nowMs()
      lastAsked = hosting
      return queue.add(meeting)
    }
    channel.close()
    // On a member's hotspot, where zeroconf fails, that member is everyone's gateway and can point the way.
    if (!sessionAt.has(hostAddress)) follow(hostAddress)
  }

  function stop () {
    dialler.stop()
    stopScan()
    stopWatching()
    stopSubnetSearch()
    queue.stop()
  }

  follow(lan.lastHostToDial())
  dialler.update()
  return {
    meet,
    follow,
    stop,
    hurry: dialler.hurry,
    tell: queue.tell,
    /** Whether any host has said hello, wanted or not. */
    hasMetHost: () => hasMetHost
  }
}
