import { addressOf } from '#core/link'
import { searchForHost } from './host-search.js'
import { read, reportCommand, snapshotSchema } from './messages.js'
import { endingProof, provesEnding, provesSnapshot } from './proofs.js'
import { FAILED_AFTER_MS, FIRST_REPORT, changeSeat } from './rules.js'

// Silence ends a membership only long after any take that it knows of has reached its limit.
const LOST_AFTER_MS = 30 * 60 * 1000
const LOST_MID_TAKE_AFTER_MS = 90 * 60 * 1000
// However long the app was closed, the host gets this long to answer.
const GRACE_MS = 20_000
// Each handshake on the code lets a false host test one guess.
const MAX_WRONG_HOSTS = 3

/**
 * This phone as a member. It follows the host's snapshots by whichever path brings them first, and looks for the
 * host whenever the link is quiet. `start.meeting` is the handshake that has just seated it, absent after a relaunch.
 * @returns {import('./services.js').Membership}
 */
export function createMember (phone, relay, start, { onChange, onEnd }) {
  const { device: { clock }, links, self, lan } = phone
  let { room, key, hostAddress = null } = start
  const { sessionId, hostDeviceId } = room
  const beganAtMs = clock.nowMs()
  let heardAtMs = beganAtMs - (start.silentMs ?? 0)
  let report = reportCommand(FIRST_REPORT)
  let reportInHandshake = report
  let wrongHosts = 0
  let search = null
  let isFailed = false
  let isOver = false

  const getSilentMs = () => search ? clock.nowMs() - heardAtMs : 0
  const joinRequest = () => ({ token: self.tokenFor(sessionId), ...self.introduce() })
  const relayRequest = () => ({ code: room.code, sessionId, ...joinRequest() })

  function tell (command) {
    links.peers.send(hostDeviceId, 'command', command)
    relay.send(command)
  }

  function setRoom (next) {
    if (next.state === 'closed') return end('closed')
    const hasNewCode = next.code !== room.code
    room = next
    if (hasNewCode) relay.reconnect()
    search?.follow(room.members[0].lanAddress)
    onChange()
  }

  const isNews = snapshot => snapshot?.sessionId === sessionId && snapshot.seq > room.seq

  function stopSearch () {
    search?.stop()
    search = null
    isFailed = false
  }

  /** The snapshot of a handshake is taken whatever its number, in case a relaunched host has lost count. */
  function link ({ channel, endpoint }, seat) {
    stopSearch()
    key = seat.key
    hostAddress = endpoint ?? seat.room.members[0].lanAddress
    setRoom(seat.room)
    if (isOver) return channel.close()
    links.attach(hostDeviceId, channel)
    if (report !== reportInHandshake) links.peers.send(hostDeviceId, 'command', report)
  }

  /** Short of a proof: it knows the host's id, and answers where the host was last known to be. */
  function seemsHost ({ channel, isDevice }) {
    const addresses = [hostAddress, room.members[0].lanAddress].map(addressOf)
    return addresses.includes(channel.remoteAddress) && isDevice(hostDeviceId)
  }

  function startSearch () {
    // A host that could not store this seat comes back from a relaunch without its key. The code then gets a new one.
    let isForgotten = false
    search = searchForHost(phone, {
      wants: id => id === sessionId && (key !== null || wrongHosts < MAX_WRONG_HOSTS),
      getSecret (meeting) {
        const needsCode = key === null || (isForgotten && wrongHosts < MAX_WRONG_HOSTS && seemsHost(meeting))
        return needsCode ? { code: room.code } : { key }
      },
      ask (meeting, secret) {
        reportInHandshake = secret.key ? report : null
        if (secret.code) return ['join_room', joinRequest()]
        return ['rejoin', { lanAddress: lan.whereabouts().lanAddress, report }]
      },
      onJoined: link,
      onRefused (meeting, reason) {
        if (reason === 'removed') end('removed')
      },
      onUnproved (meeting, reason) {
        isForgotten = reason === 'unknown_key'
        if (reason === 'wrong_code') wrongHosts++
      }
    })
    search.follow(hostAddress)
    search.follow(room.members[0].lanAddress)
  }

  function acceptEnding (proofs) {
    const ending = ['closed', 'removed'].find(ending => provesEnding(proofs, key, ending))
    if (ending) end(ending)
  }

  function onReply (reply) {
    if (reply.type === 'members') {
      const snapshot = isNews(reply) && read(snapshotSchema, reply)
      if (snapshot && provesSnapshot(reply.proofs, key, snapshot)) setRoom(snapshot)
    } else if (reply.type === 'joined') {
      if (search) relay.send(report)
    } else if (reply.type === 'error') {
      acceptEnding(reply.proofs)
      if (!isOver) relay.retryLater()
    }
  }

  const stops = [
    stopSearch,
    links.onRedial(() => search?.hurry()),
    links.peers.on('members', ({ body }) => { if (isNews(body)) setRoom(body) }),
    links.peers.on('removed', () => end('removed')),
    links.onChange((_, atMs) => {
      heardAtMs = atMs
      if (links.isLive(hostDeviceId)) stopSearch()
      else if (!search) startSearch()
      onChange()
    }),
    lan.onHello(({ goodbyes }) => acceptEnding(goodbyes)),
    lan.onMove(({ hasNewAddress }) => {
      if (hasNewAddress) links.dropAll()
      relay.reconnect()
    })
  ]

  function end (reason, goodbye) {
    if (isOver) return
    isOver = true
    for (const stop of stops) stop()
    onEnd(reason, goodbye)
  }

  /** The host may be out of reach, or only seem in reach, so it is also told later. */
  function leave (reason) {
    const proof = key ? endingProof(key, 'left') : undefined
    search?.tell({ type: 'leave' })
    tell({ type: 'leave', proof })
    end(reason, proof && {
      sessionId,
      proofs: [proof],
      untold: [{ deviceId: hostDeviceId, endpoint: hostAddress }],
      relayRequest: { type: 'join_room', ...relayRequest() }
    })
  }

  /** Out of reach, this phone shows its own row as the host does. */
  function shownRoom () {
    if (!search) return room
    return changeSeat(room, self.deviceId, isFailed ? { reachable: false, status: 'failed' } : { reachable: false })
  }

  return {
    begin () {
      const onMeeting = meeting => search ? search.meet(meeting) : meeting.channel.close()
      lan.setRole({ hostAddress: () => hostAddress, onMeeting })
      relay.follow({ onOpen: () => relay.enter('join_room', relayRequest()), onReply })
      if (start.meeting) return link(start.meeting, start)
      startSearch()
      onChange()
    },
    tick () {
      const limitMs = room.state === 'recording' ? LOST_MID_TAKE_AFTER_MS : LOST_AFTER_MS
      if (getSilentMs() >= limitMs && clock.nowMs() - beganAtMs >= GRACE_MS) return leave('lost')
      if (isFailed || getSilentMs() < FAILED_AFTER_MS) return
      isFailed = true
      onChange()
    },
    report (next) {
      report = reportCommand(next)
      tell(report)
    },
    leave: () => leave('left'),
    view: () => ({ room: shownRoom(), isHost: false, hostReachable: !search, isLocked: false }),
    record: () => ({ isHost: false, room, key, hostAddress, silentMs: getSilentMs() })
  }
}
