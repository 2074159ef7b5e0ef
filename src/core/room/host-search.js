import { createDialler, toEndpoint } from '#core/link'
import { linkSchemas, read } from './messages.js'

// Bounds what other phones can make this one dial.
const MAX_LEADS = 16

/**
 * Looks for a host by every way at once: addresses from the relay, zeroconf and other members, this phone's
 * gateway, and calls from the host itself. It asks one host at a time, so a phone is never seated twice.
 *
 * @param {object} errand
 * @param {(sessionId: string) => boolean} errand.wants
 * @param {(meeting: object) => [type: string, body: object]} errand.ask
 * @param {(meeting: object, joined: object) => void} errand.onJoined takes the channel, or closes it
 * @param {(meeting: object, error: object) => void} errand.onRefused
 * @param {(meeting: object) => void} [errand.onOther] a phone that hosts no wanted room
 */
export function searchForHost ({ device, station }, { wants, ask, onJoined, onRefused, onOther }) {
  const sessionAt = new Map()
  const waiting = []
  let asked = null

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

  function askNext () {
    asked = waiting.shift() ?? null
    if (!asked) return
    const meeting = asked
    const { channel } = meeting
    if (!channel.isOpen() || !wants(meeting.hosting)) {
      channel.close()
      return askNext()
    }
    channel.handle({
      onClose: askNext,
      onMessage (type, body) {
        const answer = ['joined', 'error'].includes(type) && read(linkSchemas[type], body)
        if (answer && type === 'joined') {
          asked = null
          return onJoined(meeting, answer)
        }
        if (answer) onRefused(meeting, answer)
        channel.close()
      }
    })
    channel.send(...ask(meeting))
  }

  function meet (meeting) {
    const { channel, endpoint, hosting, hostAddress } = meeting
    if (endpoint && hosting) sessionAt.set(endpoint, hosting)
    if (hosting && wants(hosting)) {
      waiting.push(meeting)
      if (!asked) askNext()
      return
    }
    channel.close()
    // On a member's hotspot, where zeroconf fails, that member is everyone's gateway and can point the way.
    if (!sessionAt.has(hostAddress)) follow(hostAddress)
    onOther?.(meeting)
  }

  function stop () {
    dialler.stop()
    stopScan()
    stopWatching()
    for (const { channel } of [...waiting.splice(0), asked].filter(Boolean)) channel.close()
  }

  follow(station.callingHost())
  dialler.update()
  return {
    meet,
    follow,
    stop,
    hurry: dialler.hurry,
    /** Reaches the host that is being asked just now, which may have seated this phone already. */
    tell: command => asked?.channel.send('command', command)
  }
}
