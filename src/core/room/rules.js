import { DISPLAY_NAME_LIMIT, uniqueName } from '#core/profile'

// The room's rules, shared by the host phone, the relay and its in-process stand-in. All are pure. A room that
// has changed has a higher `seq`; one that has not is the same object.

export const MAX_SEATS = 8
export const ROOM_LIFE_MS = 3 * 60 * 60 * 1000
export const FAILED_AFTER_MS = 60 * 1000
export const CODE_COUNT = 10_000

/** Tokens outlive their seats, so that nobody can come in under the id of someone who has left. */
export const MAX_TOKENS = 64

export const FIRST_REPORT = {
  status: 'joined',
  waitingFor: null,
  soundCheck: 'checking',
  input: 'ok',
  clockOffsetMs: null,
  rttMs: null
}

const revise = (room, changes) => ({ ...room, ...changes, seq: room.seq + 1 })

function seatFor ({ deviceId, lanAddress }, displayName) {
  return { deviceId, displayName, lanAddress, reachable: true, ...FIRST_REPORT }
}

export const toCode = number => String(number % CODE_COUNT).padStart(4, '0')

/** A row marked 'left' holds no seat: it only keeps a name beside the take that is being gathered. */
export const seatsOf = room => room.members.filter(({ status }) => status !== 'left')
export const seatOf = (room, deviceId) => seatsOf(room).find(seat => seat.deviceId === deviceId)
export const tokenOf = (room, deviceId) => room.tokens.find(entry => entry.deviceId === deviceId)?.token

/** What members may see. */
export const snapshotOf = ({ tokens, ...snapshot }) => snapshot

/** @param host `{ deviceId, displayName, networkFingerprint, lanAddress, token }`, like any joiner */
export function openRoom ({ code, sessionId, createdAt }, host) {
  const { deviceId, displayName, networkFingerprint, token } = host
  return {
    code,
    sessionId,
    createdAt,
    networkFingerprint,
    hostDeviceId: deviceId,
    seq: 0,
    state: 'open',
    expired: false,
    take: null,
    members: [seatFor(host, displayName)],
    tokens: [{ deviceId, token }]
  }
}

/** Why this code does not lead this phone to the room at all, or null. */
export function codeRefusal (room, { code, networkFingerprint }) {
  if (!room || room.code !== code || room.expired || room.state === 'closed') return 'not_found'
  const differs = room.networkFingerprint && networkFingerprint && room.networkFingerprint !== networkFingerprint
  return differs ? 'different_network' : null
}

/** Why there is no seat for this phone just now, or null. */
export function seatRefusal (room, deviceId) {
  if (seatOf(room, deviceId)) return null
  if (seatsOf(room).length >= MAX_SEATS) return 'room_full'
  return room.state === 'recording' ? 'recording_in_progress' : null
}

export function changeSeat (room, deviceId, changes) {
  const seat = seatOf(room, deviceId)
  if (!seat || Object.keys(changes).every(key => seat[key] === changes[key])) return room
  return revise(room, { members: room.members.map(other => other === seat ? { ...seat, ...changes } : other) })
}

/** A member is back: it keeps its seat and name, and loses the label 'failed'. */
export function reseat (room, { deviceId, lanAddress }) {
  const { status } = seatOf(room, deviceId)
  return changeSeat(room, deviceId, { lanAddress, reachable: true, status: status === 'failed' ? 'joined' : status })
}

/** @returns {{ room: object } | { error: string }} */
export function join (room, joiner) {
  const { deviceId, token } = joiner
  const isImpostor = (tokenOf(room, deviceId) ?? token) !== token
  const error = codeRefusal(room, joiner) ?? (isImpostor ? 'seat_taken' : seatRefusal(room, deviceId))
  if (error) return { error }

  const others = room.members.filter(row => row.deviceId !== deviceId)
  const name = uniqueName(joiner.displayName, others.map(row => row.displayName), DISPLAY_NAME_LIMIT)
  const seat = seatOf(room, deviceId)
  if (seat) {
    const isSameName = [seat.displayName, seat.displayName.replace(/ \(\d+\)$/, '')].includes(joiner.displayName)
    return { room: changeSeat(reseat(room, joiner), deviceId, isSameName ? {} : { displayName: name }) }
  }

  const tokens = room.tokens.filter(entry => entry.deviceId !== deviceId)
  const forgotten = tokens.length >= MAX_TOKENS && tokens.find(entry => !seatOf(room, entry.deviceId))
  return {
    room: revise(room, {
      members: [...others, seatFor(joiner, name)],
      tokens: [...tokens.filter(entry => entry !== forgotten), { deviceId, token }]
    })
  }
}

export const changeCode = (room, code) => revise(room, { code })

export const expire = room => room.expired ? room : revise(room, { expired: true })

export function moveRoom (room, { lanAddress, networkFingerprint }) {
  const moved = room.networkFingerprint === networkFingerprint ? room : revise(room, { networkFingerprint })
  return changeSeat(moved, room.hostDeviceId, { lanAddress })
}

const close = room => revise(room, { state: 'closed' })

function unseat (room, deviceId) {
  if (!seatOf(room, deviceId)) return room
  const isInTake = room.state !== 'open' && room.take.memberIds.includes(deviceId)
  if (isInTake) return changeSeat(room, deviceId, { status: 'left', reachable: false })
  return revise(room, { members: room.members.filter(row => row.deviceId !== deviceId) })
}

function report (room, deviceId, status, details) {
  // Only coming back clears 'failed'. Word by way of the relay does not.
  return changeSeat(room, deviceId, {
    ...details,
    status: seatOf(room, deviceId).status === 'failed' ? 'failed' : status
  })
}

function start (room, { startAtHostMs, clockId = null, takeId = String(startAtHostMs), memberIds }) {
  if (room.state === 'recording' || room.expired || room.take?.id === takeId) return room
  const members = seatsOf(room)
  memberIds ??= members.map(seat => seat.deviceId)
  const take = { id: takeId, clockId, startAtHostMs, stopClockId: null, stopAtHostMs: null, memberIds }
  return revise(room, { state: 'recording', take, members })
}

function stop (room, { stopAtHostMs, stopClockId = null, takeId = room.take?.id }) {
  if (room.state !== 'recording' || room.take.id !== takeId) return room
  return revise(room, { state: 'gathering', take: { ...room.take, stopClockId, stopAtHostMs } })
}

const reopen = room => room.state === 'gathering' ? revise(room, { state: 'open', members: seatsOf(room) }) : room

const COMMANDS = {
  ready: (room, { details }, senderId) => report(room, senderId, 'ready', details),
  status: (room, { state, details }, senderId) =>
    state === 'open' ? reopen(room) : report(room, senderId, state, details),
  leave: (room, _, senderId) => senderId === room.hostDeviceId ? close(room) : unseat(room, senderId),
  remove: (room, { deviceId }) => deviceId === room.hostDeviceId ? room : unseat(room, deviceId),
  start,
  stop,
  close
}

export const isForHostOnly = ({ type, state }) =>
  ['start', 'stop', 'close', 'remove'].includes(type) || state === 'open'

/**
 * Carries out a seated phone's command. Repeating one changes nothing.
 * @returns {{ room: object } | { error: string }}
 */
export function obey (room, senderId, command) {
  if (room.state === 'closed' || !seatOf(room, senderId)) return { error: 'not_in_room' }
  if (isForHostOnly(command) && senderId !== room.hostDeviceId) return { error: 'not_host' }
  return { room: COMMANDS[command.type](room, command, senderId) }
}
