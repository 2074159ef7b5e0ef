import { isProofOf } from './handshake.js'
import { searchForHost } from './host-search.js'
import { isProblem } from './problems.js'

const SEARCH_MS = 6000
// The relay's "no" is not final, since a room made without it may have this code. But that is rare, so it gets less time.
const SEARCH_AFTER_REFUSAL_MS = 3000
const ASK_AGAIN_MS = 2000

/**
 * From a code to a seat. The relay only gives directions; the host's answer on the local link decides.
 * Ends in `onSeated({ room, meeting })` or `onFailed(kind)`. `onHeld` tells of a recording that it is waiting out.
 * Returns the function that gives up.
 */
export function attemptJoin (phone, relay, code, { onSeated, onHeld, onFailed }) {
  const { device: { clock, config }, lan, self } = phone
  const otherRooms = new Set()
  let relayVerdict = null
  let localVerdict = null
  let stopDeadline = () => {}
  let stopAsking = () => {}

  const request = () => ({ code, ...self.introduce() })
  const askRelay = () => relay.enter('join_room', request())

  function likeliestProblem () {
    const wasTurnedAway = localVerdict !== null && localVerdict !== 'not_found'
    if (wasTurnedAway && relayVerdict !== 'not_found') return localVerdict
    return relayVerdict ?? localVerdict ?? (config.relayUrl ? 'relay_down_joining' : 'not_found')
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
    if (reply.type === 'joined' || reply.code === 'recording_in_progress') stopAsking = clock.after(ASK_AGAIN_MS, askRelay)
    if (reply.type === 'joined') {
      relayVerdict = reply.sameNetwork ? 'host_unreachable' : 'different_network'
      search.follow(reply.hostAddress)
    } else if (reply.code === 'recording_in_progress') {
      hold()
    } else if (isProblem(reply.code)) {
      if (relayVerdict !== reply.code) allow(SEARCH_AFTER_REFUSAL_MS)
      relayVerdict = reply.code
    }
  }

  const search = searchForHost(phone, {
    wants: sessionId => !otherRooms.has(sessionId),
    ask: ({ hosting }) => ['join_room', { ...request(), token: self.tokenFor(hosting) }],
    onJoined (meeting, { room, proof }) {
      if (room.sessionId !== meeting.hosting || !isProofOf(proof, 'joined', self.tokenFor(room.sessionId), meeting)) return meeting.channel.close()
      stop()
      onSeated({ room, meeting })
    },
    onRefused ({ hosting }, { code: kind }) {
      if (kind === 'recording_in_progress') return hold()
      if (['room_full', 'different_network', 'seat_taken'].includes(kind)) return fail(kind)
      otherRooms.add(hosting)
      if (isProblem(kind)) localVerdict = kind
    }
  })

  lan.setRole({ onMeeting: search.meet, onOtherProtocol: () => { localVerdict = 'unsupported_protocol' } })
  allow(SEARCH_MS)
  relay.follow({ onOpen: askRelay, onReply })
  return stop
}
