import { addressOf, createDialler } from '#core/link'
import { MAX_SEATS, seatsOf } from './rules.js'

// The member dials first. The host's call is for when that cannot work.
const HEAD_START_MS = 500
const KNOCK_LIFE_MS = 3000
const MAX_KNOCKS = 2 * MAX_SEATS

/**
 * How a host makes itself found: it advertises an opaque id, and dials phones that knocked at the relay, members
 * out of reach, and its own gateway, which may be a member's hotspot.
 */
export function createCalls ({ device: { clock, discovery }, links, station }, getRoom) {
  const knockedAtMs = new Map()
  let unpublish = null

  function endpoints () {
    const knockers = [...knockedAtMs].filter(([, atMs]) => clock.nowMs() - atMs >= HEAD_START_MS).map(([endpoint]) => endpoint)
    const missing = seatsOf(getRoom()).filter(seat => !seat.reachable).map(seat => seat.lanAddress)
    return [...missing, ...[...knockers, station.gatewayEndpoint()].filter(endpoint => !links.hasLivePeerAt(addressOf(endpoint)))]
  }

  const dialler = createDialler(station, clock, endpoints)

  const stopTicking = clock.every(HEAD_START_MS, () => {
    for (const [endpoint, atMs] of knockedAtMs) if (clock.nowMs() - atMs > KNOCK_LIFE_MS) knockedAtMs.delete(endpoint)
    advertise()
    dialler.update()
  })

  function advertise () {
    if (station.port()) unpublish ??= discovery.publish({ id: getRoom().sessionId, port: station.port() })
    else station.open()
  }

  advertise()

  return {
    onKnock (endpoint) {
      if (endpoint && knockedAtMs.size < MAX_KNOCKS && !knockedAtMs.has(endpoint)) knockedAtMs.set(endpoint, clock.nowMs())
    },
    hurry: dialler.hurry,
    stop () {
      stopTicking()
      dialler.stop()
      unpublish?.()
    }
  }
}
