import { addressOf, createDialler, looksLikeHotspot } from '#core/link'
import { MAX_SEATS, seatsOf } from './rules.js'

// The member dials first. The host's dial is for when that cannot work.
const HEAD_START_MS = 500
const KNOCK_LIFE_MS = 3000
const MAX_KNOCKS = 2 * MAX_SEATS

// Dials that are unlikely to be answered slow down: to a member that has long been gone, and, once the band has had
// time to join, to a gateway that looks like a router.
const JOINING_TIME_MS = 2 * 60 * 1000
const SLOW_REDIAL_MS = 30_000

/**
 * How a host makes itself found: it advertises an opaque id, and dials phones that knocked at the relay, members
 * out of reach, and its own gateway, which may be a member's hotspot.
 */
export function createAdvertiser ({ device: { clock, discovery }, links, lan }, getRoom) {
  const knockedAtMs = new Map()
  let eagerUntilMs = clock.nowMs() + JOINING_TIME_MS
  let unpublish = null

  const missingSeats = () => seatsOf(getRoom()).filter(seat => !seat.reachable)

  function endpoints () {
    const hasWaited = endpoint => clock.nowMs() - knockedAtMs.get(endpoint) >= HEAD_START_MS
    const knockers = [...knockedAtMs.keys()].filter(hasWaited)
    const unlinked = [...knockers, lan.gatewayEndpoint()].filter(endpoint => !links.hasLivePeerAt(addressOf(endpoint)))
    return [...missingSeats().map(seat => seat.lanAddress), ...unlinked]
  }

  function isUnlikely (endpoint) {
    if (clock.nowMs() < eagerUntilMs || knockedAtMs.has(endpoint)) return false
    if (endpoint === lan.gatewayEndpoint()) return !looksLikeHotspot(addressOf(endpoint))
    return missingSeats().some(seat => seat.lanAddress === endpoint && seat.status === 'failed')
  }

  const dialler = createDialler(lan, clock, endpoints, endpoint => isUnlikely(endpoint) ? SLOW_REDIAL_MS : undefined)

  const stopTicking = clock.every(HEAD_START_MS, () => {
    for (const [endpoint, atMs] of knockedAtMs) if (clock.nowMs() - atMs > KNOCK_LIFE_MS) knockedAtMs.delete(endpoint)
    advertise()
    dialler.update()
  })

  function advertise () {
    if (lan.port()) unpublish ??= discovery.publish({ id: getRoom().sessionId, port: lan.port() })
    else lan.open()
  }

  function hurry () {
    eagerUntilMs = clock.nowMs() + JOINING_TIME_MS
    dialler.hurry()
  }

  advertise()

  return {
    /** @param {string | null} endpoint null from a hotspot's owner, which does not know its address */
    onKnock (endpoint) {
      if (!endpoint) return dialler.hurry()
      if (knockedAtMs.size < MAX_KNOCKS && !knockedAtMs.has(endpoint)) knockedAtMs.set(endpoint, clock.nowMs())
    },
    hurry,
    stop () {
      stopTicking()
      dialler.stop()
      unpublish?.()
    }
  }
}
