import { addressOf } from '#core/link'
import { isProofOf, proofFor } from './handshake.js'
import { searchForHost } from './host-search.js'
import { read, reportCommand, snapshotSchema } from './messages.js'
import { FIRST_REPORT } from './rules.js'

// Silence ends a membership only long after any take that it knows of has reached its limit.
const LOST_AFTER_MS = 30 * 60 * 1000
const LOST_MID_TAKE_AFTER_MS = 90 * 60 * 1000
// However long the app was closed, the host gets this long to answer.
const GRACE_MS = 20_000

/**
 * This phone as a member. It follows the host's snapshots by whichever path brings them first, and looks for the
 * host whenever the link is quiet. `meeting` is the handshake that has just seated it, absent after a relaunch.
 * @returns {import('./services.js').Membership}
 */
export function createMember (phone, relay, { room, meeting, hostAddress = null, silentMs = 0 }, { onChange, onEnd }) {
  const { device: { clock }, links, self, lan } = phone
  const { code, sessionId, hostDeviceId } = room
  const token = self.tokenFor(sessionId)
  const beganAtMs = clock.nowMs()
  let heardAtMs = beganAtMs - silentMs
  let report = reportCommand(FIRST_REPORT)
  let reportInHandshake = report
  let search = null
  let isOver = false

  const getSilentMs = () => search ? clock.nowMs() - heardAtMs : 0
  const joinRequest = () => ({ code, sessionId, token, ...self.introduce() })

  function tell (command) {
    links.peers.send(hostDeviceId, 'command', command)
    relay.send(command)
  }

  function setRoom (next) {
    if (next.state === 'closed') return end('closed')
    room = next
    search?.follow(room.members[0].lanAddress)
    onChange()
  }

  function follow (snapshot) {
    if (snapshot?.sessionId === sessionId && snapshot.seq > room.seq) setRoom(snapshot)
  }

  function stopSearch () {
    search?.stop()
    search = null
  }

  /** The snapshot of a handshake is taken whatever its number, in case a relaunched host has lost count. */
  function link ({ channel, endpoint }, snapshot) {
    stopSearch()
    hostAddress = endpoint ?? snapshot.members[0].lanAddress
    setRoom(snapshot)
    if (isOver) return channel.close()
    links.attach(hostDeviceId, channel)
    if (report !== reportInHandshake) links.peers.send(hostDeviceId, 'command', report)
  }

  /** Short of a proof: it knows the host's id, and answers where the host always was. */
  const seemsHost = ({ channel, isDevice }) => channel.remoteAddress === addressOf(hostAddress) && isDevice(hostDeviceId)

  function startSearch () {
    // A host that could not store this seat comes back from a relaunch without it.
    let isForgotten = false
    search = searchForHost(phone, {
      wants: id => id === sessionId,
      ask (meeting) {
        const joinsAfresh = isForgotten && seemsHost(meeting)
        reportInHandshake = joinsAfresh ? null : report
        if (joinsAfresh) return ['join_room', joinRequest()]
        return ['rejoin', { deviceId: self.deviceId, lanAddress: lan.whereabouts().lanAddress, proof: proofFor('rejoin', token, meeting), report }]
      },
      onJoined (meeting, { room, proof }) {
        if (isProofOf(proof, 'joined', token, meeting)) link(meeting, room)
        else meeting.channel.close()
      },
      onRefused (meeting, { code, proof }) {
        if (isProofOf(proof, 'removed', token, meeting)) end('removed')
        else isForgotten = code === 'not_found'
      },
      onOther (meeting) {
        if (seemsHost(meeting)) end('closed')
      }
    })
    search.follow(hostAddress)
    search.follow(room.members[0].lanAddress)
  }

  function onReply (reply) {
    if (reply.type === 'members') follow(read(snapshotSchema, reply))
    else if (reply.type === 'joined' && search) relay.send(report)
    else if (reply.type === 'error' && reply.code === 'removed' && reply.seq > room.seq) end('removed')
    else if (reply.type === 'error') relay.retryLater()
  }

  const stops = [
    stopSearch,
    links.onRedial(() => search?.hurry()),
    links.peers.on('members', ({ body }) => follow(body)),
    links.peers.on('removed', () => end('removed')),
    links.onChange((_, atMs) => {
      heardAtMs = atMs
      if (links.isLive(hostDeviceId)) stopSearch()
      else if (!search) startSearch()
      onChange()
    }),
    lan.onMove(({ hasNewAddress }) => {
      if (hasNewAddress) links.dropAll()
      relay.reconnect()
    })
  ]

  function end (reason) {
    if (isOver) return
    isOver = true
    for (const stop of stops) stop()
    onEnd(reason)
  }

  return {
    begin () {
      lan.setRole({ hostAddress: () => hostAddress, onMeeting: meeting => search ? search.meet(meeting) : meeting.channel.close() })
      relay.follow({ onOpen: () => relay.enter('join_room', joinRequest()), onReply })
      if (meeting) return link(meeting, room)
      startSearch()
      onChange()
    },
    tick () {
      const limitMs = room.state === 'recording' ? LOST_MID_TAKE_AFTER_MS : LOST_AFTER_MS
      if (getSilentMs() >= limitMs && clock.nowMs() - beganAtMs >= GRACE_MS) end('lost')
    },
    report (next) {
      report = reportCommand(next)
      tell(report)
    },
    leave () {
      search?.tell({ type: 'leave' })
      tell({ type: 'leave' })
      end('left')
    },
    view: () => ({ room, isHost: false, hostReachable: !search }),
    record: () => ({ isHost: false, room, hostAddress, silentMs: getSilentMs() })
  }
}
