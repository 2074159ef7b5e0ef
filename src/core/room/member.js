import * as v from 'valibot'
import { addressOf } from '#core/link'
import { isProofOf, proofFor } from './handshake.js'
import { searchForHost } from './host-search.js'
import { read, reportCommand, snapshotSchema } from './messages.js'
import { FIRST_REPORT } from './rules.js'

// Silence ends a stay only long after any take that it knows of has reached its limit.
const LOST_AFTER_MS = 30 * 60 * 1000
const LOST_MID_TAKE_AFTER_MS = 90 * 60 * 1000
// However long the app was closed, the host gets this long to answer.
const GRACE_MS = 20_000

/**
 * This phone as a member. It follows the host's snapshots by whichever path brings them first, and looks for the
 * host whenever the link is quiet. `meeting` is the handshake that has just seated it, absent after a relaunch.
 * @returns {import('./services.js').Stay}
 */
export function createMember (phone, relay, { room, meeting, hostAddress = null, silentMs = 0 }, { onChange, onEnd }) {
  const { device: { clock }, links, self, station } = phone
  const { code, sessionId, hostDeviceId } = room
  const token = self.tokenFor(sessionId)
  const beganAtMs = clock.nowMs()
  let heardAtMs = beganAtMs - silentMs
  let report = reportCommand(FIRST_REPORT)
  let reportInHandshake = report
  let search = null
  let isOver = false

  const getSilentMs = () => search ? clock.nowMs() - heardAtMs : 0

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

  function startSearch () {
    search = searchForHost(phone, {
      wants: id => id === sessionId,
      ask (meeting) {
        reportInHandshake = report
        return ['rejoin', { deviceId: self.deviceId, lanAddress: station.whereabouts().lanAddress, proof: proofFor('rejoin', token, meeting), report }]
      },
      onJoined (meeting, { room, proof }) {
        if (isProofOf(proof, 'joined', token, meeting)) link(meeting, room)
        else meeting.channel.close()
      },
      onRefused (meeting, { proof }) {
        if (isProofOf(proof, 'removed', token, meeting)) end('removed')
      },
      // The host's own phone answers where it always was, and no longer has this room.
      onOther ({ channel, isDevice }) {
        if (channel.remoteAddress === addressOf(hostAddress) && isDevice(hostDeviceId)) end('closed')
      }
    })
    search.follow(hostAddress)
    search.follow(room.members[0].lanAddress)
  }

  function rejoinRelay () {
    relay.enter('join_room', { code, sessionId, token, deviceId: self.deviceId, displayName: self.displayName, ...station.whereabouts() })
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
    links.peers.on('members', snapshotSchema, ({ body }) => follow(body)),
    links.peers.on('removed', v.null(), () => end('removed')),
    links.onChange((_, atMs) => {
      heardAtMs = atMs
      if (links.isLive(hostDeviceId)) stopSearch()
      else if (!search) startSearch()
      onChange()
    }),
    station.onMove(({ hasNewAddress }) => {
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
      station.setRole({ hostAddress: () => hostAddress, onMeeting: meeting => search ? search.meet(meeting) : meeting.channel.close() })
      relay.follow({ onOpen: rejoinRelay, onReply })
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
