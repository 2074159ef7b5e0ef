import { createCalls } from './host-calls.js'
import { createAdmission } from './admission.js'
import { reportCommand } from './messages.js'
import { FAILED_AFTER_MS, FIRST_REPORT, ROOM_LIFE_MS, changeSeat, expire, moveRoom, obey, seatOf, seatsOf, snapshotOf, tokenOf } from './rules.js'

// Members may have seen later changes than were stored, so a relaunched host counts on from well beyond them.
const RELAUNCH_SEQ_STEP = 1e6
// A link that died without a word still looks live for a few seconds.
const DEAD_LINK_SHOWS_MS = 5000

/** A stored room as it stands at launch: the same take and seats, with nobody in reach yet. */
export function resumeRoom (room, dateMs) {
  const members = room.members.map(row => row.deviceId === room.hostDeviceId ? { ...row, ...FIRST_REPORT } : { ...row, reachable: false })
  return { ...room, members, seq: Math.max(room.seq + RELAUNCH_SEQ_STEP, dateMs) }
}

/**
 * This phone as the room's authority. Every change goes to the members on the link, and to the relay, which
 * passes it on by the second path.
 * @returns {import('./services.js').Membership}
 */
export function createHost (phone, relay, { room, ageMs = 0 }, { onChange, onEnd }) {
  const { device: { clock }, links, self, lan } = phone
  const openedAtMs = clock.nowMs() - ageMs
  const heardAtMs = new Map(room.members.map(({ deviceId }) => [deviceId, clock.nowMs()]))
  const calls = createCalls(phone, () => room)
  const getAgeMs = () => clock.nowMs() - openedAtMs
  const memberIds = () => seatsOf(room).slice(1).map(seat => seat.deviceId)

  function setRoom (next, cause = { type: 'update_room' }) {
    if (next === room) return
    const before = memberIds()
    room = next
    const snapshot = snapshotOf(room)
    for (const deviceId of before) {
      if (seatOf(room, deviceId)) links.peers.send(deviceId, 'members', snapshot)
      else links.peers.send(deviceId, 'removed', null)
    }
    relay.send({ ...cause, room })
    // The relay has let an expired code go, and may give it to another room.
    if (room.expired) relay.close()
    if (room.state === 'closed') return end()
    onChange()
    for (const deviceId of before) if (!seatOf(room, deviceId)) links.drop(deviceId)
  }

  const command = message => setRoom(obey(room, self.deviceId, message).room ?? room, message)
  const obeyMember = (deviceId, message) => setRoom(obey(room, deviceId, message).room ?? room)

  function register () {
    relay.enter('create_room', { ...self.introduce(), sessionId: room.sessionId, token: tokenOf(room, self.deviceId), room, ageMs: getAgeMs() })
  }

  /** A live link has brought the same command already, and perhaps a later one. */
  function onForwarded ({ from, command }) {
    const obeyUnlessLive = () => { if (from !== self.deviceId && !links.isLive(from)) obeyMember(from, command) }
    obeyUnlessLive()
    // A report is repeated on the next link, but a farewell is said once.
    if (command.type === 'leave') clock.after(DEAD_LINK_SHOWS_MS, obeyUnlessLive)
  }

  function onReply (reply) {
    if (reply.type === 'knock') calls.onKnock(reply.lanAddress)
    else if (reply.type === 'forwarded') onForwarded(reply)
    else if (reply.type === 'error' && reply.code === 'expired') setRoom(expire(room))
    else if (reply.type === 'error') relay.retryLater()
  }

  const stops = [
    calls.stop,
    links.onRedial(calls.hurry),
    links.peers.on('command', ({ from, body }) => obeyMember(from, body)),
    links.onChange((deviceId, atMs) => {
      heardAtMs.set(deviceId, atMs)
      setRoom(changeSeat(room, deviceId, { reachable: links.isLive(deviceId) }))
    }),
    lan.onMove(({ hasNewAddress }) => {
      setRoom(moveRoom(room, lan.whereabouts()))
      if (hasNewAddress) links.dropAll()
      if (!room.expired) relay.reconnect()
      calls.hurry()
    })
  ]

  function end () {
    for (const stop of stops) stop()
    onEnd('left')
  }

  return {
    begin () {
      lan.setRole({ hosting: room.sessionId, onMeeting: createAdmission(phone, { getRoom: () => room, setRoom }) })
      room = moveRoom(room, lan.whereabouts())
      if (!room.expired) relay.follow({ onOpen: register, onReply })
      onChange()
    },
    tick () {
      if (getAgeMs() >= ROOM_LIFE_MS) setRoom(expire(room))
      for (const { deviceId, reachable } of seatsOf(room)) {
        if (!reachable && clock.nowMs() - heardAtMs.get(deviceId) >= FAILED_AFTER_MS) setRoom(changeSeat(room, deviceId, { status: 'failed' }))
      }
    },
    command,
    report: report => command(reportCommand(report)),
    leave: () => command({ type: 'close' }),
    view: () => ({ room: snapshotOf(room), isHost: true, hostReachable: true }),
    record: () => ({ isHost: true, room, ageMs: getAgeMs() })
  }
}
