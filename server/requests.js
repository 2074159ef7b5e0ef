import { createRateLimit } from '#core/link'
import { rules } from '#core/room'
import { membersMessage } from './seating.js'

const TEN_MINUTES_MS = 10 * 60 * 1000
const HOUR_MS = 60 * 60 * 1000

const hostOf = entry => entry.clients.get(entry.room.hostDeviceId)
const isSameRoom = (a, b) => a.code === b.code && a.sessionId === b.sessionId && a.hostDeviceId === b.hostDeviceId

/**
 * What the relay does with each valid message.
 * Returns `handle(client, request)`, which gives an error code if it refuses.
 * A room made by the app is a mirror of its host's; any other is ruled here. docs/protocol.md says why.
 */
export function createRequestHandler ({ clock, random, limits, directory, seating }) {
  const wrongCodes = createRateLimit({ count: limits.wrongCodesPerTenMinutes, periodMs: TEN_MINUTES_MS }, clock)
  const newRooms = createRateLimit({ count: limits.newRoomsPerHour, periodMs: HOUR_MS }, clock)

  /** Seats the client. It gets `joined`, and then `members` like everyone else. */
  function welcome (client, entry, deviceId, room) {
    seating.attach(client, entry, deviceId)
    const hostAddress = room.members[0].lanAddress
    client.send({ ...membersMessage(room), type: 'joined', hostAddress, token: rules.tokenOf(room, deviceId) })
    if (room !== entry.room) seating.setRoom(entry, room)
    else if (!entry.isMirror || deviceId !== room.hostDeviceId) client.send(membersMessage(room))
  }

  function list (client, room, { isMirror, ageMs = 0 }) {
    const expiresAtMs = clock.nowMs() + rules.ROOM_LIFE_MS - ageMs
    const entry = { room, isMirror, expiresAtMs, clients: new Map(), goneAtMs: new Map(), hostSource: client.source }
    directory.add(entry)
    welcome(client, entry, room.hostDeviceId, room)
  }

  function create (client, request) {
    if (!newRooms.spend(client.source)) return 'rate_limited'
    const code = directory.freeCode()
    if (!code) return 'server_full'
    const isMirror = request.protocol !== undefined
    const { sessionId = random.uuid(), token = random.uuid() } = isMirror ? request : {}
    const createdAt = new Date(clock.dateMs()).toISOString()
    list(client, rules.openRoom({ code, sessionId, createdAt }, { ...request, token }), { isMirror })
  }

  /**
   * A host brings a room that has its code already: after a restart, a dropped socket, or a start without the relay.
   */
  function register (client, { room, token, ageMs }) {
    const entry = directory.find(room.code)
    const isItsHost =
      entry?.isMirror && isSameRoom(entry.room, room) && token === rules.tokenOf(entry.room, room.hostDeviceId)
    // A host that closed its room with no network says so later.
    if (isItsHost && room.state === 'closed') seating.setRoom(entry, room)
    if (room.state === 'closed' || room.expired || ageMs >= rules.ROOM_LIFE_MS) return 'expired'
    if (isItsHost) return welcome(client, entry, room.hostDeviceId, room)
    // Learning that a code is taken is as good as guessing it.
    if (!newRooms.spend(client.source)) return 'rate_limited'
    if (entry) return 'code_taken'
    list(client, room, { isMirror: true, ageMs })
  }

  function rejoinMirror (client, entry, { deviceId, token }) {
    const { room } = entry
    if (!token || token !== rules.tokenOf(room, deviceId)) return 'not_found'
    if (!rules.seatOf(room, deviceId)) {
      client.send({ type: 'error', code: 'removed', seq: room.seq, proofs: room.proofs })
    } else if (room.state === 'closed') {
      client.send(membersMessage(room))
    } else welcome(client, entry, deviceId, room)
  }

  /** The spec's clients know no token, so the session's id or an empty seat will do. The host's seat needs both. */
  function mayRetake (client, { room, clients }, { deviceId, sessionId, token }) {
    if (token === rules.tokenOf(room, deviceId) || clients.get(deviceId) === client) return true
    const signs = [sessionId === room.sessionId, !clients.has(deviceId)]
    return deviceId === room.hostDeviceId ? signs.every(Boolean) : signs.some(Boolean)
  }

  function joinRuled (client, entry, request) {
    const { deviceId } = request
    if (rules.seatOf(entry.room, deviceId) && !mayRetake(client, entry, request)) return 'seat_taken'
    const { room, error } = rules.join(entry.room, {
      ...request,
      token: rules.tokenOf(entry.room, deviceId) ?? random.uuid()
    })
    return error ?? welcome(client, entry, deviceId, room)
  }

  /** Points the joiner and the host at each other. The seat and the names come from the host, on the local link. */
  function introduce (client, entry, { deviceId, lanAddress, networkFingerprint }) {
    const { room } = entry
    // Without its host the copy may be out of date, and then only the host can say.
    const refusal = hostOf(entry) && rules.seatRefusal(room, deviceId)
    if (refusal) return refusal
    const hasSameFingerprint = networkFingerprint !== null && networkFingerprint === room.networkFingerprint
    const sameNetwork = hasSameFingerprint && client.source === entry.hostSource
    const hostAddress = room.members[0].lanAddress
    client.send({ type: 'joined', code: room.code, pending: true, members: [], hostAddress, sameNetwork })
    hostOf(entry)?.send({ type: 'knock', lanAddress })
  }

  function join (client, request) {
    const { code, sessionId } = request
    if (sessionId) {
      // A session's id cannot be guessed, so a miss here tells nothing about codes and is not counted.
      const entry = directory.findSession(code, sessionId)
      if (!entry) return 'not_found'
      return entry.isMirror ? rejoinMirror(client, entry, request) : joinRuled(client, entry, request)
    }
    if (!wrongCodes.allows(client.source)) return 'rate_limited'
    const entry = directory.find(code)
    const refusal = rules.codeRefusal(entry?.room, request)
    if (!refusal) return entry.isMirror ? introduce(client, entry, request) : joinRuled(client, entry, request)
    wrongCodes.spend(client.source)
    return refusal
  }

  function mirror (client, { room, ...command }) {
    const { entry, deviceId } = client
    if (deviceId !== entry.room.hostDeviceId) {
      if (room || rules.isForHostOnly(command)) return 'not_host'
      return hostOf(entry)?.send({ type: 'forwarded', from: deviceId, command })
    }
    if (!room) return rule(client, command)
    return isSameRoom(entry.room, room) ? seating.setRoom(entry, room) : 'bad_message'
  }

  function rule (client, command) {
    const { entry, deviceId } = client
    if (command.type === 'update_room') return 'bad_message'
    const { room, error } = rules.obey(entry.room, deviceId, command)
    if (error) return error
    if (!rules.seatOf(room, deviceId)) seating.detach(client)
    seating.setRoom(entry, room)
  }

  return function handle (client, request) {
    if (request.type === 'ping') return client.send({ type: 'pong' })
    if (request.type === 'create_room') return request.room ? register(client, request) : create(client, request)
    if (request.type === 'join_room') return join(client, request)
    if (!client.entry) return 'not_in_room'
    return client.entry.isMirror ? mirror(client, request) : rule(client, request)
  }
}
