import { createDialler, toEndpoint } from '#core/link'
import { createJoinQueue } from './join-queue.js'

// Bounds what other phones can make this one dial.
const MAX_LEADS = 16

/**
 * Looks for a host by every way at once: addresses from the relay, zeroconf and other members, this phone's
 * gateway, and calls from the host itself. Each wanted host goes to the join queue.
 *
 * @param {object} request what the join queue takes, and:
 * @param {(meeting: object) => void} [request.onOther] a phone that hosts no wanted room
 */
export function searchForHost (phone, request) {
  const { device, station } = phone
  const { wants, onOther } = request
  const queue = createJoinQueue(phone, request)
  const sessionAt = new Map()

  const mayHost = endpoint => !sessionAt.get(endpoint) || wants(sessionAt.get(endpoint))
  const dialler = createDialler(station, device.clock, () => [...sessionAt.keys(), station.gatewayEndpoint()].filter(mayHost))
  const stopScan = device.discovery.scan(({ id, address, port }) => { if (wants(id)) follow(toEndpoint(address, port), id) })
  const stopWatching = station.onMove(dialler.hurry)

  function follow (endpoint, sessionId = null) {
    if (!endpoint) return
    sessionAt.set(endpoint, sessionId)
    if (sessionAt.size > MAX_LEADS) sessionAt.delete(sessionAt.keys().next().value)
    dialler.update()
  }

  function meet (meeting) {
    const { channel, endpoint, hosting, hostAddress } = meeting
    if (endpoint && hosting) sessionAt.set(endpoint, hosting)
    if (hosting && wants(hosting)) return queue.add(meeting)
    channel.close()
    // On a member's hotspot, where zeroconf fails, that member is everyone's gateway and can point the way.
    if (!sessionAt.has(hostAddress)) follow(hostAddress)
    onOther?.(meeting)
  }

  function stop () {
    dialler.stop()
    stopScan()
    stopWatching()
    queue.stop()
  }

  follow(station.callingHost())
  dialler.update()
  return { meet, follow, stop, hurry: dialler.hurry, tell: queue.tell }
}
