import { createAdmission } from './admission.js'
import { createCodeCheck } from './code-check.js'
import { randomCode } from './create-attempt.js'
import { createAdvertiser } from './advertiser.js'
import { reportCommand } from './messages.js'
import { endingProof, provesEnding, removalProofs, seatedKeys, signRoom } from './proofs.js'
import {
  FAILED_AFTER_MS, FIRST_REPORT, ROOM_LIFE_MS,
  changeCode, changeSeat, expire, moveRoom, obey, seatOf, seatsOf, snapshotOf, tokenOf
} from './rules.js'

// Members may have seen later changes than were stored, so a relaunched host counts on from well beyond them.
const RELAUNCH_SEQ_STEP = 1e6

/** A stored room as it stands at launch: the same take and seats, with nobody in reach yet. */
export function resumeRoom (room, dateMs) {
  const isHost = row => row.deviceId === room.hostDeviceId
  const members = room.members.map(row => isHost(row) ? { ...row, ...FIRST_REPORT } : { ...row, reachable: false })
  return { ...room, members, seq: Math.max(room.seq + RELAUNCH_SEQ_STEP, dateMs) }
}

/** The `create_room` that gives the relay a room which has its code already. */
function registrationOf (room, keys, ageMs) {
  const [{ deviceId, displayName }] = room.members
  const { sessionId } = room
  return { deviceId, displayName, sessionId, token: tokenOf(room, deviceId), room: signRoom(room, keys), ageMs }
}

/** @returns {import('./goodbyes.js').Goodbye} for a room that its host has closed */
export function closingGoodbye (room, keys) {
  const seated = seatedKeys(room, keys)
  const closed = obey(room, room.hostDeviceId, { type: 'close' }).room ?? room
  return {
    sessionId: room.sessionId,
    proofs: [...seated.map(({ key }) => endingProof(key, 'closed')), ...removalProofs(room, keys)],
    untold: seated.map(({ deviceId }) => ({ deviceId, endpoint: seatOf(room, deviceId).lanAddress })),
    relayRequest: { type: 'create_room', ...registrationOf(closed, keys, 0) }
  }
}

/**
 * This phone as the room's authority. Every change goes to the members on the link, and to the relay, which
 * passes it on by the second path.
 * @returns {import('./services.js').Membership}
 */
export function createHost (phone, relay, start, { onChange, onEnd, onNewCode }) {
  const { device: { clock, random }, links, self, lan } = phone
  let { room } = start
  const openedAtMs = clock.nowMs() - (start.ageMs ?? 0)
  const heardAtMs = new Map(room.members.map(({ deviceId }) => [deviceId, clock.nowMs()]))
  const getRoom = () => room
  const advertiser = createAdvertiser(phone, getRoom)
  const admission = createAdmission(phone, start, { getRoom, setRoom, onChange })
  const codeCheck = createCodeCheck(phone, getRoom, replaceCode)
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
    if (relay.isOpen()) relay.send({ ...cause, room: signRoom(room, admission.keys()) })
    // The relay has let an expired code go, and may give it to another room.
    if (room.expired) relay.close()
    if (room.state === 'closed') return end()
    onChange()
    for (const deviceId of before) if (!seatOf(room, deviceId)) links.drop(deviceId)
  }

  const command = message => setRoom(obey(room, self.deviceId, message).room ?? room, message)
  const obeyMember = (deviceId, message) => setRoom(obey(room, deviceId, message).room ?? room)
  const register = () => relay.enter('create_room', registrationOf(room, admission.keys(), getAgeMs()))

  function replaceCode () {
    relay.close()
    setRoom(changeCode(room, randomCode(random)))
    if (!room.expired) relay.reconnect()
    codeCheck.start()
    onNewCode(room.code)
  }

  function acceptGoodbyes (proofs) {
    for (const { deviceId, key } of admission.keys()) {
      if (seatOf(room, deviceId) && provesEnding(proofs, key, 'left')) obeyMember(deviceId, { type: 'leave' })
    }
  }

  /** A live link has brought the same report already, and perhaps a later one. */
  function onForwarded ({ from, command }) {
    if (command.type === 'leave') acceptGoodbyes(command.proof ? [command.proof] : [])
    else if (from !== self.deviceId && !links.isLive(from)) obeyMember(from, command)
  }

  function onReply (reply) {
    if (reply.type === 'knock') advertiser.onKnock(reply.lanAddress)
    else if (reply.type === 'forwarded') onForwarded(reply)
    else if (reply.type === 'error') relay.retryLater()
  }

  function onMeeting (meeting) {
    const hasDialledHost = meeting.hosting && meeting.endpoint
    if (hasDialledHost) codeCheck.meet(meeting)
    else admission.meet(meeting)
  }

  const stops = [
    advertiser.stop,
    codeCheck.stop,
    links.onRedial(advertiser.hurry),
    links.peers.on('command', ({ from, body }) => obeyMember(from, body)),
    links.onChange((deviceId, atMs) => {
      heardAtMs.set(deviceId, atMs)
      setRoom(changeSeat(room, deviceId, { reachable: links.isLive(deviceId) }))
    }),
    lan.onHello(({ goodbyes }) => acceptGoodbyes(goodbyes)),
    lan.onMove(({ hasNewAddress }) => {
      setRoom(moveRoom(room, lan.whereabouts()))
      if (hasNewAddress) links.dropAll()
      if (hasNewAddress && room.members.length === 1) codeCheck.start()
      if (!room.expired) relay.reconnect()
      advertiser.hurry()
    })
  ]

  function end () {
    for (const stop of stops) stop()
    onEnd('left', closingGoodbye(room, admission.keys()))
  }

  return {
    begin () {
      lan.setRole({ hosting: room.sessionId, onMeeting })
      room = moveRoom(room, lan.whereabouts())
      if (!room.expired) relay.follow({ onOpen: register, onReply })
      if (room.members.length === 1) codeCheck.start()
      onChange()
    },
    tick () {
      if (getAgeMs() >= ROOM_LIFE_MS) setRoom(expire(room))
      for (const { deviceId, reachable } of seatsOf(room)) {
        const isFailed = !reachable && clock.nowMs() - heardAtMs.get(deviceId) >= FAILED_AFTER_MS
        if (isFailed) setRoom(changeSeat(room, deviceId, { status: 'failed' }))
      }
    },
    command,
    unlock: admission.unlock,
    report: report => command(reportCommand(report)),
    leave: () => command({ type: 'close' }),
    view: () => ({ room: snapshotOf(room), isHost: true, hostReachable: true, isLocked: admission.isLocked() }),
    record: () => ({ isHost: true, room, ageMs: getAgeMs(), ...admission.record() })
  }
}
