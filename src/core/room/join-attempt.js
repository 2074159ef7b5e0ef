import { searchForHost } from './host-search.js'
import { isProblem } from './problems.js'

const SEARCH_MS = 6000
// The relay's "no" is not final, since a room made without it may have this code.
// But that is rare, so it gets less time.
const SEARCH_AFTER_REFUSAL_MS = 3000
const ASK_AGAIN_MS = 2000
// Each handshake lets a false host test one guess at the code, so an attempt tries only this many.
const MAX_WRONG_HOSTS = 12

/**
 * From a code to a seat. The relay only gives directions; the host's answer on the local link decides.
 * Ends in `onSeated({ room, key, meeting })` or `onFailed(kind)`. `onHeld` tells of a recording that it is waiting out.
 * Returns the function that gives up.
 */
export function attemptJoin (phone, relay, code, { onSeated, onHeld, onFailed }) {
  const { device: { clock }, lan, self } = phone
  const otherRooms = new Set()
  let wrongHosts = 0
  let relayVerdict = null
  let localVerdict = null
  let stopDeadline = () => {}
  let stopAsking = () => {}

  const askRelay = () => relay.enter('join_room', { code, ...self.introduce() })

  function likeliestProblem () {
    if (localVerdict) return localVerdict
    if (relayVerdict && relayVerdict !== 'not_found') return relayVerdict
    return search.hasMetHost() ? 'not_found' : 'no_host'
  }

  function allow (ms) {
    stopDeadline()
    stopDeadline = clock.after(ms, () => fail(likeliestProblem()))
  }

  function hold () {
    relayVerdict = null
    allow(SEARCH_MS)
    onHeld('recording_in_progress')
  }

  function stop () {
    stopDeadline()
    stopAsking()
    search.tell({ type: 'leave' })
    search.stop()
    lan.setRole(null)
  }

  function fail (kind) {
    stop()
    onFailed(kind)
  }

  function onReply (reply) {
    if (reply.type !== 'joined' && reply.type !== 'error') return
    stopAsking()
    if (reply.type === 'joined' || reply.code === 'recording_in_progress') {
      stopAsking = clock.after(ASK_AGAIN_MS, askRelay)
    }
    if (reply.type === 'joined') {
      relayVerdict = reply.sameNetwork ? 'host_unreachable' : 'different_network'
      search.follow(reply.hostAddress)
    } else if (reply.code === 'recording_in_progress') {
      hold()
    } else if (isProblem(reply.code)) {
      if (relayVerdict !== reply.code) allow(SEARCH_AFTER_REFUSAL_MS)
      relayVerdict = reply.code
      if (relayVerdict === 'not_found') localVerdict = null
    }
  }

  /** A host that turns this phone away unheard may be another band's. The relay's "no such room" is then likelier. */
  function turnedAway (kind) {
    if (relayVerdict !== 'not_found') localVerdict = kind
  }

  const search = searchForHost(phone, {
    wants: sessionId => wrongHosts < MAX_WRONG_HOSTS && !otherRooms.has(sessionId),
    getSecret: () => ({ code }),
    ask: ({ hosting }) => ['join_room', { ...self.introduce(), token: self.tokenFor(hosting) }],
    onJoined (meeting, seat) {
      stop()
      onSeated({ ...seat, meeting })
    },
    onRefused (meeting, kind) {
      if (kind === 'recording_in_progress') hold()
      else fail(isProblem(kind) ? kind : 'not_understood')
    },
    onUnproved ({ hosting }, reason) {
      otherRooms.add(hosting)
      if (reason === 'wrong_code') wrongHosts++
      if (reason === 'locked' || reason === 'rate_limited') turnedAway(reason)
    }
  })

  lan.setRole({
    onMeeting: search.meet,
    onOtherProtocol ({ isHost, isOlder }) {
      if (isHost) turnedAway(isOlder ? 'host_is_older' : 'host_is_newer')
    }
  })
  allow(SEARCH_MS)
  relay.follow({ onOpen: askRelay, onReply })
  return stop
}
